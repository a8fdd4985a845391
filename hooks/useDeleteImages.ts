import { deleteImages, finishDeleting, undoDelete } from "../utils/archive/deletion";
import { confirm } from "../utils/device/confirm";
import { logError } from "../utils/device/errorLog";
import { notice, showNotice } from "../utils/device/notices";
import { counted } from "../utils/wording";
import { useAction, type Action } from "./useAction";
import { useWorkspace } from "./useStore";

const UNDO_MS = 10_000;

/** Asks, hides the images and offers Undo. The deletion is final once that offer has run out. */
export function useDeleteImages(): Action<[ids: string[], onDeleted?: () => void]> {
  const { archive, account } = useWorkspace();
  const undo = useAction("Undoing a deletion", (ids: string[]) => undoDelete(archive, ids));

  return useAction("Deleting images", async (ids: string[], onDeleted?: () => void) => {
    const one = ids.length === 1;
    const agreed = await confirm({
      title: one ? "Delete this image?" : `Delete ${counted(ids.length, "image")}?`,
      message: `${one ? "The original goes" : "The originals go"} from this device${
        account ? ", your backup and any lab" : ""
      }.`,
      yes: "Delete",
      destructive: true,
    });
    if (!agreed) return;

    await deleteImages(archive, ids);
    onDeleted?.();
    const finish = setTimeout(() => {
      if (notice.get() === offer) notice.set(null);
      finishDeleting(archive, ids).catch((error: unknown) => logError("Deleting images", error));
    }, UNDO_MS);
    const onPress = (): void => {
      clearTimeout(finish);
      void undo.run(ids);
    };
    const offer = {
      text: `Deleted ${counted(ids.length, "image")}`,
      action: { label: "Undo", onPress },
      durationMs: UNDO_MS,
    };
    showNotice(offer);
  });
}
