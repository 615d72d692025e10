import type * as Leaflet from "leaflet";
import { createContext, use, useEffect, useState } from "react";

export const MapContext = createContext<Leaflet.Map | null>(null);

/** Makes a layer once, and keeps it on the map for as long as the component is there. */
export function useLayer<Layer extends Leaflet.Layer>(create: (map: Leaflet.Map) => Layer): Layer {
  const map = use(MapContext);
  if (!map) throw new Error("A shape must be a child of the map's surface.");
  const [layer] = useState(() => create(map));
  useEffect(() => {
    layer.addTo(map);
    return () => void layer.remove();
  }, [layer, map]);
  return layer;
}
