import { googleNotice } from "@core/api/billing";
import { DAY_MS } from "@core/time";
import { startGoogle } from "@tests/support/billing/google";
import { openShop } from "@tests/support/billing/shop";

jest.mock("firebase-functions/logger");

let google, shop, ann;
beforeAll(async () => {
  google = await startGoogle();
  shop = await openShop({ google: async () => google.server });
});
beforeEach(async () => {
  shop.clock.aheadMs = 0;
  ann = await shop.newBuyer();
});
afterAll(() => google.close());

const push = async (notice, headers = google.pushHeaders()) =>
  (await shop.ask(googleNotice, notice, null, headers)).status;

test("a trial is verified, acknowledged and bound to its buyer, and renews as Pro", async () => {
  const sale = google.sell(ann.buyerId);
  const [paidUntil, trialEndsAt] = [sale.item.expiryTime, Date.now() + 14 * DAY_MS];
  Object.assign(sale.item, { offerPhase: { freeTrial: {} }, expiryTime: new Date(trialEndsAt) });
  expect((await ann.verify(sale.receipt())).status).toBe(200);
  expect(await ann.entitlement()).toMatchObject({ tier: "trial", seller: "google", trialEndsAt });
  expect(sale.purchase.acknowledgementState).toBe("ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED");
  expect((await (await shop.newBuyer()).verify(sale.receipt())).status).toBe(409);

  Object.assign(sale.item, { offerPhase: { basePrice: {} }, expiryTime: paidUntil });
  expect(await push(sale.notice())).toBe(200);
  expect(await ann.entitlement()).toMatchObject({ tier: "pro", expiresAt: Date.parse(paidUntil) });
});

test("a license tester's trial leaves the real one", async () => {
  const sale = google.sell(ann.buyerId, { testPurchase: {} });
  sale.item.offerPhase = { freeTrial: {} };
  await ann.verify(sale.receipt());
  expect(await ann.entitlement()).toMatchObject({ tier: "trial", trialEndsAt: null });
});

test.each([
  ["CANCELED", true],
  ["IN_GRACE_PERIOD", true],
  ["ON_HOLD", false],
  ["PAUSED", false],
  ["EXPIRED", false],
])("a subscription that becomes %s leaves Pro on: %s", async (state, hasPro) => {
  const sale = google.sell(ann.buyerId);
  await push(sale.notice());
  expect(await ann.hasPro()).toBe(true);
  sale.purchase.subscriptionState = `SUBSCRIPTION_STATE_${state}`;
  await push(sale.notice(state === "EXPIRED" ? "voidedPurchaseNotification" : undefined));
  expect(await ann.hasPro()).toBe(hasPro);
});

test("an unknown token and an unpaid purchase grant nothing", async () => {
  const unpaid = google.sell(ann.buyerId, {
    subscriptionState: "SUBSCRIPTION_STATE_PENDING",
    startTime: undefined,
  });
  expect((await ann.verify(unpaid.receipt())).status).toBe(400);
  expect((await ann.verify({ store: "google", receipt: "made-up" })).status).toBe(400);
  expect(await ann.entitlement()).toBeNull();
});

test("a push counts only with Pub/Sub's token, for our account and our address", async () => {
  const notice = google.sell(ann.buyerId).notice();
  const refused = [
    {},
    { Authorization: `${google.pushHeaders().Authorization.slice(0, -8)}AAAAAAAA` },
    google.pushHeaders({ email: "other@blueseam.test" }),
    google.pushHeaders({ email_verified: false }),
    google.pushHeaders({ aud: "other" }),
  ];
  for (const headers of refused) expect(await push(notice, headers)).toBe(403);
  expect(await push(google.sell(ann.buyerId).notice("testNotification"))).toBe(200);
  expect(await ann.entitlement()).toBeNull();
});

test("a purchase that reaches no account is not acknowledged, and an outage asks for a resend", async () => {
  const sale = google.sell("not/a/buyer");
  expect(await push(sale.notice())).toBe(200);
  expect(sale.purchase.acknowledgementState).toBe("ACKNOWLEDGEMENT_STATE_PENDING");
  sale.httpStatus = 503;
  expect(await push(sale.notice())).toBe(500);
});

test("a purchase that replaces another ends it, so one payment never serves two accounts", async () => {
  const [old, bob] = [google.sell(ann.buyerId), await shop.newBuyer()];
  await ann.verify(old.receipt());
  old.purchase.subscriptionState = "SUBSCRIPTION_STATE_EXPIRED";
  await bob.verify(google.sell(bob.buyerId, { linkedPurchaseToken: old.purchaseToken }).receipt());
  expect([await ann.hasPro(), await bob.hasPro()]).toEqual([false, true]);
});

test("an overdue subscription that Google has forgotten stops renewing", async () => {
  const sale = google.sell(ann.buyerId);
  await ann.verify(sale.receipt());
  shop.clock.aheadMs = 430 * DAY_MS;
  sale.httpStatus = 410;
  expect((await ann.entitlement()).willRenew).toBe(false);
});
