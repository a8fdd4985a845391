export interface Alarm {
  /** Ends the present wait, or else the next one. */
  ring(): void;
  /** Also ends when the time is up or the signal is aborted. */
  wait(ms?: number): Promise<void>;
}

/** A longer timeout would overflow and fire at once. */
const LONGEST_TIMEOUT_MS = 2 ** 31 - 1;

/** What one loop sleeps on between its rounds. */
export function createAlarm(signal: AbortSignal): Alarm {
  let rung = false;
  let wake = (): void => {};
  function ring(): void {
    rung = true;
    wake();
  }
  signal.addEventListener("abort", ring);

  return {
    ring,
    async wait(ms = Infinity) {
      let timer: ReturnType<typeof setTimeout> | undefined;
      if (!rung && !signal.aborted) {
        await new Promise<void>((resolve) => {
          wake = resolve;
          if (ms <= LONGEST_TIMEOUT_MS) timer = setTimeout(resolve, ms);
        });
      }
      clearTimeout(timer);
      rung = false;
    },
  };
}
