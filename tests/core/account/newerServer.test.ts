import { tierAt } from "@core/account/entitlement";
import { deleteAccount, syncUser } from "@core/api/account";
import { getEntitlement } from "@core/api/billing";
import { fillPreferences } from "@core/records";
import written from "@tests/fixtures/format-1.json";

test("newer server: an unknown tier, seller and plan still unlock Pro", () => {
  const unknown = { seller: "amazon", plan: "season" };
  const { entitlement } = getEntitlement.reply.parse({
    entitlement: {
      ...written.entitlement,
      ...unknown,
      tier: "charter",
      source: "gift",
      seats: 4,
      renewing: [{ ...unknown, isTrial: false, expiresAt: 1, willRenew: true }],
    },
  });
  expect(tierAt(entitlement, entitlement.expiresAt - 1)).toBe("pro");
  expect(entitlement).toMatchObject({ seller: null, plan: null, renewing: [{ seller: null }] });
});

test("newer server: an unknown unit or boat leaves the phone's own, and the rest is adopted", () => {
  const phone = {
    units: "imperial",
    depthUnit: "feet",
    temperatureUnit: "fahrenheit",
    homePortId: null,
  } as const;
  const known = { units: "metric", temperatureUnit: "celsius", homePortId: "newport-or" };
  const { user } = syncUser.reply.parse({
    user: { ...written.user, ...known, depthUnit: "leagues", boat: { hulls: 2 }, crew: [] },
  });
  expect(fillPreferences(user, phone)).toEqual({ ...known, depthUnit: "feet" });
  expect(user.boat).toBeNull();
});

test("the first release's reply to a deletion still reads", () => {
  expect(deleteAccount.reply.parse({})).toEqual({ isAppleGrantLeft: false });
});
