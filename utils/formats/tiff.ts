// The directories of a TIFF or BigTIFF file. Neither exifreader nor UTIF reads the second kind.
import { viewOf, type Bytes } from "./bytes";
import { upright, type Size } from "./geometry";

const TAGS = {
  width: 256,
  height: 257,
  bits: 258,
  compression: 259,
  photometric: 262,
  fillOrder: 266,
  stripOffsets: 273,
  orientation: 274,
  channels: 277,
  rowsPerStrip: 278,
  stripLengths: 279,
  planar: 284,
  faxOptions: 292,
  predictor: 317,
  palette: 320,
  tileWidth: 322,
  tileHeight: 323,
  tileOffsets: 324,
  tileLengths: 325,
  extraChannels: 338,
  sampleFormat: 339,
  jpegTables: 347,
  exif: 34665,
  dateTimeOriginal: 36867,
  offsetTimeOriginal: 36881,
};

/** The bytes in one value, by the number of its type. */
const WIDTHS = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4, 0, 0, 8, 8, 8];

export interface Directory {
  littleEndian: boolean;
  /** A tag's values as whole numbers; none if it is absent. */
  values(tag: keyof typeof TAGS): number[];
  /** Where the last of its values ends, and where the next page starts. */
  end: number;
  next: number;
}

/** The directory at an offset, or the first page's. */
export function readDirectory(bytes: Bytes, offset?: number): Directory {
  const view = viewOf(bytes);
  const littleEndian = bytes[0] === 0x49;
  function number(at: number, width: number): number {
    let value = 0;
    for (let byte = 0; byte < width; byte++) {
      value = value * 256 + view.getUint8(at + (littleEndian ? width - 1 - byte : byte));
    }
    return value;
  }

  const [pointer, counter] = number(2, 2) === 43 ? [8, 8] : [4, 2];
  const entries = new Map<number, { start: number; count: number; width: number }>();
  let at = offset ?? number(pointer, pointer);
  let end = 0;
  let left = number(at, counter);
  for (at += counter; left > 0; left--, at += 4 + 2 * pointer) {
    const width = WIDTHS[number(at + 2, 2)];
    if (!width) continue;
    const count = number(at + 4, pointer);
    const inline = at + 4 + pointer;
    const start = count * width > pointer ? number(inline, pointer) : inline;
    entries.set(number(at, 2), { start, count, width });
    end = Math.max(end, start + count * width);
  }

  return {
    littleEndian,
    end,
    next: number(at, pointer),
    values(tag) {
      const { start = 0, count = 0, width = 0 } = entries.get(TAGS[tag]) ?? {};
      return Array.from({ length: count }, (_, index) => number(start + index * width, width));
    },
  };
}

/** Where a page's strips or tiles are. */
export function blocksOf(page: Directory): { offset: number; length?: number }[] {
  const kind = page.values("tileOffsets").length > 0 ? "tile" : "strip";
  const lengths = page.values(`${kind}Lengths`);
  return page.values(`${kind}Offsets`).map((offset, index) => ({ offset, length: lengths[index] }));
}

export function isWholeTiff(bytes: Bytes): boolean {
  const seen = new Set([0]);
  for (let page = readDirectory(bytes); ; page = readDirectory(bytes, page.next)) {
    if (page.end > bytes.length) return false;
    if (blocksOf(page).some(({ offset, length = 0 }) => offset + length > bytes.length)) {
      return false;
    }
    if (seen.has(page.next)) return true;
    seen.add(page.next);
  }
}

/** The first page's, as displayed. */
export function tiffSize(bytes: Bytes): Size {
  const page = readDirectory(bytes);
  const stored = { width: page.values("width")[0], height: page.values("height")[0] };
  return upright(stored, page.values("orientation")[0]);
}
