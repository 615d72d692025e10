import { CENTER_ANCHOR, type MapMarkerProps } from "@/services/map";
import type { LatLon } from "@core/geo";
import { toScreen, type Viewport } from "@core/geo/viewport";
import { Pressable, StyleSheet, View } from "react-native";
import Svg, { Image, Polygon, Polyline } from "react-native-svg";
import { DASHES } from "./shapes";
import type { SlotShape, Slot } from "./slots";

/**
 * The map's shapes, drawn without Google, because the library shows none until its map reports ready.
 * Touches pass through to that map, and the chart is drawn again wherever it comes to rest.
 */
export function StillChart({ slots, viewport }: { slots: Slot[]; viewport: Viewport }) {
  const stacked = slots
    .filter(({ owner }) => owner !== null)
    .sort((a, b) => a.shape.zIndex - b.shape.zIndex);
  return (
    <View style={[StyleSheet.absoluteFill, styles.chart]}>
      <View style={styles.shapes}>
        <Svg width={viewport.width} height={viewport.height}>
          {stacked.map(({ key, shape }) => (
            <StillShape key={key} shape={shape} viewport={viewport} />
          ))}
        </Svg>
      </View>
      {stacked.map(
        ({ key, shape }) =>
          shape.kind === "marker" && <StillMarker key={key} marker={shape} viewport={viewport} />,
      )}
    </View>
  );
}

function svgPoints(points: readonly LatLon[], viewport: Viewport): number[] {
  return points.map((point) => toScreen(viewport, point)).flatMap(({ x, y }) => [x, y]);
}

function StillShape({ shape, viewport }: { shape: SlotShape; viewport: Viewport }) {
  switch (shape.kind) {
    case "image": {
      const { south, west, north, east } = shape.bounds;
      const { x, y } = toScreen(viewport, { lat: north, lon: west });
      const far = toScreen(viewport, { lat: south, lon: east });
      const frame = { x, y, width: far.x - x, height: far.y - y };
      return <Image href={{ uri: shape.uri }} preserveAspectRatio="none" {...frame} />;
    }
    case "line":
      return (
        <Polyline
          points={svgPoints(shape.points, viewport)}
          fill="none"
          stroke={shape.color}
          strokeWidth={shape.width}
          strokeDasharray={shape.dashed ? DASHES.map((length) => length * shape.width) : undefined}
        />
      );
    case "polygon": {
      const { points, fill, stroke, strokeWidth } = shape;
      return <Polygon points={svgPoints(points, viewport)} {...{ fill, stroke, strokeWidth }} />;
    }
    case "marker":
      return null;
  }
}

function StillMarker({ marker, viewport }: { marker: MapMarkerProps; viewport: Viewport }) {
  const { point, label, anchor = CENTER_ANCHOR, onPress, children } = marker;
  const { x: left, y: top } = toScreen(viewport, point);
  return (
    <Pressable
      aria-label={label}
      onPress={() => onPress?.()}
      style={{
        position: "absolute",
        left,
        top,
        transform: [{ translateX: `${-100 * anchor.x}%` }, { translateY: `${-100 * anchor.y}%` }],
        pointerEvents: onPress ? "auto" : "none",
      }}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chart: { overflow: "hidden", pointerEvents: "box-none" },
  shapes: { pointerEvents: "none" },
});
