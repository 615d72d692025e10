import {
  type Address,
  type Change,
  FIRST_VERSION,
  MAX_CHANGES,
  MAX_SYNC_BYTES,
  type SyncReply,
  type SyncRequest,
} from "../api/sync";
import { isServerMade, RECORD_KINDS, type RecordKind } from "../records";
import { askForCopy, type Entry, isGone, lastServerCopy, signedRecordOf } from "./entry";
import { type Outgoing, receiveReply } from "./receive";
import type { Progress } from "./recordStorage";
import type { Replica } from "./replica";

/**
 * The size at which a batch is full. A character takes up to three bytes, and the last change may
 * overshoot.
 */
const MAX_BATCH_CHARACTERS = MAX_SYNC_BYTES / 4;

type Send = (request: SyncRequest) => Promise<SyncReply>;

/** Pushes and pulls until nothing is left. It can stop at any step, but only one may run at a time. */
export async function synchronize(replica: Replica, send: Send): Promise<void> {
  await replica.load();
  // The first release was sent only part of a trip that it could not show.
  await requestSignatures(replica, ({ kind, id }) => replica.tables[kind].unreadable.has(id));
  const { recordStorage } = replica;
  let progress = await recordStorage.readProgress();
  let hasMore = true;
  while (hasMore || firstQueuedKind(replica)) {
    const batch = await nextBatch(replica);
    const reply = await send({ changes: batch.map(({ change }) => change), ...progress });
    hasMore = reply.hasMore;
    if (reply.wasRestored) {
      progress = await startOver(replica);
      continue;
    }
    // The version goes first, so that the phone never holds a copy from a later one than it reports.
    const { cursor, version = progress.version } = reply;
    if (version.token !== progress.version.token) await recordStorage.writeVersion(version);
    await receiveReply(replica, batch, reply);
    // The cursor goes last, so that a crash before it brings the same page again.
    if (JSON.stringify(cursor) !== JSON.stringify(progress.cursor))
      await recordStorage.writeCursor(cursor);
    progress = { cursor, version };
  }
}

/** Has the next sync fetch each trip and report that reached this phone before they were signed. */
export function requestSignatures(
  replica: Replica,
  isWanted: (address: Address) => boolean = () => true,
): Promise<void> {
  return replica.commitInBatches(
    RECORD_KINDS.filter(isServerMade).flatMap((kind) =>
      [...replica.tables[kind].entries]
        .filter(([id, entry]) => isWanted({ kind, id }) && !isGone(entry) && !signedRecordOf(entry))
        .map(([id]) => ({ kind, id, revise: askForCopy })),
    ),
  );
}

/** After a restore, queues all that the phone had from the server, and pulls from the beginning. */
async function startOver(replica: Replica): Promise<Progress> {
  const revise = (entry: Entry | null): Entry | null =>
    entry && lastServerCopy(entry) ? { ...entry, mustResend: true, rejection: undefined } : entry;
  for (const kind of RECORD_KINDS) {
    const ids = replica.tables[kind].entries.keys();
    await replica.commitInBatches(ids.map((id) => ({ kind, id, revise })));
  }
  await replica.onServerRestored();
  await replica.recordStorage.writeCursor({});
  // Last, so that after a crash the server reports the restore again.
  await replica.recordStorage.writeVersion(FIRST_VERSION);
  return { cursor: {}, version: FIRST_VERSION };
}

function firstQueuedKind(replica: Replica): RecordKind | undefined {
  return RECORD_KINDS.find((kind) => replica.tables[kind].queued.size > 0);
}

/**
 * The next changes to send. They are of one kind, so that on a weak signal a catch does not fail
 * with a large import.
 */
async function nextBatch(replica: Replica): Promise<Outgoing[]> {
  const kind = firstQueuedKind(replica);
  if (!kind) return [];
  const { queued, entries } = replica.tables[kind];
  const batch: Outgoing[] = [];
  let characters = 0;
  for (const id of queued) {
    if (batch.length === MAX_CHANGES || characters > MAX_BATCH_CHARACTERS) break;
    const entry = entries.get(id);
    const plain = changeOf({ kind, id }, entry);
    const change = kind === "trackChunks" ? await withPoints(replica, plain) : plain;
    characters += JSON.stringify(change).length;
    batch.push({ change, entry });
  }
  return batch;
}

function changeOf(address: Address, entry?: Entry): Change {
  const change = { ...address, edits: entry?.edits ?? [], isDeleted: entry?.isDeleted ?? false };
  return entry?.mustResend ? { ...change, resent: lastServerCopy(entry) } : change;
}

async function withPoints(replica: Replica, change: Change): Promise<Change> {
  const { id, edits, resent } = change;
  const points = await replica.recordStorage.readPoints(id);
  return {
    ...change,
    edits: edits.map((edit) => ({ ...edit, fields: { ...edit.fields, points } })),
    resent: resent?.fields ? { ...resent, fields: { ...resent.fields, points } } : undefined,
  };
}
