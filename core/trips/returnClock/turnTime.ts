import { ebbBasis, longestEbbMs } from "../../conditions/tides";
import { distanceNm, type LatLon } from "../../geo";
import { enduranceMs, type FuelSystem, type Handling } from "../../records/boat";
import { HOUR_MS, MINUTE_MS, type Span } from "../../time";
import { chosenSideOf } from "../planner/ebbSide";
import { harborLeg, runningMs, wouldAvoidEbb } from "../planner/harbor";
import { firstHourPastLimits } from "../planner/routeWeather";
import {
  dockRunMs,
  earliestLimit,
  findEbbLimit,
  findLastEbb,
  type Limit,
  TURN_MARGIN_MS,
} from "../planner/turnForHome";
import type { Way } from "../routing";
import type { AreaForecast } from "./areaForecast";
import { findWayIn, type Harbor } from "./harbors";
import { fuelAboardL, type Voyage } from "./voyage";

/** The age from which a fix no longer says where the boat is. */
const STALE_FIX_MS = 1.5 * MINUTE_MS;

/** One of the planner's limits, or one that stands in for missing data. */
export interface ClockLimit {
  limit: Limit["limit"] | "forecastEnd" | "unknownEbb";
  limitTime: number;
}

/** All that the return clock is worked out from. */
export interface ClockInputs {
  voyage: Voyage;
  harbor: Harbor;
  forecast: AreaForecast;
  /** The boat as entered, before today's speed is applied. */
  handling: Handling;
  fuel: FuelSystem | null;
  now: number;
}

/** The latest time to start home, and the limit that sets it. */
export interface Turn extends ClockLimit {
  time: number;
  /** Every limit of the day, earliest first. */
  limits: ClockLimit[];
  /** The day's last time to keep off the bar, if it has one. */
  lastEbb: Span | null;
}

/** The way home from a point, with the limits that do not depend on when the boat is there. */
export interface Outlook {
  way: Way;
  sunset: number;
  weatherLimit: Voyage["heldLimit"];
  forecastCover: "whole" | "partial" | "none";
}

export function homeSpeedKt({ voyage, handling }: ClockInputs): number {
  return voyage.todayKt ?? handling.cruiseKt;
}

/** The fastest that the boat may be running while nothing is known of it. */
export function topSpeedKt(inputs: ClockInputs): number {
  return Math.max(inputs.handling.cruiseKt, homeSpeedKt(inputs), inputs.voyage.speedKt);
}

/** How far the boat may have run since a stale fix. All of it is taken to lead away from home. */
export function unseenNm(inputs: ClockInputs): number {
  const ageMs = inputs.now - inputs.voyage.fix.time;
  return ageMs < STALE_FIX_MS ? 0 : (topSpeedKt(inputs) * ageMs) / HOUR_MS;
}

/**
 * The tank and burn at today's speed, with the fuel that is left. Going slower saves nothing by the
 * hour, since it is the sea that slows the boat, and going faster saves nothing by the mile.
 */
export function fuelToday(inputs: ClockInputs): (FuelSystem & { leftL: number }) | null {
  const { fuel, voyage, handling } = inputs;
  if (!fuel) return null;
  const unseenL = (unseenNm(inputs) / handling.cruiseKt) * fuel.cruiseLPerHour;
  return {
    tankL: fuel.tankL,
    trollLPerHour: fuel.trollLPerHour,
    cruiseLPerHour: fuel.cruiseLPerHour * Math.max(1, homeSpeedKt(inputs) / handling.cruiseKt),
    leftL: Math.max(0, fuelAboardL(voyage, fuel, handling.cruiseKt) - unseenL),
  };
}

/** The sunset to be in by. One that was missed stands through the night, until first light. */
function findSunset({ harbor: { daylights }, voyage, now }: ClockInputs): number {
  const begun = daylights.filter(({ start }) => start <= now);
  const from = Math.max(voyage.departure + TURN_MARGIN_MS, begun[begun.length - 1]?.start ?? 0);
  return daylights.find(({ end }) => end > from)?.end ?? now;
}

export function outlookFrom(inputs: ClockInputs, point: LatLon): Outlook {
  const way = findWayIn(inputs.harbor.port, point);
  const sunset = findSunset(inputs);
  return { way, sunset, ...surveyForecast(inputs, way, sunset) };
}

function surveyForecast(
  inputs: ClockInputs,
  way: Way,
  until: number,
): Pick<Outlook, "weatherLimit" | "forecastCover"> {
  const { forecast, handling, harbor, voyage, now } = inputs;
  const hours = forecast.along(way.points, { start: now, end: Math.max(now, until) });
  const rough = firstHourPastLimits(hours, handling);
  // No model has the waves of inside waters, so a limit that the wind set does not wait for them.
  const isInside = harbor.port.waters !== "ocean";
  const gapAt = hours.findIndex(({ hasWind, hasSeas }) => !hasWind || !(hasSeas || isInside));
  const isWhole = hours.every(({ hasWind, hasSeas }) => hasWind && hasSeas);

  const limits: NonNullable<Outlook["weatherLimit"]>[] = [];
  const isBySeas = (rough?.waveHeight ?? 0) > handling.seaLimitM;
  if (rough) limits.push({ limit: "weather", limitTime: rough.time, isBySeas });
  if (gapAt > 0) limits.push({ limit: "forecastEnd", limitTime: hours[gapAt - 1].time });
  const held = voyage.heldLimit;
  const isUnchecked = held?.isBySeas ? !isWhole : gapAt >= 0;
  if (held && (isUnchecked || unseenNm(inputs) > 0)) limits.push(held);
  const isBlank = hours.every((hour) => hour.windSpeed === null && hour.waveHeight === null);
  return {
    weatherLimit: limits.length > 0 ? earliestLimit(limits) : null,
    forecastCover: isWhole ? "whole" : isBlank ? "none" : "partial",
  };
}

