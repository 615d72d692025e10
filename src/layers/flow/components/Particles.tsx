import { useBeat } from "@/layers/flow/hooks/useBeat";
import { useFlowField } from "@/layers/flow/hooks/useFlowField";
import { useSwarm } from "@/layers/flow/hooks/useSwarm";
import { type Pen, usePens } from "@/layers/flow/pens";
import { useLayerOpacity } from "@/ocean/layerSettings";
import type { Viewport } from "@core/geo/viewport";
import { type FlowField, type FlowId, FLOWS, particleCount } from "@core/render/flow";
import Animated, { type SharedValue, useAnimatedProps } from "react-native-reanimated";
import { G, Path } from "react-native-svg";

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface Layer {
  id: FlowId;
  count: number;
  beat: SharedValue<number>;
}

/** React draws a few empty paths for each layer, and the UI thread fills them at every step. */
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
  const paths = useSwarm(FLOWS[id], field, count, beat);
  const pens = usePens(id, useLayerOpacity(id)).particles;
  return (
    <G testID={`${id}-particles`}>
      {pens.map((pen, index) => (
        <Echo key={index} paths={paths} {...pen} />
      ))}
    </G>
  );
}

function Echo({ paths, echo, ...pen }: Pen & { paths: SharedValue<string[]>; echo: number }) {
  const animatedProps = useAnimatedProps(() => ({ d: paths.get()[echo] ?? "" }));
  return <AnimatedPath animatedProps={animatedProps} {...pen} />;
}
