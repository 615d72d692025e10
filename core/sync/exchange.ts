import {
  type Address,
  type Change,
  MAX_CHANGES,
  MAX_SYNC_BYTES,
  pathOf,
  type ServerCopy,
  type SyncReply,
  type SyncRequest,
} from "../api/sync";
import { RECORD_KINDS, type RecordKind } from "../records";
import { deletionOf } from "./editor";
import { type Entry, withServerCopy } from "./entry";
import type { Replica, Revision } from "./replica";
import { chunksOf } from "./trackPoints";

/** A character takes up to three bytes, and the last change of a batch may overshoot. */
const MAX_BATCH_CHARACTERS = MAX_SYNC_BYTES / 4;
const KINDS_WITH_FILES: RecordKind[] = ["catches", "observations", "trackChunks"];

type Send = (request: SyncRequest) => Promise<SyncReply>;

interface Outgoing {
  change: Change;
  /** As it stood when the change left. */
  entry: Entry | undefined;
}

/** Pushes and pulls until nothing is left. It can stop at any step, but only one may run at a time. */
export async function synchronize(replica: Replica, send: Send): Promise<void> {
  await replica.load();
  let cursor = await replica.shelf.readCursor();
  let hasMore = true;
  while (hasMore || firstQueuedKind(replica)) {
    const batch = await nextBatch(replica);
    const reply = await send({ changes: batch.map(({ change }) => change), cursor });
    await receive(replica, batch, reply);
    // Last, so that a crash before it brings the same page again.
    if (reply.copies.length > 0) await replica.shelf.writeCursor(reply.cursor);
    ({ cursor, hasMore } = reply);
  }
}

function firstQueuedKind(replica: Replica): RecordKind | undefined {
  return RECORD_KINDS.find((kind) => replica.tables[kind].queued.size > 0);
}

/** Of one kind only, so that on a weak signal a catch does not share the fate of a large import. */
async function nextBatch(replica: Replica): Promise<Outgoing[]> {
  const kind = firstQueuedKind(replica);
  if (!kind) return [];
  const { queued, entries } = replica.tables[kind];
  const batch: Outgoing[] = [];
  let characters = 0;
  for (const id of queued) {
    if (batch.length === MAX_CHANGES || characters > MAX_BATCH_CHARACTERS) break;
    const entry = entries.get(id);
    const change = await changeOf(replica, { kind, id }, entry);
    characters += JSON.stringify(change).length;
    batch.push({ change, entry });
  }
  return batch;
}

async function changeOf(replica: Replica, address: Address, entry?: Entry): Promise<Change> {
  let edits = entry?.edits ?? [];
  if (address.kind === "trackChunks" && edits.length > 0) {
    const points = await replica.shelf.readPoints(address.id);
    edits = edits.map((edit) => ({ ...edit, fields: { ...edit.fields, points } }));
  }
  return { ...address, edits, isDeleted: entry?.isDeleted ?? false };
}

async function receive(replica: Replica, batch: Outgoing[], { copies, rejections }: SyncReply) {
  const sent = new Map(batch.map(({ change, entry }) => [pathOf(change), entry]));
  await replica.commit(
    rejections.map(({ reason, ...address }) => ({
      ...address,
      // A record that was changed meanwhile gets another try.
      revise: (entry) =>
        entry && entry === sent.get(pathOf(address)) ? { ...entry, rejection: reason } : entry,
    })),
  );

  const revisions: Revision[] = [];
  for (const received of copies) {
    const copy = await settleFiles(replica, received);
    revisions.push({
      kind: copy.kind,
      id: copy.id,
      revise: (entry) => withServerCopy(entry, copy),
    });
  }
  await replica.commit(revisions);

  // Asking once is enough for a record that the server does not have.
  for (const { change } of batch) {
    const table = replica.tables[change.kind];
    if (!table.unsynced.has(change.id)) table.queued.delete(change.id);
  }
}

/** Brings what lies outside a record's own key into line, and returns what belongs inside it. */
async function settleFiles(replica: Replica, copy: ServerCopy): Promise<ServerCopy> {
  const { kind, id, fields } = copy;
  if (fields && kind === "trackChunks") {
    await replica.shelf.writePoints(id, fields.points);
    return { ...copy, fields: { ...fields, points: [] } };
  }
  if (!fields && kind === "tracks") {
    const chunks = chunksOf(replica, id);
    await replica.commit(chunks.map((chunk) => deletionOf({ kind: "trackChunks", id: chunk.id })));
  }
  if (!fields && KINDS_WITH_FILES.includes(kind) && replica.tables[kind].has(id)) {
    await replica.shelf.removeAttachments(id);
  }
  return copy;
}
