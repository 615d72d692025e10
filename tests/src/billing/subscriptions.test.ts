import { cachedEntitlement, isPro, refreshEntitlement } from "@/access/entitlement";
import { startBilling } from "@/billing/start";
import { subscriptions } from "@/billing/subscriptions";
import { resetAccountState } from "@/services/accountState";
import { connectionState } from "@/services/connection";
import { storedStatesLoaded } from "@/services/storedState";
import { entitlementState, sessionState } from "@/services/storedStates";
import { refreshNow } from "@/services/useNow";
import { getEntitlement, preparePurchase, verifyPurchase } from "@core/api/billing";
import { ApiError } from "@core/api/errors";
import { DAY_MS, HOUR_MS, systemClock } from "@core/time";
import { newPhone } from "@tests/support/phone";
import { requestsTo, server } from "@tests/support/phone/network";
import { randomUUID } from "node:crypto";

jest.useFakeTimers();

const END = Date.UTC(2027, 7, 14, 12);
const PRO = {
  userId: "ann",
  tier: "pro",
  source: "store",
  seller: "apple",
  plan: "yearly",
  expiresAt: END,
  trialEndsAt: null,
  willRenew: true,
};

const settle = () => jest.advanceTimersByTimeAsync(0);
const hang = () => new Promise(() => {});

let phone, held, store, purchase, stop;

const tellPlan = () => ({ entitlement: held });

async function launchWith(entitlement) {
  held = entitlement;
  stop = startBilling();
  await settle();
}

async function moveTo(time) {
  jest.setSystemTime(time);
  refreshNow();
  await settle();
}

beforeEach(async () => {
  await storedStatesLoaded();
  jest.setSystemTime(END - 14 * DAY_MS);
  purchase = { receipt: "receipt", finish: jest.fn(async () => {}) };
  store = {
    store: "apple",
    onPurchase: jest.fn(() => () => {}),
    unfinished: async () => [],
    offers: async () => [{ plan: "yearly", hasTrial: true }],
  };
  phone = newPhone({ clock: systemClock, storeBilling: store });
  server.handlers = {
    [getEntitlement.path]: tellPlan,
    [preparePurchase.path]: async () => ({ buyerId: randomUUID(), trialWaiver: null }),
    [verifyPurchase.path]: () => {
      held = PRO;
      return {};
    },
  };
  refreshNow();
  sessionState.account = { uid: "ann", email: null };
  entitlementState.entitlement = null;
});
afterEach(() => stop());

test("a slow or refusing server leaves the cached plan in force", async () => {
  await launchWith(PRO);
  for (const answer of [hang, () => Promise.reject(new ApiError("internal", "Sorry."))]) {
    server.handlers[getEntitlement.path] = answer;
    const asked = subscriptions.getEntitlement();
    await jest.advanceTimersByTimeAsync(4000);
    expect(await asked).toEqual(PRO);
  }
});

test("a purchase is verified once, and a slow answer from before it does not undo it", async () => {
  await launchWith(null);
  let answerLate;
  server.handlers[getEntitlement.path] = () => new Promise((resolve) => (answerLate = resolve));
  const late = refreshEntitlement();
  await settle();
  server.handlers[getEntitlement.path] = tellPlan;
  store.buy = async () => {
    store.onPurchase.mock.lastCall[0](purchase);
    return purchase;
  };
  expect(await subscriptions.purchase("yearly")).toBe("subscribed");
  expect(requestsTo(verifyPurchase)).toHaveLength(1);
  expect(purchase.finish).toHaveBeenCalledTimes(1);

  answerLate({ entitlement: null });
  await late;
  expect(isPro()).toBe(true);
});

test("an account that subscribed on another phone is not sent to the store", async () => {
  await launchWith(null);
  held = PRO;
  store.buy = jest.fn();
  expect(await subscriptions.purchase("monthly")).toBe("subscribed");
  expect(store.buy).not.toHaveBeenCalled();
});

test("the next account on the phone has none of the last one's plan", async () => {
  await launchWith(PRO);
  server.handlers[getEntitlement.path] = hang;
  sessionState.account = { uid: "bob", email: null };
  expect([isPro(), cachedEntitlement()]).toEqual([false, null]);
});

test("the app asks at the renewal time, and stays unlocked while it waits", async () => {
  await launchWith(PRO);
  held = { ...PRO, expiresAt: END + 365 * DAY_MS };
  jest.setSystemTime(END);
  expect(isPro()).toBe(true);
  await moveTo(END);
  expect(entitlementState.entitlement).toEqual(held);
});

test("a late renewal locks while the server answers, and not at sea for 72 hours", async () => {
  await launchWith(PRO);
  await moveTo(END);
  expect(isPro()).toBe(false);
  connectionState.isOnline = false;
  expect(isPro()).toBe(true);
  await moveTo(END + 72 * HOUR_MS);
  expect(isPro()).toBe(false);
});

test("a trial is announced two days before it ends, and the reminder leaves with the account", async () => {
  const reminders = () => [...phone.reminders.values()];
  await launchWith({ ...PRO, tier: "trial", trialEndsAt: END });
  expect(reminders()).toMatchObject([
    { time: END - 2 * DAY_MS, body: expect.stringContaining("Your yearly plan starts") },
  ]);
  sessionState.account = null;
  resetAccountState();
  await settle();
  expect(reminders()).toEqual([]);
});
