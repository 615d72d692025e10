import type { LatLon } from "@core/geo";
import { boundsOfGrid, buildGrid, geometryOver, type Grid, valueAt } from "@core/geo/grid";
import { clamp, lerp, ramp } from "@core/util/math";
import { NetCDFReader } from "netcdfjs";
import { readSource } from "./sources";

/** Degrees over which the fine grid fades into the coarse one, so that no contour jumps. */
const BLEND_WIDTH = 0.1;
/**
 * The reach of the median filter, in cells. False shoals in the fine grid are up to three cells
 * across.
 */
const MEDIAN_REACH = { fine: 2, coarse: 1 };

/** Meters of water over the coarse grid's whole area, at the fine grid's spacing. */
export function readDepths(folder: string): Grid {
  const fine = medianFiltered(readGrid(folder, "depth.nc"), MEDIAN_REACH.fine);
  const coarse = medianFiltered(readGrid(folder, "depth-west.nc"), MEDIAN_REACH.coarse);
  return blend(fine, coarse);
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

export function blend(fine: Grid, coarse: Grid): Grid {
  const { south, west, north, east } = boundsOfGrid(fine);
  return buildGrid(geometryOver(boundsOfGrid(coarse), fine.latStep), (point) => {
    const { lat, lon } = point;
    const inset = Math.min(lat - south, north - lat, lon - west, east - lon);
    const rough = interpolate(coarse, point);
    return inset > 0 ? lerp(rough, valueAt(fine, point), ramp(inset, 0, BLEND_WIDTH)) : rough;
  });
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
