import { textAt, viewOf, type Bytes } from "./bytes";
import type { Size } from "./geometry";

/** Length, type and checksum. */
const FRAME = 12;

/** The chunks that are there in full, up to the one that ends the picture. */
export function* pngChunks(bytes: Bytes): Generator<{ type: string; data: Bytes }> {
  const view = viewOf(bytes);
  for (let at = 8, type = ""; type !== "IEND" && at + FRAME <= bytes.length;) {
    const length = view.getUint32(at);
    if (at + FRAME + length > bytes.length) return;
    type = textAt(bytes, at + 4, 4);
    yield { type, data: bytes.subarray(at + 8, at + 8 + length) };
    at += FRAME + length;
  }
}

export function isWholePng(bytes: Bytes): boolean {
  for (const { type } of pngChunks(bytes)) if (type === "IEND") return true;
  return false;
}

export function pngSize(bytes: Bytes): Size {
  const view = viewOf(bytes);
  return { width: view.getUint32(16), height: view.getUint32(20) };
}
