import { bundledLegalAreas, countryAt } from "@core/chart";
import { solunarPhaseAt } from "@core/conditions/almanac";
import { distanceNm } from "@core/geo";
import { openSampler } from "@core/ocean/sampling";
import { canBecome, tripStatusSchema } from "@core/records";
import { scorePoint, scoringFields } from "@core/scoring/fishScore";
import { SPECIES } from "@core/species";
import { HOUR_MS } from "@core/time";
import { currentTripAt, describeTurn, findSameDayTrips, tripUnderWayAt } from "@core/trips/planner";
import { legalWith, line, polygon, ringAround } from "@tests/support/legalAreas";
import { quietReport } from "@tests/support/marine";
import { frameOf, NOW, oceanOf } from "@tests/support/ocean";
import { BOAT, expectSoundPlan, planOn } from "@tests/support/planning";

const { closedAreaAt } = bundledLegalAreas();
const bounds = { south: 44, west: -126.5, north: 49, east: -123.5 };
const BREAK_LON = -125;
const SWIFTSURE = { lat: 48.54, lon: -124.985 };

const fine = (layerId, value) => frameOf(layerId, [value], { bounds });
const forecast = (layerId, ...bands) =>
  frameOf(layerId, bands, {
    bounds,
    step: 0.25,
    times: Array.from({ length: 26 }, (_, step) => NOW + (step - 1) * 3 * HOUR_MS),
  });

/** A cool green shelf, and warm blue water beyond a break along its edge. */
const LAYERS = {
  sst: fine("sst", ({ lon }) => (lon < BREAK_LON ? 16 : 11.2)),
  breakDistance: fine("breakDistance", ({ lon }) => Math.min(10, Math.abs(lon - BREAK_LON) * 76)),
  chlorophyll: fine("chlorophyll", ({ lon }) => (lon < BREAK_LON ? 0.25 : 3)),
  depth: fine("depth", ({ lon }) => (lon < BREAK_LON ? 1200 : 90)),
  currents: forecast("currents", 0.2, 0),
  wind: forecast("wind", 8, 0, 11),
  waves: forecast("waves", 1.2, 11, 290),
};
const oceanWith = (changes = {}) =>
  oceanOf(...Object.values({ ...LAYERS, ...changes }).filter(Boolean));

const plan = (speciesIds, { port = "westport-wa", layers, request, ...context }: any = {}) =>
  planOn(oceanWith(layers), port, speciesIds, {
    now: NOW,
    marineReportAlong: async () => quietReport(NOW),
    request: { departure: NOW, ...request },
    ...context,
  });
const leadsOf = ({ cautions }) => cautions.map(({ lead }) => lead);
const wordsOf = ({ stops }) => stops.map(({ label, reason }) => `${label} ${reason}`).join();

