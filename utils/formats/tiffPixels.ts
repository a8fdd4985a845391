// The first page of a TIFF. UTIF unpacks it one strip or tile at a time, which bounds memory and
// covers what its whole-page decoder gets wrong: BigTIFF, planes, and floating-point predictors.
import { decodeImage, type IFD } from "utif2";
import type { Bytes } from "./bytes";
import { unpackLzw } from "./lzw";
import {
  COLOUR_CHANNELS,
  toSamples,
  type PixelSource,
  type Row,
  type SampleArray,
  type Samples,
} from "./pixelSource";
import { blocksOf, readDirectory, type Directory } from "./tiff";

const UNCOMPRESSED = 1;
const LZW = 5;
const JPEG = 7;
const FAX = [2, 3, 4];
/** Also two deflates and PackBits. UTIF gives black for what it lacks. */
const COMPRESSIONS = [UNCOMPRESSED, LZW, JPEG, ...FAX, 8, 32946, 32773];

const COLOURS = ["negative", "grey", "rgb", "palette", undefined, "cmyk"] as const;
const YCBCR = 6;

const FLOAT = 3;
/** By sample format (unsigned, signed, float), then by the bytes in a sample. */
const SAMPLE_ARRAYS: Record<number, Record<number, SampleArray | undefined> | undefined> = {
  1: { 1: Uint8Array, 2: Uint16Array, 4: Uint32Array },
  2: { 1: Int8Array, 2: Int16Array, 4: Int32Array },
  [FLOAT]: { 4: Float32Array, 8: Float64Array },
};

export function tiffPixels(bytes: Bytes): PixelSource {
  const page = readDirectory(bytes);
  const [[width], [height]] = [page.values("width"), page.values("height")];
  const [bits = 1] = page.values("bits");
  const [format = 1] = page.values("sampleFormat");
  const [stored = 1] = page.values("channels");
  const [photometric = 1] = page.values("photometric");
  const [compression = UNCOMPRESSED] = page.values("compression");
  const colour = photometric === YCBCR && compression === JPEG ? "rgb" : COLOURS[photometric];
  const Samples = SAMPLE_ARRAYS[format]?.[Math.ceil(bits / 8)];
  const planes = page.values("planar")[0] === 2 ? stored : 1;
  // UTIF gives every JPEG as RGB, and reverses the bits of fax codes only.
  const channels = compression === JPEG ? 3 : stored;
  const isOdd =
    compression === JPEG
      ? stored > 3 || planes > 1
      : page.values("fillOrder")[0] === 2 && !FAX.includes(compression);
  if (!colour || !Samples || isOdd || !COMPRESSIONS.includes(compression)) {
    throw new Error("No decoder reads this kind of TIFF");
  }

  const [blockWidth = width] = page.values("tileWidth");
  const [stripHeight = height] = page.values("rowsPerStrip");
  const [blockHeight = Math.min(stripHeight, height)] = page.values("tileHeight");
  const layout = { bits, channels: channels / planes, width: blockWidth, height: blockHeight };
  const rowBytes = Math.ceil((blockWidth * layout.channels * bits) / 8);
  // UTIF turns the 16-bit samples that it unpacks little-endian.
  const littleEndian =
    page.littleEndian || (bits === 16 && ![UNCOMPRESSED, LZW].includes(compression));
  const readLine = lineReader(layout, Samples, littleEndian, page.values("predictor")[0]);
  const unpackOther = unpacker(bytes, page, layout);
  function unpack(offset: number, length = bytes.length - offset): Bytes {
    if (compression === UNCOMPRESSED) return bytes.subarray(offset);
    if (compression !== LZW) return unpackOther(offset, length);
    return unpackLzw(bytes.subarray(offset, offset + length), rowBytes * blockHeight);
  }

  function* rows(step: number): Generator<Row> {
    const across = Math.ceil(width / blockWidth);
    const perPlane = across * Math.ceil(height / blockHeight);
    for (const [index, { offset, length }] of blocksOf(page).entries()) {
      const x = (index % across) * blockWidth;
      const top = Math.floor((index % perPlane) / across) * blockHeight;
      const firstChannel = Math.floor(index / perPlane);
      const bottom = Math.min(top + blockHeight, height);
      let block: Bytes | undefined;
      for (let y = Math.ceil(top / step) * step; y < bottom; y += step) {
        block ??= unpack(offset, length);
        const samples = readLine(block.subarray((y - top) * rowBytes, (y - top + 1) * rowBytes));
        yield { y, x, xStep: 1, firstChannel, channels: layout.channels, samples };
      }
    }
  }

  return {
    width,
    height,
    orientation: page.values("orientation")[0] ?? 1,
    colour,
    palette: page.values("palette"),
    hasAlpha: stored > COLOUR_CHANNELS[colour] && page.values("extraChannels")[0] > 0,
    Samples,
    full: format === FLOAT ? 1 : 2 ** bits - 1,
    rows,
  };
}

/** The shape of one strip or tile. */
type Layout = Record<"bits" | "channels" | "width" | "height", number>;

/** Presents a block to UTIF as a page of one strip. */
function unpacker(
  bytes: Bytes,
  page: Directory,
  { bits, channels, width, height }: Layout,
): (offset: number, length: number) => Bytes {
  const tags = Object.entries({
    t256: [width],
    t257: [height],
    t258: [bits],
    t277: [channels],
    t259: page.values("compression"),
    t262: page.values("photometric"),
    t266: page.values("fillOrder"),
    t292: page.values("faxOptions"),
    t347: page.values("jpegTables"),
  }).filter(([, values]) => values.length > 0);
  return (offset, length) => {
    const block = Object.fromEntries([...tags, ["t273", [offset]], ["t279", [length]]]) as IFD;
    decodeImage(bytes.buffer, block);
    return block.data as Bytes;
  };
}

function lineReader(
  { bits, channels, width }: Layout,
  Samples: SampleArray,
  littleEndian: boolean,
  predictor = 1,
): (line: Bytes) => Samples {
  const count = width * channels;
  function addUp<Differences extends Samples>(values: Differences): Differences {
    for (let at = channels; at < values.length; at++) values[at] += values[at - channels];
    return values;
  }

  if (bits % 8 > 0) {
    return (line) =>
      new Samples(count).map((_, index) => {
        const at = (index * bits) >> 3;
        const around = (line[at] << 16) | (line[at + 1] << 8) | line[at + 2];
        return (around >> (24 - bits - ((index * bits) & 7))) % 2 ** bits;
      });
  }
  if (predictor === 3) {
    // Differences of bytes: every sample's highest first, then every sample's next.
    return (line) => {
      const size = bits / 8;
      const grouped = addUp(line.slice());
      const bytes = grouped.map((_, at) => grouped[(at % size) * count + Math.floor(at / size)]);
      return toSamples(bytes, Samples, false);
    };
  }
  if (predictor === 2) {
    const Whole = SAMPLE_ARRAYS[1]?.[bits / 8] ?? Samples;
    return (line) => {
      const { buffer } = addUp(toSamples(line, Whole, littleEndian));
      return toSamples(new Uint8Array(buffer), Samples, true);
    };
  }
  return (line) => toSamples(line, Samples, littleEndian);
}
