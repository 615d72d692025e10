import { DAY_MS, HOUR_MS, MINUTE_MS } from "@core/time";
import { openOceanHistory } from "@functions/tiles/ocean";
import { newStore, OFFSHORE, sampleOf } from "@tests/support/ingest";
import { NOW } from "@tests/support/ocean";
import { productOf } from "@tests/support/products";
import { WriteBatch } from "firebase-admin/firestore";

jest.mock("firebase-functions/logger");
afterEach(() => jest.restoreAllMocks());

const coarse = (layerId, time, value) => productOf(layerId, time, [value], { step: 0.1 });
const run = (time, psu) =>
  productOf("salinity", time, [psu], { times: [time, time + 72 * HOUR_MS], step: 0.1 });

test("an earlier run stays listed only while now − 24 h needs it", async () => {
  const { clock, ingest, sample, frames } = newStore();
  await ingest(...[6, 42, 30, 18].map((age) => run(NOW - age * HOUR_MS, age)));
  const at = async (hours) => (await sample("salinity", OFFSHORE, NOW + hours * HOUR_MS)).value;
  expect(await Promise.all([-24, -12, 0, 66, 67].map(at))).toEqual([30, 18, 6, 6, null]);
  expect(await frames()).toHaveLength(3);

  clock.time += 7 * HOUR_MS;
  await ingest();
  expect(await frames()).toHaveLength(2);
});

test("only the newest outlook is listed", async () => {
  const { ingest, frames } = newStore();
  const outlook = (time) =>
    productOf("waveOutlook", time, [2, 10, 270], {
      times: [72, 180].map((hours) => time + hours * HOUR_MS),
      step: 0.5,
    });
  await ingest(outlook(NOW - 12 * HOUR_MS), outlook(NOW - 6 * HOUR_MS));
  expect(await frames()).toMatchObject([{ sourceTime: NOW - 6 * HOUR_MS }]);
});

test("radar is listed for an hour and kept for two", async () => {
  const { clock, ingest, frames, storedTileIds } = newStore();
  await ingest(coarse("radar", NOW, 30));
  const counts = [];
  for (const minutes of [59, 61, 119, 122]) {
    clock.time = NOW + minutes * MINUTE_MS;
    await ingest();
    counts.push(`${(await frames()).length} listed, ${(await storedTileIds()).length} kept`);
  }
  expect(counts).toEqual([
    "1 listed, 1 kept",
    "0 listed, 1 kept",
    "0 listed, 1 kept",
    "0 listed, 0 kept",
  ]);
});

test("superseded tiles outlast the phones' manifests, and depth never ages", async () => {
  const { clock, ingest, sample, listedTileIds, storedTileIds } = newStore();
  await ingest(coarse("depth", NOW, 100));
  clock.time += 400 * DAY_MS;
  expect((await ingest(coarse("depth", NOW, 100))).stored).toEqual([]);
  expect((await sample("depth")).value).toBeCloseTo(100, 0);

  await ingest(coarse("depth", clock.time, 200));
  clock.time += 59 * MINUTE_MS;
  await ingest();
  expect(await storedTileIds()).toHaveLength(2);
  clock.time += 2 * MINUTE_MS;
  await ingest(new Error("Clean-up does not depend on the feed."));
  expect(await storedTileIds()).toEqual(await listedTileIds());
});

test("history answers for seven days with what was valid then, and is then deleted", async () => {
  const { clock, platform, ingest, storedTileIds } = newStore();
  for (let day = 0; day <= 9; day++) {
    clock.time = NOW + day * DAY_MS;
    const isCloudy = day === 1 || day === 2;
    const pass = productOf(
      "sst",
      clock.time,
      [({ lat }) => (isCloudy && lat < 47 ? NaN : 10 + day)],
      { step: 0.1, source: "Satellite" },
    );
    await ingest(pass, run(clock.time, 20 + day));
  }
  async function then(field, day) {
    const time = NOW + day * DAY_MS;
    return (await sampleOf(await openOceanHistory(platform, time), field, OFFSHORE, time, time))
      .value;
  }
  expect([await then("sst", 2.1), await then("sst", 5.9)]).toEqual([10, 15]);
  expect([await then("salinity", 2.1), await then("salinity", 5.9)]).toEqual([22, 25]);
  expect(await then("salinity", 1.5)).toBeNull();

  for (const wait of [11 * DAY_MS, 2 * HOUR_MS]) {
    clock.time += wait;
    await ingest();
  }
  expect(await storedTileIds()).toEqual([]);
});

describe("a run that is killed", () => {
  const [first, second, third] = [30, 20, 10].map((age) => coarse("sst", NOW - age * HOUR_MS, age));

  /** Lets so many commits through, loses the reply to the last, and lets nothing follow it. */
  function killAfter(commits) {
    const { commit } = WriteBatch.prototype;
    let count = 0;
    jest.spyOn(WriteBatch.prototype, "commit").mockImplementation(async function () {
      const results = ++count <= commits && (await commit.call(this));
      if (count >= commits) throw new Error("Killed");
      return results;
    });
  }

  /** The next run has all four kinds of write to make: deletions, leases, tiles and listings. */
  async function storeDueForCleanUp() {
    const store = newStore();
    await store.ingest(first, second);
    store.clock.time += 2 * HOUR_MS;
    return store;
  }

  async function settled(store, ...offers) {
    await store.ingest(...offers);
    store.clock.time += 2 * HOUR_MS;
    await store.ingest();
    return { frames: await store.frames(), tiles: await store.storedTileIds() };
  }

  test.each([1, 2, 3, 4])("at write %d ends up as if it had not been", async (commits) => {
    const store = await storeDueForCleanUp();
    killAfter(commits);
    expect((await store.ingest(third)).failures).toContain("Killed");
    jest.restoreAllMocks();

    expect(await store.storedTileIds()).toEqual(
      expect.arrayContaining(await store.listedTileIds()),
    );
    expect((await store.sample("sst")).value).toBe(commits < 4 ? 20 : 10);
    expect(await settled(store, third)).toEqual(await settled(await storeDueForCleanUp(), third));
  });

  test("leaves no orphans, though its product is never offered again", async () => {
    const store = await storeDueForCleanUp();
    killAfter(3);
    await store.ingest(third);
    jest.restoreAllMocks();
    const untouched = await settled(await storeDueForCleanUp());
    expect((await store.storedTileIds()).length).toBeGreaterThan(untouched.tiles.length);
    expect(await settled(store)).toEqual(untouched);
  });
});

test("of two runs at once, neither undoes the other's work", async () => {
  const { ingest, frames } = newStore();
  const scans = [10, 5].map((minutes) => coarse("radar", NOW - minutes * MINUTE_MS, minutes));
  const outcomes = await Promise.all(scans.map((scan) => ingest(scan)));
  expect(await frames()).toHaveLength(outcomes.flatMap(({ stored }) => stored).length);
  await ingest(...scans);
  expect(await frames()).toHaveLength(2);
});

test("a scan costs its tiles and two writes more, and a run with nothing new costs none", async () => {
  const { ingest } = newStore();
  const spies = ["set", "create", "update"].map((name: any) =>
    jest.spyOn(WriteBatch.prototype, name),
  );
  await ingest(coarse("radar", NOW, 30));
  await ingest(coarse("radar", NOW, 30));
  expect(spies.flatMap(({ mock }) => mock.calls)).toHaveLength(3);
});
