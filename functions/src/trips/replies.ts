import type { Reply, Suggestion } from "@core/api/trips";
import {
  describeLineLimit,
  isAtSea,
  labelLineLimit,
  type LegalAreas,
  lineName,
  NATIONALITIES,
  PORTS,
} from "@core/chart";
import { compassPoint, formatRange } from "@core/format/navigation";
import { bearingTo, distanceNm } from "@core/geo";
import type { TripPlan } from "@core/records";
import { SPECIES, type SpeciesId } from "@core/species";
import { DAY_MS } from "@core/time";
import {
  askForNewDeparture,
  hasDeparturePassed,
  knownPort,
  MAX_DAYS_AHEAD,
  MAX_RANGE_NM,
  MAX_RUN_NM,
  type NamedPlace,
  type NoPlan,
  placeName,
  portRegion,
  speciesList,
  type TripRequest,
  withSpecies,
} from "@core/trips/planner";
import { describeClosure } from "@core/trips/planner/cautions";

const COUNTS = ["no", "one", "two", "three", "four", "five"];
const SUGGESTED_PORTS = 3;
/** How near its entrance a border must be for a port's boats to fish across it. */
const NEAR_BORDER_NM = 15;

export const say = (text: string, suggestions: Suggestion[] = []): Reply => ({ text, suggestions });

/** Why a request cannot be planned as it stands, or null if it can. */
export function objectionTo(request: TripRequest, now: number): Reply | null {
  const { place, departure } = request;
  const port = knownPort(request.portId);
  const nextLight = [{ label: "Next first light", request: { ...request, departure: null } }];
  if (departure !== null && hasDeparturePassed(departure, now))
    return askForNewDeparture(request, departure, now);
  if (departure !== null && departure > now + MAX_DAYS_AHEAD * DAY_MS)
    return say(`I plan up to ${MAX_DAYS_AHEAD} days ahead. When do you want to leave?`, nextLight);
  if (!place) return null;

  const nm = distanceNm(port.entrance, place);
  if (nm > MAX_RUN_NM) {
    const distance = `${placeName(place)} is ${formatRange(nm)} from ${port.name}`;
    return askForNearerPort(request, place, `${distance}, and I plan up to ${MAX_RUN_NM} nm.`);
  }
  // The shoreline is too rough to overrule a skipper's own waypoint.
  if (place.name === null && !isAtSea(place))
    return say(`${placeName(place)} is on land. Where do you want to fish?`, [anywhere(request)]);
  return null;
}

/** Asks for another fathom line if the one requested is not held there. No contour stands in for it. */
export function objectionToLine(request: TripRequest, legal: LegalAreas): Reply | null {
  const { lineLimit, place } = request;
  if (!lineLimit) return null;
  const port = knownPort(request.portId);
  const lines = legal.fathomLinesOff(place ?? port.entrance);
  if (lines.some(({ fathoms }) => fathoms === lineLimit.fathoms)) return null;

  // Only a line that keeps the boat farther within the requested one is offered.
  const stricter =
    lineLimit.side === "inside"
      ? lines.findLast(({ fathoms }) => fathoms < lineLimit.fathoms)
      : lines.find(({ fathoms }) => fathoms > lineLimit.fathoms);
  const offered = stricter ? [{ ...lineLimit, fathoms: stricter.fathoms }, null] : [null];
  return say(
    `I hold no legal ${lineName(lineLimit.fathoms)} off ${place ? placeName(place) : port.name}. Which line should the stops keep to?`,
    offered.map((limit) => ({
      label: labelLineLimit(limit),
      request: { ...request, lineLimit: limit },
    })),
  );
}

/**
 * Asks the skipper to choose a nearer port. We do not choose, because the nearest entrance is often
 * one that nobody should use.
 */
function askForNearerPort(request: TripRequest, place: NamedPlace, reason: string): Reply {
  const ports = PORTS.map((port) => ({ port, nm: distanceNm(port.entrance, place) }))
    .filter(({ port, nm }) => nm <= MAX_RUN_NM && port.id !== request.portId)
    .sort((a, b) => a.nm * a.port.minZoom - b.nm * b.port.minZoom)
    .slice(0, SUGGESTED_PORTS)
    .map(({ port }) => ({ label: `From ${port.name}`, request: { ...request, portId: port.id } }));
  const question = ports.length > 0 ? "Which port are you leaving from?" : "Where else?";
  return say(`${reason} ${question}`, [...ports, anywhere(request)]);
}

