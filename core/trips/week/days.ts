import { uniq } from "es-toolkit/array";
import { peakOf, type Weather, type WeatherField } from "../../conditions";
import { ebbBasis } from "../../conditions/tides";
import { type LayerId, OUTLOOK_LAYERS } from "../../ocean/layers";
import { WEEK_DAYS } from "../../ocean/sampling";
import { assumedHandling } from "../../records/boat";
import type { ForecastHour } from "../../records/tripTiming";
import { localDay, type Span } from "../../time";
import {
  bestTimetableOn,
  earliestDeparture,
  LEAST_WINDOW_MS,
  usableFishingMs,
} from "../planner/departures";
import { spansToAvoid, usableLight } from "../planner/harbor";
import { firstHourPastLimits, lacksField, type RouteWeather } from "../planner/routeWeather";
import { barOf, type Outing, type Timetable } from "../planner/timetable";

/** The days that the hourly forecast always covers whole. */
const HOURLY_DAYS = 3;
const NEEDED_FIELDS = { wind: "windSpeed", waves: "waveHeight" } as const;

interface WeekOuting extends Outing {
  weather: RouteWeather;
  /** The same with gusts, directions and periods, which is slower to read. */
  detailedWeather: RouteWeather;
}

/** One of the port's days, from midnight to midnight. */
export interface WeekDay extends Span {
  /** Whether it is one of the later days, which are less certain. */
  isOutlook: boolean;
  /**
   * "window" leaves time on the grounds. "rough" is past the boat's limits, and "short" is ruled out
   * by the light, the ebb or the fuel. "gap" lacks a forecast, and "over" has no daylight left.
   */
  verdict: "window" | "rough" | "short" | "gap" | "over";
  /** From first light to sunset. */
  light: Span;
  /** The hours of the strongest wind and the highest sea on the route, in the daylight that is left. */
  windiest: Weather | null;
  roughest: Weather | null;
  /** The layers that lack some of those hours. */
  gaps: LayerId[];
  /** The parts of the ebbs to avoid. Null where there is no bar, or no prediction for it. */
  ebbs: Span[] | null;
  /** Whether there is a bar whose ebbs are not known. */
  lacksTides: boolean;
  /** The departure that leaves the most fishing, as the planner times it. Null on a day that is over. */
  timetable: Timetable | null;
  /** The time on the grounds, on a day with a window. */
  fishing: Span | null;
}

export function timeWeekDays(outing: WeekOuting, hourlyUntil: number, now: number): WeekDay[] {
  const days: WeekDay[] = [];
  while (days.length < WEEK_DAYS) {
    const span = localDay(days.at(-1)?.end ?? now, outing.port.timeZone);
    const day = timeDay(outing, span, hourlyUntil, now);
    days.push({ ...day, isOutlook: days.length >= HOURLY_DAYS || day.light.end > hourlyUntil });
  }
  return days;
}

function timeDay(outing: WeekOuting, span: Span, hourlyUntil: number, now: number) {
  const { port, tides } = outing;
  const light = usableLight(port, span.start);
  const ahead = { start: earliestDeparture(port, span.start, now), end: light.end };
  const timetable = bestTimetableOn(outing, span.start, now);
  const hours = timetable ? outing.weather(ahead) : [];
  const lacksTides = port.hasBar && !ebbBasis(tides, light);
  const ebbs = port.hasBar && !lacksTides ? spansToAvoid(barOf(outing), light) : null;
  const gaps = findGaps(hours, hourlyUntil);

  function judge(): WeekDay["verdict"] {
    if (!timetable) return "over";
    // A gap must never pass for fair weather.
    if (usableFishingMs(outing, timetable) >= LEAST_WINDOW_MS)
      return gaps.length > 0 ? "gap" : "window";
    if (firstHourPastLimits(hours, outing.boat ?? assumedHandling(port))) return "rough";
    return gaps.length > 0 ? "gap" : "short";
  }

  function readPeak(field: WeatherField): Weather | null {
    const peak = peakOf(hours, field);
    return peak && outing.detailedWeather({ start: peak.time, end: peak.time })[0];
  }

  const verdict = judge();
  return {
    ...span,
    verdict,
    light,
    windiest: readPeak("windSpeed"),
    roughest: readPeak("waveHeight"),
    gaps,
    ebbs,
    lacksTides,
    timetable,
    fishing:
      timetable && verdict === "window"
        ? { start: timetable.runOut.end, end: timetable.runHome.start }
        : null,
  };
}

function findGaps(hours: readonly ForecastHour[], hourlyUntil: number): LayerId[] {
  const layerIds = (["wind", "waves"] as const).flatMap((id) =>
    hours
      .filter((hour) => lacksField(hour, NEEDED_FIELDS[id]))
      .map(({ time }) => (time > hourlyUntil ? OUTLOOK_LAYERS[id] : id)),
  );
  return uniq(layerIds);
}
