import { dropRightWhile, dropWhile } from "es-toolkit/array";
import { isAtSea, nearestPort } from "../chart";
import type { LatLon } from "../geo";
import type { TrackPoint } from "../records";
import { HOUR_MS, MINUTE_MS, type Span } from "../time";
import { type Presence, updatePresence } from "../trips/helm/aboard";
import { isClearOfShore } from "../trips/returnClock/harbors";
import { flatDistanceNm } from "../trips/routing";
import { type BeforeStep, forEachInSteps } from "../util/steps";
import { offHarborNm } from "./points";

/** The fastest troll, with a fair current. A slow boat is running before that, near its cruise. */
const FASTEST_FISHING = { kt: 10, shareOfCruise: 0.8 };
/** Slower than any drift. */
const MOORED_KT = 0.15;
/** How far around a harbor's channel a slow boat is only coming or going. */
const HARBOR_NM = { withBar: 1.5, without: 0.5 };
/** A plotter's file marks no gaps, so this long between two points is one. */
const GAP_MS = 15 * MINUTE_MS;
/** A boat that slows for less than this is dodging a log or a steep sea. */
const LEAST_FISHING_MS = 3 * MINUTE_MS;
const LEGS_PER_STEP = 50;

/** About a minute of a track, at the place where it ends. */
interface Leg extends Span, LatLon {
  speedKt: number;
}

/** When a boat was fishing: slow, at sea, and neither in a harbor, on its bar nor at a mooring. */
export async function findFishingSpans(
  points: readonly TrackPoint[],
  cruiseKt: number,
  beforeStep: BeforeStep,
): Promise<Span[]> {
  const fastestKt = Math.min(FASTEST_FISHING.kt, FASTEST_FISHING.shareOfCruise * cruiseKt);
  const slow: Leg[] = [];
  let presence: Presence = { isAboard: false, afloatAt: 0, afloatSince: null };
  await forEachInSteps(legsOf(points), LEGS_PER_STEP, beforeStep, (leg) => {
    presence = updatePresence(presence, { ...leg, time: leg.end });
    if (presence.isAboard && leg.speedKt <= fastestKt && isOnTheGrounds(leg)) slow.push(leg);
  });
  // The way out of a marina that the chart does not list, and the way back in.
  const isInshore = (leg: Leg) => !isClearOfShore(leg) && isNearAnEnd(leg, points);
  const fishing = dropRightWhile(dropWhile(slow, isInshore), isInshore);
  return joinLegs(fishing).filter(({ start, end }) => end - start >= LEAST_FISHING_MS);
}

function legsOf(points: readonly TrackPoint[]): Leg[] {
  const legs: Leg[] = [];
  let [start, latest, nm] = [0, -Infinity, 0];
  points.forEach((point, index) => {
    const { lat, lon, t } = point;
    if (t === null) return;
    if (t < latest || !continues(points[index - 1], point)) {
      [start, nm] = [Math.max(t, latest), 0];
    } else {
      nm += flatDistanceNm(points[index - 1], point);
      if (t - start >= MINUTE_MS || (t > start && !continues(point, points[index + 1]))) {
        legs.push({ lat, lon, start, end: t, speedKt: (nm * HOUR_MS) / (t - start) });
        [start, nm] = [t, 0];
      }
    }
    latest = Math.max(t, latest);
  });
  return legs;
}

/** Whether the boat was watched all the way from one point to the next. */
function continues(from?: TrackPoint, to?: TrackPoint): boolean {
  if (!from || !to || from.t === null || to.t === null) return false;
  return !to.startsSegment && to.t - from.t <= GAP_MS;
}

function isOnTheGrounds(leg: Leg): boolean {
  const port = nearestPort(leg);
  if (offHarborNm(leg, port) <= HARBOR_NM[port.hasBar ? "withBar" : "without"]) return false;
  return isAtSea(leg) && (leg.speedKt > MOORED_KT || isClearOfShore(leg));
}

function isNearAnEnd(leg: Leg, points: readonly LatLon[]): boolean {
  const ends = [points[0], points[points.length - 1]];
  return ends.some((end) => flatDistanceNm(leg, end) <= HARBOR_NM.withBar);
}

function joinLegs(legs: readonly Leg[]): Span[] {
  const spans: Span[] = [];
  for (const { start, end } of legs) {
    const last = spans.at(-1);
    if (last?.end === start) last.end = end;
    else spans.push({ start, end });
  }
  return spans;
}
