import { PRODUCT_IDS } from "@core/account/plans";
import { appleNotice, preparePurchase } from "@core/api/billing";
import { DAY_MS, localDay, PACIFIC_ZONE } from "@core/time";
import { removeAccount } from "@functions/auth/deletion";
import { chargeDailyLimit } from "@functions/quota";
import { startApple } from "@tests/support/billing/apple";
import { newKeys, startAuthority } from "@tests/support/billing/certificates";
import { openShop } from "@tests/support/billing/shop";
import { verify } from "jsonwebtoken";

jest.mock("firebase-functions/logger");

let apple, shop, ann;
beforeAll(async () => {
  apple = await startApple();
  shop = await openShop({ apple: async () => apple.server });
});
beforeEach(async () => {
  shop.clock.aheadMs = 0;
  ann = await shop.newBuyer();
});
afterAll(() => apple.close());

const notify = async (sale, type) =>
  expect((await shop.ask(appleNotice, sale.notice(type))).status).toBe(200);

async function subscribe(fields = {}) {
  const sale = apple.sell({ appAccountToken: ann.buyerId, ...fields });
  expect((await ann.verify(sale.receipt())).status).toBe(200);
  return sale;
}

test.each(["Production", "Sandbox"])(
  "in %s a trial becomes Pro, is canceled and is refunded, and old news does not undo that",
  async (environment) => {
    const trialEndsAt = Date.now() + 14 * DAY_MS;
    const trial = { offerDiscountType: "FREE_TRIAL", expiresDate: trialEndsAt };
    const sale = await subscribe({ environment, ...trial });
    expect(await ann.entitlement()).toMatchObject({
      userId: ann.uid,
      tier: "trial",
      source: "store",
      seller: "apple",
      plan: "monthly",
      expiresAt: trialEndsAt,
      willRenew: true,
    });

    const expiresAt = trialEndsAt + 30 * DAY_MS;
    Object.assign(sale.transaction, { offerDiscountType: undefined, expiresDate: expiresAt });
    const [oldNotice, oldReceipt] = [sale.notice("DID_RENEW"), sale.receipt()];
    await notify(sale, "DID_RENEW");
    expect(await ann.entitlement()).toMatchObject({ tier: "pro", expiresAt });

    sale.renewal.autoRenewStatus = 0;
    await notify(sale, "DID_CHANGE_RENEWAL_STATUS");
    expect(await ann.entitlement()).toMatchObject({ expiresAt, willRenew: false });

    sale.status = 5;
    sale.transaction.revocationDate = Date.now();
    await notify(sale, "REFUND");
    await shop.ask(appleNotice, oldNotice);
    await ann.verify(oldReceipt);
    expect(await ann.hasPro()).toBe(false);
  },
);

test("a sandbox trial leaves the real one, which is then used up", async () => {
  const trialUntil = (expiresDate) => ({ offerDiscountType: "FREE_TRIAL", expiresDate });
  await subscribe({ environment: "Sandbox", ...trialUntil(Date.now() + DAY_MS) });
  expect(await ann.entitlement()).toMatchObject({ tier: "trial", trialEndsAt: null });

  const trialEndsAt = Date.now() + 14 * DAY_MS;
  await subscribe(trialUntil(trialEndsAt));
  expect(await ann.entitlement()).toMatchObject({ expiresAt: trialEndsAt, trialEndsAt });
});

test("past an account's daily limits Apple is not asked, and what is stored stands", async () => {
  const sale = await subscribe();
  const before = await ann.entitlement();
  sale.transaction.expiresDate += 30 * DAY_MS;
  const noon = localDay(Date.now() + 32 * DAY_MS, PACIFIC_ZONE).start + DAY_MS / 2;
  shop.clock.aheadMs = noon - Date.now();
  const useUp = (what, limit) =>
    chargeDailyLimit(shop.platform, { uid: ann.uid, what, limit }, limit);
  await useUp("purchase checks", 2000);
  await useUp("renewal checks", 300);

  expect((await ann.verify(sale.receipt())).status).toBe(429);
  expect(await ann.entitlement()).toEqual(before);
  shop.clock.aheadMs += DAY_MS;
  expect((await ann.entitlement()).expiresAt).toBe(sale.transaction.expiresDate);
});

test.each([
  ["another app's", { bundleId: "app.other" }],
  ["another product's", { productId: "other" }],
  ["Xcode's", { environment: "Xcode" }],
  ["a local test's", { environment: "LocalTesting" }],
])("%s receipt is refused", async (_whose, fields) => {
  const { status, data } = await ann.verify(apple.sell(fields).receipt());
  expect([status, data.error.field]).toEqual([400, "receipt"]);
  expect(await ann.entitlement()).toBeNull();
});

