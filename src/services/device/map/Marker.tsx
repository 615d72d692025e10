import { CENTER_ANCHOR, type MapMarkerProps } from "@/services/map";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { MapMarker } from "react-native-maps";
import { fromLatLng, toLatLng } from "./coordinates";

/** Time for new children to be laid out and drawn. */
const DRAWING_MS = 300;

export function Marker(props: MapMarkerProps) {
  const { point, label, anchor = CENTER_ANCHOR, zIndex, onPress, onDragEnd, children } = props;
  const marker = useRef<MapMarker>(null);
  const [drawn, setDrawn] = useState<ReactNode>(null);
  const takesTaps = onPress !== undefined || onDragEnd !== undefined;

  // Google shows a marker as a snapshot of its children, and while tracking takes one every frame.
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
      zIndex={zIndex}
      style={{ zIndex }}
    >
      {/* The snapshot takes its size from one native view, which must not be flattened away. */}
      <View collapsable={false}>{children}</View>
    </MapMarker>
  );
}
