import { DAY_MS, HOUR_MS, MINUTE_MS } from "@core/time";
import { ingestFeed } from "@functions/ingest";
import { cutTo, DATA, feedNamed, hosts, NOW, REGION } from "@tests/support/feeds/harness";
import { newStore } from "@tests/support/ingest";
import { productOf } from "@tests/support/products";
import * as logger from "firebase-functions/logger";

jest.mock("firebase-functions/logger");

const ON_THE_SLOPE = { lat: 46.51, lon: -124.51 };

const FAULTS = {
  zeros: () => hosts.change({ distort: (value) => 0 * value }),
  "one value everywhere": () => hosts.change({ distort: (value) => 0 * value + 3 }),
  "only fill values": () => hosts.change({ distort: () => NaN }),
  "only hour 0": () => hosts.change({ lastFilledHour: 0 }),
  "a file cut to 90%": () => hosts.intercept(DATA, cutTo(0.9)),
};

/** An empty store, which one real feed fills from the loopback hosts. */
function storeFedBy(feedId) {
  const { clock, platform, sample } = newStore();
  async function runAt(now, arrange = () => {}) {
    clock.time = now;
    hosts.reset();
    hosts.change({ now });
    arrange();
    jest.mocked(logger.warn).mockClear();
    const { stored } = await ingestFeed(platform, feedNamed(feedId), REGION);
    const causes = jest.mocked(logger.warn).mock.calls.map(([, { cause }]) => cause);
    return { stored, causes: [...new Set(causes)] };
  }
  return { runAt, sample: (field, time = clock.time) => sample(field, ON_THE_SLOPE, time) };
}

describe("bad feed data is refused, keeps the last good data and is read again", () => {
  test.each([
    ["waves", "zeros", "waveHeight", "impossible-values"],
    ["waves", "only hour 0", "waveHeight", "missing-values"],
    ["waves", "only fill values", "waveHeight", "missing-values"],
    ["wind", "zeros", "windSpeed", "impossible-values"],
    ["wind", "one value everywhere", "windSpeed", "impossible-values"],
    ["oceanModel", "zeros", "currentSpeed", "impossible-values"],
    ["oceanModel", "only hour 0", "salinity", "missing-values"],
    ["sst", "zeros", "sst", "impossible-values"],
    ["sst", "a file cut to 90%", "sst", "truncated"],
    ["sstAnalysis", "a file cut to 90%", "sstAnalysis", "truncated"],
    ["chlorophyll", "one value everywhere", "chlorophyll", "impossible-values"],
  ])("%s with %s", async (feedId, fault, field, cause) => {
    const { runAt, sample } = storeFedBy(feedId);
    const next = NOW + (["waves", "wind"].includes(feedId) ? 6 * HOUR_MS : DAY_MS);
    const read = () => sample(field, next + 12 * HOUR_MS);
    await runAt(NOW);
    const good = await read();
    expect(good.value).toBeGreaterThan(0);

    expect((await runAt(next, FAULTS[fault])).causes).toEqual([cause]);
    expect(await read()).toEqual(good);

    expect((await runAt(next)).causes).toEqual([]);
    expect((await read()).sourceTime).toBeGreaterThan(good.sourceTime);
  });
});

test.each(["sst", "chlorophyll", "hyperspectral"])(
  "bad feed data: a pass of %s that is all fill is read again once it is corrected",
  async (layerId) => {
    const { runAt, sample } = storeFedBy(layerId);
    await runAt(NOW);
    const good = await sample(layerId);

    // Solid cloud looks the same, so it is not logged as a failure.
    expect((await runAt(NOW + DAY_MS, FAULTS["only fill values"])).causes).toEqual([]);
    expect(await sample(layerId)).toMatchObject({ value: good.value, sourceTime: good.sourceTime });

    await runAt(NOW + DAY_MS + 30 * MINUTE_MS);
    expect((await sample(layerId)).sourceTime).toBe(good.sourceTime + DAY_MS);
  },
);

test("bad feed data: unfilled passes bring in the second source, whose empty files are read once", async () => {
  const { runAt } = storeFedBy("chlorophyll");
  const granulesRead = () => hosts.requests.filter((request) => /^NOAA21.*c0\.nc$/.test(request));
  await runAt(NOW, FAULTS["only fill values"]);
  expect(granulesRead()).not.toEqual([]);
  await runAt(NOW, FAULTS["only fill values"]);
  expect(granulesRead()).toEqual([]);
});

test.each(["zeros", "only fill values"])(
  "bad feed data: depth with a strip of %s is not kept for good",
  async (fault) => {
    const { runAt, sample } = storeFedBy("depth");
    const spoilAfterFirstStrip = () =>
      hosts.intercept(DATA, (response, body) => {
        FAULTS[fault]();
        response.end(body);
      });
    expect((await runAt(NOW, spoilAfterFirstStrip)).stored).toEqual([]);
    expect((await runAt(NOW + HOUR_MS)).causes).toEqual([]);
    expect((await sample("depth")).value).toBeCloseTo(410, -1);
  },
);

test("bad feed data: a zero-filled radar scan does not clear the rain, and a dry one does", async () => {
  const { runAt, sample } = storeFedBy("radar");
  await runAt(NOW);
  const rain = (await sample("radar")).value;
  const next = NOW + 10 * MINUTE_MS;
  expect((await runAt(next, FAULTS.zeros)).causes).toEqual(["impossible-values"]);
  expect((await sample("radar")).value).toBe(rain);

  expect((await runAt(next, () => hosts.change({ distort: () => -99 }))).causes).toEqual([]);
  expect((await sample("radar")).value).toBe(0);
});

test("bad feed data: a run that has lost most of the sea is refused, until a day shows it to be the rule", async () => {
  const { clock, ingest, sample } = newStore();
  const run = (psu) =>
    productOf("salinity", clock.time, [psu], { times: [clock.time, clock.time + 3 * DAY_MS] });
  const northOnly = ({ lat }) => (lat > 47.5 ? 33 : NaN);
  await ingest(run(32));
  clock.time += DAY_MS;
  expect((await ingest(run(northOnly))).failures).toEqual([
    expect.stringMatching(/^missing-values/),
  ]);
  expect((await sample("salinity")).value).toBe(32);
  clock.time += DAY_MS;
  expect((await ingest(run(northOnly))).failures).toEqual([]);
});

describe("a calm day is not bad feed data", () => {
  test.each([
    ["wind", "windSpeed", 1],
    ["waves", "waveHeight", 0.3],
  ])("with hardly any %s", async (feedId, field, most) => {
    const { runAt, sample } = storeFedBy(feedId);
    const calm = () => hosts.change({ distort: (value) => value / 20 });
    expect((await runAt(NOW, calm)).causes).toEqual([]);
    expect((await sample(field)).value).toBeLessThan(most);
  });

  test("with no wind waves at all, which ends those of the run before", async () => {
    const { clock, ingest, sample } = newStore();
    function run(age, windWaves) {
      const of = (layerId, bands) =>
        productOf(layerId, clock.time - age, bands, { times: [clock.time] });
      const sea = of("waves", [1, 12, 280]);
      return { ...sea, layers: { ...sea.layers, ...of("windWaves", windWaves).layers } };
    }
    expect((await ingest(run(6 * HOUR_MS, [1, 5, 300]), run(0, [NaN, NaN, NaN]))).failures).toEqual(
      [],
    );
    expect((await sample("windWaveHeight")).value).toBeNull();
  });
});
