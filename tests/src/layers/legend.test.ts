import { describeNoBreaks, legendOf } from "@/layers/legend";
import { roundRange, SCALES } from "@/layers/scales";
import { DEFAULT_UNITS, displayUnit } from "@core/format/units";
import { REGIONS } from "@core/geo/regions";
import { HOUR_MS } from "@core/time";
import { NOW } from "@tests/support/ocean";

const METRIC: any = { system: "metric", depth: "meters", temperature: "celsius" };
const from = (layerId, hoursAgo, source = "NOAA") => ({
  layerId,
  source,
  time: NOW - hoursAgo * HOUR_MS,
});

function legend(id, origins, { units = DEFAULT_UNITS, inView, ...layer }: any = {}) {
  const { field, range = { low: 10, high: 20 } } = SCALES[id] ?? {};
  return legendOf({ id, field, ...layer }, { range, inView, origins }, units, NOW);
}

test("a legend is in the user's units", () => {
  const origins = [from("temperature30", 3)];
  expect(legend("subsurface", origins)).toMatchObject({
    title: "16 fm temperature",
    low: "50°",
    high: "68 °F",
  });
  expect(legend("subsurface", origins, { units: METRIC })).toMatchObject({
    title: "30 m temperature",
    low: "10°",
    high: "20 °C",
  });
  expect([DEFAULT_UNITS, METRIC].map((units) => legend("waves", [], { units }).high)).toEqual([
    "16 ft",
    "5 m",
  ]);
});

const tickTexts = ({ ticks }) => ticks.map(({ text }) => text).join(" ");

test("ticks stand at round values in the user's units", () => {
  expect(legend("sst", []).ticks).toEqual(
    [55, 60, 65].map((degrees) => ({
      text: `${degrees}`,
      place: expect.closeTo((degrees - 50) / 18),
    })),
  );
  expect(tickTexts(legend("chlorophyll", []))).toBe("0.05 0.1 0.2 0.5 1 2 5 10");
  expect(tickTexts(legend("wind", [], { hasTintedMarks: true }))).toBe("10 20 30");
});

test("a layer with fixed colors shows the part of them that is in view", () => {
  const { low, high, ramp } = legend("chlorophyll", [], { inView: { low: 0.0501, high: 1.02 } });
  expect([low, high]).toEqual(["0.05", "1 mg/m³"]);
  expect([ramp[0], ramp.at(-1)]).toEqual([
    "rgb(36, 51, 147)",
    expect.stringMatching(/^rgb\(109, 20[01], 130/),
  ]);
});

test("the legend of height keeps both its ends, and says which is warm", () => {
  const inView = { low: 0.1, high: 0.2 };
  const ends = [DEFAULT_UNITS, METRIC].map((units) => legend("seaHeight", [], { inView, units }));
  expect(ends).toMatchObject([
    { low: "Cold −12", high: "Warm +12 in" },
    { low: "Cold −30", high: "Warm +30 cm" },
  ]);
});

test("breaks are said to be absent only where a satellite saw the water", () => {
  expect([0, 0.03, 0.4, 0.98].map(describeNoBreaks)).toEqual([
    "No data",
    "No data",
    "None in the 40% seen",
    "None found",
  ]);
});

test.each([
  [[], null],
  [[from("sst", 33), from("sst", 9)], { source: "NOAA", age: "9–33 h" }],
  [[from("sst", 5, "GOES"), from("sst", 0.5)], { source: "GOES, NOAA", age: "30 min–5 h" }],
  [[from("depth", 900)], { source: "NOAA", age: null }],
  [
    [from("sst", 9, "A"), from("currents", 20, "B"), from("depth", 900, "C")],
    { source: "3 sources", age: "9 h" },
  ],
])("it gives the sources and the range of ages in view (%#)", (origins, expected) => {
  expect(legend("sst", origins).origin).toEqual(expected);
});

test("whatever rests on the cloud-free analysis is labelled as an estimate", () => {
  expect(
    legend("heatmap", [from("sstAnalysis", 26)], { speciesId: "coho", region: REGIONS[0] }),
  ).toMatchObject({
    title: "Coho FishScore (estimate)",
    shortTitle: "Est. FishScore",
  });
});

test.each([
  ["temperatureC", [53.8, 68.1], [54, 68]],
  ["temperatureC", [58.55, 61.45], [58.6, 61.4]],
  ["temperatureC", [59.1, 59.1], [58.2, 60]],
  ["depthM", [4.2, 1432], [4, 1400]],
  ["depthM", [28.8, 47.3], [29, 47]],
] as const)("a fitted %s range of %j ends at %j", (quantity, inView, expected) => {
  const unit = displayUnit(quantity, DEFAULT_UNITS);
  const [low, high] = inView.map(unit.toStored);
  const ends = Object.values(roundRange({ low, high }, quantity, DEFAULT_UNITS));
  expect(ends.map(unit.fromStored)).toEqual(expected.map((end) => expect.closeTo(end)));
});
