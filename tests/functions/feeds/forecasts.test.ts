import { cellCenter, valueAt } from "@core/geo/grid";
import { forecastWindow, weekWindow } from "@core/ocean/sampling";
import { DAY_MS, HOUR_MS } from "@core/time";
import { WAVE_SHARES } from "@tests/support/feeds/gfs";
import {
  bandsAt,
  feedNamed,
  hosts,
  iso,
  NEXT_REGION,
  NOW,
  REGION,
  run,
  runLater,
  SPOT,
  status,
} from "@tests/support/feeds/harness";
import { temperatureAt } from "@tests/support/feeds/opendap";
import { TRUTH } from "@tests/support/feeds/world";

const KNOTS_PER_MPS = 1.943844;

const near = (truths, { lat, lon }, scale = 1) =>
  truths.map((truth) => expect.closeTo(scale * truth(lat, lon), 1));

/** Each run with the hours of its first and last steps. */
const reachOf = (products) =>
  products.map(({ sourceTime, layers }) => {
    const hours = Object.values<any>(layers)[0].map(({ time }) => (time - sourceTime) / HOUR_MS);
    return `${iso(sourceTime).slice(8, 13)} ${hours[0]}..${hours.at(-1)}`;
  });

/** As if these runs had been fetched. */
const held = (...runs) => ({
  products: runs.map((run) => ({ key: `2027-08-${run}:00:00.000Z` })),
});
const HELD_GFS = held("14T12", "14T06", "14T00", "13T18");
const FIRST_GFS = ["14T12 0..84", "14T06 0..6", "14T00 0..6", "13T18 0..6"];
const WIND = [TRUTH.east, TRUTH.north, TRUTH.gust];

describe("wind", () => {
  it("covers every hour of the slider on a first run, in knots, for both regions at once", async () => {
    const feed = feedNamed("wind");
    const { products, requests, failures } = await run(feed);
    expect(failures).toEqual([]);
    expect(reachOf(products)).toEqual(FIRST_GFS);
    expect(products[0].layers.wind).toHaveLength(85);
    expect(products.at(-1).layers.wind[0].time).toBe(forecastWindow(NOW).start);
    expect(bandsAt(products[0], "wind", SPOT)).toEqual(near(WIND, SPOT, KNOTS_PER_MPS));
    expect(requests.filter((request) => !/\.idx$| bytes=/.test(request))).toEqual([]);

    const next = await run(feed, { region: NEXT_REGION });
    const south = { ...SPOT, lat: 45.25 };
    expect(next.requests).toEqual([]);
    expect(bandsAt(next.products[0], "wind", south)).toEqual(near(WIND, south, KNOTS_PER_MPS));
  });

  it("asks once, and logs nothing, for a run that is not yet due", async () => {
    expect((await runLater("wind", HELD_GFS, HOUR_MS)).requests).toEqual([]);
    expect(await runLater("wind", HELD_GFS, 4 * HOUR_MS)).toEqual({
      products: [],
      failures: [],
      requests: ["GFS_BUCKET/gfs.20270814/18/atmos/gfs.t18z.pgrb2.0p25.f084.idx"],
    });
  });

  it("turns to the NOMADS filter, whose rows run the other way, for an overdue run", async () => {
    hosts.intercept(/^GFS_BUCKET/, status(404));
    const { products, failures, requests } = await runLater("wind", HELD_GFS, 6 * HOUR_MS);
    expect(failures).toEqual(["gfs not-found"]);
    expect(reachOf(products)).toEqual(["14T18 0..84"]);
    expect(bandsAt(products[0], "wind", { ...SPOT, lat: 46.25 })).toEqual(
      near(WIND, { ...SPOT, lat: 46.25 }, KNOTS_PER_MPS),
    );
    expect(requests[1]).toContain("toplat=50&bottomlat=32&leftlon=230&rightlon=243");
  });
});

describe("waves", () => {
  it("reads the total sea, the wind waves and the first swell, with land as a gap", async () => {
    const feed = feedNamed("waves");
    const { products, failures } = await run(feed);
    const point = { lat: 46 + 1 / 3, lon: -124.5 };
    expect(failures).toEqual([]);
    expect(reachOf(products)).toEqual(FIRST_GFS);
    for (const [layerId, share] of Object.entries(WAVE_SHARES)) {
      const truths = [TRUTH.height, TRUTH.period, TRUTH.direction];
      expect(bandsAt(products[0], layerId, point)).toEqual(near(truths, point, share));
      expect(bandsAt(products[0], layerId, { ...point, lon: -124 })).toEqual([NaN, NaN, NaN]);
    }
    expect((await run(feed, { region: NEXT_REGION })).requests).toEqual([]);
  });

  it("stores no run with a step missing, and lets the run before stand in", async () => {
    hosts.intercept(/t12z.wcoast.0p16.f080/, status(503));
    const { products, failures } = await run("waves");
    expect(reachOf(products)).toEqual(["14T06 0..84", "14T00 0..6", "13T18 0..6"]);
    expect(failures).toEqual(["gfs-wave unavailable", "gfs-wave-nomads unavailable"]);
  });

  it("bridges a lost earlier run with the one before it", async () => {
    hosts.intercept(/20270814\/06/, status(404));
    const { products } = await runLater("waves", held("14T12"), 0);
    expect(reachOf(products)).toEqual(["14T00 0..12", "13T18 0..6"]);
  });
});

