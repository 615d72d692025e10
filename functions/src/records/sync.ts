import { type Cursor, pathOf, type SyncReply, type SyncRequest } from "@core/api/sync";
import { RECORD_KINDS, type RecordKind } from "@core/records";
import type { SnapshotSource } from "./completion";
import type { Ledger } from "./ledger";
import { push } from "./push";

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

export async function handleSync(
  ledger: Ledger,
  snapshots: SnapshotSource,
  request: SyncRequest,
): Promise<SyncReply> {
  const pushed = await ledger.transact((transaction) =>
    push(transaction, ledger.uid, request.changes, snapshots),
  );

  const pages = await Promise.all(
    RECORD_KINDS.map(async (kind) => {
      const seen = request.cursor[kind] ?? 0;
      const latest = pushed.sequences[kind] ?? 0;
      // A phone that was up to date lacks only what this push wrote, which is in the reply already.
      const isBehind = seen < (pushed.sequencesBefore[kind] ?? 0);
      const copies = isBehind ? await ledger.changedAfter(kind, seen, PAGE_SIZES[kind]) : [];
      const reached = copies.at(-1)?.sequence ?? latest;
      return { kind, copies, reached, hasMore: reached < latest };
    }),
  );

  const cursor: Cursor = Object.fromEntries(pages.map(({ kind, reached }) => [kind, reached]));
  const oldestFirst = [...pushed.copies, ...pages.flatMap(({ copies }) => copies)];
  return {
    copies: [...new Map(oldestFirst.map((copy) => [pathOf(copy), copy])).values()],
    rejections: pushed.rejections,
    cursor,
    hasMore: [pushed, ...pages].some(({ hasMore }) => hasMore),
  };
}
