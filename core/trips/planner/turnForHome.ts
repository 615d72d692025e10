import { last, minBy, partition } from "es-toolkit/array";
import type { Port } from "../../chart";
import type { Handling } from "../../records/boat";
import type { TripPlan } from "../../records/trip";
import type { ForecastHour, TurnForHome } from "../../records/tripTiming";
import { MINUTE_MS, type Span } from "../../time";
import { type Bar, comingLight, harborLeg, runningMs, spansToAvoid } from "./harbor";
import { firstHourPastLimits, type RouteWeather } from "./routeWeather";

/** The boat is due at the dock this long before the limit that binds. */
export const TURN_MARGIN_MS = 30 * MINUTE_MS;

/** Something that the boat must be home before, and when it comes. */
export type Limit = Omit<TurnForHome, "time">;

/** The way home from any point at sea, and all that limits when it can be run. */
export interface WayHome extends Bar {
  handling: Handling;
  weather: RouteWeather<ForecastHour>;
  /** When the boat leaves the dock. */
  departure: number;
  /** The distance from the point to the harbor entrance. */
  distanceNm: number;
  /** Limits that only the caller knows, such as fuel. */
  otherLimits: readonly Limit[];
}

/** The daylight that a trip fishes. A boat that leaves at dusk or later is out for the next day's. */
export function tripDaylight(port: Port, departure: number): Span {
  return comingLight(port, departure + TURN_MARGIN_MS);
}

/** The hours when the boat may be out. The rest of the daylight counts, because boats come home late. */
export function exposedSpan(
  { departure, runHome }: Pick<TripPlan, "departure" | "runHome">,
  port: Port,
): Span {
  const sunset = tripDaylight(port, departure).end;
  return { start: departure, end: Math.max(sunset, runHome.end + TURN_MARGIN_MS) };
}

/** The running time between the dock and a point this far beyond the harbor entrance. */
export function dockRunMs(port: Port, distanceNm: number, cruiseKt: number): number {
  return harborLeg(port, cruiseKt).ms + runningMs(distanceNm, cruiseKt);
}

/** The latest time to start home and be in before every limit. It is never before the departure. */
export function findTurnForHome(way: WayHome): TurnForHome {
  return turnBefore(findFirstLimit(way), way);
}

/**
 * The turns on either side of the day's last ebb, or null if the first limit alone decides. A boat that waits
 * must not come too soon even from `nearestNm`, nor too late from the way's own distance. `after` is
 * null if weather or fuel leaves no such time. Sunset alone does not rule it out.
 */
export function findTurnsAroundEbb(
  way: WayHome,
  nearestNm = way.distanceNm,
): { avoid: Span; before: TurnForHome; after: TurnForHome | null } | null {
  const { port, handling, departure, distanceNm } = way;
  // An ebb known from earlier data binds only a boat that comes home before it.
  const [heldEbbs, otherLimits] = partition(way.otherLimits, ({ limit }) => limit === "ebb");
  const waiting = { ...way, otherLimits };
  const first = findFirstLimit(waiting);
  const ebb = findLastEbb(way, { start: departure, end: first.limitTime });
  // A held ebb that comes later is the day's last, and no reason to be in before this one.
  if (!ebb || heldEbbs.some(({ limitTime }) => limitTime >= ebb.avoid.end)) return null;
  const { avoid, waitEnd } = ebb;
  const starts: Limit[] = [{ limit: "ebb", limitTime: avoid.start }, ...heldEbbs];
  const before = turnBefore(earliestLimit(starts), way);
  const time = avoid.end - runningMs(nearestNm, handling.cruiseKt);
  const latest = waitEnd <= first.limitTime ? turnBefore(first, way) : null;
  if (latest && latest.time >= time) return { avoid, before, after: latest };
  const inBy = time + dockRunMs(port, distanceNm, handling.cruiseKt) + TURN_MARGIN_MS;
  if (findFirmLimits(waiting, inBy).some(({ limitTime }) => limitTime < inBy))
    return latest && { avoid, before, after: null };
  return { avoid, before, after: { time, limit: "ebbEnd", limitTime: avoid.end } };
}

function turnBefore(first: Limit, way: WayHome): TurnForHome {
  const { port, handling, departure, distanceNm } = way;
  const homeMs = dockRunMs(port, distanceNm, handling.cruiseKt);
  const binding = findEbbLimit(first.limitTime, way) ?? first;
  const afloatMs = Math.max(0, binding.limitTime - TURN_MARGIN_MS - departure);
  // With too little time to get there and back, the boat turns when half of that time is gone.
  const time = departure + Math.max(afloatMs - homeMs, Math.floor(afloatMs / 2));
  // Where another limit rules the trip out by itself, that is the one to name.
  const isRuledOut = first.limitTime - TURN_MARGIN_MS - departure <= 2 * homeMs;
  const { limit, limitTime } = isRuledOut ? first : binding;
  return { time, limit, limitTime };
}

function findFirstLimit(way: WayHome): Limit {
  const sunset = tripDaylight(way.port, way.departure).end;
  return earliestLimit([{ limit: "sunset", limitTime: sunset }, ...findFirmLimits(way, sunset)]);
}

/** The limits that no choice of the skipper's lifts, with the weather up to `end`. */
function findFirmLimits({ handling, weather, departure, otherLimits }: WayHome, end: number) {
  const limits = otherLimits.filter(({ limit }) => limit !== "ebbEnd");
  const rough = firstHourPastLimits(weather({ start: departure, end }), handling);
  if (rough) limits.push({ limit: "weather", limitTime: rough.time });
  return limits;
}

export function earliestLimit<Kind extends { limitTime: number }>(limits: readonly Kind[]): Kind {
  return minBy(limits, ({ limitTime }) => limitTime)!;
}

/** A bar, and the boat that is bound in over it. */
type Entrance = Bar & Pick<WayHome, "handling">;

/** How long before a limit the boat crosses the bar. */
const barLeadMs = ({ port, handling }: Entrance) =>
  harborLeg(port, handling.cruiseKt).ms + TURN_MARGIN_MS;

/**
 * The last time to keep off the bar before the limit that ends a span. A boat can wait it out only
 * if nothing limits it before `waitEnd`.
 */
export function findLastEbb(way: Entrance, { start, end }: Span) {
  const leadMs = barLeadMs(way);
  const avoid = last(spansToAvoid(way, { start: Math.min(start, end - leadMs), end: end - 1 }));
  return avoid ? { avoid, waitEnd: avoid.end + leadMs } : null;
}

/** When the ebb that a boat would meet, if it came in for a limit at `end`, becomes one to avoid. */
export function findEbbLimit(end: number, way: Entrance): Limit | null {
  const dueAtBar = end - barLeadMs(way);
  const ebb = spansToAvoid(way, { start: dueAtBar, end }).find(({ start }) => start < end);
  if (!ebb) return null;
  return findEbbLimit(ebb.start, way) ?? { limit: "ebb", limitTime: ebb.start };
}
