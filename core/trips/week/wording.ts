import { uniq } from "es-toolkit/array";
import { upperFirst } from "es-toolkit/string";
import type { Port } from "../../chart";
import {
  type Caution,
  CHECK_WEATHER,
  type MarineReport,
  missingDataCaution,
  NO_WAVES_INSIDE,
} from "../../conditions";
import { ebbBasis } from "../../conditions/tides";
import { formatMeasure, type Units } from "../../format/units";
import { distanceNm } from "../../geo";
import { type LayerId, LAYERS } from "../../ocean/layers";
import { assumedHandling, type Boat } from "../../records/boat";
import {
  formatAgo,
  formatClock,
  formatDayAndClock,
  formatDuration,
  formatSpan,
  localTime,
  type Span,
} from "../../time";
import { barWord } from "../planner/barNames";
import { ESTIMATED_FROM_HEIGHTS, phraseLimit } from "../planner/limitWording";
import { knownPort } from "../planner/request";
import { describeWeather, listOf } from "../planner/wording";
import type { WeekDay } from "./days";
import type { WeekQuery } from "./readWeek";
import type { WatchedDay } from "./watch";

/** Why a day has no hours on the grounds. */
export const NO_WINDOW_REASONS = {
  rough: "Past your limits",
  short: "No time to fish",
  gap: "No forecast",
  over: "No daylight left",
};

/** A window's length in whole hours, rounded down, as "7 h". */
export function formatWindow({ start, end }: Span): string {
  return formatDuration(end - start, "hours");
}

/** A day in one line: "7 h on the grounds: wind 9 kt gusting 12, seas 4 ft at 10 s". */
export function describeWeekDay(day: WeekDay, units: Units): string {
  const { verdict, fishing, windiest, roughest, gaps } = day;
  if (verdict === "over") return NO_WINDOW_REASONS.over;
  if (verdict === "gap") return `${nameGaps(gaps)}: data unavailable`;
  const worst = {
    time: day.start,
    windSpeed: windiest?.windSpeed ?? null,
    gust: windiest?.gust ?? null,
    waveHeight: roughest?.waveHeight ?? null,
    wavePeriod: roughest?.wavePeriod ?? null,
  };
  const lead =
    verdict === "window" ? `${formatWindow(fishing!)} on the grounds` : NO_WINDOW_REASONS[verdict];
  return `${lead}: ${describeWeather(worst, units)}`;
}

function nameGaps(gaps: readonly LayerId[]): string {
  return upperFirst(
    listOf(
      gaps.map((id) => LAYERS[id].name.toLowerCase()),
      "and",
    ),
  );
}

/** A caution that names each source the week lacks. */
export function weekGapCautions(days: readonly WeekDay[], port: Port): Caution[] {
  const gaps = uniq(days.flatMap((day) => day.gaps));
  const why = port.waters !== "ocean" && gaps.includes("waves") ? `${NO_WAVES_INSIDE} ` : "";
  return [
    ...(gaps.length > 0 ? [missingDataCaution(nameGaps(gaps), why + CHECK_WEATHER)] : []),
    ...(days.some(({ lacksTides }) => lacksTides)
      ? [
          missingDataCaution(
            `${upperFirst(barWord(port))} current`,
            "The hours do not allow for the ebb.",
          ),
        ]
      : []),
  ];
}

/** The names of the Weather Service's alerts that touch the daylight left in a day. */
export function nameAlertsOn({ light }: WeekDay, { alerts }: MarineReport, now: number): string[] {
  if (alerts.status === "unavailable" || now >= light.end) return [];
  const inForce = alerts.data.active.filter(
    ({ start, end }) => start < light.end && (end ?? Infinity) > Math.max(now, light.start),
  );
  return uniq(inForce.map(({ event }) => event));
}

type PortAndTides = Pick<WeekQuery, "port" | "tides">;

