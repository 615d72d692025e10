import { colAt, type Geometry, rowAt } from "../../geo/grid";
import { LAYERS } from "../../ocean/layers";
import {
  type GridFrame,
  levelCount,
  levelGeometry,
  type Tile,
  type TileAddress,
  tileId,
  tilesCovering,
  tileSize,
} from "../../ocean/tiles";
import { blocksUnder } from "../../ocean/tiles/blocks";
import { clamp } from "../../util/math";
import { pixelsAcross, type RasterView } from "./view";

/**
 * The smallest forecast cell worth reading, in pixels. A forecast is smooth, and each of its tiles
 * carries a whole run.
 */
const LEAST_FORECAST_CELL_PX = 3;

/** The cells of one level of a frame that a view needs. */
export interface CellWindow {
  frame: GridFrame;
  level: number;
  /** The geometry of the whole level. */
  lattice: Geometry;
  firstRow: number;
  firstCol: number;
  rows: number;
  cols: number;
  tiles: (TileAddress & { id: string })[];
}

/** Where a window's cells lie, which is all that resampling needs of it. */
export type WindowCells = Omit<CellWindow, "frame" | "level" | "tiles">;

/**
 * The finest level whose cells the image can show. A rough reading takes the next one, unless the
 * image can show every cell.
 */
export function levelFor(frame: GridFrame, view: RasterView, isRough = false): number {
  const leastCellPx = LAYERS[frame.layerId].kind === "forecast" ? LEAST_FORECAST_CELL_PX : 1;
  const cellPx = pixelsAcross(view, frame.geometry.lonStep);
  const finest = Math.ceil(Math.log2(leastCellPx / cellPx));
  return clamp(isRough && finest > 0 ? finest + 1 : finest, 0, levelCount(frame) - 1);
}

/**
 * The cells under a view. The window reaches `margin` cells past each edge, for smoothing. It has
 * no tiles if the frame lies elsewhere.
 */
export function cellWindow(
  frame: GridFrame,
  level: number,
  { bounds }: RasterView,
  margin = 1,
): CellWindow {
  const lattice = levelGeometry(frame.geometry, level);
  const reach = {
    south: bounds.south - margin * lattice.latStep,
    west: bounds.west - margin * lattice.lonStep,
    north: bounds.north + margin * lattice.latStep,
    east: bounds.east + margin * lattice.lonStep,
  };
  const firstRow = Math.max(0, rowAt(lattice, reach.south));
  const firstCol = Math.max(0, colAt(lattice, reach.west));
  return {
    frame,
    level,
    lattice,
    firstRow,
    firstCol,
    rows: Math.min(lattice.rows, rowAt(lattice, reach.north) + 1) - firstRow,
    cols: Math.min(lattice.cols, colAt(lattice, reach.east) + 1) - firstCol,
    tiles: tilesCovering(frame, level, reach).map((at) => ({ ...at, id: tileId(frame, at) })),
  };
}

/** Each of a window's tiles that is loaded, with the window as a patch of that tile's cells. */
function loadedTiles(window: CellWindow, tiles: ReadonlyMap<string, Tile>) {
  const { firstRow, firstCol, rows, cols } = window;
  const size = tileSize(window.frame.layerId);
  return window.tiles.flatMap(({ id, row, col }) => {
    const tile = tiles.get(id);
    const patch = { firstRow: firstRow - row * size, firstCol: firstCol - col * size, rows, cols };
    return tile ? { tile, patch } : [];
  });
}

/** Joins one plane of a window from its tiles, south row first. A missing tile leaves a gap. */
export function stitchPlane(
  window: CellWindow,
  tiles: ReadonlyMap<string, Tile>,
  plane: number,
): Uint16Array {
  const codes = new Uint16Array(window.rows * window.cols);
  for (const { tile, patch } of loadedTiles(window, tiles)) tile.copyTo(codes, patch, plane);
  return codes;
}

/** The loaded blocks under a window. */
export function blocksOf(window: CellWindow, tiles: ReadonlyMap<string, Tile>) {
  return loadedTiles(window, tiles).flatMap(({ tile, patch }) =>
    blocksUnder(tile, patch).map((block) => ({ tile, patch, block })),
  );
}
