import { sum } from "es-toolkit/math";
import type { SolunarPhase } from "../../conditions/almanac";
import { bearingOfVector, type Bounds, type LatLon } from "../../geo";
import type { FieldId } from "../../ocean/layers";
import { forecastWindow, type OceanSource, openSampler, type Sampler } from "../../ocean/sampling";
import {
  type FishScore,
  scorePoint,
  scoringFields,
  type SurfaceField,
} from "../../scoring/fishScore";
import type { Species } from "../../species";
import { HOUR_MS, startOfHour } from "../../time";
import { pointsAround } from "./searchArea";

const NEAR_BREAK_KM = 4;
/** The farthest from a site that its surroundings are read. */
export const EDGE_RADIUS_NM = 2.5;
const RELIEF_RADIUS_NM = 0.5;
/**
 * The ratio of chlorophyll that counts as a color edge. Chlorophyll that doubles within five miles
 * shows as a change of color.
 */
const COLOR_EDGE_RATIO = 2;

export interface Water {
  sampler: Sampler;
  surface: SurfaceField;
}

/** Loads all that scores some species over an area, for as long as FishScore reaches. */
export async function loadWater(
  ocean: OceanSource,
  scope: { targets: readonly Species[]; surface: SurfaceField; area: Bounds; now: number },
): Promise<Water> {
  const { targets, surface, area, now } = scope;
  const sampler = await openSampler(ocean, {
    fields: ["depth", surface, ...targets.flatMap((species) => scoringFields(species, surface))],
    area,
    span: { start: startOfHour(now - HOUR_MS), end: forecastWindow(now).end },
    now,
  });
  return { sampler, surface };
}

/** One place at one time, to be judged for one species. */
export interface Site {
  water: Water;
  species: Species;
  point: LatLon;
  time: number;
}

export function waterValueAt({ water, point, time }: Site, field: FieldId): number | null {
  return water.sampler.sample(field, point, time).value;
}

export function scoreSite(site: Site, solunarPhase: SolunarPhase): FishScore {
  const { water, species, point, time } = site;
  return scorePoint(water.sampler, { species, point, time, solunarPhase, surface: water.surface });
}

function valuesAround(site: Site, field: FieldId, nm: number): number[] {
  return pointsAround(site.point, nm).flatMap(
    (point) => waterValueAt({ ...site, point }, field) ?? [],
  );
}

export function sideOfBreak(site: Site): "Warm" | "Cool" | null {
  if ((waterValueAt(site, "breakDistance") ?? Infinity) > NEAR_BREAK_KM) return null;
  const here = waterValueAt(site, site.water.surface);
  const nearby = valuesAround(site, site.water.surface, EDGE_RADIUS_NM);
  if (here === null || nearby.length === 0) return null;
  return here >= sum(nearby) / nearby.length ? "Warm" : "Cool";
}

export function isOnColorEdge(site: Site): boolean {
  const nearby = valuesAround(site, "chlorophyll", EDGE_RADIUS_NM);
  return Math.max(...nearby) >= COLOR_EDGE_RATIO * Math.min(...nearby);
}

/** The shape of the seabed within half a mile, or null where part of it is unknown or ashore. */
export function seabedShapeAt(site: Site) {
  const here = waterValueAt(site, "depth");
  const nearby = valuesAround(site, "depth", RELIEF_RADIUS_NM);
  if (here === null || nearby.length < 4) return null;
  const [east, north, west, south] = nearby;
  return {
    spreadM: Math.max(here, ...nearby) - Math.min(here, ...nearby),
    /** How far the site stands above all that is around it, and how far it lies below. */
    riseM: Math.min(...nearby) - here,
    dipM: here - Math.max(...nearby),
    downhill: bearingOfVector(east - west, north - south),
  };
}
