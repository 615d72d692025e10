import type { BillingPeriod } from "@core/account/plans";
import { TRIAL_DAYS } from "@core/account/plans";
import { DAY_MS } from "@core/time";

/** What the stand-in store and checkout charge. Real prices are set with each seller. */
export const SAMPLE_PRICES: Record<BillingPeriod, number> = { yearly: 79.99, monthly: 9.99 };

const PERIOD_DAYS: Record<BillingPeriod, number> = { yearly: 365, monthly: 30 };

export interface Sale {
  plan: BillingPeriod;
  buyerId: string | null;
  withTrial: boolean;
  soldAt: number;
  canceledAt?: number;
}

/** Where a stand-in's subscription stands. It renews by the dev clock until it is canceled. */
export function standingOf({ plan, buyerId, withTrial, soldAt, canceledAt }: Sale, now: number) {
  const paidFrom = soldAt + (withTrial ? TRIAL_DAYS * DAY_MS : 0);
  const period = PERIOD_DAYS[plan] * DAY_MS;
  const payments = Math.max(0, Math.floor(((canceledAt ?? now) - paidFrom) / period) + 1);
  return {
    plan,
    buyerId,
    isTrial: withTrial && payments === 0,
    expiresAt: paidFrom + payments * period,
    willRenew: canceledAt === undefined,
  };
}
