import { memoize } from "es-toolkit/function";
import { type MyWater, withOwnRanges } from "./myWater";
import type { Basin, Species, SpeciesId } from "./schema";
import { BASIN_CHANGES, SPECIES } from "./table";

/** What a region says of its fish. */
export interface Fishery {
  basin: Basin;
  /** The fish that its anglers go after, the most sought first. The first is its default. */
  species: readonly {
    id: SpeciesId;
    /** What they call it, if not by its standard name. */
    name?: string;
    /** How far a private boat commonly runs for it. */
    runNm: number;
  }[];
}

/** What makes one species score differently for different anglers. */
export interface SpeciesContext {
  /** Leave it out for anyone without Pro. */
  myWater?: MyWater;
}

export const defaultSpeciesId = (region: Fishery) => region.species[0].id;

/** A species' entry in a region's list, if it is one of the region's fish. */
export function listingOf(id: SpeciesId, region: Fishery) {
  return region.species.find((listed) => listed.id === id);
}

/** What a region calls a species. With no region, its standard name. */
export function speciesName(id: SpeciesId, region: Fishery | undefined): string {
  return (region && listingOf(id, region)?.name) ?? SPECIES[id].name;
}

const standardIn = memoize((region: Fishery) =>
  memoize((id: SpeciesId): Species => {
    const scarcity = SPECIES[id].basins.includes(region.basin) ? "rare" : "absent";
    return {
      ...SPECIES[id],
      ...BASIN_CHANGES[region.basin][id],
      name: speciesName(id, region),
      ...(!listingOf(id, region) && { scarcity }),
    };
  }),
);

/** A species as it is named and scored in a region. Whatever scores, or shows a range, starts here. */
export function resolveSpecies(
  id: SpeciesId,
  { region, myWater }: SpeciesContext & { region?: Fishery } = {},
): Species {
  return withOwnRanges(region ? standardIn(region)(id) : SPECIES[id], myWater?.[id]);
}

export const SCARCITY_WORDS = { rare: "seldom fished here", absent: "not fished here" };

/** "Dorado is seldom fished here", or null for one of the region's own fish. */
export function describeScarcity({ name, scarcity }: Species): string | null {
  return scarcity ? `${name} is ${SCARCITY_WORDS[scarcity]}` : null;
}
