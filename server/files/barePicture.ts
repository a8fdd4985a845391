// Copies from a thumbnail only the parts that draw it, so metadata of any kind is left behind.

const PNG_SIGNATURE = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]);
const PNG_DRAWING = ["IHDR", "PLTE", "tRNS", "gAMA", "cHRM", "sRGB", "iCCP", "IDAT", "IEND"];

function barePng(png: Buffer): Buffer | null {
  const kept: Buffer[] = [PNG_SIGNATURE];
  for (let at = PNG_SIGNATURE.length; at + 12 <= png.length;) {
    const type = png.toString("latin1", at + 4, at + 8);
    const end = at + 12 + png.readUInt32BE(at);
    if (PNG_DRAWING.includes(type)) kept.push(png.subarray(at, end));
    if (type === "IEND") return Buffer.concat(kept);
    at = end;
  }
  return null;
}

const JPEG = { start: 0xd8, end: 0xd9, scan: 0xda, firstExtra: 0xe0 };
/** Of a JPEG's extra segments, these say how to read its colours. */
const JPEG_COLOUR = /^(ICC_PROFILE\0|Adobe)/;

/** A scan runs to the next marker that is neither a stuffed zero nor a restart. */
function endOfScan(jpeg: Buffer, from: number): number {
  for (let at = jpeg.indexOf(0xff, from); at !== -1; at = jpeg.indexOf(0xff, at + 1)) {
    const next = jpeg[at + 1];
    if (next !== 0 && (next < 0xd0 || next > 0xd7)) return at;
  }
  return jpeg.length;
}

function bareJpeg(jpeg: Buffer): Buffer | null {
  const kept = [jpeg.subarray(0, 2)];
  for (let at = 2; jpeg[at] === 0xff;) {
    while (jpeg[at + 1] === 0xff) at++;
    const marker = jpeg[at + 1];
    if (marker === JPEG.end) return Buffer.concat([...kept, jpeg.subarray(at, at + 2)]);
    if (at + 4 > jpeg.length) break;
    let end = at + 2 + jpeg.readUInt16BE(at + 2);
    if (marker === JPEG.scan) end = endOfScan(jpeg, end);
    if (marker < JPEG.firstExtra || JPEG_COLOUR.test(jpeg.toString("latin1", at + 4, at + 16))) {
      kept.push(jpeg.subarray(at, end));
    }
    at = end;
  }
  return null;
}

/** Null for anything but a whole JPEG or PNG. */
export function barePicture(file: Buffer): { mime: string; bytes: Buffer } | null {
  const isJpeg = file[0] === 0xff && file[1] === JPEG.start;
  if (!isJpeg && !file.subarray(0, PNG_SIGNATURE.length).equals(PNG_SIGNATURE)) return null;
  const bytes = isJpeg ? bareJpeg(file) : barePng(file);
  return bytes && { mime: isJpeg ? "image/jpeg" : "image/png", bytes };
}
