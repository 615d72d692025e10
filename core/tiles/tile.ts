import CRC32 from "crc-32";
import { LRUCache } from "lru-cache";
import { sum } from "../math";
import { decodePlane } from "./planeCodec";

// Layout, big-endian: CRC-32 of the rest (4), format (2), rows (2), cols (2), plane count (2),
// each plane's end offset (4), then the planes, deflated separately so that one hour decodes alone.
const TILE_FORMAT = 1;
const CHECKSUM_BYTES = 4;
const HEADER_BYTES = 12;

export interface Tile {
  rows: number;
  cols: number;
  /** A plane as stored. */
  packed(index: number): Uint8Array;
  /** A plane's codes, south row first. */
  plane(index: number): Uint16Array;
}

export function encodeTile(rows: number, cols: number, planes: readonly Uint8Array[]): Uint8Array {
  let offset = HEADER_BYTES + 4 * planes.length;
  const bytes = new Uint8Array(offset + sum(planes.map((plane) => plane.length)));
  const view = viewOf(bytes);
  [TILE_FORMAT, rows, cols, planes.length].forEach((field, index) =>
    view.setUint16(CHECKSUM_BYTES + 2 * index, field),
  );
  planes.forEach((plane, index) => {
    bytes.set(plane, offset);
    offset += plane.length;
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

/** Opens tiles whose planes decode on first use and share one memory budget. */
export function createTileOpener(maxDecodedBytes: number) {
  const decoded = new LRUCache<string, Uint16Array>({
    maxSize: maxDecodedBytes,
    sizeCalculation: (codes) => codes.byteLength,
  });

  return function openTile(id: string, bytes: Uint8Array): Tile {
    const view = viewOf(bytes);
    const [rows, cols, planeCount] = [6, 8, 10].map((offset) => view.getUint16(offset));
    const endOf = (index: number) =>
      index < 0 ? HEADER_BYTES + 4 * planeCount : view.getUint32(HEADER_BYTES + 4 * index);
    const packed = (index: number) => bytes.subarray(endOf(index - 1), endOf(index));

    function plane(index: number) {
      const key = `${id}#${index}`;
      let codes = decoded.get(key);
      if (!codes) {
        codes = decodePlane(packed(index), rows * cols);
        decoded.set(key, codes);
      }
      return codes;
    }

    return { rows, cols, packed, plane };
  };
}

function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function checksumOf(bytes: Uint8Array): number {
  return CRC32.buf(bytes.subarray(CHECKSUM_BYTES));
}
