// Writes that wait together share one transaction, and so one wait for the disk. Each still
// succeeds or fails by itself, and none is answered before the commit.
import { sql } from "kysely";
import { setImmediate } from "node:timers/promises";
import type { Db } from "./tables";

const BATCH = 50;

type Work<T> = (tx: Db) => Promise<T>;

interface Waiting {
  /** Resolves with the way to hand over the result. */
  run: Work<() => void>;
  reject(error: unknown): void;
}

async function runAlone(tx: Db, { run, reject }: Waiting): Promise<() => void> {
  await sql`savepoint one_write`.execute(tx);
  const answer = await run(tx).catch(async (error: unknown) => {
    // If the database has given up the whole transaction, the first error says why.
    await sql`rollback to one_write`.execute(tx).catch(() => Promise.reject(error));
    return () => reject(error);
  });
  await sql`release one_write`.execute(tx);
  return answer;
}

export function createWriteQueue(
  transact: (work: Work<void>) => Promise<void>,
): <T>(work: Work<T>) => Promise<T> {
  const waiting: Waiting[] = [];
  let draining = false;

  async function drain(): Promise<void> {
    draining = true;
    while (waiting.length > 0) {
      // Lets in the requests that arrived during the last commit.
      await setImmediate();
      const batch = waiting.splice(0, BATCH);
      const answers: (() => void)[] = [];
      await transact(async (tx) => {
        for (const write of batch) answers.push(await runAlone(tx, write));
      }).then(
        () => answers.forEach((answer) => answer()),
        (error: unknown) => batch.forEach(({ reject }) => reject(error)),
      );
    }
    draining = false;
  }

  return (work) =>
    new Promise((resolve, reject) => {
      waiting.push({ run: (tx) => work(tx).then((result) => () => resolve(result)), reject });
      if (!draining) void drain();
    });
}
