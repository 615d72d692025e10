import { uniq, uniqBy } from "es-toolkit/array";
import { type Marks, ImportError } from "../exchange";
import type { LatLon } from "../geo";
import { type Waypoint, type Zone, zoneSchema } from "../records";
import { type BeforeStep, forEachInSteps, mapInSteps, NONSTOP, phaseOf } from "../util/steps";
import { importIdOf, isImportId } from "./importId";
import { importKeyOf, indexByKey, MARKS_PER_STEP } from "./importKeys";
import { thinSpots } from "./importSpots";
import { type PlannedTrack, planTracks, type SavedTracks } from "./importTracks";
import { type PlannedWaypoint, planWaypoints } from "./importWaypoints";
import type { SavedKind } from "./listing";
import { fittedName } from "./names";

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

/** What a file would add. */
export interface ImportPlan {
  waypoints: PlannedWaypoint[];
  zones: ReturnType<typeof zoneOf>[];
  tracks: PlannedTrack[];
  /** Enough of their positions to show where it all lies. */
  spots: LatLon[];
  /** How many marks are left out because they are saved already. */
  knownCount: number;
  /** The known marks that an earlier import saved. */
  importedBefore: MarkIds;
  /** How many of the file's longitudes seem to lack their W or minus sign. */
  eastCount: number;
  shortenedNoteCount: number;
  /** The lines of new names and notes that hold an unreadable character. */
  garbledTexts: string[];
}

export async function planImport(
  marks: Marks,
  saved: Holdings,
  { addsWest, keepsRoutesWhole }: ImportChoices,
  now: number,
  beforeStep = NONSTOP,
): Promise<ImportPlan> {
  const [lines, routes] = keepsRoutesWhole ? [marks.routes, []] : [[], marks.routes];
  const allTracks = [
    ...marks.tracks,
    ...lines.map(({ name, points }) => ({ name, segments: [points] })),
  ];
  const halfway = allTracks.length > 0 ? 0.1 : 1;
  const atEnd = phaseOf(beforeStep, 1, 1);
  const waypoints = await planWaypoints(
    { ...marks, routes },
    saved.waypoints,
    { addsWest, now },
    phaseOf(beforeStep, 0, halfway),
  );
  const tracks = await planTracks(allTracks, saved, now, phaseOf(beforeStep, halfway, 1));
  const zones = await planZones(marks.zones, saved.zones, atEnd);

  const positions = [
    waypoints.planned,
    ...zones.planned.map(({ polygon }) => polygon),
    ...tracks.planned.map(({ points }) => points),
  ];
  const named = [waypoints.planned, zones.planned, tracks.planned.map(({ draft }) => draft)];
  return {
    waypoints: waypoints.planned,
    zones: zones.planned,
    tracks: tracks.planned,
    spots: await thinSpots(positions, atEnd),
    knownCount:
      waypoints.known.length + zones.known.length + allTracks.length - tracks.planned.length,
    importedBefore: {
      waypoints: await listImportedIds(waypoints.known, atEnd),
      zones: await listImportedIds(zones.known, atEnd),
      tracks: uniq(tracks.knownIds.filter(isImportId)),
    },
    eastCount: waypoints.eastCount,
    shortenedNoteCount: waypoints.shortenedNoteCount,
    garbledTexts: await findGarbledTexts(named, atEnd),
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

async function planZones(all: Marks["zones"], saved: readonly Zone[], beforeStep: BeforeStep) {
  const zones = uniqBy(await mapInSteps(all, 1, beforeStep, zoneOf), (zone) => zone.importKey);
  const savedByKey = await indexByKey(saved, ({ polygon }) => polygon, beforeStep);
  return {
    planned: zones.filter(({ importKey }) => !savedByKey.has(importKey)),
    known: zones.flatMap(({ importKey }) => savedByKey.get(importKey) ?? []),
  };
}

function zoneOf({ name: fullName = "Imported zone", polygon }: Marks["zones"][number]) {
  const name = fittedName(fullName);
  const issue = zoneSchema.shape.polygon.safeParse(polygon).error?.issues[0];
  if (issue) throw new ImportError(`${issue.message}, and "${name}" has ${polygon.length}.`);
  const importKey = importKeyOf(name, polygon);
  return { id: importIdOf(`zone ${importKey}`), name, polygon, importKey };
}

async function listImportedIds(marks: readonly (Waypoint | Zone)[], beforeStep: BeforeStep) {
  const ids = new Set<string>();
  await forEachInSteps(
    marks,
    MARKS_PER_STEP,
    beforeStep,
    ({ id, importKey }) => importKey && ids.add(id),
  );
  return Array.from(ids);
}

async function findGarbledTexts(
  lists: { name: string; note?: string }[][],
  beforeStep: BeforeStep,
) {
  const isGarbled = (text: string) => text.includes("\uFFFD");
  const found = new Set<string>();
  for (const marks of lists) {
    await forEachInSteps(marks, MARKS_PER_STEP, beforeStep, ({ name, note = "" }) => {
      if (isGarbled(name) || isGarbled(note))
        [name, ...note.split("\n")].filter(isGarbled).forEach((line) => found.add(line));
    });
  }
  return Array.from(found);
}
