import { range, sum } from "es-toolkit/math";
import type { Geometry } from "../geo/grid";
import { RADIANS_PER_DEGREE } from "../util/math";

export const KM_PER_DEGREE = 111.2;

/** A distance, counted in cells each way. */
export interface Radii {
  rows: number;
  cols: number;
}

export const cellHeightKm = ({ latStep }: Geometry) => latStep * KM_PER_DEGREE;

export function cellWidthKm({ south, latStep, lonStep }: Geometry, row: number): number {
  return lonStep * KM_PER_DEGREE * Math.cos((south + row * latStep) * RADIANS_PER_DEGREE);
}

/** A Gaussian blur. Whatever lies off the grid counts as zero. */
export function blur({ rows, cols }: Geometry, values: Float32Array, sigma: Radii): Float32Array {
  const across = new Float32Array(values.length);
  for (const [shift, weight] of gaussian(sigma.cols)) {
    for (let start = 0; start < values.length; start += cols) {
      const end = start + Math.min(cols, cols - shift);
      for (let cell = start + Math.max(0, -shift); cell < end; cell++) {
        across[cell] += weight * values[cell + shift];
      }
    }
  }
  const blurred = new Float32Array(values.length);
  for (const [shift, weight] of gaussian(sigma.rows)) {
    const end = Math.min(rows, rows - shift) * cols;
    for (let cell = Math.max(0, -shift) * cols; cell < end; cell++) {
      blurred[cell] += weight * across[cell + shift * cols];
    }
  }
  return blurred;
}

function gaussian(sigma: number): [shift: number, weight: number][] {
  const radius = Math.ceil(2.5 * sigma);
  const shifts = range(-radius, radius + 1);
  const weights = shifts.map((shift) => Math.exp(-((shift / sigma) ** 2) / 2));
  const total = sum(weights);
  return shifts.map((shift, index) => [shift, weights[index] / total]);
}

/** How many marked cells lie in the box that reaches so many cells to each side of each cell. */
export function countAround({ rows, cols }: Geometry, marks: Uint8Array, reach: Radii): Int32Array {
  const counts = new Int32Array(rows * cols);
  const inColumn = new Int32Array(cols);
  for (let row = -reach.rows; row < rows; row++) {
    const [entering, leaving] = [row + reach.rows, row - reach.rows - 1];
    for (let col = 0; col < cols; col++) {
      if (entering < rows) inColumn[col] += marks[entering * cols + col];
      if (leaving >= 0) inColumn[col] -= marks[leaving * cols + col];
    }
    for (let col = -reach.cols, count = 0; col < cols && row >= 0; col++) {
      if (col + reach.cols < cols) count += inColumn[col + reach.cols];
      if (col > reach.cols) count -= inColumn[col - reach.cols - 1];
      if (col >= 0) counts[row * cols + col] = count;
    }
  }
  return counts;
}

export function markCells(
  { rows, cols }: Geometry,
  isMarked: (cell: number) => boolean,
): Uint8Array {
  const marks = new Uint8Array(rows * cols);
  for (let cell = 0; cell < marks.length; cell++) if (isMarked(cell)) marks[cell] = 1;
  return marks;
}
