import { str as crc32 } from "crc-32";
import type { Marks } from "../exchange";
import { isSamePoint } from "../geo";
import type { Track, TrackPoint } from "../records";
import type { NewRecord } from "../sync";
import { lengthNm, roundPosition } from "../tracks";
import { importIdOf } from "./importId";
import { fittedName } from "./names";

export interface SavedTracks {
  tracks: readonly Track[];
  pointsOf(trackId: string): Promise<readonly TrackPoint[]>;
}

/**
 * A track to import. A draft with a saved track's id completes that track, whose import was
 * interrupted.
 */
export interface PlannedTrack {
  draft: NewRecord<"tracks"> & { id: string };
  points: TrackPoint[];
}

interface Lookalike {
  id: string;
  points?: readonly TrackPoint[];
}

/** The tracks that are not saved yet, and the ids of the others. A track is known by its points alone. */
export async function planTracks(tracks: Marks["tracks"], saved: SavedTracks, now: number) {
  // Only tracks with the same start and length are read and compared.
  const lookalikes = new Map<string, Lookalike[]>();
  function lookalikesOf({ start, distanceNm }: NewRecord<"tracks">): Lookalike[] {
    const key = `${start?.lat} ${start?.lon} ${distanceNm.toFixed(3)}`;
    const found = lookalikes.get(key) ?? [];
    lookalikes.set(key, found);
    return found;
  }
  for (const track of saved.tracks) lookalikesOf(track).push({ id: track.id });

  const planned: PlannedTrack[] = [];
  const knownIds: string[] = [];
  for (const { draft, points } of tracks.map((track) => trackOf(track, now))) {
    const others = lookalikesOf(draft);
    for (const other of others) other.points ??= await saved.pointsOf(other.id);
    const same = others.find((other) =>
      other.points?.every((point, index) => agrees(point, points[index])),
    );
    if (same?.points?.length === points.length) {
      knownIds.push(same.id);
      continue;
    }
    planned.push({ draft: { ...draft, id: same?.id ?? draft.id }, points });
    if (same) same.points = points;
    else others.push({ id: draft.id, points });
  }
  const savedIds = new Set(saved.tracks.map(({ id }) => id));
  return { planned, knownIds: knownIds.filter((id) => savedIds.has(id)) };
}

/**
 * Whether an imported point matches a saved one. A plotter may hand a track back without its times.
 */
function agrees(kept: TrackPoint, read: TrackPoint | undefined): boolean {
  return !!read && isSamePoint(kept, read) && (read.t === null || read.t === kept.t);
}

function trackOf({ name, segments }: Marks["tracks"][number], now: number): PlannedTrack {
  const points = segments.flatMap((segment, number) =>
    segment.map((point, index): TrackPoint => {
      const kept = { ...roundPosition(point), t: point.time ?? null };
      return number > 0 && index === 0 ? { ...kept, startsSegment: true } : kept;
    }),
  );
  const times = points.flatMap(({ t }) => t ?? []);
  const span =
    times.length > 0
      ? {
          startedAt: times.reduce((a, b) => Math.min(a, b)),
          endedAt: times.reduce((a, b) => Math.max(a, b)),
        }
      : { startedAt: now, endedAt: now, isUntimed: true as const };
  const start = roundPosition(points[0]);
  const checksum = points.reduce((seed, { lat, lon, t }) => crc32(`${lat} ${lon} ${t}`, seed), 0);
  return {
    draft: {
      id: importIdOf(`track ${start.lat} ${start.lon} ${points.length} ${checksum}`),
      name: fittedName(name ?? "Imported track"),
      ...span,
      start,
      distanceNm: lengthNm(points),
      shownAt: now,
    },
    points,
  };
}
