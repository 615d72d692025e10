import { type Address, pathOf, type ServerCopy } from "@core/api/sync";
import {
  canStillBeCompleted,
  fillGaps,
  isStillToCome,
  listReadings,
  splitReadings,
} from "@core/logbook/snapshot";
import { type EnvSnapshot, type Moment, momentSchema } from "@core/records";
import { type Clock, localDay, MINUTE_MS, PACIFIC_ZONE } from "@core/time";
import { isDeepStrictEqual } from "node:util";
import type { SyncHead } from "./accountRecords";

/** Snapshots hold premium values, so without a limit they would be a way around Pro. */
export const COMPLETIONS_PER_DAY = 200;
export const RETRY_AFTER_MS = 15 * MINUTE_MS;
const RETRIES_PER_SYNC = 50;

export interface SnapshotSource {
  clock: Clock;
  /** What the server knows of each time and place, in the same order. It never rejects. */
  lookUp(moments: readonly Moment[]): Promise<{ snapshot: EnvSnapshot; hasFailed: boolean }[]>;
}

interface Touched {
  copy: ServerCopy;
  previous: ServerCopy | undefined;
}

/** None for a snapshot that a newer server wrote and this one cannot read, which is then left alone. */
const momentOf = (copy?: ServerCopy) =>
  copy?.fields?.snapshot ? momentSchema.safeParse(copy.fields).data : undefined;

/** Nearly always none, so that an ordinary sync reads nothing for them. */
export function dueRetries({ retries }: SyncHead, now: number): Address[] {
  return now >= retries.dueAt ? retries.addresses.slice(0, RETRIES_PER_SYNC) : [];
}

/**
 * Fills the gaps in each new or moved snapshot, as far as the day's allowance reaches, and in those
 * that are due another try, which it covered the first time. A record whose time is still to come
 * waits with those whose source failed. Returns the copies that gained something.
 */
export async function completeSnapshots(
  { clock, lookUp }: SnapshotSource,
  touched: readonly Touched[],
  head: SyncHead,
  due: readonly Address[],
) {
  const now = clock.now();
  const duePaths = new Set(due.map(pathOf));
  const candidates = touched.flatMap(toCandidate);
  const wanting = candidates.filter(({ moment }) => canStillBeCompleted(moment, now));

  const day = localDay(now, PACIFIC_ZONE).start;
  const count = head.completions.day === day ? head.completions.count : 0;
  const granted = wanting.filter(({ isNew }) => isNew).slice(0, COMPLETIONS_PER_DAY - count);
  const retried = wanting.filter(({ copy, isNew }) => !isNew && duePaths.has(pathOf(copy)));
  const allowed = [...granted, ...retried];
  const tried = allowed.filter(({ moment }) => !isStillToCome(moment.time, now));
  const results = tried.length > 0 ? await lookUp(tried.map(({ moment }) => moment)) : [];
  const found = new Map(tried.map(({ copy }, index) => [copy, results[index]]));

  const completed = candidates.flatMap(({ copy, moment, kept }) => {
    const known = found.get(copy)?.snapshot;
    const snapshot = fillGaps(moment.snapshot, [...(known ? listReadings(known) : []), ...kept]);
    return snapshot === moment.snapshot ? [] : [{ ...copy, fields: { ...copy.fields, snapshot } }];
  });

  // A moved record loses its place, or moving it would be a way around the allowance.
  const moved = candidates.filter(({ isNew }) => isNew).map(({ copy }) => pathOf(copy));
  const settled = new Set([...duePaths, ...moved]);
  const waiting = head.retries.addresses.filter((address) => !settled.has(pathOf(address)));
  const postponed = allowed
    .filter(({ copy }) => found.get(copy)?.hasFailed ?? true)
    .map(({ copy: { kind, id } }) => ({ kind, id }));
  const dueAt = postponed.length > 0 ? now + RETRY_AFTER_MS : head.retries.dueAt;
  return {
    completed,
    completions: { day, count: count + granted.length },
    retries: { addresses: [...waiting, ...postponed], dueAt },
  };
}

/**
 * A catch or observation, with the readings of its stored copy that still hold. The phone that
 * corrected its time may never have had those.
 */
function toCandidate({ copy, previous }: Touched) {
  const [moment, before] = [momentOf(copy), momentOf(previous)];
  if (!moment) return [];
  const isNew = !isDeepStrictEqual(moment, before);
  return [{ copy, moment, isNew, kept: isNew && before ? splitReadings(before, moment).kept : [] }];
}
