import { bearingTo, distanceNm, type LatLon, METERS_PER_NM, travel } from "../../geo";
import { HOUR_MS, MINUTE_MS } from "../../time";

const FASTEST_DRIFT_KT = 2.5;
/** How long a drift is measured over: enough to even out the swell, and short enough to show a change. */
const MEASURED_MS = { least: MINUTE_MS, most: 5 * MINUTE_MS };
/** In a longer gap between fixes, the boat may have run back up the drift. */
const LONGEST_GAP_MS = 2 * MINUTE_MS;
/** A shorter move may be the receiver's noise, or a swing at anchor. */
const LEAST_MOVE_M = 20;
/** How long a drift from its start takes to reach the target: time to get the lines down. */
export const DRIFT_LEAD_MS = 5 * MINUTE_MS;

export interface DriftFix extends LatLon {
  time: number;
  accuracyM: number | null;
  speedKt?: number;
}

export interface Drift {
  speedKt: number;
  /** The direction that the boat moves toward, in degrees true. */
  course: number;
  measuredAt: number;
}

/** Adds a fix to those of the present drift. A burst of power or a gap starts the drift again. */
export function extendDrift(trail: readonly DriftFix[], fix: DriftFix): DriftFix[] {
  if ((fix.speedKt ?? 0) > FASTEST_DRIFT_KT) return [];
  const gapMs = fix.time - (trail.at(-1)?.time ?? fix.time);
  if (gapMs < 0 || gapMs > LONGEST_GAP_MS) return [fix];
  return [...trail.filter(({ time }) => fix.time - time <= MEASURED_MS.most), fix];
}

/** The drift over the ground, or null if the fixes are too few, too close or too fast to show one. */
export function measureDrift(trail: readonly DriftFix[]): Drift | null {
  const [first, last] = [trail[0], trail.at(-1)];
  if (!last || last.time - first.time < MEASURED_MS.least) return null;
  const nm = distanceNm(first, last);
  const speedKt = nm / ((last.time - first.time) / HOUR_MS);
  const noiseM = Math.max(LEAST_MOVE_M, (first.accuracyM ?? 0) + (last.accuracyM ?? 0));
  if (nm * METERS_PER_NM < noiseM || speedKt > FASTEST_DRIFT_KT) return null;
  return { speedKt, course: bearingTo(first, last), measuredAt: last.time };
}

/** Where to stop the boat so that it drifts over a target. */
export function driftStart(target: LatLon, { speedKt, course }: Drift): LatLon {
  return travel(target, (course + 180) % 360, (speedKt * DRIFT_LEAD_MS) / HOUR_MS);
}
