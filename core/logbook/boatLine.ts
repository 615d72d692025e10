import type { TrackPoint } from "../records";
import { MINUTE_MS } from "../time";
import { segmentsOf } from "../tracks/points";
import { type Presence, updatePresence } from "../trips/helm/aboard";
import type { BeforeStep } from "../util/steps";

const LEGS_PER_STEP = 50;

/** About a minute of a track, and what the chart says of the place where it ends. */
interface Leg {
  points: TrackPoint[];
  isOnWater: boolean;
  isAboard: boolean;
}

/** A track without its miles by road, as on the tow to the ramp or the drive home. */
export async function trimToBoat(
  points: readonly TrackPoint[],
  beforeStep: BeforeStep,
): Promise<TrackPoint[]> {
  const kept: TrackPoint[][] = [];
  let presence: Presence = { isAboard: false, afloatAt: 0, afloatSince: null };
  let count = 0;
  for (const segment of segmentsOf(points)) {
    const legs: Leg[] = [];
    let [from, latest] = [0, -Infinity];
    for (let index = 0; index < segment.length; index++) {
      const { lat, lon, t } = segment[index];
      if (t === null || (t - latest < MINUTE_MS && index < segment.length - 1)) continue;
      if (count++ % LEGS_PER_STEP === 0) await beforeStep(0);
      presence = updatePresence(presence, { lat, lon, time: t });
      const { isAboard, afloatSince } = presence;
      legs.push({
        points: segment.slice(from, index + 1),
        isOnWater: afloatSince !== null,
        isAboard,
      });
      [from, latest] = [index + 1, t];
    }
    kept.push(keepAfloat(legs));
  }
  return kept.flat();
}

/** The points of the legs that begin or end in the boat. */
function keepAfloat(legs: readonly Leg[]): TrackPoint[] {
  const isAfloat = findAfloat(legs);
  return legs.flatMap(({ points }, index) => {
    if (isAfloat[index] || isAfloat[index - 1]) return points;
    const last = points[points.length - 1];
    return isAfloat[index + 1] ? { ...last, startsSegment: true as const } : [];
  });
}

/**
 * Which legs end in the boat. Near the shore it takes a while to tell, so the whole of a passage counts
 * once any of it does, from its first leg on the water to its last.
 */
function findAfloat(legs: readonly Leg[]): boolean[] {
  const isAfloat = legs.map(() => false);
  let [first, last, isProven] = [-1, -1, false];
  for (let index = 0; index <= legs.length; index++) {
    const { isOnWater = false, isAboard = false } = legs.at(index) ?? {};
    if (isOnWater) {
      [first, last] = [first < 0 ? index : first, index];
      isProven ||= isAboard;
    } else if (!isAboard) {
      if (isProven) isAfloat.fill(true, first, last + 1);
      [first, isProven] = [-1, false];
    }
  }
  return isAfloat;
}
