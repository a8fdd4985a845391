import { expect, test } from "./support/fixtures";
import { expectAccessible, startWithoutAccount, text } from "./support/screen";

test("a second tab says so, and takes over when the first closes", async ({ openDevice }) => {
  const { page } = await openDevice();
  await startWithoutAccount(page);
  await expectAccessible(page);

  const second = await page.context().newPage();
  await second.goto("/");
  await expect(text(second, "Already open in another tab")).toBeVisible();

  await page.close();
  await expect(second.getByRole("tab", { name: "Archive" })).toBeVisible();
});

test("the app opens when its server is gone", async ({ openDevice, server }) => {
  const device = await openDevice();
  await startWithoutAccount(device.page);
  await device.page.waitForFunction(() => navigator.serviceWorker.controller);
  await server.stop();

  const page = await device.restart();
  await expect(page.getByRole("tab", { name: "Archive" })).toBeVisible();
});
