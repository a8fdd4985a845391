// An imported duplicate may be the only good copy of an original that this device lacks.
import { readImage, setImageFiles } from "../../db/images";
import { addUploadOps, among, refreshSyncStates } from "../../db/pendingOps";
import type { IncomingFile } from "../../device/fileTypes";
import { removeFile } from "../../device/files";
import type { Archive } from "../archive";
import { checkOriginal } from "../original";
import { originalPathFor } from "../paths";

/** `file` has the image's recorded hash. It is kept if the image's own file is missing or changed. */
export async function replenish(archive: Archive, id: string, file: IncomingFile): Promise<void> {
  const image = await readImage(archive.db, id);
  if (!image || (await checkOriginal(image)) === "intact") return;

  const originalPath = image.originalPath ?? originalPathFor(archive.id, id, image.mime);
  const thumbState = image.thumbState === "made" ? undefined : "due";
  await file.keepAs(originalPath);
  const isKept = await archive.db.write(async (tx) => {
    if (!(await setImageFiles(tx, id, { originalPath, thumbState }))) return false;
    await addUploadOps(tx, among([id]));
    await refreshSyncStates(tx, among([id]));
    return true;
  });
  if (!isKept) await removeFile(originalPath);
}
