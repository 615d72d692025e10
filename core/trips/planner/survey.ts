import { memoize } from "es-toolkit/function";
import { closedAreaAt, countryAt, isAtSea } from "../../chart";
import type { SolunarPhase } from "../../conditions/almanac";
import type { LatLon } from "../../geo";
import { FITS, leadingFactor, scorePoint } from "../../scoring/fishScore";
import type { Species } from "../../species";
import { ramp } from "../../util/math";
import { pointsAround, pointsOver, type SearchArea } from "./searchArea";
import { reliefAt, sideOfBreak, type Site, type Water, waterValueAt } from "./surroundings";

const MIN_STOP_SCORE = 50;
const MIN_DEPTH_FIT = 0.5;
/** The room to drift that a stop needs from the shore, a closed area or a border. */
const CLEARANCE_NM = 0.4;
const RELIEF = { points: 8, fullAtM: 25 };
/** The bonus for the warm side of a break. Tunas and their like keep to it, and salmon do not. */
const WARM_SIDE = { points: 4, forBandsFromC: 14 };

export interface Spot {
  point: LatLon;
  species: Species;
  /** The spot's score plus bonuses, used only for ranking. */
  merit: number;
}

export interface Survey {
  species: Species;
  area: SearchArea;
  spots: Spot[];
  /** False when no point had enough data to be trusted or ruled out. */
  hasData: boolean;
}

/** The score where water is good enough for a stop, or why it is not. */
export function judgeWater(site: Site, solunarPhase: SolunarPhase): number | "unknown" | "poor" {
  const { sampler, surface } = site.water;
  const { score, doubt, factors } = scorePoint(sampler, { ...site, solunarPhase, surface });
  if (score !== null && doubt === null) return score >= MIN_STOP_SCORE ? score : "poor";
  const isRuledOut = factors.some(({ id, fit }) => id === leadingFactor(site.species) && fit === 0);
  return isRuledOut && score !== null ? "poor" : "unknown";
}

/**
 * Scores the spots of a search area. It leaves the solunar bonus out, because that favors an hour
 * and not a place.
 */
export function surveyWater(
  water: Water,
  species: Species,
  area: SearchArea,
  arrivalAt: (point: LatLon) => number,
): Survey {
  const survey: Survey = { species, area, spots: [], hasData: false };
  for (const point of pointsOver(area).filter(isAtSea)) {
    const site = { water, species, point, time: arrivalAt(point) };
    const isOffLimits = !area.isNamed && isWrongDepth(site);
    if (isOffLimits && survey.hasData) continue;
    const score = judgeWater(site, "none");
    survey.hasData ||= score !== "unknown";
    if (isOffLimits || typeof score !== "number") continue;
    survey.spots.push({ point, species, merit: score + edge(site) });
  }
  return survey;
}

/**
 * Whether the depth rules a site out for its species. A warm inlet can score fairly for tuna, but
 * nobody should be sent there unasked.
 */
function isWrongDepth(site: Site): boolean {
  const depthM = site.species.seabedDepthM ? waterValueAt(site, "depth") : null;
  return depthM !== null && FITS.depth(site.species, depthM) < MIN_DEPTH_FIT;
}

/**
 * The bonus points for structure or the warm side of a break. FishScore cannot tell a ledge from
 * flat mud, nor one side of a break from the other.
 */
function edge(site: Site): number {
  const { habitat, prefTempMinC } = site.species;
  if (habitat === "seabed") return RELIEF.points * ramp(reliefAt(site).spreadM, 0, RELIEF.fullAtM);
  const isOnItsSide = prefTempMinC >= WARM_SIDE.forBandsFromC && sideOfBreak(site) === "Warm";
  return isOnItsSide ? WARM_SIDE.points : 0;
}

/** Where a search may send the boat. */
export interface SpotRules {
  /** Fish that may not be taken in an area may not be on board while fishing there, so all count. */
  speciesIds: readonly SpeciesId[];
  /** The countries whose water may be fished, or null for any. */
  countries: readonly string[] | null;
  /** The caller's own limit, such as one side of a fathom line. */
  isWithinLimits?(point: LatLon): boolean;
}

/** Makes the test of whether a point, with room to drift around it, keeps to the rules. */
export function createSpotFilter({ speciesIds, countries, isWithinLimits }: SpotRules) {
  const isAllowed = (point: LatLon) =>
    (isWithinLimits?.(point) ?? true) &&
    !speciesIds.some((speciesId) => closedAreaAt(point, speciesId)) &&
    (countries?.includes(countryAt(point)) ?? true) &&
    isAtSea(point);
  return memoize(
    (point: LatLon) => isAllowed(point) && pointsAround(point, CLEARANCE_NM).every(isAllowed),
  );
}
