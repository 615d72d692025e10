import {
  advanceSwarm,
  createSwarm,
  type Flow,
  type FlowField,
  type Swarm,
} from "@core/render/flow";
import { useEffect } from "react";
import { type SharedValue, useAnimatedReaction, useSharedValue } from "react-native-reanimated";
import { scheduleOnUI } from "react-native-worklets";

/** The paths of a layer's particles. A new field turns them where they are. */
export function useSwarm(flow: Flow, field: FlowField, count: number, beat: SharedValue<number>) {
  // Whatever crosses between threads is copied, so the swarm is made and read only on the UI thread.
  const swarm = useSharedValue<Swarm | null>(null);
  const paths = useSharedValue<string[]>([]);
  const { width, height } = field;

  useEffect(() => {
    scheduleOnUI(() => {
      "worklet";
      swarm.set(createSwarm(flow, count, width, height));
    });
  }, [swarm, flow, count, width, height]);

  useAnimatedReaction(
    () => beat.get(),
    (time, lastTime) => {
      const particles = swarm.get();
      if (particles && time !== lastTime) paths.set(advanceSwarm(particles, field));
    },
  );
  return paths;
}
