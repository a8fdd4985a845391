// The one short message shown above the tab bar.
import { observable } from "./observable";

export interface Notice {
  text: string;
  failure?: boolean;
  action?: { label: string; onPress: () => void };
  /** How long it stays, if not the usual few seconds. */
  durationMs?: number;
}

export const notice = observable<Notice | null>(null);

export function showNotice(next: Notice): void {
  notice.set(next);
}
