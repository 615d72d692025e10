import type { LatLon } from "../geo";
import type { Grid } from "../geo/grid";
import { ramp } from "../util/math";
import { selectFronts } from "./fronts";
import { gradientOf } from "./gradient";
import { traceRidges } from "./ridges";

export interface Break {
  points: LatLon[];
  /** 0 for the weakest line that is kept, 1 for a very sharp one. */
  strength: number;
}

/** Gradients per kilometer: where a line may start, how far down it is followed, and full strength. */
interface Thresholds {
  start: number;
  follow: number;
  sharp: number;
  /** What a short piece must average to be kept. */
  piece: number;
  /** How many cells in a row a line may run beside a gap. */
  fringeCells: number;
}

/** The thresholds for temperature. A line starts at about 1 °F in 3 nm. */
const CELSIUS: Thresholds = {
  start: 0.09,
  follow: 0.075,
  sharp: 0.25,
  piece: 0.09,
  fringeCells: 3,
};
/**
 * The thresholds for color. A line starts where chlorophyll doubles in 10 km. No short piece is
 * kept and no line runs beside a gap, because color is speckled there.
 */
const LOG_CHLOROPHYLL: Thresholds = {
  start: 0.03,
  follow: 0.02,
  sharp: 0.08,
  piece: Infinity,
  fringeCells: 0,
};

/** In a noisy pass, a line has to stand this many standard deviations clear of the noise. */
const NOISE_MARGIN = 3;

/** The fronts in one pass of sea temperature in °C, with land as gaps. */
export function detectTemperatureBreaks(grid: Grid): Break[] {
  return detectBreaks(grid, CELSIUS);
}

/** The fronts in one pass of chlorophyll, with land as gaps. */
export function detectColorBreaks(grid: Grid): Break[] {
  return detectBreaks({ ...grid, values: grid.values.map(Math.log10) }, LOG_CHLOROPHYLL);
}

function detectBreaks(
  grid: Grid,
  { start, follow, sharp, piece, fringeCells }: Thresholds,
): Break[] {
  const gradient = gradientOf(grid);
  const caution = Math.max(1, (NOISE_MARGIN * gradient.noise) / follow);
  const ridges = traceRidges(gradient, start * caution, follow * caution, fringeCells);
  return selectFronts(ridges, gradient, piece * caution).map(({ points, meanGradient }) => ({
    points,
    strength: ramp(meanGradient, follow, sharp),
  }));
}
