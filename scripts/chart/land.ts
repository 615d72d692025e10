import type { PackedPaths } from "@core/chart/paths";
import type { LatLon } from "@core/geo";
import { readFeatures } from "./geoJson";
import { inlay } from "./inlay";
import { packLines, simplifyFor } from "./lines";

/** The box to which land.geojson was cut. */
const FINE_BOX = { south: 31, west: -131, north: 51, east: -116 };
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

export function buildLand(folder: string): PackedPaths {
  const fine = readOutlines(folder, "land.geojson");
  const coarse = readOutlines(folder, "land-wide.geojson").map(thin);
  return packLines(inlay(fine, FINE_BOX, coarse).filter((ring) => ring.length > 3));
}
