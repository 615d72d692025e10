import type { Plan } from "@core/plans";

/** What the stand-in store and checkout charge. Real prices are set with each seller. */
export const SAMPLE_PRICES: Record<Plan, number> = { yearly: 79.99, monthly: 9.99 };
