import { geometryOf, geometrySchema, type Grid } from "@core/geo/grid";
import { type Band, type LayerId, LAYERS } from "@core/ocean/layers";
import { MAX_GRID_SIDE, type Step } from "@core/ocean/tiles";
import { keysOf, tabulate } from "@core/util/collections";
import { sumBy } from "es-toolkit/math";
import { FeedError, logFailure } from "./failure";
import type { GridProduct } from "./feed";
import { withoutLand } from "./landMask";
import { expectPlausible } from "./plausibility";

/**
 * The largest share of out-of-range values in a usable grid. With more, the rest cannot be trusted
 * either.
 */
const MAX_IMPOSSIBLE_SHARE = 0.1;

/**
 * Makes gaps of a product's land and its stray impossible values. Throws a `FeedError` if it is
 * misshapen, implausible or has many such values. A product is screened only once.
 */
export function screenProduct(product: GridProduct, logName: string): GridProduct {
  if (product.isScreened) return product;
  const layers = tabulate(keysOf(product.layers), (layerId) => {
    const offered = product.layers[layerId] ?? [];
    checkShape(layerId, offered);
    const steps = maskLand(layerId, offered);
    const strays = sumBy(steps, ({ bands }) =>
      sumBy(LAYERS[layerId].bands, (band, index) => dropImpossible(bands[index], band, layerId)),
    );
    expectPlausible(layerId, steps);
    if (strays > 0) {
      const detail = `${strays} cells of ${layerId} in ${product.key} are left as gaps`;
      logFailure(logName, new FeedError("impossible-values", detail));
    }
    return steps;
  });
  return { ...product, layers, isScreened: true };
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

function maskLand(layerId: LayerId, steps: Step[]): Step[] {
  // Storms are kept over land, since they may head out to sea or wait at the dock.
  if (LAYERS[layerId].kind === "live") return steps;
  return steps.map(({ time, bands }) => ({ time, bands: bands.map(withoutLand) }));
}

/** Turns a grid's out-of-range values into gaps, in place, and counts them. */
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