/** What ends a day's window, or why it has none. */
export function describeDayLimit(
  { verdict, timetable, gaps }: WeekDay,
  { port, tides }: PortAndTides,
) {
  if (!timetable) return null;
  if (verdict === "gap") return missingDataCaution(nameGaps(gaps), "This day cannot be timed.");
  const { turnForHome, runHome } = timetable;
  const why = phraseLimit(turnForHome, formatClock(turnForHome.limitTime, port.timeZone), tides);
  return verdict === "window"
    ? { lead: `Back at ${formatClock(runHome.end, port.timeZone)},`, text: `before ${why}.` }
    : { lead: `${NO_WINDOW_REASONS[verdict]}:`, text: `${why}.` };
}

/** The other way home, on a day that an ebb cuts, if it leaves any fishing. */
export function describeOtherEbbSide({ verdict, timetable }: WeekDay, { timeZone }: Port) {
  if (!timetable?.ebbChoice || verdict === "gap") return null;
  const side = timetable.ebbChoice.side === "before" ? "after" : "before";
  const { fishingMs, dockTime, isDark } = timetable.ebbChoice[side];
  if (fishingMs === 0) return null;
  return {
    lead: `Or in ${side} the ebb:`,
    text: `${formatDuration(fishingMs, "figure")} h of fishing, back at ${formatClock(dockTime, timeZone)}${isDark ? " in the dark" : ""}.`,
  };
}

/** The daylight that lies outside the ebbs to avoid, and those ebbs. Null where they are not known. */
export function describeBarWindows({ light, ebbs }: WeekDay, { port, tides }: PortAndTides) {
  if (!ebbs) return null;
  const list = (spans: Span[]) =>
    listOf(
      spans.map((span) => formatSpan(span, port.timeZone)),
      "and",
    );
  const windows = [light.start, ...ebbs.map(({ end }) => end)]
    .map((start, index) => ({ start, end: ebbs.at(index)?.start ?? light.end }))
    .filter(({ start, end }) => start < end);
  const basis = ebbBasis(tides, light) === "heights" ? ` (${ESTIMATED_FROM_HEIGHTS})` : "";
  const advice =
    ebbs.length > 0
      ? `Avoid the ebb ${list(ebbs)}`
      : `${basis ? "Any" : "Even a weak"} ebb calls for care`;
  return {
    lead: `${upperFirst(barWord(port))} windows:`,
    text: `${list(windows) || "none in daylight"}. ${advice}${basis}.`,
  };
}

/** The speed and the limits that the week is timed for. */
export function describeHandling(boat: Boat | null, port: Port, units: Units): string {
  const { cruiseKt, windLimitKt, seaLimitM } = boat ?? assumedHandling(port);
  const [speed, wind] = [cruiseKt, windLimitKt].map((knots) =>
    formatMeasure("speedKt", knots, units),
  );
  const seas = formatMeasure("waveM", seaLimitM, units);
  return `${boat ? "Timed for" : "Assumes"} a cruise of ${speed}, wind to ${wind} and seas to ${seas}.`;
}

export function describeLastCheck(time: number | null, now: number, zone: string): string {
  if (time === null) return "Not checked yet.";
  return `Last checked ${formatDayAndClock(time, zone)}, ${formatAgo(now - time)}.`;
}

/** The name of the week's grounds or, where they have none, how far they are from the entrance. */
export function nameGrounds(grounds: WatchedDay["grounds"], port: Port): string {
  return grounds.name ?? `Water ${Math.round(distanceNm(port.entrance, grounds))} nm off`;
}

/** Where a watched day is, such as "Guide Canyon from Westport". */
export function describeOuting({ grounds, portId }: WatchedDay): string {
  const port = knownPort(portId);
  return `${nameGrounds(grounds, port)}${grounds.name === null ? "" : " from"} ${port.name}`;
}

/** The notification for a window that has opened or closed. */
export function describeWindowChange(
  change: "opened" | "closed",
  watch: WatchedDay,
  day: WeekDay,
  units: Units,
) {
  const name = localTime(day.start, knownPort(watch.portId).timeZone).toFormat("cccc");
  const doubt = day.isOutlook ? " An outlook, less certain." : "";
  return {
    title: change === "opened" ? `A window has opened on ${name}` : `${name}’s window has closed`,
    body: `${describeOuting(watch)}. ${describeWeekDay(day, units)}.${doubt}`,
  };
}
