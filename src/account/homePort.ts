import { showHomeView } from "@/chart/homeView";
import { chooseSpecies, targetSpeciesId } from "@/preferences/targetSpecies";
import { preferencesState, steeringState } from "@/services/storedStates";
import { showToast } from "@/ui/Toast";
import { type Port, portById } from "@core/chart";
import { nearestRegion } from "@core/geo/regions";
import { defaultSpeciesId, listingOf, speciesName } from "@core/species";
import { subscribeKey } from "valtio/utils";

/** Has the map and the target species follow a change of home port, made here or on another phone. */
export function followHomePort(): () => void {
  let lastId = preferencesState.homePortId;
  return subscribeKey(preferencesState, "homePortId", (portId) => {
    // A first port needs nothing: the map opens on it, and its fish has just been chosen.
    const port = lastId && portId && portById(portId);
    lastId = portId;
    if (port) moveHome(port);
  });
}

function moveHome(port: Port): void {
  // At the helm, the map stays with the boat.
  if (steeringState.helm !== "on") showHomeView(port);
  const region = nearestRegion(port);
  if (listingOf(targetSpeciesId(), region)) return;
  chooseSpecies(defaultSpeciesId(region));
  showToast(`${speciesName(targetSpeciesId(), region)} is now your target.`);
}
