import { lazy } from "../lazy";
import {
  MIN_SHARED_VARIABLES,
  similarityOf,
  squaredDistance,
  WATER_VARIABLES,
  waterFields,
  type WaterVector,
} from "../waterMatch";
import { bandOf } from "./cells";
import { lookupTable, oncePer } from "./table";

// A table entry counts its variable in the low bits and holds its squared distance, in fixed point,
// above them, so that adding five entries gives both sums at once.
const COUNT_BITS = 3;
const WHOLLY_UNLIKE = 1 << 14;

const codeByMeanDistance = lazy(() =>
  new Uint8Array(WHOLLY_UNLIKE + 1).map((_, mean) => 1 + similarityOf(mean / WHOLLY_UNLIKE)),
);

const tablesOf = oncePer((reference: WaterVector) =>
  WATER_VARIABLES.map((id) =>
    lookupTable(bandOf(waterFields("sst")[id]), (value) => {
      const wanted = reference[id];
      if (wanted === null) return 0;
      return (Math.round(squaredDistance(id, wanted, value) * WHOLLY_UNLIKE) << COUNT_BITS) | 1;
    }),
  ),
);

/**
 * `waterSimilarity` plus one at every pixel, and 0 for a blank. `grids` holds the codes of each of
 * the water variables, in order.
 */
export function matchView(reference: WaterVector, grids: readonly Uint16Array[]): Uint8Array {
  const codes = codeByMeanDistance();
  const [byA, byB, byC, byD, byE] = tablesOf(reference);
  const [a, b, c, d, e] = grids;
  const matches = new Uint8Array(a.length);
  const countBits = COUNT_BITS;
  const countMask = (1 << COUNT_BITS) - 1;
  const leastShared = MIN_SHARED_VARIABLES;
  for (let pixel = 0, count = matches.length; pixel < count; pixel++) {
    const total = byA[a[pixel]] + byB[b[pixel]] + byC[c[pixel]] + byD[d[pixel]] + byE[e[pixel]];
    const shared = total & countMask;
    if (shared >= leastShared) matches[pixel] = codes[((total >> countBits) / shared + 0.5) | 0];
  }
  return matches;
}
