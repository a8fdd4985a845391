// Pictures that a platform cannot show, redrawn as a BMP: every platform reads one, and writing it
// takes no compression, which JavaScript on a phone is too slow for.
import type { ImageMime } from "../../contract/images";
import { viewOf, type Bytes } from "./bytes";
import { firstCorner, upright, type Size } from "./geometry";
import { COLOUR_CHANNELS, type PixelSource, type Samples } from "./pixelSource";
import { pngPixels } from "./pngPixels";
import { readDirectory } from "./tiff";
import { tiffPixels } from "./tiffPixels";
import { toneOf } from "./tone";

/** A larger picture keeps every second pixel, or third, until it fits. */
export interface Bounds {
  edge: number;
  pixels: number;
}

/** Leaves the platform's smooth scaling a few pixels for each of a thumbnail's. */
export const FOR_THUMBNAIL: Bounds = { edge: 1200, pixels: Infinity };

const HEADER = 54;
const SLICE_MS = 30;

/** Whether samples have more than 8 bits, in the two types that microscope cameras write. */
export function isDeep(bytes: Bytes, mime: ImageMime): boolean {
  if (mime === "image/png") return bytes[24] === 16;
  return mime === "image/tiff" && readDirectory(bytes).values("bits")[0] > 8;
}

/** Takes a TIFF or a 16-bit PNG, and gives it upright. */
export async function toBitmap(bytes: Bytes, mime: ImageMime, bounds: Bounds): Promise<Bytes> {
  const source = mime === "image/png" ? pngPixels(bytes) : tiffPixels(bytes);
  const { width, height } = source;
  const step = Math.ceil(
    Math.max(Math.max(width, height) / bounds.edge, Math.sqrt((width * height) / bounds.pixels)),
  );
  const size = { width: Math.ceil(width / step), height: Math.ceil(height / step) };
  const channels = COLOUR_CHANNELS[source.colour] + Number(source.hasAlpha);
  const samples = await gather(source, step, size, channels);
  const tone = toneOf(source, samples, channels);

  const { file, origin, across, down } = blankBitmap(size, source.orientation);
  const pixels = new Uint8ClampedArray(file.buffer);
  await inSlices(Array(size.height).keys(), (y) => {
    let from = y * size.width * channels;
    let to = origin + y * down;
    for (let x = 0; x < size.width; x++, from += channels, to += across) {
      pixels[to] = tone(from, 2);
      pixels[to + 1] = tone(from, 1);
      pixels[to + 2] = tone(from, 0);
    }
  });
  return file;
}

async function gather(
  source: PixelSource,
  step: number,
  size: Size,
  kept: number,
): Promise<Samples> {
  const gathered = new source.Samples(size.width * size.height * kept);
  await inSlices(source.rows(step), ({ y, x: left, xStep, firstChannel, channels, samples }) => {
    if (y % step > 0) return;
    const count = Math.min(channels, kept - firstChannel);
    for (let x = left, from = 0; from < samples.length; x += xStep, from += channels) {
      if (x % step > 0 || x >= source.width) continue;
      const to = ((y / step) * size.width + x / step) * kept + firstChannel;
      for (let channel = 0; channel < count; channel++) {
        gathered[to + channel] = samples[from + channel];
      }
    }
  });
  return gathered;
}

/** A phone decodes on the thread that answers touches, so long work lets them in. */
async function inSlices<Item>(items: Iterable<Item>, work: (item: Item) => void): Promise<void> {
  let started = performance.now();
  for (const item of items) {
    work(item);
    if (performance.now() - started < SLICE_MS) continue;
    await new Promise((resume) => setTimeout(resume));
    started = performance.now();
  }
}

/** With where the first stored pixel goes, and how far to go for the next column and line. */
function blankBitmap(
  stored: Size,
  orientation: number,
): { file: Bytes; origin: number; across: number; down: number } {
  const { width, height } = upright(stored, orientation);
  const line = Math.ceil((width * 3) / 4) * 4;
  const file = new Uint8Array(HEADER + line * height);
  const view = viewOf(file);
  file.set([0x42, 0x4d]);
  const fields = [file.length, 0, HEADER, 40, width, height, 1 + (24 << 16), 0, line * height];
  fields.forEach((value, index) => view.setUint32(2 + index * 4, value, true));

  const { right, bottom } = firstCorner(orientation);
  // A BMP holds its bottom line first.
  const origin = HEADER + (right ? (width - 1) * 3 : 0) + (bottom ? 0 : (height - 1) * line);
  const steps = { width: right ? -3 : 3, height: bottom ? line : -line };
  const { width: across, height: down } = upright(steps, orientation);
  return { file, origin, across, down };
}
