import { readBreakLines } from "@core/breaks/read";
import { portById } from "@core/chart";
import { boundsAround } from "@core/geo";
import { regionAt, REGIONS } from "@core/geo/regions";
import { dequantize } from "@core/ocean/layers";
import { openSampler, openWeekSampler } from "@core/ocean/sampling";
import { createTileOpener, regionIdsOver, widenRegion } from "@core/ocean/tiles";
import {
  lifeOf,
  packFrames,
  packTileIds,
  readScoreTile,
  squareAt,
  squareName,
  wholeLayersOf,
} from "@core/offline";
import { FLOWS, flowView, readFlowField } from "@core/render/flow";
import { createGridOpener, rasterView, readGrids } from "@core/render/raster";
import { scoreOutlook } from "@core/scoring/fishScore";
import { HOUR_MS } from "@core/time";
import { openAreaForecast } from "@core/trips/returnClock";
import { packProduct } from "@functions/ingest/products";
import { zipScoreTiles } from "@functions/scoring/scoreTiles";
import { frameOf, NOW, oceanOf } from "@tests/support/ocean";
import { expectOnWater, planOn } from "@tests/support/planning";
import { productOf } from "@tests/support/products";
import { range } from "es-toolkit/math";
import { unzipSync } from "fflate";

const hours = (count) => NOW + count * HOUR_MS;

/** A point at sea on each kind of edge, and the coordinate that crosses it. */
const SEAMS = {
  "40°N": { lat: 40, lon: -125.2, across: "lat" },
  "Southern California and Baja": { lat: 28.5, lon: -115, across: "lon" },
  "the Keys": { lat: 24, lon: -81.5, across: "lon" },
  Hatteras: { lat: 36, lon: -74.8, across: "lat" },
  "50°N": { lat: 50, lon: -129.3, across: "lat" },
};

/** The first region's sources, and its neighbor's: coarser, and with a newer run that reads higher. */
const EDITIONS = [
  { source: "Fine", step: 0.04, run: hours(-6), extra: 0 },
  { source: "Coarse", step: 0.25, run: hours(-3), extra: 1 },
];

/** Ingests one sea for the two regions at a seam. A front of 3 °C runs through it, across the edge. */
async function ingestAround(seam, reach = 1) {
  const along = seam.across === "lat" ? "lon" : "lat";
  const front = (at) => 22 + 1.5 * Math.tanh((at[along] - seam[along] - 0.01) / 0.04);
  const packed = [];
  for (const [side, regionId] of regionIdsOver(boundsAround([seam])).entries()) {
    const fetched = widenRegion(REGIONS.find(({ id }) => id === regionId)).bounds;
    const bounds = {
      south: Math.max(fetched.south, seam.lat - reach - 0.25),
      west: Math.max(fetched.west, seam.lon - reach - 0.25),
      north: Math.min(fetched.north, seam.lat + reach),
      east: Math.min(fetched.east, seam.lon + reach),
    };
    const { source, step, run, extra } = EDITIONS[side];
    const model = { bounds, source, step, times: [run, hours(80)] };
    for (const product of [
      productOf("sst", hours(-2), [front], { bounds }),
      productOf("depth", 0, [900], { bounds }),
      productOf("wind", run, [10 + extra, 0, 15], model),
      productOf("waves", run, [1 + extra, 9, 270], model),
      productOf("currents", run, [0.1 + extra, 0], model),
    ])
      packed.push(...(await packProduct(product, { regionId, held: oceanOf(), now: NOW })));
  }
  return oceanOf(...packed);
}

