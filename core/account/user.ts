import { z } from "zod";
import { preferencesSchema } from "../records";
import { boatSchema } from "../records/boat";
import { instantSchema } from "../time";

const { units, depthUnit, temperatureUnit, homePortId } = preferencesSchema.shape;

/**
 * The User document: who the user is, and the fields of their settings record. A unit or boat that
 * only a newer version can read is left out, not refused.
 */
export const userSchema = z.object({
  id: z.string(),
  email: z.string().nullable(),
  displayName: z.string().nullable(),
  createdAt: instantSchema,
  units: units.optional().catch(undefined),
  depthUnit: depthUnit.optional().catch(undefined),
  temperatureUnit: temperatureUnit.optional().catch(undefined),
  homePortId: homePortId.default(null),
  boat: boatSchema.strip().nullable().default(null).catch(null),
  disclaimerAcceptedAt: instantSchema.nullable().default(null),
});
export type User = z.infer<typeof userSchema>;
