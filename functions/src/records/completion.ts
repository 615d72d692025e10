import { type Address, pathOf, type ServerCopy } from "@core/api/sync";
import {
  canStillBeCompleted,
  fillGaps,
  isStillToCome,
  listReadings,
  splitReadings,
} from "@core/logbook/snapshot";
import { type EnvSnapshot, type Moment, momentSchema } from "@core/records";
import { type Clock, MINUTE_MS } from "@core/time";
import { limitDay } from "@functions/quota";
import { isDeepStrictEqual } from "node:util";
import type { SyncHead } from "./accountRecords";

/**
 * How many snapshots an account may have completed in a day. They hold premium values, so more
 * would be a way around Pro.
 */
export const COMPLETIONS_PER_DAY = 200;
export const RETRY_AFTER_MS = 15 * MINUTE_MS;
const RETRIES_PER_SYNC = 50;

/** What the server knows of one time and place, and whether a source failed to answer. */
interface Lookup {
  snapshot: EnvSnapshot;
  hasFailed: boolean;
}

export interface SnapshotSource {
  clock: Clock;
  /** Looks each moment up, and answers in the same order. It never rejects. */
  lookUp(moments: readonly Moment[]): Promise<Lookup[]>;
}

/** Lookups by record, time and place, so that none is applied to a record that has moved since. */
export type Lookups = ReadonlyMap<string, Lookup>;

/** A record that a sync has read, after and before its changes. */
interface Touched {
  copy: ServerCopy;
  previous: ServerCopy | undefined;
}

/**
 * A record's time, place and snapshot. Undefined if it has none, or only a newer server can read
 * it.
 */
const momentOf = (copy?: ServerCopy) =>
  copy?.fields?.snapshot ? momentSchema.safeParse(copy.fields).data : undefined;

/** The records whose snapshots are due another try. There are nearly always none. */
export function dueRetries({ retries }: SyncHead, now: number): Address[] {
  return now >= retries.dueAt ? retries.addresses.slice(0, RETRIES_PER_SYNC) : [];
}

/** Looks up the moments that `completeSnapshots` asked for. It is slow, so call it outside a transaction. */
export async function lookUpMoments(
  source: SnapshotSource,
  moments: ReadonlyMap<string, Moment>,
): Promise<Lookups> {
  const results = await source.lookUp([...moments.values()]);
  return new Map([...moments.keys()].map((key, index) => [key, results[index]]));
}

/**
 * Fills snapshots' gaps from `lookups`: those of new or moved records, up to the day's allowance, and
 * those that are due a retry. Returns the copies that gained readings, and the moments that it needed.
 * A record whose lookup failed or is missing, or whose time is still to come, is retried later.
 */
export function completeSnapshots(
  { now, lookups }: { now: number; lookups?: Lookups },
  touched: readonly Touched[],
  head: SyncHead,
  due: readonly Address[],
) {
  const duePaths = new Set(due.map(pathOf));
  const candidates = touched.flatMap(toCandidate);
  const incomplete = candidates.filter(({ moment }) => canStillBeCompleted(moment, now));

  const day = limitDay(now).start;
  const count = head.completions.day === day ? head.completions.count : 0;
  const granted = incomplete.filter(({ isNew }) => isNew).slice(0, COMPLETIONS_PER_DAY - count);
  const retried = incomplete.filter(({ copy, isNew }) => !isNew && duePaths.has(pathOf(copy)));
  const allowed = [...granted, ...retried];
  const tried = allowed.filter(({ moment }) => !isStillToCome(moment.time, now));
  const found = new Map(tried.map(({ copy, key }) => [copy, lookups?.get(key)]));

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
    neededMoments: new Map(tried.map(({ key, moment }) => [key, moment])),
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
  const kept = isNew && before ? splitReadings(before, moment).kept : [];
  const key = [pathOf(copy), moment.time, moment.lat, moment.lon].join();
  return [{ copy, moment, key, isNew, kept }];
}
