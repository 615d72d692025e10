import { checkoutEvent, openCheckout } from "@core/api/billing";
import { DAY_MS, MINUTE_MS } from "@core/time";
import { signedEvent } from "@dev/billing/checkoutPage";
import { DEV_CHECKOUT } from "@dev/billing/services";
import { URLS } from "@dev/stack/place";
import { removeAccount } from "@functions/auth/deletion";
import { openShop } from "@tests/support/billing/shop";
import axios from "axios";
import { verify } from "jsonwebtoken";

jest.mock("firebase-functions/logger");

const NOW = Date.now();
const day = (count) => NOW + count * DAY_MS;
const TRIAL = { isTrial: true, expiresAt: day(14) };

let shop, ann;
beforeAll(async () => void (shop = await openShop()));
beforeEach(async () => void (ann = await shop.newBuyer()));

const standing = (fields = {}) => ({
  id: `sub/${ann.buyerId}`,
  buyerId: ann.buyerId,
  plan: "monthly" as const,
  isTrial: false,
  expiresAt: day(44),
  willRenew: true,
  ...fields,
});
const deliver = async ({ body, headers }) =>
  (await shop.ask(checkoutEvent, body, null, headers)).status;
const report = async (fields, changedAt = NOW) =>
  expect(await deliver(signedEvent(standing(fields), changedAt))).toBe(200);

async function tokenClaims(): Promise<any> {
  const { url } = (await shop.ask(openCheckout, { errand: "yearly" }, ann)).data;
  return verify(new URL(url).searchParams.get("token"), DEV_CHECKOUT.tokenSecret);
}

async function buyInStore(order) {
  const { receipt } = (await axios.post(`${URLS.standIns}/store/sales`, order)).data;
  expect((await ann.verify({ store: "apple", receipt })).status).toBe(200);
}

test("the token lasts ten minutes, names no uid, and offers the trial once", async () => {
  const { iat, exp, ...claims } = await tokenClaims();
  expect(exp - iat).toBe(600);
  expect(claims).toEqual({
    sub: ann.buyerId,
    aud: "blueseam-checkout",
    errand: "yearly",
    withTrial: true,
  });
  await buyInStore({ plan: "monthly", withTrial: true });
  expect((await tokenClaims()).withTrial).toBe(false);
});

test.each(["012", "021", "102", "120", "201", "210"])(
  "a trial, its payment and a cancellation, delivered twice in the order %s, end the same",
  async (order) => {
    const events = [TRIAL, {}, { willRenew: false }];
    for (const index of [...order, ...order].map(Number)) await report(events[index], NOW + index);
    expect(await ann.entitlement()).toEqual({
      userId: ann.uid,
      tier: "pro",
      source: "web",
      seller: "web",
      plan: "monthly",
      expiresAt: day(44),
      trialEndsAt: day(14),
      willRenew: false,
      renewing: [],
    });
  },
);

test("an unsigned, altered or old event is refused", async () => {
  const { body, headers } = signedEvent(standing());
  expect(await deliver({ body, headers: {} })).toBe(403);
  expect(await deliver({ ...signedEvent(standing({ plan: "yearly" })), headers })).toBe(403);
  expect(await deliver(signedEvent(standing(), NOW, new Date(NOW - 6 * MINUTE_MS)))).toBe(403);
  expect(await ann.entitlement()).toBeNull();
});

test("a refund on the web leaves the store's plan in force", async () => {
  await Promise.all([buyInStore({ plan: "monthly" }), report({})]);
  expect((await ann.entitlement()).source).toBe("web");
  await report({ expiresAt: NOW, willRenew: false }, NOW + 1);
  expect((await ann.entitlement()).source).toBe("store");
  expect(await ann.hasPro()).toBe(true);
});

test("a second trial from another seller unlocks nothing", async () => {
  await report({ isTrial: true, expiresAt: day(-1), willRenew: false });
  await buyInStore({ plan: "yearly", withTrial: true });
  expect(await ann.hasPro()).toBe(false);
});

test("an event during or after a deletion leaves nothing of the account", async () => {
  await report({});
  await Promise.all([report({}, NOW + 1), removeAccount(shop.platform, ann.uid)]);
  await report({}, NOW + 2);
  for (const name of ["buyers", "subscriptions", "entitlements"]) {
    const { docs } = await shop.platform.db.collectionGroup(name).get();
    expect(docs.map((doc) => doc.get("userId"))).not.toContain(ann.uid);
  }
});
