import { useSurfaceField } from "@/ocean/layerSettings";
import { timelineState } from "@/ocean/timeline";
import { useNow } from "@/services/useNow";
import { useStore } from "@/services/useStore";
import { isPassCurrent } from "@core/ocean/sampling";
import { useFrameTimes } from "./useFrameTimes";

/** The SST passes of the last 72 h, oldest first, and the one on show if the user has picked one. */
export function usePasses(): { passTimes: number[]; passTime: number | undefined } {
  const now = useNow();
  const picked = useStore(timelineState, (state) => state.passTime);
  const passTimes = useFrameTimes(useSurfaceField()).filter((time) => isPassCurrent(time, now));
  return { passTimes, passTime: passTimes.find((time) => time === picked) };
}
