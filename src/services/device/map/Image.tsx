import type { MapImageProps } from "@/services/map";
import { useEffect, useEffectEvent, useState } from "react";
import { FillSlot, IMAGE_LOADING_MS } from "./slots";

const UNDER_THE_SHAPES = -1;

const placeOf = ({ bounds: { south, west, north, east } }: MapImageProps) =>
  [south, west, north, east].join();

/**
 * An image on the map. A native overlay takes new bounds at once but loads a new image later, and
 * would stretch the old one meanwhile. So new bounds get a new overlay, and the old one stays while
 * it loads.
 */
export function Image(current: MapImageProps) {
  const [loaded, setLoaded] = useState(current);
  const place = placeOf(current);
  const hasMoved = placeOf(loaded) !== place;
  if (!hasMoved && loaded.uri !== current.uri) setLoaded(current);

  const finishLoading = useEffectEvent(() => setLoaded(current));
  useEffect(() => {
    if (!hasMoved) return;
    const timer = setTimeout(() => finishLoading(), IMAGE_LOADING_MS);
    return () => clearTimeout(timer);
  }, [hasMoved, place]);

  return (hasMoved ? [loaded, current] : [current]).map((image) => (
    <FillSlot key={placeOf(image)} kind="image" zIndex={UNDER_THE_SHAPES} {...image} />
  ));
}
