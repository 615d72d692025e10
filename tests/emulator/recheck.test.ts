import { syncRecords } from "@core/api/sync";
import { proposeTrip, recheckTrip } from "@core/api/trips";
import { openRequest } from "@core/trips/planner";
import { devServices } from "@dev/functions/services";
import { userDoc } from "@functions/platform";
import { fetchRecord } from "@functions/records/store";
import { openOceanOff } from "@functions/tiles/ocean";
import { tripRoutes } from "@functions/trips/routes";
import { BOAT } from "@tests/support/planning";
import { call, newAccount, platform, serveRoutes } from "@tests/support/stack";
import { randomUUID } from "node:crypto";

jest.mock("firebase-functions/logger");
jest.mock("@functions/tiles/ocean");

const STOUT = { ...BOAT, windLimitKt: 50, seaLimitM: 8 };

async function proposed() {
  const account = await newAccount();
  const request = openRequest("westport-wa", ["albacore"]);
  const { trip } = (await call(proposeTrip, { request, boat: STOUT }, account)).data;
  const sync = async (changes, cursor = {}) =>
    (await call(syncRecords, { changes, cursor }, account)).data;
  function become(status) {
    const edits = [{ writer: randomUUID(), number: 1, fields: { status } }];
    return sync([{ kind: "trips", id: trip.id, isDeleted: status === "deleted", edits }]);
  }
  const stored = () => fetchRecord(platform.db, account.uid, "trips", trip.id);
  return { account, trip, sync, become, stored };
}

test("a check is written to the charted trip, and the next sync brings it", async () => {
  const { account, trip, sync, become } = await proposed();
  const check = (boat) => call(recheckTrip, { tripId: trip.id, boat }, account);
  expect((await check(STOUT)).status).toBe(409);

  const { cursor } = await become("charted");
  expect((await check({ ...STOUT, seaLimitM: 0.2 })).status).toBe(200);
  const [{ fields }] = (await sync([], cursor)).copies;
  expect(fields).toMatchObject({
    status: "charted",
    route: trip.route,
    departure: trip.departure,
    turnForHome: { limit: "weather" },
    fishingMs: 0,
  });
  expect(fields.checkedAt).toBeGreaterThanOrEqual(trip.createdAt);
  expect(JSON.stringify(fields.cautions)).toContain("passes your boat’s limits");
});

test("a phone that has no boat yet gets a check for the account's", async () => {
  const { account, trip, become, stored } = await proposed();
  await become("charted");
  await userDoc(platform.db, account.uid).set(
    { boat: { ...STOUT, cruiseKt: 25 } },
    { merge: true },
  );
  await call(recheckTrip, { tripId: trip.id }, account);
  expect(await stored()).toMatchObject({ cruiseKt: 25, fuelL: expect.any(Number) });
});

test.each([
  ["completed", 409],
  ["deleted", 404],
])("a trip that is %s during its check stays so", async (status, refusal) => {
  const { account, trip, become, stored } = await proposed();
  await become("charted");
  jest.mocked(openOceanOff).mockImplementation(async (...args) => {
    await become(status);
    return jest.requireActual("@functions/tiles/ocean").openOceanOff(...args);
  });
  const callHere = await serveRoutes(tripRoutes(platform, devServices));
  expect((await callHere(recheckTrip, { tripId: trip.id }, account)).status).toBe(refusal);
  expect(await stored()).toEqual(status === "deleted" ? null : { ...trip, status });
});
