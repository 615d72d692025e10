import type { BillingPeriod } from "@core/account/plans";

/** What the stand-in store and checkout charge. Real prices are set with each seller. */
export const SAMPLE_PRICES: Record<BillingPeriod, number> = { yearly: 79.99, monthly: 9.99 };
