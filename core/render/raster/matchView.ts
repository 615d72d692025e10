import { once } from "es-toolkit/function";
import {
  MIN_SHARED_VARIABLES,
  similarityOf,
  squaredDistance,
  WATER_VARIABLES,
  waterFields,
  type WaterVector,
} from "../../scoring/waterMatch";
import { addTerms, lookupTable, oncePer } from "./table";

// A variable's table entry holds its squared distance in fixed point, and counts one above that, so
// that adding five entries gives both sums at once. The total then indexes the finished scores.
const WHOLLY_UNLIKE = 6500;
const DISTANCE_BITS = 15;

/** The field of each water variable. Both surface fields are coded alike, so either will do. */
const VARIABLE_FIELDS = waterFields("sst");

const tablesOf = oncePer((reference: WaterVector) =>
  WATER_VARIABLES.map((id) => ({
    field: VARIABLE_FIELDS[id],
    table: lookupTable(VARIABLE_FIELDS[id], (value) => {
      const wanted = reference[id];
      if (wanted === null) return 0;
      return (1 << DISTANCE_BITS) | Math.round(squaredDistance(id, wanted, value) * WHOLLY_UNLIKE);
    }),
  })),
);

const matchTable = once(() => {
  const table = new Uint8Array((WATER_VARIABLES.length + 1) << DISTANCE_BITS);
  for (let mean = 0, previous = 0; mean <= WHOLLY_UNLIKE; mean++) {
    const code = 1 + similarityOf(mean / WHOLLY_UNLIKE);
    if (code === previous) continue;
    previous = code;
    for (let shared = MIN_SHARED_VARIABLES; shared <= WATER_VARIABLES.length; shared++) {
      table.fill(code, (shared << DISTANCE_BITS) + mean * shared, (shared + 1) << DISTANCE_BITS);
    }
  }
  return table;
});

/**
 * `waterSimilarity` plus one at every pixel, and 0 for a blank. `grids` holds the codes of each of
 * the water variables, in order.
 */
export function matchView(reference: WaterVector, grids: readonly Uint16Array[]): Uint16Array {
  const matches = new Uint16Array(grids[0].length);
  const terms = tablesOf(reference).map((term, index) => ({ ...term, codes: grids[index] }));
  addTerms(matches, terms, [{ start: 0, end: matches.length, byTotal: matchTable() }]);
  return matches;
}
