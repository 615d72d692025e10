import { useViewport } from "@/map/camera";
import { useServedRegionIds } from "@/ocean";
import { isAtSea } from "@core/chart";
import { type Bounds, boundsOverlap, centerOf, type LatLon } from "@core/geo";
import { nearestRegion, regionAt } from "@core/geo/regions";
import {
  type Absence,
  absenceAt,
  describeAbsence,
  type LayerId,
  type ServedIds,
} from "@core/ocean/layers";

export interface DataReach {
  servedIds: ServedIds;
  /** The regions whose radar scan is on the map. A gap in one is water that no radar sees. */
  scannedIds?: readonly string[];
}

/** Why a gap on the map is there to stay. Null for cloud, an outage or a tile yet to come. */
export function absenceOfGap(layerId: LayerId, point: LatLon, reach: DataReach): Absence | null {
  const region = regionAt(point);
  return layerId === "radar" && region && reach.scannedIds?.includes(region.id)
    ? { cause: "unreached", region }
    : absenceAt(layerId, point, reach.servedIds);
}

/** A function that says why a layer would have nothing in the middle of the view. */
export function useViewAbsence(scannedIds?: DataReach["scannedIds"]) {
  const bounds = useViewport()?.bounds;
  const servedIds = useServedRegionIds();
  const subject = bounds && subjectOf(bounds);
  return (layerId: LayerId) => {
    const absence = subject && absenceOfGap(layerId, subject, { servedIds, scannedIds });
    return absence ? { cause: absence.cause, ...describeAbsence(layerId, absence) } : null;
  };
}

/** The point that stands for a view. One that is centered inland is a view of the coast beside it. */
function subjectOf(view: Bounds): LatLon {
  const middle = centerOf(view);
  if (regionAt(middle) || isAtSea(middle)) return middle;
  const { bounds } = nearestRegion(middle);
  return boundsOverlap(bounds, view) ? centerOf(bounds) : middle;
}
