import CRC32 from "crc-32";
import { sum } from "es-toolkit/math";
import { strToU8 } from "fflate";

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const COLOR_TYPE = { indexed: 3, rgba: 6 };
/** The bytes of a chunk's length, type and checksum. */
const CHUNK_FRAME_BYTES = 12;

const ZLIB_HEADER = [0x78, 0x01];
/**
 * The bytes before a stored block: whether it is the last, its length, and that length's
 * complement.
 */
const BLOCK_HEADER_BYTES = 5;
const ADLER_MODULUS = 65521;

interface Size {
  width: number;
  height: number;
}

type Chunk = [type: string, body: Uint8Array];

/**
 * Encodes a PNG with a palette. `palette` holds four bytes per color: red, green, blue and alpha.
 */
export function indexedPng(size: Size, indices: Uint8Array, palette: Uint8Array): Uint8Array {
  return assemble([
    header(size, COLOR_TYPE.indexed),
    ["PLTE", palette.filter((_, at) => at % 4 !== 3)],
    ["tRNS", palette.filter((_, at) => at % 4 === 3)],
    imageData(size, indices),
  ]);
}

export function rgbaPng(size: Size, pixels: Uint8Array): Uint8Array {
  return assemble([header(size, COLOR_TYPE.rgba), imageData(size, pixels)]);
}

function header({ width, height }: Size, colorType: number): Chunk {
  const body = new Uint8Array(13);
  const view = new DataView(body.buffer);
  view.setUint32(0, width);
  view.setUint32(4, height);
  body.set([8, colorType], 8);
  return ["IHDR", body];
}

/**
 * The pixel chunk, uncompressed: each line is one stored block of a zlib stream. The file never
 * leaves the phone, deflating it would cost more than all the drawing, and even at level 0 fflate
 * copies a byte at a time.
 */
function imageData({ height }: Size, pixels: Uint8Array): Chunk {
  const stride = pixels.length / height;
  // A line opens with its filter type, 0 for none.
  const lineBytes = 1 + stride;
  const stream = new Uint8Array(ZLIB_HEADER.length + height * (BLOCK_HEADER_BYTES + lineBytes) + 4);
  const view = new DataView(stream.buffer);
  stream.set(ZLIB_HEADER);
  let at = ZLIB_HEADER.length;
  let low = 1;
  let high = 0;
  for (let y = 0; y < height; y++) {
    view.setUint8(at, y === height - 1 ? 1 : 0);
    view.setUint16(at + 1, lineBytes, true);
    view.setUint16(at + 3, ~lineBytes, true);
    at += BLOCK_HEADER_BYTES;
    stream.set(pixels.subarray(y * stride, (y + 1) * stride), at + 1);
    for (const end = at + lineBytes; at < end; at++) high += low += stream[at];
    low %= ADLER_MODULUS;
    high %= ADLER_MODULUS;
  }
  view.setInt32(at, (high << 16) | low);
  return ["IDAT", stream];
}

function assemble(content: Chunk[]): Uint8Array {
  const chunks: Chunk[] = [...content, ["IEND", new Uint8Array()]];
  const lengths = chunks.map(([, body]) => body.length + CHUNK_FRAME_BYTES);
  const file = new Uint8Array(SIGNATURE.length + sum(lengths));
  const view = new DataView(file.buffer);
  file.set(SIGNATURE);
  let at = SIGNATURE.length;
  for (const [type, body] of chunks) {
    const end = at + 8 + body.length;
    view.setUint32(at, body.length);
    file.set(strToU8(type), at + 4);
    file.set(body, at + 8);
    view.setInt32(end, CRC32.buf(file.subarray(at + 4, end)));
    at = end + 4;
  }
  return file;
}
