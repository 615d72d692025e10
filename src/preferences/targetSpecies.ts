import { targetSpeciesState } from "@/services/storedStates";
import { useStore } from "@/services/useStore";
import { resolveSpecies, type Species, type SpeciesId } from "@core/species";
import { useMyWater } from "./myWater";

/** The species chosen on the map, as it scores for this angler. */
export function useTargetSpecies(): Species {
  const id = useStore(targetSpeciesState, ({ speciesId }) => speciesId);
  return resolveSpecies(id, { myWater: useMyWater() });
}

export function targetSpeciesId(): SpeciesId {
  return targetSpeciesState.speciesId;
}

export function chooseSpecies(speciesId: SpeciesId): void {
  targetSpeciesState.speciesId = speciesId;
}
