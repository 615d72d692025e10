import type { LatLon } from "../../geo";
import { nearestRegion } from "../../geo/regions";
import { isInRange, listingOf, type SpeciesId } from "../../species";

/**
 * Whether a chosen fish stays at a change of port. It does if the new region lists it, or if it was
 * chosen as a stray and strays there too.
 */
export function keepsSpecies(id: SpeciesId, fromPort: LatLon, toPort: LatLon): boolean {
  const [from, to] = [nearestRegion(fromPort), nearestRegion(toPort)];
  if (listingOf(id, to)) return true;
  return !listingOf(id, from) && from.basin === to.basin && isInRange(id, to);
}
