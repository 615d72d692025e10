import { REGIONS } from "@core/geo/regions";
import { HOUR_MS, MINUTE_MS } from "@core/time";
import { sampleFeeds } from "@dev/ocean/sample";
import { TEST_BOUNDS } from "@tests/support/ocean";
import CRC32 from "crc-32";

const OFF_WESTPORT = { ...REGIONS[0], bounds: { ...TEST_BOUNDS, east: -124 } };
const START = Date.UTC(2027, 7, 14, 13, 20);

async function productsOf(feeds, region, now, stored = []) {
  const products = [];
  for (const feed of feeds) {
    for await (const product of feed.read({ region, now, stored })) products.push(product);
  }
  return products;
}

const gridsOf = (products) =>
  products
    .flatMap(({ layers = {} }) => Object.values<any>(layers).flat())
    .flatMap(({ bands }) => bands);

test("it is the same ocean whenever it starts", async () => {
  async function fingerprint(start) {
    const products = await productsOf(sampleFeeds(start), OFF_WESTPORT, start);
    return {
      ages: products.map(({ sourceTime }) => start - sourceTime),
      grids: gridsOf(products).map(({ values }) => CRC32.str(values.join())),
      strikes: products.at(-1).lightning.strikes.map((at) => ({ ...at, time: start - at.time })),
    };
  }
  expect(await fingerprint(Date.UTC(2031, 0, 1))).toEqual(await fingerprint(START));
});

test.each([0, 1.5, 7, 50.2])("storms are still arriving after %d hours", async (hours) => {
  const now = START + hours * HOUR_MS;
  const [radar, lightning] = sampleFeeds(START).slice(-2);
  const stored = await productsOf([radar], OFF_WESTPORT, now);
  const fresh = gridsOf(await productsOf([radar], OFF_WESTPORT, now + 5 * MINUTE_MS, stored));
  expect(fresh.map(({ values }) => Math.max(...values) > 40)).toEqual([true]);
  const [report] = await productsOf([lightning], OFF_WESTPORT, now);
  expect(report.lightning.strikes.length).toBeGreaterThan(10);
});
