import { boundsAround, travel } from "@core/geo";
import { openSampler } from "@core/ocean/sampling";
import { parseTileId } from "@core/ocean/tiles";
import { lifeOf, packFrames, packTileIds, sidesOf, stopsReached } from "@core/offline";
import { bestWindow } from "@core/scoring/fishScore";
import { HOUR_MS } from "@core/time";
import { frameOf, NOW, oceanOf } from "@tests/support/ocean";

const SPOT = { lat: 46.3, lon: -125.6 };
const AREA = boundsAround([SPOT], 10);
const hours = (count) => NOW + count * HOUR_MS;

describe("a pack", () => {
  const ocean = oceanOf(
    frameOf("sst", [15], { times: [hours(-9)], step: 0.005 }),
    frameOf("depth", [900]),
    frameOf("radar", [20]),
    frameOf("wind", [3, 4, 9], { times: [hours(-12), hours(60)], step: 0.25 }),
    frameOf("wind", [6, 8, 15], { times: [hours(-6), hours(80)], step: 0.25 }),
    frameOf("chlorophyll", [1], {
      regionId: "california",
      bounds: { south: 36, west: -124, north: 37, east: -123 },
    }),
  );
  const frames = packFrames(ocean.frames, AREA, NOW);
  const ids = packTileIds(frames, AREA);

  test("holds each level of the area's layers, but no radar, older run or other region", () => {
    expect(ids.map(parseTileId).map(({ layerId, level }) => `${layerId} ${level}`)).toEqual([
      "sst 0",
      "sst 1",
      "wind 0",
      "depth 0",
    ]);
  });

  test("answers by itself 72 hours ahead", async () => {
    const offlineOcean = { frames, loadTiles: () => ocean.loadTiles(ids) };
    const span = { start: NOW, end: hours(72) };
    const sampler = await openSampler(offlineOcean as any, {
      fields: ["sst", "windSpeed"],
      area: AREA,
      span,
      now: NOW,
    });
    expect(sampler.unloaded).toEqual([]);
    expect(sampler.sample("windSpeed", SPOT, span.end).value).toBeCloseTo(10);
  });

  test("knows when each layer ages out", () => {
    expect(["sst", "wind", "depth"].map((id: any) => lifeOf(frames, id).agesOutAt)).toEqual([
      hours(63),
      hours(80),
      Infinity,
    ]);
    expect(lifeOf(frames, "chlorophyll")).toBeNull();
    expect(sidesOf(AREA)).toEqual({
      widthNm: expect.closeTo(20, 1),
      heightNm: expect.closeTo(20, 1),
    });
  });
});

test("the next stop moves on as the boat reaches each, and never back", () => {
  const stops = [0, 5, 10].map((nm) => travel(SPOT, 0, nm));
  expect(stopsReached(stops, 0, travel(SPOT, 90, 3))).toBe(0);
  expect(stopsReached(stops, 0, travel(stops[1], 90, 0.5))).toBe(2);
  expect(stopsReached(stops, 2, stops[0])).toBe(2);
});

test("the best window skips doubtful hours and the dark", () => {
  const day = [99, 99, 99, 60, 70, 80, 75, 95, 95, 95].map((score, hour) => ({
    time: hours(hour),
    lowScore: score,
    doubt: hour === 7 ? "No temperature here" : null,
  }));
  expect(bestWindow(day as any, (time) => time >= hours(3))).toEqual({
    start: hours(4),
    end: hours(7),
  });
  expect(bestWindow(day as any, () => false)).toBeNull();
});
