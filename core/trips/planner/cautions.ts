import { compact, differenceBy, uniq } from "es-toolkit/array";
import {
  appliesTo,
  bundledLegalAreas,
  type Country,
  describeLineLimit,
  type LegalAreas,
  NATIONALITIES,
} from "../../chart";
import {
  type Caution,
  CHECK_WEATHER,
  isOfKind,
  type MarineReport,
  missingDataCaution,
  officialCautions,
  weatherCautions,
} from "../../conditions";
import type { LatLon } from "../../geo";
import { nearestRegion } from "../../geo/regions";
import { FORECAST_HOURS, forecastWindow } from "../../ocean/sampling";
import type { TripPlan } from "../../records/trip";
import type { SurfaceField } from "../../scoring/fishScore";
import { SPECIES, type SpeciesId } from "../../species";
import type { Span } from "../../time";
import { pointsAlong } from "../routing";
import { knownPort } from "./request";
import type { RouteWeather } from "./routeWeather";
import { boatLengthCautions, caution, type TimedPlan, timingCautions } from "./timingCautions";
import { exposedSpan } from "./turnForHome";
import { listOf, speciesList } from "./wording";

/** How near a closed area a stop must be for a drift to reach it. */
const DRIFT_NM = 0.75;
const BORDER_STEP_NM = 2;
/** What a visiting boat needs first, where that is more than a license. */
const PAPERS: Partial<Record<Country, string>> = {
  MX: "With tackle aboard, everyone needs a Mexican fishing license. Within 12 nm of land or islands, add passports, visitor permits (FMM) and the boat’s import permit.",
  BS: "Clear Bahamian customs and get a fishing permit before you fish.",
  CU: "A US boat needs both governments’ permission to enter Cuba’s territorial sea.",
};

interface Review extends TimedPlan {
  weather: RouteWeather;
  marineReport: MarineReport | null;
  legal?: LegalAreas;
  surface: SurfaceField;
  now: number;
}

/**
 * A trip's cautions, the same with or without Pro: the Weather Service's and the Coast Guard's
 * first, then our own.
 */
export function tripCautions(review: Review): Caution[] {
  const { plan, outing, weather, marineReport, units, now, legal = bundledLegalAreas() } = review;
  const zone = outing.port.timeZone;
  const span = exposedSpan(plan, outing.port);
  const hours = weather(span);
  const official = officialCautions(marineReport, { span, now, zone });

  return [
    ...official,
    ...boatLengthCautions(official, review),
    ...beyondForecast(review, span),
    ...weatherCautions(hours, {
      advisory: nearestRegion(outing.port).advisory,
      isInside: outing.port.waters !== "ocean",
      zone,
      units,
    }),
    ...(hours.some(({ partialFields }) => partialFields)
      ? [missingDataCaution("Forecast for part of the route", CHECK_WEATHER)]
      : []),
    ...timingCautions(review),
    ...stopCautions(plan, legal),
    ...estimate(review),
  ];
}

function beyondForecast({ plan, now }: Review, span: Span): Caution[] {
  if (span.end <= forecastWindow(now).end) return [];
  const picks = plan.stops.some(({ isOwn }) => !isOwn) ? " Stops come from earlier water." : "";
  return caution(
    "outlook",
    "Timed on the outlook, which is less certain.",
    `FishScore, alerts and the report reach only ${FORECAST_HOURS} hours.${picks}`,
  );
}

/** The cautions that follow from where the stops lie. */
export function stopCautions(plan: Review["plan"], legal: LegalAreas): Caution[] {
  return [
    ...closedStops(plan, legal),
    ...stopsOverLine(plan, legal),
    ...stopsNearClosures(plan, legal),
    ...border(plan, knownPort(plan.originPortId).country, legal),
    ...unknownClosures(plan, legal),
    ...missingSpecies(plan),
  ];
}

/**
 * A plan's cautions without those of its stops. One of a closure that these legal areas do not give
 * stays, since the server may know of areas that the phone lacks.
 */
export function withoutStopCautions(plan: TripPlan, legal: LegalAreas): Caution[] {
  const isOfStops = isOfKind("foreignStop", "foreignRoute", "unknownClosures", "missingSpecies");
  const others = plan.cautions.filter((earlier) => !isOfStops(earlier));
  return differenceBy(others, stopCautions(plan, legal), ({ lead }) => lead);
}

