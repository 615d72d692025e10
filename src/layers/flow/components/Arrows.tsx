import { useFlowField } from "@/layers/flow/hooks/useFlowField";
import { usePens, useTintCount } from "@/layers/flow/pens";
import { useLayerOpacity } from "@/ocean/layerSettings";
import type { Viewport } from "@core/geo/viewport";
import { arrowsOver, type FlowId, FLOWS } from "@core/render/flow";
import { G, Path } from "react-native-svg";

interface Props {
  ids: FlowId[];
  viewport: Viewport;
}

/** Still arrows, shown in place of the particles under reduced motion. */
export function Arrows(props: Props) {
  return props.ids.map((id) => <ArrowLayer key={id} id={id} {...props} />);
}

function ArrowLayer({ id, ids, viewport }: Props & { id: FlowId }) {
  const field = useFlowField(id, viewport);
  const tintCount = useTintCount(id);
  const pens = usePens(id, useLayerOpacity(id), tintCount).arrows;
  if (!field) return null;
  const paths = arrowsOver(field, FLOWS[id], ids.indexOf(id), ids.length, tintCount);
  return (
    <G testID={`${id}-arrows`} strokeLinejoin="round">
      {pens.map(({ tint = 0, ...pen }, index) => (
        <Path key={index} d={paths[tint]} {...pen} />
      ))}
    </G>
  );
}
