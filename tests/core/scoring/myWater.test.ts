import { bundledLegalAreas } from "@core/chart";
import { boundsAround } from "@core/geo";
import { nearestRegion } from "@core/geo/regions";
import { openSampler } from "@core/ocean/sampling";
import { heatmapRenderer } from "@core/render/raster";
import { SCORE_KINDS } from "@core/render/raster/scoreView";
import { FITS, scoreOutlook } from "@core/scoring/fishScore";
import { myWaterSchema, resolveSpecies, SPECIES } from "@core/species";
import { DAY_MS } from "@core/time";
import { findBestWater, findWhereNext, spotScope } from "@core/trips/spots";
import { codesOf, scopeOf } from "@tests/support/images";
import { NOW, oceanOf } from "@tests/support/ocean";
import { planOn } from "@tests/support/planning";
import { LAYERS, pass, sheetWith, TIDES } from "@tests/support/reporting";

const POINT = { lat: 46.8, lon: -125 };
const region = nearestRegion(POINT);
const AREA = boundsAround([POINT], 25);
// The water is 16 °C and 0.25 mg/m³ everywhere. That is 1.2 °C under this band, which costs 14 of 35
// points, and at the edge of this color, which costs 5 of 25.
const MINE = {
  albacore: { temperature: { low: 17.2, high: 19 }, chlorophyll: { low: 0.25, high: 0.8 } },
};
const POINTS_LOST = 19;
const ocean = oceanOf(...Object.values(LAYERS));

async function atPoint(myWater, point = POINT, time = NOW) {
  const query = { point, speciesId: "albacore", surface: "sst", time, myWater } as const;
  return (await scoreOutlook(ocean, query, NOW)).scores.find((one) => one.time === time).lowScore;
}

async function onHeatmap(myWater) {
  const renderer = heatmapRenderer({ speciesId: "albacore", myWater, surface: "sst", time: NOW }, [
    "#000",
    "#fff",
  ]);
  const viewport = { bounds: boundsAround([POINT], 0.1), width: 4, height: 4 };
  const scope = scopeOf(ocean, { viewport });
  return (await codesOf(scope, renderer))[5] - SCORE_KINDS.trusted;
}

async function listSpots(myWater) {
  const ranking = { species: resolveSpecies("albacore", { region, myWater }) };
  const scope = { ...spotScope(ranking, "sst", AREA), span: { start: NOW, end: NOW }, now: NOW };
  const request: any = {
    ...ranking,
    water: { sampler: await openSampler(ocean, scope), surface: "sst" },
    time: NOW,
    rules: { legal: bundledLegalAreas(), speciesIds: ["albacore"], countries: ["US"] },
    beforeStep: async () => {},
  };
  const turnFrom = (): any => ({ arrival: NOW, time: NOW + DAY_MS });
  const best = await findBestWater(AREA, request);
  const next = await findWhereNext({ boat: POINT, fished: [], turnFrom }, request);
  return [...best.spots, ...next.spots];
}

const planWith = (context, on = ocean) =>
  planOn(on, "westport-wa", ["albacore"], {
    now: NOW,
    tides: TIDES,
    request: { departure: NOW },
    ...context,
  });

async function factsOf(context) {
  const { sections } = await sheetWith(context);
  return Object.fromEntries(
    sections.flatMap(({ facts }) => facts.map(({ name, value }) => [name, value])),
  );
}

test("the Point sheet, heatmap, Best water, Where next, planner and report agree on My water", async () => {
  const score = await atPoint(MINE);
  expect(score).toBe((await atPoint(undefined)) - POINTS_LOST);
  expect(await onHeatmap(MINE)).toBe(score);

  const spots = await listSpots(MINE);
  expect(spots).toHaveLength(6);
  for (const spot of spots) expect(spot.low).toBe(await atPoint(MINE, spot));

  const trip = await planWith({ myWater: MINE });
  const facts = await factsOf({ trip, myWater: MINE });
  for (const [index, stop] of trip.stops.entries()) {
    expect(stop).toMatchObject({ score: await atPoint(MINE, stop, stop.arrival), isMyWater: true });
    expect(facts[`stop${index + 1}_score`]).toBe(
      `a FishScore of ${stop.score} for albacore (My water)`,
    );
  }
  expect(facts.albacore_fit).toBe("below your own range for albacore");
});

test("a heatmap never shows the ranges of the one before it", async () => {
  const edited = { albacore: { temperature: { low: 18.4, high: 19 } } };
  const scores = [];
  for (const myWater of [undefined, MINE, edited, undefined]) scores.push(await onHeatmap(myWater));
  expect(scores.map((score) => scores[0] - score)).toEqual([0, POINTS_LOST, 28, 0]);
});

test("the planner goes to the angler's own water, but only with Pro", async () => {
  const sst = pass("sst", ({ lat }) => (lat > 46.9 ? 21 : 16));
  const split = oceanOf(...Object.values({ ...LAYERS, sst }));
  const myWater = { albacore: { temperature: { low: 20, high: 22 } } };
  for (const isPro of [true, false]) {
    const { stops } = await planWith({ myWater, isPro }, split);
    const sides = stops.flatMap((stop) => [stop.lat > 46.9, Boolean(stop.isMyWater)]);
    expect(new Set(sides)).toEqual(new Set([isPro]));
  }
});

test("a report labels no score of a trip that was planned on the standard ranges", async () => {
  expect((await factsOf({ myWater: MINE })).stop1_score).toMatch(/for albacore$/);
});

test("a species stays standard unless one of its own ranges counts", () => {
  const myWater = { ...MINE, coho: {}, halibut: { chlorophyll: { low: 1, high: 2 } } };
  for (const id of ["coho", "chinook", "halibut"] as const)
    expect(resolveSpecies(id, { region, myWater })).toStrictEqual(SPECIES[id]);
});

test("an own color range keeps the standard one's shape", () => {
  const doubled = resolveSpecies("albacore", {
    region,
    myWater: { albacore: { chlorophyll: { low: 0.2, high: 0.8 } } },
  });
  for (const value of [0.02, 0.05, 0.1, 0.25, 0.4, 0.7, 1.3])
    expect(FITS.chlorophyll(doubled, 2 * value)).toBe(FITS.chlorophyll(SPECIES.albacore, value));
});

test.each([
  { temperature: { low: 16, high: 16 } },
  { temperature: { low: 58, high: 62 } },
  { chlorophyll: { low: 0, high: 1 } },
])("%j is refused", (albacore) => {
  expect(myWaterSchema.safeParse({ albacore }).success).toBe(false);
});
