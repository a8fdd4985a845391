// What this device knows of the server's copy of each image and label.
import type { Transaction } from "./database";

const AMONG = "id IN (SELECT value FROM json_each(?))";

export async function markBehind(
  tx: Transaction,
  entity: "image" | "label",
  ids: readonly string[],
): Promise<void> {
  await tx.run(`UPDATE server_${entity}s SET behind = 1 WHERE ${AMONG}`, [JSON.stringify(ids)]);
}

/** The mark outlives the image, so that no late or restored copy brings it back. */
export async function markDeleted(tx: Transaction, ids: readonly string[]): Promise<void> {
  await tx.run(`UPDATE server_images SET deleted = 1 WHERE ${AMONG}`, [JSON.stringify(ids)]);
}

export async function forgetServer(tx: Transaction): Promise<void> {
  await tx.run("DELETE FROM pending_ops");
  await tx.run("DELETE FROM server_images");
  await tx.run("DELETE FROM server_labels");
  await tx.run("UPDATE images SET remote_key = NULL WHERE remote_key IS NOT NULL");
  await tx.run("UPDATE sync_settings SET cursor = NULL, last_backup_at = NULL");
}
