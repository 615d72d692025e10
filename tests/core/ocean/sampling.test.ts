import { buildGrid, geometryOver } from "@core/geo/grid";
import {
  bestCachedFrames,
  frameSetsOf,
  freeLayersOf,
  openSampler,
  supersededFrameSets,
} from "@core/ocean/sampling";
import { packMosaic } from "@core/ocean/tiles";
import { HOUR_MS } from "@core/time";
import { frameOf, NOW, oceanOf, TEST_BOUNDS } from "@tests/support/ocean";

const NORTH = { lat: 47.51, lon: -125.01 };
const SOUTH = { lat: 46.51, lon: -125.01 };
const hours = (count) => NOW + count * HOUR_MS;

async function read(ocean, field, { point = NORTH, time = NOW, now = NOW } = {}) {
  const sampler = await openSampler(ocean, {
    fields: [field],
    area: TEST_BOUNDS,
    span: { start: time, end: time },
    now,
  });
  return sampler.sample(field, point, time);
}

describe("a satellite layer", () => {
  const grid = buildGrid(geometryOver(TEST_BOUNDS, 0.02), ({ lat, lon }) =>
    lon < -125.8 ? NaN : lat - 30,
  );
  const mosaic = packMosaic(
    { layerId: "sst", regionId: "pnw", source: "New", sourceTime: hours(-5) },
    {
      grid,
      passes: [
        { time: hours(-70), source: "Old" },
        { time: hours(-5), source: "New" },
      ],
      passOfCell: Uint16Array.from(grid.values, (value) =>
        Number.isNaN(value) ? 0 : value > 17 ? 2 : 1,
      ),
    },
  );
  const ocean = oceanOf(mosaic);

  test("gives each cell's own value, time and source", async () => {
    expect(await read(ocean, "sst", { point: SOUTH })).toMatchObject({
      value: expect.closeTo(16.51, 1),
      sourceTime: hours(-70),
      source: "Old",
    });
    expect(await read(ocean, "sst")).toMatchObject({ sourceTime: hours(-5), source: "New" });
  });

  test("ages from now, not from the slider", async () => {
    expect((await read(ocean, "sst", { point: SOUTH, time: hours(48) })).value).not.toBeNull();
    expect((await read(ocean, "sst", { point: SOUTH, now: hours(3) })).value).toBeNull();
    expect((await read(ocean, "sst", { now: hours(3) })).value).not.toBeNull();
  });

  test.each([
    { lat: 47, lon: -125.9 },
    { lat: 20, lon: -150 },
  ])("is a gap at %j", async (point) => {
    expect(await read(ocean, "sst", { point })).toMatchObject({
      value: null,
      sourceTime: null,
      source: null,
    });
  });

  test("with no mosaic, takes the newest earlier pass that saw the cell", async () => {
    const history = oceanOf(
      frameOf("sst", [12], { times: [hours(-30)] }),
      frameOf("sst", [({ lat }) => (lat > 47 ? NaN : 13)], { times: [hours(-6)] }),
      frameOf("sst", [14], { times: [hours(6)] }),
    );
    expect((await read(history, "sst")).value).toBeCloseTo(12);
    expect((await read(history, "sst", { point: SOUTH })).value).toBeCloseTo(13);
  });
});

