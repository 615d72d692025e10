import { entitlementFrom } from "@core/account/entitlement";
import { TRIAL_DAYS } from "@core/account/plans";
import { FORMAT_VERSION } from "@core/records/formatVersion";
import { DAY_MS } from "@core/time";
import type { TestPlan } from "@dev/logins";
import { entitlementDoc } from "@functions/billing/entitlements";
import type { Platform } from "@functions/platform";

const DAYS_LEFT = { trial: TRIAL_DAYS, pro: 365, expired: -5 };

/** Puts an account straight into a plan, with no purchase. Only "pro" is set to renew. */
export async function grantPlan(
  { db, clock }: Platform,
  userId: string,
  plan: TestPlan,
): Promise<void> {
  const doc = entitlementDoc(db, userId);
  if (plan === "free") return void (await doc.delete());
  const expiresAt = clock.now() + DAYS_LEFT[plan] * DAY_MS;
  const isTrial = plan === "trial";
  const trialEndsAt = isTrial ? expiresAt : expiresAt - DAYS_LEFT.pro * DAY_MS;
  const entitlement = entitlementFrom({ userId, trialEndsAt }, [
    { seller: "apple", plan: "yearly", isTrial, expiresAt, willRenew: plan === "pro" },
  ]);
  await doc.set({ ...entitlement, formatVersion: FORMAT_VERSION });
}
