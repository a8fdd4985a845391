// Turning raw samples into colours for a screen. The original's values are never changed.
import { COLOUR_CHANNELS, type PixelSource, type Samples } from "./pixelSource";

/** Enough pixels to find the range by. */
const SURVEYED = 50_000;
/** The share at each end that may be dead or hot pixels. */
const OUTLIERS = 0.002;

/**
 * The values to show as black and as white. A microscope camera often fills only 12 of 16 bits,
 * or far fewer in fluorescence, and would look black: such data is stretched to its own range.
 */
function shownRange(
  { colour, full, Samples }: PixelSource,
  samples: Samples,
  channels: number,
): number[] {
  if (Samples === Uint8Array || (colour !== "grey" && colour !== "rgb")) return [0, full];
  const values: number[] = [];
  const stride = Math.ceil(samples.length / channels / SURVEYED) * channels;
  for (let at = 0; at < samples.length; at += stride) {
    for (let channel = 0; channel < COLOUR_CHANNELS[colour]; channel++) {
      if (Number.isFinite(samples[at + channel])) values.push(samples[at + channel]);
    }
  }
  const sorted = Float64Array.from(values).sort();
  const spare = Math.floor(sorted.length * OUTLIERS);
  const low = sorted[spare];
  const usual = sorted[sorted.length - 1 - spare];
  const high = usual > low ? usual : sorted[sorted.length - 1];
  const fillsRange = low >= 0 && high >= full / 2 && high <= full;
  return fillsRange || !(high > low) ? [0, full] : [low, high];
}

/** Gives one of a pixel's red, green and blue, from 0 to 255, with white behind what is see-through. */
export function toneOf(
  source: PixelSource,
  samples: Samples,
  channels: number,
): (at: number, primary: number) => number {
  const { full, palette = [] } = source;
  const [low, high] = shownRange(source, samples, channels);
  const gain = 255 / (high - low);
  const opaque = {
    grey: (at: number) => (samples[at] - low) * gain,
    negative: (at: number) => 255 - samples[at] * gain,
    palette: (at: number, primary: number) => palette[primary * (full + 1) + samples[at]] / 257,
    rgb: (at: number, primary: number) => (samples[at + primary] - low) * gain,
    cmyk: (at: number, primary: number) =>
      (255 - samples[at + primary] * gain) * (1 - samples[at + 3] / full),
  }[source.colour];
  if (!source.hasAlpha) return opaque;
  return (at, primary) => 255 + ((opaque(at, primary) - 255) * samples[at + channels - 1]) / full;
}
