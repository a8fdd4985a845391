// What a decoder in JavaScript gives: rows of raw samples, so that no whole picture is ever held.
import type { Bytes } from "./bytes";
import type { Size } from "./geometry";

export type SampleArray =
  | Uint8ArrayConstructor
  | Int8ArrayConstructor
  | Uint16ArrayConstructor
  | Int16ArrayConstructor
  | Uint32ArrayConstructor
  | Int32ArrayConstructor
  | Float32ArrayConstructor
  | Float64ArrayConstructor;
export type Samples = InstanceType<SampleArray>;

/** The channels that each way of giving colour takes. */
export const COLOUR_CHANNELS = { grey: 1, negative: 1, palette: 1, rgb: 3, cmyk: 4 };

/** Part of one line: a tile's, an interlaced pass's or a single channel's. */
export interface Row {
  y: number;
  /** The first pixel's column, and the columns from one pixel to the next. */
  x: number;
  xStep: number;
  firstChannel: number;
  channels: number;
  samples: Samples;
}

export interface PixelSource extends Size {
  orientation: number;
  colour: keyof typeof COLOUR_CHANNELS;
  /** All reds, then greens, then blues, each of 16 bits. */
  palette?: number[];
  /** Whether the channel after the colours is opacity. */
  hasAlpha: boolean;
  Samples: SampleArray;
  /** The value of a full channel. */
  full: number;
  /** May leave out lines that are not a multiple of `step`. */
  rows(step: number): Iterable<Row>;
}

/** Copies bytes into numbers. Every phone and computer that runs the app is little-endian. */
export function toSamples(bytes: Bytes, Samples: SampleArray, littleEndian: boolean): Samples {
  const inOrder = littleEndian || Samples.BYTES_PER_ELEMENT === 1;
  // Reversing the bytes mends each number but reverses their order, which the second undoes.
  const copy = inOrder ? bytes.slice() : bytes.slice().reverse();
  const samples = new (Samples as Uint8ArrayConstructor)(copy.buffer);
  return inOrder ? samples : samples.reverse();
}
