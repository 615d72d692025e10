import { LRUCache } from "lru-cache";
import { cellCenter } from "../../geo/grid";
import { type BottomFishId, type Field, RATING_BAND } from "../layers";
import {
  type GridFrame,
  levelGeometry,
  type Tile,
  type TileAddress,
  tileId,
  tileSize,
} from "../tiles";
import { type Block, blockAt, blocksUnder, type CellPatch, copyShared } from "../tiles/blocks";
import { bottomRater } from "./rating";
import { measureRelief, reliefReach } from "./relief";

// Ratings are worked out from depth tiles wherever those are read, so no manifest lists them and no
// pack holds them. Each depends on its own tile alone, and a tile's id names its content.
const ratedBlocks = new LRUCache<string, Uint16Array>({
  maxSize: 4 * 1024 * 1024,
  sizeCalculation: (codes) => codes.byteLength,
});

/** The tile from which a field is read: the stored one or, for a bottom field, its ratings. */
export function fieldTile(
  { ratedFor }: Field,
  frame: GridFrame,
  address: TileAddress,
  tile: Tile,
): Tile {
  if (!ratedFor) return tile;
  const codesOf = (block: Block) => {
    const key = `${ratedFor} ${tileId(frame, address)} ${block.index}`;
    let codes = ratedBlocks.get(key);
    if (!codes) ratedBlocks.set(key, (codes = rateBlock(ratedFor, frame, address, tile, block)));
    return codes;
  };
  return {
    ...tile,
    codesOf,
    codeAt(_, row, col) {
      const block = blockAt(tile, row, col);
      return codesOf(block)[(row - block.firstRow) * block.cols + col - block.firstCol];
    },
    copyTo(codes, patch) {
      for (const block of blocksUnder(tile, patch)) copyShared(block, codesOf(block), patch, codes);
    },
  };
}

/** `fieldTile` for each of a frame's wanted tiles that is loaded. */
export function fieldTiles(
  field: Field,
  wanted: { frame: GridFrame; tiles: readonly (TileAddress & { id: string })[] },
  loaded: ReadonlyMap<string, Tile>,
): ReadonlyMap<string, Tile> {
  return new Map(
    wanted.tiles
      .filter(({ id }) => loaded.has(id))
      .map((at) => [at.id, fieldTile(field, wanted.frame, at, loaded.get(at.id)!)]),
  );
}

function rateBlock(
  id: BottomFishId,
  frame: GridFrame,
  address: TileAddress,
  tile: Tile,
  block: Block,
): Uint16Array {
  const lattice = levelGeometry(frame.geometry, address.level);
  const { latStep, lonStep } = lattice;
  const around = widenWithin(tile, block, 2 * reliefReach(latStep));
  const depths = new Uint16Array(around.rows * around.cols);
  tile.copyTo(depths, around, 0);
  const relief = measureRelief(depths, { ...around, latStep });

  const { firstRow, firstCol, rows, cols } = block;
  const size = tileSize(frame.layerId);
  const { lat, lon } = cellCenter(
    lattice,
    address.row * size + firstRow,
    address.col * size + firstCol,
  );
  const rate = bottomRater(id);
  const { step } = RATING_BAND;
  const codes = new Uint16Array(rows * cols);
  for (let row = 0, cell = 0; row < rows; row++) {
    let at = (firstRow + row - around.firstRow) * around.cols + firstCol - around.firstCol;
    for (let col = 0; col < cols; col++, cell++, at++) {
      if (!depths[at]) continue;
      const rating = rate(depths[at], relief[at], lat + row * latStep, lon + col * lonStep);
      // `quantize`, without its call: the array drops the fraction.
      codes[cell] = 1.5 + rating / step;
    }
  }
  return codes;
}

function widenWithin(tile: Tile, block: Block, margin: number): CellPatch {
  const firstRow = Math.max(0, block.firstRow - margin);
  const firstCol = Math.max(0, block.firstCol - margin);
  return {
    firstRow,
    firstCol,
    rows: Math.min(tile.rows, block.firstRow + block.rows + margin) - firstRow,
    cols: Math.min(tile.cols, block.firstCol + block.cols + margin) - firstCol,
  };
}
