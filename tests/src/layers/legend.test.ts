import { legendOf } from "@/layers/legend";
import { inWholeUnits, SCALES } from "@/layers/scales";
import { DEFAULT_UNITS, displayUnit } from "@core/format/units";
import { HOUR_MS } from "@core/time";
import { NOW } from "@tests/support/ocean";

const METRIC: any = { system: "metric", depth: "meters", temperature: "celsius" };
const from = (layerId, hoursAgo, source = "NOAA") => ({
  layerId,
  source,
  time: NOW - hoursAgo * HOUR_MS,
});

function legend(id, origins, { units = DEFAULT_UNITS, ...layer }: any = {}) {
  const { field, range = { low: 10, high: 20 } } = SCALES[id] ?? {};
  return legendOf({ id, field, ...layer }, { range, origins }, units, NOW);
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

test("a log scale names its middle", () => {
  expect(legend("chlorophyll", [])).toMatchObject({ low: "0.05", middle: "1", high: "20 mg/m³" });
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
  expect(legend("heatmap", [from("sstAnalysis", 26)], { speciesId: "coho" })).toMatchObject({
    title: "Coho FishScore (estimate)",
    shortTitle: "Est. FishScore",
  });
});

test("a one-degree break takes half of a fitted ramp", () => {
  const unit = displayUnit("temperatureC", DEFAULT_UNITS);
  const { low, high } = inWholeUnits({ low: unit.toStored(58.6), high: unit.toStored(59.6) }, unit);
  expect([low, high].map(unit.fromStored)).toEqual([expect.closeTo(58), expect.closeTo(60)]);
});
