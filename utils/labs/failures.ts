import { hasStatus } from "../api/error";
import { logError, messageOf } from "../device/errorLog";

/**
 * Logs the failures of work that tries again by itself. Being offline or signed out is no fault,
 * and a repeat would only crowd the log.
 */
export function failureReporter(during: string): (error: unknown) => void {
  let last: string | undefined;
  return (error) => {
    if (hasStatus(error, null, 401) || messageOf(error) === last) return;
    last = messageOf(error);
    logError(during, error);
  };
}
