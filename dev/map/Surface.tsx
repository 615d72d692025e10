import type { SurfaceProps } from "@/services/map";
import * as Leaflet from "leaflet";
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import { toLatLngBounds, viewportOf } from "./coordinates";
import { exposeMap } from "./inspection";
import { listenForPresses } from "./presses";

const FLIGHT_SECONDS = 0.4;
const OPTIONS: Leaflet.MapOptions = {
  preferCanvas: true,
  zoomSnap: 0,
  maxZoom: 16,
  maxBounds: toLatLngBounds({ south: -85, west: -270, north: 85, east: 180 }),
  maxBoundsViscosity: 1,
  zoomControl: false,
  attributionControl: false,
  trackResize: false,
  tapHold: false,
};

const MapContext = createContext<Leaflet.Map | null>(null);

export function Surface({ ref, initialBounds, colors, children, ...events }: SurfaceProps) {
  const container = useRef<HTMLDivElement>(null);
  const [shownMap, setShownMap] = useState<Leaflet.Map | null>(null);
  const onMoveStart = useEffectEvent(events.onMoveStart);
  const onSettle = useEffectEvent(events.onSettle);
  const onPress = useEffectEvent(events.onPress);
  const onLongPress = useEffectEvent(events.onLongPress);

  useImperativeHandle(ref, () => ({
    showBounds: (bounds) =>
      shownMap?.flyToBounds(toLatLngBounds(bounds), { duration: FLIGHT_SECONDS }),
  }));

  useEffect(() => {
    const map = Leaflet.map(container.current!, OPTIONS);
    map.on("movestart", () => onMoveStart());
    map.on("moveend", () => onSettle(viewportOf(map)));
    exposeMap(map);
    const stopListening = listenForPresses(map, {
      onPress: (point) => onPress(point),
      onLongPress: (point) => onLongPress(point),
    });
    const resizes = new ResizeObserver(([{ contentRect }]) => {
      // Behind another screen the map has no size, and keeps the view that it had.
      if (contentRect.width === 0 || contentRect.height === 0) return;
      map.options.minZoom = Math.log2(Math.max(contentRect.width, contentRect.height) / 250);
      if (map.getZoom() === undefined) map.fitBounds(toLatLngBounds(initialBounds));
      else map.invalidateSize();
      setShownMap(map);
    });
    resizes.observe(map.getContainer());
    return () => {
      resizes.disconnect();
      stopListening();
      map.remove();
      setShownMap(null);
    };
  }, [initialBounds]);

  return (
    <>
      <div
        ref={container}
        role="region"
        aria-label="Ocean map"
        style={{ position: "absolute", inset: 0, zIndex: 0, background: colors.sea }}
      />
      {shownMap && <MapContext value={shownMap}>{children}</MapContext>}
    </>
  );
}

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
