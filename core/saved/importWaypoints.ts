import type { MarkPoint, Marks } from "../exchange";
import { formatPosition } from "../format/navigation";
import { MAX_NOTE_LENGTH, type Waypoint } from "../records";
import type { NewRecord } from "../sync";
import { type BeforeStep, forEachInSteps, mapInSteps, phaseOf } from "../util/steps";
import { mirrored, seemsToLackWest } from "./hemisphere";
import { importIdOf } from "./importId";
import { importKeyOf, indexByKey, MARKS_PER_STEP, spotKey } from "./importKeys";
import { fittedName, shortened } from "./names";

export interface PlannedWaypoint extends Omit<NewRecord<"waypoints">, "color"> {
  id: string;
  /** The id of the same mark, which an earlier import put in the east. */
  replaces?: string;
  /** That mark's color. */
  color?: string;
}

/** One of a file's waypoints, with the notes of every time that the file repeats it. */
interface Gathered {
  importKey: string;
  point: MarkPoint;
  name: string;
  notes: Set<string>;
}

/** Sorts a file's waypoints and its routes' points into those to add and the saved ones that the rest match. */
export async function planWaypoints(
  { waypoints, routes }: Pick<Marks, "waypoints" | "routes">,
  saved: readonly Waypoint[],
  { addsWest, now }: { addsWest: boolean; now: number },
  beforeStep: BeforeStep,
) {
  let [eastCount, shortenedNoteCount] = [0, 0];
  const points = await mapInSteps(waypoints, MARKS_PER_STEP, phaseOf(beforeStep, 0, 0), (point) => {
    if (!seemsToLackWest(point)) return point;
    eastCount++;
    return addsWest ? mirrored(point) : point;
  });
  await addRoutePoints(points, routes, phaseOf(beforeStep, 0, 0));
  const gathered = await gatherRepeats(points, phaseOf(beforeStep, 0, 0.4));
  const savedByKey = await indexByKey(saved, (one) => [one], phaseOf(beforeStep, 0.4, 0.5));

  /** The same mark, saved in the other hemisphere by an import that made the other choice. */
  function findMirror({ point, name }: Gathered): Waypoint | undefined {
    if (point.lon < 0 && !addsWest) return undefined;
    const mirror = savedByKey.get(importKeyOf(name, [mirrored(point)]));
    return mirror && seemsToLackWest({ ...point, lon: Math.abs(point.lon) }) ? mirror : undefined;
  }

  const planned: PlannedWaypoint[] = [];
  const known: Waypoint[] = [];
  await forEachInSteps(gathered, MARKS_PER_STEP, phaseOf(beforeStep, 0.5, 1), (mark) => {
    const { importKey, point } = mark;
    const match = savedByKey.get(importKey) ?? findMirror(mark);
    const isMisplaced = addsWest && match && match.lon > 0 && point.lon < 0;
    if (match && !isMisplaced) return known.push(match);

    const note = match ? match.note : Array.from(mark.notes).join("\n") || undefined;
    if (note && note.length > MAX_NOTE_LENGTH) shortenedNoteCount++;
    const waypoint = {
      id: importIdOf(`waypoint ${importKey}`),
      lat: point.lat,
      lon: point.lon,
      name: (match ?? mark).name,
      note: note && shortened(note, MAX_NOTE_LENGTH),
      createdAt: point.time ?? now,
      importKey,
    };
    planned.push(match ? { ...waypoint, replaces: match.id, color: match.color } : waypoint);
  });
  return { planned, known, eastCount, shortenedNoteCount };
}

/**
 * Adds the points of routes to some waypoints. Each keeps its route's name: as its own if it has
 * none, and otherwise in its note. A point with no text is left out where the file has a mark
 * already.
 */
async function addRoutePoints(
  points: MarkPoint[],
  routes: Marks["routes"],
  beforeStep: BeforeStep,
) {
  if (routes.length === 0) return;
  const marked = new Set<string>();
  await forEachInSteps(points, MARKS_PER_STEP, beforeStep, (point) => marked.add(spotKey(point)));
  for (const route of routes) {
    await forEachInSteps(route.points, MARKS_PER_STEP, beforeStep, (point, index) => {
      const place = point.name && route.name && `Route: ${route.name}, point ${index + 1}`;
      const note = [point.note, place, index === 0 && route.note].filter(Boolean).join("\n");
      if (!point.name && !note && marked.has(spotKey(point))) return;
      marked.add(spotKey(point));
      const name = point.name ?? `${shortened(route.name ?? "Route", 70)} ${index + 1}`;
      points.push({ ...point, name, note });
    });
  }
}

async function gatherRepeats(points: readonly MarkPoint[], beforeStep: BeforeStep) {
  const gathered: Gathered[] = [];
  const byKey = new Map<string, Gathered>();
  await forEachInSteps(points, MARKS_PER_STEP, beforeStep, (point) => {
    const noteLines = point.name ? [] : (point.note?.split("\n") ?? []);
    const fullName = point.name ?? noteLines.shift() ?? formatPosition(point);
    const note = point.name ? point.note : noteLines.join("\n");
    const name = fittedName(fullName);
    const importKey = importKeyOf(name, [point]);
    let mark = byKey.get(importKey);
    if (!mark) {
      mark = { importKey, point, name, notes: new Set() };
      byKey.set(importKey, mark);
      gathered.push(mark);
    }
    if (fullName !== name) mark.notes.add(fullName);
    if (note && note !== name) mark.notes.add(note);
  });
  return gathered;
}