describe("a forecast", () => {
  const times = [hours(0), hours(2)];
  const turning = (first, second) => (_, time) => (time === NOW ? first : second);
  const wind = frameOf("wind", [turning(10, 0), turning(0, -10), 20], { times, step: 0.25 });

  test("interpolates a vector by component", async () => {
    expect((await read(oceanOf(wind), "windSpeed", { time: hours(1) })).value).toBeCloseTo(
      Math.hypot(5, 5),
    );
    expect((await read(oceanOf(wind), "windDirection", { time: hours(1) })).value).toBeCloseTo(315);
  });

  test("turns a direction the short way round", async () => {
    const swell = frameOf("swell", [2, 10, turning(350, 30)], { times, step: 0.25 });
    expect((await read(oceanOf(swell), "swellDirection", { time: hours(1) })).value).toBeCloseTo(
      10,
    );
  });

  test("is a gap beyond its last step, and beside a missing one", async () => {
    expect((await read(oceanOf(wind), "gust", { time: hours(2) })).value).toBeCloseTo(20);
    expect((await read(oceanOf(wind), "gust", { time: hours(2) + 1 })).value).toBeNull();
    const salinity = frameOf("salinity", [turning(32, NaN)], { times, step: 0.25 });
    expect((await read(oceanOf(salinity), "salinity", { time: hours(1) })).value).toBeNull();
  });

  test("uses the newest run that covers the time", async () => {
    const ocean = oceanOf(
      frameOf("wind", [0, 0, 5], { times: [hours(-6), hours(6)], step: 0.25 }),
      wind,
    );
    expect((await read(ocean, "gust", { time: hours(-1) })).sourceTime).toBe(hours(-6));
    expect((await read(ocean, "gust", { time: hours(1) })).sourceTime).toBe(NOW);
  });
});

test("depth never expires", async () => {
  const ocean = oceanOf(frameOf("depth", [500], { times: [0] }));
  expect((await read(ocean, "depth")).value).toBeCloseTo(500);
});

test("a tile that cannot be loaded is a gap, and its layer is named", async () => {
  const ocean = { ...oceanOf(frameOf("sst", [15])), loadTiles: async () => new Map() };
  const sampler = await openSampler(ocean, {
    fields: ["sst", "depth"],
    area: TEST_BOUNDS,
    span: { start: NOW, end: NOW },
    now: NOW,
  });
  expect(sampler.sample("sst", NORTH, NOW).value).toBeNull();
  expect(sampler.unloaded).toEqual(["sst"]);
});

test("the free view holds no premium value", async () => {
  const ocean = freeLayersOf(oceanOf(frameOf("sst", [15]), frameOf("chlorophyll", [1])));
  expect((await read(ocean, "sst")).value).toBeCloseTo(15);
  expect((await read(ocean, "chlorophyll")).value).toBeNull();
});

describe("frame sets", () => {
  const [older, newer] = [-20, -2].map((age) => frameOf("sst", [15], { times: [hours(age)] }));
  const frameSets = [[newer.frame], [older.frame]];

  test("an older one answers where only its tiles are cached", () => {
    expect(bestCachedFrames(frameSets, TEST_BOUNDS, (id) => older.tiles.has(id), NOW)).toEqual([
      older.frame,
    ]);
    expect(bestCachedFrames(frameSets, TEST_BOUNDS, () => true, NOW)).toEqual([newer.frame]);
  });

  test.each([
    ["has aged out", -80, 1, "newer"],
    ["holds only a little more", -20, 3, "newer"],
    ["holds far more", -20, 1, "older"],
  ])("against an older one that %s", (_, age, newTileCount, winner) => {
    const [whole, part] = [age, -2].map((ago) =>
      frameOf("sst", [15], { times: [hours(ago)], step: 0.005 }),
    );
    const cached = new Set([
      ...whole.tiles.keys(),
      ...[...part.tiles.keys()].slice(0, newTileCount),
    ]);
    const chosen = bestCachedFrames(
      [[whole.frame], [part.frame]],
      TEST_BOUNDS,
      (id) => cached.has(id),
      NOW,
    );
    expect(chosen).toEqual([winner === "newer" ? part.frame : whole.frame]);
  });

  test("an older one is remembered only while some of its tiles are", () => {
    const earlier = frameSetsOf([older.frame]);
    expect(supersededFrameSets(earlier, [newer.frame], () => true)).toEqual([[older.frame]]);
    expect(supersededFrameSets(earlier, [newer.frame], () => false)).toEqual([]);
    expect(supersededFrameSets(earlier, [older.frame], () => true)).toEqual([]);
  });
});
