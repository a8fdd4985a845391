// Finds and removes the place where a photo was taken. ExifTool reads the metadata that it knows.
// A search of the raw bytes covers what it doesn't open: previews, videos and unknown trailers.
import type { ExifTool } from "exiftool-vendored";
import { createReadStream } from "node:fs";

const POSITION_TAG =
  /[Ll]atitude|[Ll]ongitude|^GPS(Position|Coordinates|Area)|^Location|^Sub-?location|City\d?$|^ModelT(iePoint|ransform)/;

const POSITION_BYTES = new RegExp(
  [
    // An EXIF latitude entry and the east or west entry after it, in either byte order.
    /\0\x02\0[\x05\x0a]\0\0\0\x03[^]{4}\0\x03\0\x02\0\0\0[\x01\x02][EW]/,
    /\x02\0[\x05\x0a]\0\x03\0\0\0[^]{4}\x03\0\x02\0[\x01\x02]\0\0\0[EW]/,
    // XMP in any namespace, or JSON.
    /(?:atitude|ongitude)(?:>|="|='|": ?"?)\s{0,20}[+-]?\d/,
    // The three ways in which a video holds it. With location off, some phones write zeros.
    /\xa9xyz\0[^]{3}[+-][0.+-]{0,20}[1-9]/,
    /loci\0\0\0\0/,
    /quicktime\.location\.ISO6709/,
  ]
    .map((pattern) => pattern.source)
    .join("|"),
);
const LONGEST_MATCH = 64;

/** Whole blocks go, since an unknown tag in any of them could repeat the position. */
const WHOLE_BLOCKS = ["GPS", "XMP", "IPTC", "Photoshop", "MakerNotes", "MPF", "Trailer"].map(
  (group) => `-${group}:all=`,
);
const NO_PREVIEWS: Record<string, null> = {
  ThumbnailImage: null,
  PreviewImage: null,
  MotionPhotoVideo: null,
};

async function bytesHoldPosition(file: string): Promise<boolean> {
  let tail = "";
  for await (const chunk of createReadStream(file, { encoding: "latin1" })) {
    const text = tail + chunk;
    if (POSITION_BYTES.test(text)) return true;
    tail = text.slice(-LONGEST_MATCH);
  }
  return false;
}

interface Examined {
  hasPosition: boolean;
  /** Of the compressed picture alone. */
  pictureHash: unknown;
}

async function examine(tool: ExifTool, file: string): Promise<Examined> {
  const tags: Record<string, unknown> = {
    ...(await tool.readRaw(file, {
      readArgs: ["-a", "-unknown", "-extractEmbedded", "-G1:3:4", "-all", "-ImageDataHash"],
    })),
  };
  const entries = Object.entries(tags).map(([key, value]) => ({
    name: key.replace(/.*:/, ""),
    value,
  }));
  const valueOf = (name: string): unknown => entries.find((entry) => entry.name === name)?.value;
  if (valueOf("Error") || !String(valueOf("MIMEType")).startsWith("image/")) {
    throw new Error("The file can't be read as a picture");
  }
  // A phone with location turned off still writes the tags, empty.
  const tagged = entries.some(
    ({ name, value }) => POSITION_TAG.test(name) && !name.endsWith("Ref") && value !== "",
  );
  return {
    hasPosition: tagged || (await bytesHoldPosition(file)),
    pictureHash: valueOf("ImageDataHash"),
  };
}

/**
 * Answers `original` if the file holds no position, and `withoutPosition` once `copy` is the same
 * picture without it. In any doubt, it answers `none`.
 */
export async function removePosition(
  tool: ExifTool,
  file: string,
  copy: string,
): Promise<"original" | "withoutPosition" | "none"> {
  try {
    const before = await examine(tool, file);
    if (!before.hasPosition) return "original";
    await tool.write(file, NO_PREVIEWS, { writeArgs: [...WHOLE_BLOCKS, "-o", copy] });
    const after = await examine(tool, copy);
    return !after.hasPosition && after.pictureHash === before.pictureHash
      ? "withoutPosition"
      : "none";
  } catch {
    return "none";
  }
}
