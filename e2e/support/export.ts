// Exporting as a user does.
import fs from "node:fs";
import { expect, type Page } from "@playwright/test";
import { readZip } from "../../test/readZip";
import { button, openTab, text } from "./screen";

/** The file that the browser saves when this button is pressed. */
export async function downloadWith(page: Page, name: string | RegExp) {
  const starting = page.waitForEvent("download");
  await button(page, name).click();
  const download = await starting;
  return { name: download.suggestedFilename(), bytes: fs.readFileSync(await download.path()) };
}

/** From any tab to the ZIP's rows, each checked against its file. Ends on Settings. */
export async function exportZip(page: Page, { collection }: { collection?: string } = {}) {
  await openTab(page, "Settings");
  await button(page, "Export").click();
  if (collection) {
    await page.getByRole("radio", { name: "A collection" }).click();
    await page.getByRole("dialog").getByRole("radio", { name: collection }).click();
  }
  const { bytes } = await downloadWith(page, "Export ZIP");
  await expect(text(page, /^Exported \d/)).toBeVisible();
  await button(page, "Back").click();
  return readZip(bytes).rows;
}