describe("stops", () => {
  test("for albacore lie along the warm side of the break, worked from one end to the other", async () => {
    const trip = await plan(["albacore"]);
    expectSoundPlan(trip);
    expect(trip.stops).toHaveLength(5);
    for (const { lon } of trip.stops) expect(lon).toBeCloseTo(BREAK_LON - 0.05, 1);
    const northward = trip.stops.slice(1).map(({ lat }, index) => lat > trip.stops[index].lat);
    expect(new Set(northward).size).toBe(1);
    expect(trip.destinationName).toBe("Grays Canyon");
    expect(wordsOf(trip)).toMatch(/Warm side of the break.*Color edge/);
  });

  test("are the same for a free user, whose reasons come from free layers alone", async () => {
    for (const species of ["albacore", "chinook", "halibut"]) {
      const layers = {
        seabed: forecast("seabedTemperature", 7),
        at30: forecast("temperature30", 10),
      };
      const pro = await plan([species], { layers });
      const free = await plan([species], { layers, isPro: false });
      expect(free.route).toEqual(pro.route);
      expect(free.stops.map(({ score }) => score)).toEqual(pro.stops.map(({ score }) => score));
      expect(free.cautions).toEqual(pro.cautions);
      const premium =
        species === "albacore" ? /break|color|current/i : /color|current|temperature/i;
      expect(wordsOf(pro)).toMatch(premium);
      expect(wordsOf(free)).not.toMatch(premium);
    }
  });

  test("carry the FishScore of their hour of arrival", async () => {
    const layers = { currents: forecast("currents", (_, time) => (time - NOW) / HOUR_MS / 8, 0) };
    const { stops } = await plan(["halibut"], { layers });
    const species = SPECIES.halibut;
    const sampler = await openSampler(oceanWith(layers), {
      fields: scoringFields(species, "sst"),
      area: bounds,
      span: { start: NOW, end: NOW + 24 * HOUR_MS },
      now: NOW,
    });
    for (const point of stops) {
      const { arrival: time } = point;
      const query = { species, point, time, solunarPhase: solunarPhaseAt(point, time) };
      expect(point.score).toBe(scorePoint(sampler, { ...query, surface: "sst" }).lowScore);
    }
    expect(stops.at(-1).score).toBeLessThan(stops[0].score);
  });

  test("avoid water whose data ends before the boat would get there", async () => {
    const east = ({ lon }, time) => (lon > -124.5 && time > NOW + 3 * HOUR_MS ? NaN : 0.2);
    const trip = await plan(["halibut"], { layers: { currents: forecast("currents", east, 0) } });
    expectSoundPlan(trip);
    for (const { lon } of trip.stops) expect(lon).toBeLessThan(-124.5);
  });

  test("are fewer on a short day", async () => {
    const trip = await plan(["albacore"], { request: { departure: NOW + 6 * HOUR_MS } });
    expect(trip.stops).toHaveLength(3);
  });

  test("keep out from under cloud, although thin data scores high there", async () => {
    const cloudy = (value) => (point) => (point.lat > 46.6 ? NaN : value(point));
    const sst = fine(
      "sst",
      cloudy(({ lon }) => (lon < BREAK_LON ? 13.5 : 11)),
    );
    const trip = await plan(["albacore"], { layers: { sst } });
    for (const { lat } of trip.stops) expect(lat).toBeLessThan(46.61);
  });

  test("begin with the very spot that was named", async () => {
    const place = { lat: 46.7, lon: -124.6, name: "Dad's hole" };
    const trip = await plan(["coho"], { request: { place } });
    expect(trip.stops).toContainEqual(expect.objectContaining({ lat: 46.7, lon: -124.6 }));
    for (const stop of trip.stops) expect(distanceNm(stop, place)).toBeLessThan(4.1);
    expect(trip.destinationName).toBe("Dad's hole");
  });

  test("keep out of an area that is closed for any species of the trip, and only then", async () => {
    const place = { lat: 44.55, lon: -124.39, name: null };
    expect(closedAreaAt(place, "halibut").name).toBe("Stonewall Bank YRCA");
    const layers = { seabed: forecast("seabedTemperature", 7) };
    const at = (speciesIds) => plan(speciesIds, { port: "newport-or", layers, request: { place } });
    expectSoundPlan(await at(["lingcod"]));
    expectSoundPlan(await at(["coho", "lingcod"]));
    expect((await at(["coho"])).stops.some((stop) => closedAreaAt(stop, "halibut"))).toBe(true);
  });

  test.each(["SMR", "SMCA"])("keep out of a published %s", async (type) => {
    const ring = ringAround({ south: 46, west: -124.6, north: 48, east: -123 });
    const legal = legalWith(polygon({ name: "Test", type }, ring));
    const trip = await plan(["coho"], { legal });
    expectSoundPlan(trip);
    for (const { lon } of trip.stops) expect(lon).toBeLessThan(-124.609);
  });

  test.each([
    ["inside", -124.25, 1],
    ["outside", -124.6, -1],
  ])("keep %s a fathom line", async (side, lineLon, sign) => {
    const legal = legalWith(
      line(
        { name: "Test", fathoms: 60 },
        [48, 46].map((lat) => [lineLon, lat]),
      ),
    );
    const lineLimit = { fathoms: 60, side };
    const trip = await plan(["coho"], { legal, request: { lineLimit } });
    expectSoundPlan(trip);
    expect(trip.lineLimit).toEqual(lineLimit);
    for (const { lon } of trip.stops) expect(sign * (lon - lineLon)).toBeGreaterThan(0.009);
  });

  test("are on the Canadian side only when asked for", async () => {
    const depth = fine("depth", (point) => (countryAt(point) === "CA" ? 100 : 38));
    const from = (request) =>
      plan(["halibut"], { port: "neah-bay-wa", layers: { depth }, request });
    expectSoundPlan(await from({}));
    for (const request of [
      { mayCrossBorder: true },
      { place: { ...SWIFTSURE, name: "Swiftsure" } },
    ]) {
      const trip = await from(request);
      expect(trip.stops.map(countryAt)).toContain("CA");
      expect(leadsOf(trip)).toContain("This trip fishes Canadian waters.");
      expect(leadsOf(trip)).toContain("Blueseam knows no closed areas for Canadian waters.");
    }
  });

  test("cover several species, and name the one that has no water", async () => {
    const trip = await plan(["halibut", "albacore", "dorado"]);
    expectSoundPlan(trip);
    const fished = trip.stops.map(({ speciesId }) => speciesId);
    expect(new Set(fished)).toEqual(new Set(["albacore", "halibut"]));
    expect(leadsOf(trip)).toContain("No water qualifies for dorado");
  });

  test.each([
    ["no water", ["dorado"], {}],
    ["no water", ["albacore"], { layers: { depth: fine("depth", 150) } }],
    ["no water", ["albacore"], { request: { range: { fromNm: 0, toNm: 20 } } }],
    ["no data", ["albacore"], { layers: { sst: null } }],
    ["no data", ["halibut"], { layers: { currents: null } }],
    ["no data", ["dorado"], { port: "san-diego-ca" }],
  ])("are not made up where there is %s (case %#)", async (cause, speciesIds, options) => {
    expect(await plan(speciesIds, options)).toEqual({ cause, searchedNm: expect.any(Number) });
  });

  test.each([
    ["westport-wa", { name: "Hein Bank", lat: 48.35, lon: -123.04 }],
    ["bamfield-bc", { name: null, lat: 50.007, lon: -125.247 }],
  ])("out of reach by water from %s are blamed on the distance", async (port, place) => {
    expect((await plan(["halibut"], { port, request: { place } })).cause).toBe("no route");
  });
});

