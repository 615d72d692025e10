import { str as crc32 } from "crc-32";
import { uniq } from "es-toolkit/array";
import { type MarkPoint, type Marks, ImportError } from "../exchange";
import { formatPosition } from "../format/navigation";
import { boundsAround, type LatLon } from "../geo";
import { MAX_NOTE_LENGTH, type Waypoint, type Zone, zoneSchema } from "../records";
import type { NewRecord } from "../sync";
import { roundPosition } from "../tracks";
import { mirrored, seemsToLackWest } from "./hemisphere";
import { importIdOf, isImportId } from "./importId";
import { type PlannedTrack, planTracks, type SavedTracks } from "./importTracks";
import type { SavedKind } from "./listing";
import { fittedName, shortened } from "./names";

interface Holdings extends SavedTracks {
  waypoints: readonly Waypoint[];
  zones: readonly Zone[];
}

/** What the user may decide in the preview. */
export interface ImportChoices {
  addsWest: boolean;
  keepsRoutesWhole: boolean;
}

export type MarkIds = Record<SavedKind, string[]>;

type Planned<Kind extends "waypoints" | "zones"> = Omit<NewRecord<Kind>, "color"> & { id: string };

interface PlannedWaypoint extends Planned<"waypoints"> {
  /** The id of the same mark, which an earlier import put in the east. */
  replaces?: string;
  /** That mark's color. */
  color?: string;
}

/** What a file would add. */
export interface ImportPlan {
  waypoints: PlannedWaypoint[];
  zones: Planned<"zones">[];
  tracks: PlannedTrack[];
  /** How many marks are left out because they are saved already. */
  knownCount: number;
  /** The known marks that an earlier import saved. */
  importedBefore: MarkIds;
  shortenedNoteCount: number;
  /** The lines of new names and notes that hold an unreadable character. */
  garbledTexts: string[];
}

function spotKey(point: LatLon): string {
  const { lat, lon } = roundPosition(point);
  return `${lat} ${lon}`;
}

/** A key that is equal for marks with the same name in the same place, at the precision of GPX. */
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

  const newWaypoints = planWaypoints(waypoints, saved.waypoints, addsWest);
  const savedZones = indexByKey(saved.zones, ({ polygon }) => polygon);
  const newZones = zones.filter(({ importKey }) => !savedZones.has(importKey));
  const newTracks = await planTracks(tracks, saved, now);
  const added: { name: string; note?: string }[] = [
    ...newWaypoints.planned,
    ...newZones,
    ...newTracks.planned.map(({ draft }) => draft),
  ];
  return {
    waypoints: newWaypoints.planned.map((one) => ({
      ...one,
      note: one.note && shortened(one.note, MAX_NOTE_LENGTH),
    })),
    zones: newZones,
    tracks: newTracks.planned,
    knownCount: waypoints.length + zones.length + tracks.length - added.length,
    importedBefore: {
      waypoints: importedIds(newWaypoints.known),
      zones: importedIds(zones.flatMap(({ importKey }) => savedZones.get(importKey) ?? [])),
      tracks: uniq(newTracks.knownIds.filter(isImportId)),
    },
    shortenedNoteCount: added.filter(({ note = "" }) => note.length > MAX_NOTE_LENGTH).length,
    garbledTexts: garbledTextsIn(added),
  };
}

/** The ids of the marks that saving a plan adds. */
export function plannedIds({ waypoints, zones, tracks }: ImportPlan): MarkIds {
  return {
    waypoints: waypoints.map(({ id }) => id),
    zones: zones.map(({ id }) => id),
    // A track that was recorded, and that the file only completes, is not the import's.
    tracks: tracks.map(({ draft }) => draft.id).filter(isImportId),
  };
}

/** Saved marks by their keys. The key that a mark came with still finds it after it is renamed or moved. */
function indexByKey<Mark extends Waypoint | Zone>(
  marks: readonly Mark[],
  pointsOf: (mark: Mark) => LatLon[],
): Map<string, Mark> {
  const found = new Map<string, Mark>();
  for (const mark of marks) {
    found.set(keyOf(mark.name, pointsOf(mark)), mark);
    if (mark.importKey) found.set(mark.importKey, mark);
  }
  return found;
}

