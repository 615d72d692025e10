import { groupBy } from "es-toolkit/array";
import {
  type Caution,
  type CautionKind,
  isOfKind,
  judgeRestriction,
  missingDataCaution,
} from "../../conditions";
import { type Ebb, ebbBasis } from "../../conditions/tides";
import { formatMeasure, type Units } from "../../format/units";
import { usableFuelL } from "../../records/boat";
import type { Trip, TripPlan } from "../../records/trip";
import { formatClock, formatSpan, localDay, spanContains } from "../../time";
import { phraseCrossing } from "./barNames";
import { barEbbs, comingLight, runningMs, spansToAvoid } from "./harbor";
import { ESTIMATED_FROM_HEIGHTS } from "./limitWording";
import { firstHourPastLimits } from "./routeWeather";
import { barOf, type Outing } from "./timetable";
import { exposedSpan } from "./turnForHome";
import { describeWeather, formatTripTime } from "./wording";

export interface TimedPlan {
  plan: Omit<TripPlan, "cautions"> & Pick<Trip, "checkedAt">;
  outing: Pick<Outing, "port" | "boat" | "tides" | "weather" | "approachesNm">;
  units: Units;
}

const BOAT_KINDS = ["boatLength", "boatLimits", "fuel", "darkness", "pastMidnight"] as const;
const TIDE_KINDS = ["outboundEbb", "earlyAtBar", "ebb", "weakEbb", "noTides"] as const;
const NO_TIDES: Caution = {
  ...missingDataCaution("Tides", "The time to turn for home does not allow for the ebb."),
  kind: "noTides",
};

export const caution = (kind: CautionKind, lead: string, text: string): Caution[] => [
  { kind, level: "caution", lead, text },
];

/** The cautions that follow from the boat and the timetable. */
export function timingCautions(timed: TimedPlan): Caution[] {
  return [boatLimits, fuel, ebbs, earlyAtBar, missingTides, darkness, pastMidnight].flatMap(
    (check) => check(timed),
  );
}

/** A plan's cautions with those of a new timetable. Without tides, those of the ebb stay as they were. */
export function replaceTimingCautions(cautions: readonly Caution[], timed: TimedPlan): Caution[] {
  const isReplaced = isOfKind(...BOAT_KINDS, ...(timed.outing.tides ? TIDE_KINDS : []));
  return [
    ...cautions.filter((earlier) => !isReplaced(earlier)),
    ...boatLengthCautions(cautions, timed),
    ...timingCautions(timed).filter(isReplaced),
  ];
}

/** Sets a bar restriction against the boat's length. */
export function boatLengthCautions(
  official: readonly Caution[],
  { outing: { boat } }: TimedPlan,
): Caution[] {
  const restriction = official.find(({ issued }) => issued?.by === "coastGuard");
  if (!boat || !restriction) return [];
  const { lead, text } = judgeRestriction(restriction.restrictions ?? "", boat.lengthM);
  return caution("boatLength", "Bar restrictions go by length.", `${lead} ${text}`);
}

function boatLimits({ plan, outing: { port, boat, weather }, units }: TimedPlan): Caution[] {
  const rough = boat && firstHourPastLimits(weather(exposedSpan(plan, port)), boat);
  if (!rough) return [];
  const text = `at ${formatTripTime(plan, rough.time)}: ${describeWeather(rough, units)}.`;
  return caution("boatLimits", "The forecast passes your boat’s limits", text);
}

function fuel({ plan: { fuelL }, outing: { boat }, units }: TimedPlan): Caution[] {
  if (!boat || fuelL === null || fuelL <= usableFuelL(boat)) return [];
  const [needed, usable] = [fuelL, usableFuelL(boat)].map((l) => formatMeasure("fuelL", l, units));
  return caution(
    "fuel",
    "Not enough fuel.",
    `The running alone takes ${needed}, and you have ${usable} above the reserve.`,
  );
}

