import { minBy, unionWith } from "es-toolkit/array";
import { distanceNm, isSamePoint, type LatLon } from "../../geo";
import { MINUTE_MS } from "../../time";
import { hasStop } from "../planner/tripEdit";

const AT_STOP_NM = 1;
/** A stay at a stop that is longer than trolling across it takes. */
const STAY_MS = 25 * MINUTE_MS;

/** How far a boat has come. It holds positions, not numbers, because stops can change under way. */
export interface TripProgress {
  /** The stops that the boat has left or skipped. */
  behind: LatLon[];
  /** The stop that the boat is fishing. */
  atStop: LatLon | null;
  /** A later stop that the boat has been near since a time, and may only be passing. */
  passing: (LatLon & { time: number }) | null;
}

export const NO_PROGRESS: TripProgress = { behind: [], atStop: null, passing: null };

/**
 * A trip's progress at a new position. A stop stays the target while the boat fishes it, and is
 * behind once the boat has left. Staying at a later one skips any that were left out. Passing it does
 * not, since the run out to the first stop often leads past all the others.
 */
export function updateProgress(
  stops: readonly LatLon[],
  before: TripProgress,
  boat: LatLon & { time: number },
): TripProgress {
  const { atStop, passing } = before;
  const ahead = stops.filter((stop) => !hasStop(before.behind, stop));
  const nearest = minBy(ahead, (stop) => distanceNm(boat, stop));
  const left = atStop ? [atStop] : [];
  if (!nearest || distanceNm(boat, nearest) > AT_STOP_NM)
    return atStop || passing ? leaveStops(before, left) : before;
  // A stop that is put ahead of the one being fished has not been skipped.
  if (isSamePoint(atStop, nearest)) return before;

  const place = { lat: nearest.lat, lon: nearest.lon };
  const earlier = ahead.slice(0, ahead.indexOf(nearest));
  if (!earlier.every((stop) => hasStop(left, stop))) {
    if (!passing || !isSamePoint(passing, nearest))
      return { ...leaveStops(before, left), passing: { ...place, time: boat.time } };
    if (boat.time - passing.time < STAY_MS) return before;
  }
  return { ...leaveStops(before, earlier), atStop: place };
}

export function leaveStops({ behind }: TripProgress, stops: readonly LatLon[]): TripProgress {
  const left = stops.map(({ lat, lon }) => ({ lat, lon }));
  return { behind: unionWith(behind, left, isSamePoint), atStop: null, passing: null };
}
