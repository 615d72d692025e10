import { useCallback, useSyncExternalStore } from "react";
import { snapshot, subscribe } from "valtio";

/**
 * Reads a Valtio store in a component, which renders again when the selected part changes. A
 * selector returns a primitive or a part of the state, never a new object. Valtio's own hook wraps
 * snapshots in proxies whose keys cannot be listed or spread on Hermes; these are plain objects.
 */
export function useStore<State extends object>(store: State): State;
export function useStore<State extends object, Part>(
  store: State,
  select: (state: State) => Part,
): Part;
export function useStore<State extends object>(
  store: State,
  select = (state: State): unknown => state,
) {
  const listen = useCallback((onChange: () => void) => subscribe(store, onChange), [store]);
  return useSyncExternalStore(listen, () => select(readStore(store)));
}

/** A store's present value as plain data, safe to keep or to hand to native code. */
export function readStore<State extends object>(store: State): State {
  return snapshot(store) as State;
}
