import { formatBreakStep, MAX_BREAK_LABELS, readBreakSteps } from "@/layers/breakSteps";
import { LEVEL_CELL_PT, levelLinesOf, MAX_LEVEL_LINES } from "@/layers/levelLines";
import { gapLabelOf } from "@/layers/legend";
import { rendererOf } from "@/layers/scene";
import { PALETTES } from "@/ui/palettes";
import { DEFAULT_UNITS, displayUnit } from "@core/format/units";
import { REGIONS } from "@core/geo/regions";
import { distanceNm } from "@core/geo";
import {
  coveredShare,
  createGridOpener,
  prepareImage,
  rasterView,
  readGrids,
  viewInCellsOf,
} from "@core/render/raster";
import { HOUR_MS } from "@core/time";
import { NONSTOP } from "@core/util/steps";
import { frameOf, NOW, oceanOf, TEST_BOUNDS } from "@tests/support/ocean";

jest.mock("expo-router", () => ({}));

const viewport = { bounds: TEST_BOUNDS, width: 390, height: 764 };
const FAHRENHEIT = displayUnit("temperatureC", DEFAULT_UNITS);
const CLOUD = { lat: 47, lon: -125.2 };

const scopeOf = (ocean, view) => ({ ocean, view, now: NOW, isOffline: false });
const sstOf = (degreesAt, frame = {}) =>
  frameOf("sst", [(center) => FAHRENHEIT.toStored(degreesAt(center))], frame);

async function gridOf(degreesAt) {
  const view = viewInCellsOf(viewport, LEVEL_CELL_PT);
  const scope = scopeOf(oceanOf(sstOf(degreesAt)), view);
  const [grid] = await readGrids(createGridOpener(1e6), scope, [{ field: "sst", isSmooth: true }]);
  return [grid, view] as const;
}

describe("isotherms", () => {
  const span = { low: FAHRENHEIT.toStored(55), high: FAHRENHEIT.toStored(65) };
  const trace = async (degreesAt) => levelLinesOf(...(await gridOf(degreesAt)), span, FAHRENHEIT);
  const coolerNorthward = ({ lat }) => 65 - 5 * (lat - 46);

  test("lie at round degrees, and their labels say which", async () => {
    const lines = await trace(coolerNorthward);
    expect(lines.map(({ label }) => label.text).sort()).toEqual([
      "56°",
      "58°",
      "60°",
      "62°",
      "64°",
    ]);
    for (const { points, label } of lines)
      for (const point of [...points, label.point])
        expect(coolerNorthward(point)).toBeCloseTo(parseInt(label.text), 0.8);
  });

  test("end at a cloud, and do not run around it", async () => {
    const lines = await trace((at) => (distanceNm(at, CLOUD) < 10 ? NaN : coolerNorthward(at)));
    const nearCloud = lines
      .flatMap(({ points }) => points)
      .filter((at) => distanceNm(at, CLOUD) < 14);
    expect(nearCloud.map(({ lat }) => lat)).toEqual([
      expect.closeTo(47, 1.5),
      expect.closeTo(47, 1.5),
    ]);
    expect(lines).toHaveLength(6);
  });

  test("stay few in busy water", async () => {
    const lines = await trace(({ lat, lon }) => 60 + 5 * Math.sin(15 * lat) * Math.sin(12 * lon));
    expect(lines).toHaveLength(MAX_LEVEL_LINES.lines);
    expect(lines.filter(({ label }) => label)).toHaveLength(MAX_LEVEL_LINES.labels);
  });
});

describe("a break's label", () => {
  const lineAlong = (lat) => ({
    points: [-125.6, -125].map((lon) => ({ lat, lon })),
    strength: 1,
    time: NOW,
  });
  async function labelsOf(lines, ...frames) {
    const scope = { field: "sst", viewport, now: NOW } as const;
    const steps = await readBreakSteps(oceanOf(...frames), lines, scope);
    return steps.map((step) => formatBreakStep(step, "sst", DEFAULT_UNITS));
  }

  test.each([
    [62, "59→62°"],
    [60.2, "59.0→60.2°"],
  ])("gives the water on its two sides", async (warm, text) => {
    const pass = sstOf(({ lat }) => (lat > 47 ? 59 : warm));
    expect(await labelsOf([lineAlong(47)], pass)).toEqual([text]);
  });

  test("never compares two days", async () => {
    const today = sstOf(({ lat }) => (lat > 47.02 ? NaN : 62));
    const yesterday = sstOf(() => 55, { times: [NOW - 24 * HOUR_MS] });
    expect(await labelsOf([lineAlong(47)], today, yesterday)).toEqual([]);
  });

  test("is one of a few", async () => {
    const lines = Array.from({ length: 7 }, (_, index) => lineAlong(46.2 + index / 4));
    expect(
      await labelsOf(
        lines,
        sstOf(({ lat }) => lat + 10),
      ),
    ).toHaveLength(MAX_BREAK_LABELS);
  });
});

test("cloud counts against the share of a view that was seen", async () => {
  const half = await gridOf(({ lat }) => (lat > 47 ? NaN : 60));
  expect(coveredShare(...half)).toBeCloseTo(0.5, 1);
  expect(coveredShare(...(await gridOf(() => NaN)))).toBe(0);
});

test("an SST outage is named on a heatmap that scores without it", async () => {
  const layer: any = {
    id: "heatmap",
    speciesId: "albacore",
    region: REGIONS[0],
    surface: "sst",
    time: NOW,
  };
  const ocean = oceanOf(frameOf("chlorophyll", [0.2]), frameOf("depth", [900]));
  const layers = [{ renderer: rendererOf(layer, DEFAULT_UNITS), opacity: 1 }];
  const scope = scopeOf(ocean, rasterView(viewport));
  const ink = { ...PALETTES.day, brightness: 1 };
  const image = await (await prepareImage(createGridOpener(1e7), scope, layers, ink))(NONSTOP);
  expect(gapLabelOf(layer, image.gapLabels[0], DEFAULT_UNITS, { servedIds: null })).toBe(
    "No data: Temp",
  );
});
