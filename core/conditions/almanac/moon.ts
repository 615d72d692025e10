import { getMoonIllumination, getMoonPosition, getMoonTimes } from "suncalc";
import type { LatLon } from "../../geo";
import { DAY_MS, HOUR_MS, type Span, spanContains } from "../../time";
import { RADIANS_PER_DEGREE } from "../../util/math";

const EVENT_KINDS = ["rise", "transit", "set", "lowerTransit"] as const;

export interface MoonEvent {
  kind: (typeof EVENT_KINDS)[number];
  time: number;
}

/** The moon's rises, sets and transits inside a span, in order. */
export function moonEvents({ lat, lon }: LatLon, span: Span): MoonEvent[] {
  const events: MoonEvent[] = [];
  // suncalc searches 24 hours at a time. UTC days, unlike local ones, never leave a hole or overlap.
  for (let day = Math.floor(span.start / DAY_MS); day * DAY_MS < span.end; day++) {
    const moon = getMoonTimes(new Date((day + 0.5) * DAY_MS), lat, lon, 0);
    for (const kind of EVENT_KINDS) {
      const time = moon[kind]?.getTime();
      if (time !== undefined && spanContains(span, time)) events.push({ kind, time });
    }
  }
  return events.sort((a, b) => a.time - b.time);
}

/** The altitude of the moon's center as it rises or sets. */
const HORIZON_DEGREES = -0.35;
/** More than the moon moves across the sky in an hour. */
const MOST_DEGREES_PER_HOUR = 16;
/** Nearer than this to a line, the moon may be on either side of it, or graze it and turn back. */
const DOUBT_DEGREES = { meridian: 0.1, horizon: 0.3 };

/** How far the moon is east of the meridian and above the horizon, in degrees. */
function moonOffsets({ lat, lon }: LatLon, time: number) {
  const { azimuth, altitude } = getMoonPosition(new Date(time), lat, lon);
  const east = Math.sin(azimuth * RADIANS_PER_DEGREE) * Math.cos(altitude * RADIANS_PER_DEGREE);
  return { meridian: Math.asin(east) / RADIANS_PER_DEGREE, horizon: altitude - HORIZON_DEGREES };
}

/**
 * Makes the test of whether the moon crosses a line within an hour or less of a time. It works out a
 * few of the moon's positions, where `moonEvents` needs dozens, and gives undefined for a close call.
 */
export function moonCrossingTest(point: LatLon, time: number) {
  const atTime = moonOffsets(point, time);
  return (line: keyof typeof DOUBT_DEGREES, withinMs: number): boolean | undefined => {
    if (Math.abs(atTime[line]) > (MOST_DEGREES_PER_HOUR * withinMs) / HOUR_MS) return false;
    const before = moonOffsets(point, time - withinMs)[line];
    const after = moonOffsets(point, time + withinMs)[line];
    const isClose = Math.min(Math.abs(before), Math.abs(after)) < DOUBT_DEGREES[line];
    return isClose ? undefined : before * after < 0;
  };
}

const QUARTERS = ["New moon", "First quarter", "Full moon", "Last quarter"];
const AFTER_QUARTERS = ["Waxing crescent", "Waxing gibbous", "Waning gibbous", "Waning crescent"];

export interface MoonPhase {
  name: string;
  /** The share of the disk that is lit, from 0 to 1. */
  lit: number;
  isWaxing: boolean;
}

/**
 * The moon's phase on a day. As on a calendar, only the day on which a quarter falls carries its
 * name.
 */
export function moonPhase(day: Span): MoonPhase {
  const quarterAt = (time: number) => Math.floor(getMoonIllumination(new Date(time)).phase * 4) % 4;
  const quarter = quarterAt(day.end);
  const { fraction, waxing } = getMoonIllumination(new Date((day.start + day.end) / 2));
  return {
    name: (quarter === quarterAt(day.start) ? AFTER_QUARTERS : QUARTERS)[quarter],
    lit: fraction,
    isWaxing: waxing,
  };
}
