import { z } from "zod";
import type { LatLon } from "../geo";
import { unlessBlank } from "../logbook";
import { formatPosition } from "../navigationText";
import { parsePosition, typedPositionSchema } from "../position";
import { noteSchema, waypointSchema } from "../records";

/** The field rounds a position to about 18 m, so one that still reads as it did keeps its exact value. */
export function waypointFormSchema(original: LatLon | undefined) {
  const shown = original && parsePosition(formatPosition(original));
  const exact = (typed: LatLon) =>
    original && typed.lat === shown?.lat && typed.lon === shown.lon
      ? { lat: original.lat, lon: original.lon }
      : typed;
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
