import type { LatLon } from "@core/geo";
import { isPointInPolygon } from "geolib";
import { useEffect } from "react";

type TapHandler = (point: LatLon) => void;

let handlers: TapHandler[] = [];
let plainTapHandler: TapHandler | null = null;

interface Area {
  points: readonly LatLon[];
  zIndex: number;
  onPress?(): void;
}

// The polygons that can be pressed. The base map does not test them, because a polygon would then
// take the tap from a feature that is waiting for one, such as a catch being placed inside a zone.
const areas = new Set<Required<Area>>();

/** Sends the chart's taps to a handler, unless it is null. Only the newest handler gets them. */
export function useMapTaps(handler: TapHandler | null): void {
  useEffect(() => {
    if (!handler) return;
    handlers = [handler, ...handlers];
    return () => {
      handlers = handlers.filter((other) => other !== handler);
    };
  }, [handler]);
}

/** Passes a tap to the newest handler, and returns whether there was one. */
export function offerTap(point: LatLon): boolean {
  const [handler] = handlers;
  handler?.(point);
  return handler !== undefined;
}

export function usePressableArea({ points, zIndex, onPress }: Area): void {
  useEffect(() => {
    if (!onPress) return;
    const area = { points, zIndex, onPress };
    areas.add(area);
    return () => void areas.delete(area);
  }, [points, zIndex, onPress]);
}

/** Sends a handler the taps that no feature is waiting for, and that land on no pressable area. */
export function usePlainTaps(handler: TapHandler): void {
  useEffect(() => {
    plainTapHandler = handler;
    return () => void (plainTapHandler = null);
  }, [handler]);
}

/** Presses the uppermost area at a point or, where there is none, the plain chart under them all. */
export function pressAreaAt(point: LatLon): void {
  const hits = [...areas].filter(({ points }) => isPointInPolygon(point, [...points]));
  const [uppermost] = hits.sort((a, b) => b.zIndex - a.zIndex);
  if (uppermost) uppermost.onPress();
  else plainTapHandler?.(point);
}
