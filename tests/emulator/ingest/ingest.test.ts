import { isAtSea, PORTS } from "@core/chart";
import { boundsContain } from "@core/geo";
import { NO_BREAK_NEAR_KM } from "@core/ocean/layers";
import { HOUR_MS, MINUTE_MS } from "@core/time";
import { seededRandom } from "@dev/seededRandom";
import { FeedError } from "@functions/feeds/failure";
import { newStore, OFFSHORE } from "@tests/support/ingest";
import { NOW } from "@tests/support/ocean";
import { productOf } from "@tests/support/products";
import * as logger from "firebase-functions/logger";

jest.mock("firebase-functions/logger");

const COAST = { south: 46, west: -126, north: 48, east: -122 };
const INLAND = { lat: 46.5, lon: -122.5 };
const hoursAgo = (hours) => NOW - hours * HOUR_MS;

test("passes on different grids, in any order, merge so that each cell keeps its time", async () => {
  const { ingest, sample, frames } = newStore();
  await ingest(
    productOf("sst", hoursAgo(2), [({ lat }) => (lat < 47 ? 15 : NaN)], { source: "New" }),
  );
  await ingest(
    productOf("sst", hoursAgo(30), [({ lat }) => (lat < 47.5 ? 12 : NaN)], {
      source: "Old",
      step: 0.05,
    }),
    productOf("sst", hoursAgo(80), [9]),
  );

  const at = (lat) => sample("sst", { lat, lon: -125.5 });
  expect(await at(46.5)).toMatchObject({ value: 15, sourceTime: hoursAgo(2), source: "New" });
  expect(await at(47.2)).toMatchObject({ value: 12, sourceTime: hoursAgo(30), source: "Old" });
  expect(await at(47.8)).toMatchObject({ value: null });
  const passes = (await frames()).filter(
    ({ form, layerId }) => form === "steps" && layerId === "sst",
  );
  expect(passes.map(({ source }) => source)).toEqual(["New", "Old"]);
});

test("breaks come from inside a pass, never from a seam, a cloud or the shore", async () => {
  const { ingest, sample, features } = newStore();
  const hotLand = (celsius) => (at) => (isAtSea(at) ? celsius(at) : 30);
  await ingest(
    productOf("sst", hoursAgo(20), [hotLand(() => 10)], { bounds: COAST }),
    productOf(
      "sst",
      hoursAgo(2),
      [hotLand(({ lat, lon }) => (lat > 47 ? NaN : lon < -125 ? 16 : 14))],
      { bounds: COAST },
    ),
  );

  const [line, ...others] = await features("temperatureBreaks");
  expect(others).toEqual([]);
  expect(line).toMatchObject({ time: hoursAgo(2), strength: 1 });
  expect(line.points.every(({ lat, lon }) => lon === -125 && lat < 47)).toBe(true);
  expect((await sample("breakDistance", { lat: 46.5, lon: -125.05 })).value).toBeCloseTo(3.8, 0);
  expect(await sample("breakDistance", { lat: 47.01, lon: -125.5 })).toMatchObject({
    value: NO_BREAK_NEAR_KM,
    sourceTime: hoursAgo(20),
  });
});

test("chlorophyll yields color breaks", async () => {
  const { ingest, features } = newStore();
  await ingest(productOf("chlorophyll", NOW, [({ lon }) => (lon < -125.5 ? 0.15 : 0.9)]));
  expect(await features("colorBreaks")).toMatchObject([{ time: NOW, strength: 1 }]);
});

test("land is masked, but not a coarse cell that reaches the sea, and not radar", async () => {
  const { ingest, sample } = newStore();
  const overTheCoast = { ...COAST, west: -126.3, east: -122.3 };
  await ingest(
    productOf("sst", NOW, [14], { bounds: COAST }),
    productOf("wind", NOW, [0, 10, 12], { bounds: overTheCoast, step: 1, source: "Model" }),
    productOf("radar", NOW, [40], { bounds: COAST, source: "Radar" }),
  );
  expect((await sample("sst", INLAND)).value).toBeNull();
  expect((await sample("radar", INLAND)).value).toBe(40);
  expect(isAtSea({ lat: 47.5, lon: -123.8 })).toBe(false);
  expect((await sample("windSpeed", { lat: 47.05, lon: -124.25 })).value).toBeCloseTo(10);
  for (const { entrance } of PORTS.filter((port) => boundsContain(COAST, port.entrance))) {
    expect((await sample("sst", entrance)).value).toBe(14);
  }
});

