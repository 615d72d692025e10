import { pathOf, type SyncReply, type SyncRequest } from "@core/api/sync";
import { RECORD_KINDS, type RecordKind } from "@core/records";
import { sum } from "es-toolkit/math";
import * as logger from "firebase-functions/logger";
import type { AccountRecords, RecordsTransaction, SyncHead } from "./accountRecords";
import { lookUpMoments, type SnapshotSource } from "./completion";
import { hideLaterPort } from "./firstReleaseTrips";
import { type Batch, push, type RecordChange } from "./push";
import { findUnsigned, signCopies } from "./signatures";
import { addUsage, checkUsage } from "./usage";
import { addVersion, latestVersion, wasRestored } from "./versions";

/** Records of each kind in one reply: fewer of those that are large. */
const PAGE_SIZES: Record<RecordKind, number> = {
  settings: 1,
  trips: 25,
  tracks: 200,
  zones: 25,
  catches: 200,
  observations: 200,
  days: 50,
  reports: 25,
  waypoints: 1000,
  trackChunks: 10,
};

/** The kinds that the first release knows. It refuses a whole reply that names any other. */
const FIRST_RELEASE_KINDS: RecordKind[] = [
  "trips",
  "tracks",
  "zones",
  "catches",
  "observations",
  "reports",
  "waypoints",
  "trackChunks",
];

const RESTORED_REPLY: SyncReply = {
  copies: [],
  rejections: [],
  cursor: {},
  hasMore: true,
  wasRestored: true,
};

/**
 * A callback for the records that a sync created, changed or deleted. It runs after the save and
 * before the reply.
 */
export type OnRecordsChanged = (uid: string, changes: readonly RecordChange[]) => Promise<void>;

/** Saves a phone's changes, and replies with a page of what has changed since its cursor. */
export async function handleSync(
  account: AccountRecords,
  snapshots: SnapshotSource,
  request: SyncRequest,
  onRecordsChanged?: OnRecordsChanged,
): Promise<SyncReply> {
  const { uid } = account;
  const { changes, cursor } = request;
  const batch = { uid, changes, cursor, unsigned: await findUnsigned(account, changes) };
  const save = (lookups?: Batch["lookups"]) =>
    account.transact((transaction) =>
      saveBatch(transaction, request, { ...batch, lookups }, snapshots.clock.now()),
    );
  let saved = await save();
  // Tiles and tides are read between two transactions, so that they hold up no other sync.
  while (saved instanceof Map) saved = await save(await lookUpMoments(snapshots, saved));
  if (!saved) return RESTORED_REPLY;

  if (saved.recordChanges.length > 0) {
    await onRecordsChanged?.(uid, saved.recordChanges).catch((error) =>
      logger.error("Records were saved, but what follows from that failed", error),
    );
  }

  const pages = await Promise.all(saved.pages.map((page) => readPage(account, page)));
  const oldestFirst = [...saved.copies, ...pages.flatMap(({ copies }) => copies)];
  const readable = oldestFirst.filter(({ kind }) => kindsKnownTo(request).includes(kind));
  const copies = [...new Map(readable.map((copy) => [pathOf(copy), copy])).values()];
  const signed = await signCopies(account, copies);
  return {
    copies: request.version ? signed : signed.map(hideLaterPort),
    rejections: saved.rejections,
    cursor: Object.fromEntries(pages.map(({ kind, reached }) => [kind, reached])),
    hasMore: [saved, ...pages].some(({ hasMore }) => hasMore),
    version: saved.version,
  };
}

/** The kinds that a request's app can read. The first release is the one that sends no version. */
function kindsKnownTo({ version }: SyncRequest): RecordKind[] {
  return version ? RECORD_KINDS : FIRST_RELEASE_KINDS;
}

/**
 * Saves the batch, and counts it and the pages that will follow toward the day's usage. It saves nothing
 * and returns null if the phone must start over, or the moments to look up if the batch needs lookups.
 */
async function saveBatch(
  transaction: RecordsTransaction,
  request: SyncRequest,
  batch: Batch,
  now: number,
) {
  const { head } = transaction;
  const used = checkUsage(head, now);
  if (await wasRestored(transaction, request)) return null;

  const pushed = await push(transaction, batch, now);
  if (!batch.lookups && pushed.neededMoments.size > 0) return pushed.neededMoments;

  const pages = planPages(request, head, pushed.head);
  const versions = pushed.written.length > 0 ? addVersion(transaction) : head.versions;
  const readsBeforeLookups = batch.lookups ? pushed.reads + 1 : 0;
  const reads = readsBeforeLookups + pushed.reads + sum(pages.map(({ size }) => size));
  // A sync with nothing to do has read only the head, and writes nothing.
  if (reads > 0) {
    const writes = pushed.written.length + pushed.erased.length;
    const usage = addUsage(used, { reads: reads + 1, writes: writes + 1 });
    transaction.write({ ...pushed.head, versions, usage }, pushed.written);
    transaction.erase(pushed.erased);
  }
  return { ...pushed, pages, version: latestVersion(versions) };
}

/** The part of one kind's changes that a reply will carry. */
interface Page {
  kind: RecordKind;
  seen: number;
  latest: number;
  /** The most records that it can hold. */
  size: number;
  isPostponed: boolean;
}

function planPages(request: SyncRequest, before: SyncHead, after: SyncHead): Page[] {
  return kindsKnownTo(request).map((kind) => {
    const seen = request.cursor[kind] ?? 0;
    const latest = after.sequences[kind] ?? 0;
    // A phone that was up to date lacks only what this push wrote, which is in the reply already.
    const isBehind = seen < (before.sequences[kind] ?? 0);
    // Chunks wait until those of deleted tracks are gone, or the phone would keep some for good.
    const isPostponed = kind === "trackChunks" && after.deletedTrackIds.length > 0;
    const size = isBehind && !isPostponed ? Math.min(latest - seen, PAGE_SIZES[kind]) : 0;
    return { kind, seen, latest, size, isPostponed };
  });
}

async function readPage(account: AccountRecords, { kind, seen, latest, size, isPostponed }: Page) {
  if (isPostponed) return { kind, copies: [], reached: seen, hasMore: true };
  const found = size > 0 ? await account.changedAfter(kind, seen, PAGE_SIZES[kind]) : [];
  // What another sync has written since belongs to a later version than this reply's.
  const copies = found.filter(({ sequence }) => sequence <= latest);
  const reached = copies.at(PAGE_SIZES[kind] - 1)?.sequence ?? latest;
  return { kind, copies, reached, hasMore: reached < latest };
}
