import type { Bounds, LatLon } from "@core/geo";
import { latitudeAt, mercatorY, type Viewport } from "@core/geo/viewport";
import type { BoundingBox, LatLng, Region } from "react-native-maps";

export function wrapLongitude(lon: number): number {
  return lon - 360 * Math.round(lon / 360);
}

export function toLatLng({ lat, lon }: LatLon): LatLng {
  return { latitude: lat, longitude: lon };
}

export function fromLatLng({ latitude, longitude }: LatLng): LatLon {
  return { lat: latitude, lon: longitude };
}

export function toRegion({ south, west, north, east }: Bounds): Region {
  return {
    latitude: (south + north) / 2,
    longitude: wrapLongitude((west + east) / 2),
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

/**
 * The bounds between two corners. Across the antimeridian, west runs past −180°, so the Americas
 * keep their longitudes.
 */
export function fromCorners({ southWest, northEast }: BoundingBox): Bounds {
  const east = -wrapLongitude(-northEast.longitude);
  const west = wrapLongitude(southWest.longitude);
  return {
    south: southWest.latitude,
    west: west < east ? west : west - 360,
    north: northEast.latitude,
    east,
  };
}

/**
 * A region's bounds. On both platforms its latitude is midway between its edges, not the camera's
 * target.
 */
export function fromRegion({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bounds {
  // Android subtracts west from east even across the antimeridian.
  const width = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  return fromCorners({
    southWest: { latitude: latitude - latitudeDelta / 2, longitude: longitude - width / 2 },
    northEast: { latitude: latitude + latitudeDelta / 2, longitude: longitude + width / 2 },
  });
}

/** What a map of this size shows when it is asked for these bounds: all of them, centered. */
export function fitBounds({ bounds, width, height }: Viewport): Bounds {
  const [bottom, top] = [mercatorY(bounds.south), mercatorY(bounds.north)];
  const scale = Math.max((bounds.east - bounds.west) / width, (top - bottom) / height);
  return {
    south: latitudeAt((bottom + top - height * scale) / 2),
    west: (bounds.west + bounds.east - width * scale) / 2,
    north: latitudeAt((bottom + top + height * scale) / 2),
    east: (bounds.west + bounds.east + width * scale) / 2,
  };
}
