import { type Bounds, joinBounds } from "@core/geo";
import type { Grid } from "@core/geo/grid";
import { REGIONS } from "@core/geo/regions";
import { LRUCache } from "lru-cache";
import { cropGrid } from "./formats/plane";

/**
 * Creates a cache of what was read from the latest files, so that the next region needs no
 * download.
 */
export function shareFiles<T extends object>(capacity: number) {
  const files = new LRUCache<string, T>({ max: capacity });
  return async (path: string, read: () => Promise<T>): Promise<T> => {
    const content = files.get(path) ?? (await read());
    files.set(path, content);
    return content;
  };
}

/**
 * Like `shareFiles`, for files too large to keep: it caches their grids, cropped to the area around
 * all regions.
 */
export function shareGrids(capacity: number) {
  const shared = shareFiles<Grid[]>(capacity);
  return async (path: string, bounds: Bounds, read: (area: Bounds) => Promise<Grid[]>) => {
    const area = joinBounds([bounds, ...REGIONS.map((region) => region.bounds)]);
    const grids = await shared(path + JSON.stringify(area), () => read(area));
    return grids.map((grid) => cropGrid(grid, bounds));
  };
}
