import { ASSUMED_HANDLING, type Boat, enduranceMs, fuelBurnedL } from "../boat";
import type { Port } from "../chart";
import { sum } from "../math";
import type { Plan, Run, TurnForHome } from "../records/trip";
import { tideAt, type TideTable } from "../tides";
import { MINUTE_MS, type Span } from "../time";
import { barEbbs, harborLeg, runningMs, usableLight } from "./harbor";
import { firstHourPastLimits, type RouteWeather, worstHour } from "./routeWeather";

export const TURN_MARGIN_MS = 30 * MINUTE_MS;

/** All that the day's times depend on, but for the hour of leaving. */
export interface Outing {
  port: Port;
  boat: Boat | null;
  tides: TideTable | null;
  weather: RouteWeather;
  /** From the harbor entrance to each stop. */
  approachesNm: number[];
  /** From each stop to the next. */
  hopsNm: number[];
}

export interface Timetable extends Pick<
  Plan,
  "departure" | "cruiseKt" | "fuelL" | "runOut" | "runHome" | "turnForHome" | "fishingMs"
> {
  arrivals: number[];
}

/** With `held`, the turn for home is that one or an earlier one. */
export function timetableFor(outing: Outing, departure: number, held?: TurnForHome): Timetable {
  const { port, boat, tides, weather, approachesNm, hopsNm } = outing;
  const handling = boat ?? ASSUMED_HANDLING;
  const { cruiseKt } = handling;
  const harbor = harborLeg(port, cruiseKt);
  // Home is reckoned from the farthest stop, so that the time holds wherever the fish are biting.
  const [outNm, homeNm] = [approachesNm[0], Math.max(...approachesNm)];
  const [outMs, homeMs] = [outNm, homeNm].map((nm) => harbor.ms + runningMs(nm, cruiseKt));
  const hopsMs = hopsNm.map((nm) => runningMs(nm, cruiseKt));
  const underWayMs = outMs + sum(hopsMs) + homeMs;

  const binding = earliestLimit(outing, departure, underWayMs, harbor.ms, held);
  const turnTime = Math.min(binding.limitTime - homeMs - TURN_MARGIN_MS, held?.time ?? Infinity);
  const fishingMs = Math.max(0, turnTime - departure - outMs - sum(hopsMs));
  const backAtDock = departure + underWayMs + fishingMs;
  const stayMs = Math.floor(fishingMs / approachesNm.length);

  const run = (span: Span, nm: number, crossingTime: number): Run => ({
    ...span,
    distanceNm: harbor.nm + nm,
    worstHour: worstHour(weather, span, handling),
    crossing: { time: crossingTime, tide: tides && tideAt(tides, crossingTime) },
  });

  return {
    departure,
    cruiseKt,
    fishingMs,
    fuelL: boat && fuelBurnedL(boat, underWayMs, fishingMs),
    turnForHome: { time: turnTime, ...binding },
    runOut: run({ start: departure, end: departure + outMs }, outNm, departure + harbor.ms),
    runHome: run({ start: backAtDock - homeMs, end: backAtDock }, homeNm, backAtDock - harbor.ms),
    arrivals: approachesNm.map(
      (_, index) => departure + outMs + sum(hopsMs.slice(0, index)) + index * stayMs,
    ),
  };
}

function earliestLimit(
  outing: Outing,
  departure: number,
  underWayMs: number,
  harborMs: number,
  held?: TurnForHome,
) {
  const { port, boat, tides, weather } = outing;
  const sunset = usableLight(port, departure).end;
  let binding: Omit<TurnForHome, "time"> = { limit: "sunset", limitTime: sunset };
  const consider = (limit: TurnForHome["limit"], limitTime = Infinity) => {
    if (limitTime < binding.limitTime) binding = { limit, limitTime };
  };

  const hours = weather({ start: departure, end: sunset });
  consider("weather", firstHourPastLimits(hours, boat ?? ASSUMED_HANDLING)?.time);
  if (boat) consider("fuel", departure + enduranceMs(boat, underWayMs));
  if (held) consider(held.limit, held.limitTime);
  // An ebb that is over before the boat is due at the bar is not on the way back.
  const dueAtBar = binding.limitTime - TURN_MARGIN_MS - harborMs;
  const [ebb] = barEbbs(port, tides, { start: dueAtBar, end: binding.limitTime });
  // Where another limit has already ruled the day out, that is the one to name.
  if (binding.limitTime > departure + underWayMs + TURN_MARGIN_MS) consider("ebb", ebb?.start);
  return binding;
}
