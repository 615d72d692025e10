import { proxy } from "valtio";
import type { z } from "zod";
import { storedState } from "./storedState";

const cleanups = new Set<() => void>();

/**
 * Runs `cleanUp` each time an account leaves the phone, by signing out or by being deleted. A guest
 * who signs in carries on, so that runs nothing. Returns the function that stops it.
 */
export function onAccountLeave(cleanUp: () => void): () => void {
  cleanups.add(cleanUp);
  return () => void cleanups.delete(cleanUp);
}

/** Resets every account store, and runs whatever else was passed to `onAccountLeave`. */
export function resetAccountState(): void {
  cleanups.forEach((cleanUp) => cleanUp());
}

/** A Valtio store that goes back to its initial value when an account leaves. */
export function accountState<State extends object>(initial: () => State): State {
  return resetOnLeave(proxy(initial()), initial);
}

/** An `accountState` that is stored between launches. Each field of the schema needs a default. */
export function storedAccountState<State extends object>(
  key: string,
  schema: z.ZodType<State>,
): State {
  return resetOnLeave(storedState(key, schema), () => schema.parse({}));
}

function resetOnLeave<State extends object>(state: State, initial: () => State): State {
  onAccountLeave(() => {
    const fresh = initial();
    for (const field in state) if (!(field in fresh)) delete state[field];
    Object.assign(state, fresh);
  });
  return state;
}
