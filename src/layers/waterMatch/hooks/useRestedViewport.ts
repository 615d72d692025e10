import { useIsMapMoving, useViewport } from "@/map/camera";
import type { Viewport } from "@core/geo/viewport";
import { useEffect, useState } from "react";

const REST_MS = 400;

/** The view that WaterMatch scores: it follows the map only once that has been still for a moment. */
export function useRestedViewport(): Viewport | null {
  const viewport = useViewport();
  const isMoving = useIsMapMoving();
  const [rested, setRested] = useState(viewport);
  useEffect(() => {
    if (isMoving) return;
    const timer = setTimeout(() => setRested(viewport), REST_MS);
    return () => clearTimeout(timer);
  }, [viewport, isMoving]);
  return rested;
}
