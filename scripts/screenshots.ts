// Draws docs/screenshots.png from the built app: npm run build && npx tsx scripts/screenshots.ts
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { expect } from "@playwright/test";
import sharp from "sharp";
import { fillDetails, importFiles, pressShutter, saveDetails } from "../e2e/support/capture";
import { openImage } from "../e2e/support/detail";
import { button, openTab, startWithoutAccount } from "../e2e/support/screen";
import { launchBrowser } from "../test/browser";
import { drawSlide } from "../test/pictures";
import { startServer } from "../test/runningServer";

const [WIDTH, HEIGHT, GAP] = [780, 1688, 40];

async function slide(seed: number) {
  const IFD2 = { DateTimeOriginal: `2027:01:0${seed < 7 ? 4 : 5} 10:${10 + seed}:00` };
  const buffer = await drawSlide({ seed }).withExif({ IFD2 }).jpeg().toBuffer();
  return { name: `${seed}.jpg`, mimeType: "image/jpeg", buffer };
}

async function main() {
  const server = await startServer();
  const profile = fs.mkdtempSync(path.join(os.tmpdir(), "microscope-browser-"));
  const camera = await drawSlide({ seed: 5, width: 2048, height: 2048 }).jpeg().toBuffer();
  const browser = await launchBrowser(profile, { camera, deviceScaleFactor: 2 });
  const [page] = browser.pages();
  const shots: Buffer[] = [];
  async function shoot() {
    await page.evaluate(() => (document.activeElement as HTMLElement).blur());
    await page.waitForTimeout(2000);
    shots.push(await page.screenshot());
  }

  try {
    await page.goto(server.url);
    await startWithoutAccount(page);
    await importFiles(
      page,
      await Promise.all(Array.from({ length: 11 }, (_, at) => slide(at + 1))),
    );
    await button(page, "Done").click();
    await expect(button(page, "Shutter")).toBeEnabled();
    await shoot();
    await pressShutter(page);
    await fillDetails(page, {
      title: "Onion epidermis",
      specimen: "Onion",
      magnification: "400",
      tags: ["iodine", "cell wall"],
      category: "Botany",
    });
    await shoot();
    await saveDetails(page);
    await openTab(page, "Archive");
    await shoot();
    await page.emulateMedia({ colorScheme: "dark" });
    await openImage(page);
    await shoot();
  } finally {
    await browser.close();
    await server.stop();
    fs.rmSync(profile, { recursive: true });
  }

  const width = shots.length * (WIDTH + GAP) + GAP;
  await sharp({ create: { width, height: HEIGHT + 2 * GAP, channels: 3, background: "#ffcfad" } })
    .composite(shots.map((input, at) => ({ input, left: GAP + at * (WIDTH + GAP), top: GAP })))
    .png({ palette: true })
    .toFile("docs/screenshots.png");
}

void main();
