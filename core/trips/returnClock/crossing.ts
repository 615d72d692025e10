import { tideAt } from "../../conditions/tides";
import { fuelBurnedL, usableFuelL } from "../../records/boat";
import type { ForecastHour } from "../../records/tripTiming";
import { MINUTE_MS, spanContains } from "../../time";
import { barEbbs, runningMs } from "../planner/harbor";
import { firstHourPastLimits, weatherAlong, worstHour } from "../planner/routeWeather";
import { dockRunMs } from "../planner/turnForHome";
import { findWayIn, type Harbor } from "./harbors";
import { type ClockInputs, fuelToday, homeSpeedKt, lacksTides, unseenNm } from "./turnTime";

/** How long a boat is on the bar. An ebb that starts within this time catches it there. */
const CROSSING_MS = 15 * MINUTE_MS;
const STREAMS = { rising: "flood", falling: "ebb", slack: "slack" } as const;

/** The state of a harbor's entrance at a time. */
export interface Crossing {
  time: number;
  /** Null with no tide table. */
  tide: "flood" | "ebb" | "slack" | null;
  isDark: boolean;
}

/** The run to a harbor for a boat that leaves now. */
export interface RunIn {
  harbor: Harbor;
  /** By water, from the last fix to the entrance. */
  distanceNm: number;
  crossing: Crossing;
  atDock: number;
  worstHour: ForecastHour | null;
  /** Whether that hour is past the boat's limits. */
  isRough: boolean;
  /** The fuel to the dock, and how far into the tank that goes. Null with no boat. */
  fuel: { neededL: number; reach: "enough" | "reserve" | "short" } | null;
}

const ebbAt = ({ port, tides }: Harbor, time: number) =>
  barEbbs(port, tides, { start: time, end: time + CROSSING_MS }).find(({ end }) => end > time);

export function crossingAt(harbor: Harbor, time: number): Crossing {
  const phase = harbor.tides && tideAt({ ...harbor.tides, curve: null }, time)?.phase;
  return {
    time,
    tide: ebbAt(harbor, time) ? "ebb" : phase ? STREAMS[phase] : null,
    isDark: !harbor.daylights.some((light) => spanContains(light, time)),
  };
}

/** The first time from `earliest` on with no ebb on the bar. Null where the tides are not known. */
export function findChance(harbor: Harbor, earliest: number): Crossing | null {
  if (lacksTides(harbor, earliest)) return null;
  const ebb = ebbAt(harbor, earliest);
  if (!ebb) return crossingAt(harbor, earliest);
  return findChance(harbor, Math.ceil(ebb.end / MINUTE_MS) * MINUTE_MS);
}

/** As `findChance`, by daylight. */
export function findDaylightChance(harbor: Harbor, earliest: number): Crossing | null {
  const chance = findChance(harbor, earliest);
  if (!chance?.isDark) return chance;
  const light = harbor.daylights.find(({ start }) => start > chance.time);
  return light ? findDaylightChance(harbor, light.start) : null;
}

/** Works out the run to a harbor, which is the voyage's own unless another is given. */
export function planRunIn(inputs: ClockInputs, harbor = inputs.harbor): RunIn {
  const { voyage, forecast, handling, now } = inputs;
  const { points, distanceNm } = findWayIn(harbor.port, voyage.fix);
  const nm = distanceNm + unseenNm(inputs);
  const speedKt = homeSpeedKt(inputs);
  const atDock = now + dockRunMs(harbor.port, nm, speedKt);
  // A route is sampled from the start of each leg, so the entrance needs a leg of its own.
  const weather = weatherAlong(forecast.sampler, [...points, harbor.port.entrance]);
  const worst = worstHour(weather, { start: now, end: atDock }, handling);
  return {
    harbor,
    distanceNm,
    crossing: crossingAt(harbor, now + runningMs(nm, speedKt)),
    atDock,
    worstHour: worst,
    isRough: worst !== null && firstHourPastLimits([worst], handling) !== undefined,
    fuel: fuelForRun(inputs, atDock - now),
  };
}

/** The fuel for a run, and for a wait at trolling speed. */
export function fuelForRun(inputs: ClockInputs, runMs: number, waitMs = 0): RunIn["fuel"] {
  const fuel = fuelToday(inputs);
  if (!fuel) return null;
  const neededL = fuelBurnedL(fuel, runMs, waitMs);
  const afterL = fuel.leftL - neededL;
  if (afterL < 0) return { neededL, reach: "short" };
  return { neededL, reach: afterL < fuel.tankL - usableFuelL(fuel) ? "reserve" : "enough" };
}
