import type { Stamp } from "../../contract/images";
import type { Reader, Transaction } from "./database";

export interface BackupState {
  on: boolean;
  /** When backup last had nothing left to send. */
  lastBackupAt: Stamp | null;
}

export async function readBackup(db: Reader): Promise<BackupState> {
  const [row] = await db.all<{ backup_on: number; last_backup_at: Stamp | null }>(
    "SELECT backup_on, last_backup_at FROM sync_settings",
  );
  return { on: row.backup_on === 1, lastBackupAt: row.last_backup_at };
}

export async function writeBackupOn(tx: Transaction, on: boolean): Promise<void> {
  await tx.run("UPDATE sync_settings SET backup_on = ?", [Number(on)]);
}
