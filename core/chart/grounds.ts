import type { LatLon } from "../geo";
import type { SpeciesId } from "../species";
import grounds from "./data/grounds.json";
import { bundledLegalAreas } from "./legalAreas";
import type { Ground } from "./schemas";

export const GROUNDS = grounds as readonly Ground[];

/** The bundled closure at a point. `LegalAreas` also knows the published ones. */
export function closedAreaAt(point: LatLon, speciesId: SpeciesId) {
  return bundledLegalAreas().closedAreaAt(point, speciesId);
}
