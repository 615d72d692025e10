import { compact } from "es-toolkit/array";
import { upperFirst } from "es-toolkit/string";
import { CHECK_WEATHER } from "../../conditions";
import { formatRange } from "../../format/navigation";
import { formatMeasure, type Units } from "../../format/units";
import { formatDuration, MINUTE_MS } from "../../time";
import { adviseOnBar, barWord, phraseCrossing } from "../planner/barNames";
import { phraseLimit, turnWord } from "../planner/limitWording";
import { formatTripTime } from "../planner/wording";
import type { ReturnClock } from "./clock";
import type { Crossing, RunIn } from "./crossing";
import { crossingAfter } from "./ebbChoice";
import { type ClockInputs, type ClockLimit, homeSpeedKt, type Turn, unseenNm } from "./turnTime";

/** How near the point of return is before the card names it. */
const NEAR_RETURN_NM = 10;
/** How long the boat may go unwatched before the fuel count is called an estimate. */
const TRUSTED_UNWATCHED_MS = 30 * MINUTE_MS;

/** Each limit in a word or two, as the subject of a sentence. */
const LIMIT_NAMES: Record<ClockLimit["limit"], string> = {
  ebb: "the ebb",
  ebbEnd: "the ebb’s easing",
  sunset: "sunset",
  weather: "rough weather",
  fuel: "the fuel reserve",
  forecastEnd: "the forecast’s end",
  unknownEbb: "a possible ebb",
};
const TIDES = { flood: "on the flood", ebb: "on the ebb", slack: "near slack" };
const IN_EBB_TO_AVOID = "in the ebb to avoid";
const ROUGH = "weather past your limits";
const FUEL_REACH = { enough: "", reserve: ", into the reserve", short: ", more than is left" };

/** A time at the voyage's port: "14:00", or "Sun 14:00" on another day than today. */
export function formatClockTime({ now, harbor }: ClockInputs, time: number): string {
  return formatTripTime({ departure: now, originPortId: harbor.port.id }, time);
}

export function nameLimit({ limit }: ClockLimit): string {
  return upperFirst(LIMIT_NAMES[limit]);
}

/** Why the boat must turn, as a sentence. */
export function explainTurn({ inputs, turn, phase }: ReturnClock): string {
  const when = formatClockTime(inputs, turn.limitTime);
  const { name } = inputs.harbor.port;
  if (phase === "missed")
    return `Too late to reach ${name} before ${LIMIT_NAMES[turn.limit]} (${when}).`;
  const phrase = phraseClockLimit(inputs, turn, when);
  return turn.limit === "ebbEnd"
    ? `To ${phraseCrossing(inputs.harbor.port)} at ${name} after ${phrase}.`
    : `To be in at ${name} before ${phrase}.`;
}

function phraseClockLimit({ harbor }: ClockInputs, { limit, limitTime }: ClockLimit, when: string) {
  if (limit === "forecastEnd") return `the forecast aboard ends at ${when}`;
  if (limit === "unknownEbb") return `an ebb could start at ${when} (there is no tide table)`;
  return phraseLimit({ limit, limitTime }, when, harbor.tides);
}

/** A turn's time, as "by 12:40". */
export function formatTurnTime(inputs: ClockInputs, turn: Turn): string {
  return `${turnWord(turn)} ${formatClockTime(inputs, turn.time)}`;
}

/** Describes a turn as "Turn by 12:40 · bar 14:35 on the flood". */
export function describeWayHome(clock: ReturnClock, turn: Turn): string {
  const { inputs } = clock;
  const when = turn.time < inputs.now ? "now" : formatTurnTime(inputs, turn);
  return `Turn ${when} · ${barWord(inputs.harbor.port)} ${describeCrossing(inputs, crossingAfter(clock, turn))}`;
}

/** The caution for a turn that leads onto an ebb, however weak. */
export function describeEbbAtTurn(clock: ReturnClock): string | null {
  const { inputs, turn, phase } = clock;
  if (phase !== "open" || !inputs.harbor.port.hasBar) return null;
  const crossing = crossingAfter(clock, turn);
  if (crossing.tide !== "ebb") return null;
  return `That turn has you at the ${barWord(inputs.harbor.port)} at ${describeCrossing(inputs, crossing)}. Any ebb steepens the seas.`;
}

/** Describes a crossing as "12:31 on the flood" or "21:10 on the ebb (1.4 kt), in the dark". */
export function describeCrossing(
  inputs: ClockInputs,
  { time, tide, ebbKt, isAvoided, isDark }: Crossing,
): string {
  const speed = ebbKt === null ? "" : ` (${ebbKt.toFixed(1)} kt)`;
  const states = compact([
    tide && (isAvoided ? IN_EBB_TO_AVOID : TIDES[tide]) + speed,
    isDark && "in the dark",
  ]);
  return `${formatClockTime(inputs, time)} ${states.join(", ")}`.trim();
}

function describeFuel(fuel: RunIn["fuel"], units: Units): string | null {
  return fuel && formatMeasure("fuelL", fuel.neededL, units) + FUEL_REACH[fuel.reach];
}

/** Describes a run as "bar 12:31 on the flood · 38 gal". */
export function describeRunIn(inputs: ClockInputs, run: RunIn, units: Units): string {
  const { port } = run.harbor;
  return compact([
    `${barWord(port)} ${describeCrossing(inputs, run.crossing)}`,
    port.hasBar && !run.crossing.tide && "tide unknown",
    run.isRough && ROUGH,
    describeFuel(run.fuel, units),
  ]).join(" · ");
}