/** Whether the harbor has a bar whose ebbs in the hours before a time are not known. */
export function lacksTides({ harbor: { port, tides }, now }: ClockInputs, time: number): boolean {
  // A trip's table may not reach back over a day-long ebb, and what is past limits nothing.
  const start = Math.max(Math.min(now, time), time - longestEbbMs(port));
  return port.hasBar && !ebbBasis(tides, { start, end: time });
}

/** The bar of the harbor that the boat is bound for, with today's speed. */
export function barAhead(inputs: ClockInputs) {
  const { port, tides } = inputs.harbor;
  const handling = { ...inputs.handling, cruiseKt: homeSpeedKt(inputs) };
  return { port, tides, handling, weather: (span: Span) => inputs.forecast.seasOff(port)(span) };
}

/** The turn for a boat that first runs `runNm`, and then has `homeNm` to the harbor entrance. */
export function findTurn(
  inputs: ClockInputs,
  outlook: Outlook,
  runNm: number,
  homeNm: number,
): Turn {
  const { harbor, now } = inputs;
  const { port } = harbor;
  const cruiseKt = homeSpeedKt(inputs);
  const homeMs = dockRunMs(port, homeNm, cruiseKt);
  const limits: ClockLimit[] = [{ limit: "sunset", limitTime: outlook.sunset }];
  if (outlook.weatherLimit) limits.push(outlook.weatherLimit);
  const fuel = fuelToday(inputs);
  if (fuel) {
    const lastsMs = enduranceMs(fuel, runningMs(runNm, cruiseKt) + homeMs, fuel.tankL - fuel.leftL);
    limits.push({ limit: "fuel", limitTime: now + lastsMs });
  }

  const first = earliestLimit(limits).limitTime;
  const bar = barAhead(inputs);
  const last = findLastEbb(bar, { start: now, end: first });
  const lastEbb = last && last.avoid;
  const ebbSide = lastEbb && chosenSideOf(lastEbb, inputs.voyage);
  if (last && ebbSide === "after" && last.waitEnd > first) {
    const firm = limits.filter(({ limit }) => limit !== "sunset");
    const { weatherLimit } = surveyForecast(inputs, outlook.way, last.waitEnd);
    if ([...firm, weatherLimit].every((limit) => !limit || limit.limitTime >= last.waitEnd)) {
      const eases = { limit: "ebbEnd", limitTime: last.avoid.end } as const;
      const time = eases.limitTime - runningMs(homeNm, cruiseKt);
      return { ...eases, time, limits: [eases, ...firm], lastEbb };
    }
  }
  if (lacksTides(inputs, first)) {
    // The worst that a table could show is an ebb that is just ending as the boat reaches the bar.
    const dueAtBar = first - TURN_MARGIN_MS - harborLeg(port, cruiseKt).ms;
    const worst = { start: dueAtBar - longestEbbMs(port), end: dueAtBar };
    if (wouldAvoidEbb(bar, worst)) limits.push({ limit: "unknownEbb", limitTime: worst.start });
  } else if (last && (ebbSide === "before" || last.waitEnd > first)) {
    const { start } = last.avoid;
    limits.push(findEbbLimit(start, bar) ?? { limit: "ebb", limitTime: start });
  }
  limits.sort((a, b) => a.limitTime - b.limitTime);
  const time = Math.floor((limits[0].limitTime - TURN_MARGIN_MS - homeMs) / MINUTE_MS) * MINUTE_MS;
  return { ...limits[0], time, limits, lastEbb };
}

export interface TurnFromPoint extends Turn {
  /** When the boat would get there, if it went now. */
  arrival: number;
  /** Whether it would get there after the time to turn from there. */
  isPastReturn: boolean;
}

/**
 * Creates the function that tells what running to a point now would make of the turn for home. It
 * is cheap to call for many points.
 */
export function createTurnFrom(inputs: ClockInputs): (point: LatLon) => TurnFromPoint {
  const { voyage, harbor, now } = inputs;
  const hereNm = findWayIn(harbor.port, voyage.fix).distanceNm;
  return (point) => {
    const outlook = outlookFrom(inputs, point);
    const homeNm = outlook.way.distanceNm;
    const byWaterNm = Math.max(distanceNm(voyage.fix, point), Math.abs(homeNm - hereNm));
    const runNm = byWaterNm + unseenNm(inputs);
    const turn = findTurn(inputs, outlook, runNm, homeNm);
    const arrival = now + runningMs(runNm, homeSpeedKt(inputs));
    return { ...turn, arrival, isPastReturn: arrival > turn.time };
  };
}
