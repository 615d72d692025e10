import { useIsPro } from "@/access/entitlement";
import { followsSlider, type Scene, type SceneLayer, sceneLayers, slowTick } from "@/layers/scene";
import { useRestedViewport } from "@/layers/waterMatch/hooks/useRestedViewport";
import { useWaterMatchRef } from "@/layers/waterMatch/reference";
import { useViewport } from "@/map/camera";
import { useOceanRevision } from "@/ocean";
import { useShownLayers } from "@/ocean/layerSettings";
import { timelineState, useMapTime } from "@/ocean/timeline";
import { useUnits } from "@/preferences";
import { useTargetSpecies } from "@/preferences/targetSpecies";
import { layersState } from "@/services/storedStates";
import { useNow } from "@/services/useNow";
import { useStore } from "@/services/useStore";
import { useThemeName } from "@/ui/theme";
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