describe("cautions", () => {
  test("start with the Weather Service's warnings and the Coast Guard's restriction", async () => {
    const report = quietReport(NOW, {
      active: [{ event: "Gale Warning", start: NOW, end: null }],
      bar: { status: "restricted", restrictions: "Recreational vessels under 30 ft" },
    });
    const trip = await plan(["coho"], {
      boat: BOAT,
      layers: { wind: forecast("wind", 25, 0, 33) },
      marineReportAlong: async () => report,
      request: { departure: NOW - 2 * HOUR_MS },
    });
    expect(leadsOf(trip)).toEqual([
      "NWS Gale Warning",
      "Grays Harbor bar restricted.",
      "Bar restrictions go by length.",
      "Wind forecast reaches advisory limits",
      "The forecast passes your boat’s limits",
      "Tides: data unavailable.",
      "You cross the bar in the dark.",
      "You cross the bar inbound in the dark.",
    ]);
    expect(describeTurn(trip)).toEqual({
      lead: "This departure leaves no time to fish:",
      text: "wind or seas pass the boat’s limits at 04:00. The forecast shows no better departure.",
    });
  });

  test("count a missing forecast and a failed alert feed", async () => {
    const trip = await plan(["albacore"], {
      layers: { wind: null, waves: null },
      marineReportAlong: async () => ({ ...quietReport(NOW), alerts: { status: "unavailable" } }),
    });
    expect(leadsOf(trip).slice(0, 2)).toEqual([
      "NWS alerts: data unavailable.",
      "Wind and wave forecast: data unavailable.",
    ]);
  });

  test.each([
    ["the first 25 miles, as in the Strait", -124.8, true],
    ["only the cell at the shore", -124.3, false],
  ])("weigh a route with no waves for %s", async (_, edge, isNamed) => {
    const waves = forecast("waves", ({ lon }) => (lon < edge ? 1.2 : NaN), 11, 290);
    const leads = leadsOf(await plan(["albacore"], { layers: { waves } }));
    expect(leads.includes("Forecast for part of the route: data unavailable.")).toBe(isNamed);
  });

  test("heed weather on the way, where the stops have none", async () => {
    const blow = ({ lon }, time) => (lon > -124.5 && time >= NOW + 9 * HOUR_MS ? 22 : 4);
    const trip = await plan(["albacore"], {
      boat: BOAT,
      layers: { wind: forecast("wind", blow, 0, 0) },
    });
    expect(trip.turnForHome).toMatchObject({ limit: "weather", limitTime: NOW + 9 * HOUR_MS });
  });

  test("name the dark and the next day for a boat that leaves in the evening", async () => {
    const trip = await plan(["albacore"], { request: { departure: NOW + 16 * HOUR_MS } });
    expect(leadsOf(trip)).toEqual(
      expect.arrayContaining(["You cross the bar in the dark.", "This trip runs past midnight."]),
    );
    expect(describeTurn(trip).lead).toMatch(/^Turn for home by Sun 17:\d\d/);
  });

  test("label scores that rest on the cloud-free estimate", async () => {
    const layers = { sst: fine("sstAnalysis", 16) };
    const trip = await plan(["albacore"], { layers, surface: "sstAnalysis" });
    expect(leadsOf(trip)).toContain("Scores use the cloud-free estimate");
  });
});

