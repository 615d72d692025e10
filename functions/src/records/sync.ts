import { type Cursor, pathOf, type SyncReply, type SyncRequest } from "@core/api/sync";
import { RECORD_KINDS, type RecordKind } from "@core/records";
import { sum } from "es-toolkit/math";
import * as logger from "firebase-functions/logger";
import type { AccountRecords, RecordsTransaction, SyncHead } from "./accountRecords";
import type { SnapshotSource } from "./completion";
import { type Batch, push, type RecordChange } from "./push";
import { findUnsigned, signCopies } from "./signatures";
import { addUsage, checkUsage } from "./usage";
import { addVersion, latestVersion, wasRestored } from "./versions";

/** Records of each kind in one reply: fewer of those that are large. */
const PAGE_SIZES: Record<RecordKind, number> = {
  trips: 25,
  tracks: 200,
  zones: 25,
  catches: 200,
  observations: 200,
  reports: 25,
  waypoints: 1000,
  trackChunks: 10,
};

const RESTORED_REPLY: SyncReply = {
  copies: [],
  rejections: [],
  cursor: {},
  hasMore: true,
  wasRestored: true,
};

/** Told of the records that a sync has created, changed or deleted, once they are saved and before it replies. */
export type OnRecordsChanged = (uid: string, changes: readonly RecordChange[]) => Promise<void>;

export async function handleSync(
  account: AccountRecords,
  snapshots: SnapshotSource,
  request: SyncRequest,
  onRecordsChanged?: OnRecordsChanged,
): Promise<SyncReply> {
  const { uid } = account;
  const { changes, cursor } = request;
  const batch = { uid, changes, cursor, unsigned: await findUnsigned(account, changes) };
  const saved = await account.transact((transaction) =>
    saveBatch(transaction, request, batch, snapshots),
  );
  if (!saved) return RESTORED_REPLY;

  if (saved.recordChanges.length > 0) {
    await onRecordsChanged?.(uid, saved.recordChanges).catch((error) =>
      logger.error("Records were saved, but what follows from that failed", error),
    );
  }

  const pages = await Promise.all(saved.pages.map((page) => readPage(account, page)));
  const oldestFirst = [...saved.copies, ...pages.flatMap(({ copies }) => copies)];
  const copies = [...new Map(oldestFirst.map((copy) => [pathOf(copy), copy])).values()];
  return {
    copies: await signCopies(account, copies),
    rejections: saved.rejections,
    cursor: Object.fromEntries(pages.map(({ kind, reached }) => [kind, reached])),
    hasMore: [saved, ...pages].some(({ hasMore }) => hasMore),
    version: saved.version,
  };
}

/** Saves the batch, and counts it and the pages that will follow. Null if the phone must start over. */
async function saveBatch(
  transaction: RecordsTransaction,
  request: SyncRequest,
  batch: Batch,
  snapshots: SnapshotSource,
) {
  const { head } = transaction;
  const used = checkUsage(head, snapshots.clock.now());
  if (await wasRestored(transaction, request)) return null;

  const pushed = await push(transaction, batch, snapshots);
  const pages = planPages(request.cursor, head, pushed.head);
  const versions = pushed.written.length > 0 ? addVersion(transaction) : head.versions;
  const reads = pushed.reads + sum(pages.map(({ size }) => size));
  // A sync with nothing to do has read only the head, and writes nothing.
  if (reads > 0) {
    const writes = pushed.written.length + pushed.erased.length;
    const usage = addUsage(used, { reads: reads + 1, writes: writes + 1 });
    transaction.write({ ...pushed.head, versions, usage }, pushed.written);
    transaction.erase(pushed.erased);
  }
  return { ...pushed, pages, version: latestVersion(versions) };
}

interface Page {
  kind: RecordKind;
  seen: number;
  latest: number;
  /** The most records that it can hold. */
  size: number;
  isPostponed: boolean;
}

function planPages(cursor: Cursor, before: SyncHead, after: SyncHead): Page[] {
  return RECORD_KINDS.map((kind) => {
    const seen = cursor[kind] ?? 0;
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
