import { proxy } from "valtio";
import { currentTime } from ".";
import { keepFresh } from "./connection";
import { useStore } from "./useStore";

const TICK_MS = 30_000;

export const nowState = proxy({ now: 0 });

/** The current time, updated every `TICK_MS`. Components use it in place of reading the clock. */
export function useNow(): number {
  return useStore(nowState, ({ now }) => now);
}

export function refreshNow(): void {
  nowState.now = currentTime();
}

export function followClock(): () => void {
  return keepFresh(refreshNow, TICK_MS);
}