describe("a trip", () => {
  let trip;
  beforeAll(async () => {
    trip = { ...(await plan(["albacore"])), status: "charted", createdAt: NOW - 12 * HOUR_MS };
  });

  test("moves only along the states that it has", () => {
    const { options } = tripStatusSchema;
    const moves = options.flatMap((from) =>
      options.filter((to) => to !== from && canBecome(from, to)).map((to) => `${from} ${to}`),
    );
    expect(moves).toEqual(["proposed charted", "proposed discarded", "charted completed"]);
  });

  test("is current from when it is charted, and under way on its day", () => {
    const states = (hours, trips = [trip]) =>
      [currentTripAt, tripUnderWayAt].map((find) => find(trips, NOW + hours * HOUR_MS) === trip);
    expect([-10, -1, 15, 30].map((hours) => states(hours))).toEqual([
      [true, false],
      [true, true],
      [true, true],
      [false, false],
    ]);
    const tomorrow = { ...trip, departure: NOW + 24 * HOUR_MS, createdAt: NOW };
    expect(states(1, [tomorrow, trip])).toEqual([true, true]);
    for (const status of ["proposed", "discarded", "completed"])
      expect(currentTripAt([{ ...trip, status }], NOW)).toBeNull();
  });

  const daysLater = (days, parts = {}) => ({
    ...trip,
    id: `in ${days} days`,
    departure: trip.departure + days * 24 * HOUR_MS,
    runHome: { end: trip.runHome.end + days * 24 * HOUR_MS },
    ...parts,
  });

  test("for tomorrow is current, though a later one was charted after it", () => {
    expect(currentTripAt([daysLater(1), daysLater(3, { createdAt: NOW })], NOW).id).toBe(
      "in 1 days",
    );
  });

  test("shares its day with charted trips that fish the same daylight", () => {
    const others = [
      daysLater(-0.3),
      daysLater(0.25),
      daysLater(0.7),
      daysLater(1),
      daysLater(0, { status: "completed" }),
    ];
    const found = findSameDayTrips(trip, [trip, ...others], NOW - 10 * HOUR_MS);
    expect(found.map(({ id }) => id)).toEqual(["in -0.3 days", "in 0.25 days"]);
  });
});
