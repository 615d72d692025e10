import { bundledLegalAreas, crossesLand, portById } from "@core/chart";
import { DEFAULT_UNITS } from "@core/format/units";
import { boundsAround, boundsContain, distanceNm, travel } from "@core/geo";
import { openSampler } from "@core/ocean/sampling";
import { ASSUMED_HANDLING } from "@core/records/boat";
import { SPECIES } from "@core/species";
import { HOUR_MS, MINUTE_MS, PACIFIC_ZONE } from "@core/time";
import { applyFix, createTurnFrom, openAreaForecast, openHarbor } from "@core/trips/returnClock";
import {
  compareWithHere,
  describeMove,
  findBestWater,
  findWhereNext,
  formatRating,
  isTooWideToSearch,
  spotScope,
  spotTitle,
  typicalWater,
} from "@core/trips/spots";
import { frameOf, NOW, oceanOf } from "@tests/support/ocean";
import { planOn, tidesWithHighAt } from "@tests/support/planning";

const bounds = { south: 44, west: -126.2, north: 49, east: -123.8 };
const BOAT = { lat: 46.7, lon: -125 };
const STONEWALL = { lat: 44.55, lon: -124.4 };
const legal = bundledLegalAreas();

const fine = (layerId, value) => frameOf(layerId, [value], { bounds });
const forecast = (layerId, ...bands) =>
  frameOf(layerId, bands, { bounds, step: 0.25, times: [NOW - HOUR_MS, NOW + 72 * HOUR_MS] });

/** Even albacore water, with a break eight miles west of the boat. */
const LAYERS = {
  sst: fine("sst", ({ lon }) => (lon < -125.2 ? 16.5 : 15)),
  breakDistance: fine("breakDistance", ({ lon }) => Math.min(10, Math.abs(lon + 125.2) * 76)),
  chlorophyll: fine("chlorophyll", 0.25),
  depth: fine("depth", 1200),
  currents: forecast("currents", 0.2, 0),
  seabed: forecast("seabedTemperature", 7),
  salinity: forecast("salinity", 32),
  wind: forecast("wind", 8, 0, 11),
  waves: forecast("waves", 1.2, 11, 290),
};
const oceanWith = (layers = {}) =>
  oceanOf(...Object.values({ ...LAYERS, ...layers }).filter(Boolean));

async function requestFor(speciesId, { layers, like, now = NOW, ...rest }: any = {}) {
  const ranking = { species: SPECIES[speciesId], like };
  const { fields } = spotScope(ranking, "sst", bounds);
  const sampler = await openSampler(oceanWith(layers), {
    fields,
    area: bounds,
    span: { start: now, end: now },
    now,
  });
  return {
    ...ranking,
    water: { sampler, surface: "sst" },
    time: now,
    rules: { legal, speciesIds: [speciesId], countries: ["US"] },
    beforeStep: async () => {},
    ...rest,
  };
}

async function whereNext(
  speciesId,
  { boat = BOAT, portId = "westport-wa", fished = [], ...options }: any = {},
) {
  const request = await requestFor(speciesId, options);
  const now = request.time;
  const port = portById(portId);
  const skipper = { ...ASSUMED_HANDLING, likelyPorts: [port] };
  const turnFrom = createTurnFrom({
    voyage: applyFix({ voyage: null, lastCall: null }, { ...boat, time: now }, skipper).voyage,
    harbor: openHarbor(port, tidesWithHighAt(NOW + 15 * HOUR_MS) as any, now),
    forecast: await openAreaForecast(oceanWith(), bounds, now),
    handling: ASSUMED_HANDLING,
    fuel: null,
    now,
  });
  return { ...(await findWhereNext({ boat, fished, turnFrom }, request)), turnFrom };
}

function expectDistinct(spots, apartNm) {
  expect(new Set(spots.map(({ label }) => label)).size).toBe(3);
  spots.forEach((spot, at) =>
    expect(distanceNm(spot, spots.at(at - 1))).toBeGreaterThan(0.99 * apartNm),
  );
}

