import { useViewport } from "@/map/camera";
import { openFreshOcean, useOceanQuery } from "@/ocean";
import { type Bounds, boundsOverlap } from "@core/geo";
import { boundsOfGrid } from "@core/geo/grid";
import type { LayerId } from "@core/ocean/layers";
import { skipToken } from "@tanstack/react-query";
import { uniq } from "es-toolkit/array";

/** The times of a layer's passes or scans over the view, oldest first. */
export function useFrameTimes(layerId: LayerId | undefined): number[] {
  const bounds = useViewport(layerId !== undefined)?.bounds;
  const { data } = useOceanQuery({
    queryKey: ["frame times", layerId, bounds],
    liveLayerId: layerId,
    queryFn: layerId && bounds ? () => frameTimes(layerId, bounds) : skipToken,
    // A selected list stays the same object from view to view, so an equal one renders nothing.
    select: inOrder,
  });
  return data ?? [];
}

const inOrder = (times: number[]) => uniq(times).sort((a, b) => a - b);

async function frameTimes(layerId: LayerId, bounds: Bounds): Promise<number[]> {
  const { frames } = await openFreshOcean(bounds);
  return frames
    .filter((frame) => frame.form === "steps")
    .filter((frame) => frame.layerId === layerId)
    .filter(({ geometry }) => boundsOverlap(boundsOfGrid(geometry), bounds))
    .map((frame) => frame.times[0]);
}
