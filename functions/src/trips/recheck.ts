import { ApiError } from "@core/api/errors";
import type { Recheck } from "@core/api/trips";
import { WEATHER_FIELDS } from "@core/conditions";
import { boundsAround } from "@core/geo";
import { forecastWindow, openSampler } from "@core/ocean/sampling";
import type { Trip } from "@core/records";
import { canRecheck, knownPort, recheckedTrip } from "@core/trips/planner";
import { weatherAlong } from "@core/trips/planner/routeWeather";
import { readBoat } from "@functions/auth/user";
import { type ConditionsServices, marineReportAlong, tidesFor } from "@functions/conditions";
import { openLegalAreas } from "@functions/legal/store";
import type { Platform } from "@functions/platform";
import { fetchRecord, reviseRecord } from "@functions/records/store";
import { openOcean } from "@functions/tiles/ocean";

/** Fetches the present ocean data, legal areas, tides and marine report for a trip. */
export async function fetchWaters(platform: Platform, conditions: ConditionsServices, trip: Trip) {
  const port = knownPort(trip.originPortId);
  const [ocean, legal, tides, marineReport] = await Promise.all([
    openOcean(platform),
    openLegalAreas(platform),
    tidesFor(platform, conditions, port),
    marineReportAlong(platform, conditions, port, trip.route),
  ]);
  return { ocean, legal, tides, marineReport };
}

/** Brings a charted trip's times and cautions up to date. */
export async function recheck(
  platform: Platform,
  conditions: ConditionsServices,
  uid: string,
  { tripId, ...preferences }: Recheck,
): Promise<void> {
  const { db, clock } = platform;
  const now = clock.now();
  function open(trip: Trip | null): Trip {
    if (!trip) throw new ApiError("not-found", "This trip is not in your account.");
    if (canRecheck(trip, now)) return trip;
    throw new ApiError("conflict", "Only a charted trip whose day is not over can be checked.");
  }

  const trip = open(await fetchRecord(db, uid, "trips", tripId));
  const { ocean, ...fetched } = await fetchWaters(platform, conditions, trip);
  const scope = { fields: WEATHER_FIELDS, area: boundsAround(trip.route), now };
  const sampler = await openSampler(ocean, { ...scope, span: forecastWindow(now) });
  const weather = weatherAlong(sampler, trip.route);
  // A phone that has just signed in may have the trip before it has the boat.
  const boat = preferences.boat ?? (await readBoat(platform, uid));
  const present = { ...fetched, ...preferences, boat, weather, now };
  // The trip may have been completed, deleted or checked by another phone in the meantime.
  await reviseRecord(db, uid, "trips", tripId, (latest) => recheckedTrip(open(latest), present));
}
