import { z } from "zod";
import { instantSchema } from "../time";
import { ownedSchema } from "./common";

export const reportSchema = ownedSchema.extend({
  tripId: z.uuid(),
  /** Markdown. Only a full report has the last three. */
  sections: z.object({
    conditions: z.string(),
    waterStructure: z.string().nullable(),
    whereToWork: z.string().nullable(),
    safety: z.string().nullable(),
  }),
  sourcesUsed: z.array(z.string()),
  dataTimes: z.array(instantSchema),
  generatedAt: instantSchema,
  full: z.boolean(),
});
export type Report = z.infer<typeof reportSchema>;
