import { boundsOfGrid } from "@core/geo/grid";
import { REGIONS } from "@core/geo/regions";
import { layerReaches } from "@core/ocean/layers";
import { MINUTE_MS } from "@core/time";
import {
  bandsAt,
  DATA,
  feedNamed,
  hosts,
  labelsOf,
  NEXT_REGION,
  NOW,
  probeNamed,
  realProbes,
  REGION,
  regionNamed,
  run,
  SPOT,
  status,
} from "@tests/support/feeds/harness";
import { TRUTH } from "@tests/support/feeds/world";

/** A real region, cut to the half degree at its northwest corner. */
function cornerOf(id) {
  const region = regionNamed(id);
  const { north, west } = region.bounds;
  return { ...region, bounds: { north, west, south: north - 0.5, east: west + 0.5 } };
}

it.each(REGIONS)(
  "$id has a source for every feed, or the app says that none reaches it",
  (region) => {
    const feedsOf = (regions) => [...new Set<any>(realProbes(regions).map(({ feedId }) => feedId))];
    expect(feedsOf([region])).toEqual(feedsOf(REGIONS).filter((id) => layerReaches(id, region)));
  },
);

it.each([
  ["lightning", "alaska"],
  ["lightning", "bc"],
  ["radar", "baja"],
])("%s asks nobody about %s, and reports no quiet sky", async (feedId, regionId) => {
  expect(await run(feedId, { region: regionNamed(regionId) })).toEqual({
    products: [],
    requests: [],
    failures: [],
  });
});

it.each([
  ["waves-atlocn", /^GFS_BUCKET.*gfswave\.t12z\.atlocn\.0p16\.f084\.grib2$/],
  ["waves-epacif-nomads-outlook", /^NOMADS\/.*gfswave\.t12z\.epacif\.0p16\.f180\.grib2$/],
  ["mrms-alaska", /^MRMS_BUCKET\/ALASKA\/MergedBaseReflectivityQC/],
  ["glm-east", /^GOES_EAST_BUCKET\/GLM-L2-LCFA/],
])("%s reads its own files", async (sourceId, address) => {
  await probeNamed(sourceId).read(REGION.bounds, NOW);
  expect(hosts.requests.at(-1)).toMatch(address);
});

it("pools Hawaii's finer radar into the same cells as the others, wherever a box begins", async () => {
  const bounds = { ...REGION.bounds, south: 46.25 };
  for (const sourceId of ["mrms-conus", "mrms-hawaii"]) {
    const scan = await probeNamed(sourceId).read(bounds, NOW);
    const { south, latStep } = scan["layers"].radar[0].bands[0];
    expect([(south - 0.01) / 0.02 - Math.round((south - 0.01) / 0.02), latStep]).toEqual([
      expect.closeTo(0),
      expect.closeTo(0.02, 5),
    ]);
    expect(bandsAt(scan, "radar", SPOT)[0]).toBeCloseTo(TRUTH.dbz(SPOT.lat, SPOT.lon), 0);
  }
});

it("asks for 750 m color only as far north as the sector reaches", async () => {
  const { products, failures } = await run("chlorophyll", { region: cornerOf("panhandle") });
  expect([products[0].source, failures]).toEqual(["NOAA-21 VIIRS", []]);
  expect(boundsOfGrid(products[0].layers.chlorophyll[0].bands[0]).north).toBeCloseTo(60, 1);
});

it("turns to 4 km chlorophyll on a coast that has no granules", async () => {
  hosts.intercept(/^COASTWATCH/, status(403));
  const { products, requests } = await run("chlorophyll", { region: cornerOf("gulf") });
  expect(products[0].source).toBe("NASA Aqua MODIS");
  expect(requests.filter((request) => request.startsWith("NOAA21_BUCKET"))).toEqual([]);
});

it.each([
  ["northeast", "2027-08-13T18:00"],
  ["hawaii", "2027-08-14T00:00"],
])("stamps PACE's day with the time at which it passes %s", async (regionId, time) => {
  const { products, requests } = await run("hyperspectral", { region: cornerOf(regionId) });
  expect([labelsOf(products)[0], requests[0]]).toEqual([
    `NASA PACE ${time}`,
    expect.stringContaining("20270813"),
  ]);
});

describe("the regions of one run", () => {
  it("share one list of passes, and the next run asks for a new one", async () => {
    const feed = feedNamed("seaHeight");
    const listsFor = async (region) =>
      (await run(feed, { region })).requests.filter((request) => !DATA.test(request)).length;
    expect([await listsFor(REGION), await listsFor(NEXT_REGION), await listsFor(REGION)]).toEqual([
      1, 0, 1,
    ]);
  });

  it("lose nothing when the one before runs out of time", async () => {
    const feed = feedNamed("lightning");
    const stored = [{ sourceTime: NOW - 2 * MINUTE_MS }];
    const turn = new AbortController();
    hosts.intercept(/_s2027226180840/, (response, body) =>
      turn.signal.aborted ? response.end(body) : turn.abort(),
    );
    const secondsWatched = ({ products: [{ lightning }] }) =>
      (lightning.watched.end - lightning.watched.start) / 1000;

    const first = await run(feed, { stored, signal: turn.signal });
    expect([secondsWatched(first), first.failures]).toEqual([40, ["glm-west time-out"]]);
    const next = await run(feed, { stored, region: NEXT_REGION });
    expect([secondsWatched(next), next.failures, next.requests.length]).toEqual([80, [], 2]);
  });
});
