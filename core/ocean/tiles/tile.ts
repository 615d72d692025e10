import { sumBy } from "es-toolkit/math";
import { LRUCache } from "lru-cache";
import { crc32 } from "../../util/crc32";
import { type Block, blockAt, blockCount, blocksUnder, type CellPatch, copyShared } from "./blocks";
import { decodeCells } from "./codec";

// Layout, big-endian: CRC-32 of the rest (4), format (2), rows (2), cols (2), part count (2),
// each part's end offset (4), then the parts. A grid has a part for each block of each plane,
// deflated separately, so that only the hour and the cells in view are decoded.
const TILE_FORMAT = 2;
const CHECKSUM_BYTES = 4;
const HEADER_BYTES = 12;

export interface Tile {
  rows: number;
  cols: number;
  /** A part's bytes, still compressed. */
  packed(index: number): Uint8Array;
  /** A block's codes, which are shared and must not be changed. */
  codesOf(block: Block, plane: number): Uint16Array;
  /** One cell's code. Rows count from the tile's south edge. */
  codeAt(plane: number, row: number, col: number): number;
  /** Fills in as much of a patch's codes as the tile holds. */
  copyTo(codes: Uint16Array, patch: CellPatch, plane: number): void;
}

export function encodeTile(rows: number, cols: number, parts: readonly Uint8Array[]): Uint8Array {
  let offset = HEADER_BYTES + 4 * parts.length;
  const bytes = new Uint8Array(offset + sumBy(parts, (part) => part.length));
  const view = viewOf(bytes);
  [TILE_FORMAT, rows, cols, parts.length].forEach((field, index) =>
    view.setUint16(CHECKSUM_BYTES + 2 * index, field),
  );
  parts.forEach((part, index) => {
    bytes.set(part, offset);
    offset += part.length;
    view.setUint32(HEADER_BYTES + 4 * index, offset);
  });
  view.setInt32(0, checksumOf(bytes));
  return bytes;
}

export function isIntactTile(bytes: Uint8Array): boolean {
  if (bytes.length < HEADER_BYTES) return false;
  const view = viewOf(bytes);
  return view.getUint16(CHECKSUM_BYTES) === TILE_FORMAT && view.getInt32(0) === checksumOf(bytes);
}

/** Opens tiles whose blocks decode on first use and share one memory budget. */
export function createTileOpener(maxDecodedBytes: number) {
  const decoded = new LRUCache<string, Uint16Array>({
    maxSize: maxDecodedBytes,
    sizeCalculation: (codes) => codes.byteLength,
  });

  return function openTile(id: string, bytes: Uint8Array): Tile {
    const view = viewOf(bytes);
    const [rows, cols, partCount] = [6, 8, 10].map((offset) => view.getUint16(offset));
    const size = { rows, cols };
    const blocksPerPlane = blockCount(size);
    const endOf = (index: number) =>
      index < 0 ? HEADER_BYTES + 4 * partCount : view.getUint32(HEADER_BYTES + 4 * index);
    const packed = (index: number) => bytes.subarray(endOf(index - 1), endOf(index));

    function decode(part: number, block: Block) {
      const key = `${id}#${part}`;
      const codes = decoded.get(key) ?? decodeCells(packed(part), block.rows * block.cols);
      decoded.set(key, codes);
      return codes;
    }

    // A tile is opened for one job, and a plan reads the same few blocks a hundred thousand times.
    const inUse = new Map<number, Uint16Array>();
    function codesOf(block: Block, plane: number) {
      const part = plane * blocksPerPlane + block.index;
      let codes = inUse.get(part);
      if (!codes) inUse.set(part, (codes = decode(part, block)));
      return codes;
    }

    return {
      ...size,
      packed,
      codesOf,
      codeAt(plane, row, col) {
        const block = blockAt(size, row, col);
        return codesOf(block, plane)[(row - block.firstRow) * block.cols + col - block.firstCol];
      },
      copyTo(codes, patch, plane) {
        for (const block of blocksUnder(size, patch))
          copyShared(block, codesOf(block, plane), patch, codes);
      },
    };
  };
}

function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function checksumOf(bytes: Uint8Array): number {
  return crc32(bytes.subarray(CHECKSUM_BYTES));
}
