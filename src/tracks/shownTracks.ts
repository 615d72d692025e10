import { showOnMap } from "@/map/camera";
import { currentTime } from "@/services";
import { updateRecord, useRecords } from "@/sync";
import type { LatLon } from "@core/geo";
import type { Track } from "@core/records";
import { useMemo } from "react";
import { useRecordingId } from "./recording";

/** How many tracks the map shows. A whole season's would hide the water. */
const MOST_SHOWN = 5;

/** The track being recorded, then those most recently made, imported or asked for. */
export function useShownTracks(): Track[] {
  const tracks = useRecords("tracks");
  const recordingId = useRecordingId();
  return useMemo(() => {
    const rank = ({ id, shownAt = 0 }: Track) => (id === recordingId ? Infinity : shownAt);
    return tracks
      .filter((track) => rank(track) > 0)
      .sort((a, b) => rank(b) - rank(a))
      .slice(0, MOST_SHOWN);
  }, [tracks, recordingId]);
}

export async function showTrack({ id }: Track, points: readonly LatLon[]): Promise<void> {
  await updateRecord("tracks", id, { shownAt: currentTime() });
  showOnMap(points);
}

export function hideTrack({ id }: Track): Promise<void> {
  return updateRecord("tracks", id, { shownAt: undefined });
}