/** Sorts a file's waypoints into those to add and the saved ones that the rest match. */
function planWaypoints(
  waypoints: ReturnType<typeof waypointsOf>,
  saved: readonly Waypoint[],
  addsWest: boolean,
) {
  const savedByKey = indexByKey(saved, (one) => [one]);
  /** The same mark, saved in the other hemisphere by an import that made the other choice. */
  function findMirror(one: (typeof waypoints)[number]): Waypoint | undefined {
    if (one.lon < 0 && !addsWest) return undefined;
    const mirror = savedByKey.get(keyOf(one.name, [mirrored(one)]));
    return mirror && seemsToLackWest({ ...one, lon: Math.abs(one.lon) }) ? mirror : undefined;
  }

  const planned: PlannedWaypoint[] = [];
  const known: Waypoint[] = [];
  for (const one of waypoints) {
    const match = savedByKey.get(one.importKey) ?? findMirror(one);
    const isMisplaced = addsWest && match && match.lon > 0 && one.lon < 0;
    if (match && !isMisplaced) {
      known.push(match);
    } else {
      const kept = match && {
        replaces: match.id,
        name: match.name,
        note: match.note,
        color: match.color,
      };
      planned.push({ ...one, ...kept, id: importIdOf(`waypoint ${one.importKey}`) });
    }
  }
  return { planned, known };
}

function importedIds(marks: (Waypoint | Zone)[]): string[] {
  return uniq(marks.flatMap(({ id, importKey }) => (importKey ? id : [])));
}

function garbledTextsIn(marks: { name: string; note?: string }[]): string[] {
  const isGarbled = (text = "") => text.includes("\uFFFD");
  const lines = marks
    .filter(({ name, note }) => isGarbled(name) || isGarbled(note))
    .flatMap(({ name, note = "" }) => [name, ...note.split("\n")]);
  return uniq(lines.filter(isGarbled));
}

/**
 * Turns the points of routes into waypoints. Each keeps its route's name: as its own if it has
 * none, and otherwise in its note. A point with no text is left out where the file has a mark
 * already.
 */
function routePointsOf(routes: Marks["routes"], spots: MarkPoint[]): MarkPoint[] {
  const marked = new Set(routes.length > 0 ? spots.map(spotKey) : []);
  return routes.flatMap((route) =>
    route.points.flatMap((point, index) => {
      const place = point.name && route.name && `Route: ${route.name}, point ${index + 1}`;
      const note = [point.note, place, index === 0 && route.note].filter(Boolean).join("\n");
      const isRepeat = !point.name && !note && marked.has(spotKey(point));
      marked.add(spotKey(point));
      const name = point.name ?? `${shortened(route.name ?? "Route", 70)} ${index + 1}`;
      return isRepeat ? [] : { ...point, name, note };
    }),
  );
}

/**
 * Turns a file's points into waypoints. A mark that the file repeats becomes one, with all of its
 * notes.
 */
function waypointsOf(points: MarkPoint[], now: number) {
  const byKey = new Map<
    string,
    { point: MarkPoint; name: string; notes: Set<string | undefined> }
  >();
  for (const point of points) {
    const [firstLine, ...otherLines] = point.name ? [] : (point.note?.split("\n") ?? []);
    const fullName = point.name ?? firstLine ?? formatPosition(point);
    const note = point.name ? point.note : otherLines.join("\n");
    const name = fittedName(fullName);
    const key = keyOf(name, [point]);
    const mark = byKey.get(key) ?? { point, name, notes: new Set() };
    byKey.set(key, mark);
    for (const text of [fullName, note]) if (text && text !== name) mark.notes.add(text);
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
  if (issue) throw new ImportError(`${issue.message}, and "${name}" has ${polygon.length}.`);
  const importKey = keyOf(name, polygon);
  return { id: importIdOf(`zone ${importKey}`), name, polygon, importKey };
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
