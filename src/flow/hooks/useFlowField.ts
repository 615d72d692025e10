import { slowTick } from "@/layers/scene";
import { useMapTime } from "@/layers/timeline";
import { gridScope, openViewGrids } from "@/layers/viewGrids";
import { useOceanRevision } from "@/ocean";
import { type FlowField, type FlowId, FLOWS, flowView, readFlowField } from "@core/flow";
import type { Viewport } from "@core/viewport";
import { keepPreviousData, useQuery } from "@tanstack/react-query";

/** A layer at the slider's time. The last hour's field stands until the next has been read. */
export function useFlowField(id: FlowId, viewport: Viewport): FlowField | undefined {
  const time = slowTick(useMapTime());
  return useQuery({
    queryKey: ["flow", id, viewport, time, useOceanRevision()],
    async queryFn() {
      const scope = await gridScope(flowView(viewport));
      return readFlowField(openViewGrids, scope, { flow: FLOWS[id], viewport, time });
    },
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  }).data;
}
