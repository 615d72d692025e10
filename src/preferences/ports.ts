import { preferencesState } from "@/services/storedStates";
import { useStore } from "@/services/useStore";
import { type Port, portById } from "@core/chart";

const WESTPORT = portById("westport-wa")!;

const portOr = (id: string | null, fallback: Port) => (id && portById(id)) || fallback;

/** Westport, until the user has chosen. */
export function homePort(): Port {
  return portOr(preferencesState.homePortId, WESTPORT);
}

export function useHomePort(): Port {
  return useStore(preferencesState, homePort);
}

export function rememberPort(id: string): void {
  preferencesState.lastPortId = id;
}

/** The port last planned from or looked up, or else the home port. */
export function lastPort(): Port {
  return portOr(preferencesState.lastPortId, homePort());
}
