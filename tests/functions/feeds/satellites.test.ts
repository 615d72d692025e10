import { REGIONS } from "@core/geo/regions";
import { DAY_MS, HOUR_MS } from "@core/time";
import {
  bandsAt,
  fedLike,
  feedNamed,
  hosts,
  labelsOf,
  NEXT_REGION,
  REGION,
  run,
  runLater,
  SPOT,
  status,
  UNDER_CLOUD,
} from "@tests/support/feeds/harness";
import { TRUTH } from "@tests/support/feeds/world";

function expectTruth(product, layerId, truth) {
  for (const point of [SPOT, { lat: 46.1, lon: -124.2 }]) {
    const [value] = bandsAt(product, layerId, point);
    expect(Math.abs(value / truth(point.lat, point.lon) - 1)).toBeLessThan(0.006);
  }
  expect(bandsAt(product, layerId, UNDER_CLOUD)).toEqual([NaN]);
}

const passes = (source, clock, ...days) => days.map((day) => `${source} 2027-08-${day}T${clock}`);
const VIIRS_PASSES = [
  ...passes("NOAA-21 VIIRS", "19:00", 13, 12, 11),
  ...passes("NOAA-20 VIIRS", "19:30", 13, 12, 11),
];
const MODIS_PASSES = passes("NASA Aqua MODIS", "12:00", 13, 12);

describe.each([
  ["sst", "pnw", TRUTH.sst, passes("NOAA ACSPO", "12:00", 13, 12)],
  ["sst", "alaska", TRUTH.sst, passes("NOAA ACSPO", "12:00", 13, 12)],
  ["sstAnalysis", "pnw", TRUTH.sst, passes("NASA JPL MUR", "09:00", 13, 12)],
  ["chlorophyll", "pnw", TRUTH.chlorophyll, VIIRS_PASSES],
  ["clarity", "pnw", TRUTH.clarity, VIIRS_PASSES],
  ["hyperspectral", "pnw", TRUTH.wavelength, passes("NASA PACE", "21:00", 13, 12, 11)],
  ["chlorophyll", "hawaii", TRUTH.chlorophyll, MODIS_PASSES],
  ["clarity", "hawaii", TRUTH.clarity, MODIS_PASSES],
])("%s as in %s", (layerId, regionId, truth, expected) => {
  const region = fedLike(regionId);

  it("reads every pass of the last 72 hours, with its gaps", async () => {
    const { products, failures } = await run(layerId, { region });
    expect(failures).toEqual([]);
    expect(labelsOf(products)).toEqual(expected);
    for (const product of products) expectTruth(product, layerId, truth);
  });

  it("fetches only what is new", async () => {
    const first = await run(layerId, { region });
    const again = await runLater(layerId, first, 0, region);
    expect(again.products).toEqual([]);
    expect(again.requests.filter((request) => !request.includes(".json"))).toEqual([]);

    const nextDay = await runLater(layerId, first, DAY_MS, region);
    const newest = expected.filter((label) => label.includes("-13T"));
    expect(labelsOf(nextDay.products)).toEqual(
      newest.map((label) => label.replace("-13T", "-14T")),
    );
  });
});

it.each([
  ["socal", "NOAA GOES-West", "16:00", "19:00"],
  ["gulf", "NOAA GOES-East", "13:00", "16:00"],
])(
  "sst as in %s adds the newest scan of %s, once in three hours",
  async (regionId, source, newest, next) => {
    const region = fedLike(regionId);
    const first = await run("sst", { region });
    expect(labelsOf(first.products)).toEqual([
      ...passes("NOAA ACSPO", "12:00", 13, 12),
      ...passes(source, newest, 14),
    ]);
    expectTruth(first.products[2], "sst", TRUTH.sst);
    const addedAfter = async (hours) =>
      labelsOf((await runLater("sst", first, hours * HOUR_MS, region)).products);
    expect([await addedAfter(1), await addedAfter(3)]).toEqual([[], passes(source, next, 14)]);
  },
);

it("reads sea-surface height in meters, below the mean too", async () => {
  hosts.change({ distort: (meters) => -meters });
  const { products, failures } = await run("seaHeight");
  expect([labelsOf(products), failures]).toEqual([passes("NOAA altimetry", "00:00", 13, 12), []]);
  expect(bandsAt(products[0], "seaHeight", SPOT)).toEqual([
    expect.closeTo(-TRUTH.seaHeight(SPOT.lat, SPOT.lon), 5),
  ]);
});

