import { isPro } from "@/access/entitlement";
import { hasUnconfirmedPayment } from "@/access/payments";
import { dropWaitingAction, withPro } from "@/access/proGate";
import { PlanCard } from "@/billing/components/PlanCard";
import { startBilling } from "@/billing/start";
import { subscriptions } from "@/billing/subscriptions";
import { resetAccountState } from "@/services/accountState";
import { queryClient } from "@/services/queries";
import { storedStatesLoaded } from "@/services/storedState";
import { paymentsState } from "@/services/storedStates";
import { refreshNow } from "@/services/useNow";
import { ConfirmHost } from "@/ui/Confirm";
import { entitlementFrom } from "@core/account/entitlement";
import { getEntitlement, preparePurchase, verifyPurchase } from "@core/api/billing";
import { DAY_MS, HOUR_MS, systemClock } from "@core/time";
import { QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { newPhone, signInAs } from "@tests/support/phone";
import { server } from "@tests/support/phone/network";
import { randomUUID } from "node:crypto";

jest.mock("expo-router", () => ({ router: { navigate() {} }, useFocusEffect() {} }));
jest.useFakeTimers();

const NOW = Date.UTC(2027, 7, 14, 12);
const PAID = {
  seller: "apple",
  plan: "yearly",
  isTrial: false,
  expiresAt: NOW + 365 * DAY_MS,
  willRenew: true,
};
const TRIAL = { ...PAID, isTrial: true, expiresAt: NOW + 14 * DAY_MS };
const USED_TRIAL = { ...TRIAL, seller: "web", expiresAt: NOW - DAY_MS, willRenew: false };

/** The account's subscriptions on the server, and the one that the store would sell it. */
let held, onSale;
let unfinished, store, stop;

const HANDLERS = {
  [getEntitlement.path]() {
    const trialEndsAt = held.find(({ isTrial }) => isTrial)?.expiresAt ?? null;
    return { entitlement: held[0] ? entitlementFrom({ userId: "ann", trialEndsAt }, held) : null };
  },
  [preparePurchase.path]: ({ appTransactionId }) => ({
    buyerId: randomUUID(),
    trialWaiver: appTransactionId && "waived",
  }),
  [verifyPurchase.path]: () => ({ count: held.push(onSale) }),
};

const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms).then(refreshNow));
const see = (text) => expect(screen.getByText(text)).toBeTruthy();

async function launchWith(...subscriptionsHeld) {
  held = subscriptionsHeld;
  stop = startBilling();
  render(
    <QueryClientProvider client={queryClient}>
      <PlanCard />
      <ConfirmHost />
    </QueryClientProvider>,
  );
  await pass();
}

/** Taps Subscribe. The outcome is missing while a question is open. */
async function subscribe() {
  const result = { outcome: undefined };
  void subscriptions.purchase("yearly").then((outcome) => (result.outcome = outcome));
  await pass();
  return result;
}

async function answer(label) {
  fireEvent.press(screen.getByLabelText(label));
  await pass();
}

beforeEach(async () => {
  await storedStatesLoaded();
  jest.setSystemTime(NOW);
  [onSale, unfinished] = [TRIAL, []];
  store = {
    store: "apple",
    offers: async () => [{ plan: "yearly", price: "$79.99", amount: 79.99, hasTrial: true }],
    appTransactionId: async () => "7",
    onPurchase: () => () => {},
    unfinished: async () => unfinished,
    buy: jest.fn(async () => {
      unfinished = [{ receipt: "receipt", finish: async () => void (unfinished = []) }];
      return unfinished[0];
    }),
  };
  newPhone({ clock: systemClock, storeBilling: store });
  server.handlers = HANDLERS;
  resetAccountState();
  signInAs("ann");
  refreshNow();
});
afterEach(() => stop());

