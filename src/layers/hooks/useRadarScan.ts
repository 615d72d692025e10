import { radarLoop } from "@/layers/radarLoop";
import { openViewGrids, readView } from "@/layers/viewGrids";
import { useViewport } from "@/map/camera";
import { useOceanRevision } from "@/ocean";
import { useShownLayers } from "@/ocean/layerSettings";
import { useHoursAhead } from "@/ocean/timeline";
import { createLog } from "@/services/log";
import { useNow } from "@/services/useNow";
import { rasterView } from "@core/render/raster";
import { useEffect, useEffectEvent, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { useFrameStep } from "./useFrameStep";
import { useFrameTimes } from "./useFrameTimes";

const log = createLog("layers/useRadarScan");

const FRAME_MS = 500;
/** The loop rests on the newest scan for this many frames more. */
const REST_FRAMES = 3;

/** The scan on show as the last hour loops. Radar is no forecast, so there is none away from now. */
export function useRadarScan(): number | null {
  const isAtNow = useHoursAhead() === 0;
  const now = useNow();
  const loop = radarLoop(useFrameTimes("radar"), now);
  const isShown = useShownLayers().includes("radar");
  const isStill = useReducedMotion();
  const [framesBack, setFramesBack] = useState(0);
  const isLooping = isShown && isAtNow && !isStill && loop.length > 1;
  useEarlierScans(isLooping ? loop.slice(1) : []);
  useFrameStep(isLooping, FRAME_MS, () =>
    setFramesBack(framesBack > -REST_FRAMES ? framesBack - 1 : loop.length - 1),
  );
  return isAtNow ? (loop[framesBack] ?? loop[0] ?? now) : null;
}

/** Fetches the scans together, where the loop's first lap would ask for them one at a time. */
function useEarlierScans(times: number[]): void {
  const viewport = useViewport();
  const revision = useOceanRevision();
  const load = useEffectEvent(async () => {
    if (!viewport || times.length === 0) return;
    const requests = times.map((time) => ({ field: "radar" as const, time }));
    await readView(rasterView(viewport), (scope) => openViewGrids(scope, requests));
  });
  const timesKey = times.join();
  useEffect(() => void load().catch(log.warn), [timesKey, viewport, revision]);
}
