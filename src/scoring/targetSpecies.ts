import { savedAccountState } from "@/services/accountState";
import { useStore } from "@/services/useStore";
import { SPECIES, type Species, type SpeciesId, speciesIdSchema } from "@core/species";
import { z } from "zod";

const targetState = savedAccountState(
  "target-species",
  z.object({ speciesId: speciesIdSchema.default("albacore") }),
);

/** The species chosen on the map. */
export function useTargetSpecies(): Species {
  return SPECIES[useStore(targetState, ({ speciesId }) => speciesId)];
}

export function targetSpeciesId(): SpeciesId {
  return targetState.speciesId;
}

export function chooseSpecies(speciesId: SpeciesId): void {
  targetState.speciesId = speciesId;
}
