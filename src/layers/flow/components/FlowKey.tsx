import { usePens } from "@/layers/flow/pens";
import { FLOW_IDS, type FlowId, FLOWS, KEY_SIZE_PT, keyArrow, keyEcho } from "@core/render/flow";
import { useReducedMotion } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

/** A legend's sample of a layer's particles or arrows. Nothing for a layer that has none. */
export function FlowKey({ layerId }: { layerId: string }) {
  const id = FLOW_IDS.find((flowId) => flowId === layerId);
  return id && <Key id={id} />;
}

function Key({ id }: { id: FlowId }) {
  const { particles, arrows } = usePens(id, 1);
  const paths = useReducedMotion()
    ? arrows.map((pen) => ({ ...pen, d: keyArrow(FLOWS[id]) }))
    : particles.map(({ echo, ...pen }) => ({ ...pen, d: keyEcho(FLOWS[id], echo) }));
  return (
    <Svg aria-hidden width={KEY_SIZE_PT} height={KEY_SIZE_PT}>
      {paths.map((path, index) => (
        <Path key={index} {...path} />
      ))}
    </Svg>
  );
}
