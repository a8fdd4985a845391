// A browser gives the archive's files to one tab at a time, and only on HTTPS or localhost.
import { observable } from "./observable";
import type { StorageAccess } from "./storageAccess";

/** A reloaded page can start a moment before the old one has let go. */
const PATIENCE_MS = 1000;

export const storageAccess = observable<StorageAccess>(isSecureContext ? "asking" : "insecure");

if (isSecureContext) {
  const waiting = setTimeout(() => storageAccess.set("otherTab"), PATIENCE_MS);
  void navigator.locks.request("archive", () => {
    clearTimeout(waiting);
    // Settings were read when this tab loaded, and the other tab may have changed them since.
    if (storageAccess.get() === "otherTab") location.reload();
    else storageAccess.set("held");
    return new Promise<never>(() => {});
  });
}
