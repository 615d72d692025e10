import { fixedRange, scalesInView } from "@/layers/scales";
import { slowTick } from "@/layers/scene";
import { openViewGrids, readView } from "@/layers/viewGrids";
import { useOceanQuery } from "@/ocean";
import { useMapTime } from "@/ocean/timeline";
import type { Viewport } from "@core/geo/viewport";
import { type FlowField, type FlowId, FLOWS, flowView, readFlowField } from "@core/render/flow";

/** A layer's directions and strengths over the view, at the slider's time. */
export function useFlowField(id: FlowId, viewport: Viewport): FlowField | undefined {
  const time = slowTick(useMapTime());
  const fullStrength = fixedRange(id, scalesInView(viewport))!.high;
  return useOceanQuery({
    queryKey: ["flow", id, viewport, time],
    queryFn: () =>
      readView(flowView(viewport), (scope) =>
        readFlowField(openViewGrids, scope, { flow: FLOWS[id], fullStrength, viewport, time }),
      ),
    structuralSharing: false,
  }).data?.value;
}