export function describePlan(plan: TripPlan, request: TripRequest, legal: LegalAreas): string {
  const { place } = request;
  const port = knownPort(plan.originPortId);
  const heading = compassPoint(bearingTo(port, plan.destination));
  const where = `${formatRange(distanceNm(port, plan.destination))} ${heading} of ${port.name}`;
  const found = `I found ${COUNTS[plan.stops.length]} stops`;
  if (place)
    return `${place.name ?? "That spot"} is ${where}. ${closureAt(request, legal)}${found} around it${sideOfLine(request)}.`;

  const near = plan.destinationName ? `, near ${plan.destinationName}` : "";
  const names = speciesList(
    plan.speciesIds.filter((id) => plan.stops.some(({ speciesId }) => speciesId === id)),
    portRegion(port.id),
  );
  return `The best ${names.toLowerCase()} water for the run is ${where}${near}. ${found}${sideOfLine(request)}.`;
}

export function describeNoPlan(
  { cause, searchedNm }: NoPlan,
  request: TripRequest,
  legal: LegalAreas,
): Reply {
  if (cause === "no route") return describeNoRoute(request);
  const { place, range } = request;
  const names = speciesList(request.speciesIds, portRegion(request.portId), "or").toLowerCase();
  const origin = place ? placeName(place) : knownPort(request.portId).name;
  const area =
    !place && range?.fromNm
      ? `${Math.round(range.fromNm)} to ${formatRange(searchedNm)} from ${origin}`
      : `within ${Math.round(searchedNm)} nm of ${origin}`;
  const farther = {
    ...request,
    range: { fromNm: 0, toNm: Math.min(MAX_RANGE_NM, 2 * searchedNm) },
  };
  const suggestions = place
    ? [anywhere(request)]
    : searchedNm < MAX_RANGE_NM && cause === "no water"
      ? [{ label: `Look out to ${Math.round(farther.range.toNm)} nm`, request: farther }]
      : [];

  if (cause === "no water") {
    const closure = closureAt(request, legal);
    return say(`No water ${area} qualifies for ${names}${sideOfLine(request)}. ${closure}`.trim(), [
      ...suggestions,
      ...suggestCrossing(request, legal),
      ...suggestInshoreFish(request, searchedNm),
    ]);
  }
  return say(`There is too little data ${area} to suggest stops for ${names}.`, suggestions);
}

/** Offers the region's first inshore fish, for a port whose usual run reaches no offshore water. */
function suggestInshoreFish(request: TripRequest, searchedNm: number): Suggestion[] {
  const region = portRegion(request.portId);
  const isInshore = (id: SpeciesId) => SPECIES[id].habitat !== "surface";
  const fish = region.species.find(({ id, runNm }) => isInshore(id) && runNm < searchedNm);
  if (!fish || request.place || request.range || request.speciesIds.some(isInshore)) return [];
  const label = `Try ${speciesList([fish.id], region).toLowerCase()}`;
  return [{ label, request: withSpecies(request, [fish.id]) }];
}

/** Offers the water across a nearby border, which the planner never searches unasked. */
export function suggestCrossing(request: TripRequest, legal: LegalAreas): Suggestion[] {
  if (request.place || request.mayCrossBorder) return [];
  const { entrance, country } = knownPort(request.portId);
  const foreign = legal.nearestForeignWaters(entrance, NEAR_BORDER_NM, country);
  if (!foreign) return [];
  const label = `Include ${NATIONALITIES[foreign.country]} waters`;
  return [{ label, request: { ...request, mayCrossBorder: true } }];
}

function describeNoRoute(request: TripRequest): Reply {
  const { place } = request;
  const { name } = knownPort(request.portId);
  if (!place)
    return say(
      `I found no way by water from ${name} to enough stops. Name a ground or a shorter range.`,
    );
  const reason = `${placeName(place)} is too far from ${name} by water: I found no way there within ${MAX_RUN_NM} nm.`;
  return askForNearerPort(request, place, reason);
}

function sideOfLine({ lineLimit }: TripRequest): string {
  return lineLimit ? ` ${describeLineLimit(lineLimit)}` : "";
}

function closureAt({ place, speciesIds }: TripRequest, legal: LegalAreas): string {
  const closure = place && describeClosure(place, speciesIds, legal);
  return closure ? `It lies in ${closure}. ` : "";
}

export function anywhere(request: TripRequest): Suggestion {
  const label = `Best water off ${knownPort(request.portId).name}`;
  return { label, request: { ...request, place: null, range: null } };
}
