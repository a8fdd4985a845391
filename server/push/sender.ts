import type { LabAlert } from "../../contract/alerts";

/** One push service. */
export interface Sender {
  /** Rejects if the service fails for any reason other than a token that is no longer in use. */
  send(token: string, alert: LabAlert): Promise<"sent" | "dead">;
  close?(): Promise<void>;
}

export const SEND_TIMEOUT_MS = 10_000;
