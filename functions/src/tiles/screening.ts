import { geometryOf, geometrySchema, type Grid } from "@core/grid";
import { type Band, type LayerId, LAYERS } from "@core/layers";
import { MAX_GRID_SIDE, type Step } from "@core/tiles";
import { withoutLand } from "./landMask";

/** A product that must not be stored. The feed's other products are unaffected. */
export class BadProduct extends Error {}

interface Tally {
  possible: number;
  impossible: number;
}

/** A layer's steps as they may be stored, with a gap for land and for each impossible value. */
export function screenSteps(layerId: LayerId, steps: readonly Step[]): Tally & { steps: Step[] } {
  checkShape(layerId, steps);
  const { kind, bands } = LAYERS[layerId];
  const tally = { possible: 0, impossible: 0 };
  const screened = steps.map((step) => ({
    time: step.time,
    bands: step.bands.map((grid, index) => {
      // A storm over land is on its way out to sea, or waiting at the dock.
      const copy = kind === "live" ? { ...grid, values: grid.values.slice() } : withoutLand(grid);
      blankImpossible(copy, bands[index], tally);
      return copy;
    }),
  }));
  // A wrong unit or fill value, most likely, so the rest cannot be trusted either.
  if (tally.impossible > tally.possible) {
    throw new BadProduct(`Most ${layerId} values are impossible.`);
  }
  return { ...tally, steps: screened };
}

function blankImpossible({ values }: Grid, { min, max }: Band, tally: Tally): void {
  for (let cell = 0; cell < values.length; cell++) {
    const value = values[cell];
    if (value >= min && value <= max) {
      tally.possible++;
    } else if (!Number.isNaN(value)) {
      tally.impossible++;
      values[cell] = NaN;
    }
  }
}

function checkShape(layerId: LayerId, steps: readonly Step[]): void {
  const { kind, bands } = LAYERS[layerId];
  const expect = (isSo: boolean, fault: string) => {
    if (!isSo) throw new BadProduct(`The ${layerId} layer ${fault}.`);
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
  const { rows, cols } = grids[0];
  expect(geometrySchema.safeParse(grids[0]).success, "has no valid grid");
  expect(Math.max(rows, cols) <= MAX_GRID_SIDE, `is over ${MAX_GRID_SIDE} cells across`);
  expect(
    new Set(grids.map((grid) => JSON.stringify(geometryOf(grid)))).size === 1,
    "changes its grid",
  );
  expect(
    grids.every(({ values }) => values.length === rows * cols),
    "does not fill its grid",
  );
}
