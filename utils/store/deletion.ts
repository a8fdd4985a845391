import pLimit from "p-limit";
import { finishDeleting, removeDiscardedFiles } from "../archive/deletion";
import { endUndo } from "../archive/undo";
import { logError } from "../device/errorLog";
import type { BackgroundTask } from "./store";

/** Finishes the deletions that the last run left, then removes files as their images go. */
export const finishDeletions: BackgroundTask = (_dispatch, _getState, { archive }) => {
  const inTurn = pLimit(1);
  const stopping = new AbortController();
  const report = (error: unknown): void => logError("Finishing a deletion", error);

  function sweep(): void {
    if (inTurn.pendingCount > 0) return;
    inTurn(() => removeDiscardedFiles(archive, stopping.signal)).catch(report);
  }

  inTurn(() => finishDeleting(archive)).catch(report);
  inTurn(() => removeDiscardedFiles(archive, stopping.signal)).catch(report);
  const unsubscribe = archive.db.subscribe((topics) => topics.includes("files") && sweep());
  return () => {
    unsubscribe();
    stopping.abort();
    return inTurn(() => endUndo(archive));
  };
};
