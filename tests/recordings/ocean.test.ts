import { isAtSea } from "@core/chart";
import { boundsAround, boundsContain } from "@core/geo";
import { cellCenter, valueAt } from "@core/geo/grid";
import { REGIONS } from "@core/geo/regions";
import { openSampler } from "@core/ocean/sampling";
import { lerp } from "@core/util/math";
import { seededRandom } from "@dev/seededRandom";
import { readNetcdf } from "@functions/feeds/formats/netcdf3";
import { ingestFeed } from "@functions/ingest";
import { tileRoutes } from "@functions/tiles/routes";
import { feedOf } from "@tests/support/products";
import { recording } from "@tests/support/recordings";
import { servedOcean } from "@tests/support/servedOcean";
import { call, emptyPlatform, newAccount, serveRoutes } from "@tests/support/stack";
import { readFileSync } from "node:fs";

const [region] = REGIONS;
const { south, west, north, east } = region.bounds;
const now = Date.now();
const weeks = readNetcdf(readFileSync(recording("ocean/sst.nc")), "sst").map(({ grid }) => grid);

const samplerOf = (ocean, fields, area = region.bounds) =>
  openSampler(ocean, { fields, area, span: { start: now, end: now }, now });

async function serveAlone(grid) {
  const platform = emptyPlatform();
  const layers = { sst: [{ time: now, bands: [grid] }] };
  await ingestFeed(
    platform,
    feedOf("sst", { key: "week", source: "Test", sourceTime: now, layers }),
    region,
  );
  return serveRoutes(tileRoutes(platform));
}

describe.each([
  { name: "the replayed week", file: weeks.at(-1), serve: async () => call },
  { name: "the cloudy week", file: weeks[1], serve: serveAlone },
])("SST of $name, through ingest, Firestore, the endpoint and the sampler", ({ file, serve }) => {
  let read;
  beforeAll(async () => {
    const { sample } = await samplerOf(await servedOcean(await serve(file)), ["sst"]);
    read = (point) => sample("sst", point, now).value;
  });

  test("is within 0.02 °C of the file at 200 seeded points", () => {
    const random = seededRandom(2);
    const points = Array.from({ length: 2000 }, () => ({
      lat: lerp(south, north, random()),
      lon: lerp(west, east, random()),
    }))
      .filter((point) => isAtSea(point) && !Number.isNaN(valueAt(file, point)))
      .slice(0, 200);
    expect(points).toHaveLength(200);
    const errors = points.map((point) =>
      Math.abs((read(point) ?? Infinity) - valueAt(file, point)),
    );
    expect(Math.max(...errors)).toBeLessThanOrEqual(0.02);
  });

  test("has a gap wherever the file has one", () => {
    const gaps = [...file.values.keys()]
      .filter((cell) => Number.isNaN(file.values[cell]))
      .map((cell) => cellCenter(file, Math.floor(cell / file.cols), cell % file.cols))
      .filter((point) => boundsContain(region.bounds, point));
    expect(gaps.filter(isAtSea).length).toBeGreaterThan(0);
    expect(gaps.filter((point) => read(point) !== null)).toEqual([]);
  });
});

const NORTHWEST = {
  sst: "Recording of Aug 23, 2023",
  breakDistance: "Recording of Aug 23, 2023",
  chlorophyll: "Recording of Jun 7, 2024",
  windSpeed: "Recording of Oct 28, 2020",
  waveHeight: "Recording of Oct 28, 2020",
  currentSpeed: "Recording of Sep 24, 2015",
  salinity: "Recording of Apr 25, 2013",
  temperature100: "Recording of Apr 25, 2013",
  radar: "Recording of Apr 6, 2023",
  depth: "Recording",
  gust: null,
  hyperspectral: null,
  temperature30: null,
};
const EAST = {
  sstAnalysis: "Recording of Jan 2, 2027",
  chlorophyll: "Recording of Dec 28, 2026",
  windSpeed: "Recording of Aug 23, 2023",
  waveHeight: "Recording of Aug 23, 2023",
  currentSpeed: "Recording of Jan 2, 2027",
  salinity: "Recording of Jan 2, 2027",
  depth: "Recording",
  radar: null,
};

test.each([
  { off: "Westport", lat: 46.5, lon: -125.05, sources: NORTHWEST },
  { off: "Venice", lat: 28.5, lon: -89, sources: { ...EAST, sst: "Recording of Jan 1, 2027" } },
  { off: "Hatteras", lat: 34.8, lon: -75.5, sources: EAST },
  { off: "Kona", lat: 19.5, lon: -156.3, sources: { depth: "Recording", sst: null } },
])(
  "off $off each replayed layer is named by its real date, and the rest are gaps",
  async ({ lat, lon, sources }) => {
    const fields = Object.keys(sources) as any[];
    const ocean = await servedOcean(call, await newAccount("pro"));
    const { sample } = await samplerOf(ocean, fields, boundsAround([{ lat, lon }]));
    const sourceOf = (field) => sample(field, { lat, lon }, now).source;
    expect(Object.fromEntries(fields.map((field) => [field, sourceOf(field)]))).toEqual(sources);
  },
);
