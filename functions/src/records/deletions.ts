import { type Address, type Change, MAX_CHANGES, pathOf, type ServerCopy } from "@core/api/sync";
import { isOfKnownKind, trackChunkSchema } from "@core/records";
import { HOUR_MS } from "@core/time";
import { uniq } from "es-toolkit/array";
import type { RecordsTransaction, SyncHead } from "./accountRecords";

/**
 * How long the deletion of an unknown record is remembered: far longer than its creation could be
 * under way.
 */
const EARLY_DELETION_MS = HOUR_MS;
/**
 * How many writers such a deletion remembers. A creation still under way came from one of the
 * latest.
 */
const STAMPS_PER_EARLY_DELETION = 10;
/** How many tracks one query covers, which is the most that Firestore's "in" filter takes. */
const TRACKS_PER_SYNC = 30;
const CHUNKS_PER_SYNC = 100;

/** Records deleted before they arrived. They get no document, so that deleting unknown ids costs none. */
export function earlyDeletionsOf({ earlyDeletions }: SyncHead): ServerCopy[] {
  return earlyDeletions
    .filter(isOfKnownKind)
    .map(({ kind, id, applied }) => ({ kind, id, fields: null, applied }));
}

/** The head's list with these deletions added, and without those that have expired. */
export function addEarlyDeletions(
  { earlyDeletions }: SyncHead,
  deletions: readonly ServerCopy[],
  now: number,
): SyncHead["earlyDeletions"] {
  const paths = new Set(deletions.map(pathOf));
  const kept = earlyDeletions.filter((one) => one.until > now && !paths.has(pathOf(one)));
  const added = deletions.map(({ kind, id, applied }) => ({
    kind,
    id,
    applied: applied.slice(-STAMPS_PER_EARLY_DELETION),
    until: now + EARLY_DELETION_MS,
  }));
  return [...kept, ...added].slice(-MAX_CHANGES);
}

/** The track that a change would add a chunk to. */
export function trackOf({ kind, edits, resent }: Change): Address | undefined {
  if (kind !== "trackChunks") return;
  const fields = resent?.fields ?? edits.at(0)?.fields;
  const id = trackChunkSchema.shape.trackId.safeParse(fields?.trackId).data;
  return id ? { kind: "tracks", id } : undefined;
}

/**
 * The chunks to erase now that these records have changed, and the deleted tracks that may have more
 * for the next sync. The server finds them, since the phone that deletes a track may hold only some.
 */
export async function findOrphanedChunks(
  { head, findChunks }: RecordsTransaction,
  changed: readonly ServerCopy[],
) {
  const tracks = changed.filter(({ kind }) => kind === "tracks");
  const live = new Set(tracks.filter(({ fields }) => fields).map(({ id }) => id));
  const ids = uniq([...head.deletedTrackIds, ...tracks.map(({ id }) => id)]);
  const deleted = ids.filter((id) => !live.has(id));

  const chunks: Address[] = [];
  let queries = 0;
  while (deleted.length > 0 && chunks.length < CHUNKS_PER_SYNC) {
    const room = CHUNKS_PER_SYNC - chunks.length;
    const found = await findChunks(deleted.slice(0, TRACKS_PER_SYNC), room);
    queries++;
    chunks.push(...found);
    if (found.length < room) deleted.splice(0, TRACKS_PER_SYNC);
  }
  return { chunks, deletedTrackIds: deleted, reads: queries + chunks.length };
}
