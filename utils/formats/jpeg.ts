import { viewOf, type Bytes, type Size } from "./bytes";

const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;

/** Padding, a stuffed zero or a restart: none is followed by a length. */
const standsAlone = (marker: number): boolean =>
  marker === 0xff || marker <= 0x01 || (marker >= 0xd0 && marker <= 0xd8);

const startsFrame = (marker: number): boolean =>
  marker >> 4 === 0xc && ![0xc4, 0xc8, 0xcc].includes(marker);

/** Where the first such marker is, outside any segment, or -1. Like decoders, it skips stray bytes. */
function findMarker(bytes: Bytes, isWanted: (marker: number) => boolean): number {
  const view = viewOf(bytes);
  let at = 0;
  while (at !== -1) {
    const marker = view.getUint8(at + 1);
    if (isWanted(marker)) break;
    at = bytes.indexOf(0xff, at + (standsAlone(marker) ? 1 : 2 + view.getUint16(at + 2)));
  }
  return at;
}

/** Whether the main picture reaches its end. A gain map or a video may follow it. */
export function isWholeJpeg(bytes: Bytes): boolean {
  const endsCleanly = viewOf(bytes).getUint16(bytes.length - 2) === 0xff00 + END_OF_IMAGE;
  // Past the header, such an end cannot be an embedded thumbnail's, so the scan need not be read.
  const ends = endsCleanly ? [END_OF_IMAGE, START_OF_SCAN] : [END_OF_IMAGE];
  return findMarker(bytes, (marker) => ends.includes(marker)) !== -1;
}

/** exifreader gives up at stray bytes and at frames other than baseline and progressive. */
export function jpegSize(bytes: Bytes): Size {
  const at = findMarker(bytes, startsFrame);
  if (at === -1) throw new Error("The JPEG file holds no picture");
  const view = viewOf(bytes);
  return { width: view.getUint16(at + 7), height: view.getUint16(at + 5) };
}
