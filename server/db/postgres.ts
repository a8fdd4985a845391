import { PostgresDialect, sql } from "kysely";
import type { Client } from "pg";
import { logError } from "../log";
import type { Engine } from "./engine";

const CHANNEL = "microscope_events";
const WRITE_LOCK = 4821;
const RECONNECT_MS = 1000;

export async function openPostgres(connectionString: string): Promise<Engine> {
  const { default: pg } = await import("pg");
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const config = { connectionString, types, keepAlive: true, connectionTimeoutMillis: 30_000 };
  const pool = new pg.Pool(config);
  // A lost connection also fails its query, but unheard it would end the process.
  pool.on("error", logError).on("connect", (client) => client.on("error", logError));
  // Writes queue here, so that those waiting for the lock don't take every connection from reads.
  let writes: Promise<unknown> = Promise.resolve();

  return {
    dialect: new PostgresDialect({ pool }),

    transact(db, events, work) {
      const result = writes.then(() =>
        db.transaction().execute(async (tx) => {
          await sql`select pg_advisory_xact_lock(${WRITE_LOCK})`.execute(tx);
          const value = await work(tx);
          for (const event of events) {
            await sql`select pg_notify(${CHANNEL}, ${JSON.stringify(event)})`.execute(tx);
          }
          return value;
        }),
      );
      writes = result.catch(() => undefined);
      return result;
    },

    async listen(listener) {
      let client: Client;
      let retry: NodeJS.Timeout | undefined;

      async function connect(): Promise<void> {
        client = new pg.Client(config);
        client.on("error", logError);
        client.on("notification", ({ payload }) => listener.hear(JSON.parse(String(payload))));
        client.once("end", () => {
          listener.missed();
          retry = setTimeout(() => connect().then(listener.missed, logError), RECONNECT_MS);
        });
        await client.connect();
        await client.query(`listen ${CHANNEL}`);
      }

      await connect();
      return async () => {
        clearTimeout(retry);
        await client.removeAllListeners("end").end();
      };
    },
  };
}
