import type { Bounds, LatLon } from "@core/geo";
import type { Viewport } from "@core/geo/viewport";
import * as Leaflet from "leaflet";

export const toLatLng = ({ lat, lon }: LatLon) => Leaflet.latLng(lat, lon);

export const fromLatLng = ({ lat, lng }: Leaflet.LatLng): LatLon => ({ lat, lon: lng });

export function toLatLngBounds({ south, west, north, east }: Bounds): Leaflet.LatLngBounds {
  return Leaflet.latLngBounds([south, west], [north, east]);
}

export function viewportOf(map: Leaflet.Map): Viewport {
  const box = map.getBounds();
  const { x: width, y: height } = map.getSize();
  return {
    bounds: {
      south: box.getSouth(),
      west: box.getWest(),
      north: box.getNorth(),
      east: box.getEast(),
    },
    width,
    height,
  };
}
