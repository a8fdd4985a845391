import type { Bytes } from "./bytes";

const CLEAR = 256;
const END = 257;
const MOST_CODES = 4096;

/** Unpacks so many bytes of TIFF's LZW. UTIF's own decoder never returns from damaged data. */
export function unpackLzw(packed: Bytes, length: number): Bytes {
  const output = new Uint8Array(length);
  // Every code stands for a stretch of what has been written already.
  const starts = new Uint32Array(MOST_CODES);
  const lengths = new Uint16Array(MOST_CODES);
  let codes = END;
  let width = 9;
  for (let bit = 0, at = 0; at < length && bit + width <= packed.length * 8;) {
    const byte = bit >>> 3;
    const around = (packed[byte] << 16) | (packed[byte + 1] << 8) | packed[byte + 2];
    const code = (around >> (24 - width - (bit & 7))) & ((1 << width) - 1);
    bit += width;
    if (code === END) break;
    if (code > codes) throw new Error("The TIFF's data is damaged");
    if (code === CLEAR) {
      codes = END;
      width = 9;
      continue;
    }

    const start = at;
    if (code < CLEAR) output[at++] = code;
    else
      for (let from = starts[code], left = lengths[code]; left > 0; left--)
        output[at++] = output[from++];

    // The next code is this stretch and the byte that will follow it.
    codes = Math.min(codes + 1, MOST_CODES);
    starts[codes] = start;
    lengths[codes] = at - start + 1;
    if (codes + 1 === 1 << width && width < 12) width++;
  }
  return output;
}
