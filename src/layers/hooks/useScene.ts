import { useUnits } from "@/account/preferences";
import { useIsPro } from "@/billing/entitlement";
import { followsSlider, type Scene, type SceneLayer, sceneLayers, slowTick } from "@/layers/scene";
import { layersState, useShownLayers } from "@/layers/settings";
import { timelineState, useMapTime } from "@/layers/timeline";
import { useViewport } from "@/map/camera";
import { useOceanRevision } from "@/ocean";
import { useTargetSpecies } from "@/scoring/targetSpecies";
import { useNow } from "@/services/useNow";
import { useStore } from "@/services/useStore";
import { useThemeName } from "@/ui/theme";
import { useRestedViewport } from "@/waterMatch/hooks/useRestedViewport";
import { useWaterMatchRef } from "@/waterMatch/reference";
import { usePasses } from "./usePasses";
import { useRadarScan } from "./useRadarScan";

function useSceneLayers(): SceneLayer[] {
  return sceneLayers({
    settings: useStore(layersState),
    shown: useShownLayers(),
    speciesId: useTargetSpecies().id,
    match: useWaterMatchRef()?.vector,
    time: useMapTime(),
    passTime: usePasses().passTime,
    scanTime: useRadarScan(),
  });
}

/** What the map should show now. Null until it has a view and the app has a manifest. */
export function useScene(): Scene | null {
  const layers = useSceneLayers();
  const settled = useViewport();
  const rested = useRestedViewport();
  const viewport = layers.some(({ id }) => id === "waterMatch") ? rested : settled;
  const oceanRevision = useOceanRevision(
    layers.some(({ id }) => id === "radar") ? "radar" : undefined,
  );
  const scene = {
    layers,
    isDraft: useStore(timelineState, ({ isDragged }) => isDragged) && layers.some(followsSlider),
    isPro: useIsPro(),
    theme: useThemeName(),
    units: useUnits(),
    revision: [oceanRevision, slowTick(useNow())].join(),
  };
  return viewport && oceanRevision !== null ? { ...scene, viewport } : null;
}
