import { ApiError } from "@core/api/errors";
import type { Recheck } from "@core/api/trips";
import { WEATHER_FIELDS } from "@core/conditions";
import { boundsAround } from "@core/geo";
import { openWeekSampler } from "@core/ocean/sampling";
import type { Trip } from "@core/records";
import { resolveSpecies } from "@core/species";
import { canRecheck, knownPort, portRegion, recheckedTrip } from "@core/trips/planner";
import { weatherAlong } from "@core/trips/planner/routeWeather";
import { fillStopScores } from "@core/trips/planner/stops";
import { loadWater } from "@core/trips/planner/surroundings";
import { areSameStops } from "@core/trips/planner/tripEdit";
import { readAccountBoat } from "@functions/auth/user";
import { hasPro } from "@functions/billing/entitlements";
import { type ConditionsServices, marineReportAlong, tidesFor } from "@functions/conditions";
import { openLegalAreas } from "@functions/legal/store";
import type { Platform } from "@functions/platform";
import { fetchRecord, reviseRecord } from "@functions/records/store";
import { openOceanOff } from "@functions/tiles/ocean";

/** Fetches the present ocean data, legal areas, tides and marine report for a trip. */
export async function fetchWaters(platform: Platform, conditions: ConditionsServices, trip: Trip) {
  const port = knownPort(trip.originPortId);
  const [ocean, legal, tides, marineReport] = await Promise.all([
    openOceanOff(platform, port),
    openLegalAreas(platform),
    tidesFor(platform, conditions, port),
    marineReportAlong(platform, conditions, port, trip.route),
  ]);
  return { ocean, legal, tides, marineReport };
}

export function requireTrip(trip: Trip | null): Trip {
  if (!trip) throw new ApiError("not-found", "This trip is not in your account.");
  return trip;
}

/**
 * Fetches the present data along a trip's route. It resolves to a function that checks the trip
 * against them without waiting, so that it can run inside a transaction.
 */
export async function prepareCheck(
  platform: Platform,
  conditions: ConditionsServices,
  trip: Trip,
  preferences: Omit<Recheck, "tripId">,
): Promise<(latest: Trip) => Trip> {
  const { userId, route, speciesIds } = trip;
  const now = platform.clock.now();
  const { ocean, ...fetched } = await fetchWaters(platform, conditions, trip);
  const scope = { fields: WEATHER_FIELDS, area: boundsAround(route), now };
  const weather = weatherAlong(await openWeekSampler(ocean, scope), route);
  // A phone that has just signed in may have the trip before it has the boat.
  const boat = preferences.boat ?? (await readAccountBoat(platform, userId));
  const present = { ...fetched, ...preferences, boat, weather, now };
  const unscored = trip.stops.filter(({ score }) => score === null);
  if (unscored.length === 0) return (latest) => recheckedTrip(latest, present);

  const { myWater, surface } = preferences;
  const ranges = myWater && (await hasPro(platform, userId)) ? { myWater } : {};
  const region = portRegion(trip.originPortId);
  const targets = speciesIds.map((id) => resolveSpecies(id, { region, ...ranges }));
  const water = await loadWater(ocean, { targets, surface, area: boundsAround(unscored), now });
  return (latest) => {
    const checked = recheckedTrip(latest, present);
    return { ...checked, stops: fillStopScores(checked.stops, { water, targets, now }) };
  };
}

/** Brings a charted trip's times and cautions up to date, and scores any stop that now can be. */
export async function recheck(
  platform: Platform,
  conditions: ConditionsServices,
  uid: string,
  { tripId, ...preferences }: Recheck,
): Promise<void> {
  const { db, clock } = platform;
  const now = clock.now();
  function open(record: Trip | null): Trip {
    const trip = requireTrip(record);
    if (canRecheck(trip, now)) return trip;
    throw new ApiError("conflict", "Only a charted trip whose day is not over can be checked.");
  }

  const trip = open(await fetchRecord(db, uid, "trips", tripId));
  const check = await prepareCheck(platform, conditions, trip, preferences);
  // The trip may have been completed, deleted or checked by another phone in the meantime. If it was
  // edited, this data is for the wrong route, and the edit has had its own check.
  await reviseRecord(db, uid, "trips", tripId, (record) => {
    const latest = open(record);
    return areSameStops(latest.stops, trip.stops) ? check(latest) : latest;
  });
}
