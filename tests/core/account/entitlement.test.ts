import {
  entitlementFrom,
  graceEndsAt,
  isRenewalCheckDue,
  renewsOnWeb,
  tierAt,
} from "@core/account/entitlement";
import { yearlySavingPercent } from "@core/account/plans";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@core/time";

const END = Date.UTC(2027, 7, 14);
const PAID = { seller: "apple", plan: "yearly", isTrial: false, expiresAt: END, willRenew: true };

const entitled = (subscriptions, trialEndsAt = null) =>
  entitlementFrom(
    { userId: "ann", trialEndsAt },
    subscriptions.map((fields) => ({ ...PAID, ...fields })),
  );

test("a plan ends at its very instant", () => {
  expect([END - 1, END].map((now) => tierAt(entitled([{}]), now))).toEqual(["pro", "free"]);
  expect(tierAt(null, END)).toBe("free");
});

test("the longest subscription decides, and a second trial counts only to the end of the first", () => {
  const later = { seller: "web", expiresAt: END + 9 };
  expect(entitled([{}, later])).toMatchObject({ source: "web", expiresAt: END + 9 });
  expect(entitled([{}, { ...later, isTrial: true }], END - 1)).toMatchObject({
    tier: "pro",
    source: "store",
    expiresAt: END,
  });
});

test.each([
  [{}, 72],
  [{ willRenew: false }, 0],
  [{ isTrial: true }, 72],
  [{ isTrial: true, willRenew: false }, 0],
])("a plan with %j has %d hours of grace", (fields, hours) => {
  expect(graceEndsAt(entitled([fields]))).toBe(END + hours * HOUR_MS);
});

test("a second trial gets no grace at the end of the first", () => {
  const second = { isTrial: true, expiresAt: END + 9 * DAY_MS };
  expect(graceEndsAt(entitled([second], END))).toBe(END);
});

test("a web subscription counts as renewing behind a longer plan, and while its payment is retried", () => {
  const both = entitled([{ seller: "web" }, { expiresAt: END + 365 * DAY_MS }]);
  const renewsAfter = (days) => renewsOnWeb(both, END + days * DAY_MS);
  expect([-1, 59, 60].map(renewsAfter)).toEqual([true, true, false]);
  expect(renewsOnWeb(entitled([{ seller: "web", willRenew: false }, {}]), END)).toBe(false);
  // As the first release stored it.
  expect(renewsOnWeb({ ...entitled([{ seller: "web" }]), renewing: undefined }, END)).toBe(true);
});

test.each([
  [-10, -1, true, false],
  [-10, 0, false, true],
  [0, 0.5, true, false],
  [0, 1, true, true],
  [0, 1, false, false],
  [59, 61, true, false],
])(
  "asked at minute %d, at minute %d, renewing %s: ask again %s",
  (asked, now, willRenew, isDue) => {
    const at = (minutes) => END + minutes * MINUTE_MS;
    expect(isRenewalCheckDue(entitled([{ willRenew }]), at(asked), at(now))).toBe(isDue);
  },
);

test("the yearly saving is never overstated or made up", () => {
  const monthly = { plan: "monthly", amount: 10 } as const;
  expect(yearlySavingPercent([monthly, { plan: "yearly", amount: 79.3 }])).toBe(33);
  expect(yearlySavingPercent([monthly, { plan: "yearly", amount: 130 }])).toBe(0);
  expect(yearlySavingPercent([monthly])).toBe(0);
});
