import { boundsAround, boundsOverlap, type LatLon } from "../geo";
import bundled from "./data/borders.json";
import type { Border, Country, Shape } from "./legalSchemas";
import { nearestEdge, shapeContains } from "./shapes";

/** How far from a border its side still tells the country. */
const BORDER_REACH_NM = 100;

export const BUNDLED_BORDERS = bundled.borders as Border[];
const NEIGHBORS_WATERS = bundled.neighbors as { country: Country; shape: Shape }[];

/** Whose side of the bundled borders a point at sea is on. */
export function countryAt(point: LatLon): Country {
  return NEIGHBORS_WATERS.find(({ shape }) => shapeContains(shape, point))?.country ?? "US";
}

/** Whether `countryAt` may give another answer within some distance of a point. */
export function isNearOtherWaters(point: LatLon, withinNm: number): boolean {
  return NEIGHBORS_WATERS.some(({ shape }) => nearestEdge(shape, point, withinNm));
}

export function nearestBorder(borders: readonly Border[], point: LatLon, withinNm: number) {
  const reach = boundsAround([point], withinNm);
  let nearest = null;
  for (const border of borders) {
    if (!boundsOverlap(border.shape.bounds, reach)) continue;
    const edge = nearestEdge(border.shape, point, withinNm);
    if (edge && (!nearest || edge.distanceNm < nearest.distanceNm)) nearest = { ...edge, border };
  }
  return nearest;
}

/** The country by the side of the nearest border. Null far from any, or beyond a border's end. */
export function countryBeside(borders: readonly Border[], point: LatLon): Country | null {
  const nearest = nearestBorder(borders, point, BORDER_REACH_NM);
  if (!nearest || Math.abs(nearest.rightNm) < nearest.distanceNm / 2) return null;
  return nearest.rightNm > 0 ? nearest.border.neighbor : "US";
}
