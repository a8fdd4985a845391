// Decides what is due to leave the device. Call these in the transaction that makes the change.
import type { Archive } from "../archive/archive";
import type { Transaction } from "../db/database";
import { endWaits, reviveOps } from "../db/opTurns";
import {
  addDeleteOps,
  addLabelOps,
  addRecordOps,
  addUploadOps,
  ALL,
  among,
  ofConcern,
  refreshSyncStates,
  removeIdleImageOps,
  removeIdleLabelOps,
} from "../db/pendingOps";
import { forgetServer, markBehind, markDeleted } from "../db/serverCopies";
import { readBackup, writeBackupOn } from "../db/syncSettings";

type ChangeKind = "create" | "update" | "delete";

/** Call it after writing the rows. `delete` is for the final deletion, which cannot be undone. */
export async function queueImages(
  tx: Transaction,
  kind: ChangeKind,
  ids: readonly string[],
): Promise<void> {
  if (kind === "delete") {
    await markDeleted(tx, ids);
    return addDeleteOps(tx, "image", ids);
  }
  const concerned = await ofConcern(tx, ids);
  if (concerned.length === 0) return;
  const changed = among(concerned);
  if (kind === "update") {
    await markBehind(tx, "image", concerned);
    await removeIdleImageOps(tx, changed);
  }
  await addRecordOps(tx, changed);
  await refreshSyncStates(tx, changed);
}

export async function queueLabel(tx: Transaction, kind: ChangeKind, id: string): Promise<void> {
  await markBehind(tx, "label", [id]);
  await (kind === "delete" ? addDeleteOps(tx, "label", [id]) : addLabelOps(tx, among([id])));
}

/** Queues whatever is due and that the server lacks. */
export async function queueBacklog(tx: Transaction): Promise<void> {
  await addLabelOps(tx, ALL);
  await addRecordOps(tx, ALL);
  await addUploadOps(tx, ALL);
  await refreshSyncStates(tx, ALL);
}

/** On sends what is already there. Off stops what is personal, and deletes nothing anywhere. */
export function setBackup({ db }: Archive, on: boolean): Promise<void> {
  return db.write(async (tx) => {
    if ((await readBackup(tx)).on === on) return;
    await writeBackupOn(tx, on);
    if (on) return queueBacklog(tx);
    await removeIdleLabelOps(tx);
    await removeIdleImageOps(tx, ALL);
    await refreshSyncStates(tx, ALL);
  });
}

/** For an archive that changes account or server: none of it is there yet. */
export async function resetSync(tx: Transaction): Promise<void> {
  await forgetServer(tx);
  await queueBacklog(tx);
}

/** Makes every op due now, and gives failed ones a fresh set of tries. */
export function retryAll({ db }: Archive): Promise<void> {
  return db.write(async (tx) => {
    await endWaits(tx);
    await refreshSyncStates(tx, among(await reviveOps(tx)));
  });
}
