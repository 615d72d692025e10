import { type Bounds, boundsOverlap, joinBounds, type LatLon } from "@core/geo";
import { boundsOfGrid, buildGrid, type Geometry, geometryOver, type Grid } from "@core/geo/grid";
import { clamp, lerp, ramp } from "@core/util/math";
import { range } from "es-toolkit/math";
import { NetCDFReader } from "netcdfjs";
import { readSource } from "./sources";

/** The depth grids. A later one covers an earlier. */
export const DEPTH_FILES = [
  "ocean/depth-west.nc",
  "depth/depth-alaska.nc",
  "depth/depth-socal-baja.nc",
  "depth/depth-gulf.nc",
  "depth/depth-atlantic.nc",
  "depth/depth-hawaii.nc",
  "depth/depth-california.nc",
  "ocean/depth.nc",
];
/** The spacing of the finest grids, at which all are traced. */
const FINE_STEP = 1 / 240;
const SQUARE_DEGREES = 1;
/** Degrees over which a grid fades into the one under it, so that no contour jumps. */
const BLEND_WIDTH = 0.1;
/**
 * The reach of the median filter, in cells. False shoals in a fine grid are up to three cells
 * across.
 */
const MEDIAN_REACH = { fine: 2, coarse: 1 };

/** Meters of water wherever a grid reaches, one square at a time. */
export function readDepths(folder: string): Iterable<Grid> {
  const sources = DEPTH_FILES.map((name) => {
    const grid = readGrid(folder, name);
    return medianFiltered(grid, MEDIAN_REACH[grid.latStep < 1.5 * FINE_STEP ? "fine" : "coarse"]);
  });
  return blendInSquares(sources, FINE_STEP);
}

/** Lays grids over each other, in squares that share their last row and column with the next. */
export function* blendInSquares(sources: Grid[], step: number): Generator<Grid> {
  const all = joinBounds(sources.map(boundsOfGrid));
  for (const south of range(Math.round(all.south - 0.49), Math.ceil(all.north), SQUARE_DEGREES)) {
    for (const west of range(Math.round(all.west - 0.49), Math.ceil(all.east), SQUARE_DEGREES)) {
      const side = SQUARE_DEGREES + step;
      const square = { south, west, north: south + side, east: west + side };
      const here = sources.filter((source) => boundsOverlap(boundsOfGrid(source), square));
      if (here.length > 0) yield blend(here, geometryOver(square, step));
    }
  }
}

export function readGrid(folder: string, name: string): Grid {
  const file = new NetCDFReader(readSource(folder, name));
  const [lats, lons, elevations] = ["latitude", "longitude", "elevation"].map(
    (variable) => file.getDataVariable(variable) as number[],
  );
  const stepOf = (axis: number[]) => (axis[axis.length - 1] - axis[0]) / (axis.length - 1);
  return {
    south: lats[0],
    west: lons[0],
    latStep: stepOf(lats),
    lonStep: stepOf(lons),
    rows: lats.length,
    cols: lons.length,
    values: new Float32Array(elevations).map((elevation) => -elevation),
  };
}

export function medianFiltered(grid: Grid, reach: number): Grid {
  const { rows, cols, values } = grid;
  const around = new Float32Array((2 * reach + 1) ** 2);
  return buildGrid(grid, (_, cell) => {
    for (let north = -reach, count = 0; north <= reach; north++) {
      const row = clamp(Math.floor(cell / cols) + north, 0, rows - 1);
      for (let east = -reach; east <= reach; east++) {
        around[count++] = values[row * cols + clamp((cell % cols) + east, 0, cols - 1)];
      }
    }
    return around.sort()[around.length >> 1];
  });
}

function blend(sources: Grid[], geometry: Geometry): Grid {
  const boxes = sources.map(boundsOfGrid);
  return buildGrid(geometry, (point) =>
    sources.reduce((under, source, index) => {
      const inset = insetIn(boxes[index], point);
      if (inset <= 0) return under;
      const depth = interpolate(source, point);
      return Number.isNaN(under) ? depth : lerp(under, depth, ramp(inset, 0, BLEND_WIDTH));
    }, NaN),
  );
}

function insetIn({ south, west, north, east }: Bounds, { lat, lon }: LatLon): number {
  return Math.min(lat - south, north - lat, lon - west, east - lon);
}

function interpolate(grid: Grid, { lat, lon }: LatLon): number {
  const { rows, cols, values } = grid;
  const y = clamp((lat - grid.south) / grid.latStep, 0, rows - 1);
  const x = clamp((lon - grid.west) / grid.lonStep, 0, cols - 1);
  const row = Math.min(Math.floor(y), rows - 2);
  const col = Math.min(Math.floor(x), cols - 2);
  const cell = row * cols + col;
  return lerp(
    lerp(values[cell], values[cell + 1], x - col),
    lerp(values[cell + cols], values[cell + cols + 1], x - col),
    y - row,
  );
}
