import type { Bounds } from "@core/geo";
import { boundsOfGrid, type Grid } from "@core/geo/grid";
import { type Band, LAYERS } from "@core/ocean/layers";
import { MINUTE_MS } from "@core/time";
import { keysOf } from "@core/util/collections";
import { sum } from "es-toolkit/math";
import { FeedError, logFailure } from "./failure";
import type { GridProduct } from "./feed";
import { expectPlausible } from "./plausibility";

/**
 * The largest share of out-of-range values in a usable grid. With more, the rest cannot be trusted
 * either.
 */
const MAX_IMPOSSIBLE_SHARE = 0.1;

/**
 * Returns the grid, or throws unless it has the expected cell size and covers the requested box.
 */
export function expectGrid(grid: Grid, bounds: Bounds, step: number): Grid {
  const { latStep, lonStep } = grid;
  if ([latStep, lonStep].some((actual) => Math.abs(actual / step - 1) > 0.01))
    throw new FeedError("changed-grid", `cells of ${latStep}° by ${lonStep}°, not ${step}°`);
  const edges = boundsOfGrid(grid);
  const moved = keysOf(edges).find((side) => Math.abs(edges[side] - bounds[side]) > 1.5 * step);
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

/** Turns stray impossible values into gaps, and refuses a product that has many or is implausible. */
export function screen(product: GridProduct, sourceId: string): GridProduct {
  for (const layerId of keysOf(product.layers)) {
    const steps = product.layers[layerId] ?? [];
    const strays = steps.flatMap((step) =>
      LAYERS[layerId].bands.map((band, index) => dropImpossible(step.bands[index], band, layerId)),
    );
    expectPlausible(layerId, steps);
    if (sum(strays) > 0) {
      const detail = `${sum(strays)} cells of ${layerId} in ${product.key} are left as gaps`;
      logFailure(sourceId, new FeedError("impossible-values", detail));
    }
  }
  return product;
}

function dropImpossible({ values }: Grid, { min, max }: Band, layerId: string): number {
  let present = 0;
  let dropped = 0;
  for (let cell = 0; cell < values.length; cell++) {
    if (!Number.isNaN(values[cell])) present++;
    if (values[cell] < min || values[cell] > max) {
      values[cell] = NaN;
      dropped++;
    }
  }
  if (dropped > MAX_IMPOSSIBLE_SHARE * present) {
    const detail = `${dropped} of ${present} cells of ${layerId} lie outside ${min} to ${max}`;
    throw new FeedError("impossible-values", detail);
  }
  return dropped;
}
