import { cellCenter, valueAt } from "@core/geo/grid";
import { forecastWindow, weekWindow } from "@core/ocean/sampling";
import { DAY_MS, HOUR_MS } from "@core/time";
import { WAVE_SHARES } from "@tests/support/feeds/gfs";
import {
  bandsAt,
  fedLike,
  feedNamed,
  hosts,
  iso,
  NEXT_REGION,
  NOW,
  realProbes,
  REGION,
  run,
  runLater,
  sending,
  SPOT,
  status,
} from "@tests/support/feeds/harness";
import { temperatureAt } from "@tests/support/feeds/opendap";
import { TRUTH } from "@tests/support/feeds/world";
import { range } from "es-toolkit/math";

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
    expect(requests[1]).toContain("toplat=47&bottomlat=46&leftlon=235&rightlon=236");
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

  it("reads every third hour of the global grid through the filter, once for two regions", async () => {
    const region = fedLike("baja");
    const neighbor = { ...NEXT_REGION, sources: region.sources };
    const feed = feedNamed("waves", [region, neighbor]);
    const { products, requests, failures } = await run(feed, { region });
    expect([reachOf(products), products[0].layers.swell.length, failures]).toEqual([
      FIRST_GFS,
      29,
      [],
    ]);
    expect(bandsAt(products[0], "swell", SPOT)).toEqual(
      near([TRUTH.height, TRUTH.period, TRUTH.direction], SPOT, WAVE_SHARES.swell),
    );
    expect(requests[0]).toMatch(/^NOMADS_WAVE_FILTER.*global\.0p25\.f084.*toplat=47&bottomlat=45/);
    const next = await run(feed, { region: neighbor });
    expect([reachOf(next.products), next.requests]).toEqual([FIRST_GFS, []]);
  });

  it("takes the filter's web page for a run that is not yet posted", async () => {
    const early = await runLater("waves", HELD_GFS, 4 * HOUR_MS, fedLike("baja"));
    expect(early).toEqual({ products: [], failures: [], requests: [expect.any(String)] });
  });

  it("stores no run with a step missing, and lets the run before stand in", async () => {
    hosts.intercept(/t12z.wcoast.0p16.f080/, status(503));
    const { products, failures } = await run("waves");
    expect(reachOf(products)).toEqual(["14T06 0..84", "14T00 0..6", "13T18 0..6"]);
    expect(failures).toEqual(["waves-wcoast unavailable", "waves-wcoast-nomads unavailable"]);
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
    const probeOf = (id) => realProbes().find(({ feedId }) => feedId === id);
    const readLastStep = async (id) =>
      (await probeOf(id).read(REGION.bounds, NOW))["layers"][id][0].bands;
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

  it.each([
    ["pnw", "14T03 -9..72", 100, [-124.9, -124.06, -124.22, -124.62, -124.74]],
    ["gulf", "13T12 0..120", 125, [-124.88, -124.08, -124.24, -124.64, -124.72]],
  ])(
    "reads currents in knots, salinity and temperature down to the seabed, as in %s",
    async (regionId, reach, shelfLevel, lons) => {
      const { products, failures } = await run("oceanModel", { region: fedLike(regionId) });
      const [product] = products;
      const [deep, land, onTheShelf, past500m, past600m] = lons.map(at);
      expect(failures).toEqual([]);
      expect(reachOf(products)).toEqual([reach]);
      expect(bandsAt(product, "currents", deep)).toEqual([
        ...near([TRUTH.current], deep, KNOTS_PER_MPS),
        ...near([TRUTH.current], deep, -2 * KNOTS_PER_MPS),
      ]);
      expect(bandsAt(product, "salinity", deep)).toEqual(near([TRUTH.salinity], deep));
      for (const depth of [10, 30, 50, 100, 200])
        expect(bandsAt(product, `temperature${depth}`, deep)).toEqual(
          near([temperatureAt(depth)], deep),
        );

      const seabed = (point) => bandsAt(product, "seabedTemperature", point);
      expect(bandsAt(product, "temperature200", onTheShelf)).toEqual([NaN]);
      expect(seabed(onTheShelf)).toEqual(near([temperatureAt(shelfLevel)], onTheShelf));
      expect(seabed(past500m)).toEqual(near([temperatureAt(500)], past500m));
      expect([land, past600m].flatMap(seabed)).toEqual([NaN, NaN]);
    },
  );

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

describe("ESPC", () => {
  const readAfter = (hours) =>
    runLater("oceanModel", held("13T12"), hours * HOUR_MS, fedLike("gulf"));

  it("has currents for every third hour, and the water column for each day", async () => {
    const [{ layers }] = (await readAfter(18)).products;
    const hoursOf = (steps) => steps.map(({ time }) => (time - steps[0].time) / HOUR_MS);
    expect(hoursOf(layers.currents)).toEqual(range(0, 121, 3));
    expect(hoursOf(layers.temperature50)).toEqual(range(0, 121, 24));
  });

  it("waits quietly for a run that the catalog does not list", async () => {
    expect(await readAfter(1)).toEqual({
      products: [],
      failures: [],
      requests: [expect.stringMatching(/xml$/)],
    });
  });

  it.each([
    ["is not there", status(404)],
    ["is refused", status(403)],
    ["is a web page", sending("<html></html>")],
    ["lists no run", sending("<catalog></catalog>")],
    ["names its runs in another way", sending('<catalog><dataset urlPath="best"/></catalog>')],
  ])("asks for the data itself if the catalog %s", async (_, reply) => {
    hosts.intercept(/xml$/, reply);
    expect(await readAfter(1)).toMatchObject({ products: [], failures: [] });
    const { products, failures } = await readAfter(18);
    expect([reachOf(products), failures]).toEqual([["14T12 0..120"], []]);
  });

  it.each(["lastPostedHour", "lastFilledHour"])(
    "waits for a run whose %s is 81, and takes its whole days once it is overdue",
    async (limit) => {
      hosts.change({ [limit]: 81 });
      expect(await readAfter(18)).toMatchObject({ products: [], failures: [] });
      const { products, failures } = await readAfter(31);
      expect([reachOf(products), failures]).toEqual([["14T12 0..72"], []]);
    },
  );

  it("reads a short run again each time it grows, until it is whole", async () => {
    const stored = { products: [...held("13T12").products] };
    async function readPostedTo(lastPostedHour) {
      hosts.change({ lastPostedHour });
      const reading = await runLater("oceanModel", stored, 31 * HOUR_MS, fedLike("gulf"));
      expect(reading.failures).toEqual([]);
      stored.products.push(...reading.products);
      return reading;
    }
    const reaches = [];
    for (const hour of [48, 48, 81, 81, 192])
      reaches.push(reachOf((await readPostedTo(hour)).products));
    expect(reaches).toEqual([["14T12 0..48"], [], ["14T12 0..72"], [], ["14T12 0..120"]]);
    const { requests } = await readPostedTo(192);
    expect(requests.filter((request) => request.includes("RUN_"))).toEqual([]);
  });

  it("refuses an overdue run that is under two days long", async () => {
    hosts.change({ lastPostedHour: 45 });
    expect(await readAfter(31)).toMatchObject({ products: [], failures: ["espc not-found"] });
  });
});
