import type { Port } from "../../chart";
import type { LatLon } from "../../geo";
import { nearestRegion } from "../../geo/regions";
import { listingOf, SPECIES, type SpeciesId } from "../../species";
import { offsetBy } from "../routing";
import { MAX_RUN_NM, type RangeLimit, type TripRequest } from "./request";

/** How far to look for a fish that the region does not list. Model-labelled. */
const UNLISTED_RUN_NM = { troll: 60, drift: 30 };
/**
 * The radius searched around a named place. A troller covers more of a named ground than a boat
 * that drifts.
 */
const AROUND_PLACE_NM = { troll: 8, drift: 4 };
const STEPS_TO_EDGE = 30;
const LONGEST_STEP_NM = 2;

/** A ring of water, around the named place or else the harbor entrance. */
export interface SearchArea extends RangeLimit {
  center: LatLon;
  isNamed: boolean;
  /** The longest run by water from the harbor entrance. */
  maxRunNm: number;
}

export function searchArea(request: TripRequest, port: Port, speciesId: SpeciesId): SearchArea {
  const { method } = SPECIES[speciesId];
  if (request.place) {
    const { lat, lon } = request.place;
    const toNm = AROUND_PLACE_NM[method];
    return {
      center: { lat, lon },
      isNamed: true,
      fromNm: 0,
      toNm,
      maxRunNm: MAX_RUN_NM,
    };
  }
  const usualNm = listingOf(speciesId, nearestRegion(port))?.runNm ?? UNLISTED_RUN_NM[method];
  const range = request.range ?? { fromNm: 0, toNm: usualNm };
  return { center: port.entrance, isNamed: false, ...range, maxRunNm: range.toNm };
}

/** Evenly spaced points over an area, its center among them. */
export function pointsOver(
  { center, fromNm, toNm }: Pick<SearchArea, "center" | "fromNm" | "toNm">,
  stepNm = Math.min(LONGEST_STEP_NM, toNm / STEPS_TO_EDGE),
): LatLon[] {
  const steps = Math.round(toNm / stepNm);
  const points = [];
  for (let north = -steps; north <= steps; north++) {
    for (let east = -steps; east <= steps; east++) {
      const nm = Math.hypot(east, north) * stepNm;
      if (nm >= fromNm && nm <= toNm) points.push(offsetBy(center, east * stepNm, north * stepNm));
    }
  }
  return points;
}

/** The four points this far east, north, west and south, in that order. */
export function pointsAround(point: LatLon, nm: number): LatLon[] {
  return [nm, -nm].flatMap((side) => [offsetBy(point, side, 0), offsetBy(point, 0, side)]);
}
