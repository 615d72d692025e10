import { boundsContain } from "../geo";
import { unlessRefused } from "../position";
import { indexesOf, type PositionColumns, singleColumn } from "./csvColumns";
import { numberCells, readSpelling } from "./csvPosition";

/**
 * The latitudes at which people fish. Nobody fishes beyond these, so -70.5, 41.2 is off Cape Cod
 * and not in Antarctica.
 */
const FISHED = { south: -60, west: -180, north: 75, east: 180 };
/**
 * Where North America lies if its longitudes lack their minus sign. Elsewhere, two bare numbers
 * could be anything.
 */
const UNSIGNED_HOME = { south: 15, west: 60, north: 62, east: 180 };
const HEMISPHERE = /[-−–NSEW]/i;
const ANGLE = /^\W{0,3}([NSEW]\W{0,3})?\d/i;
const CLOCK = /^\d+:\d\d(:\d\d)?$/;

/** The columns of a row that read as a position with no heading to say so. */
export function findPositionsIn(cells: readonly string[]): PositionColumns[] {
  const angleAt = (index: number) => ({
    parts: [index],
    letters: /^[NSEW]$/i.test(cells[index + 1] ?? "") ? [index + 1] : [],
  });
  const candidates = cells.flatMap((cell, index): PositionColumns[] => {
    const whole: PositionColumns[] = countDigitRuns(cell) >= 4 ? [[singleColumn(index)]] : [];
    const first = angleAt(index);
    const next = index + 1 + first.letters.length;
    if (!isLikeAngle(cell) || !isLikeAngle(cells[next])) return whole;
    const second = first.letters.length > 0 ? angleAt(next) : singleColumn(next);
    return [...whole, [first, second], [second, first]];
  });
  return candidates.filter((columns) => {
    const point = unlessRefused(() => readSpelling(cells, columns));
    return point && boundsContain(hasHemisphere(cells, columns) ? FISHED : UNSIGNED_HOME, point);
  });
}

export function hasHemisphere(cells: readonly string[], columns: PositionColumns): boolean {
  return indexesOf(columns).some((index) => HEMISPHERE.test(cells[index]));
}

/** Whether a cell starts as an angle does. */
export function isLikeAngle(cell = ""): boolean {
  return ANGLE.test(cell) && !CLOCK.test(cell);
}

/** The position's columns in rows with no headings. Undefined unless the values leave no doubt. */
export function findPositionByValues(rows: readonly string[][]): PositionColumns | undefined {
  const tally = new Map<string, { columns: PositionColumns; holders: string[][] }>();
  for (const cells of rows) {
    for (const columns of findPositionsIn(cells)) {
      const key = indexesOf(columns).join();
      tally.set(key, { columns, holders: [...(tally.get(key)?.holders ?? []), cells] });
    }
  }
  // Beside other numbers, a column of whole numbers is a depth, a count or degrees without their minutes.
  const likely = [...tally.values()].filter(
    ({ columns, holders }) =>
      columns.every(({ parts }) => holders.some((cells) => countDigitRuns(cells[parts[0]]) > 1)) ||
      holders.every((cells) => !hasOtherNumbers(cells, columns)),
  );
  const [best, second] = likely.sort((a, b) => b.holders.length - a.holders.length);
  return best?.holders.length === second?.holders.length ? undefined : best.columns;
}

function countDigitRuns(cell: string): number {
  return cell.match(/\d+/g)?.length ?? 0;
}

function hasOtherNumbers(cells: readonly string[], columns: PositionColumns): boolean {
  return cells.filter(isLikeAngle).length > numberCells(cells, columns).length;
}
