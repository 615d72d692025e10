import type { TrackPoint } from "../records";
import { askForCopy } from "./entry";
import type { Replica } from "./replica";

/** A track's chunks, in order. On a phone their points are in files, not in the records. */
function chunksOf(replica: Replica, trackId: string) {
  return replica.tables.trackChunks
    .list()
    .filter((chunk) => chunk.trackId === trackId)
    .sort((a, b) => a.index - b.index);
}

/** How many of a track's chunks this phone has, and how many of those it must fetch again. */
export function countChunks(replica: Replica, trackId: string) {
  const chunks = chunksOf(replica, trackId);
  const { entries } = replica.tables.trackChunks;
  const damaged = chunks.filter(({ id }) => entries.get(id)?.isUnconfirmed).length;
  return { intact: chunks.length - damaged, damaged };
}

/**
 * A track's points. A chunk that has not arrived leaves a break in the line. So does one whose file
 * is damaged, until the next sync has fetched it again.
 */
export async function loadTrackPoints(replica: Replica, trackId: string): Promise<TrackPoint[]> {
  await replica.load();
  const points: TrackPoint[] = [];
  const damaged: string[] = [];
  let expected = 0;
  for (const { id, index } of chunksOf(replica, trackId)) {
    const read = await replica.recordStorage.readPoints(id);
    if (!read) damaged.push(id);
    const [first, ...rest] = read ?? [];
    if (!first) continue;
    points.push(index === expected ? first : { ...first, startsSegment: true }, ...rest);
    expected = index + 1;
  }
  if (damaged.length > 0) {
    await replica.commit(damaged.map((id) => ({ kind: "trackChunks", id, revise: askForCopy })));
  }
  return points;
}

/** Removes deleted tracks' chunks from this phone. The server removes its own. */
export async function removeChunks(replica: Replica, trackIds: readonly string[]): Promise<void> {
  await replica.load();
  const deleted = new Set(trackIds);
  const chunks = replica.tables.trackChunks.list().filter(({ trackId }) => deleted.has(trackId));
  await replica.commit(chunks.map(({ id }) => ({ kind: "trackChunks", id, revise: () => null })));
  for (const { id } of chunks) await replica.recordStorage.removeAttachments(id);
}
