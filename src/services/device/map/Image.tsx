import type { MapImageProps } from "@/services/map";
import { useEffect, useEffectEvent, useState } from "react";
import { Overlay } from "react-native-maps";
import { wrapLongitude } from "./coordinates";

/** An overlay does not say when its image has loaded; a local file is given this long. */
const LOADING_MS = 250;
/** Android leaves every polygon at z-index 0, whatever it is given. */
const UNDER_ALL = { zIndex: -1 };

const placeOf = ({ bounds: { south, west, north, east } }: MapImageProps) =>
  [south, west, north, east].join();

/**
 * An overlay takes new bounds at once but a new image only later, and would stretch the old image
 * over the new place meanwhile. So each place gets its own, and the last stays while it loads.
 */
export function Image(current: MapImageProps) {
  const [loaded, setLoaded] = useState(current);
  const place = placeOf(current);
  const hasMoved = placeOf(loaded) !== place;
  if (!hasMoved && loaded.uri !== current.uri) setLoaded(current);

  const finishLoading = useEffectEvent(() => setLoaded(current));
  useEffect(() => {
    if (!hasMoved) return;
    const timer = setTimeout(() => finishLoading(), LOADING_MS);
    return () => clearTimeout(timer);
  }, [hasMoved, place]);

  return (hasMoved ? [loaded, current] : [current]).map((image) => (
    <Overlay
      key={placeOf(image)}
      image={{ uri: image.uri }}
      // Android needs the northeast corner first, although the library's docs say the reverse.
      bounds={[
        [image.bounds.north, wrapLongitude(image.bounds.east)],
        [image.bounds.south, wrapLongitude(image.bounds.west)],
      ]}
      style={UNDER_ALL}
    />
  ));
}
