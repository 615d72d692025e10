import type { TrackPoint } from "../records";
import type { Replica } from "./replica";

/** In order. A phone's copy of a chunk has no points: they lie in a file beside it. */
export function chunksOf(replica: Replica, trackId: string) {
  return replica.tables.trackChunks
    .list()
    .filter((chunk) => chunk.trackId === trackId)
    .sort((a, b) => a.index - b.index);
}

/** A chunk that is damaged, or has not arrived yet, leaves a break in the line. */
export async function pointsOf(replica: Replica, trackId: string): Promise<TrackPoint[]> {
  await replica.load();
  const points: TrackPoint[] = [];
  let expected = 0;
  for (const { id, index } of chunksOf(replica, trackId)) {
    const [first, ...rest] = (await replica.shelf.readPoints(id)) ?? [];
    if (!first) continue;
    points.push(index === expected ? first : { ...first, startsSegment: true }, ...rest);
    expected = index + 1;
  }
  return points;
}
