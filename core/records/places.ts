import { z } from "zod";
import { latLonSchema } from "../geo";
import { instantSchema } from "../time";
import { nameSchema, noteSchema, ownedSchema } from "./common";

export const MAX_ZONE_CORNERS = 500;

const colorSchema = z.string().min(1).max(32);
/** Identifies an imported mark within its file, so that a second import does not duplicate it. */
const importKeySchema = z.string().max(64).optional();

export const waypointSchema = ownedSchema.extend({
  ...latLonSchema.shape,
  name: nameSchema,
  color: colorSchema,
  note: noteSchema.optional(),
  createdAt: instantSchema,
  importKey: importKeySchema,
});
export type Waypoint = z.infer<typeof waypointSchema>;

export const zoneSchema = ownedSchema.extend({
  name: nameSchema,
  polygon: z
    .array(latLonSchema)
    .min(3, "A zone needs at least three corners")
    .max(MAX_ZONE_CORNERS, `A zone has at most ${MAX_ZONE_CORNERS} corners`),
  color: colorSchema,
  importKey: importKeySchema,
});
export type Zone = z.infer<typeof zoneSchema>;
