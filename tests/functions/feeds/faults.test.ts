import { DAY_MS, MINUTE_MS } from "@core/time";
import {
  bandsAt,
  cutTo,
  DATA,
  fedLike,
  hosts,
  NOW,
  probeNamed,
  realProbes,
  REGION,
  run,
  sending,
  SPOT,
  status,
} from "@tests/support/feeds/harness";
import { TRUTH } from "@tests/support/feeds/world";

/** Each feed's sources, for the first region that has each set of them. */
const SOURCES: [feedId: string, regionId: string, sources: string[]][] = [
  ["depth", "pnw", ["etopo", "etopo-oceanwatch"]],
  ["sst", "pnw", ["acspo", "goes-west-sst"]],
  ["sst", "gulf", ["acspo", "goes-east-sst"]],
  ["sstAnalysis", "pnw", ["mur", "blended"]],
  ["chlorophyll", "pnw", ["noaa-21-chlorophyll", "noaa-20-chlorophyll", "noaa-21-granules"]],
  ["chlorophyll", "hawaii", ["modis-chlorophyll", "noaa-20-global"]],
  ["clarity", "pnw", ["noaa-21-clarity", "noaa-20-clarity", "modis-clarity"]],
  ["hyperspectral", "pnw", ["pace"]],
  ["wind", "pnw", ["gfs", "gfs-nomads"]],
  ["waves", "pnw", ["waves-wcoast", "waves-wcoast-nomads"]],
  ["waves", "baja", ["waves-global"]],
  ["windOutlook", "pnw", ["gfs-outlook", "gfs-nomads-outlook"]],
  ["waveOutlook", "pnw", ["waves-wcoast-outlook", "waves-wcoast-nomads-outlook"]],
  ["waveOutlook", "baja", ["waves-global-outlook"]],
  ["oceanModel", "pnw", ["wcofs"]],
  ["oceanModel", "baja", ["espc"]],
  ["seaHeight", "pnw", ["altimetry"]],
  ["radar", "pnw", ["mrms-conus"]],
  ["lightning", "pnw", ["glm-west"]],
  ["lightning", "gulf", ["glm-east"]],
];
/** These differ from a source above only in the name of their files. */
const TWINS = /^(waves-(atlocn|epacif)|mrms-(hawaii|alaska))/;

const ANY = /./;

const FAULTS = {
  "a time-out": [
    "time-out",
    () => {
      process.env.FEED_TIMEOUT_MS = "10";
      hosts.intercept(ANY, () => {});
    },
  ],
  "a 403": ["forbidden", () => hosts.intercept(DATA, status(403))],
  "a 429": ["rate-limited", () => hosts.intercept(DATA, status(429))],
  "a 503": ["unavailable", () => hosts.intercept(ANY, status(503))],
  "a web page in place of a list": ["wrong-format", () => hosts.intercept(ANY, sendPage)],
  "a web page in place of data": ["wrong-format", () => hosts.intercept(DATA, sendPage)],
  // An exact half of the wave filter's equal records would be a whole, shorter file.
  "half a file": ["truncated", () => hosts.intercept(DATA, cutTo(0.51))],
  "nine tenths of a file": ["truncated", () => hosts.intercept(DATA, cutTo(0.9))],
  "a login redirect": [
    "login-required",
    () => hosts.intercept(DATA, (r) => r.writeHead(302, { Location: "/oauth/authorize" }).end()),
  ],
  "a changed grid": ["changed-grid", () => hosts.change({ shift: -0.75 })],
  "impossible values": ["impossible-values", () => hosts.change({ distort: (v) => v * 1000 })],
} as const;

const sendPage = sending("\n<!DOCTYPE html><html><body>Down for maintenance</body></html>");

it("knows every source", () => {
  const sourceIds = realProbes().map(({ sourceId }) => sourceId);
  expect(new Set(sourceIds.filter((id) => !TWINS.test(id)))).toEqual(
    new Set(SOURCES.flatMap(([, , sources]) => sources)),
  );
});

describe.each(SOURCES)("%s as in %s", (feedId, regionId, sources) => {
  const isLightning = feedId === "lightning";
  const faults = Object.entries(FAULTS).filter(([name]) => !(isLightning && /grid/.test(name)));

  it.each(faults)("logs %s with its cause and yields no value", async (_, [cause, arrange]) => {
    arrange();
    // Leaves one file of flashes to read.
    const stored = isLightning ? [{ sourceTime: NOW - MINUTE_MS }] : [];
    const { products, failures } = await run(feedId, { region: fedLike(regionId), stored });
    expect(failures).toEqual(sources.map((source) => `${source} ${cause}`));
    expect(products.flatMap((product) => product.lightning ?? Object.keys(product.layers))).toEqual(
      [],
    );
  });
});

it("stops asking a host that turns us away", async () => {
  hosts.intercept(DATA, status(403));
  expect((await run("radar")).requests.filter((request) => DATA.test(request))).toHaveLength(1);
});

it("leaves a busy source after two passes, and still reaches the fallback", async () => {
  hosts.intercept(/^COASTWATCH.*\.nc/, status(503));
  const { products, requests } = await run("clarity");
  const days = requests.flatMap((request) => /N21.*\.nc.*\(2027-08-(\d+)/.exec(request)?.[1] ?? []);
  expect(new Set(days)).toEqual(new Set(["13", "12"]));
  expect(products[0].source).toBe("NASA Aqua MODIS");
});

it.each([
  ["radar", ["mrms-conus"]],
  ["lightning", ["glm-west"]],
  ["sstAnalysis", ["mur", "blended"]],
])("logs that %s has stalled, though its hosts answer", async (feedId, sources) => {
  const { failures } = await run(feedId, { now: NOW + 3 * DAY_MS });
  expect(failures).toEqual(sources.map((source) => `${source} not-found`));
});

it("makes a gap of a stray impossible value, and keeps the rest", async () => {
  const atSpot = TRUTH.sst(SPOT.lat, SPOT.lon);
  hosts.change({ distort: (value) => (Math.abs(value - atSpot) < 0.005 ? 99 : value) });
  const { products, failures } = await run("sstAnalysis");
  expect(failures).toEqual(["mur impossible-values"]);
  expect(bandsAt(products[0], "sstAnalysis", SPOT)).toEqual([NaN]);
  expect(bandsAt(products[0], "sstAnalysis", { lat: 46, lon: -125 })).toEqual([14]);
});

describe("a changed contract", () => {
  const replacing = (from, to) => (response, body) =>
    response.end(body.toString("latin1").replaceAll(from, to), "latin1");

  it.each([
    ["mur", /\.nc/, "degree_C", "degree_F", '"degree_F" is no measure of °C'],
    ["mur", /\.nc/, "analysed_sst", "analyzed_sst", "no variable analysed_sst"],
    ["mur", /\.nc/, "since 1970", "since 1971", "data for 2028"],
    ["mur", /\.json/, "rows", "data", "table.rows"],
    ["acspo", /\.das/, "seconds since", "moons since", "counts time in"],
    ["gfs", /\.idx/, "GUST", "PUFF", "lists no GUST"],
    ["mrms-conus", /list-type/, "ListBucketResult", "Error", "ListBucketResult"],
  ])("is named when %s's %s has %s changed to %s", async (sourceId, file, from, to, words) => {
    hosts.intercept(file, replacing(from, to));
    const reading = probeNamed(sourceId).read(REGION.bounds, NOW);
    const detail = expect.stringContaining(words);
    await expect(reading).rejects.toMatchObject({ cause: "changed-contract", detail });
  });
});
