import { radarLoop } from "@/layers/radarLoop";
import { useShownLayers } from "@/layers/settings";
import { useHoursAhead } from "@/layers/timeline";
import { useNow } from "@/services/useNow";
import { useState } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { useFrameStep } from "./useFrameStep";
import { useFrameTimes } from "./useFrameTimes";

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
  useFrameStep(isShown && isAtNow && !isStill && loop.length > 1, FRAME_MS, () =>
    setFramesBack(framesBack > -REST_FRAMES ? framesBack - 1 : loop.length - 1),
  );
  return isAtNow ? (loop[framesBack] ?? loop[0] ?? now) : null;
}
