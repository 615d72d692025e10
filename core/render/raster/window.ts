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
  /** The geometry of the whole level. */
  lattice: Geometry;
  firstRow: number;
  firstCol: number;
  rows: number;
  cols: number;
  tiles: (TileAddress & { id: string })[];
}

/** Where a window's cells lie, which is all that resampling needs of it. */
export type WindowCells = Omit<CellWindow, "frame" | "tiles">;

/** The finest level whose cells the image can show. */
export function levelFor(frame: GridFrame, view: RasterView): number {
  const leastCellPx = LAYERS[frame.layerId].kind === "forecast" ? LEAST_FORECAST_CELL_PX : 1;
  const cellPx = pixelsAcross(view, frame.geometry.lonStep);
  return clamp(Math.ceil(Math.log2(leastCellPx / cellPx)), 0, levelCount(frame) - 1);
}

/**
 * The cells under a view, for a frame that overlaps it. The window reaches one cell past each edge,
 * for smoothing.
 */
export function cellWindow(frame: GridFrame, level: number, { bounds }: RasterView): CellWindow {
  const lattice = levelGeometry(frame.geometry, level);
  const reach = {
    south: bounds.south - lattice.latStep,
    west: bounds.west - lattice.lonStep,
    north: bounds.north + lattice.latStep,
    east: bounds.east + lattice.lonStep,
  };
  const firstRow = Math.max(0, rowAt(lattice, reach.south));
  const firstCol = Math.max(0, colAt(lattice, reach.west));
  return {
    frame,
    lattice,
    firstRow,
    firstCol,
    rows: Math.min(lattice.rows, rowAt(lattice, reach.north) + 1) - firstRow,
    cols: Math.min(lattice.cols, colAt(lattice, reach.east) + 1) - firstCol,
    tiles: tilesCovering(frame, level, reach).map((at) => ({ ...at, id: tileId(frame, at) })),
  };
}

/** Joins one plane of a window from its tiles, south row first. A missing tile leaves a gap. */
export function stitchPlane(
  window: CellWindow,
  tiles: ReadonlyMap<string, Tile>,
  plane: number,
): Uint16Array {
  const { firstRow, firstCol, rows, cols } = window;
  const size = tileSize(window.frame.layerId);
  const codes = new Uint16Array(rows * cols);
  for (const { id, row, col } of window.tiles) {
    const patch = { firstRow: firstRow - row * size, firstCol: firstCol - col * size, rows, cols };
    tiles.get(id)?.copyTo(codes, patch, plane);
  }
  return codes;
}
