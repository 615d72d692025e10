// The questions of a first launch. The port becomes home only at the end, so having a home port is
// all that it takes not to be asked.

import { adoptDepthUnit, chooseHomePort } from "@/preferences";
import { chooseSpecies } from "@/preferences/targetSpecies";
import { setupState, type SetupStep } from "@/services/storedStates";
import { type Port, portById } from "@core/chart";
import { nearestRegion } from "@core/geo/regions";
import { defaultSpeciesId, type SpeciesId } from "@core/species";
import { keepsSpecies } from "@core/trips/planner/keptSpecies";

export function showStep(step: SetupStep): void {
  setupState.step = step;
}

/** Takes the port with its depth unit, and forgets a fish that was answered for another coast. */
export function answerPort(portId: string): void {
  const { speciesId } = setupState;
  const from = setupState.portId && portById(setupState.portId);
  if (speciesId && from && !keepsSpecies(speciesId, from, portById(portId)!))
    setupState.speciesId = null;
  setupState.portId = portId;
  adoptDepthUnit(portId);
  showStep("fish");
}

export function answerSpecies(speciesId: SpeciesId): void {
  setupState.speciesId = speciesId;
}

/** The species that was answered, or else the default of the port's region. */
export function answeredSpecies(port: Port, speciesId: SpeciesId | null): SpeciesId {
  return speciesId ?? defaultSpeciesId(nearestRegion(port));
}

export function keepBoatText(field: string, text: string): void {
  setupState.boatTexts[field] = text;
}

export function finishSetup(port: Port): void {
  chooseSpecies(answeredSpecies(port, setupState.speciesId));
  chooseHomePort(port.id);
}
