import { isAtSea } from "@core/chart";
import { solunarPeriods } from "@core/conditions/almanac";
import { latitudeAt, mercatorY } from "@core/geo/viewport";
import {
  anchoredView,
  atHalfSize,
  createGridOpener,
  fieldRenderer,
  heatmapRenderer,
  matchRenderer,
  prepareImage,
  RELIEF_RENDERER,
  veilRenderer,
} from "@core/render/raster";
import { DAY_MS, HOUR_MS } from "@core/time";
import { NONSTOP } from "@core/util/steps";
import { imageOf, TEST_INK } from "@tests/support/images";
import { legalWith, reserve } from "@tests/support/legalAreas";
import { frameOf, NOW, oceanOf } from "@tests/support/ocean";

const RAMP = ["#0000ff", "#ff0000"];
const [WIDTH, HEIGHT] = [240, 320];

// Cape Mendocino has a shore and the edge between two regions.
const ripple = ({ lat, lon }) => Math.sin(41 * lat) * Math.cos(57 * lon);
const atSea = (valueAt) => (at) => (isAtSea(at) ? valueAt(at) : NaN);
const framesOf = (regionId, south, north, warmth) =>
  Object.entries({
    sst: (at) => (ripple(at) > 0.8 ? NaN : warmth + 3 * ripple(at)),
    chlorophyll: (at) => 1 + 0.8 * ripple({ lat: at.lon, lon: at.lat }),
    breakDistance: (at) => 5 + 4 * ripple(at),
    seabedTemperature: (at) => 9 + 3 * ripple(at),
    depth: (at) => 150 + 120 * ripple(at),
  }).map(([layerId, valueAt], index) =>
    frameOf(layerId, [atSea(valueAt)], {
      regionId,
      times: layerId === "seabedTemperature" ? [NOW, NOW + DAY_MS] : [NOW],
      step: index % 2 ? 0.0125 : 0.02,
      bounds: { south, north, west: -125.3, east: -123.9 },
    } as any),
  );
const california = framesOf("california", 39.2, 40.25, 15);
const ocean = oceanOf(...framesOf("pnw", 39.75, 41, 13), ...california);

function viewportAt(span, [east, north] = [0, 0]) {
  const tall = (span * HEIGHT) / WIDTH;
  const [west, bottom] = [-124.45 + (east - 0.5) * span, mercatorY(40.15) + (north - 0.5) * tall];
  const bounds = {
    south: latitudeAt(bottom),
    west,
    north: latitudeAt(bottom + tall),
    east: west + span,
  };
  return { bounds, width: WIDTH, height: HEIGHT };
}

async function draw(
  renderers,
  viewport,
  {
    earlier,
    sized = (view) => view,
    from = ocean,
    beforeStep = NONSTOP,
    open = createGridOpener(1e7),
  }: any = {},
) {
  let pixelsRead = 0;
  const counting = async (scope, requests) =>
    (await open(scope, requests)).map((grid) => ({
      ...grid,
      codesIn: (patch, step) => (
        (pixelsRead += patch.rows * patch.cols),
        grid.codesIn(patch, step)
      ),
    }));
  const scope = { ocean: from, view: sized(anchoredView(viewport)), now: NOW, isOffline: false };
  const layers = renderers.map((renderer) => ({ renderer, opacity: 0.7 }));
  const render = await prepareImage(counting, scope, layers, TEST_INK);
  const { png, kept, facts, gapLabels } = await render(beforeStep, earlier?.kept);
  return {
    png,
    kept,
    pixelsRead,
    shown: { facts, gapLabels, png: Buffer.from(png).toString("base64") },
  };
}

const [period] = solunarPeriods({ lat: 40.15, lon: -124.6 }, { start: NOW, end: NOW + DAY_MS });
const legal = legalWith(reserve({ south: 40.1, west: -124.75, north: 40.2, east: -124.6 }));
const query = { surface: "sst" as const, time: period.end + HOUR_MS, legal };
const heatmap = (changes = {}) => ({
  ...heatmapRenderer({ ...query, speciesId: "coho", ...changes }, RAMP),
  hatchedFields: ["sst"],
});
const fitted = (field) => fieldRenderer({ field }, RAMP, (inView) => inView);
const vector = { sst: 14, chl: 1, clarity: null, salinity: null, depth: 150 };

