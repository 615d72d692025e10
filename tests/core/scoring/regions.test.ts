import { portById } from "@core/chart";
import { DEFAULT_UNITS } from "@core/format/units";
import { boundsAround, boundsOverlap } from "@core/geo";
import { nearestRegion, REGIONS } from "@core/geo/regions";
import { createTileOpener } from "@core/ocean/tiles";
import { readScoreTile, squareAt, squareName } from "@core/offline";
import { heatmapRenderer, rasterView } from "@core/render/raster";
import { scoreByRegion } from "@core/render/raster/regionScores";
import { SCORE_KINDS } from "@core/render/raster/scoreView";
import { describeBand, scoreOutlook } from "@core/scoring/fishScore";
import {
  defaultSpeciesId,
  isInRange,
  myWaterSchema,
  resolveSpecies,
  SPECIES,
  SPECIES_IDS,
  speciesIdsOf,
  stockIdOf,
} from "@core/species";
import { DAY_MS } from "@core/time";
import { portRegion, tripTitle } from "@core/trips/planner";
import { zipScoreTiles } from "@functions/scoring/scoreTiles";
import { codesOf, scopeOf } from "@tests/support/images";
import { frameOf, NOW, oceanOf } from "@tests/support/ocean";
import { planOn } from "@tests/support/planning";
import { unzipSync } from "fflate";

const OFF_WESTPORT = { lat: 46.8, lon: -125.2 };
const OFF_MONTAUK = { lat: 40.6, lon: -71.7 };
const OFF_KONA = { lat: 19.6, lon: -156.2 };

/** Water that is the same for 60 nm around, with no chlorophyll or current. */
function waterAt(point, celsius, depthM = 180) {
  const where = { bounds: boundsAround([point], 60), step: 0.1, regionId: nearestRegion(point).id };
  const values = { sst: celsius, breakDistance: 1, depth: depthM };
  const seabed = frameOf("seabedTemperature", [celsius], { ...where, times: [NOW, NOW + DAY_MS] });
  return oceanOf(
    seabed,
    ...Object.entries(values).map(([id, value]) => frameOf(id, [value], where)),
  );
}

async function onSheet(ocean, query) {
  return (await scoreOutlook(ocean, query, NOW)).scores.find(({ time }) => time === NOW);
}

async function inTile(ocean, query) {
  const square = squareAt(query.point);
  const zip = await zipScoreTiles(ocean, { ...query, squares: [square] }, NOW);
  return readScoreTile(createTileOpener(1e7)("tile", unzipSync(zip)[squareName(square)]), query)[0];
}

async function onHeatmap(ocean, query) {
  const renderer = heatmapRenderer(query, ["#000", "#fff"]);
  const viewport = { bounds: boundsAround([query.point], 0.1), width: 4, height: 4 };
  const scope = scopeOf(ocean, { viewport });
  return (await codesOf(scope, renderer))[5];
}

const queryOf = (speciesId, point, myWater?) => ({
  speciesId,
  point,
  myWater,
  surface: "sst",
  time: NOW,
});

test.each([
  ["albacore", OFF_WESTPORT, 23, "Too warm for albacore"],
  ["albacore", OFF_MONTAUK, 23, null],
  ["albacore", OFF_MONTAUK, 15, "Too cold for longfin"],
  ["yellowfin", OFF_MONTAUK, 21, null],
  ["yellowfin", OFF_KONA, 21, "Too cold for ahi"],
  ["cod", OFF_MONTAUK, 6, null],
  ["blackSeaBass", OFF_MONTAUK, 12, "Too deep for black sea bass"],
])(
  "the Point sheet, a score tile and the heatmap agree on %s at %j in %d °C",
  async (id, point, celsius, doubt) => {
    const [ocean, query] = [waterAt(point, celsius), queryOf(id, point)];
    const { lowScore, ...verdict } = await onSheet(ocean, query);
    expect(verdict.doubt).toBe(doubt);
    expect(await inTile(ocean, query)).toMatchObject({ lowScore, doubt });
    expect(await onHeatmap(ocean, query)).toBe(
      lowScore + SCORE_KINDS[doubt ? "doubtful" : "trusted"],
    );
  },
);

test.each([
  ["halibut", OFF_MONTAUK, "Halibut is not scored in this region"],
  ["coho", OFF_MONTAUK, "Coho is not scored in this region"],
  ["redSnapper", OFF_MONTAUK, "Red snapper is not scored in this region"],
  ["cod", OFF_WESTPORT, "Cod is not scored in this region"],
])("%s at %j is a named gap, however well the water would suit it", async (id, point, doubt) => {
  const [ocean, query] = [waterAt(point, 12, 60), queryOf(id, point)];
  const gap = { score: null, lowScore: null, doubt };
  expect(await onSheet(ocean, query)).toMatchObject(gap);
  expect(await inTile(ocean, query)).toMatchObject(gap);
  expect(await onHeatmap(ocean, query)).toBe(0);
});

