// The questions of a first launch. The port becomes home only at the end, so having a home port is
// all that it takes not to be asked, and going Back leaves nothing to undo.

import { chooseHomePort } from "@/preferences";
import { chooseSpecies } from "@/preferences/targetSpecies";
import { setupState } from "@/services/storedStates";
import type { Port } from "@core/chart";
import { nearestRegion } from "@core/geo/regions";
import type { SpeciesId } from "@core/species";

export const SETUP_STEPS = ["port", "fish", "boat"] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

export function showStep(step: SetupStep): void {
  setupState.step = step;
}

export function answerPort(portId: string): void {
  setupState.portId = portId;
  showStep("fish");
}

export function answerSpecies(speciesId: SpeciesId): void {
  setupState.speciesId = speciesId;
}

/** The species that was answered if it is fished off the port, and otherwise the region's default. */
export function answeredSpecies(port: Port, speciesId: SpeciesId | null): SpeciesId {
  const { species } = nearestRegion(port);
  return speciesId && species.includes(speciesId) ? speciesId : species[0];
}

export function keepBoatText(field: string, text: string): void {
  setupState.boatTexts[field] = text;
}

export function finishSetup(port: Port): void {
  chooseSpecies(answeredSpecies(port, setupState.speciesId));
  chooseHomePort(port.id);
}
