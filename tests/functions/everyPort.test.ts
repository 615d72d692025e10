import { bundledLegalAreas, crossesLand, PORTS } from "@core/chart";
import { approachesTo, forecastNear, officialCautions } from "@core/conditions";
import { currentStationOf, ebbBasis } from "@core/conditions/tides";
import { boundsAround } from "@core/geo";
import { regionAt, REGIONS } from "@core/geo/regions";
import { tripPlanSchema } from "@core/records";
import { defaultSpeciesId, resolveSpecies } from "@core/species";
import { DAY_MS, HOUR_MS } from "@core/time";
import { openRequest } from "@core/trips/planner";
import { loadWater, scoreSite, waterValueAt } from "@core/trips/planner/surroundings";
import { sampleConditions } from "@dev/conditions/sample";
import { PASS_AGES } from "@dev/ocean/landmarks";
import { sampleFeeds } from "@dev/ocean/sample";
import { alignedCells } from "@dev/ocean/sample/sheets";
import { marineReportAlong, marineReportFor } from "@functions/conditions";
import { neapsTides } from "@functions/conditions/feeds/harmonics";
import { packProduct } from "@functions/ingest/products";
import { describeNoPlan } from "@functions/trips/replies";
import { NOW, oceanOf } from "@tests/support/ocean";
import { BOAT, planOn } from "@tests/support/planning";
import { uncachedPlatform } from "@tests/support/uncached";

const portsIn = (region) => PORTS.filter((port) => regionAt(port) === region);
const AT_THE_CAPE = ["neah-bay-wa", "port-renfrew-bc"];
const isInSalishSea = (port) =>
  regionAt(port).id === "pnw" && port.waters !== "ocean" && !AT_THE_CAPE.includes(port.id);
const BEHIND_A_WIDE_SHELF = [
  "galveston-tx",
  "sabine-pass-tx",
  "steinhatchee-fl",
  "clearwater-fl",
  "madeira-beach-fl",
  "sarasota-fl",
  "fort-myers-beach-fl",
  "naples-fl",
  "st-simons-island-ga",
];
/** Whether the region's first fish, an offshore one, is beyond a usual run from a port. */
const lacksFirstFish = (port) => isInSalishSea(port) || BEHIND_A_WIDE_SHELF.includes(port.id);
const NO_ALERTS = {
  CA: "NWS alerts do not cover Canadian waters.",
  MX: "NWS alerts do not cover Mexican waters.",
};

const surface = "sst";
const FEEDS = [surface, "chlorophyll", "wind", "waves", "oceanModel", "depth"];
const allButNewest = (ages) =>
  ages.slice(0, -1).map((age) => ({ sourceTime: NOW - age * HOUR_MS }));
/** These count as stored, so that no time goes into making them. */
const OLDER_PASSES = {
  sst: allButNewest(PASS_AGES.sst),
  chlorophyll: allButNewest(PASS_AGES.color),
};
const DAY = { start: NOW, end: NOW + DAY_MS };
const services = sampleConditions(uncachedPlatform.clock, () => "quiet");

/** The sample ocean as far as a region's ports reach, since the rest is slow to make. */
async function sampleOcean(whole) {
  const entrances = portsIn(whole).map(({ entrance }) => entrance);
  const { south, west, north, east } = alignedCells(
    boundsAround(entrances, whole.species[0].runNm),
    1,
  ).bounds;
  const bounds = {
    south: Math.max(south, whole.bounds.south),
    west: Math.max(west, whole.bounds.west),
    north: Math.min(north, whole.bounds.north),
    east: Math.min(east, whole.bounds.east),
  };
  const region = { ...whole, bounds };
  const packed = [];
  for (const feed of sampleFeeds(NOW).filter(({ id }) => FEEDS.includes(id))) {
    let newest;
    for await (const product of feed.read({
      region,
      now: NOW,
      stored: OLDER_PASSES[feed.id] ?? [],
    }))
      newest = product;
    packed.push(...(await packProduct(newest, { regionId: region.id, held: oceanOf(), now: NOW })));
  }
  return oceanOf(...packed);
}

/** A few days of a port's real tides and currents. */
async function tidesOf(port) {
  const span = { start: NOW - DAY_MS, end: NOW + 3 * DAY_MS };
  const { source } = neapsTides;
  const table = { ...(await neapsTides.predict(port, span)), source, fetchedAt: NOW };
  const station = currentStationOf(port);
  if (!station) return table;
  const events = await neapsTides.predictCurrents(station.id, span);
  return { ...table, currents: { source, stationName: station.name, events } };
}

async function expectWater(ocean, port, species) {
  const points = approachesTo(port);
  const area = boundsAround(points);
  const water = await loadWater(ocean, { targets: [species], surface, area, now: NOW });
  const sites = points.map((point) => ({ water, species, point, time: NOW }));
  expect(
    sites.map((site) => [waterValueAt(site, surface), scoreSite(site, "none").score]),
  ).toContainEqual([expect.any(Number), expect.any(Number)]);
  const { hours } = await forecastNear(ocean, points, NOW, { span: { start: NOW, end: NOW } });
  expect(hours[0].windSpeed).toBeGreaterThan(0);
}

/** A plan for the region's first fish or, where the port has none, for the one offered in its place. */
async function planOff(ocean, port, speciesId, tides) {
  const planFor = (speciesIds) =>
    planOn(ocean, port.id, speciesIds, {
      now: NOW,
      surface,
      tides,
      boat: BOAT,
      marineReportAlong: (route) => marineReportAlong(uncachedPlatform, services, port, route),
    });
  const plan = await planFor([speciesId]);
  if (!lacksFirstFish(port)) return plan;
  const request = openRequest(port.id, [speciesId]);
  const { text, suggestions } = describeNoPlan(plan, request, bundledLegalAreas());
  expect(text).toMatch(new RegExp(`^No water within \\d+ nm of ${port.name} qualifies for`));
  return planFor(suggestions.at(-1).request.speciesIds);
}

describe("every port", () => {
  test("lies in a region", () => {
    expect(PORTS.filter((port) => !regionAt(port))).toEqual([]);
  });

  describe.each(REGIONS)("of $name", (region) => {
    const species = resolveSpecies(defaultSpeciesId(region), { region });
    let ocean;
    beforeAll(async () => (ocean = await sampleOcean(region)));

    test.each(portsIn(region))(
      "gets a temperature, wind, tides, a score and a plan, or the reason: $id",
      async (port) => {
        await expectWater(ocean, port, species);

        const tides = await tidesOf(port);
        expect(ebbBasis({ ...tides, currents: undefined }, DAY)).toBe("heights");
        expect(ebbBasis(tides, DAY)).toBe(currentStationOf(port) ? "currents" : "heights");

        const report = await marineReportFor(uncachedPlatform, services, port, {});
        const official = officialCautions(report, { span: DAY, now: NOW, zone: port.timeZone });
        expect(official.map(({ lead }) => lead)).toEqual([NO_ALERTS[port.country] ?? []].flat());

        const plan = await planOff(ocean, port, species.id, tides);
        expect(plan.cause).toBeUndefined();
        const { route, cautions } = tripPlanSchema.parse(plan);
        expect([route[0], route.at(-1)]).toEqual([port.entrance, port.entrance]);
        expect(route.slice(1).filter((to, leg) => crossesLand(route[leg], to))).toEqual([]);
        expect(JSON.stringify(cautions)).not.toMatch(/unavailable|undefined|NaN/);
        if (!port.hasBar) expect(JSON.stringify(cautions)).not.toMatch(/\b(ebb|bar)\b/);
      },
    );
  });
});