describe("second sources", () => {
  it.each([
    ["sst", /^COASTWATCH/, "NOAA GOES-West", TRUTH.sst],
    ["sstAnalysis", /^PFEG/, "NOAA Blended SST", TRUTH.sst],
    ["chlorophyll", /^COASTWATCH/, "NOAA-21 VIIRS swath", TRUTH.chlorophyll],
    ["clarity", /^COASTWATCH/, "NASA Aqua MODIS", TRUTH.clarity],
  ])("%s comes from another host when %s refuses", async (layerId, host, source, truth) => {
    hosts.intercept(host, status(403));
    const first = await run(layerId);
    expect(new Set(first.products.map((product) => product.source))).toEqual(new Set([source]));
    expectTruth(
      first.products.find(({ layers }) => layers[layerId]),
      layerId,
      truth,
    );
    expect((await runLater(layerId, first, 0)).products).toEqual([]);
  });

  it("wait until the first source's newest pass is overdue", async () => {
    const first = await run("sstAnalysis");
    hosts.intercept(/^PFEG/, status(503));
    const soon = await runLater("sstAnalysis", first, 0.5 * DAY_MS);
    expect(soon).toMatchObject({ products: [], failures: ["mur unavailable"] });

    const overdue = await runLater("sstAnalysis", first, DAY_MS);
    expect(labelsOf(overdue.products)).toEqual(passes("NOAA Blended SST", "12:00", 14, 13));
  });

  it.each(["pnw", "bc"])("GOES fills in for %s only once ACSPO is overdue", async (regionId) => {
    const region = fedLike(regionId);
    const first = await run("sst", { region });
    hosts.intercept(/^COASTWATCH/, status(404));
    const soon = await runLater("sst", first, 0.5 * DAY_MS, region);
    const overdue = await runLater("sst", first, DAY_MS, region);
    const sourcesOf = ({ products }) => [...new Set(products.map(({ source }) => source))];
    expect([first, soon, overdue].map(sourcesOf)).toEqual([["NOAA ACSPO"], [], ["NOAA GOES-West"]]);
  });

  it("NOAA-20 goes on without NOAA-21", async () => {
    hosts.intercept(/N21/, status(404));
    const { products, failures } = await run("clarity");
    expect(labelsOf(products)).toEqual(VIIRS_PASSES.slice(3));
    expect(failures).toEqual(["noaa-21-clarity not-found"]);
  });

  it("a granule is downloaded once, and stores nothing for a region that it misses", async () => {
    hosts.intercept(/^COASTWATCH/, status(403));
    const halfCovered = { ...NEXT_REGION, bounds: { ...NEXT_REGION.bounds, south: 44 } };
    const feed = feedNamed("chlorophyll", [REGION, halfCovered]);
    const { products } = await run(feed);
    expect(products.slice(0, 2).map(({ layers }) => Object.keys(layers))).toEqual([
      [],
      ["chlorophyll"],
    ]);

    const next = await run(feed, { region: halfCovered });
    expect(next.requests.filter((request) => request.endsWith(".nc"))).toEqual([]);
    expect(bandsAt(next.products[1], "chlorophyll", { ...SPOT, lat: 45.02 })).not.toEqual([NaN]);
    expect(bandsAt(next.products[1], "chlorophyll", { ...SPOT, lat: 44.98 })).toEqual([NaN]);
  });
});

it("asks for smaller strips when the whole box draws a 503, and gets the same grid", async () => {
  const [whole] = (await run("chlorophyll")).products[0].layers.chlorophyll[0].bands;
  hosts.intercept(/\(47\):\(46\)/, status(503));
  const { products, failures } = await run("chlorophyll");
  const [joined] = products[0].layers.chlorophyll[0].bands;
  expect(failures).toEqual([]);
  expect(joined).toEqual({
    ...whole,
    south: expect.closeTo(whole.south, 6),
    latStep: expect.closeTo(whole.latStep, 9),
  });
});

it.each([
  ["sst", "sea_surface_temperature[0][2000:1:2499][2500:1:2899]"],
  ["hyperspectral", "/avw[960:1:1199][1200:1:1391];/lat[960:1:1199];/lon[1200:1:1391]"],
  ["oceanModel", "Latitude[540:1:789][385:1:584]"],
])("%s asks for the Pacific Northwest by its documented indices", async (feedId, selection) => {
  hosts.intercept(/\[/, status(403));
  const { requests } = await run(feedId, { region: REGIONS[0] });
  expect(requests).toContainEqual(expect.stringContaining(selection));
});

describe("depth", () => {
  function expectSeabed({ products }) {
    expect(products).toHaveLength(1);
    expect(bandsAt(products[0], "depth", SPOT)).toEqual([expect.closeTo(650)]);
    expect(bandsAt(products[0], "depth", { lat: REGION.bounds.north, lon: -124.2 })).toEqual([
      expect.closeTo(100),
    ]);
    expect(bandsAt(products[0], "depth", { ...SPOT, lon: -124.05 })).toEqual([NaN]);
  }

  it("is fetched once, with land as a gap", async () => {
    const first = await run("depth");
    expectSeabed(first);
    expect(first.failures).toEqual([]);
    expect((await runLater("depth", first, 400 * DAY_MS)).requests).toEqual([]);
  });

  it("comes from the mirror, whose longitudes run to 360, when the first host refuses", async () => {
    hosts.intercept(/^PFEG/, status(403));
    const first = await run("depth");
    expectSeabed(first);
    expect((await runLater("depth", first, DAY_MS)).requests).toEqual([]);
  });
});

describe("settings", () => {
  it("name another dataset", async () => {
    process.env.FEED_MUR_DATASET = "jplMURSST42";
    expect((await run("sstAnalysis")).requests[0]).toContain("PFEG/griddap/jplMURSST42.json");
  });

  it("fail by name when they are wrong", () => {
    process.env.FEED_TIMEOUT_MS = "soon";
    expect(() => feedNamed("sst")).toThrow("The setting FEED_TIMEOUT_MS is wrong.");
  });
});
