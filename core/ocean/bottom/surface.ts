import type { Geometry } from "../../geo/grid";

/**
 * What surveys caught around each place at a like depth, smoothed, as a change to the log odds of a
 * catch. Where no survey came near, it is 0.
 */
export interface SurveySurface extends Geometry {
  /** The runs of cells that are not 0, by the index of their first cell. A character is a cell. */
  runs: Record<string, string>;
}

/** How a surface's characters stand for log odds. */
export const SURFACE_CODING = { zero: 80, step: 0.07, mostSteps: 45 };

/** Unpacks a surface into a function that reads it between cells. */
export function openSurface({ runs, south, west, latStep, lonStep, rows, cols }: SurveySurface) {
  const { zero, step } = SURFACE_CODING;
  const cells = new Int8Array(rows * cols);
  for (const [first, run] of Object.entries(runs)) {
    for (let at = 0, cell = Number(first); at < run.length; at++, cell++)
      cells[cell] = run.charCodeAt(at) - zero;
  }
  return (lat: number, lon: number): number => {
    const y = (lat - south) / latStep;
    const x = (lon - west) / lonStep;
    if (y < 0 || x < 0 || y >= rows - 1 || x >= cols - 1) return 0;
    const row = y | 0;
    const col = x | 0;
    const cell = row * cols + col;
    const below = cells[cell] + (cells[cell + 1] - cells[cell]) * (x - col);
    const above = cells[cell + cols] + (cells[cell + cols + 1] - cells[cell + cols]) * (x - col);
    return step * (below + (above - below) * (y - row));
  };
}
