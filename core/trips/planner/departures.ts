import { maxBy, uniq } from "es-toolkit/array";
import type { Port } from "../../chart";
import { forecastWindow, WEEK_DAYS } from "../../ocean/sampling";
import { HOUR_MS, hoursIn, localDay, MINUTE_MS } from "../../time";
import { spansToAvoid, usableLight } from "./harbor";
import { firstHourPastLimits, isWholeForecast } from "./routeWeather";
import { barOf, type Outing, type Timetable, timetableFor } from "./timetable";
import { tripDaylight, TURN_MARGIN_MS } from "./turnForHome";

const QUARTER_HOUR_MS = 15 * MINUTE_MS;
/** The fishing time below which a day counts as short, and another departure is looked for. */
export const SHORT_DAY_MS = 2 * HOUR_MS;
const WORTH_CHANGING_MS = HOUR_MS;
/** The least time on the grounds that counts as a window. */
export const LEAST_WINDOW_MS = HOUR_MS;
/** How long before first light a departure may be suggested. Tuna boats leave well before dawn. */
const BEFORE_LIGHT_MS = 3 * HOUR_MS;
/**
 * How long a departure stays valid after its time, since a skipper who asked to leave "now" needs a
 * while to decide.
 */
const GRACE_MS = QUARTER_HOUR_MS;

const nextQuarterHour = (time: number) => Math.ceil(time / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;

/** First light on a day or, once that has passed, as soon as may be. */
export function earliestDeparture(port: Port, day: number, now: number): number {
  return nextQuarterHour(Math.max(now, usableLight(port, day).start));
}

export function nextFirstLight(port: Port, now: number): number {
  const isDark = now < usableLight(port, now).start;
  return earliestDeparture(port, isDark ? now : localDay(now, port.timeZone).end, now);
}

function leavesInEbb(outing: Outing, { runOut: { crossing } }: Pick<Timetable, "runOut">): boolean {
  return spansToAvoid(barOf(outing), { start: crossing.time, end: crossing.time }).length > 0;
}

/** A timetable's time to fish, or none if the boat would go out in an ebb to avoid. */
export function usableFishingMs(
  outing: Outing,
  times: Pick<Timetable, "fishingMs" | "runOut">,
): number {
  return leavesInEbb(outing, times) ? 0 : times.fishingMs;
}

/**
 * The departure by daylight that leaves the most usable fishing on a day: first light, the end of an
 * ebb or the start of a lull. Null once the day is over.
 */
export function bestTimetableOn(outing: Outing, day: number, now: number): Timetable | null {
  const { port } = outing;
  const bar = barOf(outing);
  const ahead = { start: earliestDeparture(port, day, now), end: usableLight(port, day).end };
  const lastDeparture = ahead.end - TURN_MARGIN_MS;
  if (ahead.start >= lastDeparture) return null;

  const hours = outing.weather(ahead);
  const isRough = hours.map((hour) => firstHourPastLimits([hour], bar.handling));
  const lulls = hours.filter((_, index) => isRough[index - 1] && !isRough[index]);
  const chances = [
    ahead.start,
    ...lulls.map(({ time }) => time),
    ...spansToAvoid(bar, ahead).map(({ end }) => end),
  ];
  const timetables = chances
    .map(nextQuarterHour)
    .filter((departure) => departure < lastDeparture)
    .map((departure) => timetableFor(outing, departure));
  return maxBy(timetables, (timetable) => usableFishingMs(outing, timetable))!;
}

/**
 * When to leave instead, if "first light" would cross the bar in an ebb to avoid and the same day has
 * a window after it. Any other hour is the skipper's own, and stands.
 */
export function putOffForEbb(outing: Outing, asked: Timetable, now: number): number | null {
  const { departure } = asked;
  const isFirstLight = departure === earliestDeparture(outing.port, departure, 0);
  if (!isFirstLight || !leavesInEbb(outing, asked)) return null;
  const best = bestTimetableOn(outing, departure, now);
  return best && usableFishingMs(outing, best) >= LEAST_WINDOW_MS ? best.departure : null;
}

/** Whether it is too late to plan or chart a departure. */
export function hasDeparturePassed(departure: number, now: number): boolean {
  return departure < now - GRACE_MS;
}

/**
 * For a day that is short or starts in an ebb to avoid: the best usual hour on the nearest day with
 * more fishing. A plan with no fishing at all is offered any hour that has some.
 */
export function betterDeparture(
  outing: Outing,
  asked: Pick<Timetable, "departure" | "fishingMs" | "runOut">,
  now: number,
): number | null {
  const askedMs = usableFishingMs(outing, asked);
  if (askedMs >= SHORT_DAY_MS) return null;
  const { port } = outing;
  const askedDay = localDay(tripDaylight(port, asked.departure).start, port.timeZone).start;
  const offAsked = (day: number) => Math.abs(day - askedDay);
  const usualByDay = forecastDays(port, now)
    .sort((a, b) => offAsked(a) - offAsked(b) || b - a)
    .map((day) => usualDepartures(port, day, now));
  for (const times of usualByDay) {
    const best = pickDeparture(outing, times, askedMs + WORTH_CHANGING_MS);
    if (best !== null) return best;
  }
  if (askedMs > 0) return null;
  const everyHour = hoursIn({ start: now, end: forecastWindow(now).end });
  return pickDeparture(outing, uniq([...usualByDay.flat(), ...everyHour]), MINUTE_MS);
}

function usualDepartures(port: Port, day: number, now: number): number[] {
  const { start, end } = usableLight(port, day);
  return hoursIn({ start: start - BEFORE_LIGHT_MS, end })
    .concat(earliestDeparture(port, day, now))
    .filter((time) => time >= now && time < end - TURN_MARGIN_MS);
}

/**
 * Picks among the times that leave enough fishing. It prefers a day that is not short, then the
 * least darkness, then the most fishing.
 */
function pickDeparture(
  outing: Outing,
  times: readonly number[],
  leastFishingMs: number,
): number | null {
  const { port, weather } = outing;
  const ranked = times
    .map((time) => timetableFor(outing, time))
    .map((timetable) => ({ ...timetable, fishingMs: usableFishingMs(outing, timetable) }))
    .filter(({ fishingMs }) => fishingMs >= leastFishingMs)
    .filter(({ departure, runHome }) =>
      isWholeForecast(weather({ start: departure, end: runHome.end })),
    )
    .map(({ departure, fishingMs }) => ({
      departure,
      fishingMs,
      shortfallMs: Math.max(0, SHORT_DAY_MS - fishingMs),
      darkMs: Math.max(0, tripDaylight(port, departure).start - departure),
    }))
    .sort(
      (a, b) => a.shortfallMs - b.shortfallMs || a.darkMs - b.darkMs || b.fishingMs - a.fishingMs,
    );
  return ranked.at(0)?.departure ?? null;
}

/** The port's days that the forecast and its outlook reach, each by its midnight. */
export function forecastDays({ timeZone }: Port, now: number): number[] {
  const days = [];
  for (
    let day = localDay(now, timeZone);
    days.length < WEEK_DAYS;
    day = localDay(day.end, timeZone)
  ) {
    days.push(day.start);
  }
  return days;
}