describe.each([
  ["windOutlook", "wind", Math.hypot],
  ["waveOutlook", "waves", (height) => height],
])("%s", (outlookId, hourlyId, roughness: (first, second) => number) => {
  it("reads every third hour of one run, until the next is in, once for both regions", async () => {
    const feed = feedNamed(outlookId);
    const { products, failures } = await run(feed);
    const steps = products[0].layers[outlookId];
    expect([reachOf(products), steps.length, failures]).toEqual([["14T12 72..180"], 37, []]);
    expect(steps.at(-1).time).toBe(weekWindow(products[0].sourceTime + 12 * HOUR_MS).end);
    expect((await run(feed, { region: NEXT_REGION })).requests).toEqual([]);
    expect((await runLater(outlookId, { products }, HOUR_MS)).requests).toEqual([]);
  });

  it("has cells twice as wide, none of them calmer than the model", async () => {
    const readLastStep = async (id) =>
      (await feedNamed(id).probes[0].read(REGION.bounds, NOW))["layers"][id][0].bands;
    const [coarse, fine] = [await readLastStep(outlookId), await readLastStep(hourlyId)];
    const { rows, cols, latStep } = fine[0];
    const at = (bands, point) => roughness(valueAt(bands[0], point), valueAt(bands[1], point));
    const excesses = Array.from({ length: rows * cols }, (_, cell) =>
      cellCenter(fine[0], Math.floor(cell / cols), cell % cols),
    )
      .filter((point) => at(fine, point) > 0)
      .map((point) => at(coarse, point) - at(fine, point));
    expect(coarse[0].latStep).toBe(2 * latStep);
    expect(Math.min(...excesses)).toBe(0);
  });
});

describe("the ocean model", () => {
  const at = (lon) => ({ lat: 46.5, lon });

  it("reads currents in knots, salinity and temperature down to the seabed", async () => {
    const { products, failures } = await run("oceanModel");
    const [product] = products;
    const deep = at(-124.9);
    expect(failures).toEqual([]);
    expect(reachOf(products)).toEqual(["14T03 -9..72"]);
    expect(bandsAt(product, "currents", deep)).toEqual([
      ...near([TRUTH.current], deep, KNOTS_PER_MPS),
      ...near([TRUTH.current], deep, -2 * KNOTS_PER_MPS),
    ]);
    expect(bandsAt(product, "salinity", deep)).toEqual(near([TRUTH.salinity], deep));
    for (const depth of [10, 30, 50, 100, 200])
      expect(bandsAt(product, `temperature${depth}`, deep)).toEqual(
        near([temperatureAt(depth)], deep),
      );

    const [land, in120m, in520m, in640m] = [-124.06, -124.22, -124.62, -124.74].map(at);
    const seabed = (point) => bandsAt(product, "seabedTemperature", point);
    expect(bandsAt(product, "temperature200", in120m)).toEqual([NaN]);
    expect(seabed(in120m)).toEqual(near([temperatureAt(100)], in120m));
    expect(seabed(in520m)).toEqual(near([temperatureAt(500)], in520m));
    expect([land, in640m].flatMap(seabed)).toEqual([NaN, NaN]);
  });

  it("waits quietly until the catalog lists the day's last step, then fetches that run alone", async () => {
    const early = await runLater("oceanModel", held("14T03"), 10 * HOUR_MS);
    expect(early).toEqual({
      products: [],
      failures: [],
      requests: [expect.stringMatching(/xml$/)],
    });
    const later = await runLater("oceanModel", held("14T03"), DAY_MS);
    expect(reachOf(later.products)).toEqual(["15T03 -9..72"]);
  });

  it("reaches into yesterday's run when today's nowcast starts inside the slider", async () => {
    const { products } = await runLater("oceanModel", held(), 11 * HOUR_MS);
    expect(reachOf(products)).toEqual(["15T03 -21..72", "14T03 0..3"]);
  });
});
