import { boundsAround, distanceNm, type LatLon, METERS_PER_NM } from "../geo";
import type { Grid } from "../geo/grid";
import { ramp } from "../util/math";
import { cellHeightKm } from "./cells";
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
}

/** The thresholds for temperature. A line starts at about 1 °F in 3 nm. */
const CELSIUS: Thresholds = { start: 0.09, follow: 0.06, sharp: 0.25 };
/** The thresholds for color. A line starts where chlorophyll doubles in 10 km. */
const LOG_CHLOROPHYLL: Thresholds = { start: 0.03, follow: 0.02, sharp: 0.08 };

/** In a noisy pass, a line has to stand this many standard deviations clear of the noise. */
const NOISE_MARGIN = 3;
const LEAST_SPAN_KM = 10;
const LEAST_SPAN_CELLS = 5;

/** The fronts in one pass of sea temperature in °C, with land as gaps. */
export function detectTemperatureBreaks(grid: Grid): Break[] {
  return detectBreaks(grid, CELSIUS);
}

/** The fronts in one pass of chlorophyll, with land as gaps. */
export function detectColorBreaks(grid: Grid): Break[] {
  return detectBreaks({ ...grid, values: grid.values.map(Math.log10) }, LOG_CHLOROPHYLL);
}

function detectBreaks(grid: Grid, { start, follow, sharp }: Thresholds): Break[] {
  const gradient = gradientOf(grid);
  const caution = Math.max(1, (NOISE_MARGIN * gradient.noise) / follow);
  const leastSpanKm = Math.max(LEAST_SPAN_KM, LEAST_SPAN_CELLS * cellHeightKm(grid));
  return traceRidges(gradient, start * caution, follow * caution)
    .filter(({ points }) => spanKm(points) >= leastSpanKm)
    .map(({ points, meanGradient }) => ({ points, strength: ramp(meanGradient, follow, sharp) }));
}

/**
 * The diagonal of a line's bounding box. Its length would mislead, because the ring around one bad
 * cell is long but leads nowhere.
 */
function spanKm(points: LatLon[]): number {
  const { south, west, north, east } = boundsAround(points);
  return (distanceNm({ lat: south, lon: west }, { lat: north, lon: east }) * METERS_PER_NM) / 1000;
}
