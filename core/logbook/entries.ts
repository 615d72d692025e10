import { memoize } from "es-toolkit/function";
import { portById, timeZoneAt } from "../chart";
import { instantOf, ISO_DAY_FORMAT } from "../format/typedTime";
import { isConfirmed, timeZoneOf, type Track, type Trip } from "../records";
import { isDayWritten } from "../records/day";
import type { SpeciesId } from "../species";
import type { Stored } from "../sync";
import { DAY_MS, MINUTE_MS, offsetAt } from "../time";
import { tripDaylight } from "../trips/planner";
import { type BeforeStep, forEachInSteps } from "../util/steps";
import type { DayRange } from "./dayRange";

export type LogKind = "catches" | "observations" | "trips" | "tracks" | "days";
export type Logbook = { [Kind in LogKind]?: readonly Stored<Kind>[] };

interface Dated {
  time: number;
  /** The time zone of the place, not of the phone. */
  zone: string;
  /** The local day, such as "2027-08-14". */
  day: string;
}

export type LogEntry<Kinds extends LogKind = LogKind> = {
  [Kind in Kinds]: Dated & { kind: Kind; record: Stored<Kind>; speciesIds: readonly SpeciesId[] };
}[Kinds];

/** An entry made at one spot: a catch or an observation. */
export type SpotEntry = LogEntry<"catches" | "observations">;

export function isSpotEntry(entry: LogEntry): entry is SpotEntry {
  return entry.kind === "catches" || entry.kind === "observations";
}

const CATCHES_PER_STEP = 50;

// Time zones are slow on a phone, so each record is dated once.
const knownTimes = new WeakMap<object, number>();
const knownCatches = new WeakMap<object, LogEntry<"catches">>();

const keyOfDay = memoize((daysSince1970: number) =>
  new Date(daysSince1970 * DAY_MS).toISOString().slice(0, ISO_DAY_FORMAT.length),
);

/** The key of the local day that holds a time, such as "2027-08-14". */
export function dayAt(time: number, zone: string): string {
  return keyOfDay(Math.floor((time + offsetAt(time, zone) * MINUTE_MS) / DAY_MS));
}

const dated = (time: number, zone: string): Dated => ({ time, zone, day: dayAt(time, zone) });

export function catchEntry(record: Stored<"catches">): LogEntry<"catches"> {
  let entry = knownCatches.get(record);
  if (!entry) {
    const { time, speciesId } = record;
    const zone = timeZoneOf(record);
    const speciesIds = speciesId ? [speciesId] : [];
    entry = { kind: "catches", record, speciesIds, time, zone, day: dayAt(time, zone) };
    knownCatches.set(record, entry);
  }
  return entry;
}

/** Dates catches ahead of time, so that listing years of them keeps no tap waiting. */
export function dateCatches(catches: readonly Stored<"catches">[], beforeStep: BeforeStep) {
  return forEachInSteps(catches, CATCHES_PER_STEP, beforeStep, catchEntry);
}

export function observationEntry(record: Stored<"observations">): LogEntry<"observations"> {
  return {
    kind: "observations",
    record,
    speciesIds: [],
    ...dated(record.time, timeZoneAt(record)),
  };
}

/** A day's crew, notes and fuel as an entry, which comes after the day's others. */
function notesEntry(record: Stored<"days">, zone: string): LogEntry<"days"> {
  const time = knownTimes.get(record) ?? instantOf(record.id, "00:00", zone);
  knownTimes.set(record, time);
  return { kind: "days", record, speciesIds: [], time, zone, day: record.id };
}

/** Dates an outing by its start or, if it fished on another day, by the start of its fishing. */
function datedByFishing(start: number, fishedAt: number, zone: string): Dated {
  const [started, fished] = [dated(start, zone), dated(fishedAt, zone)];
  return fished.day === started.day ? started : fished;
}

