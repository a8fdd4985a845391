// Compiling a write takes longer than running it, and each shot makes the same few.
import type {
  SQLiteBindParams,
  SQLiteDatabase,
  SQLiteRunResult,
  SQLiteStatement,
} from "expo-sqlite";

const KEPT = 64;

export interface PreparedWrites {
  /** For statements that return no rows: one left at a row would block the commit. */
  run(sql: string, params: SQLiteBindParams): Promise<SQLiteRunResult>;
  release(): Promise<void>;
}

export function preparedWrites(connection: SQLiteDatabase): PreparedWrites {
  /** The least recently used comes first. */
  const idle = new Map<string, SQLiteStatement>();

  async function drop(sql: string): Promise<void> {
    const statement = idle.get(sql);
    idle.delete(sql);
    await statement?.finalizeAsync();
  }

  return {
    async run(sql, params) {
      const kept = idle.get(sql);
      idle.delete(sql);
      const statement = kept ?? (await connection.prepareAsync(sql));
      const { changes, lastInsertRowId } = await statement
        .executeAsync(params)
        .catch(async (error: unknown) => {
          // Finalizing reports the same failure again.
          await statement.finalizeAsync().catch(() => {});
          throw error;
        });
      if (idle.has(sql)) await statement.finalizeAsync();
      else idle.set(sql, statement);
      if (idle.size > KEPT) await drop([...idle.keys()][0]);
      return { changes, lastInsertRowId };
    },
    async release() {
      for (const sql of [...idle.keys()]) await drop(sql);
    },
  };
}
