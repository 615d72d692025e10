import { memoize } from "es-toolkit/function";
import { range } from "es-toolkit/math";
import { DateTime, Info } from "luxon";
import { z } from "zod";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const PACIFIC_ZONE = "America/Los_Angeles";

export const LAST_INSTANT = Date.UTC(2200, 0);
/** Every stored or sent time is an instant: milliseconds since 1970, UTC. */
export const instantSchema = z.int().min(0).max(LAST_INSTANT);

export interface Clock {
  now(): number;
}

export const spanSchema = z.object({ start: instantSchema, end: instantSchema });
export type Span = z.infer<typeof spanSchema>;

export const systemClock: Clock = { now: () => Date.now() };

export function startOfHour(time: number): number {
  return Math.floor(time / HOUR_MS) * HOUR_MS;
}

/** Whether a time lies in a span. The start is included and the end is not. */
export function spanContains({ start, end }: Span, time: number): boolean {
  return start <= time && time < end;
}

export function spansOverlap(a: Span, b: Span): boolean {
  return a.start < b.end && b.start < a.end;
}

/** The whole hours inside a span, both ends included. */
export function hoursIn({ start, end }: Span): number[] {
  const first = Math.ceil(start / HOUR_MS);
  const last = Math.floor(end / HOUR_MS);
  return range(first, last + 1).map((hour) => hour * HOUR_MS);
}

export function localTime(time: number, zone: string): DateTime {
  return DateTime.fromMillis(time, { zone, locale: "en-US" });
}

/** About three weeks, within which no zone's clocks change twice. It halves down to a minute. */
const ONE_CHANGE_MS = 2 ** 15 * MINUTE_MS;

const offsetsIn = memoize((zone: string) =>
  memoize((time: number) => Info.normalizeZone(zone).offset(time)),
);

/**
 * A zone's offset in minutes. Asking the system is slow on a phone, so it is asked only for the ends of
 * fixed spans, which are halved while their ends differ.
 */
export function offsetAt(time: number, zone: string): number {
  const offsetOf = offsetsIn(zone);
  for (let spanMs = ONE_CHANGE_MS; ; spanMs /= 2) {
    const start = Math.floor(time / spanMs) * spanMs;
    const offset = offsetOf(start);
    if (spanMs === MINUTE_MS || offset === offsetOf(start + spanMs)) return offset;
  }
}

/** The local day around a time. It lasts 23 or 25 hours when the clocks change. */
export function localDay(time: number, zone: string): Span {
  const midnight = localTime(time, zone).startOf("day");
  return { start: midnight.toMillis(), end: midnight.plus({ days: 1 }).toMillis() };
}

/** Formats a time as "06:00". */
export function formatClock(time: number, zone: string): string {
  return localTime(time, zone).toFormat("HH:mm");
}

/** Formats a time as "Sat 06:00". */
export function formatDayAndClock(time: number, zone: string): string {
  return localTime(time, zone).toFormat("ccc HH:mm");
}

/** Formats a time as "Sat, Aug 14, 2027". */
export function formatDate(time: number, zone: string): string {
  return localTime(time, zone).toFormat("ccc, LLL d, yyyy");
}

/** Formats a span as "08:40–10:40". */
export function formatSpan({ start, end }: Span, zone: string): string {
  return `${formatClock(start, zone)}–${formatClock(end, zone)}`;
}

/** Formats an age as "12 min", "33 h" or "5 days". */
export function formatAge(ageMs: number): string {
  if (ageMs < HOUR_MS) return `${Math.max(0, Math.floor(ageMs / MINUTE_MS))} min`;
  if (ageMs < 4 * DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h`;
  return `${Math.floor(ageMs / DAY_MS)} days`;
}

/** Formats a duration in words ("1 h 57 min"), as a figure ("1:57") or in whole hours ("1 h"). */
export function formatDuration(ms: number, style: "words" | "figure" | "hours" = "words"): string {
  const total = Math.max(0, Math.round(ms / MINUTE_MS));
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  if (style === "figure") return `${hours}:${String(minutes).padStart(2, "0")}`;
  if (style === "hours") return `${hours} h`;
  return hours > 0 ? `${hours} h ${minutes} min` : `${minutes} min`;
}

export function formatAgo(ageMs: number): string {
  return ageMs < MINUTE_MS ? "just now" : `${formatAge(ageMs)} ago`;
}
