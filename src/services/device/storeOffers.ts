import type { StoreOffer } from "@/services/storeBilling";
import { type BillingPeriod, PRODUCT_IDS } from "@core/account/plans";
import {
  fetchProducts,
  isEligibleForIntroOfferIOS,
  type ProductSubscriptionAndroid,
  type ProductSubscriptionIOS,
  type SubscriptionOffer,
} from "expo-iap";

interface Listing extends StoreOffer {
  /** Google sells a plan with and without its trial as two offers. */
  offerTokens?: { base?: string | null; trial?: string | null };
}

/** The store's offer for a plan, or null if it does not sell the plan here. */
export async function fetchListing(plan: BillingPeriod): Promise<Listing | null> {
  const [product] = (await fetchProducts({ skus: [PRODUCT_IDS[plan]], type: "subs" })) ?? [];
  if (product?.type !== "subs") return null;
  return product.platform === "ios" ? appleListing(plan, product) : googleListing(plan, product);
}

async function appleListing(
  plan: BillingPeriod,
  product: ProductSubscriptionIOS,
): Promise<Listing> {
  const { displayPrice, price, subscriptionGroupIdIOS: group } = product;
  const offersTrial = product.introductoryPricePaymentModeIOS === "free-trial";
  const hasTrial = offersTrial && group ? await isEligibleForIntroOfferIOS(group) : false;
  return { plan, price: displayPrice, amount: price ?? NaN, hasTrial };
}

const phasesOf = (offer: SubscriptionOffer) => offer.pricingPhasesAndroid?.pricingPhaseList ?? [];

// Google lists only the offers that this buyer may take. The base plan is the one with one phase.
function googleListing(plan: BillingPeriod, product: ProductSubscriptionAndroid): Listing | null {
  const offers = product.subscriptionOffers;
  const base = offers.find((offer) => phasesOf(offer).length === 1);
  const trial = offers.find((offer) => phasesOf(offer)[0]?.priceAmountMicros === "0");
  if (!base) return null;
  const [{ formattedPrice, priceAmountMicros }] = phasesOf(base);
  return {
    plan,
    price: formattedPrice,
    amount: Number(priceAmountMicros) / 1e6,
    hasTrial: trial !== undefined,
    offerTokens: { base: base.offerTokenAndroid, trial: trial?.offerTokenAndroid },
  };
}
