import { ApiError } from "@core/api/errors";
import { type Change, pathOf, type ServerCopy, type SyncReply } from "@core/api/sync";
import { completeSnapshots, dueRetries, type SnapshotSource } from "./completion";
import type { LedgerTransaction } from "./ledger";
import { merge } from "./merge";

const NUMBERED_PER_SYNC = 50;

/** Merges a batch into the account's records, and numbers each record that it changes. */
export async function push(
  { head, read, write }: LedgerTransaction,
  uid: string,
  changes: readonly Change[],
  snapshots: SnapshotSource,
) {
  const announced = head.unnumbered.slice(0, NUMBERED_PER_SYNC);
  const due = dueRetries(head, snapshots.clock.now());
  const stored = await read([...announced, ...due, ...changes]);
  const before = new Map<string, ServerCopy>(stored.map((copy) => [pathOf(copy), copy]));

  const after = new Map(before);
  const rejections: SyncReply["rejections"] = [];
  for (const change of changes) {
    try {
      const merged = merge(uid, after.get(pathOf(change)), change);
      if (merged) after.set(pathOf(change), merged);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      rejections.push({ kind: change.kind, id: change.id, reason: error.message });
    }
  }

  const touched = [...after].map(([path, copy]) => ({ copy, previous: before.get(path) }));
  const { completed, ...tallies } = await completeSnapshots(snapshots, touched, head, due);
  for (const copy of completed) after.set(pathOf(copy), copy);

  const announcedPaths = announced.map(pathOf);
  const changed = [...after].filter(
    ([path, copy]) => copy !== before.get(path) || announcedPaths.includes(path),
  );

  const sequences = { ...head.sequences };
  const numbered = changed.map(([, copy]) => {
    const sequence = (sequences[copy.kind] ?? 0) + 1;
    sequences[copy.kind] = sequence;
    return { ...copy, sequence };
  });
  const unnumbered = head.unnumbered.slice(NUMBERED_PER_SYNC);
  if (numbered.length + announced.length + due.length > 0)
    write({ sequences, unnumbered, ...tallies }, numbered);

  return {
    copies: [...after.values()],
    rejections,
    sequencesBefore: head.sequences,
    sequences,
    hasMore: unnumbered.length > 0,
  };
}