describe.each(Object.entries(SEAMS))("where regions meet at %s", (_, seam) => {
  const area = boundsAround([seam], 4);
  const viewport = { bounds: area, width: 60, height: 60 };
  const moved = (degrees) => ({
    lat: seam.lat,
    lon: seam.lon,
    [seam.across]: seam[seam.across] + degrees,
  });
  const scope = { area, span: { start: NOW, end: NOW }, now: NOW };
  let ocean;
  beforeAll(async () => (ocean = await ingestAround(seam)));

  async function draw(request, view = rasterView(viewport), from = ocean) {
    const scope = { ocean: from, view, now: NOW, isOffline: false };
    return (await readGrids(createGridOpener(1e7), scope, [request]))[0];
  }

  test("a point reads its own region's source, and so does each pixel", async () => {
    const { sample } = await openSampler(ocean, { ...scope, fields: ["waveHeight"] });
    const sources = [-0.001, 0.001].map((by) => sample("waveHeight", moved(by), NOW).source);
    expect(sources.toSorted()).toEqual(["Coarse", "Fine"]);

    const view = rasterView(viewport);
    const { band, codes } = await draw({ field: "waveHeight" });
    const read = [...view.latitudes].flatMap((lat) =>
      [...view.longitudes].map((lon) => sample("waveHeight", { lat, lon }, NOW).value),
    );
    expect(Array.from(codes, (code) => dequantize(band, code))).toEqual(read);
  });

  test("the map has no gap, and one pass shows no step", async () => {
    const { codes } = await draw({ field: "sst", isSmooth: true });
    const crossing = range(60).map(
      (at) => codes[seam.across === "lat" ? at * 60 + 30 : 30 * 60 + at],
    );
    expect(Math.max(...crossing) - Math.min(...crossing)).toBeLessThanOrEqual(1);
    expect(codes).not.toContain(0);
    const relief = await draw({ field: "depth", isSmooth: true, isRelief: true });
    expect(new Set(relief.codes).size).toBe(1);
  });

  test("particles drift across", async () => {
    const flowScope = { ocean, view: flowView(viewport), now: NOW, isOffline: false };
    const flow = { flow: FLOWS.currents, fullStrength: 2, viewport, time: NOW };
    expect((await readFlowField(createGridOpener(1e7), flowScope, flow)).drifts).not.toContain(0);
  });

  test("a front is one line, drawn once", async () => {
    const lines = await readBreakLines(ocean, "temperatureBreaks", area, NOW);
    const offsets = lines
      .map(({ points }) => points.map((point) => point[seam.across] - seam[seam.across]))
      .filter((line) => line.some((offset) => Math.abs(offset) < 0.05));
    expect(offsets).toHaveLength(1);
    expect(offsets[0].filter((offset) => Math.abs(offset) < 0.105).length).toBeGreaterThanOrEqual(
      10,
    );
    expect(new Set(offsets[0]).size).toBe(offsets[0].length);
  });

  test("the return clock has the whole way home, and the worse side's sea", async () => {
    const { along } = await openAreaForecast(ocean, boundsAround([seam], 45), NOW);
    const [hour] = along([moved(-0.5), moved(0.5)], scope.span);
    expect(hour).toMatchObject({ hasWind: true, hasSeas: true, waveHeight: expect.closeTo(2) });
  });

  test("a pack holds both sides", async () => {
    const frames = packFrames(ocean.frames, area, NOW);
    const saved = packTileIds(frames, area);
    const pack = {
      frames,
      loadTiles: (ids) => ocean.loadTiles(ids.filter((id) => saved.includes(id))),
    };
    for (const field of ["sst", "breakDistance", "depth", "currentSpeed"])
      expect((await draw({ field }, undefined, pack)).codes).toEqual((await draw({ field })).codes);
    const breaksIn = (source) => readBreakLines(source, "temperatureBreaks", area, NOW);
    expect(await breaksIn(pack)).toEqual(await breaksIn(ocean));
  });

  test.each([-0.001, 0.001])("a saved score %d° from the edge is the server's", async (by) => {
    const query = { point: moved(by), speciesId: "albacore", surface: "sst", time: NOW } as const;
    const square = squareAt(query.point);
    const zip = await zipScoreTiles(ocean, { ...query, squares: [square] }, NOW);
    const tile = createTileOpener(1e7)("score", unzipSync(zip)[squareName(square)]);
    const served = (await scoreOutlook(ocean, query, NOW)).scores.find(({ time }) => time === NOW);
    expect(served.score).toBeGreaterThan(0);
    expect(readScoreTile(tile, query)[0].score).toBe(served.score);
  });
});

test("a plan from Oregon Inlet reaches a front beyond 36°N", async () => {
  const place = { lat: 36.2, lon: -74.8, name: null };
  const ocean = await ingestAround(SEAMS.Hatteras);
  const request = { departure: NOW, place };
  const { route, stops } = await planOn(ocean, "oregon-inlet-nc", ["yellowfin"], {
    now: NOW,
    request,
  });
  expectOnWater(route);
  expect(regionAt(portById("oregon-inlet-nc")).id).toBe("southeast");
  expect(stops.map((stop) => regionAt(stop).id)).toContain("northeast");
});

describe("beside a region whose run lasts longer", () => {
  const run = (regionId, south, lastHour) =>
    frameOf("currents", [1, 0], {
      regionId,
      bounds: { south, west: -130, north: south + 1, east: -129 },
      step: 0.25,
      times: [NOW, hours(lastHour)],
    });
  const ocean = oceanOf(run("pnw", 49, 48), run("bc", 50, 96));

  test("the week still reads the water as it was last forecast", async () => {
    const area = boundsAround([SEAMS["50°N"]], 20);
    const { sample } = await openWeekSampler(ocean, { fields: ["currentSpeed"], area, now: NOW });
    expect(sample("currentSpeed", { lat: 49.8, lon: -129.3 }, hours(120)).value).toBeCloseTo(1);
  });

  test("a pack does not pass its neighbor's layer off as its own", () => {
    const area = { south: 49.8, west: -130, north: 51, east: -129 };
    const [neighbors] = ocean.frames;
    expect(wholeLayersOf(ocean.frames, area, null)).toEqual(ocean.frames);
    expect(wholeLayersOf([neighbors], area, null)).toEqual([]);
    expect(wholeLayersOf([neighbors], area, ["pnw"])).toEqual([neighbors]);
  });

  test("a pack ages out when its first side does", () => {
    expect(lifeOf(ocean.frames, "currents").agesOutAt).toBe(hours(48));
  });
});

test("a line is credited to the source of its own pass, and a mosaic shrinks with its region", async () => {
  const bounds = { south: 39, west: -126, north: 41, east: -125 };
  const front = ({ lon }) => 14 + 1.5 * Math.tanh((lon + 125.7) / 0.04);
  const daily = productOf("sst", hours(-9), [front], { bounds, source: "Daily" });
  const hourly = productOf("sst", NOW, [({ lon }) => (lon > -125.2 ? 15 : NaN)], {
    bounds,
    source: "Hourly",
  });
  const held = oceanOf(
    ...(await packProduct(daily, { regionId: "pnw", held: oceanOf(), now: NOW })),
  );

  const ocean = oceanOf(...(await packProduct(hourly, { regionId: "pnw", held, now: NOW })));
  expect(await readBreakLines(ocean, "temperatureBreaks", bounds, NOW)).toMatchObject([
    { source: "Daily" },
  ]);

  const shrunk = await packProduct(hourly, { regionId: "california", held, now: NOW });
  expect(shrunk.find(({ frame }) => frame.form === "mosaic").frame).toMatchObject({
    geometry: { rows: 52 },
  });
});
