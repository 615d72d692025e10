import { NO_ECHO_DBZ } from "@core/ocean/layers";
import { HOUR_MS, MINUTE_MS } from "@core/time";
import { FLASH, STORM_CORE } from "@tests/support/feeds/buckets";
import {
  bandsAt,
  feedNamed,
  hosts,
  iso,
  NEXT_REGION,
  NOW,
  run,
  runLater,
  SPOT,
  status,
} from "@tests/support/feeds/harness";
import { TRUTH } from "@tests/support/feeds/world";

const clock = (time) => iso(time).slice(11);
const downloads = ({ requests }) => requests.filter((request) => !request.includes("list-type"));

describe("radar", () => {
  it("reads a scan for every five minutes of the last hour, then only the next", async () => {
    const feed = feedNamed("radar");
    const first = await run(feed);
    const times = first.products.map(({ sourceTime }) => clock(sourceTime));
    expect(first.failures).toEqual([]);
    expect([times.length, times[0], times.at(-1)]).toEqual([12, "18:06:20", "17:14:20"]);

    const next = await run(feed, { region: NEXT_REGION });
    expect([next.products.length, downloads(next)]).toEqual([12, []]);

    const later = await runLater("radar", first, 5 * MINUTE_MS);
    expect(downloads(later)).toEqual([expect.stringContaining("20270814-181220")]);
  });

  it("tells no coverage from no echo, and keeps a storm's core when it pools", async () => {
    const [scan] = (await run("radar")).products;
    const dbzAt = (point) => bandsAt(scan, "radar", point)[0];
    expect(scan.layers.radar[0].bands[0]).toMatchObject({
      south: expect.closeTo(46.01, 4),
      west: expect.closeTo(-124.99, 4),
      rows: 50,
      cols: 50,
    });
    expect(dbzAt(SPOT)).toBeCloseTo(TRUTH.dbz(SPOT.lat, SPOT.lon), 0);
    expect(dbzAt(STORM_CORE)).toBeCloseTo(STORM_CORE.dbz, 0);
    expect(dbzAt({ ...SPOT, lon: -124.95 })).toBeNaN();
    expect([46.3, 46.05].map((lat) => dbzAt({ ...SPOT, lat }))).toEqual([NO_ECHO_DBZ, NO_ECHO_DBZ]);
  });

  it("reads across midnight", async () => {
    const { products } = await runLater("radar", { products: [] }, 6 * HOUR_MS);
    const times = products.map(({ sourceTime }) => iso(sourceTime));
    expect([times[0], times.at(-1)]).toEqual(["2027-08-15T00:06:20", "2027-08-14T23:14:20"]);
  });
});

describe("lightning", () => {
  const spansOf = ({ products }) =>
    products.map(({ lightning: { watched } }) => `${clock(watched.start)}-${clock(watched.end)}`);
  const untilFivePast = { products: [{ sourceTime: NOW - 5 * MINUTE_MS }] };

  it("reads the good flashes in the region over the last 30 minutes, then only the new", async () => {
    const feed = feedNamed("lightning");
    const first = await run(feed);
    const { watched, strikes } = first.products[0].lightning;
    expect(first.failures).toEqual([]);
    expect(spansOf(first)).toEqual(["17:40-18:09:20"]);
    expect(strikes).toHaveLength(30);
    const time = watched.start + FLASH.second * 1000;
    expect(strikes[0]).toEqual({ lat: FLASH.lat, lon: FLASH.lon, time });

    const quiet = await run(feed, { region: NEXT_REGION });
    expect(downloads(quiet)).toEqual([]);
    expect(quiet.products.map(({ lightning }) => lightning)).toEqual([{ watched, strikes: [] }]);

    const later = await runLater("lightning", first, 2 * MINUTE_MS);
    expect(spansOf(later)).toEqual(["18:09:20-18:11:20"]);
    expect(downloads(later)).toHaveLength(6);
  });

  it("does not claim to have watched the time of a file that it could not read", async () => {
    hosts.intercept(/_s2027226180700/, status(404));
    const result = await runLater("lightning", untilFivePast, 0);
    expect(spansOf(result)).toEqual(["18:05-18:07", "18:07:20-18:09:20"]);
    expect(result.failures).toEqual(["glm-west not-found"]);
  });

  it("keeps what it read before the host gave out", async () => {
    hosts.intercept(/_s2027226180700/, status(429));
    expect(spansOf(await runLater("lightning", untilFivePast, 0))).toEqual(["18:05-18:07"]);
  });
});
