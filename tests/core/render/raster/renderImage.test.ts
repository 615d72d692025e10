import { isAtSea } from "@core/chart";
import { distanceNm, travel } from "@core/geo";
import { NO_ECHO_DBZ } from "@core/ocean/layers";
import {
  fieldRenderer,
  heatmapRenderer,
  matchRenderer,
  RELIEF_RENDERER,
  veilRenderer,
} from "@core/render/raster";
import { HOUR_MS } from "@core/time";
import { renderTestImage, scopeOf, TEST_INK } from "@tests/support/images";
import { frameOf, NOW, oceanOf, TEST_BOUNDS } from "@tests/support/ocean";
import { inflateSync } from "node:zlib";

const CLOUD = { lat: 47.2, lon: -125.4 };
const CLEAR = { lat: 46.5, lon: -125 };
const PHONE = { viewport: { bounds: TEST_BOUNDS, width: 390, height: 764 } };
const HATCH = [0x88, 0x88, 0x88, 255];
const BLUE_TO_RED = ["#0000ff", "#ff0000"];

const underCloud = (value) => (center) => (distanceNm(center, CLOUD) < 10 ? NaN : value);
const ocean = oceanOf(
  frameOf("sst", [underCloud(20)]),
  frameOf("salinity", [30]),
  frameOf("depth", [900]),
);
const sst = (opacity = 1, request = {}) => ({
  renderer: fieldRenderer({ field: "sst", ...request }, BLUE_TO_RED, { low: 10, high: 20 }),
  opacity,
});
const salinity = (opacity) => ({
  renderer: fieldRenderer({ field: "salinity" }, BLUE_TO_RED, { low: 30, high: 34 }),
  opacity,
});
const about = (color) => color.map((channel) => expect.closeTo(channel, -0.7));

test("one layer is an indexed PNG with its opacity and the theme's brightness baked in", async () => {
  const image = await renderTestImage(scopeOf(ocean), [sst(0.6)], { ...TEST_INK, brightness: 0.4 });
  expect(image).toMatchObject({ isIndexed: true, width: 150, height: 294 });
  expect(image.colorAt(CLEAR)).toEqual([102, 0, 0, 153]);
});

test.each([
  [1, 0.25, [191, 0, 64, 255]],
  [0.5, 0.5, [85, 0, 170, 191]],
  [0.5, 1, [0, 0, 255, 255]],
])("red at %d under blue at %d is %j", async (under, over, color) => {
  const image = await renderTestImage(scopeOf(ocean), [sst(under), salinity(over)]);
  expect(image.colorAt(CLEAR)).toEqual(about(color));
});

test("zlib, which checks the stream's own checksum, reads the largest image whole", async () => {
  const scope = scopeOf(ocean, { viewport: { bounds: TEST_BOUNDS, width: 768, height: 768 } });
  const file = Buffer.from((await renderTestImage(scope, [sst(), salinity(0.5)])).png);
  const parts = [];
  for (let at = 8; at < file.length; at += 12 + file.readUInt32BE(at)) {
    if (file.toString("latin1", at + 4, at + 8) === "IDAT")
      parts.push(file.subarray(at + 8, at + 8 + file.readUInt32BE(at)));
  }
  const stream = Buffer.concat(parts);
  expect(inflateSync(stream)).toHaveLength(768 * (1 + 4 * 768));
});

test("a gap is hatched and labelled once, in its middle", async () => {
  const image = await renderTestImage(scopeOf(ocean, PHONE), [sst()]);
  expect(image.colorsFrom(CLOUD)).toContainEqual(HATCH);
  expect(image.colorsFrom(CLOUD).every(([red, green]) => red === green)).toBe(true);
  expect(image.colorsFrom(CLEAR)).not.toContainEqual(HATCH);
  expect(image.gapLabels.map((point) => distanceNm(point, CLOUD) < 6)).toEqual([true]);
});

test("a layer with no data hatches over the one beneath, and is labelled only at sea", async () => {
  const coast = { south: 46.2, west: -125.2, north: 47.8, east: -122.9 };
  const failed = {
    renderer: fieldRenderer({ field: "chlorophyll" }, BLUE_TO_RED, (inView) => inView),
    opacity: 1,
  };
  const scope = scopeOf(ocean, { viewport: { bounds: coast, width: 230, height: 234 } });
  const image = await renderTestImage(scope, [sst(), failed]);
  expect(image.colorsFrom(CLEAR)).toContainEqual(HATCH);
  expect(image.facts.map(({ origins }) => origins.length)).toEqual([1, 0]);
  expect(new Set(image.gapLabels.map(isAtSea))).toEqual(new Set([true]));
});

test.each([
  ["the whole world", { south: -85, west: -180, north: 85, east: 180 }],
  ["Hawaii", { south: 18, west: -161, north: 23, east: -154 }],
  ["the date line", { south: 40, west: 170, north: 50, east: 190 }],
])('a view of %s reads "No data"', async (_, bounds) => {
  const heatmap = heatmapRenderer({ speciesId: "coho", surface: "sst", time: NOW }, BLUE_TO_RED);
  const scope = scopeOf(ocean, { viewport: { bounds, width: 200, height: 200 } });
  const image = await renderTestImage(scope, [sst(), { renderer: heatmap, opacity: 1 }]);
  expect(image.gapLabels.length).toBeGreaterThan(0);
  expect(image.colorsFrom(image.gapLabels[0])).toContainEqual(HATCH);
});

