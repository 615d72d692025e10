import { depthContours } from "@core/chart";
import { METERS_PER_FATHOM } from "@core/format/units";
import { boundsAround, boundsContain, travel } from "@core/geo";
import { cellAt } from "@core/geo/grid";
import { REGIONS } from "@core/geo/regions";
import { LAYERS } from "@core/ocean/layers";
import { openSampler } from "@core/ocean/sampling";
import { openOcean } from "@functions/tiles/ocean";
import { platform } from "@tests/support/stack";
import { groupBy } from "es-toolkit/array";
import { range, sumBy } from "es-toolkit/math";

const now = Date.now();

async function valuesAt(field, points) {
  const scope = {
    fields: [field],
    area: boundsAround(points),
    span: { start: now, end: now },
    now,
  };
  const { sample } = await openSampler(await openOcean(platform), scope);
  return points.map((point) => sample(field, point, now).value ?? NaN);
}

test("the feeds yield at most 8 million cells, so that the stack starts soon", async () => {
  const frames = (await openOcean(platform)).frames
    .filter((frame) => frame.form === "steps")
    // The ingest derives this one.
    .filter(({ layerId }) => layerId !== "breakDistance");
  const cellsOf = ({ geometry, times, layerId }) =>
    geometry.rows * geometry.cols * times.length * LAYERS[layerId].bands.length;
  expect(sumBy(frames, cellsOf)).toBeLessThanOrEqual(8e6);
});

test("a run out of Hatteras crosses a break into the Gulf Stream", async () => {
  const run = range(3, 50).map((nm) => travel({ lat: 35.15, lon: -75.75 }, 140, nm));
  const celsius = await valuesAt("sst", run);
  expect(celsius.at(-1) - celsius[0]).toBeGreaterThan(2.5);
  expect(Math.min(...(await valuesAt("breakDistance", run)))).toBeLessThan(2);
  expect(Math.max(...(await valuesAt("currentSpeed", run)))).toBeGreaterThan(2.5);
});

test.each([
  { name: "the Loop Current", lat: 26.2, lon: -86.7, rimNm: 100, sign: 1 },
  { name: "a warm ring off the canyons", lat: 39.25, lon: -70.9, rimNm: 50, sign: 1 },
  { name: "a cold eddy off Kona", lat: 20, lon: -156.8, rimNm: 40, sign: -1 },
])("the height of $name agrees with its warmth", async ({ lat, lon, rimNm, sign }) => {
  const points = [{ lat, lon }, travel({ lat, lon }, 290, rimNm)];
  for (const [field, least] of Object.entries({ seaHeight: 0.05, sstAnalysis: 1 })) {
    const [inside, outside] = await valuesAt(field, points);
    expect(sign * (inside - outside)).toBeGreaterThan(least);
  }
});

test("the Mississippi's plume is fresh and green", async () => {
  const points = [28.95, 28].map((lat) => ({ lat, lon: -89.1 }));
  const [salinity, chlorophyll] = await Promise.all(
    ["salinity", "chlorophyll"].map((field) => valuesAt(field, points)),
  );
  expect(salinity[1] - salinity[0]).toBeGreaterThan(5);
  expect(chlorophyll[0] / chlorophyll[1]).toBeGreaterThan(10);
});

const CHARTED = REGIONS.slice(1).filter(({ bounds }) => depthContours(bounds).length > 0);

// On a steep slope several contours cross one cell, so its depth can only lie among theirs.
test.each(CHARTED)("the seabed of $name follows the chart's contours", async ({ id, bounds }) => {
  const { geometry }: any = (await openOcean(platform)).frames.find(
    ({ layerId, regionId }) => layerId === "depth" && regionId === id,
  );
  const soundings = depthContours(bounds)
    .flatMap(({ fathoms, points }) => points.map((point) => ({ ...point, fathoms })))
    .filter((point) => boundsContain(bounds, point) && cellAt(geometry, point));
  const cells = Object.values(groupBy(soundings, (at) => JSON.stringify(cellAt(geometry, at))));
  const depths = await valuesAt(
    "depth",
    cells.map(([first]) => first),
  );
  const agreeing = cells.filter((charted, at) => {
    const ratios = charted.map(({ fathoms }) => depths[at] / (fathoms * METERS_PER_FATHOM));
    return Math.min(...ratios) < 1.05 && Math.max(...ratios) > 0.95;
  });
  expect(agreeing.length / cells.length).toBeGreaterThan(0.9);
});
