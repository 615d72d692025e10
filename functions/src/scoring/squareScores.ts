import {
  factorFields,
  FITS,
  leadingDoubt,
  scoreWater,
  scoringFields,
  type SurfaceField,
  weightedFactors,
  weightedPoints,
} from "@core/fishScore";
import { boundsOverlap } from "@core/geo";
import { boundsOfGrid, colAt, type Geometry, rowAt } from "@core/grid";
import { type FieldId, FIELDS, LAYERS } from "@core/layers";
import type { Square, Verdict } from "@core/offshore";
import { forecastWindow, framesOver, type OceanSource, openSampler } from "@core/sampling";
import type { FactorId, Species } from "@core/species";
import { hoursIn, startOfHour } from "@core/time";

export interface SquareQuery {
  square: Square;
  species: Species;
  surface: SurfaceField;
}

/** A cell's score at each hour, before the solunar bonus. */
export interface HourlyScore {
  points: number[];
  verdicts: Verdict[];
}

/** A factor at each hour. Cells in which it scores alike share one of these. */
interface HourlyFactor {
  values: (number | null)[];
  fits: (number | null)[];
}

/** A tree with a level for each factor, so that each combination of them is scored once. */
interface Combination<Result> {
  next?: Map<HourlyFactor, Combination<Result>>;
  result?: Result;
}

/**
 * Scores a square degree for each hour ahead, on rows and columns that are cut wherever a cell of any
 * scored layer ends. `resultAt` gives what `convert` made of a cell's scores.
 */
export async function scoreSquare<Result>(
  ocean: OceanSource,
  { square, species, surface }: SquareQuery,
  now: number,
  convert: (scores: HourlyScore) => Result,
) {
  const area = { ...square, north: square.south + 1, east: square.west + 1 };
  const span = { ...forecastWindow(now), start: startOfHour(now) };
  const hours = hoursIn(span);
  const fields = scoringFields(species, surface);
  const { sample } = await openSampler(ocean, { fields, area, span, now });

  function latticesOf(fieldIds: FieldId[]): Geometry[] {
    const layerIds = fieldIds.map((field) => FIELDS[field].layerId);
    const all = framesOver(ocean.frames, layerIds, span, now).map(({ geometry }) => geometry);
    const here = all.filter((lattice) => boundsOverlap(boundsOfGrid(lattice), area));
    return [...new Map(here.map((lattice) => [JSON.stringify(lattice), lattice])).values()];
  }
  const lattices = latticesOf(fields);
  const lats = cellStarts(lattices, rowAt, square.south);
  const lons = cellStarts(lattices, colAt, square.west);

  /** Reads a field once in each of its own cells, which span several of the square's. */
  function fieldReader<Value>(field: FieldId, digest: (values: (number | null)[]) => Value) {
    const own = latticesOf([field]);
    const rows = firstAlike(lats.map((lat) => own.map((lattice) => rowAt(lattice, lat)).join()));
    const cols = firstAlike(lons.map((lon) => own.map((lattice) => colAt(lattice, lon)).join()));
    const times = LAYERS[FIELDS[field].layerId].kind === "forecast" ? hours : [now];
    const read = new Array<Value>(lats.length * lons.length);
    return (row: number, col: number) =>
      (read[rows[row] * lons.length + cols[col]] ??= digest(
        times.map((time) => sample(field, { lat: lats[row], lon: lons[col] }, time).value),
      ));
  }

  const factorReaders = weightedFactors(species).map((id) => {
    const fieldOver = (seabedM: number | null) => factorFields(species, surface, seabedM)[id];
    const readerOf = (field: FieldId) =>
      fieldReader(field, factorSharer(species, id, hours.length));
    const readDeep = readerOf(fieldOver(null));
    if (fieldOver(0) === fieldOver(null)) return readDeep;
    const readShallow = readerOf(fieldOver(0));
    const isShallow = fieldReader("depth", ([seabedM]) => fieldOver(seabedM) === fieldOver(0));
    return (row: number, col: number) => (isShallow(row, col) ? readShallow : readDeep)(row, col);
  });

  const combinations: Combination<Result> = {};
  function resultAt(row: number, col: number): Result {
    let combination = combinations;
    for (const read of factorReaders) {
      const factor = read(row, col);
      const next = (combination.next ??= new Map());
      combination = next.get(factor) ?? next.set(factor, {}).get(factor);
    }
    return (combination.result ??= convert(
      scoreHours(
        species,
        factorReaders.map((read) => read(row, col)),
      ),
    ));
  }

  return { rows: lats.length, cols: lons.length, hours, lattices, resultAt };
}

/** A degree's start, and the first number in each cell of each lattice that starts within it, in order. */
function cellStarts(lattices: Geometry[], cellAt: typeof rowAt, degree: number): number[] {
  const starts = [degree];
  for (const lattice of lattices) {
    for (let cell = cellAt(lattice, degree); cell < cellAt(lattice, degree + 1); cell++) {
      // Bisected to the last bit, because a typed position often lies right on an edge.
      let [before, within] = [degree, degree + 1];
      for (let step = 0; step < 64; step++) {
        const middle = (before + within) / 2;
        if (cellAt(lattice, middle) > cell) within = middle;
        else before = middle;
      }
      starts.push(within);
    }
  }
  return starts.sort((a, b) => a - b);
}

/** For each key, the place of the first that equals it. */
function firstAlike(keys: string[]): number[] {
  return keys.map((key) => keys.indexOf(key));
}

/** Makes a function that gives the same object for any values that score alike. A lone value holds for every hour. */
function factorSharer(species: Species, id: FactorId, hourCount: number) {
  const shared = new Map<string, HourlyFactor>();
  const byHour = (list: (number | null)[]) =>
    Array.from({ length: hourCount }, (_, hour) => list[hour % list.length]);
  return (values: (number | null)[]): HourlyFactor => {
    const fits = values.map((value) => (value === null ? null : FITS[id](species, value)));
    const key = [leadingDoubt(species, { [id]: values[0] }), ...fits].join();
    if (!shared.has(key)) shared.set(key, { values: byHour(values), fits: byHour(fits) });
    return shared.get(key)!;
  };
}

function scoreHours(species: Species, hourly: HourlyFactor[]): HourlyScore {
  const ids = weightedFactors(species);
  const factors = ids.map((id) => ({ weight: species.weights[id], fit: null as number | null }));
  const scores: HourlyScore = { points: [], verdicts: [] };
  let verdict: Verdict | undefined;
  for (let hour = 0; hour < hourly[0].fits.length; hour++) {
    for (let index = 0; index < factors.length; index++) {
      const fit = hourly[index].fits[hour];
      // No leading factor is a forecast, so the verdict changes only when a factor comes or goes.
      if ((fit === null) !== (factors[index].fit === null)) verdict = undefined;
      factors[index].fit = fit;
    }
    verdict ??= scoreWater(
      species,
      Object.fromEntries(ids.map((id, index) => [id, hourly[index].values[hour]])),
      "none",
    );
    scores.points.push(weightedPoints(factors));
    scores.verdicts.push(verdict);
  }
  return scores;
}
