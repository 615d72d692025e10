import { getScores, getScoreTiles } from "@core/api/scoring";
import { proposeTrip } from "@core/api/trips";
import { openRequest } from "@core/trips/planner";
import { call, newAccount } from "@tests/support/stack";

const myWater = { albacore: { temperature: { low: 15, high: 19 } } };
const request = openRequest("westport-wa", ["albacore"]);

test("the server plans on My water only with Pro, and never for the next angler", async () => {
  const labels = [];
  for (const [tier, sent] of [
    ["pro", { myWater }],
    ["pro", {}],
    ["expired", { myWater }],
  ] as const) {
    const { trip } = (await call(proposeTrip, { request, ...sent }, await newAccount(tier))).data;
    labels.push(trip.stops.some(({ isMyWater }) => isMyWater));
  }
  expect(labels).toEqual([true, false, false]);
});

test("the scores that need no Pro take no ranges", async () => {
  const account = await newAccount();
  const query = { speciesId: "albacore", surface: "sst", myWater };
  const point = { ...query, point: { lat: 46.8, lon: -125 }, time: Date.now() };
  const tiles = { ...query, squares: [{ south: 46, west: -126 }] };
  expect((await call(getScores, point, account)).status).toBe(400);
  expect((await call(getScoreTiles, tiles, account)).status).toBe(400);
});
