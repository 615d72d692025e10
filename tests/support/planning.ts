import { bundledLegalAreas, countryAt, crossesLand, isAtSea, portById } from "@core/chart";
import { DEFAULT_UNITS } from "@core/format/units";
import { distanceNm } from "@core/geo";
import { tripPlanSchema } from "@core/records";
import { MINUTE_MS } from "@core/time";
import { openRequest, planTrip } from "@core/trips/planner";
import { pointsAlong } from "@core/trips/routing";

export const FIVE_SPECIES = ["albacore", "coho", "chinook", "halibut", "lingcod"] as const;

export const BOAT = {
  name: "Reel Time",
  lengthM: 7.9248,
  cruiseKt: 20,
  cruiseLPerHour: 40,
  trollLPerHour: 10,
  tankL: 900,
  windLimitKt: 18,
  seaLimitM: 2,
};

export function planOn(ocean, portId, speciesIds, { request = {}, ...context }: any): Promise<any> {
  return planTrip(
    { ...openRequest(portId, speciesIds), ...request },
    {
      ocean,
      surface: "sst",
      tides: null,
      marineReportAlong: async () => null,
      boat: null,
      units: DEFAULT_UNITS,
      isPro: true,
      ...context,
    },
  );
}

/** Asks both ways that the chart can tell: leg by leg, and every 40 m. */
export function expectOnWater(route) {
  expect(route.slice(1).filter((to, leg) => crossesLand(route[leg], to))).toEqual([]);
  expect(pointsAlong(route, 0.02).filter((point) => !isAtSea(point))).toEqual([]);
}

/** What holds of every plan that did not ask to cross a border. */
export function expectSoundPlan(result) {
  const { route, stops, originPortId, speciesIds } = tripPlanSchema.parse(result);
  const port = portById(originPortId);
  expect([route[0], route.at(-1)]).toEqual([port.entrance, port.entrance]);
  expectOnWater(route);
  expect([3, 4, 5]).toContain(stops.length);
  stops.forEach((stop, index) => {
    expect(route).toContainEqual({ lat: stop.lat, lon: stop.lon });
    expect(speciesIds.filter((id) => bundledLegalAreas().closedAreaAt(stop, id))).toEqual([]);
    expect(countryAt(stop)).toBe(port.country);
    expect(stop.score).toBeGreaterThanOrEqual(40);
    expect(stop.reason).not.toBe("");
    for (const earlier of stops.slice(0, index)) {
      expect(distanceNm(earlier, stop)).toBeGreaterThan(0.99);
      expect(stop.arrival).toBeGreaterThan(earlier.arrival);
    }
  });
  expect(JSON.stringify(result)).not.toMatch(/\bsafe/i);
}

/** Thirty days of tides, 6.2 hours from each high to the next low, with a high at this time. */
export const tidesWithHighAt = (time) => ({
  source: "Test",
  fetchedAt: time,
  curve: null,
  extremes: Array.from({ length: 116 }, (_, index) => ({
    kind: index % 2 ? "low" : "high",
    heightM: index % 2 ? 0 : 2.5,
    time: time + (index - 8) * 372 * MINUTE_MS,
  })),
});
