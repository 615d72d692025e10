import { useIsPro } from "@/access/entitlement";
import { useLegalAreas } from "@/chart/legalAreas";
import { scalesInView } from "@/layers/scales";
import { followsSlider, type Scene, type SceneLayer, sceneLayers, slowTick } from "@/layers/scene";
import { useWaterMatchRef } from "@/layers/waterMatch/reference";
import { useIsMapMoving, useViewport } from "@/map/camera";
import { useOceanRevision } from "@/ocean";
import { useLayerSettings, useShownLayers } from "@/ocean/layerSettings";
import { timelineState, useMapTime } from "@/ocean/timeline";
import { useUnits } from "@/preferences";
import { useMyWater } from "@/preferences/myWater";
import { useFishingRegion, useTargetSpecies } from "@/preferences/targetSpecies";
import { useNow } from "@/services/useNow";
import { useStore } from "@/services/useStore";
import { useThemeName } from "@/ui/theme";
import { centerOf } from "@core/geo";
import type { Viewport } from "@core/geo/viewport";
import { useEffect, useState } from "react";
import { useHeightSurvey } from "./useHeightSurvey";
import { usePasses } from "./usePasses";
import { useRadarScan } from "./useRadarScan";

const REST_MS = 400;

function useSceneLayers(viewport: Viewport | null): SceneLayer[] {
  const choices = {
    settings: useLayerSettings(),
    shown: useShownLayers(),
    speciesId: useTargetSpecies().id,
    region: useFishingRegion(),
    myWater: useMyWater(),
    match: useWaterMatchRef()?.vector,
    time: useMapTime(),
    pass: usePasses().pass,
    scanTime: useRadarScan(),
    heightRange: useHeightSurvey(viewport && centerOf(viewport.bounds))?.range,
  };
  return viewport ? sceneLayers({ ...choices, scales: scalesInView(viewport) }) : [];
}

/** What the map should show now. Null until it has a view and the app has a manifest. */
export function useScene(): Scene | null {
  const settled = useViewport();
  const rested = useRestedViewport();
  const viewport = useWaterMatchRef() ? rested : settled;
  const layers = useSceneLayers(viewport);
  const oceanRevision = useOceanRevision(
    layers.some(({ id }) => id === "radar") ? "radar" : undefined,
  );
  const scene = {
    layers,
    isDraft: useStore(timelineState, ({ isDragged }) => isDragged) && layers.some(followsSlider),
    isPro: useIsPro(),
    theme: useThemeName(),
    units: useUnits(),
    revision: [oceanRevision, useLegalAreas().version, slowTick(useNow())].join(),
  };
  return viewport && oceanRevision !== null ? { ...scene, viewport } : null;
}

/**
 * The viewport, updated only once the map has been still for a moment. WaterMatch scores this one.
 */
function useRestedViewport(): Viewport | null {
  const viewport = useViewport();
  const isMoving = useIsMapMoving();
  const [rested, setRested] = useState(viewport);
  useEffect(() => {
    if (isMoving) return;
    const timer = setTimeout(() => setRested(viewport), REST_MS);
    return () => clearTimeout(timer);
  }, [viewport, isMoving]);
  return rested;
}
