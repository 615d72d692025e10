import { z } from "zod";
import { DAY_MS, HOUR_MS, instantSchema, MINUTE_MS } from "../time";
import { billingPeriodSchema, sellerSchema } from "./plans";

/** How long Pro lasts past its end on a phone that cannot ask whether it has renewed. */
export const GRACE_HOURS = 72;
/** How long after a failed renewal a seller may still be trying to take the payment. */
const BILLING_RETRY_MS = 60 * DAY_MS;

const tierSchema = z.enum(["free", "trial", "pro"]);
type Tier = z.infer<typeof tierSchema>;

/** One subscription, as its seller last described it. A seller or plan of a newer version is null. */
export const subscriptionSchema = z.object({
  seller: sellerSchema.nullable().catch(null),
  plan: billingPeriodSchema.nullable().catch(null),
  isTrial: z.boolean(),
  /** When access ends unless it renews. A refund brings it forward. */
  expiresAt: instantSchema,
  willRenew: z.boolean(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

/** An account's right to Pro, worked out from all its subscriptions. */
export const entitlementSchema = subscriptionSchema.omit({ isTrial: true }).extend({
  userId: z.string(),
  /** A tier of a newer version counts as Pro, so that its buyer is not sold Pro on top of it. */
  tier: tierSchema.catch("pro"),
  source: z.enum(["store", "web"]).nullable().catch(null),
  /** The end of the account's first trial. A later trial does not change it. */
  trialEndsAt: instantSchema.nullable(),
  /** Every subscription of the account that is set to renew. The first release stored no list. */
  renewing: z.array(subscriptionSchema).optional(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/**
 * An account's entitlement. The longest subscription decides, so the end of one never cuts another
 * short.
 */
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
    renewing: subscriptions
      .filter((each) => each.willRenew)
      .map((each) => subscriptionSchema.parse(each)),
  };
}

/** The tier at a given time. It is computed on each read, so nothing has to run when a plan ends. */
export function tierAt(entitlement: Entitlement | null, now: number): Tier {
  return entitlement && now < entitlement.expiresAt ? entitlement.tier : "free";
}

export function isTrialUnused(entitlement: Entitlement | null): boolean {
  return !entitlement?.trialEndsAt;
}

/** The subscriptions that will charge again unless they are canceled. */
export function renewingSubscriptions(
  entitlement: Entitlement | null,
  now: number,
): Subscription[] {
  if (!entitlement) return [];
  const known = entitlement.renewing ?? [{ ...entitlement, isTrial: entitlement.tier === "trial" }];
  return known.filter(
    ({ willRenew, expiresAt }) => willRenew && now < expiresAt + BILLING_RETRY_MS,
  );
}

/** Whether a web subscription will charge again. It can be canceled only from inside its account. */
export function renewsOnWeb(entitlement: Entitlement | null, now: number): boolean {
  return renewingSubscriptions(entitlement, now).some(({ seller }) => seller === "web");
}

/** A running second trial, which unlocks nothing until its first payment at `expiresAt`. */
export function secondTrialAt(
  entitlement: Entitlement | null,
  now: number,
): Subscription | undefined {
  const accessEnd = Math.max(now, entitlement?.expiresAt ?? now);
  return entitlement?.renewing?.find(({ isTrial, expiresAt }) => isTrial && expiresAt > accessEnd);
}

/** When Pro ends on a phone that cannot learn whether a plan has renewed, or a trial has converted. */
export function graceEndsAt(entitlement: Entitlement): number {
  const { willRenew, expiresAt } = entitlement;
  const isPaymentDue = willRenew && !secondTrialAt(entitlement, expiresAt);
  return isPaymentDue ? expiresAt + GRACE_HOURS * HOUR_MS : expiresAt;
}

/**
 * Whether to ask the server again: once after a plan's end, and each minute for an hour while its
 * renewal is late.
 */
export function isRenewalCheckDue(
  { expiresAt, willRenew }: Entitlement,
  askedAt: number,
  now: number,
): boolean {
  if (now < expiresAt) return false;
  if (askedAt < expiresAt) return true;
  return willRenew && now < expiresAt + HOUR_MS && now - askedAt >= MINUTE_MS;
}
