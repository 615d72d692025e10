import { z } from "zod";
import { instantSchema } from "./time";

export const tierSchema = z.enum(["free", "trial", "pro"]);
export type Tier = z.infer<typeof tierSchema>;

export const entitlementSchema = z.object({
  userId: z.string(),
  tier: tierSchema,
  source: z.enum(["store", "web"]),
  expiresAt: instantSchema.nullable(),
  trialEndsAt: instantSchema.nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/** Computed on every read, so that nothing has to run at the moment a plan ends. */
export function tierAt(entitlement: Entitlement | null, now: number): Tier {
  if (!entitlement?.expiresAt || now >= entitlement.expiresAt) return "free";
  return entitlement.tier;
}
