import { buildGrid, type Grid } from "@core/geo/grid";
import { levelGeometry } from "@core/ocean/tiles";

/**
 * Halves the resolution of a layer's bands. Each coarse cell repeats the roughest of its four, so it
 * never understates the model. `roughness` takes a cell's first two bands.
 */
export function coarsenToPeaks(
  bands: readonly Grid[],
  roughness: (first: number, second: number) => number,
): Grid[] {
  const [first, second] = bands;
  const coarse = levelGeometry(first, 1);
  const peaks = new Float32Array(coarse.rows * coarse.cols).fill(-Infinity);
  const chosen = new Int32Array(peaks.length).fill(-1);
  for (let row = 0, cell = 0; row < first.rows; row++) {
    for (let col = 0; col < first.cols; col++, cell++) {
      const at = (row >> 1) * coarse.cols + (col >> 1);
      const value = roughness(first.values[cell], second.values[cell]);
      if (value > peaks[at]) [peaks[at], chosen[at]] = [value, cell];
    }
  }
  return bands.map(({ values }) =>
    buildGrid(coarse, (_, at) => (chosen[at] < 0 ? NaN : values[chosen[at]])),
  );
}
