import type { MapImageProps, MapLineProps, MapPolygonProps } from "@/services/map";
import { METERS_PER_NM } from "@core/geo";
import type { Viewport } from "@core/geo/viewport";
import { createContext, memo, use, useMemo } from "react";
import { PixelRatio, Platform } from "react-native";
import { Polygon as NativePolygon, Overlay, Polyline } from "react-native-maps";
import { toLatLng, wrapLongitude } from "./coordinates";
import { Marker } from "./Marker";
import type { SlotShape } from "./slots";

/** A dash and a gap, in line widths. */
export const DASHES = [3, 2];

export const ViewportContext = createContext<Viewport | null>(null);

/**
 * Props that set a z-index. The library's Fabric components read it from the style, and its older
 * ones from the prop.
 */
const stackedAt = (zIndex: number) => ({ zIndex, style: { zIndex } });

/** A shape as a child of Google's map. */
export const NativeShape = memo(function NativeShape({ shape }: { shape: SlotShape }) {
  switch (shape.kind) {
    case "image":
      return <ImageOverlay {...shape} />;
    case "line":
      return <Line {...shape} />;
    case "polygon":
      return <Polygon {...shape} />;
    case "marker":
      return <Marker {...shape} />;
  }
});

function ImageOverlay({ uri, bounds, zIndex }: MapImageProps & { zIndex: number }) {
  return (
    <Overlay
      image={{ uri }}
      // Android needs the northeast corner first, although the library's docs say the reverse.
      bounds={[
        [bounds.north, wrapLongitude(bounds.east)],
        [bounds.south, wrapLongitude(bounds.west)],
      ]}
      style={{ zIndex }}
    />
  );
}

/** A line's dash pattern, which Android measures in pixels and iOS in meters on the ground. */
function dashPattern(lineWidth: number, { bounds, height }: Viewport): number[] {
  const metersPerPoint = ((bounds.north - bounds.south) * 60 * METERS_PER_NM) / height;
  const scale = Platform.OS === "ios" ? metersPerPoint : PixelRatio.get();
  return DASHES.map((length) => length * lineWidth * scale);
}

function Line({ points, color, width, dashed, zIndex }: MapLineProps) {
  const coordinates = useMemo(() => points.map(toLatLng), [points]);
  const dashedIn = dashed ? use(ViewportContext) : null;
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
      // With round caps, Android draws each dash as a dot.
      lineCap={dashed ? "butt" : "round"}
      lineDashPattern={dashedIn ? dashPattern(width, dashedIn) : undefined}
      tappable={false}
      {...stackedAt(zIndex)}
    />
  );
}

function Polygon({ points, fill, stroke, strokeWidth = 1, zIndex }: MapPolygonProps) {
  const coordinates = useMemo(() => points.map(toLatLng), [points]);
  return (
    <NativePolygon
      coordinates={coordinates}
      fillColor={fill}
      strokeColor={stroke ?? fill}
      strokeWidth={stroke ? strokeWidth : 0}
      tappable={false}
      {...stackedAt(zIndex)}
    />
  );
}