/** Warns of each stop that lies in a closure published since the trip was planned. */
function closedStops({ stops, speciesIds }: Review["plan"], legal: LegalAreas): Caution[] {
  return stops.flatMap((stop, index) => {
    const closure = describeClosure(stop, speciesIds, legal);
    if (!closure) return [];
    const lead = `Stop ${index + 1} lies in ${closure}.`;
    return { kind: "closure", level: "warning", lead, text: "Check the rule, or move the stop." };
  });
}

/** Warns of each of the skipper's own stops that is on the wrong side of the trip's fathom line. */
function stopsOverLine({ stops, lineLimit }: Review["plan"], legal: LegalAreas): Caution[] {
  return stops.flatMap((stop, index) => {
    if (!lineLimit || !stop.isOwn || legal.keepsToLine(stop, lineLimit)) return [];
    const lead = `Stop ${index + 1} is not ${describeLineLimit(lineLimit)}.`;
    return { kind: "closure", level: "warning", lead, text: "Check the rule, or move the stop." };
  });
}

function stopsNearClosures({ stops, speciesIds }: Review["plan"], legal: LegalAreas): Caution[] {
  const beside = stops.map((stop) => {
    const near = legal
      .closedAreasNear(stop, DRIFT_NM)
      .find(({ area }) => speciesIds.some((id) => appliesTo(area, id)));
    return near && near.distanceNm > 0 ? near.area.name : null;
  });
  return compact(uniq(beside)).flatMap((name) => {
    const numbers = beside.flatMap((area, index) => (area === name ? `${index + 1}` : []));
    const which = `${numbers.length > 1 ? "stops" : "stop"} ${listOf(numbers, "and")}`;
    return caution(
      "closure",
      `Closed water lies beside ${which}.`,
      `A drift could take you into the ${name}.`,
    );
  });
}

/** Names the area that bars a stop, as in "the Stonewall Bank YRCA, which is closed for halibut". */
export function describeClosure(
  point: LatLon,
  speciesIds: readonly SpeciesId[],
  legal: LegalAreas,
): string | null {
  const [closed] = speciesIds.flatMap((id) => legal.closedAreaAt(point, id) ?? []);
  if (closed) {
    const barred = speciesIds.filter((id) => legal.closedAreaAt(point, id) === closed);
    const closedFor = speciesList(barred, nearestRegion(point));
    return `the ${closed.name}, which is closed for ${closedFor.toLowerCase()}`;
  }
  const restricted = legal.restrictedAreaAt(point);
  return restricted ? `the ${restricted.name}, where fishing is restricted` : null;
}

function border({ stops, route }: Review["plan"], home: Country, legal: LegalAreas): Caution[] {
  const fished = stops.map(legal.countryAt);
  return uniq([...fished, ...pointsAlong(route, BORDER_STEP_NM).map(legal.countryAt)])
    .filter((country) => country !== home)
    .flatMap((country) =>
      caution(
        fished.includes(country) ? "foreignStop" : "foreignRoute",
        `This trip ${fished.includes(country) ? "fishes" : "crosses"} ${NATIONALITIES[country]} waters.`,
        PAPERS[country]
          ? `${PAPERS[country]} Check the current rules.`
          : "Their licenses, closed areas and reporting rules apply.",
      ),
    );
}

function unknownClosures({ stops }: Review["plan"], legal: LegalAreas): Caution[] {
  return uniq(stops.flatMap((stop) => legal.watersWithoutClosures(stop) ?? [])).flatMap((waters) =>
    caution(
      "unknownClosures",
      `Blueseam knows no closed areas for ${waters}.`,
      "A stop may lie in one. Check the regulations before you fish.",
    ),
  );
}

function missingSpecies({
  speciesIds,
  destination,
  stops,
  stopsChangedAt,
}: Review["plan"]): Caution[] {
  // Once the skipper has chosen the stops, a species without one says nothing of the water.
  if (stopsChangedAt !== undefined) return [];
  const missing = speciesIds.filter((id) => !stops.some(({ speciesId }) => speciesId === id));
  if (missing.length === 0) return [];
  const names = speciesList(missing, nearestRegion(destination), "or").toLowerCase();
  return caution("missingSpecies", `No water qualifies for ${names}`, "on this trip.");
}

function estimate({ surface, plan: { stops } }: Review): Caution[] {
  const readsSurface = stops.some(({ speciesId }) => SPECIES[speciesId].habitat === "surface");
  if (surface === "sst" || !readsSurface) return [];
  return caution(
    "estimate",
    "Scores use the cloud-free estimate",
    "of sea temperature, not an observation.",
  );
}
