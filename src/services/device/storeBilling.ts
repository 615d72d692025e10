import type { StoreAnswer, StoreBilling, StoreOrder, StorePurchase } from "@/services/storeBilling";
import { PLANS, PRODUCT_IDS } from "@core/account/plans";
import Constants from "expo-constants";
import * as Iap from "expo-iap";
import { Platform } from "react-native";
import { fetchListing } from "./storeOffers";

const IS_APPLE = Platform.OS === "ios";

/** Normal outcomes of a purchase, by the error code that the library reports them with. */
const ANSWERS: Partial<Record<string, StoreAnswer>> = {
  [Iap.ErrorCode.UserCancelled]: "canceled",
  [Iap.ErrorCode.DeferredPayment]: "pending",
  [Iap.ErrorCode.Pending]: "pending",
  [Iap.ErrorCode.AlreadyOwned]: "owned",
};

const isPaid = ({ purchaseState }: Iap.Purchase) => purchaseState === "purchased";
const isAcknowledged = (purchase: Iap.Purchase) =>
  "isAcknowledgedAndroid" in purchase && purchase.isAcknowledgedAndroid;

const toStorePurchase = (purchase: Iap.Purchase): StorePurchase => ({
  receipt: purchase.purchaseToken ?? "",
  finish: () => Iap.finishTransaction({ purchase, isConsumable: false }),
});

// Each call connects first: Play drops the connection when it updates, and a live one is reused.
export const deviceStoreBilling: StoreBilling = {
  store: IS_APPLE ? "apple" : "google",

  async offers() {
    await Iap.initConnection();
    const listings = await Promise.all(PLANS.map(fetchListing));
    return listings.filter((listing) => listing !== null);
  },

  appTransactionId: async () =>
    IS_APPLE ? ((await Iap.getAppTransactionIOS())?.appTransactionId ?? null) : null,

  async buy(order) {
    await Iap.initConnection();
    return placeOrder(order).then(
      (purchase) => (isPaid(purchase) ? toStorePurchase(purchase) : "pending"),
      (error) => ANSWERS[error.code] ?? Promise.reject(error),
    );
  },

  onPurchase(listener) {
    const updates = Iap.purchaseUpdatedListener((purchase) => {
      if (isPaid(purchase)) listener(toStorePurchase(purchase));
    });
    return () => updates.remove();
  },

  async unfinished() {
    await Iap.initConnection();
    const purchases = IS_APPLE
      ? await Iap.getPendingTransactionsIOS()
      : (await Iap.getAvailablePurchases()).filter((purchase) => !isAcknowledged(purchase));
    return purchases.filter(isPaid).map(toStorePurchase);
  },

  async restore() {
    await Iap.initConnection();
    await Iap.restorePurchases();
    return (await Iap.getAvailablePurchases()).filter(isPaid).map(toStorePurchase);
  },

  manage: (plan) =>
    Iap.deepLinkToSubscriptions({
      skuAndroid: PRODUCT_IDS[plan],
      packageNameAndroid: Constants.expoConfig?.android?.package,
    }),
};

async function placeOrder({ plan, buyerId, withTrial, trialWaiver }: StoreOrder) {
  const sku = PRODUCT_IDS[plan];
  const { base, trial } = (await fetchListing(plan))?.offerTokens ?? {};
  const offerToken = (withTrial && trial) || base;
  const request = {
    apple: { sku, appAccountToken: buyerId, compactJWS: trialWaiver ?? undefined },
    google: {
      skus: [sku],
      obfuscatedAccountId: buyerId,
      subscriptionOffers: offerToken ? [{ sku, offerToken }] : [],
    },
  };

  const listeners: { remove(): void }[] = [];
  // The outcome comes as an event, except that iOS sends none for a transaction it has sent before.
  return new Promise<Iap.Purchase>((resolve, reject) => {
    const take = (purchase: Iap.Purchase | null) =>
      purchase?.productId === sku && resolve(purchase);
    listeners.push(Iap.purchaseUpdatedListener(take), Iap.purchaseErrorListener(reject));
    Iap.requestPurchase({ type: "subs", request }).then(
      (returned) => [returned].flat().forEach(take),
      reject,
    );
  }).finally(() => listeners.forEach((listener) => listener.remove()));
}
