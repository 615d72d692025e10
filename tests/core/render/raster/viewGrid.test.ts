import { isAtSea } from "@core/chart";
import { buildGrid, cellAt, cellCenter, geometryOver } from "@core/geo/grid";
import { fromScreen, toScreen } from "@core/geo/viewport";
import { dequantize } from "@core/ocean/layers";
import { openSampler } from "@core/ocean/sampling";
import { packMosaic, parseTileId } from "@core/ocean/tiles";
import {
  atHalfSize,
  createGridOpener,
  rasterView,
  readGrids,
  sizedToCells,
} from "@core/render/raster";
import { HOUR_MS } from "@core/time";
import { scopeOf } from "@tests/support/images";
import { frameOf, NOW, oceanOf, TEST_BOUNDS } from "@tests/support/ocean";

const PNW = { south: 40, west: -130, north: 50, east: -122 };
const OFFSHORE = { south: 46, west: -126, north: 46.4, east: -125.6 };
const hours = (count) => NOW + count * HOUR_MS;

async function read(scope, request, open = createGridOpener(1e7)) {
  const [grid] = await readGrids(open, scope, [request]);
  const { view } = scope;
  const pixels = Array.from(grid.codes, (code, pixel) => ({
    value: code === 0 ? null : dequantize(grid.band, code),
    point: fromScreen(view, {
      x: (pixel % view.width) + 0.5,
      y: Math.floor(pixel / view.width) + 0.5,
    }),
  }));
  function valueAt(point) {
    const { x, y } = toScreen(view, point);
    return pixels[Math.floor(y) * view.width + Math.floor(x)].value;
  }
  return { ...grid, pixels, valueAt };
}

/** An ocean that lists the tiles asked of it, and has only those that pass the check. */
function watched(ocean, has = (_id) => true) {
  const asked = [];
  const loadTiles = (ids) => (asked.push(...ids), ocean.loadTiles(ids.filter(has)));
  return { ...ocean, loadTiles, asked };
}

test("the image is at most 768 px, and half that in a draft", () => {
  const tablet = { bounds: PNW, width: 1024, height: 1366 };
  expect(rasterView(tablet)).toMatchObject({ width: 576, height: 768 });
  expect(atHalfSize(rasterView(tablet))).toMatchObject({ width: 288, height: 384 });
});

test.each([
  [["sst"], 160, 80],
  [["sst"], 140, 140],
  [["sst", "depth"], 160, 160],
])(
  "an image of %j, %d px wide, is drawn %d px wide, so that no cell is lost",
  (fields, width, drawn) => {
    // The view is 75 cells of temperature across, and 150 of depth.
    const ocean = oceanOf(frameOf("sst", [15]), frameOf("depth", [90], { step: 0.01 }));
    const scope = scopeOf(ocean, { viewport: { bounds: TEST_BOUNDS, width, height: 300 } });
    const requests: any = fields.map((field) => ({ field }));
    expect(sizedToCells(scope, requests).view.width).toBe(drawn);
  },
);

test("rows are spaced in Mercator, north first", async () => {
  const ocean = oceanOf(frameOf("sst", [({ lat }) => lat - 30], { bounds: PNW }));
  const viewport = { bounds: { ...PNW, west: -129, east: -128.5 }, width: 26, height: 740 };
  const { pixels } = await read(scopeOf(ocean, { viewport }), { field: "sst" });
  const errors = pixels.map(({ point, value }) => Math.abs(value + 30 - point.lat));
  expect(Math.max(...errors)).toBeLessThan(0.025);
});

test.each([
  ["windSpeed", 0.051],
  ["windDirection", 0.51],
  ["swellHeight", 0.011],
  ["swellDirection", 0.51],
])("%s between two steps is what the sampler reads", async (field: any, tolerance) => {
  const forecast = { times: [hours(0), hours(3)], step: 0.25 };
  const varying =
    (first, second) =>
    ({ lat, lon }, time) =>
      time === NOW ? first + (lat - 46) : lon < -125.7 ? NaN : second + (lon + 126);
  const ocean = oceanOf(
    frameOf("wind", [varying(10, 4), varying(-3, -12), 20], forecast),
    frameOf("swell", [varying(1, 3), 10, varying(350, 60)], forecast),
  );
  const time = hours(1);
  const span = { start: time, end: time };
  const { sample } = await openSampler(ocean, {
    fields: [field],
    area: TEST_BOUNDS,
    span,
    now: NOW,
  });
  const viewport = { bounds: TEST_BOUNDS, width: 20, height: 38 };
  for (const { point, value } of (await read(scopeOf(ocean, { viewport }), { field, time }))
    .pixels) {
    const sampled = sample(field, point, time).value;
    expect(value === null).toBe(sampled === null);
    expect(Math.abs(value - sampled)).toBeLessThan(tolerance);
  }
});

