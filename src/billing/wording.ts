import { type Entitlement, graceEndsAt, isTrialUnused } from "@core/entitlement";
import { type Plan, type Seller, TRIAL_DAYS } from "@core/plans";
import { DAY_MS, formatDate, formatDayAndClock } from "@core/time";

/** A bill belongs to no place, and the stores show its dates in the phone's zone too. */
const PHONE_ZONE = "system";

export const PLAN_WORDS: Record<Plan, { name: string; period: string }> = {
  yearly: { name: "Yearly", period: "year" },
  monthly: { name: "Monthly", period: "month" },
};

export const SELLER_NAMES: Record<Seller, string> = {
  apple: "the App Store",
  google: "Google Play",
  web: "our website",
};

/** What the buyer agrees to. With no price, the store has not answered. */
export function describeTerms(plan: Plan, price: string | undefined, withTrial: boolean) {
  const { period } = PLAN_WORDS[plan];
  const trial = withTrial ? `${TRIAL_DAYS} days free, then ` : "";
  const deadline = withTrial ? "the trial ends to pay nothing" : "it renews";
  return {
    lead: price ? `${trial}${price} a ${period}.` : "You see the price before you pay.",
    text: `Renews every ${period} until you cancel. Cancel at least a day before ${deadline}.`,
  };
}

export function describeNextStep({ tier, plan, expiresAt, willRenew }: Entitlement): string {
  const date = formatDate(expiresAt, PHONE_ZONE);
  if (!willRenew) return `Ends ${date}, and will not renew.`;
  return tier === "trial"
    ? `Your ${plan} plan starts ${date}, unless you cancel at least a day before.`
    : `Your ${plan} plan renews ${date}.`;
}

export function describePlan(entitlement: Entitlement | null, isPro: boolean, now: number) {
  if (!entitlement) {
    return { title: "Free plan", text: "Pro adds breaks, water color, heatmaps and full reports." };
  }
  if (!isPro) {
    const date = formatDate(entitlement.expiresAt, PHONE_ZONE);
    return {
      title: entitlement.tier === "trial" ? "Your trial has ended" : "Pro has ended",
      text: `It ended ${date}. Your logbook and reports are still yours.`,
    };
  }
  if (now >= entitlement.expiresAt) {
    const end = formatDayAndClock(graceEndsAt(entitlement), PHONE_ZONE);
    return {
      title: "Blueseam Pro",
      text: `Your renewal is not confirmed yet. With no signal, Pro stays on until ${end}.`,
    };
  }
  const text = `${describeNextStep(entitlement)} Billed through ${SELLER_NAMES[entitlement.seller]}.`;
  if (entitlement.tier !== "trial") return { title: "Blueseam Pro", text };
  const days = Math.round((entitlement.expiresAt - now) / DAY_MS);
  return { title: `Pro trial · ${days > 1 ? `${days} days left` : "ends soon"}`, text };
}

export function describeUpgrade(entitlement: Entitlement | null): string {
  return isTrialUnused(entitlement) ? `Try Pro free for ${TRIAL_DAYS} days` : "Get Pro again";
}
