/** Prints the stack alone: an error's other properties can hold a request's or a row's secrets. */
export function logError(error: unknown): void {
  console.error(new Date().toISOString(), error instanceof Error ? error.stack : String(error));
}