describe("a paid purchase that is not confirmed", () => {
  async function payWhileFailing(path) {
    await launchWith();
    const sell = store.buy.getMockImplementation();
    store.buy.mockImplementationOnce(() => ((server.faults[path] = "answers 500"), sell()));
    expect(await subscribe()).toEqual({ outcome: "unconfirmed" });
  }

  test.each([verifyPurchase.path, getEntitlement.path])(
    "stays in view while %s fails, and settles by itself",
    async (path) => {
      await payWhileFailing(path);
      await pass(HOUR_MS);
      see("Confirming your purchase");
      expect(screen.queryByText(/^Try Pro/)).toBeNull();

      server.faults = {};
      await pass(HOUR_MS);
      see(/^Pro trial/);
      expect([hasUnconfirmedPayment(), unfinished]).toEqual([false, []]);
    },
  );

  test("blocks another, also on a phone that has only the store's word for it", async () => {
    await payWhileFailing(verifyPurchase.path);
    await act(async () => resetAccountState());
    expect(await subscribe()).toEqual({ outcome: "unconfirmed" });
    expect(store.buy).toHaveBeenCalledTimes(1);
  });

  test("stops blocking once the store has refunded it", async () => {
    await payWhileFailing(verifyPurchase.path);
    unfinished = [];
    await pass(HOUR_MS);
    see("Try Pro free for 14 days");
  });

  test("on the web blocks another for a day", async () => {
    paymentsState.paidOnWebAt = NOW;
    await launchWith();
    expect(await subscribe()).toEqual({ outcome: "unconfirmed" });
    await pass(DAY_MS);
    expect(await subscribe()).toEqual({ outcome: "subscribed" });
  });

  test("still runs the action that opened the Paywall, after that has closed", async () => {
    const action = jest.fn();
    withPro(action);
    await payWhileFailing(verifyPurchase.path);
    dropWaitingAction();
    expect(action).not.toHaveBeenCalled();
    server.faults = {};
    await pass(HOUR_MS);
    expect(action).toHaveBeenCalledTimes(1);
  });
});

test("closing the Paywall without paying drops the action that opened it", async () => {
  const action = jest.fn();
  await launchWith();
  withPro(action);
  dropWaitingAction();
  expect(await subscribe()).toEqual({ outcome: "subscribed" });
  expect(action).not.toHaveBeenCalled();
});

test("a double tap opens one store prompt", async () => {
  await launchWith();
  const outcomes = Promise.all([
    subscriptions.purchase("yearly"),
    subscriptions.purchase("yearly"),
  ]);
  await pass();
  expect(await outcomes).toEqual(["subscribed", "subscribed"]);
  expect(store.buy).toHaveBeenCalledTimes(1);
});

test.each([
  [[USED_TRIAL], true, /^This account has had its free trial\. You pay \$79\.99 today/],
  [[], false, /^The store offers you no free trial\. You pay \$79\.99 today/],
])("a store prompt with no trial is announced first (%#)", async (earlier, hasTrial, warning) => {
  store.offers = async () => [{ plan: "yearly", price: "$79.99", hasTrial }];
  await launchWith(...earlier);
  const result = await subscribe();
  see(warning);
  await answer("Cancel");
  expect(result).toEqual({ outcome: "canceled" });
  expect(store.buy).not.toHaveBeenCalled();
});

test("a second trial that Apple cannot waive is promised nothing, shown, and not sold again", async () => {
  store.appTransactionId = async () => null;
  await launchWith(USED_TRIAL);
  await subscribe();
  see(/Pro stays locked until your first payment of \$79\.99/);
  await answer("Continue");
  see(/^Pro starts \w+, Aug 2[89], 2027/);
  see("Manage subscription");
  expect(isPro()).toBe(false);
  expect(await subscribe()).toEqual({ outcome: "pending" });
  expect(store.buy).toHaveBeenCalledTimes(1);
});

test("a trial that converts with no signal keeps Pro for 72 hours, and is never said to have ended", async () => {
  await launchWith({ ...TRIAL, expiresAt: NOW + HOUR_MS });
  server.hasSignal = false;
  await pass(72 * HOUR_MS);
  see(/With no signal, Pro stays on until/);
  expect(isPro()).toBe(true);
  await pass(HOUR_MS);
  see("Pro is on hold");
  expect(isPro()).toBe(false);
});

test("newer server: a plan from an unknown seller reads as Pro", async () => {
  await launchWith({ ...PAID, seller: "amazon", plan: "season" });
  see(/^Your Pro plan renews .* Billed through the store where you bought it\.$/);
});
