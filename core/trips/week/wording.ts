import { uniq } from "es-toolkit/array";
import { upperFirst } from "es-toolkit/string";
import type { Port } from "../../chart";
import {
  type Caution,
  CHECK_WEATHER,
  type MarineReport,
  missingDataCaution,
} from "../../conditions";
import { formatMeasure, type Units } from "../../format/units";
import { type LayerId, LAYERS } from "../../ocean/layers";
import { ASSUMED_HANDLING, type Boat } from "../../records/boat";
import {
  formatAgo,
  formatClock,
  formatDayAndClock,
  formatSpan,
  HOUR_MS,
  localTime,
  type Span,
} from "../../time";
import { hasBar } from "../planner/harbor";
import { knownPort } from "../planner/request";
import { describeWeather, LIMIT_PHRASES, listOf } from "../planner/wording";
import type { WeekDay } from "./days";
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
  return `${Math.floor((end - start) / HOUR_MS)} h`;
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
  const lacksEbbs = hasBar(port) && days.some(({ ebbs }) => ebbs === null);
  return [
    ...(gaps.length > 0 ? [missingDataCaution(nameGaps(gaps), CHECK_WEATHER)] : []),
    ...(lacksEbbs
      ? [missingDataCaution("Bar current", "The hours do not allow for the ebb.")]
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

/** What ends a day's window, or why it has none. */
export function describeDayLimit({ verdict, timetable, gaps }: WeekDay, { timeZone }: Port) {
  if (!timetable) return null;
  if (verdict === "gap") return missingDataCaution(nameGaps(gaps), "This day cannot be timed.");
  const { limit, limitTime } = timetable.turnForHome;
  const why = LIMIT_PHRASES[limit](formatClock(limitTime, timeZone));
  if (verdict === "window")
    return {
      lead: `Back at ${formatClock(timetable.runHome.end, timeZone)},`,
      text: `before ${why}.`,
    };
  return { lead: `${NO_WINDOW_REASONS[verdict]}:`, text: `${why}.` };
}

/** The daylight that lies outside the ebbs to avoid, and those ebbs. Null where they are not known. */
export function describeBarWindows({ light, ebbs }: WeekDay, { timeZone }: Port) {
  if (!ebbs) return null;
  const lead = "Bar windows:";
  if (ebbs.length === 0)
    return { lead, text: "no ebb to avoid in daylight. Any ebb calls for care." };
  const windows = [light.start, ...ebbs.map(({ end }) => end)]
    .map((start, index) => ({ start, end: ebbs.at(index)?.start ?? light.end }))
    .filter(({ start, end }) => start < end);
  const list = (spans: Span[]) =>
    listOf(
      spans.map((span) => formatSpan(span, timeZone)),
      "and",
    );
  return {
    lead,
    text: `${list(windows) || "none in daylight"}. Avoid the ebb ${list(ebbs)}, in amber above.`,
  };
}

/** The speed and the limits that the week is timed for. */
export function describeHandling(boat: Boat | null, units: Units): string {
  const { cruiseKt, windLimitKt, seaLimitM } = boat ?? ASSUMED_HANDLING;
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

/** Where a watched day is, such as "Guide Canyon from Westport". */
export function describeOuting({ grounds, portId }: WatchedDay): string {
  const { name } = knownPort(portId);
  return grounds.name === null ? `Off ${name}` : `${grounds.name} from ${name}`;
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
