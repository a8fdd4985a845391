// Adding ops to the queue. Only what is due to leave the device ever gets one.
import type { SqlValue, Transaction } from "./database";

/** A condition on `i`, an image, or on `l`, a label. */
export interface Among {
  where: string;
  params: SqlValue[];
}

export const ALL: Among = { where: "TRUE", params: [] };

export function imagesAmong(ids: readonly string[]): Among {
  return { where: "i.id IN (SELECT value FROM json_each(?))", params: [JSON.stringify(ids)] };
}

const BACKUP_ON = "(SELECT backup_on FROM sync_settings)";
const SHARED = `(${BACKUP_ON} OR i.lab_id IS NOT NULL)`;
/** An image that was taken out of a lab still has to say so. */
const RECORD_DUE = `(${SHARED} OR coalesce(s.in_lab, 0))`;
const LABEL_DUE = `(${BACKUP_ON}
  OR l.kind = 'category' AND EXISTS (
    SELECT 1 FROM images i WHERE i.category_id = l.id AND i.lab_id IS NOT NULL)
  OR l.kind = 'tag' AND EXISTS (
    SELECT 1 FROM image_labels k JOIN images i ON i.seq = k.image_seq
    WHERE k.label_id = l.id AND k.linked AND i.lab_id IS NOT NULL))`;
/** Others wait for what is in a lab, so it goes ahead of any backlog. */
const TURN = "iif(i.lab_id IS NOT NULL OR s.in_lab, 0, ?)";
const INTO = "INTO pending_ops (kind, entity, entity_id, next_at)";

export async function addRecordOps(tx: Transaction, { where, params }: Among): Promise<void> {
  await tx.run(
    `REPLACE ${INTO}
     SELECT iif(s.confirmed, 'update', 'create'), 'image', i.id, ${TURN}
     FROM images i LEFT JOIN server_images s ON s.id = i.id
     WHERE ${where} AND coalesce(s.behind, 1) AND ${RECORD_DUE}`,
    [Date.now(), ...params],
  );
}

/** Files follow their record. Resolves to how many images gained an op. */
export async function addUploadOps(tx: Transaction, { where, params }: Among): Promise<number> {
  const { changes } = await tx.run(
    `INSERT OR IGNORE ${INTO}
     SELECT 'upload', 'image', i.id, ${TURN}
     FROM server_images s JOIN images i ON i.id = s.id
     WHERE ${where} AND s.confirmed AND ${SHARED} AND (
       i.remote_key IS NULL AND i.original_path IS NOT NULL
       OR NOT s.has_thumb AND i.thumb_state = 'made')`,
    [Date.now(), ...params],
  );
  return changes;
}

export async function addLabelOps(tx: Transaction, { where, params }: Among): Promise<void> {
  await tx.run(
    `REPLACE ${INTO}
     SELECT iif(s.id IS NULL, 'create', 'update'), 'label', l.id, 0
     FROM labels l LEFT JOIN server_labels s ON s.id = l.id
     WHERE ${where} AND l.deleted_at IS NULL AND coalesce(s.behind, 1) AND ${LABEL_DUE}`,
    params,
  );
}

/** A delete replaces every other op, and is sent only if the server may hold the record. */
export async function addDeleteOps(
  tx: Transaction,
  entity: "image" | "label",
  ids: readonly string[],
): Promise<void> {
  await removeOps(tx, ids);
  await tx.run(
    `INSERT ${INTO} SELECT 'delete', ?, id, 0 FROM server_${entity}s
     WHERE id IN (SELECT value FROM json_each(?))`,
    [entity, JSON.stringify(ids)],
  );
}

export async function removeOps(tx: Transaction, ids: readonly string[]): Promise<void> {
  await tx.run("DELETE FROM pending_ops WHERE entity_id IN (SELECT value FROM json_each(?))", [
    JSON.stringify(ids),
  ]);
}

export async function removeImageOpsNotDue(
  tx: Transaction,
  { where, params }: Among,
): Promise<void> {
  await tx.run(
    `DELETE FROM pending_ops WHERE id IN (
       SELECT o.id FROM images i JOIN pending_ops o ON o.entity_id = i.id
       LEFT JOIN server_images s ON s.id = i.id
       WHERE ${where} AND o.kind != 'delete'
         AND NOT iif(o.kind = 'upload', ${SHARED}, ${RECORD_DUE}))`,
    params,
  );
}

export async function removeLabelOpsNotDue(tx: Transaction): Promise<void> {
  await tx.run(
    `DELETE FROM pending_ops WHERE kind != 'delete'
     AND entity_id IN (SELECT l.id FROM labels l WHERE NOT ${LABEL_DUE})`,
  );
}

/** Derives each image's `sync_state` from its ops and from what the server has confirmed. */
export async function refreshSyncStates(tx: Transaction, { where, params }: Among): Promise<void> {
  const state = `CASE
    WHEN EXISTS (SELECT 1 FROM pending_ops WHERE entity_id = i.id AND next_at IS NULL) THEN 'failed'
    WHEN EXISTS (SELECT 1 FROM pending_ops WHERE entity_id = i.id AND lane = 'records') THEN 'local'
    WHEN i.remote_key IS NOT NULL THEN 'synced'
    WHEN EXISTS (SELECT 1 FROM pending_ops WHERE entity_id = i.id) THEN 'uploading'
    ELSE 'local' END`;
  await tx.run(
    `UPDATE images AS i SET sync_state = ${state} WHERE ${where} AND sync_state != ${state}`,
    params,
  );
  tx.touch("queue");
}
