// A file is removed after the write that let go of it, and stays listed until it has gone.
import type { Store, Write } from "../db/store";
import type { Storage } from "./storage";

const BATCH = 200;

/** `prefix` is a key, or `folder/`. */
export async function discard(write: Write, prefix: string): Promise<void> {
  await write.db
    .insertInto("discards")
    .values({ prefix })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  write.followUps.add("removeDiscarded");
}

export async function removeDiscarded(store: Store, storage: Storage): Promise<void> {
  for (;;) {
    const rows = await store.db.selectFrom("discards").select("prefix").limit(BATCH).execute();
    if (rows.length === 0) return;
    const prefixes = rows.map((row) => row.prefix);
    for (const prefix of prefixes) await storage.remove(prefix);
    await store.write(({ db }) =>
      db.deleteFrom("discards").where("prefix", "in", prefixes).execute(),
    );
  }
}
