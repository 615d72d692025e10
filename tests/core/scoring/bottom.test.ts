import { createBottomRater, DEPTH_BAND } from "@core/ocean/bottom";
import lingcodFit from "@core/ocean/bottom/data/lingcod.json";
import { quantize } from "@core/ocean/layers";
import { openSampler } from "@core/ocean/sampling";
import { frameOf, NOW, oceanOf } from "@tests/support/ocean";

const STEP = 1 / 240;
const OFF_NEWPORT = { lat: 44.7, lon: -124.5 };

/** Rates the middle of a grid whose depth is given by the rows and columns from that middle. */
async function rate(field, depthAt, point = OFF_NEWPORT, cellsToEdge = 20) {
  const half = (cellsToEdge + 0.5) * STEP;
  const { lat, lon } = point;
  const bounds = { south: lat - half, west: lon - half, north: lat + half, east: lon + half };
  const depths = (at) =>
    depthAt(Math.round((at.lat - lat) / STEP), Math.round((at.lon - lon) / STEP));
  const ocean = oceanOf(frameOf("depth", [depths], { bounds, step: STEP }));
  const scope = { fields: [field], area: bounds, span: { start: NOW, end: NOW }, now: NOW };
  return (await openSampler(ocean, scope)).sample(field, point, NOW).value;
}

const flat = (meters) => () => meters;
const hump = (topM, aroundM) => (row, col) => (Math.hypot(row, col) < 2 ? topM : aroundM);

test.each([
  ["halibutBottom", 120],
  ["lingcodBottom", 120],
  ["lingcodBottom", 25],
  ["rockfishBottom", 25],
])("%s at %d m is better on a hump than on the flat", async (field, meters) => {
  expect(await rate(field, hump(meters, meters + 8))).toBeGreaterThan(
    (await rate(field, flat(meters))) + 0.05,
  );
});

test("the same bottom rates higher for halibut where surveys catch them", async () => {
  expect(await rate("halibutBottom", flat(100), { lat: 48.7, lon: -125.8 })).toBeGreaterThan(0.6);
  expect(await rate("halibutBottom", flat(100), { lat: 34.2, lon: -119.5 })).toBeLessThan(0.4);
});

test("surveys that caught nothing do not mark a shallow reef down", () => {
  const barren = createBottomRater("lingcod", { ...lingcodFit, depth: [-20, 0, 0, 0] });
  expect(barren(quantize(DEPTH_BAND, 30), 20, 44.7, -124.1)).toBeGreaterThan(0.95);
  expect(barren(quantize(DEPTH_BAND, 150), 20, 44.7, -124.5)).toBeLessThan(0.05);
});

test("nearshore rockfish get nothing from the shelf", async () => {
  expect(await rate("rockfishBottom", hump(170, 190))).toBe(0);
});

test("shelf rockfish take the shelf's humps, and nothing from the shallows", async () => {
  expect(await rate("shelfRockfishBottom", hump(170, 190))).toBeGreaterThan(0.7);
  expect(await rate("shelfRockfishBottom", hump(15, 23))).toBe(0);
});

test("a false shoal, or the shore alongside, is no reef", async () => {
  const level = await rate("rockfishBottom", flat(10));
  expect(await rate("rockfishBottom", hump(10, 105))).toBe(level);
  expect(await rate("rockfishBottom", (_, col) => (col > 0 ? NaN : 10))).toBe(level);
});

test("a hump on the corner of a block rates as it does inside one", async () => {
  const inside = await rate("lingcodBottom", hump(120, 128));
  expect(await rate("lingcodBottom", hump(120, 128), OFF_NEWPORT, 64)).toBe(inside);
});

test("a gap in the depth is a gap in the rating", async () => {
  expect(await rate("halibutBottom", hump(NaN, 100))).toBeNull();
});
