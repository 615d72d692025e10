import { readBoat } from "@/preferences/boat";
import { readTrackPoints } from "@/sync";
import { recordingState } from "@/tracks/recording";
import { type DayLog, joinTracks } from "@core/logbook/dayLog";
import { blankEffort } from "@core/logbook/effort";
import type { DayTrack } from "@core/logbook/recap";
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
  return { points, line: joinTracks(points, span), isGrowing };
}

/** A day's line and hours of fishing. A track that has not been measured yet gives its hours so far. */
export async function loadDayTrack(log: DayLog): Promise<DayTrack & { isGrowing: boolean }> {
  const { points, line, isGrowing } = await loadDayLine(log);
  const { cruiseKt } = readBoat() ?? ASSUMED_HANDLING;
  const measuring = log.tracks.map(async (track, index) => {
    if (track.effort || points[index].length === 0) return track;
    const spans = await findFishingSpans(points[index], cruiseKt, yieldToScreen);
    return { effort: blankEffort(spans, points[index][0], track.startedAt) };
  });
  return { line, isGrowing, tracks: await Promise.all(measuring) };
}
