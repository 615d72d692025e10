import type { Grid } from "@core/geo/grid";
import { keysOf, tabulate } from "@core/util/collections";
import { FeedError } from "../failure";
import type { StepBands } from "../forecasts";
import { mapGrid } from "../formats/plane";

const LAYER_DEPTHS_M = {
  temperature10: 10,
  temperature30: 30,
  temperature50: 50,
  temperature100: 100,
  temperature200: 200,
};
const DEEPEST_SEABED_LEVEL_M = 500;

/**
 * Picks the model's depth levels that we read. The last only shows where the seabed is too deep.
 */
export function levelsToRead(depths: readonly number[]): number[] {
  const tooDeep = depths.findIndex((depth) => depth > DEEPEST_SEABED_LEVEL_M);
  const levels = depths.slice(0, tooDeep + 1);
  if (levels[0] !== 0 || !Object.values(LAYER_DEPTHS_M).every((depth) => levels.includes(depth)))
    throw new FeedError("changed-grid", `the levels are now ${depths.join(", ")} m`);
  return levels;
}

/**
 * Builds the subsurface temperature layers from one grid per level. A level has a gap where it lies
 * below the seabed.
 */
export function temperatureLayers(levels: readonly number[], grids: readonly Grid[]): StepBands {
  const atDepths = tabulate(keysOf(LAYER_DEPTHS_M), (layerId) => [
    grids[levels.indexOf(LAYER_DEPTHS_M[layerId])],
  ]);
  const seabed = mapGrid(grids[0], (_, cell) => {
    const deepestWet = grids.findLast(({ values }) => !Number.isNaN(values[cell]));
    return deepestWet && deepestWet !== grids.at(-1) ? deepestWet.values[cell] : NaN;
  });
  return { ...atDepths, seabedTemperature: [seabed] };
}
