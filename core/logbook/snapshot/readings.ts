import {
  type EnvSnapshot,
  EXTRA_READING_NAMES,
  type ExtraReadingName,
  type Moment,
  READING_NAMES,
  type ReadingName,
} from "../../records";
import { DAY_MS, HOUR_MS } from "../../time";

/** One value of a snapshot, wherever in the snapshot it is stored. */
export interface Reading {
  name: ReadingName | ExtraReadingName;
  value: NonNullable<EnvSnapshot[ReadingName]>;
  sourceTime?: number;
}

const isExtra = ({ name }: Reading) => EXTRA_READING_NAMES.some((extra) => extra === name);

/** Every reading that a snapshot has. Gaps are left out. */
export function listReadings(snapshot: EnvSnapshot): Reading[] {
  const standard = READING_NAMES.flatMap((name) => {
    const value = snapshot[name];
    return value === null ? [] : [{ name, value, sourceTime: snapshot.sourceTimes[name] }];
  });
  const extra = EXTRA_READING_NAMES.flatMap((name) => {
    const reading = snapshot.extraReadings?.[name];
    return reading ? [{ name, ...reading }] : [];
  });
  return [...standard, ...extra];
}

function hasGaps(snapshot: EnvSnapshot): boolean {
  return listReadings(snapshot).length < READING_NAMES.length + EXTRA_READING_NAMES.length;
}

/** Fills each gap with the first of the readings that fits it. With none, returns the same snapshot. */
export function fillGaps(snapshot: EnvSnapshot, readings: readonly Reading[]): EnvSnapshot {
  const present = new Set(listReadings(snapshot).map(({ name }) => name));
  let filled = snapshot;
  for (const reading of readings) {
    if (!present.has(reading.name)) filled = addReading(filled, reading);
    present.add(reading.name);
  }
  return filled;
}

function addReading(snapshot: EnvSnapshot, reading: Reading): EnvSnapshot {
  const { name, value, sourceTime } = reading;
  const { extraReadings, sourceTimes } = snapshot;
  if (isExtra(reading)) {
    return { ...snapshot, extraReadings: { ...extraReadings, [name]: { value, sourceTime } } };
  }
  const dated = sourceTime !== undefined && { sourceTimes: { ...sourceTimes, [name]: sourceTime } };
  return { ...snapshot, [name]: value, ...dated };
}

/** The server keeps the ocean's history for this long. */
export const HISTORY_MS = 7 * DAY_MS;
/** How far ahead of the server's clock a record may be and still count as made now. */
const CLOCK_SLACK_MS = HOUR_MS;

/** Whether the server can look up the ocean at a time: now, or once that time has come. */
export function isWithinHistory(time: number, now: number): boolean {
  return Math.abs(time - now) <= HISTORY_MS;
}

/**
 * Whether a time is in the future, as from a clock that runs fast. Looking it up now would give a
 * forecast.
 */
export function isStillToCome(time: number, now: number): boolean {
  return time > now + CLOCK_SLACK_MS;
}

/** Whether a lookup may fill a gap. A catch with no solunar period lacks the hour or the place to look up. */
export function canStillBeCompleted(
  { time, snapshot }: Pick<Moment, "time" | "snapshot">,
  now: number,
): boolean {
  return snapshot.solunarPhase !== null && isWithinHistory(time, now) && hasGaps(snapshot);
}
