import {
  clipToOwnPass,
  detectColorBreaks,
  detectTemperatureBreaks,
  distanceToBreaks,
  linesOfPass,
} from "@core/breaks";
import { buildGrid, geometryOver, valueAt } from "@core/geo/grid";
import { NO_BREAK_NEAR_KM } from "@core/ocean/layers";
import { mergeMosaics, mosaicOfPass } from "@core/ocean/tiles";
import { seededRandom } from "@dev/seededRandom";

const BOUNDS = { south: 45, west: -127, north: 47, east: -125 };
const KM_PER_LON = 77.2;

const gridOf = (valueOf, step = 0.02) => buildGrid(geometryOver(BOUNDS, step), valueOf);
const eastKm = ({ lon }) => (lon + 126) * KM_PER_LON;
const northKm = ({ lat }) => (lat - 46) * 111.2;
const front = (km, change = 2) => 14 + (change / 2) * Math.tanh(km / 3);
const pointsOf = (breaks) => breaks.flatMap(({ points }) => points);
const worstMiss = (breaks, kmOff) => Math.max(...pointsOf(breaks).map((at) => Math.abs(kmOff(at))));

function noise(deviation) {
  const random = seededRandom(7);
  return () => deviation * Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
}

describe.each([0.0075, 0.02, 1 / 24])("on cells of %d°", (step) => {
  test.each([0, 25, 45, 70, 90, 140])(
    "a front facing %d° is one thin line in its place",
    (angle) => {
      const radians = (angle * Math.PI) / 180;
      const across = (at) => eastKm(at) * Math.sin(radians) + northKm(at) * Math.cos(radians);
      const breaks = detectTemperatureBreaks(gridOf((at) => front(across(at)), step));
      expect(breaks).toHaveLength(1);
      expect(worstMiss(breaks, across)).toBeLessThan(1);
      expect(breaks[0].points.length * step).toBeGreaterThan(1.7);
    },
  );

  test("noise, a gentle slope and single bad cells make no break", () => {
    const jitter = noise(0.5);
    const spike = (index) => (index % 997 === 0 ? 6 : 0);
    expect(detectTemperatureBreaks(gridOf(() => 14 + jitter(), step))).toEqual([]);
    expect(detectTemperatureBreaks(gridOf((at) => 14 + 0.04 * eastKm(at), step))).toEqual([]);
    expect(detectTemperatureBreaks(gridOf((_, index) => 14 + spike(index), step))).toEqual([]);
  });

  test("the cold fringe of a cloud makes no break", () => {
    const cellsOut = ({ lat, lon }) => (Math.hypot(lat - 46, lon + 126) - 0.4) / step;
    const grid = gridOf((at) => (cellsOut(at) < 0 ? NaN : cellsOut(at) < 2 ? 11 : 14), step);
    expect(detectTemperatureBreaks(grid)).toEqual([]);
  });
});

test("a front is found through noise", () => {
  const jitter = noise(0.25);
  const breaks = detectTemperatureBreaks(gridOf((at) => front(eastKm(at)) + jitter()));
  expect(pointsOf(breaks).length).toBeGreaterThan(90);
  expect(worstMiss(breaks, eastKm)).toBeLessThan(2);
});

test("an eddy's rim is followed all the way round", () => {
  const outside = (at) => Math.hypot(eastKm(at), northKm(at)) - 30;
  const breaks = detectTemperatureBreaks(gridOf((at) => front(outside(at))));
  expect(breaks).toHaveLength(1);
  expect(breaks[0].points.length).toBeGreaterThan(85);
  expect(worstMiss(breaks, outside)).toBeLessThan(1);
});

test("a front is followed across a narrow lane between clouds, up to the cells that touch them", () => {
  const lane = gridOf((at) => (Math.abs(at.lat - 46) < 0.06 ? front(eastKm(at)) : NaN));
  const breaks = detectTemperatureBreaks(lane);
  const lats = pointsOf(breaks).map(({ lat }) => lat.toFixed(2));
  expect(lats.sort()).toEqual(["45.97", "45.99", "46.01", "46.03"]);
  expect(worstMiss(breaks, eastKm)).toBeLessThan(1);
});

