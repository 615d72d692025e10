import { maxBy } from "es-toolkit/array";
import { range } from "es-toolkit/math";
import { instantOf } from "../format/typedTime";
import type { LatLon } from "../geo";
import { hasPosition, type Track, type TrackPoint, type Trip } from "../records";
import { DAY_MS, localDay, type Span } from "../time";
import { latestEndOf } from "../tracks/recorder";
import { dayAt, isSpotEntry, type LogEntry } from "./entries";

/** All that was logged on one local day. */
export interface DayLog {
  day: string;
  zone: string;
  /** From midnight, or from the start of a run out on the night before, to midnight. */
  span: Span;
  entries: LogEntry[];
  catches: LogEntry<"catches">[];
  /** The tracks that cover some of the day, or may yet, even if they began on one before. */
  tracks: Track[];
  /** The day's completed trip. */
  trip?: Trip;
}

/** Whether an entry tells of a day on the water. A mere plan does not, nor a track with no times. */
export function isFromTheWater({ kind, record }: LogEntry): boolean {
  if (kind === "trips") return record.status === "completed";
  return kind !== "tracks" || !record.isUntimed;
}

export function dayLogOf(all: readonly LogEntry[], day: string, homeZone: string): DayLog {
  const entries = all.filter((entry) => entry.day === day && isFromTheWater(entry));
  const covering = all
    .filter((entry) => entry.kind === "tracks")
    .filter((entry) => entry.day <= day && isFromTheWater(entry))
    .filter(({ record, zone }) => day <= dayAt(latestEndOf(record), zone));
  const zone = (entries.at(0) ?? covering.at(0))?.zone ?? homeZone;
  const { start, end } = localDay(instantOf(day, "12:00", zone), zone);
  const tracks = covering.map(({ record }) => record);
  const starts = entries.flatMap(({ kind, record }) => (kind === "tracks" ? record.startedAt : []));
  const span = { start: Math.min(start, ...starts), end };
  const catches = entries.filter((entry) => entry.kind === "catches");
  const trip = entries.find((entry) => entry.kind === "trips")?.record;
  return { day, zone, span, entries, catches, tracks, trip };
}

/** The days on which these entries show where the boat was, or may yet. */
export function daysWithPlaces(entries: readonly LogEntry[]): Set<string> {
  const days = new Set<string>();
  for (const { kind, record, day, zone } of entries.filter(isFromTheWater)) {
    if (kind === "days" || (kind === "catches" && !hasPosition(record))) continue;
    days.add(day);
    if (kind !== "tracks") continue;
    const end = latestEndOf(record);
    const times = [...range(record.startedAt, end, DAY_MS / 2), end];
    for (const time of times) days.add(dayAt(time, zone));
  }
  return days;
}

/** Joins tracks into the boat's one line through a span. Time that two of them cover counts once. */
export function joinTracks(tracks: readonly (readonly TrackPoint[])[], span: Span): TrackPoint[] {
  let from = span.start;
  return [...tracks]
    .sort((a, b) => (a.at(0)?.t ?? 0) - (b.at(0)?.t ?? 0))
    .flatMap((points) => {
      const kept = points.filter(({ t }) => t !== null && t >= from && t <= span.end);
      from = kept.at(-1)?.t ?? from;
      if (kept.length > 0) kept[0] = { ...kept[0], startsSegment: true };
      return kept;
    });
}

/** Where a day's catches and observations were made. */
function spotsOfDay({ entries }: DayLog): LatLon[] {
  return entries
    .filter(isSpotEntry)
    .map(({ record }) => record)
    .filter(hasPosition);
}

/** What a day's picture must take in. With no track, that includes the planned route. */
export function placesOfDay(log: DayLog, line: readonly TrackPoint[]): LatLon[] {
  return [...spotsOfDay(log), ...(line.length > 0 ? line : (log.trip?.route ?? []))];
}

/** The last time at which the day's log shows the boat on the water. */
export function lastTimeOfDay({ entries, span }: DayLog, line: readonly TrackPoint[]): number {
  return Math.max(maxBy(entries, ({ time }) => time)?.time ?? span.start, line.at(-1)?.t ?? 0);
}
