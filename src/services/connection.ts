import type { Endpoint } from "@core/api/endpoint";
import { AppState } from "react-native";
import { proxy } from "valtio";
import { subscribeKey } from "valtio/utils";
import { watchRetries } from "./backoff";
import { useStore } from "./useStore";

/** Whether our own server answered the last call. A phone can show bars and reach nothing. */
export const connectionState = proxy({
  isOnline: true,
  /** False from launch until the first reply. Until then `isOnline` is only assumed. */
  hasAnswered: false,
});

/** Whether the server is known to answer. False at launch, so that callers use the cache at once. */
export function isReachable({ isOnline, hasAnswered }: typeof connectionState): boolean {
  return isOnline && hasAnswered;
}

export class OfflineError extends Error {
  constructor(cause?: unknown) {
    super("No signal. Try again when you have one.", { cause });
  }
}

export function useIsOnline(): boolean {
  return useStore(connectionState, ({ isOnline }) => isOnline);
}

/** Calls back whenever the user comes back to the app. */
export function watchReturns(listener: () => void): () => void {
  const changes = AppState.addEventListener(
    "change",
    (status) => status === "active" && listener(),
  );
  return () => changes.remove();
}

/**
 * Runs a job now, on a timer while the app is on screen, and on each return of the app or the signal.
 * When one of its `endpoints` fails, it also runs as each wait of the backoff ends.
 */
export function keepFresh(
  job: () => void,
  everyMs: number,
  endpoints: readonly Endpoint[] = [],
): () => void {
  job();
  const runIfOnScreen = () => AppState.currentState !== "background" && job();
  const timer = setInterval(runIfOnScreen, everyMs);
  const stopRetrying = watchRetries(endpoints, runIfOnScreen);
  const stopOnReturns = watchReturns(job);
  const stopWatching = subscribeKey(connectionState, "isOnline", (isOnline) => isOnline && job());
  return () => {
    clearInterval(timer);
    stopRetrying();
    stopOnReturns();
    stopWatching();
  };
}
