/**
 * The side of a block, the unit of decoding, in cells. Smaller blocks would waste less at a view's
 * edges, but each carries a code table of its own.
 */
const BLOCK_SIDE = 64;

/** A rectangle of cells. */
export interface CellPatch {
  firstRow: number;
  firstCol: number;
  rows: number;
  cols: number;
}

export interface Block extends CellPatch {
  /** Its place among the blocks of a plane. */
  index: number;
}

type Size = Pick<CellPatch, "rows" | "cols">;

export function blockCount({ rows, cols }: Size): number {
  return Math.ceil(rows / BLOCK_SIDE) * Math.ceil(cols / BLOCK_SIDE);
}

/** The block that holds a cell of a tile. */
export function blockAt(tile: Size, row: number, col: number): Block {
  const up = Math.floor(row / BLOCK_SIDE);
  const across = Math.floor(col / BLOCK_SIDE);
  return {
    index: up * Math.ceil(tile.cols / BLOCK_SIDE) + across,
    firstRow: up * BLOCK_SIDE,
    firstCol: across * BLOCK_SIDE,
    rows: Math.min(BLOCK_SIDE, tile.rows - up * BLOCK_SIDE),
    cols: Math.min(BLOCK_SIDE, tile.cols - across * BLOCK_SIDE),
  };
}

/** The blocks that a patch touches, in stored order. The patch may reach past the tile. */
export function blocksUnder(tile: Size, patch: CellPatch = { firstRow: 0, firstCol: 0, ...tile }) {
  const { firstRow, firstCol } = blockAt(
    tile,
    Math.max(0, patch.firstRow),
    Math.max(0, patch.firstCol),
  );
  const endRow = Math.min(tile.rows, patch.firstRow + patch.rows);
  const endCol = Math.min(tile.cols, patch.firstCol + patch.cols);
  const blocks = [];
  for (let row = firstRow; row < endRow; row += BLOCK_SIDE) {
    for (let col = firstCol; col < endCol; col += BLOCK_SIDE) blocks.push(blockAt(tile, row, col));
  }
  return blocks;
}

/** Copies the cells that two overlapping patches share. */
export function copyShared(
  from: CellPatch,
  source: Uint16Array,
  to: CellPatch,
  target: Uint16Array,
): void {
  const left = Math.max(from.firstCol, to.firstCol);
  const width = Math.min(from.firstCol + from.cols, to.firstCol + to.cols) - left;
  const bottom = Math.max(from.firstRow, to.firstRow);
  const height = Math.min(from.firstRow + from.rows, to.firstRow + to.rows) - bottom;
  let read = (bottom - from.firstRow) * from.cols + left - from.firstCol;
  let write = (bottom - to.firstRow) * to.cols + left - to.firstCol;
  if (width <= 0 || height <= 0) return;
  if (width === from.cols && width === to.cols)
    return target.set(source.subarray(read, read + height * width), write);
  for (let row = 0; row < height; row++, read += from.cols, write += to.cols) {
    target.set(rowOf(source, read, width), write);
  }
}

/** Some cells of an array, without a copy. On Hermes, `subarray` takes three times as long. */
export function rowOf(
  { buffer, byteOffset }: Uint16Array,
  start: number,
  count: number,
): Uint16Array {
  return new Uint16Array(buffer, byteOffset + 2 * start, count);
}