test("a fitted range spans the water in view, less a few stray cells", async () => {
  const water = (center) => (distanceNm(center, CLEAR) < 2 ? 30 : 14 + (center.lat - 46) / 2);
  const renderer = fieldRenderer({ field: "sst" }, BLUE_TO_RED, (inView) => inView);
  const image = await renderTestImage(scopeOf(oceanOf(frameOf("sst", [water]))), [
    { renderer, opacity: 1 },
  ]);
  expect(image.facts[0].range).toEqual({
    low: expect.closeTo(14, 1),
    high: expect.closeTo(15, 1),
  });
  expect(image.colorAt({ lat: 46.01, lon: -125.5 })).toEqual([0, 0, 255, 255]);
  expect(image.colorAt({ lat: 47.99, lon: -125.5 })).toEqual([255, 0, 0, 255]);
});

test("one pass shows alone, with its own gaps", async () => {
  const earlier = NOW - 30 * HOUR_MS;
  const passes = oceanOf(
    frameOf("sst", [underCloud(10)], { times: [earlier] }),
    frameOf("sst", [20]),
  );
  const image = await renderTestImage(scopeOf(passes), [sst(1, { passTime: earlier })]);
  expect(image.colorAt(CLEAR)).toEqual([0, 0, 255, 255]);
  expect(image.colorsFrom(CLOUD)).toContainEqual(HATCH);
  expect(image.facts[0].origins).toEqual([{ layerId: "sst", source: "Test", time: earlier }]);
});

test("radar is clear where it sees no echo, and hatched where it cannot see", async () => {
  const radar = oceanOf(frameOf("radar", [underCloud(NO_ECHO_DBZ)]));
  const renderer = fieldRenderer({ field: "radar" }, ["#00ff0001", "#ff0000"], {
    low: 5,
    high: 65,
  });
  const image = await renderTestImage(scopeOf(radar), [{ renderer, opacity: 1 }]);
  expect(image.colorAt(CLEAR)[3]).toBeLessThan(2);
  expect(image.colorsFrom(CLOUD)).toContainEqual(HATCH);
});

test("WaterMatch leaves a cell with fewer than three shared variables blank", async () => {
  const vector = { sst: 20, chl: 1, clarity: 0.1, salinity: 30, depth: 900 };
  const renderer = matchRenderer({ vector, surface: "sst", time: NOW }, BLUE_TO_RED);
  const image = await renderTestImage(scopeOf(ocean), [{ renderer, opacity: 1 }]);
  expect(image.colorAt(CLEAR)).toEqual([255, 0, 0, 255]);
  expect(image.colorsFrom(CLOUD).map((color) => color[3])).toEqual(Array(8).fill(0));
  expect(image.gapLabels).toEqual([]);
});

test("a gap too narrow to hold a label has none", async () => {
  const strip = ({ lon }) => (Math.abs(lon - CLOUD.lon) < 0.08 ? NaN : 20);
  const image = await renderTestImage(scopeOf(oceanOf(frameOf("sst", [strip])), PHONE), [sst()]);
  expect(image.colorsFrom(CLOUD)).toContainEqual(HATCH);
  expect(image.gapLabels).toEqual([]);
});

test("a fitted range leaves out a warm bay, and keeps the cold water along the beach", async () => {
  const bounds = { south: 46.35, west: -125.2, north: 47.6, east: -123.7 };
  const water = ({ lon }) => (lon > -124.02 ? 22 : lon > -124.22 ? 11 : 16);
  const coast = oceanOf(frameOf("sst", [water], { bounds, step: 0.01 }));
  const renderer = fieldRenderer({ field: "sst" }, BLUE_TO_RED, (inView) => inView);
  const scope = scopeOf(coast, { viewport: { bounds, width: 390, height: 476 } });
  const { facts } = await renderTestImage(scope, [{ renderer, opacity: 1 }]);
  expect(facts[0].range).toEqual({ low: expect.closeTo(11), high: expect.closeTo(16) });
});

test("relief lights a bank's northwest side, shades its southeast and leaves the flat alone", async () => {
  const bank = (center) => 100 - 50 * Math.exp(-((distanceNm(center, CLEAR) / 3) ** 2));
  const image = await renderTestImage(scopeOf(oceanOf(frameOf("depth", [bank]))), [
    { renderer: RELIEF_RENDERER, opacity: 1 },
  ]);
  const [lit, shaded] = [315, 135].map((bearing) => image.colorAt(travel(CLEAR, bearing, 2)));
  expect([lit[0] > 200, shaded[0] < 50]).toEqual([true, true]);
  expect(Math.min(lit[3], shaded[3])).toBeGreaterThan(25);
  expect(image.colorAt(CLOUD)[3]).toBe(0);
});

test("the veil clears only water inside every limit, and hatches what it cannot tell", async () => {
  const water = oceanOf(
    frameOf("sst", [(center) => underCloud(center.lat < 47 ? 15 : 19)(center)]),
    frameOf("chlorophyll", [({ lon }) => (lon < -124.8 ? 0.2 : 3)]),
  );
  const renderer = veilRenderer([
    { field: "sst", range: { low: 14.5, high: 16.5 } },
    { field: "chlorophyll", range: { low: 0, high: 0.4 } },
  ]);
  const image = await renderTestImage(scopeOf(water, PHONE), [{ renderer, opacity: 1 }]);
  const places = [CLEAR, { lat: 47.8, lon: -125 }, { lat: 46.5, lon: -124.6 }];
  expect(places.map((point) => image.colorAt(point)[3] > 200)).toEqual([false, true, true]);
  expect(image.colorsFrom(CLOUD)).toContainEqual(HATCH);
  expect(image.gapLabels).toMatchObject([{ layerIndex: 0, field: "sst" }]);
});
