// Checks for grids whose values are each possible, but which no real sea would give. Their limits
// lie far from the calmest and cloudiest recordings, since a wrong refusal withholds a forecast.

import type { Grid } from "@core/geo/grid";
import { type LayerId, LAYERS } from "@core/ocean/layers";
import type { Step } from "@core/ocean/tiles";
import { keysOf } from "@core/util/collections";
import { FeedError } from "./failure";
import type { GridProduct } from "./feed";

/**
 * The fewest values that are judged. Fewer, as through a hole in the cloud, can agree by chance.
 */
const MIN_VALUES_TO_JUDGE = 20;
/** The largest share of zeros in a usable grid. In the recordings, under 1% of a grid is zero. */
const MAX_ZERO_SHARE = 0.1;
/** How near to zero counts as zero, since a file's scale and offset leave a rounding error. */
const ZERO_TOLERANCE = 1e-4;
/** The units in which water can truly be zero: freezing in Alaska, or fresh off a river. */
const UNITS_WITH_TRUE_ZEROS = ["°C", "PSU"];
/**
 * The least share of its usual cells that a forecast step must have. A model fills the same cells
 * at every step.
 */
const LEAST_SHARE_OF_USUAL = 0.5;

/** Whether a layer may be all zeros: wind waves on a calm day, and echoes on a dry one. */
const mayBeZero = (layerId: LayerId) => layerId === "windWaves" || layerId === "radar";
/** Whether a layer may be empty or constant. A storm, or an enclosed sea, can leave no swell. */
const mayBeBlank = (layerId: LayerId) => mayBeZero(layerId) || layerId === "swell";

function countCells({ values }: Grid, isCounted: (value: number) => boolean): number {
  let count = 0;
  for (let cell = 0; cell < values.length; cell++) if (isCounted(values[cell])) count++;
  return count;
}

const isZero = (value: number) => Math.abs(value) < ZERO_TOLERANCE;
const countValues = (grid: Grid) => countCells(grid, (value) => !Number.isNaN(value));

/** The share of a grid's cells that hold a value. */
export const coverageOf = (grid: Grid) => countValues(grid) / grid.values.length;

/**
 * Whether a product has no values: it is solid cloud, or its host has listed it but not yet filled
 * it.
 */
export function isAllGaps({ layers }: GridProduct): boolean {
  const grids = Object.values(layers).flatMap((steps) => steps.flatMap(({ bands }) => bands));
  return grids.length > 0 && grids.every(({ values }) => values.every(Number.isNaN));
}

/** Refuses a layer that has been filled with zeros, and a forecast that has lost some of its hours. */
export function expectPlausible(layerId: LayerId, steps: readonly Step[]): void {
  if (mayBeZero(layerId)) return;
  for (const grid of steps.flatMap(({ bands }) => bands))
    if (!hasTrueZeros(layerId, grid)) expectFewZeros(grid, layerId);
  expectCoverage(layerId, steps, Math.max(...steps.map(({ bands }) => coverageOf(bands[0]))));
}

/** Whether a grid's zeros are real, as they are if as much of its water is within a unit of zero. */
function hasTrueZeros(layerId: LayerId, grid: Grid): boolean {
  if (!UNITS_WITH_TRUE_ZEROS.includes(LAYERS[layerId].unit)) return false;
  const nearZero = countCells(grid, (value) => !isZero(value) && Math.abs(value) < 1);
  return nearZero >= countCells(grid, isZero);
}

/** Refuses a forecast with a step that covers far less of its grid than is usual. */
export function expectCoverage(layerId: LayerId, steps: readonly Step[], usual: number): void {
  if (mayBeBlank(layerId) || LAYERS[layerId].kind !== "forecast") return;
  const thin = steps.find(({ bands }) => coverageOf(bands[0]) <= LEAST_SHARE_OF_USUAL * usual);
  if (!thin) return;
  const time = new Date(thin.time).toJSON();
  throw new FeedError("missing-values", `${layerId} has lost most of its cells at ${time}`);
}

export function expectFewZeros(grid: Grid, name: string): void {
  const present = countValues(grid);
  const zeros = countCells(grid, isZero);
  if (present >= MIN_VALUES_TO_JUDGE && zeros > MAX_ZERO_SHARE * present)
    throw new FeedError("impossible-values", `${zeros} of ${present} cells of ${name} are zero`);
}

/** Refuses a grid that holds no value, or the same one everywhere. */
export function expectVaried(grid: Grid, name: string): void {
  const present = countValues(grid);
  if (present === 0) throw new FeedError("missing-values", `a grid of ${name} is all gaps`);
  const first = grid.values.find((value) => !Number.isNaN(value));
  if (present >= MIN_VALUES_TO_JUDGE && countCells(grid, (value) => value === first) === present)
    throw new FeedError("impossible-values", `every cell of ${name} is ${first}`);
}

/** Refuses a download in which a field is constant or, unless cloud can explain it, empty. */
export function expectEveryField(product: GridProduct): GridProduct {
  for (const layerId of keysOf(product.layers)) {
    const isClouded = LAYERS[layerId].kind === "satellite" && isAllGaps(product);
    if (mayBeBlank(layerId) || isClouded) continue;
    for (const { bands } of product.layers[layerId] ?? [])
      for (const grid of bands) expectVaried(grid, layerId);
  }
  return product;
}
