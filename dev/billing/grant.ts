import type { Entitlement } from "@core/entitlement";
import { DAY_MS } from "@core/time";
import type { TestPlan } from "@dev/logins";
import { entitlementDoc } from "@functions/billing/entitlements";
import type { Platform } from "@functions/platform";

const DAYS_LEFT = { trial: 14, pro: 365, expired: -5 };

/** Puts an account straight into a plan, with no purchase. */
export async function grantPlan(
  { db, clock }: Platform,
  uid: string,
  plan: TestPlan,
): Promise<void> {
  if (plan === "free") return void (await entitlementDoc(db, uid).delete());
  const expiresAt = clock.now() + DAYS_LEFT[plan] * DAY_MS;
  const isTrial = plan === "trial";
  const entitlement: Entitlement = {
    userId: uid,
    tier: isTrial ? "trial" : "pro",
    source: "store",
    expiresAt,
    trialEndsAt: isTrial ? expiresAt : null,
  };
  await entitlementDoc(db, uid).set(entitlement);
}
