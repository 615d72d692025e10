import { readBoat } from "@/preferences/boat";
import { readTrackPoints } from "@/sync";
import { recordingState } from "@/tracks/recording";
import { trimToBoat } from "@core/logbook/boatLine";
import { type DayLog, joinTracks } from "@core/logbook/dayLog";
import { blankEffort } from "@core/logbook/effort";
import type { Track, TrackPoint } from "@core/records";
import { ASSUMED_HANDLING } from "@core/records/boat";
import { findFishingSpans, isPartial } from "@core/tracks";
import { yieldToScreen } from "@core/util/steps";

async function readPoints({ id }: Track): Promise<readonly TrackPoint[]> {
  const { journal } = recordingState;
  return journal?.head.id === id ? journal.points : readTrackPoints(id);
}

/** The boat's line through a day, and whether more is to come: by recording, or from another phone. */
export async function loadDayLine({ tracks, span }: DayLog) {
  const points = await Promise.all(tracks.map(readPoints));
  const isGrowing = tracks.some((track, index) => isPartial(track, points[index]));
  const afloat = await Promise.all(points.map((all) => trimToBoat(all, yieldToScreen)));
  return { points, line: joinTracks(afloat, span), isGrowing };
}

/**
 * A day's line, and the tracks that have reached the day. One that is still recording ends at its last
 * point, and one that has not been measured yet gives its hours so far.
 */
export async function loadDayTrack(log: DayLog) {
  const { points, line, isGrowing } = await loadDayLine(log);
  const { cruiseKt } = readBoat() ?? ASSUMED_HANDLING;
  const measuring = log.tracks.map(async (track, index): Promise<Track[]> => {
    const endedAt = track.endedAt ?? points[index].at(-1)?.t ?? track.startedAt;
    if (endedAt < log.span.start) return [];
    if (track.effort || points[index].length === 0) return [{ ...track, endedAt }];
    const spans = await findFishingSpans(points[index], cruiseKt, yieldToScreen);
    return [{ ...track, endedAt, effort: blankEffort(spans, points[index][0], track.startedAt) }];
  });
  return { line, isGrowing, tracks: (await Promise.all(measuring)).flat() };
}
