import type { Port } from "../chart";
import { forecastWindow } from "../sampling";
import { HOUR_MS, hoursIn, localDay, MINUTE_MS } from "../time";
import { barEbbs, usableLight } from "./harbor";
import { type Outing, type Timetable, timetableFor } from "./timetable";

const QUARTER_HOUR_MS = 15 * MINUTE_MS;
/** With less fishing than this, another departure is looked for. */
export const SHORT_DAY_MS = 2 * HOUR_MS;
const WORTH_CHANGING_MS = HOUR_MS;
/** The fishing time that it is worth giving up so as not to go out on the ebb. */
const EBB_COST_MS = 2 * HOUR_MS;

const nextQuarterHour = (time: number) => Math.ceil(time / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;

/** First light on a day or, once that has passed, as soon as may be. */
export function earliestDeparture(port: Port, day: number, now: number): number {
  return nextQuarterHour(Math.max(now, usableLight(port, day).start));
}

export function nextFirstLight(port: Port, now: number): number {
  const isDark = now < usableLight(port, now).start;
  return earliestDeparture(port, isDark ? now : localDay(now, port.timeZone).end, now);
}

/** For a day that is cut short: the best hour on the nearest day whose forecast leaves more fishing. */
export function betterDeparture(outing: Outing, asked: Timetable, now: number): number | null {
  if (asked.fishingMs >= SHORT_DAY_MS) return null;
  const { port, tides, weather } = outing;
  const worthOf = ({ fishingMs, runOut: { crossing } }: Timetable) =>
    fishingMs -
    barEbbs(port, tides, { start: crossing.time, end: crossing.time }).length * EBB_COST_MS;
  // A gap in the forecast must never pass for fair weather.
  const isForecast = ({ departure, runHome }: Timetable) =>
    weather({ start: departure, end: runHome.end }).every(
      ({ windSpeed, waveHeight }) => windSpeed !== null && waveHeight !== null,
    );

  const offAsked = (day: number) => Math.abs(day - localDay(asked.departure, port.timeZone).start);
  for (const day of forecastDays(port, now).sort((a, b) => offAsked(a) - offAsked(b) || b - a)) {
    const [best] = hoursIn(usableLight(port, day))
      .concat(earliestDeparture(port, day, now))
      .filter((time) => time >= now)
      .map((time) => timetableFor(outing, time))
      .filter(
        (other) => other.fishingMs >= asked.fishingMs + WORTH_CHANGING_MS && isForecast(other),
      )
      .sort((a, b) => worthOf(b) - worthOf(a));
    if (best) return best.departure;
  }
  return null;
}

/** The port's days that the forecast reaches, each by its midnight. */
export function forecastDays({ timeZone }: Port, now: number): number[] {
  const days = [];
  const { end } = forecastWindow(now);
  for (let day = localDay(now, timeZone); day.start < end; day = localDay(day.end, timeZone)) {
    days.push(day.start);
  }
  return days;
}
