import { isPointInPolygon } from "geolib";
import { boundsAround, boundsContain, type LatLon } from "../geo";
import type { SpeciesId } from "../species";
import closedAreas from "./data/closedAreas.json";
import grounds from "./data/grounds.json";
import type { ClosedArea, Ground } from "./schemas";

export const GROUNDS = grounds as readonly Ground[];

/**
 * Areas that are closed to fishing. The list is incomplete and dated: water outside them is not
 * known to be open.
 */
export const CLOSED_AREAS = closedAreas as readonly ClosedArea[];

const BOXES = CLOSED_AREAS.map(({ polygon }) => boundsAround(polygon));

export function closedAreaAt(point: LatLon, speciesId: SpeciesId): ClosedArea | undefined {
  return CLOSED_AREAS.find(
    ({ speciesIds, polygon }, index) =>
      boundsContain(BOXES[index], point) &&
      speciesIds.includes(speciesId) &&
      isPointInPolygon(point, polygon),
  );
}
