import type { LatLon } from "@core/geo";
import { isPointInPolygon } from "geolib";
import { useEffect } from "react";

interface Area {
  points: readonly LatLon[];
  zIndex: number;
  onPress?(): void;
}

// Tested here and not by the base map, where a polygon would keep the tap from a feature that is
// waiting for one, such as a catch being placed inside a zone.
const areas = new Set<Required<Area>>();

export function usePressableArea({ points, zIndex, onPress }: Area): void {
  useEffect(() => {
    if (!onPress) return;
    const area = { points, zIndex, onPress };
    areas.add(area);
    return () => void areas.delete(area);
  }, [points, zIndex, onPress]);
}

/** Presses the uppermost area at a point, if there is one. */
export function pressAreaAt(point: LatLon): void {
  const hits = [...areas].filter(({ points }) => isPointInPolygon(point, [...points]));
  hits.sort((a, b) => b.zIndex - a.zIndex)[0]?.onPress();
}
