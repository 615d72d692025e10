import { targetSpeciesState } from "@/services/storedStates";
import { useStore } from "@/services/useStore";
import { SPECIES, type Species, type SpeciesId } from "@core/species";

/** The species chosen on the map. */
export function useTargetSpecies(): Species {
  return SPECIES[useStore(targetSpeciesState, ({ speciesId }) => speciesId)];
}

export function targetSpeciesId(): SpeciesId {
  return targetSpeciesState.speciesId;
}

export function chooseSpecies(speciesId: SpeciesId): void {
  targetSpeciesState.speciesId = speciesId;
}
