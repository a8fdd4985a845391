// 16-bit PNG. Platforms keep only the high byte of each sample, where dim data has little or nothing.
import { Unzlib } from "fflate";
import type { Bytes } from "./bytes";
import { readExif } from "./exif";
import { toSamples, type PixelSource, type Row } from "./pixelSource";
import { pngChunks, pngSize } from "./png";

/** Each pass's first column and line, and its steps across and down. */
const PLAIN = [[0, 0, 1, 1]];
const INTERLACED = [
  [0, 0, 8, 8],
  [4, 0, 8, 8],
  [0, 4, 4, 8],
  [2, 0, 4, 4],
  [0, 2, 2, 4],
  [1, 0, 2, 2],
  [0, 1, 1, 2],
];

/** Deflate can expand a thousandfold, so little goes in at a time. */
const PIECE = 16_384;

export function pngPixels(bytes: Bytes): PixelSource {
  const { width, height } = pngSize(bytes);
  const [colourType, , , interlace] = bytes.subarray(25, 29);
  const inColour = (colourType & 2) > 0;
  const hasAlpha = (colourType & 4) > 0;
  const channels = (inColour ? 3 : 1) + Number(hasAlpha);

  function* rows(): Generator<Row> {
    const take = inflater(bytes);
    for (const [x, top, xStep, yStep] of interlace ? INTERLACED : PLAIN) {
      let above = new Uint8Array(Math.max(Math.ceil((width - x) / xStep), 0) * channels * 2);
      for (let y = top; y < height && above.length > 0; y += yStep) {
        const [filter] = take(1);
        above = unfilter(filter, take(above.length), above, channels * 2);
        const samples = toSamples(above, Uint16Array, false);
        yield { y, x, xStep, firstChannel: 0, channels, samples };
      }
    }
  }

  return {
    width,
    height,
    orientation: readExif(bytes).orientation,
    colour: inColour ? "rgb" : "grey",
    hasAlpha,
    Samples: Uint16Array,
    full: 0xffff,
    rows,
  };
}

function* inflatedPieces(bytes: Bytes): Generator<Uint8Array> {
  const ready: Uint8Array[] = [];
  const stream = new Unzlib((piece) => ready.push(piece));
  for (const { type, data } of pngChunks(bytes)) {
    if (type === "IEND") stream.push(new Uint8Array(), true);
    for (let at = 0; type === "IDAT" && at < data.length; at += PIECE) {
      stream.push(data.subarray(at, at + PIECE));
      yield* ready.splice(0);
    }
  }
  yield* ready;
}

/** Gives the next so many bytes of the picture's data. */
function inflater(bytes: Bytes): (length: number) => Bytes {
  const pieces = inflatedPieces(bytes);
  let held: Uint8Array = new Uint8Array();
  return (length) => {
    const taken = new Uint8Array(length);
    for (let at = 0; at < length;) {
      if (held.length === 0) {
        const next = pieces.next();
        if (next.done) throw new Error("The PNG's data ends early");
        held = next.value;
      }
      const part = held.subarray(0, length - at);
      taken.set(part, at);
      at += part.length;
      held = held.subarray(part.length);
    }
    return taken;
  };
}

function unfilter(filter: number, line: Bytes, above: Bytes, pixel: number): Bytes {
  for (let at = 0; filter > 0 && at < line.length; at++) {
    const left = at < pixel ? 0 : line[at - pixel];
    if (filter === 1) line[at] += left;
    else if (filter === 2) line[at] += above[at];
    else if (filter === 3) line[at] += (left + above[at]) >> 1;
    else line[at] += paeth(left, above[at], at < pixel ? 0 : above[at - pixel]);
  }
  return line;
}

function paeth(left: number, up: number, corner: number): number {
  const fromLeft = Math.abs(up - corner);
  const fromUp = Math.abs(left - corner);
  const fromCorner = Math.abs(left + up - 2 * corner);
  if (fromLeft <= fromUp && fromLeft <= fromCorner) return left;
  return fromUp <= fromCorner ? up : corner;
}
