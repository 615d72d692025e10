import { minBy, unionWith } from "es-toolkit/array";
import { distanceNm, isSamePoint, type LatLon } from "../../geo";
import { hasStop } from "../planner/tripEdit";

const AT_STOP_NM = 1;

/** How far a boat has come. It holds positions, not numbers, because stops can change under way. */
export interface TripProgress {
  /** The stops that the boat has left or skipped. */
  behind: LatLon[];
  /** The stop that the boat is fishing. */
  atStop: LatLon | null;
}

export const NO_PROGRESS: TripProgress = { behind: [], atStop: null };

/**
 * A trip's progress at a new position. A stop stays the target while the boat fishes it, and is
 * behind once the boat has left. Arriving at a later one skips any that were left out.
 */
export function updateProgress(
  stops: readonly LatLon[],
  before: TripProgress,
  boat: LatLon,
): TripProgress {
  const ahead = stops.filter((stop) => !hasStop(before.behind, stop));
  const nearest = minBy(ahead, (stop) => distanceNm(boat, stop));
  if (!nearest || distanceNm(boat, nearest) > AT_STOP_NM)
    return before.atStop ? leaveStops(before, [before.atStop]) : before;
  // A stop that is put ahead of the one being fished has not been skipped.
  if (before.atStop && isSamePoint(before.atStop, nearest)) return before;
  const { behind } = leaveStops(before, ahead.slice(0, ahead.indexOf(nearest)));
  return { behind, atStop: { lat: nearest.lat, lon: nearest.lon } };
}

export function leaveStops({ behind }: TripProgress, stops: readonly LatLon[]): TripProgress {
  const left = stops.map(({ lat, lon }) => ({ lat, lon }));
  return { behind: unionWith(behind, left, isSamePoint), atStop: null };
}
