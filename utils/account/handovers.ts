// Carries out what was decided about archives. Every step can be repeated after a crash.
import { forgetArchive, openArchive, type Archive } from "../archive/archive";
import { removeDiscardedFiles } from "../archive/deletion";
import { passOnUnsaved } from "../archive/unsavedText";
import { EVERYTHING } from "../db/archiveQuery";
import { eraseImages, hiddenIds } from "../db/deletion";
import { leaveLabs } from "../db/leaveLabs";
import { matchingIds } from "../db/search";
import { writeBackupOn } from "../db/syncSettings";
import { logError, messageOf } from "../device/errorLog";
import { removeFolder } from "../device/files";
import { showNotice } from "../device/notices";
import { resetSync } from "../sync/queue";
import { mergeArchives } from "./mergeArchives";
import { registry, updateRegistry, type Handover } from "./registry";

export async function withArchive<Result>(
  id: string,
  work: (archive: Archive) => Promise<Result>,
): Promise<Result> {
  const archive = await openArchive(id);
  try {
    return await work(archive);
  } finally {
    await archive.db.close();
  }
}

/** A failure, such as a full disk, locks nobody out: the rest waits for the next session. */
export async function finishHandovers(): Promise<void> {
  try {
    for (const handover of registry.get().handovers) {
      await carryOut(handover);
      updateRegistry(({ handovers }) => ({ handovers: handovers.slice(1) }));
    }
  } catch (error) {
    logError("Moving photos between archives", error);
    showNotice({
      text: `Some photos are still to be moved, at the next launch. ${messageOf(error)}`,
      failure: true,
    });
  }
}

async function carryOut(handover: Handover): Promise<void> {
  const { archiveId } = handover;
  if (handover.kind === "claim") {
    return withArchive(archiveId, (archive) => claim(archive, handover.backupOn));
  }
  await withArchive(archiveId, async (archive) => {
    if (handover.kind === "merge") {
      await withArchive(handover.into, (target) => mergeArchives(archive, target));
    }
    await empty(archive);
  });
  // After a merge the folder still holds files, which are now the other archive's.
  if (handover.kind === "erase") await removeFolder(archiveId);
  passOnUnsaved(archiveId, handover.kind === "merge" ? handover.into : undefined);
  await forgetArchive(archiveId);
}

function claim({ db }: Archive, backupOn: boolean): Promise<void> {
  return db.write(async (tx) => {
    await leaveLabs(tx);
    await writeBackupOn(tx, backupOn);
    await resetSync(tx);
  });
}

/** Removes the files of whatever is left, in whichever archive's folder they are. */
async function empty(archive: Archive): Promise<void> {
  await archive.db.write(async (tx) => {
    await leaveLabs(tx);
    await eraseImages(tx, [...(await matchingIds(tx, EVERYTHING)), ...(await hiddenIds(tx))]);
  });
  await removeDiscardedFiles(archive);
}
