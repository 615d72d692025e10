import { getMoonIllumination, getMoonTimes } from "suncalc";
import type { LatLon } from "../../geo";
import { DAY_MS, type Span, spanContains } from "../../time";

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
