import { uniq } from "es-toolkit/array";
import { memoize } from "es-toolkit/function";
import { mapValues } from "es-toolkit/object";
import { upperFirst } from "es-toolkit/string";
import type { FishWord } from "./fishWords";
import { type MyWater, withOwnRanges } from "./myWater";
import { type Basin, type Species, SPECIES_IDS, type SpeciesId } from "./schema";
import { BASIN_CHANGES, SPECIES } from "./table";

/** What a region says of its fish. */
export interface Fishery {
  basin: Basin;
  /** Set where the trawl surveys that rate the bottom reach. */
  isSurveyed?: true;
  /** The fish that its anglers go after, the most sought first. The first is its default. */
  species: readonly {
    id: SpeciesId;
    /** What they call it, if not by its standard name. */
    name?: string;
    /** A word that means this fish here, and another on other coasts. */
    alias?: FishWord;
    /** How far a private boat commonly runs for it. */
    runNm: number;
  }[];
}

/** What makes one species score differently for different anglers. */
export interface SpeciesContext {
  /** Leave it out for anyone without Pro. */
  myWater?: MyWater;
}

export const speciesIdsOf = (region: Fishery) => region.species.map(({ id }) => id);

export const defaultSpeciesId = (region: Fishery) => region.species[0].id;

/** A species' entry in a region's list, if it is one of the region's fish. */
export function listingOf(id: SpeciesId, region: Fishery) {
  return region.species.find((listed) => listed.id === id);
}

/** What a region calls a species. With no region, its standard name. */
export function speciesName(id: SpeciesId, region: Fishery | undefined): string {
  return (region && listingOf(id, region)?.name) ?? SPECIES[id].name;
}

/**
 * Whether a species gets a score in a region. A surface fish strays wherever in its basins the water
 * suits it. Any other keeps to the regions that list it, since its depths are found on every coast.
 */
export function isInRange(id: SpeciesId, region: Fishery): boolean {
  const { habitat, basins } = SPECIES[id];
  return habitat === "surface" ? basins.includes(region.basin) : !!listingOf(id, region);
}

/** Every species: a region's own first, then its strays, then those that it does not score. */
export function allSpeciesIds(region: Fishery): SpeciesId[] {
  const strays = SPECIES_IDS.filter((id) => isInRange(id, region));
  return uniq([...speciesIdsOf(region), ...strays, ...SPECIES_IDS]);
}

/**
 * Names a species in one basin, such as "albacoreAtlantic". In its first basin that is its plain id,
 * under which earlier versions stored My water.
 */
export function stockIdOf(id: SpeciesId, { basin }: Fishery): string {
  return SPECIES[id].basins.indexOf(basin) > 0 ? id + upperFirst(basin) : id;
}

const standardIn = memoize((region: Fishery) =>
  memoize((id: SpeciesId): Species => {
    const species = {
      ...SPECIES[id],
      ...BASIN_CHANGES[region.basin][id],
      name: speciesName(id, region),
    };
    if (!isInRange(id, region))
      return { ...species, scarcity: "absent", weights: mapValues(species.weights, () => 0) };
    if (species.basis === "surveyed" && !region.isSurveyed) species.basis = "unsurveyed";
    return listingOf(id, region) ? species : { ...species, scarcity: "rare" };
  }),
);

/** A species as it is named and scored in a region. Whatever scores, or shows a range, starts here. */
export function resolveSpecies(
  id: SpeciesId,
  { region, myWater }: SpeciesContext & { region: Fishery },
): Species {
  const standard = standardIn(region)(id);
  return isInRange(id, region)
    ? withOwnRanges(standard, myWater?.[stockIdOf(id, region)])
    : standard;
}

export const SCARCITY_NOTES = { rare: "Seldom fished here", absent: "Not scored here" };

/** What stands in place of a species' score outside its range. Null within it. */
export function describeOutOfRange({ name, scarcity }: Species): string | null {
  return scarcity === "absent" ? `${name} is not scored in this region` : null;
}
