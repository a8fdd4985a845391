import { useEffect } from "react";
import { hasStatus } from "../utils/api/error";
import { logError } from "../utils/device/errorLog";
import { POLL_MS } from "../utils/labs/connection";
import { fetchLabThumbnail } from "../utils/labs/files";
import { useWorkspace } from "./useStore";

/** Fetches the thumbnail of someone else's image while it is `due`, trying until the server answers. */
export function useLabThumbnail(id: string, due: boolean): void {
  const workspace = useWorkspace();
  useEffect(() => {
    if (!due || !workspace.account) return;
    const shown = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    function attempt(): void {
      fetchLabThumbnail(workspace, id, shown.signal).catch((error: unknown) => {
        if (shown.signal.aborted) return;
        if (hasStatus(error, null)) timer = setTimeout(attempt, POLL_MS);
        else logError("Fetching a thumbnail", error);
      });
    }
    attempt();
    return () => {
      shown.abort();
      clearTimeout(timer);
    };
  }, [workspace, id, due]);
}
