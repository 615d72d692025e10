import { uniq } from "es-toolkit/array";
import { countryAt, NATIONALITIES } from "../../chart";
import {
  type Caution,
  CHECK_WEATHER,
  type MarineReport,
  missingDataCaution,
  officialCautions,
  weatherCautions,
} from "../../conditions";
import type { SurfaceField } from "../../scoring/fishScore";
import { SPECIES } from "../../species";
import type { RouteWeather } from "./routeWeather";
import { boatLengthCautions, caution, type TimedPlan, timingCautions } from "./timingCautions";
import { exposedSpan } from "./turnForHome";
import { speciesList } from "./wording";

interface Review extends TimedPlan {
  weather: RouteWeather;
  marineReport: MarineReport | null;
  surface: SurfaceField;
  now: number;
}

/**
 * A trip's cautions, the same with or without Pro: the Weather Service's and the Coast Guard's
 * first, then our own.
 */
export function tripCautions(review: Review): Caution[] {
  const { plan, outing, weather, marineReport, units, now } = review;
  const zone = outing.port.timeZone;
  const span = exposedSpan(plan, outing.port);
  const hours = weather(span);
  const official = officialCautions(marineReport, { span, now, zone });

  return [
    ...official,
    ...boatLengthCautions(official, review),
    ...weatherCautions(hours, { zone, units }),
    ...(hours.some(({ isPartial }) => isPartial)
      ? [missingDataCaution("Forecast for part of the route", CHECK_WEATHER)]
      : []),
    ...[timingCautions, border, missingSpecies, estimate].flatMap((check) => check(review)),
  ];
}

function border({ plan: { stops }, outing: { port } }: Review): Caution[] {
  return uniq(stops.map(countryAt))
    .filter((country) => country !== port.country)
    .flatMap((country) =>
      caution(
        `This trip fishes ${NATIONALITIES[country]} waters.`,
        "Their licenses, closures and reporting rules apply, and none is checked here.",
      ),
    );
}

function missingSpecies({ plan: { speciesIds, stops } }: Review): Caution[] {
  const missing = speciesIds.filter((id) => !stops.some(({ speciesId }) => speciesId === id));
  if (missing.length === 0) return [];
  const names = speciesList(missing, "or").toLowerCase();
  return caution(`No water qualifies for ${names}`, "on this trip.");
}

function estimate({ surface, plan: { stops } }: Review): Caution[] {
  const readsSurface = stops.some(({ speciesId }) => SPECIES[speciesId].habitat === "surface");
  if (surface === "sst" || !readsSurface) return [];
  return caution("Scores use the cloud-free estimate", "of sea temperature, not an observation.");
}
