import { bottomField } from "@core/ocean/layers";
import type { OceanSource } from "@core/ocean/sampling";
import type { Square } from "@core/offline";
import {
  factorFields,
  FITS,
  leadingDoubt,
  leadingFactor,
  meanPoints,
  scoringFields,
  type SurfaceField,
  type Verdict,
  verdictOn,
  weightedFactors,
} from "@core/scoring/fishScore";
import { describeOutOfRange, type FactorId, type Species } from "@core/species";
import { openSquare, type SquareField } from "./squareFields";

export interface SquareQuery {
  square: Square;
  species: Species;
  surface: SurfaceField;
}

/** A cell's score at each hour, before the solunar bonus. The arrays are used again for the next cell. */
export interface HourlyScore {
  points: Uint8Array;
  /** Places in the square's list of verdicts. */
  verdictPlaces: Uint8Array;
}

/** A factor at each hour. Cells in which it scores alike share one of these. */
interface HourlyFactor {
  /** Its weighted fit, with 0 for a gap. */
  earned: Float64Array;
  /** Its weight, with 0 for a gap. */
  weights: Uint8Array;
  /** What it gives as a reason to doubt the score, if it leads. No leading factor is a forecast. */
  doubt: string | null;
}

/**
 * Scores a square degree for each hour ahead. `resultAt` gives what `convert` made of a cell's
 * scores, and adds to `verdicts`. Each combination of factors is scored and converted once.
 */
export async function scoreSquare<Result>(
  ocean: OceanSource,
  query: SquareQuery,
  now: number,
  convert: (scores: HourlyScore) => Result,
) {
  const { species, surface } = query;
  const square = openSquare(ocean, query.square, scoringFields(species, surface), now);
  const factors = await Promise.all(
    weightedFactors(species).map((id) => readFactor(square, query, id)),
  );

  const combinations = new Float64Array(square.rows * square.cols);
  for (const { kinds, kindOfCell } of factors) {
    for (let cell = 0; cell < combinations.length; cell++)
      combinations[cell] = combinations[cell] * kinds.length + kindOfCell[cell];
  }

  const { verdicts, scoreHours } = createHourScorer(species, square.hours.length);
  const results = new Map<number, Result>();
  let last = -1;
  let result: Result | undefined;
  function resultAt(row: number, col: number): Result {
    const cell = row * square.cols + col;
    if (combinations[cell] !== last) result = results.get((last = combinations[cell]));
    if (result === undefined) {
      result = convert(scoreHours(factors.map(({ kinds, kindOfCell }) => kinds[kindOfCell[cell]])));
      results.set(last, result);
    }
    return result;
  }
  return { ...square, verdicts, resultAt };
}

/** Reads a factor over a square, as each way in which it scores there, and each cell's place among those. */
async function readFactor(
  { hours, readField }: ReturnType<typeof openSquare>,
  { species, surface }: SquareQuery,
  id: FactorId,
) {
  const kinds: HourlyFactor[] = [];
  const places = new Map<string, number>();
  const weight = species.weights[id];

  function placeOf(fits: Float64Array, doubt: string | null): number {
    const key = doubt + Buffer.from(fits.buffer).toString("latin1");
    if (!places.has(key)) {
      const [earned, weights] = [new Float64Array(hours.length), new Uint8Array(hours.length)];
      for (let hour = 0; hour < hours.length; hour++) {
        const fit = fits[hour % fits.length];
        if (Number.isNaN(fit)) continue;
        earned[hour] = weight * fit;
        weights[hour] = weight;
      }
      places.set(key, kinds.push({ earned, weights, doubt }) - 1);
    }
    return places.get(key)!;
  }

  function placeOfValues(values: Float64Array): number {
    const fits = values.map((value) => (Number.isNaN(value) ? NaN : FITS[id](species, value)));
    return placeOf(fits, leadingDoubt(species, Number.isNaN(values[0]) ? {} : { [id]: values[0] }));
  }

  const fieldOver = (seabedM: number | null) => factorFields(species, surface, seabedM)[id];
  const kindOfCell = mapSeries(await readField(fieldOver(null)), placeOfValues);

  if (fieldOver(0) !== fieldOver(null)) {
    const inShallows = mapSeries(await readField(fieldOver(0)), placeOfValues);
    const isShallow = mapSeries(await readField("depth"), ([seabedM]) =>
      Number(!Number.isNaN(seabedM) && fieldOver(seabedM) === fieldOver(0)),
    );
    replaceWhere(isShallow, kindOfCell, inShallows);
  }

  // A bottom fish's depth fit is the bottom's rating. The depth only explains a 0 or a gap.
  const bottom = id === "depth" && bottomField(species.id);
  if (bottom) {
    const ratings = await readField(bottom);
    const isRated = mapSeries(ratings, ([rating]) => Number(rating > 0));
    replaceWhere(
      isRated,
      kindOfCell,
      mapSeries(ratings, (rating) => placeOf(rating, null)),
    );
  }
  return { kinds, kindOfCell };
}

/** A count or a place for each cell, worked out once for each series. */
function mapSeries(field: SquareField, numberOf: (values: Float64Array) => number): Int32Array {
  const bySeries = new Int32Array(field.seriesCount).fill(-1);
  const cells = new Int32Array(field.seriesOfCell);
  for (let cell = 0; cell < cells.length; cell++) {
    const series = cells[cell];
    if (bySeries[series] < 0) bySeries[series] = numberOf(field.valuesOf(series));
    cells[cell] = bySeries[series];
  }
  return cells;
}

function replaceWhere(isReplaced: Int32Array, cells: Int32Array, others: Int32Array): void {
  for (let cell = 0; cell < cells.length; cell++) if (isReplaced[cell]) cells[cell] = others[cell];
}

/** Makes a function that does what `scoreWater` does, for every hour at once, and lists its verdicts. */
function createHourScorer(species: Species, hourCount: number) {
  const leading = weightedFactors(species).indexOf(leadingFactor(species));
  const outOfRange = describeOutOfRange(species);
  const verdicts: Verdict[] = [];
  const scores = { points: new Uint8Array(hourCount), verdictPlaces: new Uint8Array(hourCount) };

  function placeOf(verdict: Verdict): number {
    const place = verdicts.findIndex(
      ({ factorsUsed, knownShare, doubt }) =>
        factorsUsed === verdict.factorsUsed &&
        knownShare === verdict.knownShare &&
        doubt === verdict.doubt,
    );
    return place < 0 ? verdicts.push(verdict) - 1 : place;
  }

  function scoreHours(factors: HourlyFactor[]): HourlyScore {
    const { points, verdictPlaces } = scores;
    for (let hour = 0, place = 0, lastUsed = -1, lastWeight = -1; hour < hourCount; hour++) {
      let total = 0;
      let used = 0;
      let knownWeight = 0;
      for (let index = 0; index < factors.length; index++) {
        const { earned, weights } = factors[index];
        total += earned[hour];
        knownWeight += weights[hour];
        if (weights[hour]) used++;
      }
      if (used !== lastUsed || knownWeight !== lastWeight) {
        place = placeOf(verdictOn(used, knownWeight, outOfRange ?? factors[leading].doubt));
        lastUsed = used;
        lastWeight = knownWeight;
      }
      points[hour] = meanPoints(total, knownWeight);
      verdictPlaces[hour] = place;
    }
    return scores;
  }
  return { verdicts, scoreHours };
}
