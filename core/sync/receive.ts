import { type Change, pathOf, type ServerCopy, type SyncReply } from "../api/sync";
import { isOfKnownKind, type RecordKind } from "../records";
import { type Entry, isGone, withServerCopy } from "./entry";
import type { Replica, Revision } from "./replica";
import { removeChunks } from "./trackPoints";

const KINDS_WITH_FILES: RecordKind[] = ["catches", "observations", "trackChunks"];

/** A change on its way to the server. */
export interface Outgoing {
  change: Change;
  /** The record's entry at the time that the change was sent. */
  entry: Entry | undefined;
}

/** Stores the server's answer to a batch. */
export async function receiveReply(replica: Replica, batch: Outgoing[], reply: SyncReply) {
  const sent = new Map(batch.map(({ change, entry }) => [pathOf(change), entry]));
  await replica.commit(
    reply.rejections.filter(isOfKnownKind).map(({ reason, ...address }) => ({
      ...address,
      // A record that was changed meanwhile gets another try.
      revise: (entry) =>
        entry && entry === sent.get(pathOf(address)) ? { ...entry, rejection: reason } : entry,
    })),
  );

  // A restored server's copy may be older than the phone's, until it has taken that one.
  const accepted = new Set(sent.keys());
  for (const rejection of reply.rejections) accepted.delete(pathOf(rejection));
  const isCurrent = (copy: ServerCopy) =>
    accepted.has(pathOf(copy)) || !replica.tables[copy.kind].entries.get(copy.id)?.mustResend;

  const revisions: Revision[] = [];
  for (const received of reply.copies.filter(isOfKnownKind).filter(isCurrent)) {
    const copy = await updateFiles(replica, received);
    const { kind, id, fields } = copy;
    // A deleted track's entry speaks for its chunks.
    const isDropped = kind === "trackChunks" && !fields;
    revisions.push({
      kind,
      id,
      revise: (entry) => (isDropped ? null : withServerCopy(entry, copy)),
    });
  }
  await replica.commit(revisions);

  // Kinds that only a newer version knows are stored like any other, for it to find.
  const unknown = reply.copies.filter((copy) => !isOfKnownKind(copy));
  await replica.recordStorage.write(
    unknown.map((copy) => ({ ...copy, entry: withServerCopy(null, copy) })),
  );

  // Asking once is enough for a record that the server does not have.
  for (const { change } of batch) {
    const table = replica.tables[change.kind];
    if (!table.unsynced.has(change.id)) table.queued.delete(change.id);
  }
}

/**
 * Writes or removes the files of a received record, and returns the copy without what went into
 * them.
 */
async function updateFiles(replica: Replica, copy: ServerCopy): Promise<ServerCopy> {
  const { kind, id, fields } = copy;
  if (fields && kind === "trackChunks") {
    await replica.recordStorage.writePoints(id, fields.points);
    return { ...copy, fields: { ...fields, points: [] } };
  }
  if (fields) return copy;

  const table = replica.tables[kind];
  const entry = withServerCopy(table.entries.get(id) ?? null, copy);
  const wasCreatedAgain = kind !== "trackChunks" && entry !== null && !isGone(entry);
  if (wasCreatedAgain) return copy;
  if (kind === "tracks") await removeChunks(replica, [id]);
  if (KINDS_WITH_FILES.includes(kind) && table.has(id))
    await replica.recordStorage.removeAttachments(id);
  return copy;
}
