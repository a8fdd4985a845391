import { viewOf, type Bytes } from "./bytes";

const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;

/** Padding, a stuffed zero or a restart: none is followed by a length. */
const standsAlone = (marker: number): boolean =>
  marker === 0xff || marker <= 0x01 || (marker >= 0xd0 && marker <= 0xd8);

/** Whether the main picture reaches its end. A gain map or a video may follow it. */
export function isWholeJpeg(bytes: Bytes): boolean {
  const view = viewOf(bytes);
  const endsCleanly = view.getUint16(bytes.length - 2) === 0xff00 + END_OF_IMAGE;
  for (let at = 2; at !== -1; at = bytes.indexOf(0xff, at)) {
    const marker = view.getUint8(at + 1);
    if (marker === END_OF_IMAGE) return true;
    // Past the header no embedded thumbnail's end can be mistaken for the picture's.
    if (marker === START_OF_SCAN && endsCleanly) return true;
    at += standsAlone(marker) ? 1 : 2 + view.getUint16(at + 2);
  }
  return false;
}
