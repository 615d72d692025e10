import { showHomeView } from "@/chart/homeView";
import { chooseSpecies, targetSpeciesId } from "@/preferences/targetSpecies";
import { preferencesState, steeringState } from "@/services/storedStates";
import { portById } from "@core/chart";
import { nearestRegion } from "@core/geo/regions";
import { subscribeKey } from "valtio/utils";

/** Has the map and the target species follow a change of home port, made here or on another phone. */
export function followHomePort(): () => void {
  let lastId = preferencesState.homePortId;
  return subscribeKey(preferencesState, "homePortId", (portId) => {
    const isFirst = lastId === null;
    lastId = portId;
    const port = portId && portById(portId);
    if (!port) return;
    // The map opens on a first port by itself, and at the helm it stays with the boat.
    if (!isFirst && steeringState.helm !== "on") showHomeView(port);
    const { species } = nearestRegion(port);
    if (!species.includes(targetSpeciesId())) chooseSpecies(species[0]);
  });
}
