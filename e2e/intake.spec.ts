import type { Page } from "@playwright/test";
import sharp from "sharp";
import { hashOf } from "../test/hash";
import { hasSamples, samplePath, samples } from "../test/samples";
import { cornersOf, distance, drawQuarters, drawVariants, SIZE, writeTiff } from "../test/variants";
import { importFiles } from "./support/capture";
import { expect, test } from "./support/fixtures";
import { button, openTab, startWithoutAccount, text, tiles } from "./support/screen";
import { killBrowser, storedFiles } from "./support/storage";

const chosen = (name: string, buffer: Buffer) => ({ name, mimeType: "image/jpeg", buffer });

/** Waits for so many thumbnails, and gives each by its original's hash. */
async function thumbnailsByHash(page: Page, count: number) {
  const made = async () =>
    [...(await storedFiles(page, "thumbnails")).values()].filter(({ length }) => length);
  await expect.poll(async () => (await made()).length, { timeout: 90_000 }).toBe(count);
  const thumbnails = await storedFiles(page, "thumbnails");
  const originals = [...(await storedFiles(page, "originals"))];
  return new Map(
    originals.map(([name, bytes]) => [hashOf(bytes), thumbnails.get(name.split(".")[0])!]),
  );
}

/** Steps through Image Detail, giving each image's hash, size and look as the browser shows it. */
async function* viewEach(page: Page, count: number) {
  await openTab(page, "Archive");
  await tiles(page).first().click();
  const hash = text(page, /^[\da-f]{64}$/);
  for (let index = 0; index < count; index++) {
    const picture = page.getByTestId("full-image").locator("img");
    const { width, height, small } = await picture.evaluate(async (image: HTMLImageElement) => {
      await image.decode();
      const canvas = Object.assign(document.createElement("canvas"), { width: 40, height: 40 });
      canvas.getContext("2d")!.drawImage(image, 0, 0, 40, 40);
      return { width: image.naturalWidth, height: image.naturalHeight, small: canvas.toDataURL() };
    });
    const sha256 = (await hash.textContent())!;
    yield { sha256, width, height, picture: sharp(Buffer.from(small.split(",")[1], "base64")) };
    if (index === count - 1) return;
    await button(page, "Next image").click();
    await expect(hash).not.toHaveText(sha256);
  }
}

test("every variant is upright and in its true colours, in grid and detail", async ({
  openDevice,
}) => {
  const variants = await drawVariants();
  const { page } = await openDevice({ camera: "none" });
  await startWithoutAccount(page);
  await importFiles(
    page,
    variants.map(({ name, bytes }) => chosen(name, bytes)),
  );
  const thumbnails = await thumbnailsByHash(page, variants.length);

  const wrong = [];
  for await (const { sha256, width, height, picture } of viewEach(page, variants.length)) {
    const { name, corners } = variants.find(({ bytes }) => hashOf(bytes) === sha256)!;
    const thumbnail = sharp(thumbnails.get(sha256));
    const { exif, xmp, ...facts } = await thumbnail.metadata();
    expect([facts.width, facts.height, exif, xmp]).toEqual([400, 299, undefined, undefined]);
    if (distance(await cornersOf(thumbnail), corners) > 12) wrong.push(`${name} thumbnail`);
    if (distance(await cornersOf(picture), corners) > 12) wrong.push(`${name} view`);
    if (width !== SIZE.width || height !== SIZE.height) wrong.push(`${name} size`);
  }
  expect(wrong).toEqual([]);
});

