import { DAY_MS } from "@core/time";
import { scriptedModel } from "@dev/model";
import { withDailyCeiling } from "@functions/model/ceiling";
import { chargeDailyLimit, claimSlot } from "@functions/quota";
import { emptyPlatform, settableClock } from "@tests/support/stack";
import { WriteBatch } from "firebase-admin/firestore";

jest.mock("firebase-functions/logger");
afterEach(() => jest.restoreAllMocks());

function setUp(limit) {
  const clock = settableClock();
  const platform = emptyPlatform(clock);
  const charge = (amount = 1, uid = "skipper") =>
    chargeDailyLimit(platform, { uid, what: "plans", limit }, amount).then(
      () => "granted",
      (error) => error.code,
    );
  return { clock, platform, charge };
}

test("a daily limit adds up amounts for each account, and starts again the next day", async () => {
  const { clock, charge } = setUp(10);
  expect([await charge(7), await charge(4), await charge(3), await charge(1)]).toEqual([
    "granted",
    "too-many",
    "granted",
    "too-many",
  ]);
  expect(await charge(10, "mate")).toBe("granted");
  clock.time += 1.5 * DAY_MS;
  expect(await charge(10)).toBe("granted");
});

test("a burst gets all that fits under the limit, and never more than the limit", async () => {
  const { charge } = setUp(30);
  const burst = async () =>
    (await Promise.all(Array.from({ length: 20 }, () => charge()))).filter((o) => o === "granted");
  expect(await burst()).toHaveLength(20);
  expect((await burst()).length).toBeLessThanOrEqual(10);
});

test("a charge costs two reads and a write however much is used, and a refusal one read", async () => {
  const { platform, charge } = setUp(100_000);
  await charge(99_999);
  const spies = [jest.spyOn(platform.db, "getAll"), jest.spyOn(WriteBatch.prototype, "commit")];
  const costs = () => spies.map(({ mock }) => mock.calls.length);
  expect([await charge(), ...costs()]).toEqual(["granted", 2, 1]);
  expect([await charge(), ...costs()]).toEqual(["too-many", 3, 1]);
});

test("a slot that is given back can be claimed again", async () => {
  const quota = { slots: emptyPlatform().db.collection("slots"), key: "test", limit: 3, endsAt: 0 };
  const [first] = [await claimSlot(quota), await claimSlot(quota), await claimSlot(quota)];
  expect(await claimSlot(quota)).toBeNull();
  await first.delete();
  expect((await claimSlot(quota)).id).toBe(first.id);
});

test("the model has one daily ceiling for all accounts", async () => {
  const { clock, platform } = setUp(0);
  const openModel = withDailyCeiling(platform, scriptedModel, 2);
  await openModel();
  await openModel();
  await expect(openModel()).rejects.toMatchObject({ code: "unavailable", failure: "busy" });
  clock.time += 1.5 * DAY_MS;
  await expect(openModel()).resolves.toHaveProperty("doGenerate");
});