/** When a track first slowed to fish, or its start if that is not known. */
function fishingStartOf({ startedAt, effort }: Track): number {
  return effort?.after.length ? effort.start + effort.after[0] * MINUTE_MS : startedAt;
}

/** The first light that a trip was planned for. */
function plannedLightOf(trip: Trip): number {
  const port = portById(trip.originPortId);
  if (!port) return trip.departure;
  if (!knownTimes.has(trip)) knownTimes.set(trip, tripDaylight(port, trip.departure).start);
  return knownTimes.get(trip)!;
}

/** The earliest time among some records, for each trip that has any. */
function firstTimesByTrip<Linked extends { tripId?: string }>(
  records: readonly Linked[],
  timeOf: (record: Linked) => number,
): Map<string, number> {
  const times = new Map<string, number>();
  for (const record of records) {
    const { tripId } = record;
    if (tripId) times.set(tripId, Math.min(timeOf(record), times.get(tripId) ?? Infinity));
  }
  return times;
}

/**
 * The logbook's entries, newest first. A trip is among them once it has been charted, and a day once
 * the angler has written something of it.
 */
export function entriesOf(logbook: Logbook, homeZone: string): LogEntry[] {
  const { catches = [], observations = [], days = [] } = logbook;
  const firstCatches = firstTimesByTrip(catches, ({ time }) => time);
  const firstFishing = firstTimesByTrip(logbook.tracks ?? [], fishingStartOf);
  const trips = (logbook.trips ?? []).filter(isConfirmed).map((record): LogEntry => {
    const zone = portById(record.originPortId)?.timeZone ?? homeZone;
    // A boat may go on another day than it planned.
    const fishedAt =
      record.status === "completed"
        ? (firstCatches.get(record.id) ?? firstFishing.get(record.id))
        : undefined;
    return {
      kind: "trips",
      record,
      speciesIds: record.speciesIds,
      ...datedByFishing(record.departure, fishedAt ?? plannedLightOf(record), zone),
    };
  });
  const speciesOfTrips = new Map(trips.map(({ record, speciesIds }) => [record.id, speciesIds]));
  const tracks = (logbook.tracks ?? []).map((record): LogEntry => {
    const zone = record.start ? timeZoneAt(record.start) : homeZone;
    const speciesIds = speciesOfTrips.get(record.tripId ?? "") ?? [];
    const date = datedByFishing(record.startedAt, fishingStartOf(record), zone);
    return { kind: "tracks", record, speciesIds, ...date };
  });
  return [
    ...catches.map(catchEntry),
    ...observations.map(observationEntry),
    ...trips,
    ...tracks,
    ...days.filter(isDayWritten).map((record) => notesEntry(record, homeZone)),
  ].sort((a, b) => b.time - a.time);
}

/** Which entries to show. A field that is left out does not filter. */
export interface LogFilter {
  kind?: LogKind;
  speciesId?: SpeciesId;
  days?: DayRange;
}

export function filterEntries<Entry extends LogEntry>(
  entries: readonly Entry[],
  { kind, speciesId, days }: LogFilter,
): Entry[] {
  return entries.filter(
    (entry) =>
      (!kind || entry.kind === kind) &&
      (!speciesId || entry.speciesIds.includes(speciesId)) &&
      (!days || (entry.day >= days.first && entry.day <= days.last)),
  );
}

export interface LogDay {
  day: string;
  fishCount: number;
  entries: LogEntry[];
}

/** Groups entries by their local day, the latest day first. */
export function groupByDay(entries: readonly LogEntry[]): LogDay[] {
  const days = new Map<string, LogDay>();
  for (const entry of entries) {
    const group = days.get(entry.day) ?? { day: entry.day, fishCount: 0, entries: [] };
    group.entries.push(entry);
    if (entry.kind === "catches") group.fishCount += entry.record.count;
    days.set(entry.day, group);
  }
  return [...days.values()].sort((a, b) => (a.day < b.day ? 1 : -1));
}
