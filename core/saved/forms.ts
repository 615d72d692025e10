import { z } from "zod";
import type { LatLon } from "../geo";
import { unlessBlank } from "../logbook";
import { positionFieldSchema } from "../position";
import { noteSchema, waypointSchema } from "../records";

export function waypointFormSchema(near: LatLon, original: LatLon | undefined) {
  return z.object({
    name: waypointSchema.shape.name,
    color: waypointSchema.shape.color,
    position: positionFieldSchema(near, original),
    note: unlessBlank(noteSchema),
  });
}

/** The next default name: "Waypoint 4", when "Waypoint 3" is the highest so far. */
export function nextName(stem: "Waypoint" | "Zone", taken: readonly { name: string }[]): string {
  const numbered = new RegExp(`^${stem} (\\d{1,9})$`);
  const highest = taken.reduce(
    (most, { name }) => Math.max(most, Number(numbered.exec(name)?.[1] ?? 0)),
    0,
  );
  return `${stem} ${highest + 1}`;
}
