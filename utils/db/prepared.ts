// Compiling a short statement takes longer than running it, and shots and searches repeat a few.
import type {
  SQLiteBindParams,
  SQLiteDatabase,
  SQLiteExecuteAsyncResult,
  SQLiteRunResult,
  SQLiteStatement,
} from "expo-sqlite";

const KEPT = 64;

export interface PreparedStatements {
  /** For statements that return no rows: one left at a row would block the commit. */
  run(sql: string, params: SQLiteBindParams): Promise<SQLiteRunResult>;
  all<Row>(sql: string, params: SQLiteBindParams): Promise<Row[]>;
  release(): Promise<void>;
}

export function preparedStatements(connection: SQLiteDatabase): PreparedStatements {
  /** The least recently used comes first. One that is running is not here. */
  const idle = new Map<string, SQLiteStatement>();

  async function drop(sql: string): Promise<void> {
    const statement = idle.get(sql);
    idle.delete(sql);
    await statement?.finalizeAsync();
  }

  async function execute<Row, Result>(
    sql: string,
    params: SQLiteBindParams,
    read: (result: SQLiteExecuteAsyncResult<Row>) => Result | Promise<Result>,
  ): Promise<Result> {
    const kept = idle.get(sql);
    idle.delete(sql);
    const statement = kept ?? (await connection.prepareAsync(sql));
    const result = await statement
      .executeAsync<Row>(params)
      .then(read)
      .catch(async (error: unknown) => {
        // Finalizing reports the same failure again.
        await statement.finalizeAsync().catch(() => {});
        throw error;
      });
    if (idle.has(sql)) await statement.finalizeAsync();
    else idle.set(sql, statement);
    if (idle.size > KEPT) await drop([...idle.keys()][0]);
    return result;
  }

  return {
    run: (sql, params) =>
      execute(sql, params, ({ changes, lastInsertRowId }) => ({ changes, lastInsertRowId })),
    all: <Row>(sql: string, params: SQLiteBindParams) =>
      execute<Row, Row[]>(sql, params, (result) => result.getAllAsync()),
    async release() {
      for (const sql of [...idle.keys()]) await drop(sql);
    },
  };
}
