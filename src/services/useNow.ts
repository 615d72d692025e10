import { proxy } from "valtio";
import { currentTime } from ".";
import { keepFresh } from "./connection";
import { useStore } from "./useStore";

const TICK_MS = 30_000;

export const nowState = proxy({ now: 0 });

/** The time, for anything on screen that ages. */
export function useNow(): number {
  return useStore(nowState, ({ now }) => now);
}

export function refreshNow(): void {
  nowState.now = currentTime();
}

export function followClock(): () => void {
  return keepFresh(refreshNow, TICK_MS);
}
