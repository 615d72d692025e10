import { str as crc32 } from "crc-32";
import { type MarkPoint, type Marks, MarksError } from "../exchange";
import { boundsAround, type LatLon } from "../geo";
import { formatPosition } from "../navigationText";
import { MAX_NOTE_LENGTH, type Waypoint, type Zone, zoneSchema } from "../records";
import type { Draft } from "../sync";
import { roundPosition } from "../tracks";
import { mirrored, seemsToLackWest } from "./hemisphere";
import { fittedName, shortened } from "./names";
import { type PlannedTrack, planTracks, type SavedTracks } from "./importTracks";

interface Holdings extends SavedTracks {
  waypoints: readonly Waypoint[];
  zones: readonly Zone[];
}

/** What the user may decide in the preview. */
export interface ImportChoices {
  addsWest: boolean;
  keepsRoutesWhole: boolean;
}

/** What a file would add. */
export interface ImportPlan {
  waypoints: Omit<Draft<"waypoints">, "color">[];
  zones: Omit<Draft<"zones">, "color">[];
  tracks: PlannedTrack[];
  /** Left out because they are saved already. */
  knownCount: number;
  shortenedNoteCount: number;
}

function spotKey(point: LatLon): string {
  const { lat, lon } = roundPosition(point);
  return `${lat} ${lon}`;
}

/** Two marks are the same if they have the same name in the same place, as far as GPX can tell. */
function keyOf(name: string, [first, ...rest]: readonly LatLon[]): string {
  const letters = name.replace(/[\s\u0000-\u001F\uFFFD-\uFFFF]/g, "");
  return `${spotKey(first)} ${crc32(letters + rest.map(spotKey).join())}`;
}

export async function planImport(
  marks: Marks,
  saved: Holdings,
  { addsWest, keepsRoutesWhole }: ImportChoices,
  now: number,
): Promise<ImportPlan> {
  const [lines, routes] = keepsRoutesWhole ? [marks.routes, []] : [[], marks.routes];
  const spots = marks.waypoints.map((point) =>
    addsWest && seemsToLackWest(point) ? mirrored(point) : point,
  );
  const waypoints = waypointsOf([...spots, ...routePointsOf(routes, spots)], now);
  const zones = [
    ...new Map(marks.zones.map(zoneOf).map((zone) => [zone.importKey, zone])).values(),
  ];
  const tracks = [
    ...marks.tracks,
    ...lines.map(({ name, points }) => ({ name, segments: [points] })),
  ];

  // The key that a mark came with still finds it after it has been renamed or moved.
  const known = new Set([
    ...saved.waypoints.flatMap((one) => [one.importKey, keyOf(one.name, [one])]),
    ...saved.zones.flatMap((one) => [one.importKey, keyOf(one.name, one.polygon)]),
  ]);
  const newWaypoints = waypoints.filter(
    (one) =>
      !known.has(one.importKey) &&
      !(one.lon > 0 && known.has(keyOf(one.name, [mirrored(one)])) && seemsToLackWest(one)),
  );
  const newZones = zones.filter(({ importKey }) => !known.has(importKey));
  const newTracks = await planTracks(tracks, saved, now);
  return {
    waypoints: newWaypoints.map((one) => ({
      ...one,
      note: one.note && shortened(one.note, MAX_NOTE_LENGTH),
    })),
    zones: newZones,
    tracks: newTracks,
    knownCount:
      waypoints.length +
      zones.length +
      tracks.length -
      (newWaypoints.length + newZones.length + newTracks.length),
    shortenedNoteCount: newWaypoints.filter(({ note = "" }) => note.length > MAX_NOTE_LENGTH)
      .length,
  };
}

/** A point with no name is named after its route, and is left out where the file has a mark already. */
function routePointsOf(routes: Marks["routes"], spots: MarkPoint[]): MarkPoint[] {
  const marked = new Set(routes.length > 0 ? spots.map(spotKey) : []);
  return routes.flatMap((route) =>
    route.points.flatMap((point, index) => {
      const isRepeat = !point.name && !point.note && marked.has(spotKey(point));
      marked.add(spotKey(point));
      const name = point.name ?? `${shortened(route.name ?? "Route", 70)} ${index + 1}`;
      return isRepeat ? [] : { ...point, name };
    }),
  );
}

/** A mark that the file repeats becomes one, with all of its notes. */
function waypointsOf(points: MarkPoint[], now: number) {
  const byKey = new Map<
    string,
    { point: MarkPoint; name: string; notes: Set<string | undefined> }
  >();
  for (const point of points) {
    const fullName = point.name ?? point.note ?? formatPosition(point);
    const name = fittedName(fullName);
    const key = keyOf(name, [point]);
    const mark = byKey.get(key) ?? { point, name, notes: new Set() };
    byKey.set(key, mark);
    for (const text of [fullName, point.note]) if (text && text !== name) mark.notes.add(text);
  }
  return [...byKey].map(([importKey, { point, name, notes }]) => ({
    lat: point.lat,
    lon: point.lon,
    name,
    note: [...notes].join("\n") || undefined,
    createdAt: point.time ?? now,
    importKey,
  }));
}

function zoneOf({ name: fullName = "Imported zone", polygon }: Marks["zones"][number]) {
  const name = fittedName(fullName);
  const issue = zoneSchema.shape.polygon.safeParse(polygon).error?.issues[0];
  if (issue) throw new MarksError(`${issue.message}, and "${name}" has ${polygon.length}.`);
  return { name, polygon, importKey: keyOf(name, polygon) };
}

const PREVIEW_GRID = 60;

/** Enough of a plan's positions to show where it all lies, strays included. */
export function spotsOf({ waypoints, zones, tracks }: ImportPlan): LatLon[] {
  const all: LatLon[] = [
    waypoints,
    ...zones.map(({ polygon }) => polygon),
    ...tracks.map(({ points }) => points),
  ].flat();
  const { south, west, north, east } = boundsAround(all);
  const cell = Math.max(north - south, east - west) / PREVIEW_GRID || 1;
  const byCell = new Map<number, LatLon>();
  for (const point of all) {
    byCell.set(
      Math.floor((point.lat - south) / cell) * (PREVIEW_GRID + 1) +
        Math.floor((point.lon - west) / cell),
      point,
    );
  }
  return [...byCell.values()];
}
