import { range } from "es-toolkit/math";
import type { Bounds } from "../../geo";
import { boundsOfGrid, colAt, type Geometry, rowAt } from "../../geo/grid";
import { type LayerId, layerIdSchema, LAYERS } from "../layers";
import { type Frame, type GridFrame, REGION_PATTERN, VERSION_PATTERN } from "./frame";

/** A tile's place in its frame. Level 0 is the source's own grid; each further level halves it. */
export interface TileAddress {
  level: number;
  row: number;
  col: number;
}

type FrameName = Pick<Frame, "layerId" | "regionId" | "version">;
type Tiling = Pick<GridFrame, "layerId" | "geometry">;
type Extent = { layerId: LayerId; geometry: Pick<Geometry, "rows" | "cols"> };

/** The most rows or columns that a stored grid may have. */
export const MAX_GRID_SIDE = 16_384;
export const SOLE_TILE: TileAddress = { level: 0, row: 0, col: 0 };

const TILE_ID = new RegExp(
  `^(\\w+)\\.(${REGION_PATTERN})\\.(${VERSION_PATTERN})\\.(\\d)\\.(0|[1-9]\\d?)\\.(0|[1-9]\\d?)$`,
);

/**
 * The side of a layer's tiles, in cells. Forecast tiles are smaller because each holds every step
 * of its run.
 */
export function tileSize(layerId: LayerId): number {
  return LAYERS[layerId].kind === "forecast" ? 64 : 256;
}

/** How many zoom levels a frame has. The last level fits in one tile. */
export function levelCount({ layerId, geometry }: Extent): number {
  const tilesAcross = Math.max(geometry.rows, geometry.cols) / tileSize(layerId);
  return 1 + Math.max(0, Math.ceil(Math.log2(tilesAcross)));
}

export function levelGeometry(geometry: Geometry, level: number): Geometry {
  const factor = 2 ** level;
  return {
    south: geometry.south + ((factor - 1) / 2) * geometry.latStep,
    west: geometry.west + ((factor - 1) / 2) * geometry.lonStep,
    latStep: geometry.latStep * factor,
    lonStep: geometry.lonStep * factor,
    rows: Math.ceil(geometry.rows / factor),
    cols: Math.ceil(geometry.cols / factor),
  };
}

export function tilesCovering(tiling: Tiling, level: number, bounds: Bounds): TileAddress[] {
  const geometry = levelGeometry(tiling.geometry, level);
  const size = tileSize(tiling.layerId);
  const across = (firstCell: number, lastCell: number, cells: number) => {
    if (lastCell < 0 || firstCell >= cells) return [];
    const first = Math.floor(Math.max(0, firstCell) / size);
    const last = Math.floor(Math.min(cells - 1, lastCell) / size);
    return Array.from({ length: last - first + 1 }, (_, index) => first + index);
  };
  const rows = across(rowAt(geometry, bounds.south), rowAt(geometry, bounds.north), geometry.rows);
  const cols = across(colAt(geometry, bounds.west), colAt(geometry, bounds.east), geometry.cols);
  return rows.flatMap((row) => cols.map((col) => ({ level, row, col })));
}

export function everyTile(tiling: Tiling): TileAddress[] {
  const levels = range(levelCount(tiling));
  return levels.flatMap((level) => tilesCovering(tiling, level, boundsOfGrid(tiling.geometry)));
}

export function finestTiles(tiling: Tiling): TileAddress[] {
  return tilesCovering(tiling, 0, boundsOfGrid(tiling.geometry));
}

export function isOnGrid(extent: Extent, { level, row, col }: TileAddress): boolean {
  const { rows, cols } = extent.geometry;
  const cellsAcross = tileSize(extent.layerId) * 2 ** level;
  return level < levelCount(extent) && row * cellsAcross < rows && col * cellsAcross < cols;
}

export function frameId({ layerId, regionId, version }: FrameName): string {
  return `${layerId}.${regionId}.${version}`;
}

/** A tile's id, which serves as a Firestore document id and as a file name. */
export function tileId(frame: FrameName, { level, row, col }: TileAddress): string {
  return `${frameId(frame)}.${level}.${row}.${col}`;
}

export function tileIdsOf(frame: Frame): string[] {
  const addresses = frame.form === "features" ? [SOLE_TILE] : everyTile(frame);
  return addresses.map((address) => tileId(frame, address));
}

export function parseTileId(id: string): (FrameName & TileAddress) | null {
  const [, layer, regionId, version, level, row, col] = TILE_ID.exec(id) ?? [];
  const layerId = layerIdSchema.safeParse(layer).data;
  if (!layerId) return null;
  return { layerId, regionId, version, level: Number(level), row: Number(row), col: Number(col) };
}
