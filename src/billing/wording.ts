import type { StoreOffer } from "@/services/storeBilling";
import {
  type Entitlement,
  graceEndsAt,
  isTrialUnused,
  type Subscription,
} from "@core/account/entitlement";
import { type BillingPeriod, type Seller, TRIAL_DAYS } from "@core/account/plans";
import { DAY_MS, formatDate, formatDayAndClock } from "@core/time";

/** The time zone of billing dates: the phone's, as in the stores' own screens. */
const PHONE_ZONE = "system";

export const PLAN_WORDS: Record<BillingPeriod, { name: string; period: string }> = {
  yearly: { name: "Yearly", period: "year" },
  monthly: { name: "Monthly", period: "month" },
};

const SELLER_NAMES: Record<Seller, string> = {
  apple: "the App Store",
  google: "Google Play",
  web: "our website",
};

export function sellerName(seller: Seller | null): string {
  return seller ? SELLER_NAMES[seller] : "the store where you bought it";
}

/** The terms shown above Subscribe. `price` is undefined until the store has answered. */
export function describeTerms(plan: BillingPeriod, price: string | undefined, withTrial: boolean) {
  const { period } = PLAN_WORDS[plan];
  const trial = withTrial ? `${TRIAL_DAYS} days free, then ` : "";
  const deadline = withTrial ? "the trial ends to pay nothing" : "it renews";
  return {
    lead: price ? `${trial}${price} a ${period}.` : "You see the price before you pay.",
    renewal: `Renews every ${period} until you cancel.`,
    deadline: `Cancel at least a day before ${deadline}.`,
  };
}

/** The warning before a store prompt that charges at once. */
export function warnOfNoTrial({ plan, price }: StoreOffer, isAccountEligible: boolean) {
  const reason = isAccountEligible
    ? "The store offers you no free trial."
    : "This account has had its free trial.";
  return {
    title: "No free trial",
    message: `${reason} You pay ${price} today, and again every ${PLAN_WORDS[plan].period} until you cancel.`,
  };
}

/** The warning before a store prompt that offers a trial which the account cannot have. */
export function warnOfSecondTrial({ price }: StoreOffer) {
  return {
    title: `Pro would start in ${TRIAL_DAYS} days`,
    message: `The store will show a free trial, but this account has had one. Pro stays locked until your first payment of ${price}. To start today, subscribe on the web.`,
  };
}

export function describeSecondTrial({ seller, expiresAt }: Subscription) {
  return {
    title: `Pro starts ${formatDate(expiresAt, PHONE_ZONE)}`,
    text: `This account has had its free trial, so Pro starts when ${sellerName(seller)} takes your first payment.`,
  };
}

export function describeNextStep({ tier, plan, expiresAt, willRenew }: Entitlement): string {
  const date = formatDate(expiresAt, PHONE_ZONE);
  if (!willRenew) return `Ends ${date}, and will not renew.`;
  const name = plan ?? "Pro";
  return tier === "trial"
    ? `Your ${name} plan starts ${date}, unless you cancel at least a day before.`
    : `Your ${name} plan renews ${date}.`;
}

export function describeSubscription(entitlement: Entitlement | null, isPro: boolean, now: number) {
  if (!entitlement) {
    return { title: "Free plan", text: "Pro adds breaks, water color, heatmaps and full reports." };
  }
  if (!isPro) {
    const date = formatDate(entitlement.expiresAt, PHONE_ZONE);
    if (entitlement.willRenew) {
      const text = `Pro returns once the payment due ${date} is confirmed, which needs a signal.`;
      return { title: "Pro is on hold", text };
    }
    return {
      title: entitlement.tier === "trial" ? "Your trial has ended" : "Pro has ended",
      text: `It ended ${date}. Your logbook and reports are still yours.`,
    };
  }
  if (now >= entitlement.expiresAt) {
    const end = formatDayAndClock(graceEndsAt(entitlement), PHONE_ZONE);
    return {
      title: "Blueseam Pro",
      text: `Your payment is not confirmed yet. With no signal, Pro stays on until ${end}.`,
    };
  }
  const text = `${describeNextStep(entitlement)} Billed through ${sellerName(entitlement.seller)}.`;
  if (entitlement.tier !== "trial") return { title: "Blueseam Pro", text };
  const days = Math.round((entitlement.expiresAt - now) / DAY_MS);
  return { title: `Pro trial · ${days > 1 ? `${days} days left` : "ends soon"}`, text };
}

export function describeUpgrade(entitlement: Entitlement | null): string {
  return isTrialUnused(entitlement) ? `Try Pro free for ${TRIAL_DAYS} days` : "Get Pro again";
}
