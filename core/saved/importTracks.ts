import { str as crc32 } from "crc-32";
import type { MarkPoint, Marks } from "../exchange";
import { isSamePoint } from "../geo";
import type { Track, TrackPoint } from "../records";
import type { NewRecord } from "../sync";
import { legNm, roundPosition } from "../tracks";
import { type BeforeStep, forEachInSteps, partOf, phaseOf } from "../util/steps";
import { importIdOf } from "./importId";
import { fittedName } from "./names";

const POINTS_PER_STEP = 250;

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
export async function planTracks(
  tracks: Marks["tracks"],
  saved: SavedTracks,
  now: number,
  beforeStep: BeforeStep,
) {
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
  for (const [index, track] of tracks.entries()) {
    const inTrack = partOf(beforeStep, index, tracks.length);
    const { draft, points } = await trackOf(track, now, inTrack);
    const others = lookalikesOf(draft);
    let same: Lookalike | undefined;
    for (const other of others) {
      other.points ??= await saved.pointsOf(other.id);
      if (await startsWith(points, other.points, phaseOf(inTrack, 1, 1))) same ??= other;
    }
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

/** Whether imported points begin with saved ones. A plotter may hand a track back without its times. */
async function startsWith(
  read: readonly TrackPoint[],
  kept: readonly TrackPoint[],
  beforeStep: BeforeStep,
) {
  let agrees = kept.length <= read.length;
  await forEachInSteps(agrees ? kept : [], POINTS_PER_STEP, beforeStep, (point, index) => {
    const { t } = read[index];
    agrees &&= isSamePoint(read[index], point) && (t === null || t === point.t);
  });
  return agrees;
}

async function trackOf(
  { name, segments }: Marks["tracks"][number],
  now: number,
  beforeStep: BeforeStep,
): Promise<PlannedTrack> {
  const points: TrackPoint[] = [];
  const timed = { startedAt: Infinity, endedAt: 0 };
  let [checksum, distanceNm] = [0, 0];
  function add(read: MarkPoint, index: number) {
    const { lat, lon } = roundPosition(read);
    const t = read.time ?? null;
    points.push(
      index === 0 && points.length > 0 ? { lat, lon, t, startsSegment: true } : { lat, lon, t },
    );
    checksum = crc32(`${lat} ${lon} ${t}`, checksum);
    distanceNm += legNm(points, points.length - 1);
    timed.startedAt = Math.min(timed.startedAt, t ?? Infinity);
    timed.endedAt = Math.max(timed.endedAt, t ?? 0);
  }
  for (const [index, segment] of segments.entries())
    await forEachInSteps(segment, POINTS_PER_STEP, partOf(beforeStep, index, segments.length), add);

  const start = roundPosition(points[0]);
  return {
    draft: {
      id: importIdOf(`track ${start.lat} ${start.lon} ${points.length} ${checksum}`),
      name: fittedName(name ?? "Imported track"),
      ...(timed.endedAt > 0 ? timed : { startedAt: now, endedAt: now, isUntimed: true }),
      start,
      distanceNm,
      shownAt: now,
    },
    points,
  };
}
