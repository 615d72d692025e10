import { z } from "zod";

export const PLANS = ["yearly", "monthly"] as const;
export const billingPeriodSchema = z.enum(PLANS);
export type BillingPeriod = z.infer<typeof billingPeriodSchema>;

/** The product ids, which are the same in both stores. Prices come from the stores. */
export const PRODUCT_IDS: Record<BillingPeriod, string> = {
  yearly: "blueseam.pro.yearly",
  monthly: "blueseam.pro.monthly",
};

export function periodOfProduct(productId: string | null | undefined): BillingPeriod | undefined {
  return PLANS.find((plan) => PRODUCT_IDS[plan] === productId);
}

export const TRIAL_DAYS = 14;

export const storeSchema = z.enum(["apple", "google"]);
export type Store = z.infer<typeof storeSchema>;

export const sellerSchema = z.enum([...storeSchema.options, "web"]);
export type Seller = z.infer<typeof sellerSchema>;

/**
 * What the yearly plan saves over twelve monthly payments, rounded down. Zero if a price is
 * unknown.
 */
export function yearlySavingPercent(
  prices: readonly { plan: BillingPeriod; amount: number }[],
): number {
  const amountOf = (plan: BillingPeriod) =>
    prices.find((price) => price.plan === plan)?.amount ?? NaN;
  const percent = Math.floor(100 - (100 * amountOf("yearly")) / (12 * amountOf("monthly")));
  return percent > 0 ? percent : 0;
}
