// When an op that went wrong is tried again.
import { ApiError, hasStatus } from "../api/error";

const DELAYS_MS = [5_000, 30_000, 120_000, 600_000];
const MOST_TRIES = 8;

/** Something on this device that trying again will not mend. */
export class CannotSend extends Error {}

/** The wait after this many failures in a row. */
export function retryDelay(failures: number): number {
  return DELAYS_MS[Math.min(failures, DELAYS_MS.length) - 1];
}

/** The wait after `tries` tries, the last of which met `error`. Null if the op has failed. */
export function waitAfter(tries: number, error: unknown): number | null {
  const final = error instanceof CannotSend || hasStatus(error, 400, 403, 413);
  if (final || tries >= MOST_TRIES) return null;
  const asked = error instanceof ApiError ? (error.retryAfter ?? 0) : 0;
  return Math.max(retryDelay(tries), asked * 1000);
}