describe.each<[string, any[]]>([
  ["the heatmap", [heatmap()]],
  ["the heatmap as a feeding period ends", [heatmap({ time: period.end })]],
  ["a bottom fish's heatmap", [heatmap({ speciesId: "lingcod" })]],
  ["WaterMatch", [matchRenderer({ ...query, vector }, RAMP)]],
  [
    "fitted colors, relief and the veil",
    [
      fitted("sst"),
      RELIEF_RENDERER,
      veilRenderer([{ field: "sst", range: { low: 12, high: 15 } }]),
    ],
  ],
])("%s", (_, renderers) => {
  test.each<[number, string, any]>([
    [2.4, "full", undefined],
    [0.5, "full", undefined],
    [0.5, "half", atHalfSize],
  ])("is the same panned as drawn afresh, %d° across at %s size", async (span, _size, sized) => {
    let earlier = await draw(renderers, viewportAt(span), { sized });
    const shares = [];
    for (const pan of [
      [-0.25, 0],
      [-0.25, 0.03],
      [0.013, -0.021],
    ]) {
      const viewport = viewportAt(span, pan as any);
      const [panned, fresh] = [
        await draw(renderers, viewport, { earlier, sized }),
        await draw(renderers, viewport, { sized }),
      ];
      expect({ ...panned.shown, png: panned.shown.png === fresh.shown.png }).toEqual({
        ...fresh.shown,
        png: true,
      });
      shares.push(panned.pixelsRead / fresh.pixelsRead);
      earlier = panned;
    }
    expect(shares).toEqual([0.25, 0.03, 0.3].map((share) => expect.closeTo(share, 1.5)));
    const colors = imageOf(earlier.png, earlier.kept.view.bounds).colors();
    expect(new Set(colors.map(([red]) => red)).size).toBeGreaterThan(10);
  });
});

test.each<[string, any]>([
  ["zoom", { span: 0.6 }],
  ["species", { renderer: heatmap({ speciesId: "albacore" }) }],
  ["time", { renderer: heatmap({ time: (period.start + period.end) / 2 }) }],
  ["closures", { renderer: heatmap({ legal: undefined }) }],
  ["data", { from: oceanOf(...framesOf("pnw", 39.75, 41, 11), ...california) }],
  ["tiles at hand", { from: { ...ocean, loadTiles: (ids) => ocean.loadTiles(ids.slice(1)) } }],
])(
  "a change of %s leaves nothing of the earlier image",
  async (_, { span = 0.5, renderer = heatmap(), from }) => {
    const earlier = await draw([heatmap()], viewportAt(0.5));
    const [next, fresh] = await Promise.all(
      [{ from, earlier }, { from }].map((options) => draw([renderer], viewportAt(span), options)),
    );
    expect([earlier, fresh].map(({ shown }) => shown.png === next.shown.png)).toEqual([
      false,
      true,
    ]);
  },
);

test("an image stops at the step that throws, and leaves nothing half done for the next", async () => {
  const open = createGridOpener(1e7);
  let steps = 0;
  const beforeStep = async () => {
    if (++steps === 20) throw new Error("Stopped");
  };
  await expect(draw([heatmap()], viewportAt(0.5), { open, beforeStep })).rejects.toThrow("Stopped");
  expect(steps).toBe(20);
  const [again, fresh] = await Promise.all(
    [{ open }, {}].map((options) => draw([heatmap()], viewportAt(0.5), options)),
  );
  expect(again.shown.png === fresh.shown.png).toBe(true);
});

test("a cached grid keeps no more pixels than its view has, from however many pans", async () => {
  const scope = { ocean, view: anchoredView(viewportAt(0.5)), now: NOW, isOffline: false };
  const [grid] = await createGridOpener(1e7)(scope, [{ field: "sst" }]);
  const halfFrom = (firstRow) =>
    grid.codesIn({ firstRow, firstCol: 0, rows: HEIGHT / 2, cols: WIDTH }, NONSTOP);
  const halves = [await halfFrom(0), await halfFrom(1), await halfFrom(2)];
  expect([await halfFrom(1), await halfFrom(0)].map((half) => halves.includes(half))).toEqual([
    true,
    false,
  ]);
});

test.each([0.01, 0.5, 37])("an image %d° across covers its viewport, and little more", (span) => {
  const { bounds } = viewportAt(span);
  const image = anchoredView(viewportAt(span)).bounds;
  const spare = [
    bounds.south - image.south,
    bounds.west - image.west,
    image.north - bounds.north,
    image.east - bounds.east,
  ];
  expect(spare.filter((degrees) => degrees < 0 || degrees > 0.01 * span)).toEqual([]);
});
