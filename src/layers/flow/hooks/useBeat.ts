import { STEPS_PER_SECOND } from "@core/render/flow";
import { useCallback } from "react";
import {
  type FrameInfo,
  type SharedValue,
  useFrameCallback,
  useSharedValue,
} from "react-native-reanimated";

/** Short of a whole step, so that a frame which comes a little early is not passed over. */
const LEAST_APART_MS = 1000 / STEPS_PER_SECOND - 4;

/** Changes once for each step, on the UI thread. Layers share it, so they redraw in the same frames. */
export function useBeat(): SharedValue<number> {
  const beat = useSharedValue(0);
  useFrameCallback(
    useCallback(
      ({ timestamp }: FrameInfo) => {
        "worklet";
        if (timestamp - beat.get() >= LEAST_APART_MS) beat.set(timestamp);
      },
      [beat],
    ),
  );
  return beat;
}
