import type { SolunarPhase } from "../almanac";
import { closedAreaAt, isAtSea, type Port } from "../chart";
import { leadingFactor, scorePoint, type SurfaceField } from "../fishScore";
import type { LatLon } from "../geo";
import type { FieldId } from "../layers";
import { ramp } from "../math";
import type { Sampler } from "../sampling";
import type { Species } from "../species";
import { countryAt } from "./border";
import type { TripRequest } from "./request";
import { pointsAround, pointsOver, type SearchArea } from "./searchArea";

export const MIN_STOP_SCORE = 50;
/** Room to drift, off the shore, a closed area or a border. */
const CLEARANCE_NM = 0.4;
export const RELIEF_RADIUS_NM = 0.5;
/** FishScore cannot tell a ledge from flat mud, so among equal scores relief decides. */
const RELIEF_POINTS = 8;
const FULL_RELIEF_M = 25;

export interface Spot {
  point: LatLon;
  species: Species;
  /** Its score, plus what else speaks for it. Only for ranking. */
  merit: number;
}

export interface Survey {
  species: Species;
  area: SearchArea;
  spots: Spot[];
  /** False when no point had enough data for a score to be trusted, or ruled out. */
  hasData: boolean;
}

export interface Water {
  sampler: Sampler;
  surface: SurfaceField;
}

/** The score where water is good enough for a stop, or why it is not. */
export function judgeWater(
  { sampler, surface }: Water,
  { point, species }: Omit<Spot, "merit">,
  time: number,
  solunarPhase: SolunarPhase,
): number | "unknown" | "poor" {
  const result = scorePoint(sampler, { species, point, time, solunarPhase, surface });
  const { score, doubt, factors } = result;
  if (score !== null && doubt === null) return score >= MIN_STOP_SCORE ? score : "poor";
  return factors.some(({ id, fit }) => id === leadingFactor(species) && fit === 0)
    ? "poor"
    : "unknown";
}

/** Leaves the solunar bonus out, because it favors an hour and not a place. */
export function surveyWater(
  water: Water,
  species: Species,
  area: SearchArea,
  arrivalAt: (point: LatLon) => number,
): Survey {
  const survey: Survey = { species, area, spots: [], hasData: false };
  for (const point of pointsOver(area)) {
    const time = arrivalAt(point);
    const score = judgeWater(water, { point, species }, time, "none");
    survey.hasData ||= score !== "unknown";
    if (typeof score !== "number") continue;
    const depths =
      species.habitat === "seabed"
        ? valuesAround(water.sampler, "depth", point, time, RELIEF_RADIUS_NM)
        : [];
    const relief = RELIEF_POINTS * ramp(spreadOf(depths), 0, FULL_RELIEF_M);
    survey.spots.push({ point, species, merit: score + relief });
  }
  return survey;
}

/** Fish that may not be taken in an area may not be aboard while fishing there, so every species counts. */
export function mayStopAt(point: LatLon, request: TripRequest, port: Port): boolean {
  const { speciesIds, place, mayCrossBorder } = request;
  const countries = [port.country, place && countryAt(place)];
  return [point, ...pointsAround(point, CLEARANCE_NM)].every(
    (near) =>
      !speciesIds.some((speciesId) => closedAreaAt(near, speciesId)) &&
      (mayCrossBorder || countries.includes(countryAt(near))) &&
      isAtSea(near),
  );
}

/** The values on four sides of a point, less any gaps. */
export function valuesAround(
  { sample }: Pick<Sampler, "sample">,
  field: FieldId,
  point: LatLon,
  time: number,
  nm: number,
): number[] {
  return pointsAround(point, nm).flatMap((near) => sample(field, near, time).value ?? []);
}

export function spreadOf(values: readonly number[]): number {
  return values.length === 0 ? 0 : Math.max(...values) - Math.min(...values);
}
