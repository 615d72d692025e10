import { CENTER_ANCHOR, type MapMarkerProps } from "@/services/map";
import * as Leaflet from "leaflet";
import { useEffect, useState } from "react";
import { createPortal } from "react-dom";
import { fromLatLng, toLatLng } from "./coordinates";
import { useListed } from "./inspection";
import { useLayer } from "./Surface";

/**
 * The multiplier for our z-indexes, which must outweigh the screen position that Leaflet adds to
 * them.
 */
const Z_STEP = 10_000;

export function Marker(props: MapMarkerProps) {
  const { point, label, anchor = CENTER_ANCHOR, zIndex, onPress, onDragEnd, children } = props;
  const [html] = useState(() => document.createElement("div"));
  const marker = useLayer(() =>
    Leaflet.marker(toLatLng(point), {
      icon: Leaflet.divIcon({ html, className: "", iconSize: [0, 0] }),
      keyboard: false,
    }),
  );
  const { lat, lon } = point;
  const isDraggable = onDragEnd !== undefined;

  useEffect(() => void marker.setLatLng([lat, lon]), [marker, lat, lon]);
  useEffect(() => void marker.setZIndexOffset(zIndex * Z_STEP), [marker, zIndex]);
  useEffect(
    () => void marker.dragging?.[isDraggable ? "enable" : "disable"](),
    [marker, isDraggable],
  );
  useEffect(() => {
    const handlers = {
      click: () => onPress?.(),
      dragend: () => onDragEnd?.(fromLatLng(marker.getLatLng().wrap())),
    };
    marker.on(handlers);
    return () => void marker.off(handlers);
  }, [marker, onPress, onDragEnd]);
  useListed("markers", { point: { lat, lon }, label, zIndex });

  const Frame = onPress ? "button" : "div";
  return createPortal(
    <Frame
      role={onPress ? undefined : "img"}
      aria-label={label}
      style={{
        all: "unset",
        display: "flex",
        width: "max-content",
        outline: "revert",
        transform: `translate(${-100 * anchor.x}%, ${-100 * anchor.y}%)`,
        pointerEvents: onPress || isDraggable ? "auto" : "none",
      }}
    >
      {children}
    </Frame>,
    html,
  );
}
