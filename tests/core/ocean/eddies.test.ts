import { distanceNm, travel } from "@core/geo";
import { buildGrid, geometryOver } from "@core/geo/grid";
import { regionAt } from "@core/geo/regions";
import { describeEddyFix, findEddies, fixByEddy, surveyHeights } from "@core/ocean/eddies";
import { packFrames } from "@core/offline";
import { HOUR_MS } from "@core/time";
import { eddyAt, frameOf, NOW, oceanOf } from "@tests/support/ocean";

const RING = { lat: 26.4, lon: -90.3 };
const HOLLOW = { lat: 26.9, lon: -86.6 };
const GULF = regionAt(RING);
const [ring, hollow] = [eddyAt(RING, 0.5, 50), eddyAt(HOLLOW, -0.2, 30)];
const gulfWater = (point) => ring(point) + hollow(point);

const eddiesIn = (heightAt) => findEddies(buildGrid(geometryOver(GULF.bounds, 0.25), heightAt));
const heightsOf = ({ id, bounds }, heightAt) =>
  frameOf("seaHeight", [heightAt], { regionId: id, bounds, step: 0.25 });

test.each([0, 0.3])("finds a hill and a hollow in a sea that stands %d m high", (level) => {
  const [warm, cold, ...others] = eddiesIn((point) => level + gulfWater(point));
  expect([warm.kind, cold.kind, others]).toEqual(["warm", "cold", []]);
  expect(distanceNm(warm, RING)).toBeLessThan(2);
  expect(distanceNm(cold, HOLLOW)).toBeLessThan(2);
  for (const point of warm.edge) expect(Math.abs(distanceNm(point, RING) - 50)).toBeLessThan(3);
});

test.each([
  ["level water", () => 0.2],
  ["a slope", ({ lat }) => lat / 10],
  ["a ridge", ({ lon }) => ring({ ...RING, lon })],
  ["a hill within the altimeters' error", eddyAt(RING, 0.04, 40)],
  ["one wild cell", eddyAt({ lat: 26.125, lon: -90.125 }, 0.4, 4)],
  ["water piled against a coast", (point) => (point.lat > RING.lat ? NaN : ring(point))],
  ["no data", () => NaN],
])("%s is no eddy", (_, heightAt) => expect(eddiesIn(heightAt)).toEqual([]));

test("a hill with two tops is one eddy", () => {
  const twin = eddyAt(travel(RING, 90, 80), 0.45, 35);
  const first = eddyAt(RING, 0.5, 35);
  expect(eddiesIn((point) => first(point) + twin(point))).toHaveLength(1);
});

test.each([
  [0, /^inside a warm eddy$/],
  [45, /^on a warm eddy’s edge$/],
  [54, /^on a warm eddy’s edge$/],
  [80, /^3[01] nm W of a warm eddy$/],
  [120, /^far$/],
])("%d nm from the middle is %s", (nm, expected) => {
  const fix = fixByEddy(eddiesIn(gulfWater), travel(RING, 270, nm));
  expect(fix ? describeEddyFix(fix) : "far").toMatch(expected);
});

describe("a region's survey", () => {
  const survey = (heightAt, now = NOW) =>
    surveyHeights(oceanOf(heightsOf(GULF, heightAt)), GULF, now);

  test("centers on the sea's level today, so that summer does not turn a cold eddy warm", async () => {
    const { low, high } = (await survey((point) => 0.25 + gulfWater(point))).range;
    expect((low + high) / 2).toBeCloseTo(0.25);
    expect(high).toBeGreaterThan(0.45);
  });

  test("does not spread its colors over noise", async () => {
    const { low, high } = (await survey(eddyAt(RING, 0.02, 90))).range;
    expect(high - low).toBeCloseTo(0.2);
  });

  test("is a gap once the map is 72 hours old", async () => {
    expect(await survey(gulfWater, NOW + 73 * HOUR_MS)).toBeNull();
  });

  test("finds an eddy across a border alike from both sides", async () => {
    const regions = [35, 37].map((lat) => regionAt({ lat, lon: -74 }));
    const across = eddyAt({ lat: 36, lon: -74 }, -0.4, 25);
    const ocean = oceanOf(...regions.map((region) => heightsOf(region, across)));
    const [south, north] = await Promise.all(regions.map((one) => surveyHeights(ocean, one, NOW)));
    expect(south.eddies).toMatchObject([{ kind: "cold", lat: expect.closeTo(36, 1) }]);
    expect(north.eddies).toEqual(south.eddies);
  });
});

test("a pack holds the heights", () => {
  const { frame } = heightsOf(GULF, gulfWater);
  const area = { south: 28, west: -90, north: 29, east: -89 };
  expect(packFrames([frame], area, NOW)).toEqual([frame]);
});
