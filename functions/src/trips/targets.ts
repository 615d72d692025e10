import type { Reply } from "@core/api/trips";
import type { Region } from "@core/geo/regions";
import {
  FISH_WORDS,
  type FishWord,
  isInRange,
  type SpeciesId,
  speciesIdsOf,
  speciesName,
} from "@core/species";
import {
  knownPort,
  MAX_TRIP_SPECIES,
  portRegion,
  speciesList,
  type TripRequest,
} from "@core/trips/planner";
import { intersection, uniq } from "es-toolkit/array";

const SUGGESTED_SPECIES = 3;

const isFishWord = (name: string): name is FishWord => name in FISH_WORDS;

/**
 * The species that a message's fish mean at a port, or null if one of them means nothing there. The
 * `last` request settles which tuna or marlin, unless it was for another region.
 */
export function speciesMeant(
  names: readonly (SpeciesId | FishWord)[],
  portId: string,
  last: TripRequest,
): SpeciesId[] | null {
  const region = portRegion(portId);
  const current = region === portRegion(last.portId) ? last.speciesIds : [];
  const meant = names.map((name) => (isFishWord(name) ? meaningOf(name, region, current) : [name]));
  return meant.every((ids) => ids.length > 0) ? uniq(meant.flat()) : null;
}

function meaningOf(word: FishWord, region: Region, current: readonly SpeciesId[]): SpeciesId[] {
  const aliased = region.species.find(({ alias }) => alias === word);
  if (aliased) return [aliased.id];
  const { ids, meansAll } = FISH_WORDS[word];
  if (meansAll) return intersection(ids, speciesIdsOf(region));
  const kept = intersection(current, ids).filter((id) => isInRange(id, region));
  return kept.length > 0 ? kept : intersection(speciesIdsOf(region), ids).slice(0, 1);
}

/** Asks what to fish for, with the port's own fish as choices. */
export function askWhichSpecies(request: TripRequest): Reply {
  const region = portRegion(request.portId);
  const ids = speciesIdsOf(region);
  return {
    text: `What are you fishing for? I can plan for up to ${MAX_TRIP_SPECIES} of ${speciesList(ids, region).toLowerCase()}.`,
    suggestions: ids.slice(0, SUGGESTED_SPECIES).map((id) => ({
      label: speciesName(id, region),
      request: { ...request, speciesIds: [id] },
    })),
  };
}

/** Asks for other fish if any of a request's is out of its range at the port. */
export function objectionToSpecies(request: TripRequest): Reply | null {
  const region = portRegion(request.portId);
  const absent = request.speciesIds.filter((id) => !isInRange(id, region));
  if (absent.length === 0) return null;
  const { text, suggestions } = askWhichSpecies(request);
  const names = speciesList(absent, region, "or").toLowerCase();
  return {
    text: `I have no score for ${names} off ${knownPort(request.portId).name}. ${text}`,
    suggestions,
  };
}
