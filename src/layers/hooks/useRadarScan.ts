import { radarLoop } from "@/layers/radarLoop";
import { openViewGrids, readView } from "@/layers/viewGrids";
import { useViewport } from "@/map/camera";
import { useOceanQuery } from "@/ocean";
import { useShownLayers } from "@/ocean/layerSettings";
import { useHoursAhead } from "@/ocean/timeline";
import { createLog } from "@/services/log";
import { useNow } from "@/services/useNow";
import type { Viewport } from "@core/geo/viewport";
import { anchoredView, sizedToCells } from "@core/render/raster";
import { skipToken } from "@tanstack/react-query";
import { useState } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { useFrameStep } from "./useFrameStep";
import { useFrameTimes } from "./useFrameTimes";

const log = createLog("layers/useRadarScan");

const FRAME_MS = 500;
/** How many extra frames the loop pauses on the newest scan. */
const REST_FRAMES = 3;

/**
 * The time of the radar scan to show, looping over the last hour. Null unless the slider is at Now.
 */
export function useRadarScan(): number | null {
  const isAtNow = useHoursAhead() === 0;
  const now = useNow();
  const isShown = useShownLayers().includes("radar");
  const loop = radarLoop(useFrameTimes(isShown ? "radar" : undefined), now);
  const isStill = useReducedMotion();
  const [framesBack, setFramesBack] = useState(0);
  const isLooping = isShown && isAtNow && !isStill && loop.length > 1;
  usePreloadedScans(isLooping ? loop.slice(1) : []);
  useFrameStep(isLooping, FRAME_MS, () =>
    setFramesBack(framesBack > -REST_FRAMES ? framesBack - 1 : loop.length - 1),
  );
  return isAtNow ? (loop[framesBack] ?? loop[0] ?? now) : null;
}

/**
 * Loads the loop's scans in one batch. Its first lap would otherwise request them one at a time.
 */
function usePreloadedScans(times: number[]): void {
  const viewport = useViewport(times.length > 0);
  useOceanQuery({
    queryKey: ["radar scans", times, viewport],
    queryFn: viewport ? () => loadScans(times, viewport) : skipToken,
  });
}

/** Fills the cache of view grids, so the query itself keeps nothing. */
async function loadScans(times: number[], viewport: Viewport): Promise<null> {
  const requests = times.map((time) => ({ field: "radar" as const, time }));
  await readView(anchoredView(viewport), (scope) =>
    openViewGrids(sizedToCells(scope, requests), requests),
  ).catch(log.warn);
  return null;
}
