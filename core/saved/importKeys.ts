import { str as crc32 } from "crc-32";
import type { LatLon } from "../geo";
import type { Waypoint, Zone } from "../records";
import { roundPosition } from "../tracks";
import { type BeforeStep, forEachInSteps } from "../util/steps";

export const MARKS_PER_STEP = 100;

export function spotKey(point: LatLon): string {
  const { lat, lon } = roundPosition(point);
  return `${lat} ${lon}`;
}

/** A key that is equal for marks with the same name in the same place, at the precision of GPX. */
export function importKeyOf(name: string, points: readonly LatLon[]): string {
  const letters = name.replace(/[\s\u0000-\u001F\uFFFD-\uFFFF]/g, "");
  return `${spotKey(points[0])} ${crc32(letters + points.slice(1).map(spotKey).join())}`;
}

/** Saved marks by their keys. The key that a mark came with still finds it after it is renamed or moved. */
export async function indexByKey<Mark extends Waypoint | Zone>(
  marks: readonly Mark[],
  pointsOf: (mark: Mark) => LatLon[],
  beforeStep: BeforeStep,
): Promise<Map<string, Mark>> {
  const found = new Map<string, Mark>();
  await forEachInSteps(marks, MARKS_PER_STEP, beforeStep, (mark) => {
    found.set(importKeyOf(mark.name, pointsOf(mark)), mark);
    if (mark.importKey) found.set(mark.importKey, mark);
  });
  return found;
}
