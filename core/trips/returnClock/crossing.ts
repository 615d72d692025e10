import { head } from "es-toolkit/array";
import { tidalCurrentAt, tideAt } from "../../conditions/tides";
import { fuelBurnedL, usableFuelL } from "../../records/boat";
import type { ForecastHour } from "../../records/tripTiming";
import { MINUTE_MS, spanContains } from "../../time";
import { runningMs, spansToAvoid } from "../planner/harbor";
import { firstHourPastLimits, weatherAlong, worstHour } from "../planner/routeWeather";
import { dockRunMs } from "../planner/turnForHome";
import { findWayIn, type Harbor } from "./harbors";
import {
  barAhead,
  type ClockInputs,
  fuelToday,
  homeSpeedKt,
  lacksTides,
  unseenNm,
} from "./turnTime";

/** How long a boat is on the bar. An ebb that starts within this time catches it there. */
const CROSSING_MS = 15 * MINUTE_MS;
/** The speed under which the water counts as slack. */
const SLACK_KT = 0.3;
const STREAMS = { rising: "flood", falling: "ebb", slack: "slack" } as const;

/** The state of a harbor's entrance at a time. */
export interface Crossing {
  time: number;
  /** Null with no tide table. */
  tide: "flood" | "ebb" | "slack" | null;
  /** The speed of an ebb, where a station predicts it. */
  ebbKt: number | null;
  /** Whether it falls in the part of an ebb to avoid. */
  isAvoided: boolean;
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

const avoidedAt = (inputs: ClockInputs, time: number) =>
  head(spansToAvoid(barAhead(inputs), { start: time, end: time + CROSSING_MS }));

export function crossingAt(inputs: ClockInputs, time: number): Crossing {
  const { tide, ebbKt } = streamAt(inputs.harbor, time);
  const isAvoided = avoidedAt(inputs, time) !== undefined;
  return {
    time,
    tide: isAvoided ? "ebb" : tide,
    ebbKt,
    isAvoided,
    isDark: !inputs.harbor.daylights.some((light) => spanContains(light, time)),
  };
}

function streamAt({ tides }: Harbor, time: number): Pick<Crossing, "tide" | "ebbKt"> {
  const knots = tides?.currents ? tidalCurrentAt(tides.currents, time) : null;
  if (knots === null) {
    const phase = tides && tideAt({ ...tides, curve: null }, time)?.phase;
    return { tide: phase ? STREAMS[phase] : null, ebbKt: null };
  }
  if (knots <= -SLACK_KT) return { tide: "ebb", ebbKt: -knots };
  return { tide: knots < SLACK_KT ? "slack" : "flood", ebbKt: null };
}

/** The first time from `earliest` on with no ebb to avoid. Null where the tides are not known. */
export function findChance(inputs: ClockInputs, earliest: number): Crossing | null {
  if (lacksTides(inputs, earliest)) return null;
  const ebb = avoidedAt(inputs, earliest);
  if (!ebb) return crossingAt(inputs, earliest);
  return findChance(inputs, Math.ceil(ebb.end / MINUTE_MS) * MINUTE_MS);
}

/** As `findChance`, by daylight. */
export function findDaylightChance(inputs: ClockInputs, earliest: number): Crossing | null {
  const chance = findChance(inputs, earliest);
  if (!chance?.isDark) return chance;
  const light = inputs.harbor.daylights.find(({ start }) => start > chance.time);
  return light ? findDaylightChance(inputs, light.start) : null;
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
    crossing: crossingAt({ ...inputs, harbor }, now + runningMs(nm, speedKt)),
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