describe("Where next", () => {
  const ranking = { species: SPECIES.albacore };

  test("gives three distinct places on the nearest stretch of better water", async () => {
    const found = await whereNext("albacore");
    expectDistinct(found.spots, 4);
    for (const spot of found.spots) {
      expect(spot.lon).toBeCloseTo(-125.21, 1);
      expect(distanceNm(BOAT, spot)).toBeLessThan(11);
      expect(spot.low).toBeGreaterThan(found.here.low + 10);
    }
    expect(spotTitle(found.spots[0], SPECIES.albacore, DEFAULT_UNITS)).toBe(
      "Warm side of the break, 61.7°",
    );
    expect(compareWithHere(found, ranking)).toBe(`Here rates ${found.here.low}.`);
  });

  test("leaves out where the boat is and has caught, and says when no move is better", async () => {
    const fished = [travel(BOAT, 0, 3), travel(BOAT, 180, 3)];
    const layers = { sst: fine("sst", 16), breakDistance: fine("breakDistance", 10) };
    const found = await whereNext("albacore", { fished, layers });
    expectDistinct(found.spots, 4);
    for (const spot of found.spots)
      for (const place of [BOAT, ...fished]) expect(distanceNm(place, spot)).toBeGreaterThan(2.45);
    expect(compareWithHere(found, ranking)).toMatch(/None is clearly better/);
  });

  test("does not take a gap in the data for good water", async () => {
    const breakDistance = fine("breakDistance", ({ lat }) => (lat > 46.6 ? NaN : 6));
    const { spots, here } = await whereNext("albacore", { layers: { breakDistance } });
    expect(spots.map(({ hasGaps }) => hasGaps)).toEqual([false, false, false]);
    expect(formatRating(here, ranking)).toMatch(/^≥\d\d$/);
  });

  test("draws in toward home as the day runs out, and at last offers nothing", async () => {
    const turnHere = (await whereNext("albacore")).turnFrom(BOAT).time;
    const { spots, turnFrom } = await whereNext("albacore", { now: turnHere - 35 * MINUTE_MS });
    expect(spots).toHaveLength(3);
    for (const spot of spots) {
      expect(spot.lon).toBeGreaterThan(-125.1);
      expect(turnFrom(spot).time - turnFrom(spot).arrival).toBeGreaterThanOrEqual(20 * MINUTE_MS);
    }
    expect(await whereNext("albacore", { now: turnHere })).toMatchObject({
      spots: [],
      cause: "off limits",
    });
  });

  test("keeps to the home side of the border, and to straight runs", async () => {
    const boat = { lat: 48.44, lon: -124.6 };
    // The best water is in Canada, and behind Cape Flattery.
    const sst = fine("sst", ({ lat }) => (lat > 48.5 || lat < 48.33 ? 12 : 9.5));
    const layers = { sst, chlorophyll: fine("chlorophyll", 3), depth: fine("depth", 90) };
    const { spots } = await whereNext("coho", { boat, portId: "neah-bay-wa", layers });
    expect(spots.map((spot) => [legal.countryAt(spot), crossesLand(boat, spot)])).toEqual(
      Array(3).fill(["US", false]),
    );
  });

  test("by likeness finds the water of most of the day's fish", async () => {
    const water = { sst: 15, chl: 0.25, clarity: null, salinity: 32, depth: 1200 };
    const like = typicalWater([water, { ...water, chl: null }, { ...water, sst: 19 }]);
    const { spots } = await whereNext("albacore", { like, boat: { ...BOAT, lon: -125.4 } });
    expect(spots.map(({ temperatureC }) => temperatureC)).toEqual(
      Array(3).fill(expect.closeTo(15, 1)),
    );
    expect(formatRating(spots[0], { ...ranking, like })).toMatch(/^(99|100)%$/);
    expect(typicalWater([{ ...water, sst: null, chl: null }])).toBeNull();
  });

  test.each([
    ["no data", { sst: null }],
    ["no water", { sst: fine("sst", 9) }],
  ])("says when there is %s", async (cause, layers) => {
    expect(await whereNext("albacore", { layers })).toMatchObject({ spots: [], cause });
  });

  test("stops at the next step once it is canceled", async () => {
    let steps = 0;
    const beforeStep = async () => {
      if (++steps === 5) throw new Error("Canceled");
    };
    await expect(whereNext("albacore", { beforeStep })).rejects.toThrow("Canceled");
  });

  test.each([
    [-25, "Turn by 11:35, 25 min sooner"],
    [0, "Turn by 12:00, as now"],
    [10, "Turn by 12:10, 10 min later"],
  ])("words a turn that moves by %d minutes", (minutes, line) => {
    const noon = NOW + 6 * HOUR_MS;
    const time = noon + minutes * MINUTE_MS;
    const there: any = { time, arrival: time - 95 * MINUTE_MS };
    expect(describeMove(there, noon, PACIFIC_ZONE)).toBe(`${line} · 95 min to fish`);
  });
});

