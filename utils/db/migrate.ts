import type { SQLiteDatabase } from "expo-sqlite";
import { transact } from "./transact";

/** Applies the migrations that a database lacks, each whole or not at all. */
export async function migrate(
  connection: SQLiteDatabase,
  migrations: readonly string[],
): Promise<void> {
  const row = await connection.getFirstAsync<{ user_version: number }>("PRAGMA user_version");
  const applied = row?.user_version ?? 0;
  if (applied > migrations.length) {
    throw new Error("This archive was saved by a newer version of the app. Update to open it.");
  }
  for (let version = applied; version < migrations.length; version++) {
    await transact(connection, () =>
      connection.execAsync(`${migrations[version]}; PRAGMA user_version = ${version + 1}`),
    );
  }
}
