import type { Port } from "../../chart";
import { extremesIn, LONGEST_EBB_MS, type TideTable } from "../../conditions/tides";
import { distanceNm, isSamePoint } from "../../geo";
import type { TripPlan } from "../../records/trip";
import type { TimingInputs } from "../../records/tripTiming";
import { DAY_MS, type Span, spanContains } from "../../time";
import { plannedSide } from "./ebbSide";
import { weatherOfHours } from "./routeWeather";
import type { Outing } from "./timetable";

/**
 * An outing as data that a trip can store. The forecast and tides reach past a span by the length
 * of an ebb, which the skipper may choose to wait out.
 */
export function toTimingInputs(outing: Outing, { start, end }: Span): TimingInputs {
  const { boat, tides, weather, approachesNm, hopsNm, ebbSide } = outing;
  const latest = end + LONGEST_EBB_MS;
  return {
    boat,
    tides: tides && trimTides(tides, { start, end: latest }),
    hours: weather({ start, end: latest }),
    approachesNm,
    hopsNm,
    ...(ebbSide && { ebbSide }),
  };
}

/** The outing that a plan was last timed for, as far as the plan records it. */
export function readOuting(plan: TripPlan, port: Port): Outing {
  const { hours, ebbSide, ...inputs } = plan.timingInputs ?? inferTimingInputs(plan);
  const planned = plannedSide(plan);
  // A choice that the times no longer follow has lapsed, and does not come back unasked.
  const choice = ebbSide && ebbSide === planned.ebbSide && planned;
  return { ...inputs, ...choice, port, weather: weatherOfHours(hours) };
}

/**
 * Recovers timing inputs for a plan that stores none, from its distances and the worst hour of each
 * run.
 */
function inferTimingInputs(plan: TripPlan): TimingInputs {
  const { stops, runOut, runHome } = plan;
  const [outNm, ...hopsNm] = measureStagesNm(plan);
  const homeNm = outNm + runHome.distanceNm - runOut.distanceNm;
  return {
    boat: null,
    tides: null,
    hours: [runOut, runHome].flatMap(({ worstHour }) => worstHour ?? []),
    // The times depend only on the first approach and the longest.
    approachesNm: stops.map((_, index) => (index === 0 ? outNm : homeNm)),
    hopsNm,
  };
}

/**
 * The distance along the route to each stop, from the stop before it or from the harbor entrance.
 */
function measureStagesNm({ route, stops }: TripPlan): number[] {
  const stages = [0];
  route.forEach((point, index) => {
    stages[stages.length - 1] += distanceNm(route[index - 1] ?? point, point);
    const stop = stops.at(stages.length - 1);
    if (isSamePoint(point, stop)) stages.push(0);
  });
  return stages.slice(0, stops.length);
}

/** The part of a tide table that answers for a span. */
export function trimTides(tides: TideTable, { start, end }: Span): TideTable {
  const around = { start: start - DAY_MS, end: end + DAY_MS };
  const { curve, currents } = tides;
  const trimmed = { ...tides, extremes: extremesIn(tides, around) };
  if (currents) {
    const events = currents.events.filter(({ time }) => spanContains(around, time));
    trimmed.currents = { ...currents, events };
  }
  if (!curve) return trimmed;
  const { stepMs } = curve;
  const first = Math.max(0, Math.floor((start - curve.start) / stepMs));
  const heightsM = curve.heightsM.slice(first, first + Math.ceil((end - start) / stepMs) + 2);
  return { ...trimmed, curve: { start: curve.start + first * stepMs, stepMs, heightsM } };
}
