import { getServices } from "@/services";
import { loadRecords, readRecords, readTrackPoints } from "@/sync";
import { showToast } from "@/ui/Toast";
import { ApiError } from "@core/api/errors";
import { writeGpx } from "@core/exchange";
import type { Track, Waypoint, Zone } from "@core/records";
import type { SavedMark } from "@core/saved";
import { isPartial, segmentsOf } from "@core/tracks";

export async function exportEverything(): Promise<void> {
  await loadRecords();
  await share("Blueseam", readRecords("waypoints"), readRecords("zones"), readRecords("tracks"));
}

export function exportMarks(title: string, marks: readonly SavedMark[]): Promise<void> {
  return share(
    title,
    marks.flatMap(({ kind, record }) => (kind === "waypoints" ? record : [])),
    marks.flatMap(({ kind, record }) => (kind === "zones" ? record : [])),
    marks.flatMap(({ kind, record }) => (kind === "tracks" ? record : [])),
  );
}

/** Exports what this phone has of each track, and says so when that is not all. */
async function share(
  title: string,
  spots: readonly Waypoint[],
  zones: readonly Zone[],
  recorded: readonly Track[],
) {
  const tracks = [];
  const incomplete: string[] = [];
  for (const track of recorded) {
    const points = await readTrackPoints(track.id);
    const segments = segmentsOf(points).map((segment) =>
      segment.map(({ lat, lon, t }) => ({ lat, lon, time: t ?? undefined })),
    );
    if (points.length > 0) tracks.push({ name: track.name, segments });
    if (points.length === 0 || isPartial(track, points)) incomplete.push(track.name);
  }
  const subject =
    incomplete.length === 1 ? `${incomplete[0]} is` : `${incomplete.length} tracks are`;
  const reason = `${subject} still recording or syncing.`;
  if (incomplete.length > 0 && tracks.length + spots.length + zones.length === 0) {
    throw new ApiError("unavailable", `Nothing to export yet: ${reason}`);
  }

  const waypoints = spots.map((spot) => ({ ...spot, time: spot.createdAt }));
  const text = writeGpx({ waypoints, zones: [...zones], tracks });
  await getServices().sharing.shareFile({ title, type: "gpx", text });
  if (incomplete.length > 0) showToast(`The file is incomplete: ${reason}`);
}
