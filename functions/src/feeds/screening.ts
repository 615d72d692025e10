import type { Grid } from "@core/geo/grid";
import { type Band, LAYERS } from "@core/ocean/layers";
import { keysOf } from "@core/util/collections";
import { sumBy } from "es-toolkit/math";
import { FeedError, logFailure } from "./failure";
import type { GridProduct } from "./feed";
import { maskLand } from "./landMask";
import { expectPlausible } from "./plausibility";

/**
 * The largest share of out-of-range values in a usable grid. With more, the rest cannot be trusted
 * either.
 */
const MAX_IMPOSSIBLE_SHARE = 0.1;

/**
 * Makes gaps of a product's stray impossible values. Throws a `FeedError` if it has many, or if its
 * cells at sea are implausible. A product is screened only once.
 */
export function screenProduct(product: GridProduct, logName: string): GridProduct {
  if (product.isScreened) return product;
  for (const layerId of keysOf(product.layers)) {
    const steps = product.layers[layerId] ?? [];
    const strays = sumBy(steps, ({ bands }) =>
      sumBy(LAYERS[layerId].bands, (band, index) => dropImpossible(bands[index], band, layerId)),
    );
    expectPlausible(layerId, maskLand(layerId, steps));
    if (strays > 0) {
      const detail = `${strays} cells of ${layerId} in ${product.key} are left as gaps`;
      logFailure(logName, new FeedError("impossible-values", detail));
    }
  }
  return { ...product, isScreened: true };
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
