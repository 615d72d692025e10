import { preferencesState } from "@/services/storedStates";
import { useStore } from "@/services/useStore";
import { type Port, portById } from "@core/chart";

const WESTPORT = portById("westport-wa")!;

const portOr = (id: string | null, fallback: Port) => (id && portById(id)) || fallback;

/** The home port, which is Westport until the user has chosen one. */
export function homePort(): Port {
  return portOr(preferencesState.homePortId, WESTPORT);
}

export function useHomePort(): Port {
  return useStore(preferencesState, ({ homePortId }) => portOr(homePortId, WESTPORT));
}

export function rememberPort(id: string): void {
  preferencesState.lastPortId = id;
}

/** The port last planned from or looked up, or else the home port. */
export function lastPort(): Port {
  return portOr(preferencesState.lastPortId, homePort());
}
