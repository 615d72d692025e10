import { z } from "zod";
import { boatSchema } from "./boat";
import { instantSchema } from "./time";
import { unitsSchema } from "./units";

/** The choices that follow a user from phone to phone. They are flat, so that each merges alone. */
export const userSettingsSchema = z.strictObject({
  units: unitsSchema.shape.system,
  depthUnit: unitsSchema.shape.depth,
  temperatureUnit: unitsSchema.shape.temperature,
  homePortId: z.string().min(1).max(80).nullable(),
});
export type UserSettings = z.infer<typeof userSettingsSchema>;

export function pickSettings(
  settings: UserSettings,
  names: readonly (keyof UserSettings)[],
): Partial<UserSettings> {
  return Object.fromEntries(names.map((name) => [name, settings[name]]));
}

export const userSchema = z.object({
  id: z.string(),
  email: z.string().nullable(),
  displayName: z.string().nullable(),
  ...userSettingsSchema.shape,
  boat: boatSchema.strip().nullable().default(null),
  disclaimerAcceptedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;
