import { envSnapshotSchema } from "@core/records";
import { takeSnapshot, tidePortFor } from "@core/snapshot";
import { HOUR_MS } from "@core/time";
import { frameOf, NOW, oceanOf } from "@tests/support/ocean";

const SPOT = { lat: 46.9, lon: -124.95 };
const PASS = NOW - 9 * HOUR_MS;
const RUN = NOW - HOUR_MS;

const ocean = oceanOf(
  frameOf("sst", [16], { times: [PASS] }),
  frameOf("wind", [0, -12, 15], { times: [RUN, NOW + HOUR_MS], step: 0.25 }),
);
const tides = {
  source: "Test",
  fetchedAt: NOW - 30 * HOUR_MS,
  curve: null,
  extremes: [
    { kind: "low" as const, time: NOW - 3 * HOUR_MS, heightM: 0 },
    { kind: "high" as const, time: NOW + 3 * HOUR_MS, heightM: 3.048 },
  ],
};

test("holds each reading with its source time, and a gap for the rest", async () => {
  const snapshot = envSnapshotSchema.parse(await takeSnapshot({ ocean, tides }, SPOT, NOW));
  expect(snapshot).toMatchObject({
    sst: expect.closeTo(16, 1),
    windKt: expect.closeTo(12, 0),
    windDir: 0,
    chlorophyll: null,
    tideHeightFt: 5,
    tidePhase: "rising",
    capturedAt: NOW,
    sourceTimes: { sst: PASS, windKt: RUN, tidePhase: tides.fetchedAt },
  });
  expect(snapshot.sourceTimes).not.toHaveProperty("chlorophyll");
});

test("takes nothing from data that came after the catch", async () => {
  const snapshot = await takeSnapshot({ ocean, tides }, SPOT, PASS - HOUR_MS);
  expect(snapshot).toMatchObject({ sst: null, windKt: null, tidePhase: null });
});

test("uses no tide from a port that is far away", () => {
  expect(tidePortFor(SPOT).noaaStationId).toBeTruthy();
  expect(tidePortFor({ lat: 45, lon: -135 })).toBeNull();
});
