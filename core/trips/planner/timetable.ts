import { sum } from "es-toolkit/math";
import type { Port } from "../../chart";
import { tideAt } from "../../conditions/tides";
import { assumedHandling, enduranceMs, fuelBurnedL } from "../../records/boat";
import type { TripPlan } from "../../records/trip";
import type {
  ForecastHour,
  Homecoming,
  Run,
  TimingInputs,
  TurnForHome,
} from "../../records/tripTiming";
import type { Span } from "../../time";
import { type ChosenSide, chosenSideOf } from "./ebbSide";
import { harborLeg, runningMs } from "./harbor";
import { type RouteWeather, weatherSince, worstHour } from "./routeWeather";
import {
  dockRunMs,
  findTurnForHome,
  findTurnsAroundEbb,
  type Limit,
  tripDaylight,
  type WayHome,
} from "./turnForHome";

/** Everything that a trip's times depend on, except the departure. */
export interface Outing extends Omit<TimingInputs, "hours">, ChosenSide {
  port: Port;
  weather: RouteWeather<ForecastHour>;
}

export interface Timetable extends Pick<
  TripPlan,
  | "departure"
  | "cruiseKt"
  | "fuelL"
  | "runOut"
  | "runHome"
  | "turnForHome"
  | "fishingMs"
  | "ebbChoice"
> {
  arrivals: number[];
}

/** An outing's bar, as a boat that leaves at a time finds it. Seas before then count for nothing. */
export function barOf(outing: Pick<Outing, "port" | "tides" | "boat" | "weather">, departure = 0) {
  const { port, tides, boat, weather } = outing;
  return {
    port,
    tides,
    weather: weatherSince(weather, departure),
    handling: boat ?? assumedHandling(port),
  };
}

/** Every time and the fuel of a trip. `held` is a limit from earlier data that still applies. */
export function timetableFor(outing: Outing, departure: number, held?: Limit): Timetable {
  const { port, boat, tides, weather, approachesNm, hopsNm } = outing;
  const bar = barOf(outing, departure);
  const { handling } = bar;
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
  const wayHome = { ...bar, departure, distanceNm: homeNm, otherLimits };
  const sunset = tripDaylight(port, departure).end;
  function homecomingAfter({ time }: TurnForHome): Homecoming {
    const fishingMs = Math.max(0, time - departure - outwardMs);
    const dockTime = departure + underWayMs + fishingMs;
    const crossingTime = dockTime - harbor.ms;
    const fuelL = boat && fuelBurnedL(boat, underWayMs, fishingMs);
    const isDark = crossingTime > sunset;
    return { turnTime: time, crossingTime, dockTime, isDark, fishingMs, fuelL };
  }
  const { turnForHome, ebbChoice } = chooseTurn(wayHome, outing, homecomingAfter);
  const { fishingMs, fuelL, crossingTime, dockTime } = homecomingAfter(turnForHome);
  const stayMs = Math.floor(fishingMs / approachesNm.length);

  const run = (span: Span, nm: number, atBar: number): Run => ({
    ...span,
    distanceNm: harbor.nm + nm,
    worstHour: worstHour(weather, span, handling),
    crossing: { time: atBar, tide: tides && tideAt(tides, atBar) },
  });

  return {
    departure,
    cruiseKt,
    fishingMs,
    fuelL,
    turnForHome,
    ebbChoice,
    runOut: run({ start: departure, end: departure + outMs }, outNm, departure + harbor.ms),
    runHome: run({ start: dockTime - homeMs, end: dockTime }, homeNm, crossingTime),
    arrivals: approachesNm.map(
      (_, index) => departure + outMs + sum(hopsMs.slice(0, index)) + index * stayMs,
    ),
  };
}

/** The turn on the skipper's side of the ebb. A side is offered only if it leaves time to fish. */
function chooseTurn(
  way: WayHome,
  outing: Outing,
  homecomingAfter: (turn: TurnForHome) => Homecoming,
): Pick<Timetable, "turnForHome" | "ebbChoice"> {
  const turns = findTurnsAroundEbb(way, Math.min(...outing.approachesNm));
  if (!turns) return { turnForHome: findTurnForHome(way), ebbChoice: null };
  const { avoid, before, after } = turns;
  if (!after) {
    // With no day to be had before the ebb, a caution holds the boat at its nearest stop.
    const canFish = homecomingAfter(before).fishingMs > 0;
    return { turnForHome: canFish ? before : findTurnForHome(way), ebbChoice: null };
  }
  const sides = { before: homecomingAfter(before), after: homecomingAfter(after) };
  const isHeldBefore = way.otherLimits.some(({ limit }) => limit === "ebb");
  const usual = isHeldBefore || after.limit === "ebbEnd" ? "before" : "after";
  if (sides[usual === "before" ? "after" : "before"].fishingMs === 0)
    return { turnForHome: findTurnForHome(way), ebbChoice: null };
  const side = chosenSideOf(avoid, outing) ?? usual;
  return { turnForHome: { before, after }[side], ebbChoice: { avoid, side, ...sides } };
}
