import { z } from "zod";
import { unitsSchema } from "../format/units";
import { myWaterSchema } from "../species";
import { instantSchema } from "../time";
import { boatSchema } from "./boat";
import { ownedSchema, recordIdSchema } from "./common";
import { floatPlanDetailsSchema } from "./floatPlan";

/** The units and the home port. They are flat fields, so that each merges on its own. */
export const preferencesSchema = z.strictObject({
  units: unitsSchema.shape.system,
  depthUnit: unitsSchema.shape.depth,
  temperatureUnit: unitsSchema.shape.temperature,
  homePortId: z.string().min(1).max(80).nullable(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

/** An account's one settings record. Its id is the uid, and the server stores it in the User document. */
export const settingsSchema = ownedSchema.extend({
  id: recordIdSchema,
  ...preferencesSchema.partial().shape,
  boat: boatSchema.strip().nullish(),
  floatPlan: floatPlanDetailsSchema.optional(),
  myWater: myWaterSchema.nullish(),
  disclaimerAcceptedAt: instantSchema.nullish(),
});
export type Settings = z.infer<typeof settingsSchema>;

/** The account's preferences, with the phone's in place of any that the account lacks. */
export function fillPreferences(account: Partial<Preferences>, phone: Preferences): Preferences {
  return {
    units: account.units ?? phone.units,
    depthUnit: account.depthUnit ?? phone.depthUnit,
    temperatureUnit: account.temperatureUnit ?? phone.temperatureUnit,
    homePortId: account.homePortId ?? phone.homePortId,
  };
}
