// A photo's date and orientation. Damaged metadata counts as none, since the picture may be sound.
import { load } from "exifreader";
import type { Bytes } from "./bytes";
import { photoDate } from "./photoDate";
import { readDirectory } from "./tiff";

const WANTED = ["Orientation", "DateTimeOriginal", "OffsetTimeOriginal"];

export function readExif(bytes: Bytes): { orientation: number; takenAt: string | null } {
  try {
    const { exif } = load(bytes.buffer, { expanded: true, includeTags: { exif: WANTED } });
    return {
      orientation: exif?.Orientation?.value ?? 1,
      takenAt: photoDate(
        exif?.DateTimeOriginal?.description,
        exif?.OffsetTimeOriginal?.description,
      ),
    };
  } catch {
    return { orientation: 1, takenAt: null };
  }
}

/** The date is in the first page's Exif directory or, if it has none, in its own. */
export function tiffDate(bytes: Bytes): string | null {
  try {
    const exif = readDirectory(bytes, readDirectory(bytes).values("exif")[0]);
    return photoDate(
      String.fromCharCode(...exif.values("dateTimeOriginal")),
      String.fromCharCode(...exif.values("offsetTimeOriginal")),
    );
  } catch {
    return null;
  }
}
