import { compassState } from "@/services/storedStates";
import { nowState } from "@/services/useNow";
import { useStore } from "@/services/useStore";
import type { Compass } from "@core/format/navigation";
import { DAY_MS } from "@core/time";
import { useMemo } from "react";

/** The user's choice of magnetic or true, to pass to `formatBearing` and `formatRangeAndBearing`. */
export function useCompass(): Compass {
  const { north } = useStore(compassState);
  const time = useStore(nowState, ({ now }) => now - (now % DAY_MS));
  return useMemo(() => ({ north, time }), [north, time]);
}

export function chooseNorth(north: Compass["north"]): void {
  compassState.north = north;
}
