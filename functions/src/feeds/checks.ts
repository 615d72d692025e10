import type { Bounds } from "@core/geo";
import { boundsOfGrid, type Grid } from "@core/geo/grid";
import { MINUTE_MS } from "@core/time";
import { keysOf } from "@core/util/collections";
import { FeedError } from "./failure";

/**
 * Returns the grid, or throws unless it has the expected cell size and covers the requested box.
 */
export function expectGrid(grid: Grid, bounds: Bounds, latStep: number, lonStep = latStep): Grid {
  if (
    [grid.latStep / latStep, grid.lonStep / lonStep].some((ratio) => Math.abs(ratio - 1) > 0.01)
  ) {
    const detail = `cells of ${grid.latStep}° by ${grid.lonStep}°, not ${latStep}° by ${lonStep}°`;
    throw new FeedError("changed-grid", detail);
  }
  const edges = boundsOfGrid(grid);
  const steps = { south: latStep, north: latStep, west: lonStep, east: lonStep };
  const moved = keysOf(edges).find(
    (side) => Math.abs(edges[side] - bounds[side]) > 1.5 * steps[side],
  );
  if (moved)
    throw new FeedError("changed-grid", `${moved} edge at ${edges[moved]}°, not ${bounds[moved]}°`);
  return grid;
}

export function expectTime(actual: number | undefined, asked: number): void {
  if (actual !== undefined && Math.abs(actual - asked) <= MINUTE_MS) return;
  const [got, wanted] = [actual ?? NaN, asked].map((time) => new Date(time).toJSON());
  throw new FeedError("changed-contract", `data for ${got} in place of ${wanted}`);
}

/**
 * Returns the list, or throws if it is empty. A source that has stalled or moved still answers, but
 * lists nothing recent.
 */
export function expectSome<T>(recent: T[]): T[] {
  if (recent.length === 0) throw new FeedError("not-found", "nothing recent is on offer");
  return recent;
}
