import { ApiError } from "@core/api/errors";
import {
  type Address,
  type Change,
  type Cursor,
  pathOf,
  type ServerCopy,
  type SyncReply,
} from "@core/api/sync";
import { envSnapshotSchema, isOfKnownKind } from "@core/records";
import type { Fields } from "@core/records/edits";
import type { RecordsTransaction, SyncHead } from "./accountRecords";
import { completeSnapshots, dueRetries, type Lookups } from "./completion";
import { addEarlyDeletions, earlyDeletionsOf, findOrphanedChunks, trackOf } from "./deletions";
import { checkSettingsChange, merge, withAssumedParts } from "./merge";
import { mergeResent } from "./resent";

const NUMBERED_PER_SYNC = 50;

/** A phone's changes to one account. */
export interface Batch {
  uid: string;
  changes: readonly Change[];
  cursor: Cursor;
  /** The changes that resend or import a trip or a report without the server's signature. */
  unsigned: readonly Change[];
  /** The server's readings for its snapshots, once they have been looked up. */
  lookups?: Lookups;
}

/** A record that a sync wrote. Its fields are null where it did not exist, or is deleted. */
export interface RecordChange extends Address {
  before: Fields | null;
  after: Fields | null;
}

const byPath = <Item extends Address>(items: readonly Item[]) =>
  new Map(items.map((item) => [pathOf(item), item]));

/** Whether only a newer server can read the snapshot. Completing it here would lose readings. */
const hasNewerSnapshot = (copy?: ServerCopy) =>
  !!copy?.fields?.snapshot && !envSnapshotSchema.safeParse(copy.fields.snapshot).success;

/** Merges a batch into the account's records, and numbers each that it changes. The caller writes the result. */
export async function push(transaction: RecordsTransaction, batch: Batch, now: number) {
  const { head, read } = transaction;
  const toNumber = byPath(head.unnumbered.filter(isOfKnownKind).slice(0, NUMBERED_PER_SYNC));
  const due = dueRetries(head, now);
  const tracks = batch.changes.flatMap((change) => trackOf(change) ?? []);
  const wanted = byPath<Address>([...toNumber.values(), ...due, ...batch.changes, ...tracks]);
  const stored = byPath(await read([...wanted.values()]));
  const early = earlyDeletionsOf(head).filter((copy) => wanted.has(pathOf(copy)));
  const before = byPath<ServerCopy>([...early, ...stored.values()]);

  const unseen = [...stored.values()].filter(
    ({ kind, sequence }) => sequence > (batch.cursor[kind] ?? 0),
  );
  const { after, rejections } = mergeBatch(before, byPath(unseen), batch);
  const touched = [...after]
    .map(([path, copy]) => ({ copy, previous: before.get(path) }))
    .filter(({ copy, previous }) => !hasNewerSnapshot(copy) && !hasNewerSnapshot(previous));
  const { completed, neededMoments, ...tallies } = completeSnapshots(
    { now, lookups: batch.lookups },
    touched,
    head,
    due,
  );
  for (const copy of completed) after.set(pathOf(copy), copy);

  // Importing a backup over live data leaves newer documents with numbers that the head has not reached.
  const needsNumber = (copy: ServerCopy) =>
    toNumber.has(pathOf(copy)) ||
    (stored.get(pathOf(copy))?.sequence ?? 0) > (head.sequences[copy.kind] ?? 0);
  const changed = [...after.values()].filter(
    (copy) => copy !== before.get(pathOf(copy)) || needsNumber(copy),
  );
  const resent = byPath(batch.changes.filter((change) => change.resent && !trackOf(change)));
  const hasExisted = (copy: ServerCopy) =>
    copy.fields !== null || stored.has(pathOf(copy)) || resent.has(pathOf(copy));

  const sequences = { ...head.sequences };
  const written = changed.filter(hasExisted).map((copy) => {
    const sequence = (sequences[copy.kind] ?? 0) + 1;
    sequences[copy.kind] = sequence;
    return { ...copy, sequence };
  });
  const orphans = await findOrphanedChunks(transaction, written);
  const neverArrived = changed.filter((copy) => !hasExisted(copy) && copy.kind !== "trackChunks");
  const nextHead: SyncHead = {
    ...head,
    ...tallies,
    sequences,
    unnumbered: head.unnumbered.filter((address) => !toNumber.has(pathOf(address))),
    deletedTrackIds: orphans.deletedTrackIds,
    earlyDeletions: addEarlyDeletions(head, neverArrived, now),
  };

  return {
    head: nextHead,
    written,
    neededMoments,
    erased: orphans.chunks,
    reads: wanted.size + orphans.reads,
    copies: [...after.values()],
    rejections,
    recordChanges: written.map(({ kind, id, fields }): RecordChange => {
      return { kind, id, before: before.get(pathOf({ kind, id }))?.fields ?? null, after: fields };
    }),
    hasMore: nextHead.unnumbered.some(isOfKnownKind) || orphans.deletedTrackIds.length > 0,
  };
}

/** Merges each change. One that breaks a rule is rejected with its reason, and holds up no other. */
function mergeBatch(
  before: ReadonlyMap<string, ServerCopy>,
  unseen: ReadonlyMap<string, ServerCopy>,
  { uid, changes, unsigned }: Batch,
) {
  const after = new Map(before);

  function mergeChange(change: Change): ServerCopy | undefined {
    if (change.kind === "settings") checkSettingsChange(uid, change);
    const track = trackOf(change);
    if (track && after.get(pathOf(track))?.fields === null) {
      return { kind: change.kind, id: change.id, fields: null, applied: [] };
    }
    const current = after.get(pathOf(change));
    const isUnsigned = unsigned.includes(change);
    if (isUnsigned && change.edits.some(({ action }) => action === "create")) {
      throw new ApiError(
        "forbidden",
        "Only a trip or a report that Blueseam made can be imported.",
      );
    }
    if (isUnsigned && !current) throw new ApiError("not-found", "This is not in your account.");
    const resent = isUnsigned ? undefined : change.resent;
    const base = resent ? mergeResent(uid, change, current, resent) : current;
    const missed = unseen.get(pathOf(change));
    return merge(uid, base, missed ? withAssumedParts(change, missed) : change);
  }

  const rejections: SyncReply["rejections"] = [];
  for (const change of changes) {
    try {
      const merged = mergeChange(change);
      if (merged) after.set(pathOf(change), merged);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      rejections.push({ kind: change.kind, id: change.id, reason: error.message });
    }
  }
  return { after, rejections };
}
