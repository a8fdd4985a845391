// expo-sqlite's async API on real SQLite files.
import fs from "node:fs";
import path from "node:path";
import Sqlite from "better-sqlite3";
import { deviceFolder } from "../deviceFolder";

export const databasePath = (name: string) => path.join(deviceFolder("documents", "SQLite"), name);

export async function openDatabaseAsync(name: string) {
  const db = new Sqlite(databasePath(name), { timeout: 0 });
  db.pragma("foreign_keys = OFF");
  // better-sqlite3 binds every number as a float, and its errors come from outside Jest's realm.
  const bind = (params: unknown[]) =>
    params.map((p) => (Number.isInteger(p) ? BigInt(p as number) : p));
  const call = async <T>(work: () => T) => {
    try {
      return work();
    } catch (error) {
      throw new Error((error as Error).message);
    }
  };
  const rows = (sql: string, params: unknown[] = []) =>
    Array.from(db.prepare(sql).all(bind(params)), (row) => ({ ...(row as object) }));
  return {
    execAsync: (sql: string) => call(() => void db.exec(sql)),
    getAllAsync: (sql: string, params?: unknown[]) => call(() => rows(sql, params)),
    getFirstAsync: (sql: string, params?: unknown[]) => call(() => rows(sql, params)[0] ?? null),
    prepareAsync: (sql: string) =>
      call(() => {
        let statement: Sqlite.Statement | null = db.prepare(sql);
        return {
          executeAsync: (params: unknown[]) =>
            call(() => {
              if (!statement) throw new Error("Access to closed resource");
              if (statement.reader) throw new Error("SQL statements in progress");
              const { changes, lastInsertRowid } = statement.run(bind(params));
              return { changes, lastInsertRowId: Number(lastInsertRowid) };
            }),
          finalizeAsync: async () => void (statement = null),
        };
      }),
    isInTransactionAsync: () => call(() => db.inTransaction),
    closeAsync: () => call(() => void db.close()),
  };
}

export async function deleteDatabaseAsync(name: string) {
  fs.rmSync(databasePath(name));
}
