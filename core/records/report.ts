import { z } from "zod";
import { cautionSchema } from "../conditions";
import { instantSchema } from "../time";
import { ownedSchema } from "./common";

/** A report's number within its trip: 1 for the first, and higher for each later one. */
export const editionSchema = z.int().min(1).max(1000);

/** Where one kind of data in a report came from, and how old it was. */
const originSchema = z.object({
  /** The kind of data, such as "Wind". */
  subject: z.string(),
  source: z.string(),
  /** The time of the oldest value used. Null for data that does not age. */
  time: instantSchema.nullable(),
});
export type DataOrigin = z.infer<typeof originSchema>;

export const reportSchema = ownedSchema.extend({
  tripId: z.uuid(),
  edition: editionSchema,
  /** Markdown. Only a full report has the last three. */
  sections: z.object({
    conditions: z.string(),
    waterStructure: z.string().nullable(),
    whereToWork: z.string().nullable(),
    safety: z.string().nullable(),
  }),
  /** Official warnings and the time to turn for home, which a summary carries too. */
  keyCautions: z.array(cautionSchema),
  /** The trip's fuel when the report was written. Absent from an earlier version's reports. */
  fuelL: z.number().nullable().optional(),
  highlights: z.array(z.object({ label: z.string(), figure: z.string(), unit: z.string() })),
  sourcesUsed: z.array(z.string()),
  dataTimes: z.array(instantSchema),
  /** Which of those sources and times belongs to which data. */
  origins: z.array(originSchema),
  generatedAt: instantSchema,
  full: z.boolean(),
});
export type Report = z.infer<typeof reportSchema>;
export type SectionId = keyof Report["sections"];
