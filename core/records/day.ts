import { compact, difference } from "es-toolkit/array";
import { z } from "zod";
import { boundsSchema } from "../geo";
import { instantSchema } from "../time";
import { MAX_NOTE_LENGTH, noteSchema, ownedSchema, textUpTo } from "./common";

const MAX_CREW_LENGTH = 300;
const MAX_WATER_SIDE = 128;
export const MAX_DAY_FUEL_L = 50_000;

/** A local day, such as "2027-08-14". */
export const dayKeySchema = z.iso.date();

/** The sea temperature behind a day's picture. It is kept because the ocean's history lasts a week. */
export const dayWaterSchema = z
  .object({
    area: boundsSchema,
    rows: z.int().min(1).max(MAX_WATER_SIDE),
    cols: z.int().min(1).max(MAX_WATER_SIDE),
    /** A byte for each cell, south row first: 0 is a gap, and 1 to 255 run from `lowC` to `highC`. */
    cells: z.base64(),
    lowC: z.number(),
    highC: z.number(),
    source: z.string().max(200),
    sourceTime: instantSchema,
    isEstimate: z.boolean(),
    /** Set if it came from the tiles on a phone with no signal. The server's history replaces it. */
    isProvisional: z.literal(true).optional(),
  })
  .refine(
    ({ rows, cols, cells }) => cells.length === 4 * Math.ceil((rows * cols) / 3),
    "The cells do not fill the grid",
  );
export type DayWater = z.infer<typeof dayWaterSchema>;

/** What belongs to a whole day on the water. Its id is the date, so two phones make the same record. */
export const daySchema = ownedSchema.extend({
  id: dayKeySchema,
  crew: textUpTo(MAX_CREW_LENGTH).optional(),
  note: noteSchema.optional(),
  /** The fuel that the angler says was used. */
  fuelL: z.number().min(0).max(MAX_DAY_FUEL_L).optional(),
  /** Set if the angler added the day by hand, so that it counts with nothing else written. */
  isAdded: z.literal(true).optional(),
  /** What an old log said of the day, even if nothing. Undoing the import takes back just this. */
  importedNote: z.string().max(MAX_NOTE_LENGTH).optional(),
  water: dayWaterSchema.optional(),
});
export type DayRecord = z.infer<typeof daySchema>;

/** The fields that come from the angler. The app keeps the water by itself. */
export const WRITTEN_DAY_FIELDS = ["crew", "note", "fuelL", "isAdded", "importedNote"] as const;

export function isDayWritten(day: DayRecord): boolean {
  return WRITTEN_DAY_FIELDS.some((name) => day[name] !== undefined);
}

/** The patch that takes an import back from a day, and leaves what the angler and the app put there. */
export function withoutImport({ note = "", importedNote = "" }: DayRecord) {
  const ownLines = difference(note.split("\n"), compact(importedNote.split("\n")));
  return { note: ownLines.join("\n").trim() || undefined, importedNote: undefined };
}
