// Making, joining and talking in labs.
import { expect, type Page } from "@playwright/test";
import { button, field, openTab } from "./screen";

export const posts = (page: Page) => page.getByTestId("lab-post").filter({ visible: true });

export const comments = (page: Page) => page.getByTestId("comment").filter({ visible: true });

export const shownCode = (page: Page) => page.getByTestId("join-code").filter({ visible: true });

/** A lab's row in the Labs tab. */
export const labRow = (page: Page, name: string) => page.getByRole("button", { name: `${name}, ` });

export const expectLabOpen = (page: Page, name: string) =>
  expect(page.getByRole("heading", { name, exact: true })).toBeVisible();

/** From the tabs to the new lab's Lab Detail. Gives its code. */
export async function createLab(page: Page, name: string) {
  await openTab(page, "Labs");
  await button(page, "Create lab").click();
  await field(page, "Name").fill(name);
  await button(page, "Create").click();
  const code = await shownCode(page).innerText();
  await button(page, "Open lab").click();
  await expectLabOpen(page, name);
  return code;
}

/** From the tabs to the four boxes. */
export async function openJoin(page: Page) {
  await openTab(page, "Labs");
  await button(page, "Join with code").click();
}

/** Sends a code from the four boxes, and waits for the server's answer. */
export async function tryCode(page: Page, code: string) {
  await field(page, "Join code").fill(code);
  const answered = page.waitForResponse("**/labs/join");
  await button(page, "Join").click();
  await answered;
}

/** From the tabs to Lab Detail. */
export async function joinLab(page: Page, code: string) {
  await openJoin(page);
  await tryCode(page, code);
  await expect(page.getByRole("tab", { name: "Members" })).toBeVisible();
}

/** From the tabs to Lab Detail. */
export async function openLab(page: Page, name: string) {
  await openTab(page, "Labs");
  await labRow(page, name).click();
  await expectLabOpen(page, name);
}

/** On a lab image's Image Detail. */
export async function sendComment(page: Page, body: string) {
  await page.getByRole("tab", { name: "Comments" }).click();
  await field(page, "Comment").fill(body);
  await button(page, "Send").click();
  await expect(field(page, "Comment")).toHaveValue("");
}
