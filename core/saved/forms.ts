import { z } from "zod";
import type { LatLon } from "../geo";
import { unlessBlank } from "../logbook";
import { exactUnlessRetyped, typedPositionSchema } from "../position";
import { noteSchema, waypointSchema } from "../records";

export function waypointFormSchema(original: LatLon | undefined) {
  const exact = (typed: LatLon) => (original ? exactUnlessRetyped(typed, original) : typed);
  return z.object({
    name: waypointSchema.shape.name,
    color: waypointSchema.shape.color,
    position: typedPositionSchema.transform(exact),
    note: unlessBlank(noteSchema),
  });
}

/** "Waypoint 4", when "Waypoint 3" is the highest so far. */
export function nextName(stem: "Waypoint" | "Zone", taken: readonly { name: string }[]): string {
  const numbered = new RegExp(`^${stem} (\\d{1,9})$`);
  const highest = taken.reduce(
    (most, { name }) => Math.max(most, Number(numbered.exec(name)?.[1] ?? 0)),
    0,
  );
  return `${stem} ${highest + 1}`;
}