/** A caution for every ebb that the boat crosses on, or would if it came home early, however weak. */
function ebbs({ plan: { runOut, runHome, checkedAt = 0 }, outing }: TimedPlan): Caution[] {
  const [out, home] = [runOut.crossing.time, runHome.crossing.time];
  const met = barEbbs(barOf(outing, runOut.start), { start: out, end: home });
  const cross = phraseCrossing(outing.port);
  // A check after the crossing has no seas for it, and so takes the whole ebb as one to avoid.
  const barsWayOut = ({ avoid }: Ebb) => avoid && spanContains(avoid, out) && checkedAt < out;
  const byLead = groupBy(met, (ebb) => {
    if (barsWayOut(ebb)) return `You ${cross} outbound in the ebb to avoid`;
    const ways = [ebb.start <= out && "outbound", ebb.end > home && "inbound"].filter(Boolean);
    return ways.length > 0
      ? `You ${cross} ${ways.join(" and ")} on the ebb`
      : "Coming home early could put you on the ebb";
  });
  return Object.entries(byLead).flatMap(([lead, alike]) => {
    const isWeak = alike.every(({ peak, avoid }) => peak && !avoid);
    const kind = alike.some(barsWayOut) ? "outboundEbb" : isWeak ? "weakEbb" : "ebb";
    const described = alike.map((ebb) => describeEbb(ebb, outing.port.timeZone));
    return caution(kind, lead, `(${described.join("; and ")}).`);
  });
}

/** Describes an ebb as "11:10–17:40, up to 3.4 kt; avoid 12:30–16:20". */
function describeEbb({ peak, avoid, ...ebb }: Ebb, zone: string): string {
  const when = formatSpan(ebb, zone);
  if (!peak) return `${when}, ${ESTIMATED_FROM_HEIGHTS}`;
  const strength = `${when}, up to ${peak.speedKt.toFixed(1)} kt`;
  if (!avoid) return strength;
  const part = formatSpan(avoid, zone);
  return `${strength}; avoid ${part === when ? "all of it" : part}`;
}

/** The turn is reckoned from the farthest stop. From the nearest, it can beat the end of an ebb. */
function earlyAtBar({ plan, outing }: TimedPlan): Caution[] {
  const { approachesNm } = outing;
  const nearestNm = Math.min(...approachesNm);
  const runMs = runningMs(nearestNm, plan.cruiseKt);
  const atBar = plan.turnForHome.time + runMs;
  const [ebb] = spansToAvoid(barOf(outing, plan.departure), { start: atBar, end: atBar + 1 });
  if (!ebb || plan.fishingMs === 0) return [];
  const stop = approachesNm.indexOf(nearestNm) + 1;
  const [turn, eases] = [ebb.end - runMs, ebb.end].map((time) => formatTripTime(plan, time));
  const text = `Any sooner meets the ebb, which eases at ${eases}.`;
  return caution("earlyAtBar", `From stop ${stop}, turn at ${turn}.`, text);
}

function missingTides({ plan: { runOut, runHome }, outing }: TimedPlan): Caution[] {
  const crossings = { start: runOut.crossing.time, end: runHome.crossing.time };
  return !outing.port.hasBar || ebbBasis(outing.tides, crossings) ? [] : [NO_TIDES];
}

function darkness({ plan: { runOut, runHome }, outing: { port } }: TimedPlan): Caution[] {
  const cross = phraseCrossing(port);
  const actions = port.hasBar ? [cross, `${cross} inbound`] : ["leave", "return"];
  return [runOut, runHome].flatMap(({ crossing }, index) => {
    const firstLight = comingLight(port, crossing.time).start;
    if (crossing.time >= firstLight) return [];
    return caution(
      "darkness",
      `You ${actions[index]} in the dark.`,
      `First light is at ${formatClock(firstLight, port.timeZone)}.`,
    );
  });
}

function pastMidnight({ plan, outing: { port } }: TimedPlan): Caution[] {
  const { departure, runHome } = plan;
  if (runHome.end < localDay(departure, port.timeZone).end) return [];
  return caution(
    "pastMidnight",
    "This trip runs past midnight.",
    `You are due back ${formatTripTime(plan, runHome.end)}.`,
  );
}
