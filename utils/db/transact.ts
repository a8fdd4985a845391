import type { SQLiteDatabase } from "expo-sqlite";

/**
 * Runs `work` in a transaction. SQLite rolls back by itself on a full disk, where expo-sqlite's own
 * helper would then fail to roll back and report that in place of the cause.
 */
export async function transact<Result>(
  connection: SQLiteDatabase,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.execAsync("BEGIN IMMEDIATE");
  try {
    const result = await work();
    await connection.execAsync("COMMIT");
    return result;
  } catch (error) {
    if (await connection.isInTransactionAsync()) await connection.execAsync("ROLLBACK");
    throw error;
  }
}
