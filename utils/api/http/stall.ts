/** Long enough for the server to check a large original after its last piece. */
const STALL_MS = 60_000;

/** Lets a transfer take as long as it needs, and aborts it once nothing has moved for a minute. */
export async function whileMoving<Result>(
  cancel: AbortSignal | undefined,
  transfer: (signal: AbortSignal, moved: () => void) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let ended = false;
  function moved(): void {
    clearTimeout(timer);
    if (!ended) timer = setTimeout(abort, STALL_MS);
  }

  if (cancel?.aborted) abort();
  cancel?.addEventListener("abort", abort);
  moved();
  try {
    return await transfer(controller.signal, moved);
  } finally {
    ended = true;
    clearTimeout(timer);
    cancel?.removeEventListener("abort", abort);
  }
}
