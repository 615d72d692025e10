import { valueAt } from "@core/geo/grid";
import { type Region, REGIONS } from "@core/geo/regions";
import { realFeeds, realProbes } from "@functions/feeds";
import * as logger from "firebase-functions/logger";
import { serveFeedHosts } from "./hosts";
import "./loopbackOnly";

jest.mock("firebase-functions/logger");

// Tests take the feeds from here, so that they load after the logger is replaced.
export { realFeeds, realProbes };

export const NOW = Date.parse("2027-08-14T18:10:00Z");

const box = (id, south, north): Region => ({
  ...REGIONS[0],
  id,
  name: id,
  bounds: { south, west: -125, north, east: -124 },
});
/** It has a real id, since the ingest stores nothing for any other. */
export const REGION = box("pnw", 46, 47);
export const NEXT_REGION = box("south", 45, 46);

export const regionNamed = (id) => REGIONS.find((region) => region.id === id);
/** The small test region, read from the sources of a real one. */
export const fedLike = (id): Region => ({ ...REGION, sources: regionNamed(id).sources });

/** On the grid of every feed, and off the middle of the region. */
export const SPOT = { lat: 46.5, lon: -124.75 };
export const UNDER_CLOUD = { lat: 46.87, lon: -124.75 };

export let hosts: Awaited<ReturnType<typeof serveFeedHosts>>;

const environment = process.env;
beforeAll(async () => {
  hosts = await serveFeedHosts({ now: NOW, extent: { ...REGION.bounds, south: 45 } });
});
beforeEach(() => {
  process.env = { ...environment, ...hosts.settings };
  hosts.reset();
  jest.clearAllMocks();
});
afterAll(() => hosts.close());

export const feedNamed = (id, regions = [REGION, NEXT_REGION]) =>
  realFeeds(regions).find((feed) => feed.id === id);
export const probeNamed = (id) => realProbes().find((probe) => probe.sourceId === id);

/** One run of a feed: what it yielded, asked for and logged. */
export async function run(
  feed,
  { region = REGION, now = NOW, stored = [], signal = undefined } = {},
) {
  hosts.requests.length = 0;
  jest.mocked(logger.warn).mockClear();
  const products = [];
  const { read } = typeof feed === "string" ? feedNamed(feed, [region]) : feed;
  for await (const product of read({ region, now, stored, signal })) products.push(product);
  expect(jest.mocked(logger.error).mock.calls).toEqual([]);
  const logged = jest
    .mocked(logger.warn)
    .mock.calls.map(([, { source, cause }]) => `${source} ${cause}`);
  return { products, requests: [...hosts.requests], failures: [...new Set(logged)] };
}

/** Runs again, later, with what the first run stored. */
export function runLater(feed, { products }, laterMs, region = REGION) {
  hosts.change({ now: NOW + laterMs });
  return run(feed, { region, now: NOW + laterMs, stored: products });
}

export const bandsAt = (product, layerId, point) =>
  product.layers[layerId][0].bands.map((grid) => valueAt(grid, point));

export const iso = (time) => new Date(time).toISOString().replace(/(:00)?\.000Z$/, "");
export const labelsOf = (products) => products.map((p) => `${p.source} ${iso(p.sourceTime)}`);

export const status = (code) => (response) => response.writeHead(code).end();
export const sending = (body) => (response) => response.end(body);
export const cutTo = (share) => (response, body) =>
  response.end(body.subarray(0, share * body.length));

/** Lists, indexes and attributes come through, so that the fault meets the data's own decoder. */
export const DATA = /^(?!.*(\.json\?|list-type|\.idx$|\.das$|\.xml$))/;