test("a receipt or notice signed with another key or chain is refused", async () => {
  const stranger = await startAuthority("down");
  const sale = apple.sell({ appAccountToken: ann.buyerId });
  const wrongKey = { sign: (payload) => apple.authority.sign(payload, newKeys().privateKey) };
  for (const signer of [stranger, wrongKey]) {
    const receipt = signer.sign(sale.transaction);
    expect((await ann.verify({ store: "apple", receipt })).status).toBe(400);
    expect((await shop.ask(appleNotice, sale.notice("SUBSCRIBED", signer))).status).toBe(403);
  }
  stranger.close();
  expect(await ann.entitlement()).toBeNull();
});

test("a revoked certificate is refused, and one that cannot be checked is left for a retry", async () => {
  const [revoked, unknown] = [await startAuthority("revoked"), await startAuthority("down")];
  const read = (authority) =>
    apple
      .trusting(authority)
      .referenceInReceipt(authority.sign(apple.sell().transaction))
      .finally(authority.close);
  expect(await read(revoked)).toBeNull();
  await expect(read(unknown)).rejects.toMatchObject({ status: 2 });
});

test("a notice reaches the buyer before the phone has verified anything", async () => {
  await notify(apple.sell({ appAccountToken: ann.buyerId.toUpperCase() }), "SUBSCRIBED");
  expect(await ann.hasPro()).toBe(true);
});

test("a purchase goes to the account that made it, whoever presents it", async () => {
  const bob = await shop.newBuyer();
  const sale = apple.sell({ appAccountToken: ann.buyerId });
  expect((await bob.verify(sale.receipt())).status).toBe(409);
  expect([await ann.hasPro(), await bob.hasPro()]).toEqual([true, false]);

  sale.transaction.appAccountToken = bob.buyerId;
  await notify(sale, "SUBSCRIBED");
  expect([await ann.hasPro(), await bob.hasPro()]).toEqual([false, true]);
});

test("of two accounts that claim an offer code's purchase together, one gets it", async () => {
  const bob = await shop.newBuyer();
  const receipt = apple.sell().receipt();
  const replies = await Promise.all([ann.verify(receipt), bob.verify(receipt)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await ann.hasPro()).not.toBe(await bob.hasPro());
});

test("a deleted account's subscription renews for nobody until a new account restores it", async () => {
  const sale = await subscribe();
  await removeAccount(shop.platform, ann.uid);
  await notify(sale, "DID_RENEW");
  expect(await ann.hasPro()).toBe(false);

  const again = await shop.newBuyer();
  await again.verify(sale.receipt());
  expect(await again.hasPro()).toBe(true);
});

test("a failed payment keeps Pro through Apple's grace period and no longer", async () => {
  const sale = await subscribe({ expiresDate: Date.now() - DAY_MS });
  sale.status = 4;
  sale.renewal.gracePeriodExpiresDate = Date.now() + DAY_MS;
  await notify(sale, "DID_FAIL_TO_RENEW");
  expect(await ann.hasPro()).toBe(true);

  sale.status = 3;
  await notify(sale, "GRACE_PERIOD_EXPIRED");
  expect(await ann.hasPro()).toBe(false);
  expect((await ann.entitlement()).willRenew).toBe(false);
});

test("a renewal whose notice was lost is found, and an outage changes nothing", async () => {
  const sale = await subscribe();
  const before = await ann.entitlement();
  sale.transaction.expiresDate += 30 * DAY_MS;
  shop.clock.aheadMs = 31 * DAY_MS;

  sale.isDown = true;
  expect((await shop.ask(appleNotice, sale.notice("DID_RENEW"))).status).toBe(500);
  expect(await ann.entitlement()).toEqual(before);
  sale.isDown = false;
  expect((await ann.entitlement()).expiresAt).toBe(sale.transaction.expiresDate);
});

test("the trial waiver tells Apple to give no introductory offer", async () => {
  const { data } = await shop.ask(preparePurchase, { plan: "yearly", appTransactionId: "7" }, ann);
  expect(data.buyerId).toBe(ann.buyerId);
  expect(verify(data.trialWaiver, apple.publicKey)).toMatchObject({
    productId: PRODUCT_IDS.yearly,
    allowIntroductoryOffer: false,
    transactionId: "7",
  });
});
