import { geometryOf, geometrySchema } from "@core/geo/grid";
import { type LayerId, LAYERS } from "@core/ocean/layers";
import { MAX_GRID_SIDE, type Step } from "@core/ocean/tiles";
import { DAY_MS, instantSchema, MINUTE_MS } from "@core/time";
import { keysOf, tabulate } from "@core/util/collections";
import { FeedError } from "../feeds/failure";
import type { GridProduct, Product } from "../feeds/feed";
import { maskLand } from "../feeds/landMask";
import { expectCoverage } from "../feeds/plausibility";
import { screenProduct } from "../feeds/screening";
import type { StoredProduct } from "./feedStore";

const CLOCK_SKEW_MS = 5 * MINUTE_MS;
/**
 * How far back runs are compared for coverage. It is shorter than a forecast, so a model that has
 * truly shrunk is accepted before its last run ends.
 */
const COMPARED_RUNS_MS = DAY_MS;

/**
 * Readies a product for storing: checks its date and shape, masks land, and screens it unless its
 * feed has. Throws a `FeedError`.
 */
export function prepareProduct(product: Product, logName: string, now: number): Product {
  // Dated ahead, it would outrank every true product until that date.
  if (!instantSchema.max(now + CLOCK_SKEW_MS).safeParse(product.sourceTime).success) {
    throw new FeedError("impossible-values", `${product.key} is not dated in the past`);
  }
  if ("lightning" in product) return product;

  const layers = tabulate(keysOf(product.layers), (layerId) => {
    const steps = product.layers[layerId] ?? [];
    checkShape(layerId, steps);
    return maskLand(layerId, steps);
  });
  return screenProduct({ ...product, layers }, logName);
}

/** Refuses a forecast that covers far less than the runs of the day before it. */
export function expectUsualCoverage(product: GridProduct, stored: readonly StoredProduct[]): void {
  const recent = stored.filter((run) => product.sourceTime - run.sourceTime <= COMPARED_RUNS_MS);
  for (const layerId of keysOf(product.layers)) {
    const usual = Math.max(0, ...recent.map(({ coverage }) => coverage?.[layerId] ?? 0));
    expectCoverage(layerId, product.layers[layerId] ?? [], usual);
  }
}

function checkShape(layerId: LayerId, steps: readonly Step[]): void {
  const { kind, bands } = LAYERS[layerId];
  const expect = (isSo: boolean, fault: string) => {
    if (!isSo) throw new FeedError("changed-grid", `${layerId} ${fault}`);
  };
  expect(kind === "forecast" ? steps.length > 0 : steps.length === 1, `has ${steps.length} steps`);
  expect(
    steps.every(({ time }, index) => index === 0 || time > steps[index - 1].time),
    "has steps out of order",
  );
  expect(
    steps.every((step) => step.bands.length === bands.length),
    "has the wrong number of bands",
  );

  const grids = steps.flatMap((step) => step.bands);
  expect(geometrySchema.safeParse(grids[0]).success, "has no valid grid");
  const { rows, cols } = grids[0];
  expect(Math.max(rows, cols) <= MAX_GRID_SIDE, `is over ${MAX_GRID_SIDE} cells across`);
  expect(
    new Set(grids.map((grid) => JSON.stringify(geometryOf(grid)))).size === 1,
    "lies on more than one grid",
  );
  expect(
    grids.every(({ values }) => values.length === rows * cols),
    "does not fill its grid",
  );
}
