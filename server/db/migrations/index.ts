import { sql } from "kysely";
import type { Db } from "../tables";
import { firstRelease } from "./001-first-release";

/** In order, and never edited once released. Each is SQL that both databases accept. */
const MIGRATIONS = [firstRelease];

/** Call inside a transaction that holds the write lock. */
export async function migrate(db: Db): Promise<void> {
  await sql`create table if not exists migrations (version integer primary key)`.execute(db);
  const applied = await db.selectFrom("migrations").select("version").execute();
  if (applied.length > MIGRATIONS.length) {
    throw new Error("This data was written by a newer release. Update the server to open it.");
  }
  for (let version = applied.length + 1; version <= MIGRATIONS.length; version++) {
    for (const statement of MIGRATIONS[version - 1].split(";"))
      await sql.raw(statement).execute(db);
    await db.insertInto("migrations").values({ version }).execute();
  }
}
