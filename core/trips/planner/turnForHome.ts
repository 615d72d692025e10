import { minBy } from "es-toolkit/array";
import type { Port } from "../../chart";
import type { TideTable } from "../../conditions/tides";
import type { Handling } from "../../records/boat";
import type { TripPlan } from "../../records/trip";
import type { ForecastHour, TurnForHome } from "../../records/tripTiming";
import { MINUTE_MS, type Span } from "../../time";
import { barEbbs, comingLight, harborLeg, runningMs } from "./harbor";
import { firstHourPastLimits, type RouteWeather } from "./routeWeather";

/** The boat is due at the dock this long before the limit that binds. */
export const TURN_MARGIN_MS = 30 * MINUTE_MS;

/** Something that the boat must be home before, and when it comes. */
export type Limit = Omit<TurnForHome, "time">;

/** The way home from any point at sea, and all that limits when it can be run. */
export interface WayHome {
  port: Port;
  handling: Handling;
  tides: TideTable | null;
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
  const { port, handling, departure, distanceNm } = way;
  const homeMs = dockRunMs(port, distanceNm, handling.cruiseKt);
  const first = findFirstLimit(way);
  const binding = findEbbLimit(first.limitTime, way) ?? first;
  const afloatMs = Math.max(0, binding.limitTime - TURN_MARGIN_MS - departure);
  // With too little time to get there and back, the boat turns when half of that time is gone.
  const time = departure + Math.max(afloatMs - homeMs, Math.floor(afloatMs / 2));
  // Where another limit rules the trip out by itself, that is the one to name.
  const isRuledOut = first.limitTime - TURN_MARGIN_MS - departure <= 2 * homeMs;
  const { limit, limitTime } = isRuledOut ? first : binding;
  return { time, limit, limitTime };
}

function findFirstLimit({ port, handling, weather, departure, otherLimits }: WayHome): Limit {
  const sunset = tripDaylight(port, departure).end;
  const limits: Limit[] = [{ limit: "sunset", limitTime: sunset }, ...otherLimits];
  const rough = firstHourPastLimits(weather({ start: departure, end: sunset }), handling);
  if (rough) limits.push({ limit: "weather", limitTime: rough.time });
  return earliestLimit(limits);
}

export function earliestLimit<Kind extends { limitTime: number }>(limits: readonly Kind[]): Kind {
  return minBy(limits, ({ limitTime }) => limitTime)!;
}

/** The start of the ebb that a boat would meet if it came in for a limit at `end`, if there is one. */
export function findEbbLimit(
  end: number,
  way: Pick<WayHome, "port" | "tides" | "handling">,
): Limit | null {
  const { port, tides, handling } = way;
  const dueAtBar = end - TURN_MARGIN_MS - harborLeg(port, handling.cruiseKt).ms;
  const ebb = barEbbs(port, tides, { start: dueAtBar, end }).find(({ start }) => start < end);
  if (!ebb) return null;
  return findEbbLimit(ebb.start, way) ?? { limit: "ebb", limitTime: ebb.start };
}
