import { minBy } from "es-toolkit/array";
import { distanceNm, type LatLon } from "../../geo";

const AT_STOP_NM = 1;

export interface Progress {
  /** How many stops are behind the boat, which is also the index of the one to steer for. */
  reached: number;
  isAtStop: boolean;
}

/**
 * A trip's progress at a new position. A stop stays the target while the boat fishes it, and is
 * behind once the boat has left. Arriving at a later one skips any that were left out.
 */
export function updateProgress(stops: readonly LatLon[], before: Progress, boat: LatLon): Progress {
  const ahead = stops
    .map((stop, index) => ({ index, nm: distanceNm(boat, stop) }))
    .slice(before.reached);
  const nearest = minBy(ahead, ({ nm }) => nm);
  if (nearest && nearest.nm <= AT_STOP_NM) return { reached: nearest.index, isAtStop: true };
  return { reached: before.reached + Number(before.isAtStop), isAtStop: false };
}