test("a heatmap across the continent scores each coast as its own", () => {
  const view = rasterView({
    bounds: { south: 41, west: -130, north: 43, east: -66 },
    width: 32,
    height: 2,
  });
  const ends = (id, codeOf) => {
    const codes = scoreByRegion(view, id, (region) => new Uint16Array(64).fill(codeOf(region)));
    return [codes[0], codes[63]];
  };
  expect(ends("albacore", (region) => resolveSpecies("albacore", { region }).prefTempMinC)).toEqual(
    [14, 18],
  );
  expect(ends("cod", (region) => isInRange("cod", region))).toEqual([0, 1]);
});

test("My water counts in the ocean that it was set for", async () => {
  const temperature = { low: 5, high: 8 };
  const doubts = (myWater) =>
    Promise.all(
      [OFF_WESTPORT, OFF_MONTAUK].map(
        async (point) =>
          (await onSheet(waterAt(point, 18), queryOf("albacore", point, myWater))).doubt,
      ),
    );
  expect(await doubts({ albacore: { temperature } })).toEqual(["Too warm for albacore", null]);
  expect(await doubts({ albacoreAtlantic: { temperature } })).toEqual([
    null,
    "Too warm for longfin",
  ]);
  const stocks = REGIONS.flatMap((region) => SPECIES_IDS.map((id) => [stockIdOf(id, region), {}]));
  expect(myWaterSchema.safeParse(Object.fromEntries(stocks)).success).toBe(true);
});

test("a plan goes by its port's band and name", async () => {
  const request = { range: { fromNm: 0, toNm: 20 } };
  const planFrom = (portId) =>
    planOn(waterAt(portById(portId).entrance, 23, 1000), portId, ["albacore"], {
      now: NOW,
      request,
    });
  expect(tripTitle(await planFrom("montauk-ny"))).toBe("Longfin from Montauk");
  expect(await planFrom("westport-wa")).toMatchObject({ cause: "no water" });
});

test.each([
  ["albacore", 14.5, 18],
  ["coho", 11, 14.5],
  ["chinook", 9, 12],
  ["halibut", 3, 8],
  ["lingcod", 6, 12],
  ["rockfish", 7, 13],
  ["shelfRockfish", 6, 10],
  ["bluefin", 15.5, 21],
  ["yellowfin", 21, 29],
  ["yellowtail", 17, 22],
  ["dorado", 19, 30],
] as const)(
  "the Northwest scores %s, which earlier versions stored, at %d–%d °C",
  (id, low, high) => {
    expect(resolveSpecies(id, { region: portRegion("westport-wa") })).toMatchObject({
      ...SPECIES[id],
      prefTempMinC: low,
      prefTempMaxC: high,
    });
  },
);

test.each([
  ["westport-wa", "Albacore", "58.1–64.4 °F"],
  ["venice-la", "Yellowfin", "66.2–86.0 °F"],
  ["hatteras-nc", "Dolphin", "66.2–86.0 °F"],
  ["sitka-ak", "Halibut", "37.4–46.4 °F in 22–150 fm"],
])("the default fish at %s is %s, in %s", (portId, name, band) => {
  const region = portRegion(portId);
  const species = resolveSpecies(defaultSpeciesId(region), { region });
  expect([species.name, describeBand(species, DEFAULT_UNITS)]).toEqual([name, band]);
});

test("a bottom is called fitted only where the surveys reach", () => {
  const basisAt = (portId) => resolveSpecies("halibut", { region: portRegion(portId) }).basis;
  expect(["westport-wa", "sitka-ak"].map(basisAt)).toEqual(["surveyed", "unsurveyed"]);
});

test("every species is listed somewhere, and only in its own basins", () => {
  expect(new Set(REGIONS.flatMap(speciesIdsOf))).toEqual(new Set(SPECIES_IDS));
  for (const region of REGIONS)
    for (const id of speciesIdsOf(region)) expect(SPECIES[id].basins).toContain(region.basin);
});

test("regions within a run of each other share a basin, and those that share a score tile a range", () => {
  const grown = ({ south, west, north, east }) => ({
    south: south - 4,
    west: west - 4,
    north: north + 4,
    east: east + 4,
  });
  const scoredIn = (region) => SPECIES_IDS.filter((id) => isInRange(id, region));
  for (const one of REGIONS) {
    for (const other of REGIONS.filter(({ bounds }) => boundsOverlap(bounds, grown(one.bounds)))) {
      expect(other.basin).toBe(one.basin);
      const sharesTile = Object.values(one.bounds).some(
        (edge) => !Number.isInteger(edge) && Object.values(other.bounds).includes(edge),
      );
      if (sharesTile) expect(scoredIn(other)).toEqual(scoredIn(one));
    }
  }
});
