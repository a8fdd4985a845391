// The Archive's badge.
import { expect, type Page } from "@playwright/test";
import { button, openTab } from "./screen";

export const syncBadge = (page: Page) => button(page, /(waiting|failed) to sync/);

/** Ends on the Archive, once nothing is left to send. */
export async function untilSynced(page: Page) {
  await openTab(page, "Archive");
  await expect(syncBadge(page)).toBeHidden({ timeout: 60_000 });
}