test("an impossible value becomes a gap, and is logged", async () => {
  const { ingest, sample } = newStore();
  await ingest(
    productOf("sst", NOW, [({ lat }) => (Math.abs(lat - OFFSHORE.lat) < 0.01 ? 288 : 14)]),
  );
  expect((await sample("sst")).value).toBeNull();
  expect((await sample("sst", { ...OFFSHORE, lat: 47 })).value).toBe(14);
  expect(logger.warn).toHaveBeenLastCalledWith(expect.stringContaining("75 cells of sst"), {
    source: "test.pnw",
    cause: "impossible-values",
  });
});

test("a bad product is refused with its cause, and stops no other", async () => {
  const { ingest } = newStore();
  const cut = productOf("sst", hoursAgo(3), [14]);
  cut.layers.sst[0].bands[0].values = new Float32Array(10);
  const good = productOf("sst", hoursAgo(1), [14]);
  const outcome = await ingest(
    productOf("sst", hoursAgo(2), [288]),
    productOf("sst", hoursAgo(-2), [14]),
    cut,
    productOf("currents", hoursAgo(4), [1, 1], { times: [NOW, hoursAgo(1)] }),
    productOf("currents", hoursAgo(5), [1]),
    good,
  );
  expect(outcome.stored).toEqual([good.key]);
  expect(outcome.failures).toEqual(
    [
      "lie outside",
      "not dated in the past",
      "does not fill",
      "out of order",
      "number of bands",
    ].map((cause) => expect.stringContaining(cause)),
  );
});

test("a failing feed keeps what it yielded, and an empty run replaces nothing", async () => {
  const { ingest, sample } = newStore();
  const run = (age, psu) => productOf("salinity", hoursAgo(age), [psu], { times: [NOW] });
  const outcome = await ingest(run(12, 32), run(6, NaN), new FeedError("unavailable", "HTTP 503"));
  expect(outcome.failures).toEqual([
    expect.stringContaining("missing-values"),
    "unavailable: HTTP 503",
  ]);
  expect(logger.warn).toHaveBeenLastCalledWith(
    expect.stringContaining("HTTP 503"),
    expect.anything(),
  );
  expect((await sample("salinity")).value).toBe(32);
  await ingest(run(12, 32), run(6, 33));
  expect((await sample("salinity")).value).toBe(33);
});

test("lightning is one frame of the last 30 minutes, which owns up to a break in the watch", async () => {
  const { ingest, features, frames } = newStore();
  const minute = (count) => NOW + count * MINUTE_MS;
  const strike = (count) => ({ ...INLAND, time: minute(count) });
  const report = (from, to, ...strikes) => ({
    key: `${to}`,
    source: "Test",
    sourceTime: minute(to),
    lightning: { watched: { start: minute(from), end: minute(to) }, strikes: strikes.map(strike) },
  });

  await ingest(report(-50, -20, -45, -20), report(-20, -10, -20, -12));
  expect(await features("lightning")).toEqual(report(-40, -10, -20, -12).lightning);
  await ingest(report(-4, 0, -1));
  expect(await features("lightning")).toEqual(report(-4, 0, -20, -12, -1).lightning);
  expect(await frames()).toHaveLength(1);
});

test("a product larger than one commit is stored, and a tile too large for a document is refused", async () => {
  const { ingest, listedTileIds, storedTileIds } = newStore();
  const random = seededRandom(1);
  const noisyRun = (age, steps, step) =>
    productOf("salinity", hoursAgo(age), [() => 42 * random()], {
      times: Array.from({ length: steps }, (_, hour) => hoursAgo(-hour)),
      bounds: { south: 44, west: -128, north: 46, east: -126 },
      step,
    });
  expect((await ingest(noisyRun(2, 90, 2 / 128))).failures).toEqual([]);
  expect((await ingest(noisyRun(1, 160, 2 / 64))).failures).toEqual([
    expect.stringContaining("limit"),
  ]);
  expect(await listedTileIds()).toHaveLength(5);
  expect(await storedTileIds()).toEqual(await listedTileIds());
});
