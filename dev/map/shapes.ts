import type { MapImageProps, MapLineProps, MapPolygonProps } from "@/services/map";
import * as Leaflet from "leaflet";
import { useEffect } from "react";
import { toLatLng, toLatLngBounds } from "./coordinates";
import { useListed } from "./inspection";
import { useLayer } from "./Surface";

const OVERLAY_PANE_Z = 400;

// How far past the view a canvas is drawn, as a share of its size.
Leaflet.Canvas.mergeOptions({ padding: 0.3 });

/**
 * A shape's Leaflet options. A canvas draws in order of arrival, so each z-index gets its own pane
 * and canvas.
 */
function pathOptions(map: Leaflet.Map, zIndex: number): Leaflet.PolylineOptions {
  const pane = `shapes${zIndex}`;
  if (!map.getPane(pane)) map.createPane(pane).style.zIndex = String(OVERLAY_PANE_Z + zIndex);
  return { pane, interactive: false, smoothFactor: 0 };
}

export function Image(props: MapImageProps) {
  const { uri } = props;
  const { south, west, north, east } = props.bounds;
  const holder = useLayer(() => Leaflet.layerGroup());
  useEffect(() => {
    // The last image stays until this one can take its place.
    const image = document.createElement("img");
    image.onload = () => {
      const bounds = toLatLngBounds({ south, west, north, east });
      holder.clearLayers().addLayer(Leaflet.imageOverlay(uri, bounds));
    };
    image.src = uri;
    return () => void (image.onload = null);
  }, [holder, uri, south, west, north, east]);
  useListed("images", props);
  return null;
}

export function Line(props: MapLineProps) {
  const { points, color, width, dashed, zIndex } = props;
  const line = useLayer((map) => Leaflet.polyline([], pathOptions(map, zIndex)));
  useEffect(() => void line.setLatLngs(points.map(toLatLng)), [line, points]);
  useEffect(() => {
    line.setStyle({ color, weight: width, dashArray: dashed ? [2 * width, 3 * width] : [] });
  }, [line, color, width, dashed]);
  useListed("lines", props);
  return null;
}

export function Polygon(props: MapPolygonProps) {
  const { points, fill, stroke, strokeWidth = 1, zIndex } = props;
  const polygon = useLayer((map) => Leaflet.polygon([], pathOptions(map, zIndex)));
  useEffect(() => void polygon.setLatLngs(points.map(toLatLng)), [polygon, points]);
  useEffect(() => {
    const weight = stroke ? strokeWidth : 0;
    polygon.setStyle({ fillColor: fill, fillOpacity: 1, color: stroke, weight });
  }, [polygon, fill, stroke, strokeWidth]);
  useListed("polygons", props);
  return null;
}
