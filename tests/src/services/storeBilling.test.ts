import { deviceStoreBilling as store } from "@/services/device/storeBilling";
import { PRODUCT_IDS } from "@core/account/plans";
import { Platform } from "react-native";

// Only the native half is replaced, so the library's own checks and conversions run.
jest.mock("expo-iap/build/ExpoIapModule", () => {
  const native = {};
  return { __esModule: true, default: native, getNativeModule: () => native };
});

const native = jest.requireMock("expo-iap/build/ExpoIapModule").default;
const isApple = Platform.OS === "ios";
const sku = PRODUCT_IDS.yearly;
const ORDER = { plan: "yearly", buyerId: "buyer", withTrial: true, trialWaiver: null } as const;

const offer = (offerTokenAndroid, ...pricingPhaseList) => ({
  offerTokenAndroid,
  pricingPhasesAndroid: { pricingPhaseList },
});
const FREE = { formattedPrice: "Free", priceAmountMicros: "0" };
const PAID = { formattedPrice: "79,99 €", priceAmountMicros: "79990000" };
const PRODUCT = {
  id: sku,
  type: "subs",
  platform: Platform.OS,
  ...(isApple
    ? {
        displayPrice: "79,99 €",
        price: 79.99,
        subscriptionGroupIdIOS: "group",
        introductoryPricePaymentModeIOS: "free-trial",
      }
    : {
        displayPrice: "Free",
        subscriptionOffers: [offer("trial", FREE, PAID), offer("base", PAID)],
      }),
};

let count = 0;
const purchase = (fields = {}) => ({
  id: String(++count),
  transactionId: String(count),
  productId: sku,
  store: store.store,
  purchaseToken: "receipt",
  purchaseState: "purchased",
  transactionDate: 1,
  quantity: 1,
  isAutoRenewing: true,
  ...fields,
});

const listeners = new Set<any>();
const emit = (event, payload) =>
  [...listeners].forEach((entry) => entry.event === event && entry.listener(payload));
const answerWith = (event, payload) =>
  native.requestPurchase.mockImplementation(async () => {
    setTimeout(() => emit(event, payload));
    return [];
  });

beforeEach(() => {
  Object.assign(native, {
    initConnection: async () => true,
    fetchProducts: async () => [PRODUCT],
    isEligibleForIntroOfferIOS: async () => true,
    syncIOS: async () => true,
    requestPurchase: jest.fn(),
    finishTransaction: jest.fn(),
    acknowledgePurchaseAndroid: jest.fn(),
    addListener(event, listener) {
      const entry = { event, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
  });
});
afterEach(() => expect(listeners.size).toBe(0));

test("an offer has the renewal price in the store's words, and a plan that is not sold has none", async () => {
  expect(await store.offers()).toMatchObject([
    { plan: "yearly", price: "79,99 €", amount: 79.99, hasTrial: true },
  ]);
});

test("a purchase names its buyer, and is finished only when asked", async () => {
  answerWith("purchase-updated", purchase());
  const bought: any = await store.buy(ORDER);
  expect(native.requestPurchase.mock.lastCall[0]).toMatchObject(
    isApple
      ? { type: "subs", request: { apple: { sku, appAccountToken: "buyer" } } }
      : { obfuscatedAccountId: "buyer", subscriptionOffers: [{ sku, offerToken: "trial" }] },
  );
  const finish = isApple ? native.finishTransaction : native.acknowledgePurchaseAndroid;
  expect(bought.receipt).toBe("receipt");
  expect(finish).not.toHaveBeenCalled();
  await bought.finish();
  expect(finish).toHaveBeenCalledTimes(1);
});

test("an account that has had its trial orders the plan without one", async () => {
  native.requestPurchase.mockResolvedValue([purchase()]);
  await store.buy({ ...ORDER, withTrial: false, trialWaiver: "waiver" });
  expect(native.requestPurchase.mock.lastCall[0]).toMatchObject(
    isApple
      ? { request: { apple: { compactJWS: "waiver" } } }
      : { subscriptionOffers: [{ sku, offerToken: "base" }] },
  );
});

test.each([
  ["canceled", "purchase-error", { code: "user-cancelled" }],
  ["pending", "purchase-error", { code: "deferred-payment" }],
  ["pending", "purchase-updated", purchase({ purchaseState: "pending" })],
  ["owned", "purchase-error", { code: "already-owned" }],
])("%s is an answer, though it comes as a %s", async (answer, event, payload) => {
  answerWith(event, payload);
  expect(await store.buy(ORDER)).toBe(answer);
});

test("any other error rejects", async () => {
  native.requestPurchase.mockRejectedValue({ code: "network-error", message: "No network" });
  await expect(store.buy(ORDER)).rejects.toMatchObject({ code: "network-error" });
});

test("unfinished purchases are the paid ones that nobody has finished, and Restore lists all", async () => {
  const open = purchase({ purchaseToken: "open" });
  const done = purchase({ purchaseToken: "done", isAcknowledgedAndroid: true });
  native.getPendingTransactionsIOS = async () => [open];
  native.getAvailableItems = async () => [open, done, purchase({ purchaseState: "pending" })];
  expect(await store.unfinished()).toMatchObject([{ receipt: "open" }]);
  expect(await store.restore()).toMatchObject([{ receipt: "open" }, { receipt: "done" }]);
});