/** The next chance at the bar, for a boat that would meet the ebb or has missed its time. */
export function describeNextChance(clock: ReturnClock, units: Units): string | null {
  const { inputs, nextChance, leaveNow, phase } = clock;
  if (!inputs.harbor.port.hasBar) return null;
  if (!nextChance) return phase === "missed" ? adviseOnBar(inputs.harbor.port) : null;
  if (nextChance.time === leaveNow.crossing.time && phase !== "missed") return null;
  const fuel = nextChance.fuel?.reach !== "enough" && describeFuel(nextChance.fuel, units);
  return compact([
    `Next chance at the ${barWord(inputs.harbor.port)}: ${describeCrossing(inputs, nextChance)}`,
    nextChance.isRough && ROUGH,
    fuel,
  ]).join(" · ");
}

/** The next chance at the bar, for beside the run of a boat that leaves now, unless it is that run's. */
export function describeLaterChance(clock: ReturnClock, units: Units): string | null {
  const isSame = clock.nextChance?.time === clock.leaveNow.crossing.time;
  return isSame ? null : describeNextChance(clock, units);
}

/** The warning for a boat that is heading in, and would meet an ebb to avoid. */
export function describeEbbAhead({ inputs, ebbAhead }: ReturnClock): string | null {
  const bar = barWord(inputs.harbor.port);
  return ebbAhead && `You would reach the ${bar} at ${describeCrossing(inputs, ebbAhead)}`;
}

export function describePointOfReturn({ pointOfReturn }: ReturnClock): string {
  const { spareNm } = pointOfReturn;
  const roundedDown =
    spareNm < NEAR_RETURN_NM ? Math.floor(spareNm * 10) / 10 : Math.floor(spareNm);
  return `Point of return: ${formatRange(roundedDown)} farther out`;
}

/** What the skipper must not overlook beside the time itself. */
export function describeAlerts(clock: ReturnClock, units: Units): string[] {
  const { inputs, phase, pointOfReturn, slowCrossing, ebbAhead } = clock;
  return compact([
    slowCrossing &&
      `At the ${Math.round(inputs.voyage.closingKt)} kt you are making: ${describeCrossing(inputs, slowCrossing)}`,
    phase === "open" && !slowCrossing && describeEbbAhead(clock),
    phase === "open" && pointOfReturn.spareNm < NEAR_RETURN_NM && describePointOfReturn(clock),
    (phase !== "open" || ebbAhead) && describeLaterChance(clock, units),
  ]);
}

/** The clock in the few words of its card. */
export function summarizeClock({ inputs, turn, phase, leaveNow }: ReturnClock, units: Units) {
  const hoursTo = (time: number) =>
    formatDuration(Math.floor(Math.abs(time - inputs.now) / MINUTE_MS) * MINUTE_MS, "figure");
  const run = describeRunIn(inputs, leaveNow, units);
  const detail = `Leave now: ${run}`;
  switch (phase) {
    case "open":
      return {
        title: `Turn ${formatTurnTime(inputs, turn)}`,
        aside: `in ${hoursTo(turn.time)}`,
        detail,
      };
    case "due":
      return { title: "Turn for home", aside: "now", detail };
    case "missed":
      return { title: "Turn for home", aside: `${hoursTo(turn.time)} h late`, detail };
    case "homeward":
      return {
        title: "Heading in",
        aside: `${hoursTo(leaveNow.crossing.time)} to go`,
        detail: upperFirst(run),
      };
  }
}

/** Something that the clock does not know, and what it does about it. The lead fits on the card. */
interface Gap {
  lead: string;
  text: string;
}

/** The data that the clock lacks. */
export function describeGaps({ inputs, outlook, turn }: ReturnClock): Gap[] {
  const unseen = unseenNm(inputs);
  const held = outlook.weatherLimit
    ? "The earliest limit known stands."
    : "The time cannot allow for weather that the phone does not know of.";
  return compact([
    unseen > 0 && {
      lead: `No GPS for ${formatDuration(inputs.now - inputs.voyage.fix.time)}.`,
      text: `The times and fuel allow for your having run ${formatRange(unseen)} farther out since.`,
    },
    turn.limit === "unknownEbb" && {
      lead: "No tide table.",
      text: `The time allows for an ebb at the worst hour, so it may be far too early. ${adviseOnBar(inputs.harbor.port)}`,
    },
    outlook.forecastCover !== "whole" && {
      lead: outlook.forecastCover === "none" ? "No forecast." : "Gaps in the forecast.",
      text: `${held} ${CHECK_WEATHER}`,
    },
    outlook.way.isGuessed && {
      lead: "No route found.",
      text: `The way home is taken as ${formatRange(outlook.way.distanceNm)}. Check it on your plotter.`,
    },
  ]);
}

/** What the clock assumes until the skipper says otherwise. */
export function describeAssumptions({ inputs }: ReturnClock): Gap[] {
  const { voyage, harbor, fuel } = inputs;
  const { unwatchedMs } = voyage.log;
  return compact([
    voyage.isPortAssumed && {
      lead: `Assuming ${harbor.port.name}.`,
      text: "The phone did not see you leave. Choose your harbor below.",
    },
    !fuel && {
      lead: `At ${Math.round(homeSpeedKt(inputs))} kt, fuel not counted.`,
      text: "Enter your speed, tank and burn below.",
    },
    fuel &&
      unwatchedMs > TRUSTED_UNWATCHED_MS && {
        lead: "Check the fuel.",
        text: `The phone had no position for ${formatDuration(unwatchedMs)}, and counts the shortest run for that time. Enter what the gauge shows.`,
      },
  ]);
}
