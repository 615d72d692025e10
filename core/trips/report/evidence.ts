import type { LegalAreas, Port } from "../../chart";
import { type MarineReport, WEATHER_FIELDS } from "../../conditions";
import type { TideTable } from "../../conditions/tides";
import type { Units } from "../../format/units";
import { boundsAround } from "../../geo";
import { nearestRegion } from "../../geo/regions";
import { type Eddy, surveyHeights } from "../../ocean/eddies";
import type { FieldId, ServedIds } from "../../ocean/layers";
import {
  freeLayersOf,
  type GridSample,
  type OceanSource,
  openSampler,
  type Sampler,
} from "../../ocean/sampling";
import type { Trip } from "../../records";
import type { Boat } from "../../records/boat";
import { scoringFields, type SurfaceField } from "../../scoring/fishScore";
import { type Fishery, resolveSpecies, type SpeciesContext } from "../../species";
import { DAY_MS, startOfHour } from "../../time";
import { knownPort, portRegion, recheckedTrip } from "../planner";
import { type RouteWeather, weatherAlong } from "../planner/routeWeather";

const WATER_FIELDS: FieldId[] = [
  "breakDistance",
  "chlorophyll",
  "clarity",
  "currentSpeed",
  "salinity",
  "seaHeight",
  "depth",
];
/** The margin of data around a trip, because the seabed is read around each stop too. */
const MARGIN_NM = 1;

/** Everything that a report depends on. */
export interface ReportContext extends SpeciesContext {
  trip: Trip;
  full: boolean;
  now: number;
  ocean: OceanSource;
  servedIds: ServedIds;
  legal?: LegalAreas;
  surface: SurfaceField;
  tides: TideTable | null;
  marineReport: MarineReport;
  boat: Boat | null;
  units: Units;
}

export interface Evidence extends Omit<ReportContext, "ocean"> {
  /**
   * The trip, checked again for this data and boat so that every figure comes from one timetable.
   */
  trip: Trip;
  port: Port;
  region: Fishery;
  sampler: Sampler;
  weather: RouteWeather;
  eddies: Eddy[];
  /** Every sample read so far, so that the list of sources is exactly what was used. */
  samples: readonly GridSample[];
}

/** Loads the ocean along the trip. A free summary can read neither a premium layer nor My water. */
export async function collectEvidence({ ocean, ...context }: ReportContext): Promise<Evidence> {
  const { trip, full, now, surface } = context;
  const myWater = full ? context.myWater : undefined;
  const region = portRegion(trip.originPortId);
  const scored = trip.speciesIds.flatMap((id) =>
    scoringFields(resolveSpecies(id, { region, myWater }), surface),
  );
  const permitted = full ? ocean : freeLayersOf(ocean);
  const survey = await surveyHeights(permitted, nearestRegion(trip.stops[0]), now);
  const opened = await openSampler(permitted, {
    fields: [surface, ...WEATHER_FIELDS, ...WATER_FIELDS, ...scored],
    area: boundsAround(trip.route, MARGIN_NM),
    span: { start: startOfHour(trip.departure), end: trip.runHome.end + DAY_MS },
    now,
  });

  const samples: GridSample[] = [];
  const sampler: Sampler = {
    ...opened,
    sample(...query) {
      const sample = opened.sample(...query);
      samples.push(sample);
      return sample;
    },
  };
  const weather = weatherAlong(sampler, trip.route);
  const checked = recheckedTrip(trip, { ...context, weather });
  return {
    ...context,
    region,
    myWater,
    trip: checked,
    port: knownPort(trip.originPortId),
    sampler,
    weather,
    eddies: survey?.eddies ?? [],
    samples,
  };
}

/** A field at each stop, at the time of arrival. */
export function atStops({ trip, sampler }: Evidence, field: FieldId): (number | null)[] {
  return trip.stops.map((stop) => sampler.sample(field, stop, stop.arrival).value);
}

/** The worst forecast anywhere on the route, for each hour from dock to dock. */
export function hoursAfloat({ trip, weather }: Evidence) {
  return weather({ start: trip.departure, end: trip.runHome.end });
}