test("real files are kept byte for byte and shown at their true size", async ({ openDevice }) => {
  test.skip(!hasSamples, "SAMPLES_DIR is not set");
  const { page } = await openDevice({ camera: "none" });
  await startWithoutAccount(page);
  await importFiles(
    page,
    samples.map(({ name }) => samplePath(name)),
  );
  const thumbnails = await thumbnailsByHash(page, samples.length);

  for await (const { sha256, width, height, picture } of viewEach(page, samples.length)) {
    const { name, expect: facts } = samples.find((sample) => sample.expect.sha256 === sha256)!;
    expect({ name, ...facts }).toMatchObject({ name, width, height });
    const thumbnail = sharp(thumbnails.get(sha256));
    const small = await thumbnail.metadata();
    expect(Math.max(small.width, small.height), name).toBe(Math.min(Math.max(width, height), 400));
    const [inGrid, inDetail] = await Promise.all(
      [thumbnail, picture].map((each) =>
        each.resize(2, 2, { fit: "fill" }).removeAlpha().raw().toBuffer(),
      ),
    );
    expect(distance([[...inGrid]], [[...inDetail]]), name).toBeLessThan(20);
    expect(
      (await thumbnail.stats()).channels.some(({ max }) => max > 100),
      name,
    ).toBe(true);
  }
});

test("odd shapes get a thumbnail, and what nothing decodes a labelled placeholder", async ({
  openDevice,
}) => {
  const { page } = await openDevice({ camera: "none" });
  await startWithoutAccount(page);
  const strip = await drawQuarters(undefined, { width: 20_000, height: 2 }).jpeg().toBuffer();
  const speck = await drawQuarters(undefined, { width: 2, height: 2 }).jpeg().toBuffer();
  const jpeg2000 = writeTiff([Buffer.alloc(99)], { 258: [8], 259: [34712] });
  await importFiles(page, [
    chosen("strip.jpg", strip),
    chosen("speck.jpg", speck),
    chosen("scan.tif", jpeg2000),
  ]);

  await openTab(page, "Archive");
  await expect(tiles(page).filter({ hasText: "TIFFNo preview" })).toHaveCount(1);
  const thumbnails = await thumbnailsByHash(page, 2);
  expect(await sharp(thumbnails.get(hashOf(strip))).metadata()).toMatchObject({
    width: 400,
    height: 1,
  });
  expect(await sharp(thumbnails.get(hashOf(speck))).metadata()).toMatchObject({
    width: 2,
    height: 2,
  });
});

const MOMENTS = [
  { moment: "while the original is being written", method: "close", call: 1, runs: false, kept: 0 },
  { moment: "between the original and its row", method: "close", call: 1, runs: true, kept: 1 },
  { moment: "just after the row", method: "removeEntry", call: 1, runs: false, kept: 1 },
  {
    moment: "while the thumbnail is being written",
    method: "close",
    call: 2,
    runs: false,
    kept: 1,
  },
];

for (const { moment, kept, ...stall } of MOMENTS) {
  test(`a browser killed ${moment} leaves a whole image or none`, async ({ openDevice }) => {
    const device = await openDevice({ timezoneId: "UTC" });
    await startWithoutAccount(device.page);
    let page = await device.restart();
    const pressed = new Date("2026-03-04T05:06:07Z");
    await openTab(page, "Capture");
    await expect(button(page, "Shutter")).toBeEnabled();
    await page.clock.setFixedTime(pressed);

    const stalled = page.waitForEvent("console", (message) => message.text() === "stalled");
    await page.evaluate(({ method, call, runs }) => {
      const { prototype } =
        method === "close" ? FileSystemWritableFileStream : FileSystemDirectoryHandle;
      const real = prototype[method];
      let calls = 0;
      prototype[method] = async function (...given) {
        if (++calls !== call) return real.apply(this, given);
        if (runs) await real.apply(this, given);
        console.info("stalled");
        await new Promise(() => {});
      };
    }, stall);
    await button(page, "Shutter").click();
    await stalled;
    await killBrowser(page);

    page = await device.restart();
    await openTab(page, "Archive");
    await expect.poll(async () => (await storedFiles(page, "arriving")).size).toBe(0);
    const [sha256] = (await thumbnailsByHash(page, kept)).keys();
    expect((await storedFiles(page, "originals")).size).toBe(kept);
    if (!kept) return expect(text(page, "No images yet")).toBeVisible();

    await expect(tiles(page)).toHaveCount(1);
    await tiles(page).click();
    await expect(text(page, sha256)).toBeVisible();
    await expect(text(page, /^4 Mar 2026, 05:06:07/)).toBeVisible();
  });
}
