import { median, sumBy } from "es-toolkit/math";
import { solunarPhaseAt } from "../../conditions/almanac";
import { type Bounds, boundsAround } from "../../geo";
import type { SamplerScope } from "../../ocean/sampling";
import { scoringFields, type SurfaceField } from "../../scoring/fishScore";
import {
  canBeMatched,
  sampleWater,
  similarityOf,
  squaredDistance,
  WATER_VARIABLES,
  waterFields,
  waterSimilarity,
  type WaterVector,
} from "../../scoring/waterMatch";
import type { Species } from "../../species";
import { tabulate } from "../../util/collections";
import { EDGE_RADIUS_NM, scoreSite, type Site } from "../planner/surroundings";

/** What a list of spots ranks by: the species' FishScore or, given `like`, likeness to that water. */
export interface Ranking {
  species: Species;
  like?: WaterVector;
}

/** A FishScore or a likeness, from 0 to 100. */
export interface Rating {
  /** The figure if everything that is unknown turned out badly. Lists rank by it and show it. */
  low: number;
  hasGaps: boolean;
}

/** A site's rating as the Point sheet gives it, or null where there is too little data for one. */
export function rateSite(site: Site, like: WaterVector | undefined): Rating | null {
  if (like) return rateLikeness(site, like);
  const score = scoreSite(site, solunarPhaseAt(site.point, site.time));
  if (score.lowScore === null || score.doubt !== null) return null;
  return { low: score.lowScore, hasGaps: score.factorsUsed < score.factorsTotal };
}

/** How like some water a site's is, counting each value that the site lacks as wholly unlike. */
export function rateLikeness({ water, point, time }: Site, like: WaterVector): Rating | null {
  const { vector } = sampleWater(water.sampler, point, time, water.surface);
  const similarity = waterSimilarity(like, vector);
  if (similarity === null) return null;
  const wanted = WATER_VARIABLES.filter((id) => like[id] !== null);
  if (wanted.every((id) => vector[id] !== null)) return { low: similarity, hasGaps: false };
  const distance = sumBy(wanted, (id) => {
    const value = vector[id];
    return value === null ? 1 : squaredDistance(id, like[id]!, value);
  });
  return { low: similarityOf(distance / wanted.length), hasGaps: true };
}

/**
 * The median of several waters, so that one stray fish does not move it. Null when too little is
 * known of them to match.
 */
export function typicalWater(waters: readonly WaterVector[]): WaterVector | null {
  const typical = tabulate(WATER_VARIABLES, (id) => {
    const values = waters.flatMap((water) => water[id] ?? []);
    return values.length > 0 ? median(values) : null;
  });
  return canBeMatched(typical) ? typical : null;
}

/** What a sampler needs in order to rank and explain the spots of an area. */
export function spotScope(
  { species, like }: Ranking,
  surface: SurfaceField,
  { south, west, north, east }: Bounds,
): Pick<SamplerScope, "fields" | "area"> {
  const matched = like ? Object.values(waterFields(surface)) : [];
  const corners = [
    { lat: south, lon: west },
    { lat: north, lon: east },
  ];
  return {
    fields: ["depth", surface, ...scoringFields(species, surface), ...matched],
    area: boundsAround(corners, EDGE_RADIUS_NM),
  };
}
