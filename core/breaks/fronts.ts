import { range, sumBy } from "es-toolkit/math";
import { boundsAround, distanceNm, METERS_PER_NM } from "../geo";
import { cellHeightKm } from "./cells";
import type { Gradient } from "./gradient";
import type { Ridge } from "./ridges";

const LEAST_SPAN_KM = 10;
const LEAST_SPAN_CELLS = 5;
const LEAST_PIECE_CELLS = 2;
const LEAST_STRAIGHTNESS = 0.9;
/** How many cells from a ridge's end to look for what cut it short. */
const END_REACH = 2;

/**
 * The ridges that are fronts, not speckle. A long one is. A short one is taken for a piece of a
 * longer front if it is straight, averages `leastGradient`, and runs into a gap or branches off a
 * long ridge.
 */
export function selectFronts(ridges: Ridge[], gradient: Gradient, leastGradient: number): Ridge[] {
  const { cols, east, north, size } = gradient;
  const leastSpanKm = Math.max(LEAST_SPAN_KM, LEAST_SPAN_CELLS * cellHeightKm(gradient));
  const longCells = new Set(
    ridges.filter((ridge) => spanKm(ridge) >= leastSpanKm).flatMap(({ cells }) => cells),
  );
  const faceAlike = (a: number, b: number) => east[a] * east[b] + north[a] * north[b] > 0;
  const isBesideLong = (cell: number) =>
    cellsAround(cell, 1, cols).some((near) => longCells.has(near));
  const isCutShortAt = (end: number) =>
    cellsAround(end, END_REACH, cols).some(
      (cell) => Number.isNaN(size[cell]) || (longCells.has(cell) && faceAlike(cell, end)),
    );

  return ridges.filter(
    ({ cells, meanGradient }) =>
      longCells.has(cells[0]) ||
      (cells.length >= LEAST_PIECE_CELLS &&
        meanGradient >= leastGradient &&
        straightnessOf(cells, gradient) >= LEAST_STRAIGHTNESS &&
        [cells[0], cells[cells.length - 1]].some(isCutShortAt) &&
        !cells.every(isBesideLong)),
  );
}

function cellsAround(cell: number, reach: number, cols: number): number[] {
  const shifts = range(-reach, reach + 1);
  return shifts.flatMap((up) => shifts.map((right) => cell + up * cols + right));
}

/**
 * The diagonal of a ridge's bounding box. Its length would mislead, because the ring around one bad
 * cell is long but leads nowhere.
 */
function spanKm({ points }: Ridge): number {
  const { south, west, north, east } = boundsAround(points);
  return (distanceNm({ lat: south, lon: west }, { lat: north, lon: east }) * METERS_PER_NM) / 1000;
}

/** How far the cells' gradients agree in direction: 1 along a straight front, 0 around a ring. */
function straightnessOf(cells: number[], { east, north, size }: Gradient): number {
  const total = (values: Float32Array) => sumBy(cells, (cell) => values[cell]);
  return Math.hypot(total(east), total(north)) / total(size);
}
