import type { Geometry } from "../grid";
import { RADIANS_PER_DEGREE, sum } from "../math";

export const KM_PER_DEGREE = 111.2;

export const cellHeightKm = ({ latStep }: Geometry) => latStep * KM_PER_DEGREE;

export function cellWidthKm({ south, latStep, lonStep }: Geometry, row: number): number {
  return lonStep * KM_PER_DEGREE * Math.cos((south + row * latStep) * RADIANS_PER_DEGREE);
}

/** A Gaussian blur, with its widths in cells. Whatever lies off the grid counts as zero. */
export function blur(
  { rows, cols }: Geometry,
  values: Float32Array,
  sigma: { rows: number; cols: number },
): Float32Array {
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
  const shifts = Array.from({ length: 2 * radius + 1 }, (_, index) => index - radius);
  const weights = shifts.map((shift) => Math.exp(-((shift / sigma) ** 2) / 2));
  const total = sum(weights);
  return shifts.map((shift, index) => [shift, weights[index] / total]);
}

/** Marks each cell that is within so many cells of a chosen one. */
export function cellsNear(
  { rows, cols }: Geometry,
  reach: number,
  isChosen: (cell: number) => boolean,
): Uint8Array {
  const near = new Uint8Array(rows * cols);
  for (let row = 0; row < rows; row++) {
    for (let col = 0; col < cols; col++) {
      if (!isChosen(row * cols + col)) continue;
      const first = Math.max(0, col - reach);
      while (col + 1 < cols && isChosen(row * cols + col + 1)) col++;
      const end = Math.min(cols, col + reach + 1);
      for (let other = Math.max(0, row - reach); other <= row + reach; other++) {
        near.fill(1, other * cols + first, other * cols + end);
      }
    }
  }
  return near;
}
