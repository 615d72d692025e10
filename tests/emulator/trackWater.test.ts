import { getTrackWater, MAX_STINTS_PER_DAY, MAX_STINTS_PER_REQUEST } from "@core/api/tracks";
import { DAY_MS, HOUR_MS } from "@core/time";
import { sampleConditions } from "@dev/conditions/sample";
import { trackWaterRoute } from "@functions/records/trackWater";
import { newStore } from "@tests/support/ingest";
import { NOW } from "@tests/support/ocean";
import { productOf } from "@tests/support/products";
import { newAccount, serveRoutes } from "@tests/support/stack";

jest.mock("firebase-functions/logger");

async function setUp() {
  const { ingest, clock, platform } = newStore();
  await ingest(
    productOf("sst", NOW - HOUR_MS, [16]),
    productOf("chlorophyll", NOW - HOUR_MS, [0.27]),
    productOf("depth", NOW - HOUR_MS, [900]),
  );
  clock.time += 6 * DAY_MS;
  await ingest(productOf("sst", clock.time, [13]));
  const call = await serveRoutes([
    trackWaterRoute(
      platform,
      sampleConditions(clock, () => "quiet"),
    ),
  ]);
  const account = await newAccount("free");
  return (times: number[]) =>
    call(
      getTrackWater,
      { places: times.map((time) => ({ lat: 46.5, lon: -125.3, time })) },
      account,
    );
}

test("a free account gets the bins of six days ago, only the depth of last year, and no forecast", async () => {
  const ask = await setUp();
  const depthM = expect.closeTo(900, -1);
  expect((await ask([NOW - 365 * DAY_MS, NOW, NOW + 7 * DAY_MS])).data).toMatchObject({
    waters: [
      { sst: null, chlorophyll: null, depthM },
      { sst: 16, chlorophyll: 0.2, depthM, tidePhase: expect.any(String) },
    ],
    settled: 2,
  });
});

test("an account is refused past its daily limit", async () => {
  const ask = await setUp();
  for (let used = 0; used < MAX_STINTS_PER_DAY; used += MAX_STINTS_PER_REQUEST) {
    expect((await ask(Array(MAX_STINTS_PER_REQUEST).fill(NOW))).status).toBe(200);
  }
  expect((await ask([NOW])).status).toBe(429);
});
