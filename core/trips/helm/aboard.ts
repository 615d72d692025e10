import { range } from "es-toolkit/math";
import { crossesLand, isAtSea } from "../../chart";
import { type LatLon, travel } from "../../geo";
import { MINUTE_MS } from "../../time";

/** Longer than a car takes over a bridge, or a boat through a channel too narrow for the chart. */
const CROSSING_MS = 10 * MINUTE_MS;
/** Farther from land than the middle of the bridge at Astoria. */
const OPEN_WATER_NM = 2;
/** Farther out than a waterfront house or road that the shoreline's error puts at sea. */
const OFF_THE_BEACH_NM = 0.2;
const INLAND_NM = 1;
/** Faster than a drift, and slower than the traffic on a long causeway. */
const UNDER_WAY_KT = { least: 2, most: 40 };
const BEARINGS = range(0, 360, 30);

/** What the fixes so far say about whether the phone is on a boat. */
export interface Presence {
  isAboard: boolean;
  /** The time of the last fix on the water. */
  afloatAt: number;
  /** When the present run of fixes on the water began. Null after a fix on land. */
  afloatSince: number | null;
}

/** Takes in a fix. Near the shore one fix proves nothing, so there the answer changes only with time. */
export function updatePresence(before: Presence, fix: LatLon & { time: number }): Presence {
  const isContinued = Math.abs(fix.time - before.afloatAt) <= CROSSING_MS;
  const staysAboard = before.isAboard && isContinued;
  if (!isAtSea(fix))
    return { ...before, afloatSince: null, isAboard: staysAboard && !isInland(fix) };

  const afloatSince = (isContinued ? before.afloatSince : null) ?? fix.time;
  const isLikely = before.isAboard || fix.time - afloatSince >= CROSSING_MS;
  const isAboard = staysAboard || isClearOfLand(fix, isLikely ? OFF_THE_BEACH_NM : OPEN_WATER_NM);
  return { isAboard, afloatAt: fix.time, afloatSince };
}

export function isUnderWaySpeed(speedKt = 0): boolean {
  return speedKt >= UNDER_WAY_KT.least && speedKt <= UNDER_WAY_KT.most;
}

function isClearOfLand(point: LatLon, nm: number): boolean {
  return BEARINGS.every((bearing) => !crossesLand(point, travel(point, bearing, nm)));
}

function isInland(point: LatLon): boolean {
  return BEARINGS.every((bearing) => !isAtSea(travel(point, bearing, INLAND_NM)));
}
