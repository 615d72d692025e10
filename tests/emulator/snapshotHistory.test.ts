import { takeSnapshot } from "@core/logbook/snapshot";
import { DAY_MS, HOUR_MS } from "@core/time";
import { openOceanHistory } from "@functions/tiles/ocean";
import { newStore } from "@tests/support/ingest";
import { NOW } from "@tests/support/ocean";
import { productOf } from "@tests/support/products";

jest.mock("firebase-functions/logger");

test("history has the nearest break and the water below for a catch that syncs six days late", async () => {
  const { ingest, clock, platform } = newStore();
  const sourceTime = NOW - 2 * HOUR_MS;
  const times = [sourceTime, NOW + HOUR_MS];
  await ingest(
    productOf("sst", sourceTime, [({ lon }) => (lon < -125.5 ? 16 : 14)]),
    productOf("temperature30", sourceTime, [10], { times }),
    productOf("seabedTemperature", sourceTime, [7], { times }),
  );
  clock.time += 6 * DAY_MS;
  await ingest(productOf("sst", clock.time, [15]));

  const ocean = await openOceanHistory(platform, NOW);
  const snapshot = await takeSnapshot({ ocean, tides: null }, { lat: 46.5, lon: -125.55 }, NOW);
  expect(snapshot.extraReadings).toEqual({
    breakDistanceKm: { value: expect.closeTo(3.8, 0), sourceTime },
    temperature30C: { value: 10, sourceTime },
    seabedTemperatureC: { value: 7, sourceTime },
  });
});
