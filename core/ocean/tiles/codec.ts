import { once } from "es-toolkit/function";
import {
  deflateRaw,
  Z_FILTERED,
  Z_FINISH,
  Z_STREAM_END,
  zlibInflate,
  zlibInflateInit2,
  zlibInflateReset,
  ZStream,
} from "pako";
import { GAP } from "../layers";

// Each cell is a signed byte: its difference from the last cell that had a value.
const GAP_MARK = -128;
/**
 * Marks a run: the previous cell repeats as often as the next byte says. Deflate would pack runs as
 * well, but a phone would then unpack them a cell at a time.
 */
const RUN_MARK = -127;
/** Marks a difference too large for one byte: the next two bytes hold the whole code. */
const WHOLE_CODE_MARK = -126;
const RUN_LENGTH = { least: 12, most: 255 };
/**
 * The compression options. Short matches among noisy deltas cost more than they save, and a long
 * search finds little.
 */
const DEFLATING = { level: 4, strategy: Z_FILTERED } as const;

export function encodeCells(codes: Uint16Array): Uint8Array {
  const deltas = new Int8Array(codes.length * 3);
  let length = 0;
  let previous = 0;
  const gap = GAP;
  const { least, most } = RUN_LENGTH;
  for (let cell = 0; cell < codes.length; cell++) {
    const code = codes[cell];
    const delta = code - previous;
    if (code === gap) {
      deltas[length++] = GAP_MARK;
    } else if (delta > WHOLE_CODE_MARK && delta <= 127) {
      deltas[length++] = delta;
    } else {
      deltas[length++] = WHOLE_CODE_MARK;
      deltas[length++] = code >> 8;
      deltas[length++] = code;
    }
    if (code !== gap) previous = code;
    if (codes[cell + least] !== code) continue;

    const room = Math.min(most, codes.length - cell - 1);
    let repeats = 0;
    while (repeats < room && codes[cell + repeats + 1] === code) repeats++;
    if (repeats < least) continue;
    deltas[length++] = RUN_MARK;
    deltas[length++] = repeats;
    cell += repeats;
  }
  return deflateRaw(new Uint8Array(deltas.buffer, 0, length), DEFLATING);
}

/** zlib's name for a stream with no header and the largest window. */
const RAW_WINDOW_BITS = -15;
/** zlib leaves its fast loop once the output has less room than the longest match. */
const SPARE_BYTES = 258;

// One stream serves every block, since setting one up costs as much as inflating a small block.
// fflate makes a call for each symbol, which takes half as long again where there is no JIT.
const sharedStream = once(() => {
  const stream = new ZStream();
  zlibInflateInit2(stream, RAW_WINDOW_BITS);
  return Object.assign(stream, { output: new Uint8Array() });
});

/** Inflates at least the first `mostBytes`, if there are so many. They last until the next call. */
function inflate(packed: Uint8Array, mostBytes: number): Uint8Array {
  const stream = sharedStream();
  const room = mostBytes + SPARE_BYTES;
  zlibInflateReset(stream);
  if (stream.output.length < room) stream.output = new Uint8Array(room);
  Object.assign(stream, {
    input: packed,
    next_in: 0,
    avail_in: packed.length,
    next_out: 0,
    avail_out: room,
  });
  if (zlibInflate(stream, Z_FINISH) !== Z_STREAM_END && stream.avail_out > 0)
    throw new Error(`A tile's cells cannot be unpacked: ${stream.msg || "they are cut short"}`);
  return stream.output.subarray(0, stream.next_out);
}

/** Decodes the first so many cells. */
export function decodeCells(packed: Uint8Array, cellCount: number): Uint16Array {
  const inflated = inflate(packed, cellCount * 3);
  const deltas = new Int8Array(inflated.buffer, inflated.byteOffset, inflated.length);
  const codes = new Uint16Array(cellCount);
  // Hermes keeps a local in a register but looks a module constant up on every use.
  const wholeCodeMark = WHOLE_CODE_MARK;
  for (let cell = 0, at = 0, code = 0; cell < cellCount; cell++) {
    let delta;
    while ((delta = deltas[at++]) > wholeCodeMark) codes[cell++] = code += delta;
    if (delta === wholeCodeMark) {
      codes[cell] = code = (inflated[at] << 8) | inflated[at + 1];
      at += 2;
    } else if (delta === RUN_MARK) {
      const end = cell + inflated[at++];
      if (codes[cell - 1]) codes.fill(code, cell, end);
      cell = end - 1;
    }
  }
  return codes;
}
