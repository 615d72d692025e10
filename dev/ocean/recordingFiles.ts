import { type Bounds, boundsOverlap } from "@core/geo";
import { boundsOfGrid } from "@core/grid";
import type { Slice } from "@functions/feeds/formats/dataset";
import { cropGrid, mapGrid } from "@functions/feeds/formats/plane";
import { readNetcdf } from "@functions/feeds/netcdf";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

export type ReadRecording = ReturnType<typeof recordingsOver>;

/** Reads a variable's grids, cropped to an area. There are none if the file is absent or lies elsewhere. */
export function recordingsOver(bounds: Bounds, folder: string) {
  // A file that was cut for the next region up or down the coast still reaches over the border.
  const interior = { ...bounds, south: bounds.south + 1, north: bounds.north - 1 };

  return (name: string, variable: string, convert = (value: number) => value): Slice[] => {
    const file = path.join(folder, name);
    return (existsSync(file) ? readNetcdf(readFileSync(file), variable) : [])
      .filter(({ grid }) => boundsOverlap(boundsOfGrid(grid), interior))
      .map((slice) => ({ ...slice, grid: mapGrid(cropGrid(slice.grid, bounds), convert) }));
  };
}
