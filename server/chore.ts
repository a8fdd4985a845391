import { logError } from "./log";

interface Chore {
  /** Runs it now, or once more after the run that is under way. */
  start(): void;
  /** Waits for the run that is under way, and allows no more. */
  stop(): Promise<void>;
}

const RETRY_MS = 5 * 60_000;

/**
 * Background work whose to-do list is in the database. It also runs at start and now and then,
 * which picks up whatever a crash, a failure or another instance left.
 */
export function createChore(work: (stopping: AbortSignal) => Promise<void>): Chore {
  const stopping = new AbortController();
  let runs = Promise.resolve();
  let waiting = false;

  function start(): void {
    if (waiting) return;
    waiting = true;
    runs = runs
      .then(() => {
        waiting = false;
        return stopping.signal.aborted ? undefined : work(stopping.signal);
      })
      .catch(logError);
  }

  const timer = setInterval(start, RETRY_MS);
  start();
  return {
    start,
    stop() {
      clearInterval(timer);
      stopping.abort();
      return runs;
    },
  };
}
