import { boundsOverlap } from "@core/geo";
import { boundsOfGrid, colAt, type Geometry, rowAt } from "@core/geo/grid";
import { bottomField, type FieldId, FIELDS, LAYERS } from "@core/ocean/layers";
import { forecastWindow, framesOver, type OceanSource, openSampler } from "@core/ocean/sampling";
import type { Square } from "@core/offline";
import {
  factorFields,
  FITS,
  leadingDoubt,
  scoreWater,
  scoringFields,
  type SurfaceField,
  type Verdict,
  weightedFactors,
  weightedPoints,
} from "@core/scoring/fishScore";
import type { FactorId, Species } from "@core/species";
import { hoursIn, startOfHour } from "@core/time";
import { uniq, uniqBy } from "es-toolkit/array";

export interface SquareQuery {
  square: Square;
  species: Species;
  surface: SurfaceField;
}

/** A cell's score at each hour, before the solunar bonus. Only the first, if no fit changes. */
export interface HourlyScore {
  points: number[];
  verdicts: Verdict[];
}

/** A factor at each hour. Cells in which it scores alike share one of these. */
interface HourlyFactor {
  values: (number | null)[];
  /** The fit at each hour, or a single one if it holds for every hour. */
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
    return uniqBy(here, (lattice) => JSON.stringify(lattice));
  }
  const lattices = latticesOf(fields);
  const lats = cellStarts(lattices, rowAt, square.south);
  const lons = cellStarts(lattices, colAt, square.west);

  /** Reads a field once in each of its own cells, which span several of the square's. */
  function fieldReader<Value>(field: FieldId, digest: (values: (number | null)[]) => Value) {
    const own = latticesOf([field]);
    const [rows, cols] = [groupByCell(lats, own, rowAt), groupByCell(lons, own, colAt)];
    const points = rows.starts.flatMap((lat) => cols.starts.map((lon) => ({ lat, lon })));
    const valuesAt = (time: number) => points.map((point) => sample(field, point, time).value);
    let cells: Value[];
    if (LAYERS[FIELDS[field].layerId].kind === "forecast") {
      const byHour = hours.map(valuesAt);
      cells = points.map((_, cell) => digest(byHour.map((values) => values[cell])));
    } else {
      const values = valuesAt(now);
      const digests = new Map(uniq(values).map((value) => [value, digest([value])]));
      cells = values.map((value) => digests.get(value)!);
    }
    const width = cols.starts.length;
    return (row: number, col: number) => cells[rows.groupOf[row] * width + cols.groupOf[col]];
  }

  /** Reads a bottom fish's depth factor. Its fit is the rating, and the depth explains a 0 or a gap. */
  function bottomReader(field: FieldId, readDepth: (row: number, col: number) => HourlyFactor) {
    const readRating = fieldReader(field, ([rating]) => rating);
    const shared = new Map<number, HourlyFactor>();
    return (row: number, col: number) => {
      const rating = readRating(row, col);
      if (!rating) return readDepth(row, col);
      if (!shared.has(rating)) shared.set(rating, { ...readDepth(row, col), fits: [rating] });
      return shared.get(rating)!;
    };
  }

  const bottom = bottomField(species.id);
  const factorReaders = weightedFactors(species).map((id) => {
    const fieldOver = (seabedM: number | null) => factorFields(species, surface, seabedM)[id];
    const readerOf = (field: FieldId) => fieldReader(field, factorSharer(species, id));
    const readDeep = readerOf(fieldOver(null));
    if (id === "depth" && bottom) return bottomReader(bottom, readDeep);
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

/**
 * The sorted coordinates within one degree at which a cell of any lattice starts, with the degree
 * itself first.
 */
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

/** Groups sorted latitudes or longitudes by the cell of the lattices that they lie in. */
function groupByCell(degrees: number[], lattices: Geometry[], cellAt: typeof rowAt) {
  const starts: number[] = [];
  const groupOf = degrees.map((at, index) => {
    const isInNextCell = (lattice: Geometry) =>
      cellAt(lattice, at) > cellAt(lattice, degrees[index - 1]);
    if (index === 0 || lattices.some(isInNextCell)) starts.push(at);
    return starts.length - 1;
  });
  return { starts, groupOf };
}

/** Makes a function that gives the same object for any values that score alike. */
function factorSharer(species: Species, id: FactorId) {
  const shared = new Map<string, HourlyFactor>();
  return (values: (number | null)[]): HourlyFactor => {
    const all = values.map((value) => (value === null ? null : FITS[id](species, value)));
    const fits = all.every((fit) => fit === all[0]) ? all.slice(0, 1) : all;
    const key = [leadingDoubt(species, { [id]: values[0] }), ...fits].join();
    if (!shared.has(key)) shared.set(key, { values, fits });
    return shared.get(key)!;
  };
}

function scoreHours(species: Species, hourly: HourlyFactor[]): HourlyScore {
  const ids = weightedFactors(species);
  const factors = ids.map((id) => ({ weight: species.weights[id], fit: null as number | null }));
  const scores: HourlyScore = { points: [], verdicts: [] };
  let verdict: Verdict | undefined;
  const hourCount = Math.max(...hourly.map(({ fits }) => fits.length));
  const atHour = (list: (number | null)[], hour: number) => list[list.length > 1 ? hour : 0];
  for (let hour = 0; hour < hourCount; hour++) {
    for (let index = 0; index < factors.length; index++) {
      const fit = atHour(hourly[index].fits, hour);
      // No leading factor is a forecast, so the verdict changes only when a factor comes or goes.
      if ((fit === null) !== (factors[index].fit === null)) verdict = undefined;
      factors[index].fit = fit;
    }
    verdict ??= scoreWater(
      species,
      {
        ...Object.fromEntries(ids.map((id, index) => [id, atHour(hourly[index].values, hour)])),
        bottom: factors[ids.indexOf("depth")]?.fit,
      },
      "none",
    );
    scores.points.push(weightedPoints(factors));
    scores.verdicts.push(verdict);
  }
  return scores;
}
