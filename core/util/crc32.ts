import CRC32 from "crc-32";
import { once } from "es-toolkit/function";

/** Below this, the library's own small tables are as quick. */
const LEAST_BYTES = 1024;

/** What each value of a word's low and high half adds to a CRC: the XOR of what its bits add. */
const halfWordTables = once(() =>
  [0, 16].map((shift) => {
    const table = new Int32Array(1 << 16);
    for (let bit = 1; bit < table.length; bit *= 2) {
      const ofBit = ~CRC32.buf(new Uint8Array(Int32Array.of(bit << shift).buffer), -1);
      for (let rest = 0; rest < bit; rest++) table[bit + rest] = ofBit ^ table[rest];
    }
    return table;
  }),
);

/** The library's CRC-32, four bytes at a time. That is twice as fast where there is no JIT. */
export function crc32(bytes: Uint8Array, seed = 0): number {
  if (bytes.length < LEAST_BYTES) return CRC32.buf(bytes, seed);
  const start = -bytes.byteOffset & 3;
  const words = new Int32Array(bytes.buffer, bytes.byteOffset + start, (bytes.length - start) >> 2);
  const [low, high] = halfWordTables();
  let crc = ~CRC32.buf(bytes.subarray(0, start), seed);
  for (let at = 0, count = words.length | 0; at < count; at++) {
    crc ^= words[at];
    crc = low[crc & 0xffff] ^ high[crc >>> 16];
  }
  return CRC32.buf(bytes.subarray(start + words.byteLength), ~crc);
}
