import { slowTick } from "@/layers/scene";
import { openViewGrids, readView } from "@/layers/viewGrids";
import { useOceanRevision } from "@/ocean";
import { useMapTime } from "@/ocean/timeline";
import type { Viewport } from "@core/geo/viewport";
import { type FlowField, type FlowId, FLOWS, flowView, readFlowField } from "@core/render/flow";
import { keepPreviousData, useQuery } from "@tanstack/react-query";

/** A layer at the slider's time. The last hour's field stands until the next has been read. */
export function useFlowField(id: FlowId, viewport: Viewport): FlowField | undefined {
  const time = slowTick(useMapTime());
  return useQuery({
    queryKey: ["flow", id, viewport, time, useOceanRevision()],
    queryFn: () =>
      readView(flowView(viewport), (scope) =>
        readFlowField(openViewGrids, scope, { flow: FLOWS[id], viewport, time }),
      ),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  }).data?.value;
}
