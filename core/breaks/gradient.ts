import { type Geometry, geometryOf, type Grid } from "../geo/grid";
import { blur, cellHeightKm, cellWidthKm, countAround, markCells, type Radii } from "./cells";

/**
 * The width of the smoothing. It is in kilometers, so that a front has the same gradient on a fine
 * grid and a coarse one.
 */
const SMOOTHING_KM = 2;
/** The least smoothing, in cells. On a coarse grid, less than this would leave the speckle in. */
const LEAST_SMOOTHING_CELLS = 0.75;
/** How many cells beside a gap can hide a front that runs along its edge. */
export const BLIND_CELLS = 2;

/** Change per kilometer, with NaN where it cannot be told. */
export interface Gradient extends Geometry {
  /** The smoothed values that it was taken from, with NaN in and beside gaps. */
  smooth: Float32Array;
  east: Float32Array;
  north: Float32Array;
  size: Float32Array;
  /** The standard deviation that the sensor's noise alone gives each component. */
  noise: number;
}

export function gradientOf(grid: Grid): Gradient {
  const { rows, cols } = grid;
  const heightKm = cellHeightKm(grid);
  const middleWidthKm = cellWidthKm(grid, rows / 2);
  const sigma = {
    rows: Math.max(LEAST_SMOOTHING_CELLS, SMOOTHING_KM / heightKm),
    cols: Math.max(LEAST_SMOOTHING_CELLS, SMOOTHING_KM / middleWidthKm),
  };
  const smooth = smoothClearWater(grid, sigma);

  const [east, north, size] = [0, 0, NaN].map((fill) => new Float32Array(rows * cols).fill(fill));
  for (let row = 1; row < rows - 1; row++) {
    const widthKm = cellWidthKm(grid, row);
    for (let cell = row * cols + 1; cell < (row + 1) * cols - 1; cell++) {
      if (Number.isNaN(smooth[cell])) continue;
      east[cell] = changePerCell(smooth, cell, 1) / widthKm;
      north[cell] = changePerCell(smooth, cell, cols) / heightKm;
      size[cell] = Math.sqrt(east[cell] ** 2 + north[cell] ** 2);
    }
  }

  // How much of white noise passes through the derivative of a Gaussian.
  const sigmaKm = Math.min(sigma.rows * heightKm, sigma.cols * middleWidthKm);
  const gain = 1 / (sigmaKm * Math.sqrt(8 * Math.PI * sigma.rows * sigma.cols));
  return { ...geometryOf(grid), smooth, east, north, size, noise: gain * noiseOf(grid) };
}

/** The mean of the differences to a cell's two neighbors, or the one that is known beside a gap. */
function changePerCell(values: Float32Array, cell: number, stride: number): number {
  const ahead = values[cell + stride] - values[cell];
  const behind = values[cell] - values[cell - stride];
  if (Number.isNaN(ahead)) return behind;
  return Number.isNaN(behind) ? ahead : (ahead + behind) / 2;
}

/** Blurs a grid without the cells that touch a gap, because thin cloud and land leak into them. */
function smoothClearWater(grid: Grid, sigma: Radii): Float32Array {
  const { values } = grid;
  const gaps = markCells(grid, (cell) => !Number.isFinite(values[cell]));
  const isTainted = countAround(grid, gaps, { rows: 1, cols: 1 });
  const clear = new Float32Array(values.length);
  const isClear = new Float32Array(values.length);
  for (let cell = 0; cell < values.length; cell++) {
    if (isTainted[cell]) continue;
    clear[cell] = values[cell];
    isClear[cell] = 1;
  }
  const smooth = blur(grid, clear, sigma);
  const weights = blur(grid, isClear, sigma);
  for (let cell = 0; cell < values.length; cell++) {
    smooth[cell] = isTainted[cell] ? NaN : smooth[cell] / weights[cell];
  }
  return smooth;
}

/**
 * Estimates the sensor's noise from the median second difference along the rows, to which slopes
 * and fronts add nothing.
 */
function noiseOf({ values }: Grid): number {
  const stride = Math.ceil(values.length / 20_000);
  const bends: number[] = [];
  for (let cell = 1; cell < values.length - 1; cell += stride) {
    const bend = Math.abs(values[cell - 1] - 2 * values[cell] + values[cell + 1]);
    if (Number.isFinite(bend)) bends.push(bend);
  }
  const median = Float32Array.from(bends).sort()[bends.length >> 1] ?? 0;
  const medianOfUnitNoise = 0.6745 * Math.sqrt(6);
  return median / medianOfUnitNoise;
}
