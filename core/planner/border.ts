import { isPointInPolygon } from "geolib";
import { boundsAround, boundsContain, type LatLon } from "../geo";

// Model-labelled: the turning points of the two maritime boundaries as recalled, unchecked against
// their published text. Each outline is closed over land.
const NEIGHBORS = [
  {
    country: "CA" as const,
    // prettier-ignore
    outline: [
      [46.53, -129.128], [46.701, -128.866], [47.367, -127.69], [47.613, -127.199],
      [47.821, -126.683], [48.185, -125.897], [48.306, -125.499], [48.338, -125.38],
      [48.446, -125.153], [48.469, -125.096], [48.499, -124.987], [48.506, -124.839],
      [48.494, -124.726], [48.297, -124.012], [48.24, -123.679], [48.224, -123.541],
      [48.284, -123.248], [48.423, -123.115], [48.454, -123.16], [48.549, -123.219],
      [48.694, -123.268], [48.767, -123.009], [48.831, -123.009], [49.002, -123.322],
      [49.002, -120], [54.5, -120], [54.5, -138],
    ],
  },
  {
    country: "MX" as const,
    // prettier-ignore
    outline: [
      [32.534, -117.124], [32.589, -117.464], [32.627, -117.825], [31.133, -118.605],
      [30.542, -121.866], [22, -115], [22, -109], [32.534, -115],
    ],
  },
].map(({ country, outline }) => {
  const polygon = outline.map(([lat, lon]) => ({ lat, lon }));
  return { country, polygon, bounds: boundsAround(polygon) };
});

export const WATERS_NAMES = { US: "US", CA: "Canadian", MX: "Mexican" };
export type Country = keyof typeof WATERS_NAMES;

/** Whose side of the Pacific coast's borders a point at sea is on. */
export function countryAt(point: LatLon): Country {
  const neighbor = NEIGHBORS.find(
    ({ bounds, polygon }) => boundsContain(bounds, point) && isPointInPolygon(point, polygon),
  );
  return neighbor?.country ?? "US";
}
