import { sum } from "es-toolkit/math";
import type { Port } from "../../chart";
import { tideAt } from "../../conditions/tides";
import { ASSUMED_HANDLING, enduranceMs, fuelBurnedL } from "../../records/boat";
import type { TripPlan } from "../../records/trip";
import type { ForecastHour, Run, TimingInputs } from "../../records/tripTiming";
import type { Span } from "../../time";
import { harborLeg, runningMs } from "./harbor";
import { type RouteWeather, worstHour } from "./routeWeather";
import { dockRunMs, findTurnForHome, type Limit } from "./turnForHome";

/** Everything that a trip's times depend on, except the departure. */
export interface Outing extends Omit<TimingInputs, "hours"> {
  port: Port;
  weather: RouteWeather<ForecastHour>;
}

export interface Timetable extends Pick<
  TripPlan,
  "departure" | "cruiseKt" | "fuelL" | "runOut" | "runHome" | "turnForHome" | "fishingMs"
> {
  arrivals: number[];
}

/** Every time and the fuel of a trip. `held` is a limit from earlier data that still applies. */
export function timetableFor(outing: Outing, departure: number, held?: Limit): Timetable {
  const { port, boat, tides, weather, approachesNm, hopsNm } = outing;
  const handling = boat ?? ASSUMED_HANDLING;
  const { cruiseKt } = handling;
  const harbor = harborLeg(port, cruiseKt);
  // Home is reckoned from the farthest stop, so that the time holds wherever the fish are biting.
  const [outNm, homeNm] = [approachesNm[0], Math.max(...approachesNm)];
  const [outMs, homeMs] = [outNm, homeNm].map((nm) => dockRunMs(port, nm, cruiseKt));
  const hopsMs = hopsNm.map((nm) => runningMs(nm, cruiseKt));
  // Passing every stop takes at least as long as running straight to the farthest.
  const outwardMs = Math.max(outMs + sum(hopsMs), homeMs);
  const underWayMs = outwardMs + homeMs;

  const otherLimits: Limit[] = held ? [held] : [];
  if (boat)
    otherLimits.push({ limit: "fuel", limitTime: departure + enduranceMs(boat, underWayMs) });
  const wayHome = { port, handling, tides, weather, departure, distanceNm: homeNm, otherLimits };
  const turnForHome = findTurnForHome(wayHome);
  const fishingMs = Math.max(0, turnForHome.time - departure - outwardMs);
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
    turnForHome,
    runOut: run({ start: departure, end: departure + outMs }, outNm, departure + harbor.ms),
    runHome: run({ start: backAtDock - homeMs, end: backAtDock }, homeNm, backAtDock - harbor.ms),
    arrivals: approachesNm.map(
      (_, index) => departure + outMs + sum(hopsMs.slice(0, index)) + index * stayMs,
    ),
  };
}
