import { getServices } from "@/services";
import { loadRecords, readRecords, readTrackPoints } from "@/sync";
import { writeGpx } from "@core/exchange";
import type { Track, Waypoint, Zone } from "@core/records";
import type { SavedMark } from "@core/saved";
import { segmentsOf } from "@core/tracks";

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

/** A track goes out once it has been stopped. */
async function share(
  title: string,
  spots: readonly Waypoint[],
  zones: readonly Zone[],
  recorded: readonly Track[],
) {
  const tracks = [];
  for (const { id, name } of recorded.filter(({ endedAt }) => endedAt !== undefined)) {
    const segments = segmentsOf(await readTrackPoints(id)).map((points) =>
      points.map(({ lat, lon, t }) => ({ lat, lon, time: t ?? undefined })),
    );
    tracks.push({ name, segments });
  }
  const waypoints = spots.map((spot) => ({ ...spot, time: spot.createdAt }));
  const text = writeGpx({ waypoints, zones: [...zones], tracks });
  await getServices().sharing.shareFile({ title, type: "gpx", text });
}