test("a front is followed past a small cloud beside it, but not along a cloud's cold fringe", () => {
  const isSpeck = (at) => Math.abs(at.lat - 46.01) < 0.005 && Math.abs(at.lon + 125.95) < 0.005;
  const past = detectTemperatureBreaks(
    gridOf((at) => (isSpeck(at) ? NaN : front(eastKm(at) - 0.5))),
  );
  expect(past).toHaveLength(1);
  expect(past[0].points.length).toBeGreaterThan(90);

  const fringed = gridOf((at) =>
    at.lat > 46.5 ? NaN : front(eastKm(at)) - (at.lat > 46.46 ? 3 : 0),
  );
  expect(worstMiss(detectTemperatureBreaks(fringed), eastKm)).toBeLessThan(8);
});

test.each([15, 25, 45, 70])("a front that goes under cloud at %d° strays under a cell", (angle) => {
  const radians = (angle * Math.PI) / 180;
  const across = (at) => eastKm(at) * Math.sin(radians) + northKm(at) * Math.cos(radians);
  const breaks = detectTemperatureBreaks(gridOf((at) => (at.lat > 46 ? NaN : front(across(at)))));
  expect(worstMiss(breaks, across)).toBeLessThan(1.5);
});

test("scattered small clouds with cold fringes make no break", () => {
  const random = seededRandom(3);
  const clouds = Array.from({ length: 40 }, () => [45 + 2 * random(), -127 + 2 * random()]);
  const cellsOut = ({ lat, lon }) =>
    Math.min(...clouds.map(([north, east]) => Math.hypot(lat - north, lon - east) / 0.02 - 3));
  const grid = gridOf((at) => (cellsOut(at) < 0 ? NaN : cellsOut(at) < 1.5 ? 11 : 14));
  expect(detectTemperatureBreaks(grid)).toEqual([]);
});

test("a sharper front is stronger, and a faint one is no break", () => {
  const [faint, weak, strong] = [0.4, 1, 4].map(
    (change) => detectTemperatureBreaks(gridOf((at) => front(eastKm(at), change)))[0]?.strength,
  );
  expect([faint, weak, strong]).toEqual([undefined, expect.closeTo(0.23, 1), 1]);
});

test("an empty or tiny grid has no breaks", () => {
  expect(detectTemperatureBreaks(gridOf(() => NaN))).toEqual([]);
  expect(detectTemperatureBreaks(gridOf(eastKm, 1))).toEqual([]);
});

test("a color break is a ratio: blue to green counts, and the same rise in green water does not", () => {
  const edge = (west, east) => detectColorBreaks(gridOf((at) => (eastKm(at) < 0 ? west : east)));
  expect(edge(0.15, 0.6)).toHaveLength(1);
  expect(edge(5, 5.45)).toEqual([]);
});

describe("the distance to a break", () => {
  const isLand = ({ lon }) => lon > -125.2;
  const isCloud = ({ lat, lon }) => lat > 46.5 && Math.hypot(lat - 46.8, lon + 126.6) > 0.06;
  const pass = gridOf((at) => (isLand(at) || isCloud(at) ? NaN : front(eastKm(at))));
  const isSea = Uint8Array.from(gridOf((at) => Number(!isLand(at))).values);
  const distances = distanceToBreaks(pass, detectTemperatureBreaks(pass), isSea);

  test.each([
    ["beside the break", 46, -126.05, expect.closeTo(0.05 * KM_PER_LON, 1)],
    ["in clear water with none near", 46, -126.6, NO_BREAK_NEAR_KM],
    ["along a clear shore with none near", 46, -125.21, NO_BREAK_NEAR_KM],
    ["in a small hole in the cloud", 46.8, -126.6, NaN],
    ["under the cloud, even near the break", 46.51, -126.01, NaN],
  ])("%s", (_, lat, lon, expected) => {
    expect(valueAt(distances, { lat, lon })).toEqual(expected);
  });
});

test("an older pass keeps its line only where the newer one saw cloud", () => {
  const older = gridOf((at) => front(eastKm(at)));
  const newer = gridOf(({ lat }) => (lat > 46 ? NaN : 14));
  const [first, second] = [older, newer].map((grid, time) =>
    mosaicOfPass(grid, { time, source: "" }),
  );
  const lines = linesOfPass(detectTemperatureBreaks(older), 0);
  const lats = pointsOf(clipToOwnPass(lines, mergeMosaics(first, second, 0))).map(({ lat }) => lat);
  expect([Math.min(...lats), Math.max(...lats)]).toEqual([46.01, expect.closeTo(47, 1)]);
});
