// Exporting as a user does.
import { expect, type Page } from "@playwright/test";
import { readZip } from "../../test/readZip";
import { goBack, shareOriginal } from "./detail";
import { button, openTab, text } from "./screen";

/** From any tab to the ZIP's rows, each checked against its file. Ends on Settings. */
export async function exportZip(page: Page, { collection }: { collection?: string } = {}) {
  await openTab(page, "Settings");
  await button(page, "Export").click();
  if (collection) {
    await page.getByRole("radio", { name: "A collection" }).click();
    await page.getByRole("dialog").getByRole("radio", { name: collection }).click();
  }
  const { bytes } = await shareOriginal(page, "Export ZIP");
  await expect(text(page, /^Exported \d/)).toBeVisible();
  await goBack(page);
  return readZip(bytes).rows;
}
