import { showHomeView } from "@/chart/homeView";
import { chooseSpecies, targetSpeciesId } from "@/preferences/targetSpecies";
import { preferencesState, steeringState } from "@/services/storedStates";
import { showToast } from "@/ui/Toast";
import { type Port, portById } from "@core/chart";
import { nearestRegion } from "@core/geo/regions";
import { defaultSpeciesId, speciesName } from "@core/species";
import { keepsSpecies } from "@core/trips/planner/keptSpecies";
import { subscribeKey } from "valtio/utils";

/** Has the map and the target species follow a change of home port, made here or on another phone. */
export function followHomePort(): () => void {
  let lastId = preferencesState.homePortId;
  return subscribeKey(preferencesState, "homePortId", (portId) => {
    // A first port needs nothing: the map opens on it, and its fish has just been chosen.
    const port = portId && portById(portId);
    if (lastId && port) moveHome(portById(lastId) ?? port, port);
    lastId = portId;
  });
}

function moveHome(from: Port, port: Port): void {
  // At the helm, the map stays with the boat.
  if (steeringState.helm !== "on") showHomeView(port);
  const region = nearestRegion(port);
  if (keepsSpecies(targetSpeciesId(), from, port)) return;
  chooseSpecies(defaultSpeciesId(region));
  showToast(`${speciesName(targetSpeciesId(), region)} is now your target.`);
}
