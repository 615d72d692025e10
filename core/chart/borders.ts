import type { LatLon } from "../geo";
import { lerp } from "../util/math";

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
];

/** Whose side of the Pacific coast's borders a point at sea is on. */
export function countryAt(point: LatLon): "US" | "CA" | "MX" {
  return NEIGHBORS.find(({ outline }) => encloses(outline, point))?.country ?? "US";
}

/**
 * Whether a polygon contains a point. geolib parses every corner on every call, which is too slow
 * for a logbook that asks per record.
 */
function encloses(outline: number[][], { lat, lon }: LatLon): boolean {
  let isInside = false;
  let from = outline[outline.length - 1];
  for (const to of outline) {
    const share = (lat - from[0]) / (to[0] - from[0]);
    if (from[0] > lat !== to[0] > lat && lon < lerp(from[1], to[1], share)) isInside = !isInside;
    from = to;
  }
  return isInside;
}
