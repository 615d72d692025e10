import { useFlowField } from "@/layers/flow/hooks/useFlowField";
import { type Pen, usePens, useTintCount } from "@/layers/flow/pens";
import { useLayerOpacity } from "@/ocean/layerSettings";
import type { Viewport } from "@core/geo/viewport";
import {
  advanceSwarm,
  createSwarm,
  type Flow,
  type FlowField,
  type FlowId,
  FLOWS,
  particleCount,
  STEPS_PER_SECOND,
  type Swarm,
} from "@core/render/flow";
import { useCallback, useEffect } from "react";
import Animated, {
  type FrameInfo,
  type SharedValue,
  useAnimatedProps,
  useAnimatedReaction,
  useFrameCallback,
  useSharedValue,
} from "react-native-reanimated";
import { G, Path } from "react-native-svg";
import { scheduleOnUI } from "react-native-worklets";

/**
 * The least time between steps. It is a little under a full step, so that an early frame still
 * counts.
 */
const LEAST_APART_MS = 1000 / STEPS_PER_SECOND - 4;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface Layer {
  id: FlowId;
  count: number;
  beat: SharedValue<number>;
}

/**
 * The moving particles of each flow layer. React renders empty paths, and the UI thread fills them
 * at every step.
 */
export function Particles({ ids, viewport }: { ids: FlowId[]; viewport: Viewport }) {
  const beat = useBeat();
  return ids.map((id) => {
    const count = particleCount(FLOWS[id], viewport.width * viewport.height, ids.length);
    return <ParticleLayer key={id} id={id} count={count} beat={beat} viewport={viewport} />;
  });
}

function ParticleLayer({ viewport, ...layer }: Layer & { viewport: Viewport }) {
  const field = useFlowField(layer.id, viewport);
  return field && <SwarmPaths field={field} {...layer} />;
}

function SwarmPaths({ id, count, beat, field }: Layer & { field: FlowField }) {
  const tintCount = useTintCount(id);
  const paths = useSwarm(FLOWS[id], field, count, tintCount, beat);
  const pens = usePens(id, useLayerOpacity(id), tintCount).particles;
  return (
    <G testID={`${id}-particles`}>
      {pens.map(({ echo, tint = 0, ...pen }, index) => (
        <Echo key={index} paths={paths} place={echo * tintCount + tint} {...pen} />
      ))}
    </G>
  );
}

function Echo({ paths, place, ...pen }: Pen & { paths: SharedValue<string[]>; place: number }) {
  const animatedProps = useAnimatedProps(() => ({ d: paths.get()[place] ?? "" }));
  return <AnimatedPath animatedProps={animatedProps} {...pen} />;
}

/**
 * The time of the latest animation step, set on the UI thread. Layers share it, so they redraw in
 * the same frames.
 */
function useBeat(): SharedValue<number> {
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

/**
 * The SVG paths of a layer's particles. With a new field they keep their places and change
 * direction.
 */
function useSwarm(
  flow: Flow,
  field: FlowField,
  count: number,
  tintCount: number,
  beat: SharedValue<number>,
) {
  // Whatever crosses between threads is copied, so the swarm is made and read only on the UI thread.
  const swarm = useSharedValue<Swarm | null>(null);
  const paths = useSharedValue<string[]>([]);
  const { width, height } = field;

  useEffect(() => {
    scheduleOnUI(() => {
      "worklet";
      swarm.set(createSwarm(flow, count, width, height, tintCount));
    });
  }, [swarm, flow, count, width, height, tintCount]);

  useAnimatedReaction(
    () => beat.get(),
    (time, lastTime) => {
      const particles = swarm.get();
      if (particles && time !== lastTime) paths.set(advanceSwarm(particles, field));
    },
  );
  return paths;
}
