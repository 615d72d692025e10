import { uniq } from "es-toolkit/array";
import { type Caution, missingDataCaution } from "../../conditions";
import { formatMeasure, METERS_PER_FOOT, type Units } from "../../format/units";
import { usableFuelL } from "../../records/boat";
import type { TripPlan } from "../../records/trip";
import { formatClock, formatSpan, localDay } from "../../time";
import { barEbbs, comingLight, hasBar } from "./harbor";
import { firstHourPastLimits } from "./routeWeather";
import type { Outing } from "./timetable";
import { exposedSpan } from "./turnForHome";
import { describeWeather, formatTripTime, listOf } from "./wording";

export interface TimedPlan {
  plan: Omit<TripPlan, "cautions">;
  outing: Pick<Outing, "port" | "boat" | "tides" | "weather">;
  units: Units;
}

/**
 * The words that each timing caution's lead ends with. A stored caution has no id, so these
 * identify it.
 */
const LEADS = {
  length: "Bar restrictions go by length.",
  limits: "The forecast passes your boat’s limits",
  fuel: "Not enough fuel.",
  dark: "in the dark.",
  midnight: "This trip runs past midnight.",
};
const ON_THE_EBB = "on the ebb";
const NO_TIDES = missingDataCaution(
  "Tides",
  "The time to turn for home does not allow for the ebb.",
);

export const caution = (lead: string, text: string): Caution[] => [
  { level: "caution", lead, text },
];

/** The cautions that follow from the boat and the timetable. */
export function timingCautions(timed: TimedPlan): Caution[] {
  return [boatLimits, fuel, ebbs, missingTides, darkness, pastMidnight].flatMap((check) =>
    check(timed),
  );
}

/** A plan's cautions with those of a new timetable. Without tides, those of the ebb stay as they were. */
export function replaceTimingCautions(cautions: readonly Caution[], timed: TimedPlan): Caution[] {
  const endings = Object.values(LEADS);
  if (timed.outing.tides) endings.push(ON_THE_EBB, NO_TIDES.lead);
  const isReplaced = ({ lead }: Caution) => endings.some((ending) => lead.endsWith(ending));
  return [
    ...cautions.filter((earlier) => !isReplaced(earlier)),
    ...boatLengthCautions(cautions, timed),
    ...timingCautions(timed).filter(isReplaced),
  ];
}

/**
 * Tells the skipper to compare the boat's length with a bar restriction. The Coast Guard words
 * those freely, so code cannot.
 */
export function boatLengthCautions(
  official: readonly Caution[],
  { outing: { boat } }: TimedPlan,
): Caution[] {
  if (!boat || !official.some(({ issued }) => issued?.by === "coastGuard")) return [];
  const feet = Math.round(boat.lengthM / METERS_PER_FOOT);
  return caution(LEADS.length, `Your boat is ${feet} ft.`);
}

function boatLimits({ plan, outing: { port, boat, weather }, units }: TimedPlan): Caution[] {
  const rough = boat && firstHourPastLimits(weather(exposedSpan(plan, port)), boat);
  if (!rough) return [];
  const text = `at ${formatTripTime(plan, rough.time)}: ${describeWeather(rough, units)}.`;
  return caution(LEADS.limits, text);
}

function fuel({ plan: { fuelL }, outing: { boat }, units }: TimedPlan): Caution[] {
  if (!boat || fuelL === null || fuelL <= usableFuelL(boat)) return [];
  const [needed, usable] = [fuelL, usableFuelL(boat)].map((l) => formatMeasure("fuelL", l, units));
  return caution(
    LEADS.fuel,
    `The running alone takes ${needed}, and you have ${usable} above the reserve.`,
  );
}

function ebbs({ plan: { runOut, runHome }, outing: { port, tides } }: TimedPlan): Caution[] {
  const [out, home] = [runOut.crossing.time, runHome.crossing.time];
  const spans = barEbbs(port, tides, { start: out, end: home });
  const leads = spans.map(({ start, end }) => {
    const ways = [start <= out && "outbound", end >= home && "inbound"].filter(Boolean);
    return ways.length > 0
      ? `You cross the bar ${ways.join(" and ")}`
      : "Coming home early could put you";
  });
  return uniq(leads).flatMap((lead) => {
    const when = spans
      .filter((_, index) => leads[index] === lead)
      .map((ebb) => formatSpan(ebb, port.timeZone));
    return caution(
      `${lead} ${ON_THE_EBB}`,
      `(${listOf(when, "and")}, estimated from tide heights).`,
    );
  });
}

function missingTides({ plan: { runOut, runHome }, outing: { port } }: TimedPlan): Caution[] {
  return !hasBar(port) || (runOut.crossing.tide && runHome.crossing.tide) ? [] : [NO_TIDES];
}

function darkness({ plan: { runOut, runHome }, outing: { port } }: TimedPlan): Caution[] {
  const actions = hasBar(port) ? ["cross the bar", "cross the bar inbound"] : ["leave", "return"];
  return [runOut, runHome].flatMap(({ crossing }, index) => {
    const firstLight = comingLight(port, crossing.time).start;
    if (crossing.time >= firstLight) return [];
    return caution(
      `You ${actions[index]} ${LEADS.dark}`,
      `First light is at ${formatClock(firstLight, port.timeZone)}.`,
    );
  });
}

function pastMidnight({ plan, outing: { port } }: TimedPlan): Caution[] {
  const { departure, runHome } = plan;
  if (runHome.end < localDay(departure, port.timeZone).end) return [];
  return caution(LEADS.midnight, `You are due back ${formatTripTime(plan, runHome.end)}.`);
}
