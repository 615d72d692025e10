import { useWaterMatchRef } from "@/layers/waterMatch/reference";
import { useLayerSettings, useShownLayers, visibleWaterLayers } from "@/ocean/layerSettings";
import { type PassChoice, timelineState } from "@/ocean/timeline";
import { useNow } from "@/services/useNow";
import { useStore } from "@/services/useStore";
import { isPassCurrent } from "@core/ocean/sampling";
import { useFrameTimes } from "./useFrameTimes";

const OBSERVED_LAYER_IDS = ["sst", "chlorophyll", "clarity", "hyperspectral"] as const;

/**
 * The passes of the last 72 h for the topmost of the water's layers, oldest first, and the one on
 * show if the user has picked one. A layer that no satellite observes has none.
 */
export function usePasses(): { passes: PassChoice[]; pass: PassChoice | null } {
  const now = useNow();
  const picked = useStore(timelineState, (state) => state.pass);
  const settings = useLayerSettings();
  const top = visibleWaterLayers(useShownLayers(), settings).pop();
  const layerId = OBSERVED_LAYER_IDS.find((id) => id === (top === "sst" ? settings.surface : top));
  const times = useFrameTimes(layerId);
  if (useWaterMatchRef() || !layerId) return { passes: [], pass: null };

  const passes = times
    .filter((time) => isPassCurrent(time, now))
    .map((time) => ({ layerId, time }));
  const pass = passes.find(({ time }) => picked?.layerId === layerId && picked.time === time);
  return { passes, pass: pass ?? null };
}
