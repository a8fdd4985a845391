// What a file's own bytes say about it. Its name says nothing.
import { load } from "exifreader";
import type { ImageMime } from "../../contract/images";
import { textAt, upright, type Bytes, type Size } from "./bytes";
import { heifSize, isWholeHeif } from "./heif";
import { isWholeJpeg } from "./jpeg";
import { photoDate } from "./photoDate";
import { isWholePng } from "./png";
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

function readExif(bytes: Bytes): Description & { orientation?: number } {
  const { file, pngFile, exif } = load(bytes.buffer, {
    expanded: true,
    includeTags: {
      file: true,
      png: true,
      exif: ["Orientation", "DateTimeOriginal", "OffsetTimeOriginal"],
    },
  });
  const header = pngFile ?? file;
  const orientation = exif?.Orientation?.value;
  const stored = {
    width: header?.["Image Width"]?.value ?? 0,
    height: header?.["Image Height"]?.value ?? 0,
  };
  return {
    ...upright(stored, orientation),
    orientation,
    takenAt: photoDate(exif?.DateTimeOriginal?.description, exif?.OffsetTimeOriginal?.description),
  };
}

function describeWebp(bytes: Bytes): Description {
  const { orientation, takenAt } = readExif(bytes);
  return { ...upright(webpSize(bytes), orientation), takenAt };
}

function describeHeif(bytes: Bytes): Description {
  return { ...heifSize(bytes), takenAt: readExif(bytes).takenAt };
}

function describeTiff(bytes: Bytes): Description {
  const page = readDirectory(bytes);
  const [exifAt] = page.values("exif");
  // A tool that rewrites a TIFF often leaves this pointing at nothing.
  const exif = attempt(() => readDirectory(bytes, exifAt)) ?? page;
  const [date, offset] = (["dateTimeOriginal", "offsetTimeOriginal"] as const).map((tag) =>
    attempt(() => String.fromCharCode(...exif.values(tag))),
  );
  const stored = { width: page.values("width")[0], height: page.values("height")[0] };
  return { ...upright(stored, page.values("orientation")[0]), takenAt: photoDate(date, offset) };
}

function attempt<Value>(read: () => Value): Value | undefined {
  try {
    return read();
  } catch {
    return undefined;
  }
}

const FORMATS: Record<ImageMime, Format> = {
  "image/jpeg": { signature: /^\xff\xd8\xff/, isWhole: isWholeJpeg, describe: readExif },
  "image/png": { signature: /^\x89PNG\r\n/, isWhole: isWholePng, describe: readExif },
  "image/webp": { signature: /^RIFF[^]{4}WEBP/, isWhole: isWholeWebp, describe: describeWebp },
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
  const {
    width = 0,
    height = 0,
    takenAt = null,
  } = attempt(() => FORMATS[mime].describe(bytes)) ?? {};
  return width > 0 && height > 0 ? { width, height, takenAt } : null;
}

export function orientationOf(bytes: Bytes): number {
  return readExif(bytes).orientation ?? 1;
}
