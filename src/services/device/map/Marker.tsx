import type { MapMarkerProps } from "@/services/map";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { MapMarker } from "react-native-maps";
import { fromLatLng, toLatLng } from "./coordinates";
import { stackedAt } from "./shapes";

/** Time for new children to be laid out and drawn. */
const DRAWING_MS = 300;

export function Marker({
  point,
  label,
  anchor = { x: 0.5, y: 0.5 },
  zIndex,
  onPress,
  onDragEnd,
  children,
}: MapMarkerProps) {
  const marker = useRef<MapMarker>(null);
  const [drawn, setDrawn] = useState<ReactNode>(null);
  const takesTaps = onPress !== undefined || onDragEnd !== undefined;

  // Google shows a marker as a picture of its children, and while tracking takes one every frame.
  useEffect(() => {
    const timer = setTimeout(() => {
      // Android's tracking ends by itself after a few frames, and can miss a change of color.
      marker.current?.redraw();
      setDrawn(children);
    }, DRAWING_MS);
    return () => clearTimeout(timer);
  }, [children]);

  return (
    <MapMarker
      ref={marker}
      coordinate={toLatLng(point)}
      anchor={anchor}
      accessibilityLabel={label}
      tracksViewChanges={drawn !== children}
      tappable={takesTaps}
      stopPropagation={takesTaps}
      onPress={() => onPress?.()}
      draggable={onDragEnd !== undefined}
      onDragEnd={({ nativeEvent }) => onDragEnd?.(fromLatLng(nativeEvent.coordinate))}
      {...stackedAt(zIndex)}
    >
      {/* The picture takes its size from one native view, which must not be flattened away. */}
      <View collapsable={false}>{children}</View>
    </MapMarker>
  );
}
