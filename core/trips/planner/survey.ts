import { memoize } from "es-toolkit/function";
import { type Country, isAtSea, type LegalAreas } from "../../chart";
import type { SolunarPhase } from "../../conditions/almanac";
import type { LatLon } from "../../geo";
import { nearestRegion } from "../../geo/regions";
import { FITS, leadingFactor } from "../../scoring/fishScore";
import { isInRange, type Species, type SpeciesId } from "../../species";
import { pointsAround, pointsOver, type SearchArea } from "./searchArea";
import { scoreSite, sideOfBreak, type Site, type Water, waterValueAt } from "./surroundings";

/** The least score of any spot, under which the verdict is "Poor". */
export const MIN_SPOT_SCORE = 40;
/** The least score for which the planner sends a boat to water that the skipper did not name. */
const MIN_UNASKED_SCORE = 50;
const MIN_DEPTH_FIT = 0.5;
/** The room to drift that a stop needs from the shore, a closed area or a border. */
const CLEARANCE_NM = 0.4;
/** The bonus for the warm side of a break. Tunas and their like keep to it, and salmon do not. */
const WARM_SIDE = { points: 4, forBandsFromC: 14 };

export interface Spot {
  point: LatLon;
  species: Species;
  /** The spot's score plus bonuses, used only for ranking. */
  merit: number;
}

interface Findings {
  spots: Spot[];
  /** False when no point had enough data to be trusted or ruled out. */
  hasData: boolean;
}

export interface Survey extends Findings {
  species: Species;
  area: SearchArea;
}

/** A site's points, or why it has none. */
type Judgment = number | "unknown" | "poor";

/** What a search looks for. The planner, Where next and Best water each make one. */
export interface Search extends Pick<Site, "water" | "species"> {
  timeAt(point: LatLon): number;
  meritOf(site: Site): Judgment;
  /** Whether to keep water of the wrong depth for the species, because the skipper asked for it. */
  allowsAnyDepth: boolean;
}

/** The low end of a site's FishScore, so that missing data never makes the best water. */
export function judgeWater(
  site: Site,
  solunarPhase: SolunarPhase,
  leastScore = MIN_SPOT_SCORE,
): Judgment {
  const { lowScore, doubt, factors } = scoreSite(site, solunarPhase);
  if (lowScore === null) return "unknown";
  if (doubt === null) return lowScore >= leastScore ? lowScore : "poor";
  const isRuledOut = factors.some(({ id, fit }) => id === leadingFactor(site.species) && fit === 0);
  return isRuledOut ? "poor" : "unknown";
}

/**
 * A site's merit by FishScore. The solunar bonus is left out, because it favors an hour and not a
 * place. The side of a break is added, because FishScore cannot tell one from the other.
 */
export function meritByScore(site: Site, leastScore = MIN_SPOT_SCORE): Judgment {
  const score = judgeWater(site, "none", leastScore);
  if (typeof score !== "number") return score;
  const keepsWarm = site.species.prefTempMinC >= WARM_SIDE.forBandsFromC;
  return keepsWarm && sideOfBreak(site) === "Warm" ? score + WARM_SIDE.points : score;
}

/** Judges the points that are at sea and in the species' range, and keeps those worth fishing. */
export function surveyPoints(points: readonly LatLon[], search: Search): Findings {
  const { water, species } = search;
  const findings: Findings = { spots: [], hasData: false };
  for (const point of points.filter(isAtSea)) {
    if (!isInRange(species.id, nearestRegion(point))) continue;
    const site = { water, species, point, time: search.timeAt(point) };
    const isOffLimits = !search.allowsAnyDepth && isWrongDepth(site);
    if (isOffLimits && findings.hasData) continue;
    const merit = search.meritOf(site);
    findings.hasData ||= merit !== "unknown";
    if (!isOffLimits && typeof merit === "number") findings.spots.push({ point, species, merit });
  }
  return findings;
}

/** Surveys a trip's search area, each point for the time when the boat would reach it. */
export function surveyWater(
  water: Water,
  species: Species,
  area: SearchArea,
  timeAt: Search["timeAt"],
): Survey {
  const meritOf = (site: Site) =>
    meritByScore(site, area.isNamed ? MIN_SPOT_SCORE : MIN_UNASKED_SCORE);
  const search = { water, species, timeAt, meritOf, allowsAnyDepth: area.isNamed };
  return { species, area, ...surveyPoints(pointsOver(area), search) };
}

/**
 * Whether the depth rules a site out for its species. A warm inlet can score fairly for tuna, but
 * nobody should be sent there unasked.
 */
function isWrongDepth(site: Site): boolean {
  const depthM = site.species.seabedDepthM ? waterValueAt(site, "depth") : null;
  return depthM !== null && FITS.depth(site.species, depthM) < MIN_DEPTH_FIT;
}

/** Where a search may send the boat. */
export interface SpotRules {
  legal: LegalAreas;
  /** Fish that may not be taken in an area may not be on board while fishing there, so all count. */
  speciesIds: readonly SpeciesId[];
  /** The countries whose water may be fished, or null for any. */
  countries: readonly Country[] | null;
  /** The caller's own limit, such as one side of a fathom line. */
  isWithinLimits?(point: LatLon): boolean;
}

/** Makes the test of whether a point, with room to drift around it, keeps to the rules. */
export function createSpotFilter({ legal, speciesIds, countries, isWithinLimits }: SpotRules) {
  const isAllowed = (point: LatLon) =>
    (isWithinLimits?.(point) ?? true) &&
    (countries?.includes(legal.countryAt(point)) ?? true) &&
    isAtSea(point);
  return memoize(
    (point: LatLon) =>
      isAllowed(point) &&
      !legal.rulesOutStop(point, speciesIds, CLEARANCE_NM) &&
      pointsAround(point, CLEARANCE_NM).every(isAllowed),
  );
}
