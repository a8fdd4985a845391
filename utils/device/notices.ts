// Short messages shown over the screen.
import { observable } from "./observable";

export interface Notice {
  text: string;
  failure?: boolean;
  /** For news that the user did not ask for, which must not cover the shutter or a text box. */
  atTop?: boolean;
  action?: { label: string; onPress: () => void };
  /** How long it stays, if not the usual few seconds. */
  durationMs?: number;
}

export const notice = observable<Notice | null>(null);

/** It has a place of its own, so that no other notice pushes it aside. */
export const undoOffer = observable<Notice | null>(null);

export function showNotice(next: Notice): void {
  notice.set(next);
}
