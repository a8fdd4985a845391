// Carries out what was decided about archives. Every step can be repeated after a crash.
import { openArchive, type Archive } from "../archive/archive";
import { writeBackupOn } from "../db/syncSettings";
import { logError, messageOf } from "../device/errorLog";
import { showNotice } from "../device/notices";
import { resetSync } from "../sync/queue";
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

function carryOut(handover: Handover): Promise<void> {
  if (handover.kind !== "claim") throw new Error("This archive cannot be moved yet.");
  return withArchive(handover.archiveId, ({ db }) =>
    db.write(async (tx) => {
      await writeBackupOn(tx, handover.backupOn);
      await resetSync(tx);
    }),
  );
}
