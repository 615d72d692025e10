import type { MapLineProps, MapPolygonProps } from "@/services/map";
import { METERS_PER_NM } from "@core/geo";
import type { Viewport } from "@core/viewport";
import { createContext, use, useMemo } from "react";
import { PixelRatio, Platform } from "react-native";
import { Polygon as NativePolygon, Polyline } from "react-native-maps";
import { toLatLng } from "./coordinates";

/** A dash and a gap, in line widths. */
const DASHES = [3, 2];

export const ViewportContext = createContext<Viewport | null>(null);

/** The library's Fabric components read a z-index from the style, and its older ones from the prop. */
export const stackedAt = (zIndex: number) => ({ zIndex, style: { zIndex } });

/** Android measures dashes in pixels, and iOS in meters on the ground. */
function dashPattern(lineWidth: number, { bounds, height }: Viewport): number[] {
  const metersPerPoint = ((bounds.north - bounds.south) * 60 * METERS_PER_NM) / height;
  const scale = Platform.OS === "ios" ? metersPerPoint : PixelRatio.get();
  return DASHES.map((length) => length * lineWidth * scale);
}

export function Line({ points, color, width, dashed, zIndex }: MapLineProps) {
  const coordinates = useMemo(() => points.map(toLatLng), [points]);
  const dashedIn = dashed ? use(ViewportContext) : null;
  return (
    <Polyline
      // Neither phone takes the dashes off a line that has had them.
      key={dashed ? "dashed" : "solid"}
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

export function Polygon({ points, fill, stroke, strokeWidth = 1, zIndex }: MapPolygonProps) {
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
