import { openParcel } from "@core/chart/parcels";
import { type Shoreline, shorelineOf } from "@core/chart/shoreline";
import type { Bounds, LatLon } from "@core/geo";
import { maxBy, without } from "es-toolkit/array";
import { readFeatures } from "./geoJson";
import { inlay } from "./inlay";
import { simplifyFor } from "./lines";
import { packBySquare, packByZoom, packCoasts } from "./parcels";

/** The fine shorelines, each with the box to which it was cut. A later one covers an earlier. */
const FINE_LAND: Record<string, Bounds> = {
  "land-alaska.geojson": { south: 54, west: -156, north: 61.5, east: -130 },
  "land-hawaii.geojson": { south: 18, west: -161.5, north: 23, east: -154 },
  "land-gulf.geojson": { south: 23.5, west: -98, north: 31, east: -81 },
  "land-atlantic.geojson": { south: 23.5, west: -82, north: 45, east: -65 },
  "land-socal-baja.geojson": { south: 22, west: -122, north: 35, east: -108 },
  "land.geojson": { south: 31, west: -131, north: 51, east: -116 },
};
/** The zoom up to which the coarse land keeps its detail. */
const COARSE_ZOOM = { nearPorts: 7, farNorth: 3 };

/**
 * Whether a point is too far north to need detail. Half of the coarse land's points are in the
 * Arctic and around Hudson Bay, far from any port.
 */
const isFarNorth = ({ lat, lon }: LatLon) => lat > (lon < -120 ? 62 : 50);

function thin(ring: LatLon[]): LatLon[] {
  const detailed = simplifyFor(COARSE_ZOOM.nearPorts, ring);
  const rough = new Set(simplifyFor(COARSE_ZOOM.farNorth, detailed));
  return detailed.filter((point) => rough.has(point) || !isFarNorth(point));
}

function readOutlines(folder: string, name: string): LatLon[][] {
  return readFeatures(folder, name).flatMap(({ polygons }) => polygons.map(([outline]) => outline));
}

/** The rings of land: the coarse continent, with each fine shoreline set into it. */
export function readLand(folder: string): LatLon[][] {
  return Object.entries(FINE_LAND).reduce(
    (land, [name, box]) =>
      inlay(readOutlines(folder, name), box, land).filter((ring) => ring.length > 3),
    readOutlines(folder, "land-wide.geojson").map(thin),
  );
}

export function packLand(rings: LatLon[][]) {
  return packByZoom(rings, (paths, squareDegrees) => {
    const mainland = maxBy(paths, (path) => path.length)!;
    return {
      mainland: packCoasts(mainland),
      islands: packBySquare(without(paths, mainland), squareDegrees),
    };
  });
}

/** The shoreline of packed land, as the app will read it. */
export function openShoreline({ detail }: ReturnType<typeof packLand>): Shoreline {
  return shorelineOf(() => ({
    mainland: detail.mainland.map((coast) => openParcel(coast, () => coast.text)),
    islands: detail.islands.map((parcel) => openParcel(parcel, () => parcel.text)),
  }));
}
