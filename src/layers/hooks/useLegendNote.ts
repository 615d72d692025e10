import { drawingState } from "@/layers/drawing";
import { useShownLayers } from "@/layers/settings";
import { useHoursAhead } from "@/layers/timeline";
import { useStore } from "@/services/useStore";

/** Why a layer that is switched on is not on the map. */
export function useLegendNote(): string | null {
  const status = useStore(drawingState, (state) => state.status);
  const hasRadar = useShownLayers().includes("radar");
  const isAtNow = useHoursAhead() === 0;
  if (status === "slow") return "Loading ocean data…";
  if (status === "failed")
    return "The layers could not be drawn. Free some space on the phone, then move the map.";
  return hasRadar && !isAtNow ? "Radar shows only at Now" : null;
}