test("a cell ages out with its own pass, and only the passes in view are named", async () => {
  const grid = buildGrid(geometryOver(TEST_BOUNDS, 0.02), ({ lat }) => lat - 30);
  const passes = [
    { time: hours(-70), source: "Old" },
    { time: hours(-5), source: "New" },
  ];
  const passOfCell = Uint16Array.from(grid.values, (value) => (value > 17 ? 2 : 1));
  const label: any = { layerId: "sst", regionId: "pnw", source: "New", sourceTime: hours(-5) };
  const ocean = oceanOf(packMosaic(label, { grid, passes, passOfCell }));
  const open = createGridOpener(1e7);
  const readAt = (options) => read(scopeOf(ocean, options), { field: "sst" }, open);

  expect((await readAt({})).origins).toEqual(passes);
  const viewport = { bounds: OFFSHORE, width: 40, height: 58 };
  expect((await readAt({ viewport })).origins).toEqual([passes[0]]);
  const later = await readAt({ now: hours(3) });
  expect(later.origins).toEqual([passes[1]]);
  expect(later.valueAt({ lat: 46.5, lon: -125 })).toBeNull();
  expect(later.valueAt({ lat: 47.5, lon: -125 })).toBeCloseTo(17.5, 1);
});

test("two regions join without a seam, and beyond them is a gap", async () => {
  const south = { south: 38, west: -126, north: 40, east: -124 };
  const ocean = oceanOf(
    frameOf("sst", [12], { bounds: { ...south, south: 40, north: 42 } }),
    frameOf("sst", [18], { bounds: south, regionId: "california" }),
  );
  const viewport = {
    bounds: { south: 39, west: -127, north: 41, east: -125 },
    width: 100,
    height: 130,
  };
  const { pixels } = await read(scopeOf(ocean, { viewport }), { field: "sst", isSmooth: true });
  const expected = ({ lat, lon }) => (lon < -126 ? null : lat > 40 ? 12 : 18);
  expect(pixels.filter(({ point, value }) => value !== expected(point))).toEqual([]);
});

describe("smoothing", () => {
  test("blends between cells, but neither fills a gap nor is dragged by one", async () => {
    const cloudy = ({ lat, lon }) =>
      Math.sin(90 * lat + 140 * lon) > 0.5 ? NaN : 10 * (lon + 127);
    const ocean = oceanOf(frameOf("sst", [cloudy]));
    const scope = scopeOf(ocean, { viewport: { bounds: OFFSHORE, width: 120, height: 174 } });
    const nearest = await read(scope, { field: "sst" });
    const smooth = await read(scope, { field: "sst", isSmooth: true });
    const strays = smooth.pixels.filter(
      ({ value }, at) => Math.abs(value - nearest.pixels[at].value) > 0.25,
    );
    expect(strays).toEqual([]);
    expect(new Set(smooth.codes).size).toBeGreaterThan(4 * new Set(nearest.codes).size);
  });

  test("reaches the shoreline only through cells whose centers are on land", async () => {
    const packed = frameOf("sst", [(center) => (isAtSea(center) && center.lat > 47.4 ? 12 : NaN)], {
      bounds: { south: 47, west: -125, north: 48, east: -124 },
    });
    const { geometry } = packed.frame;
    const viewport = {
      bounds: { south: 47.1, west: -124.9, north: 47.8, east: -124.1 },
      width: 120,
      height: 156,
    };
    const { pixels } = await read(scopeOf(oceanOf(packed), { viewport }), {
      field: "sst",
      isSmooth: true,
    });
    const fringe = pixels.filter(
      ({ point, value }) => value === null && point.lat > 47.4 && isAtSea(point),
    );
    const filledClouds = pixels.filter(({ point, value }) => {
      const { row, col } = cellAt(geometry, point);
      return value !== null && point.lat < 47.4 && isAtSea(cellCenter(geometry, row, col));
    });
    expect(fringe.length).toBeLessThan(3);
    expect(filledClouds).toEqual([]);
  });
});

describe("tiles", () => {
  const wide = oceanOf(frameOf("sst", [15], { bounds: PNW, step: 0.01 }));
  const levelsOf = ({ asked }) => [...new Set(asked.map((id) => parseTileId(id).level))];

  test.each([
    [160, 0],
    [140, 1],
    [40, 2],
  ])("150 cells across %d px come from level %d, in a draft too", async (width, level) => {
    for (const isDraft of [false, true]) {
      const ocean = watched(wide);
      const viewport = { bounds: TEST_BOUNDS, width, height: 2 * width };
      await createGridOpener(1e7)(scopeOf(ocean, { viewport, isDraft }), [{ field: "sst" }]);
      expect(levelsOf(ocean)).toEqual([level]);
    }
  });

  test("a layer that the time does not change is built once", async () => {
    const open = createGridOpener(1e7);
    const first = await read(scopeOf(wide), { field: "sst" }, open);
    const ocean = watched(wide);
    expect((await read(scopeOf(ocean), { field: "sst", time: hours(9) }, open)).codes).toBe(
      first.codes,
    );
    expect(ocean.asked).toEqual([]);
  });

  test("one that fails is a gap, and is asked for again", async () => {
    const open = createGridOpener(1e7);
    const [west, east] = [-125.5, -124.6].map((lon) => ({ lat: 47, lon }));
    const patchy = watched(wide, (id) => parseTileId(id).col !== 1);
    const broken = await read(scopeOf(patchy), { field: "sst" }, open);
    expect([broken.valueAt(west), broken.valueAt(east)]).toEqual([null, 15]);
    expect((await read(scopeOf(wide), { field: "sst" }, open)).valueAt(west)).toBe(15);
  });

  test("with no signal, a level that is on the phone stands in", async () => {
    const coarse = watched(wide, (id) => parseTileId(id).level === 2);
    const { pixels } = await read(scopeOf(coarse, { isOffline: true }), { field: "sst" });
    expect(pixels.every(({ value }) => value === 15)).toBe(true);
  });
});
