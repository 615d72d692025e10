import { sumBy } from "es-toolkit/math";
import { strToU8 } from "fflate";
import { crc32 } from "../../util/crc32";
import { createAdler } from "./adler";

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
const COLOR_TYPE = { indexed: 3, rgba: 6 };

const ZLIB_HEADER = Uint8Array.of(0x78, 0x01);
/**
 * The bytes before a stored block: whether it is the last, its length, and that length's
 * complement.
 */
const BLOCK_HEADER_BYTES = 5;

interface Size {
  width: number;
  height: number;
}

/**
 * Starts a PNG, whose rows are then added from the top. They hold indices into the palette if there
 * is one, and otherwise colors. A color is four bytes: red, green, blue and alpha.
 *
 * Nothing is compressed: each line is one stored block of a zlib stream. The file never leaves the
 * phone, deflating it would cost more than all the drawing, and even at level 0 fflate copies a
 * byte at a time.
 */
export function startPng(size: Size, palette?: Uint8Array) {
  const stride = size.width * (palette ? 1 : 4);
  // A line opens with its filter type, 0 for none.
  const lineBytes = 1 + stride;
  const adler = createAdler(lineBytes);
  const chunks = palette
    ? [
        header(size, COLOR_TYPE.indexed),
        chunk(
          "PLTE",
          palette.filter((_, at) => at % 4 !== 3),
        ),
        chunk(
          "tRNS",
          palette.filter((_, at) => at % 4 === 3),
        ),
      ]
    : [header(size, COLOR_TYPE.rgba)];
  chunks.push(chunk("IDAT", ZLIB_HEADER));
  let linesLeft = size.height;

  return {
    addRows(pixels: Uint8Array): void {
      const blocks = new Uint8Array((pixels.length / stride) * (BLOCK_HEADER_BYTES + lineBytes));
      const view = new DataView(blocks.buffer);
      for (let read = 0, at = 0; read < pixels.length; read += stride) {
        const row = pixels.subarray(read, read + stride);
        blocks[at] = --linesLeft === 0 ? 1 : 0;
        view.setInt32(at + 1, (~lineBytes << 16) | lineBytes, true);
        at += BLOCK_HEADER_BYTES + lineBytes;
        blocks.set(row, at - stride);
        adler.addLine(row);
      }
      chunks.push(chunk("IDAT", blocks));
    },
    finish: (): Uint8Array =>
      concat([
        SIGNATURE,
        ...chunks.flat(),
        ...chunk("IDAT", wordOf(adler.value())),
        ...chunk("IEND", new Uint8Array()),
      ]),
  };
}

function header({ width, height }: Size, colorType: number): Uint8Array[] {
  return chunk(
    "IHDR",
    concat([wordOf(width), wordOf(height), Uint8Array.of(8, colorType, 0, 0, 0)]),
  );
}

function chunk(type: string, body: Uint8Array): Uint8Array[] {
  const name = strToU8(type, true);
  return [wordOf(body.length), name, body, wordOf(crc32(body, crc32(name)))];
}

const wordOf = (value: number) => Uint8Array.of(value >> 24, value >> 16, value >> 8, value);

function concat(parts: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumBy(parts, (part) => part.length));
  let at = 0;
  for (const part of parts) {
    bytes.set(part, at);
    at += part.length;
  }
  return bytes;
}
