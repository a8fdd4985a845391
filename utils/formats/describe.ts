// What a file's own bytes say about it. Its name says nothing.
import type { ImageMime } from "../../contract/images";
import { textAt, upright, type Bytes, type Size } from "./bytes";
import { readExif, tiffDate } from "./exif";
import { heifSize, isWholeHeif } from "./heif";
import { isWholeJpeg, jpegSize } from "./jpeg";
import { isWholePng, pngSize } from "./png";
import { isWholeTiff, readDirectory } from "./tiff";
import { isWholeWebp, webpSize } from "./webp";

export interface Description extends Size {
  /** The photo's own date, if it has a usable one. */
  takenAt: string | null;
}

interface Format {
  /** exifreader's own test misses BigTIFF and animated AVIF, and takes some AVIF for HEIC. */
  signature: RegExp;
  isWhole(bytes: Bytes): boolean;
  describe(bytes: Bytes): Description;
}

/** For the types that Exif turns upright. */
const turnedByExif =
  (storedSize: (bytes: Bytes) => Size) =>
  (bytes: Bytes): Description => {
    const { orientation, takenAt } = readExif(bytes);
    return { ...upright(storedSize(bytes), orientation), takenAt };
  };

function describeHeif(bytes: Bytes): Description {
  return { ...heifSize(bytes), takenAt: readExif(bytes).takenAt };
}

function describeTiff(bytes: Bytes): Description {
  const page = readDirectory(bytes);
  const stored = { width: page.values("width")[0], height: page.values("height")[0] };
  return { ...upright(stored, page.values("orientation")[0]), takenAt: tiffDate(bytes, page) };
}

const FORMATS: Record<ImageMime, Format> = {
  "image/jpeg": {
    signature: /^\xff\xd8\xff/,
    isWhole: isWholeJpeg,
    describe: turnedByExif(jpegSize),
  },
  "image/png": { signature: /^\x89PNG\r\n/, isWhole: isWholePng, describe: turnedByExif(pngSize) },
  "image/webp": {
    signature: /^RIFF[^]{4}WEBP/,
    isWhole: isWholeWebp,
    describe: turnedByExif(webpSize),
  },
  "image/tiff": { signature: /^(II[*+]\0|MM\0[*+])/, isWhole: isWholeTiff, describe: describeTiff },
  "image/avif": {
    signature: /^[^]{4}ftyp(m[is]f1([^]{4})+)?avi[fs]/,
    isWhole: isWholeHeif,
    describe: describeHeif,
  },
  "image/heic": {
    signature: /^[^]{4}ftyp(he[iv][cxms]|m[is]f1)/,
    isWhole: isWholeHeif,
    describe: describeHeif,
  },
};

/** Null for anything but the six types that the archive takes. */
export function typeOf(bytes: Bytes): ImageMime | null {
  const head = textAt(bytes, 0, 48);
  const types = Object.keys(FORMATS) as ImageMime[];
  return types.find((mime) => FORMATS[mime].signature.test(head)) ?? null;
}

/** True if the file ends before its picture does. A damaged file may not be. */
export function isCutShort(bytes: Bytes, mime: ImageMime): boolean {
  try {
    return !FORMATS[mime].isWhole(bytes);
  } catch (error) {
    return error instanceof RangeError;
  }
}

/** The size as displayed, and the date. Null if the header is too damaged to give a size. */
export function describePicture(bytes: Bytes, mime: ImageMime): Description | null {
  try {
    const description = FORMATS[mime].describe(bytes);
    return [description.width, description.height].every(
      (side) => Number.isInteger(side) && side > 0,
    )
      ? description
      : null;
  } catch {
    return null;
  }
}