describe("Best water", () => {
  const view = boundsAround([STONEWALL], 10);
  /** A bank that is best at its middle, which is closed. */
  const bank = {
    depth: fine("depth", (point) => 90 + 2 * distanceNm(point, STONEWALL)),
    seabed: frameOf("seabedTemperature", [(point) => 8 + 0.3 * distanceNm(point, STONEWALL)], {
      bounds: boundsAround([STONEWALL], 15),
      times: [NOW - HOUR_MS, NOW + HOUR_MS],
    }),
  };

  test("lists three distinct spots in view, best first, and none in a closed area", async () => {
    const request = await requestFor("halibut", { layers: bank });
    const isClosed = (spot) => legal.rulesOutStop(spot, ["halibut"], 0.3);
    const { spots } = await findBestWater(view, request);
    expectDistinct(spots, 3);
    expect(spots.filter((spot) => isClosed(spot) || !boundsContain(view, spot))).toEqual([]);
    expect(spots).toEqual([...spots].sort((a, b) => b.low - a.low));

    const inside = await findBestWater(boundsAround([STONEWALL], 0.3), request);
    expect(inside).toEqual({ spots: [], cause: "off limits" });
  });

  test("keeps to the caller's limit", async () => {
    const request = await requestFor("albacore");
    const isWithinLimits = ({ lon }) => lon > -125.1;
    const { spots } = await findBestWater(boundsAround([BOAT], 15), {
      ...request,
      rules: { ...request.rules, isWithinLimits },
    });
    expect(spots.map(isWithinLimits)).toEqual([true, true, true]);
  });

  test("finds a break that is narrower than the steps of a wide view", async () => {
    const wide = boundsAround([BOAT], 110);
    const { spots } = await findBestWater(wide, await requestFor("albacore"));
    for (const { lon } of spots) expect(Math.abs(lon + 125.2)).toBeLessThan(0.035);
    expect([wide, boundsAround([BOAT], 130)].map(isTooWideToSearch)).toEqual([false, true]);
  });

  test("by likeness prefers measured water to a perfect match on fewer values", async () => {
    const like = { sst: 16, chl: 0.25, clarity: null, salinity: 32, depth: 1200 };
    const layers = { sst: fine("sst", ({ lat }) => (lat > BOAT.lat ? NaN : 15)) };
    const request = await requestFor("albacore", { like, layers });
    const { spots } = await findBestWater(boundsAround([BOAT], 15), request);
    expect(spots).toMatchObject(Array(3).fill({ low: 83, hasGaps: false }));
  });
});

test.each([
  ["a flat bottom", 90],
  ["an even slope", ({ lon }) => 20 + 400 * (-124.2 - lon)],
])("a trip's stops each have their own label and reason, on %s", async (_, depth) => {
  const ocean = oceanWith({ depth: fine("depth", depth) });
  const { stops } = await planOn(ocean, "westport-wa", ["halibut"], {
    now: NOW,
    request: { departure: NOW },
  });
  for (const part of ["label", "reason"])
    expect(new Set(stops.map((stop) => stop[part])).size).toBe(stops.length);
});

test("a trip to a named bank takes its fair water, where little of it is good", async () => {
  const ocean = oceanWith({ depth: fine("depth", 90) });
  const request = { departure: NOW, place: { ...STONEWALL, name: null } };
  const { stops } = await planOn(ocean, "newport-or", ["halibut"], { now: NOW, request });
  expect(stops.length).toBeGreaterThanOrEqual(3);
  expect(stops.filter((stop) => legal.closedAreaAt(stop, "halibut"))).toEqual([]);
});
