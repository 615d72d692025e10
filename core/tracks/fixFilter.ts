import { distanceNm, type LatLon, METERS_PER_NM } from "../geo";
import type { TrackPoint } from "../records";
import { HOUR_MS, MINUTE_MS } from "../time";
import { roundPosition } from "./points";

export interface TrackFix extends LatLon {
  time: number;
  accuracyM: number | null;
}

/**
 * The worst accuracy that is kept. A worse fix comes from a cell tower, not from the satellites.
 */
const WORST_ACCURACY_M = 100;
const FASTEST_KT = 80;
/** How many fixes in a row must agree with each other to overrule the one before them. */
const OUTVOTING_FIXES = 3;
const GAP_MS = 2 * MINUTE_MS;
const LEAST_STEP = { ms: 5000, meters: 20 };
/** How often a boat at rest repeats its point, which tells a wait from a gap. */
const AT_REST_MS = MINUTE_MS;

function canFollow(from: TrackFix, to: TrackFix): boolean {
  const reachNm = (FASTEST_KT * (to.time - from.time)) / HOUR_MS;
  return distanceNm(from, to) <= reachNm + LEAST_STEP.meters / METERS_PER_NM;
}

/** Makes a function that turns each fix into the track's next point, or into none. */
export function createFixFilter(lastPoint: TrackPoint | undefined) {
  let kept: TrackFix | undefined = lastPoint && {
    ...lastPoint,
    time: lastPoint.t ?? 0,
    accuracyM: null,
  };
  let believed = kept;
  let doubted: TrackFix[] = [];

  function keep(fix: TrackFix): TrackPoint {
    kept = fix;
    return { ...roundPosition(fix), t: fix.time };
  }

  return function sift(fix: TrackFix): TrackPoint | null {
    const accuracyM = fix.accuracyM ?? 0;
    // iOS marks an invalid fix with a negative accuracy.
    if (accuracyM < 0 || accuracyM > WORST_ACCURACY_M) return null;
    if (!kept || !believed) return keep((believed = fix));
    if (fix.time <= (doubted.at(-1) ?? believed).time) return null;

    const isLeap = !canFollow(believed, fix);
    const backsDoubt = doubted.length > 0 && canFollow(doubted[doubted.length - 1], fix);
    // With time any leap comes within reach, so a fix that sides with a doubted one is doubted too.
    const sidesWithDoubt = backsDoubt && distanceNm(doubted[0], fix) < distanceNm(believed, fix);
    if (isLeap || sidesWithDoubt) {
      doubted = backsDoubt ? [...doubted, fix] : [fix];
      if (doubted.length < OUTVOTING_FIXES) return null;
    }
    const isBreak = isLeap || sidesWithDoubt || fix.time - believed.time > GAP_MS;
    believed = fix;
    doubted = [];
    if (isBreak) return { ...keep(fix), startsSegment: true };

    const waitedMs = fix.time - kept.time;
    const movedM = distanceNm(kept, fix) * METERS_PER_NM;
    if (waitedMs >= LEAST_STEP.ms && movedM >= Math.max(LEAST_STEP.meters, 2 * accuracyM)) {
      return keep(fix);
    }
    return waitedMs >= AT_REST_MS ? keep({ ...kept, time: fix.time }) : null;
  };
}
