import { travel } from "@core/geo";
import { listReadings, splitReadings, takeSnapshot, tidePortFor } from "@core/logbook/snapshot";
import { envSnapshotSchema, READING_NAMES } from "@core/records";
import { HOUR_MS, MINUTE_MS } from "@core/time";
import { frameOf, NOW, oceanOf } from "@tests/support/ocean";

const SPOT = { lat: 46.9, lon: -124.95 };
const PASS = NOW - 9 * HOUR_MS;
const RUN = NOW - HOUR_MS;

const ocean = oceanOf(
  frameOf("sst", [16], { times: [PASS] }),
  frameOf("wind", [0, -12, 15], { times: [RUN, NOW + HOUR_MS], step: 0.25 }),
  frameOf("breakDistance", [2], { times: [PASS] }),
  frameOf("temperature30", [10.5], { times: [RUN, NOW + HOUR_MS], step: 0.25 }),
  frameOf("seabedTemperature", [7], { times: [RUN, NOW + HOUR_MS], step: 0.25 }),
  frameOf("depth", [200], { times: [PASS] }),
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

test("holds the nearest break and the water below, in a form that installed apps can read", async () => {
  const snapshot = envSnapshotSchema.parse(await takeSnapshot({ ocean, tides }, SPOT, NOW));
  expect(snapshot.extraReadings).toEqual({
    breakDistanceKm: { value: 2, sourceTime: PASS },
    temperature30C: { value: 10.5, sourceTime: RUN },
    seabedTemperatureC: { value: 7, sourceTime: RUN },
  });
  // The first release knows these 13 names, and refuses a record that dates any other.
  expect(READING_NAMES).toHaveLength(13);
  expect(READING_NAMES).toEqual(expect.arrayContaining(Object.keys(snapshot.sourceTimes)));
});

describe("a corrected record keeps", () => {
  async function keptAfter(minutes, nm) {
    const snapshot = await takeSnapshot({ ocean, tides }, SPOT, NOW);
    const to = { ...travel(SPOT, 270, nm), time: NOW + minutes * MINUTE_MS };
    const { kept, outdated } = splitReadings({ ...SPOT, time: NOW, snapshot }, to);
    expect(kept.length + outdated.length).toBe(listReadings(snapshot).length);
    return outdated.length === 0 ? "all" : kept.map(({ name }) => name);
  }

  test.each([
    ["everything five minutes later", 5, 0, "all"],
    ["everything half an hour earlier and a few boat lengths off", -30, 0.1, "all"],
    ["the passes and the depth three hours later", 180, 0, ["sst", "depthM", "breakDistanceKm"]],
    ["only the depth before the satellite had passed", -600, 0, ["depthM"]],
    ["only the tide five miles off", 0, 5, ["tideHeightFt", "tidePhase"]],
    ["nothing at another time and place", 180, 5, []],
  ])("%s", async (_, minutes, nm, kept) => {
    expect(await keptAfter(minutes, nm)).toEqual(kept);
  });
});
