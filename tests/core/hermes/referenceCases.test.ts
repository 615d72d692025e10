import { runOnHermes } from "../../../bench/hermes";
import { run } from "./referenceCases";

let onHermes;
let onNode;

beforeAll(async () => {
  [onHermes, onNode] = await Promise.all([runOnHermes(require.resolve("./referenceCases")), run()]);
}, 180_000);

const near = (value) => value && expect.closeTo(value, 1);

test("FishScore gives the nine worked scores", () => {
  expect(onHermes.scores).toEqual([100, 75, 70, 62, 100, 90, 100, 30, null]);
});

test("WaterMatch gives its worked similarities", () => {
  expect(onHermes.matches).toEqual([100, 78, 50, null]);
});

test("the sampler reads, blends and leaves gaps", () => {
  expect(onHermes.samples).toEqual([15.03, Math.hypot(5, 5), 315, 10, null].map(near));
});

test("a month of solunar periods is within a second of Node's", () => {
  expect(onNode.solunar.length).toBeGreaterThan(110);
  expect(onHermes.solunar).toEqual(
    onNode.solunar.map(({ phase, start, end }) => ({
      phase,
      start: expect.closeTo(start, -3),
      end: expect.closeTo(end, -3),
    })),
  );
});

test("ranges, bearings and destinations are right", () => {
  expect(onHermes.geo).toEqual(onNode.geo.map((value) => expect.closeTo(value, 6)));
  expect(onHermes.geo.map(Math.round)).toEqual([60, 270, 46]);
});

test("a layer, a heatmap and a WaterMatch draw the same image as on Node", () => {
  expect(onHermes.image).toEqual(onNode.image);
});

test("compiled schemas read and refuse stored records as on Node", () => {
  expect(onHermes.records.map(Boolean)).toEqual([true, true, false, false]);
  expect(onHermes.records).toEqual(onNode.records);
});
