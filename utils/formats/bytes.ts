export type Bytes = Uint8Array<ArrayBuffer>;

/** Reading past the end throws a RangeError, which is how a cut-short file often shows itself. */
export function viewOf(bytes: Bytes): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** One character a byte, for signatures and the names of chunks. */
export function textAt(bytes: Bytes, start: number, length: number): string {
  return String.fromCharCode(...bytes.subarray(start, start + length));
}
