import { z } from "zod";
import { planSchema, sellerSchema } from "./plans";
import { HOUR_MS, instantSchema, MINUTE_MS } from "./time";

export const GRACE_HOURS = 72;

const tierSchema = z.enum(["free", "trial", "pro"]);
type Tier = z.infer<typeof tierSchema>;

/** One subscription, as its seller last described it. */
export const subscriptionSchema = z.object({
  seller: sellerSchema,
  plan: planSchema,
  isTrial: z.boolean(),
  /** When access ends unless it renews. A refund brings it forward. */
  expiresAt: instantSchema,
  willRenew: z.boolean(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

export const entitlementSchema = subscriptionSchema.omit({ isTrial: true }).extend({
  userId: z.string(),
  tier: tierSchema,
  source: z.enum(["store", "web"]),
  /** Set by the account's first trial, and never again. */
  trialEndsAt: instantSchema.nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/** The subscription that lasts longest decides, so the end of one never cuts another short. */
export function entitlementFrom(
  { userId, trialEndsAt }: Pick<Entitlement, "userId" | "trialEndsAt">,
  subscriptions: readonly [Subscription, ...Subscription[]],
): Entitlement {
  // A second trial, from another seller or store account, adds no days.
  const endOf = ({ isTrial, expiresAt }: Subscription) =>
    isTrial ? Math.min(expiresAt, trialEndsAt ?? expiresAt) : expiresAt;
  const longest = subscriptions.reduce((best, next) => (endOf(next) > endOf(best) ? next : best));
  const { seller, plan, isTrial, willRenew } = longest;
  return {
    userId,
    tier: isTrial ? "trial" : "pro",
    source: seller === "web" ? "web" : "store",
    expiresAt: endOf(longest),
    trialEndsAt,
    seller,
    plan,
    willRenew,
  };
}

/** Computed on every read, so that nothing has to run at the moment a plan ends. */
export function tierAt(entitlement: Entitlement | null, now: number): Tier {
  return entitlement && now < entitlement.expiresAt ? entitlement.tier : "free";
}

export function isTrialUnused(entitlement: Entitlement | null): boolean {
  return !entitlement?.trialEndsAt;
}

/** When Pro ends on a phone that cannot learn whether the plan has renewed. */
export function graceEndsAt({ tier, willRenew, expiresAt }: Entitlement): number {
  return tier === "pro" && willRenew ? expiresAt + GRACE_HOURS * HOUR_MS : expiresAt;
}

/** Once when a plan's end passes, and each minute for an hour while its renewal is late. */
export function isRenewalCheckDue(
  { expiresAt, willRenew }: Entitlement,
  askedAt: number,
  now: number,
): boolean {
  if (now < expiresAt) return false;
  if (askedAt < expiresAt) return true;
  return willRenew && now < expiresAt + HOUR_MS && now - askedAt >= MINUTE_MS;
}
