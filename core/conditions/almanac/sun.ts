import { getPosition, getTimes } from "suncalc";
import type { LatLon } from "../../geo";
import { DAY_MS, localTime, type Span } from "../../time";

/** The sun's events on one day. Far north an event may not happen at all, and is null. */
export interface SunTimes {
  /** Civil twilight, with the sun 6° below the horizon. */
  firstLight: number | null;
  sunrise: number | null;
  sunset: number | null;
  lastLight: number | null;
  /** The spans in which the sun is up and lower than 6°. */
  goldenHours: Span[];
  /** From sunrise to sunset, or the whole solar day under the midnight sun. */
  daylight: Span | null;
}

/** The events either side of noon on the local day around a time. A sunset may fall after midnight. */
export function sunTimes({ lat, lon }: LatLon, time: number, zone: string): SunTimes {
  const sun = getTimes(localTime(time, zone).set({ hour: 12 }).toJSDate(), lat, lon);
  const at = (event: Date | null) => event?.getTime() ?? null;
  const noon = sun.solarNoon.getTime();
  const daylight = sun.alwaysDown
    ? null
    : { start: at(sun.sunrise) ?? noon - DAY_MS / 2, end: at(sun.sunset) ?? noon + DAY_MS / 2 };
  return {
    firstLight: at(sun.dawn),
    sunrise: at(sun.sunrise),
    sunset: at(sun.sunset),
    lastLight: at(sun.dusk),
    goldenHours: daylight ? lowSun(daylight, at(sun.goldenHourEnd), at(sun.goldenHour)) : [],
    daylight,
  };
}

function lowSun(daylight: Span, climbsAt: number | null, sinksAt: number | null): Span[] {
  if (climbsAt === null || sinksAt === null) return [daylight];
  return [
    { start: daylight.start, end: climbsAt },
    { start: sinksAt, end: daylight.end },
  ];
}

/** The parts of a local day between a sunset and the next sunrise. */
export function nightSpans(point: LatLon, day: Span, zone: string): Span[] {
  const { sunrise, sunset, daylight } = sunTimes(point, day.start, zone);
  if (!daylight) return [day];
  const lastSunset = sunTimes(point, day.start - 1, zone).sunset ?? day.start;
  return [
    { start: Math.max(day.start, lastSunset), end: sunrise ?? day.start },
    { start: sunset ?? day.end, end: day.end },
  ].filter(({ start, end }) => start < end);
}

/** The end of nautical twilight, when the horizon can no longer be made out. */
const DARK_BELOW_DEGREES = -12;

/** How light it is at a place and time. "Dusk" is the twilight at either end of the day. */
export function daylightAt({ lat, lon }: LatLon, time: number): "day" | "dusk" | "night" {
  const { altitude } = getPosition(new Date(time), lat, lon);
  if (altitude >= 0) return "day";
  return altitude >= DARK_BELOW_DEGREES ? "dusk" : "night";
}
