import { z } from "zod";
import { unitsSchema } from "../format/units";
import { boatSchema } from "../records/boat";
import { instantSchema } from "../time";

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

const { units, depthUnit, temperatureUnit, homePortId } = userSettingsSchema.shape;

/** The User document. A unit or boat that only a newer version can read is left out, not refused. */
export const userSchema = z.object({
  id: z.string(),
  email: z.string().nullable(),
  displayName: z.string().nullable(),
  units: units.optional().catch(undefined),
  depthUnit: depthUnit.optional().catch(undefined),
  temperatureUnit: temperatureUnit.optional().catch(undefined),
  homePortId,
  boat: boatSchema.strip().nullable().default(null).catch(null),
  disclaimerAcceptedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

/** The account's settings, with the phone's in place of any that the account lacks. */
export function fillSettings(account: Partial<User>, phone: UserSettings): UserSettings {
  return {
    units: account.units ?? phone.units,
    depthUnit: account.depthUnit ?? phone.depthUnit,
    temperatureUnit: account.temperatureUnit ?? phone.temperatureUnit,
    homePortId: account.homePortId ?? phone.homePortId,
  };
}
