import { sum } from "es-toolkit/math";
import type { LatLon } from "../../geo";
import type { FieldId } from "../../ocean/layers";
import type { Sampler } from "../../ocean/sampling";
import type { SurfaceField } from "../../scoring/fishScore";
import type { Species } from "../../species";
import { pointsAround } from "./searchArea";

const NEAR_BREAK_KM = 4;
const EDGE_RADIUS_NM = 2.5;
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

/** How far the seabed varies within half a mile, and how far it stands above all of that. */
export function reliefAt(site: Site) {
  const here = waterValueAt(site, "depth");
  const nearby = valuesAround(site, "depth", RELIEF_RADIUS_NM);
  // With a side missing, the slope is only the beach.
  if (here === null || nearby.length < 4) return { spreadM: 0, riseM: 0 };
  return {
    spreadM: Math.max(here, ...nearby) - Math.min(here, ...nearby),
    riseM: Math.min(...nearby) - here,
  };
}
