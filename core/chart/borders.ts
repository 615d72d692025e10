import { once } from "es-toolkit/function";
import { range } from "es-toolkit/math";
import { bearingTo, boundsAround, boundsOverlap, distanceNm, type LatLon, travel } from "../geo";
import type { Border, Country, Shape } from "./legalSchemas";
import { asPacked, packPaths } from "./paths";
import { nearestEdge, shapeContains } from "./shapes";

/** The spacing of points along a leg. A chord this long strays under 15 m from its great circle. */
const LEG_STEP_NM = 12;
/** How far from a border its side still tells the country. */
const BORDER_REACH_NM = 100;

// The turning points of the Pacific coast's borders, to 0.001°, with the neighbor on the right.
// They are model-labelled, and checked against NOAA's and DFO's lines: see docs/legal-areas.md.
// prettier-ignore
const SALISH_SEA = [
  [49.002, -122.75], [49.002, -123.322], [48.831, -123.009],
  [48.767, -123.009], [48.694, -123.268], [48.549, -123.219], [48.454, -123.16],
  [48.423, -123.115], [48.284, -123.248], [48.224, -123.541], [48.24, -123.679],
  [48.297, -124.012], [48.494, -124.726],
];
// prettier-ignore
const OFF_JUAN_DE_FUCA = [
  [48.494, -124.726], [48.503, -124.787], [48.506, -124.839], [48.504, -124.914],
  [48.499, -124.987], [48.496, -125.002], [48.469, -125.096], [48.453, -125.14],
  [48.446, -125.153], [48.338, -125.38], [48.306, -125.499], [48.185, -125.897],
  [47.821, -126.683], [47.613, -127.199], [47.367, -127.69], [46.701, -128.866],
  [46.53, -129.128],
];
// prettier-ignore
const OFF_SAN_DIEGO = [
  [30.542, -121.866], [31.133, -118.605], [32.627, -117.825], [32.589, -117.464],
  [32.572, -117.365], [32.553, -117.262], [32.527, -117.238], [32.534, -117.124],
];

const toPoints = (corners: number[][]): LatLon[] => corners.map(([lat, lon]) => ({ lat, lon }));

/** The legs in the open ocean follow great circles. DFO draws those in the Salish Sea straight. */
function alongGreatCircles(corners: number[][]): LatLon[] {
  const points = toPoints(corners);
  return points.flatMap((from, index) => {
    const to = points[index + 1];
    if (!to) return from;
    const [nm, bearing] = [distanceNm(from, to), bearingTo(from, to)];
    const steps = Math.ceil(nm / LEG_STEP_NM);
    return range(steps).map((step) => travel(from, bearing, (nm * step) / steps));
  });
}

function shapeThrough(points: LatLon[]): Shape {
  const path = points.map((point) => ({ ...asPacked(point), minZoom: 0 }));
  return { bounds: boundsAround(path), paths: packPaths([path]) };
}

export const bundledBorders = once((): Border[] =>
  [
    {
      id: "salish-sea-and-strait-of-juan-de-fuca",
      name: "Salish Sea and Strait of Juan de Fuca",
      neighbor: "CA" as const,
      isAgreed: true,
      points: toPoints(SALISH_SEA),
    },
    {
      id: "seaward-of-juan-de-fuca",
      name: "Seaward of Juan de Fuca",
      neighbor: "CA" as const,
      isAgreed: false,
      points: alongGreatCircles(OFF_JUAN_DE_FUCA),
    },
    {
      id: "pacific",
      name: "Pacific",
      neighbor: "MX" as const,
      isAgreed: true,
      points: alongGreatCircles(OFF_SAN_DIEGO),
    },
  ].map(({ points, ...border }) => ({
    ...border,
    source: "Blueseam’s own line, within 100 m of NOAA’s (June 2021) and DFO’s",
    shape: shapeThrough(points),
  })),
);

/** Each neighbor's Pacific waters: its border, closed far out at sea and over land. */
const neighborsWaters = once(() => {
  function enclose(country: Country, line: LatLon[], beyond: number[][]) {
    const ring = [...line, ...toPoints(beyond), line[0]];
    return { country, shape: shapeThrough(ring) };
  }
  const withCanada = [...toPoints(SALISH_SEA), ...alongGreatCircles(OFF_JUAN_DE_FUCA)];
  // prettier-ignore
  return [
    enclose("CA", withCanada, [[54.5, -138], [54.5, -120], [49.002, -120]]),
    enclose("MX", alongGreatCircles(OFF_SAN_DIEGO), [[32.534, -115], [22, -109], [22, -115]]),
  ];
});

/** Whose side of the Pacific coast's bundled borders a point at sea is on. */
export function countryAt(point: LatLon): Country {
  return neighborsWaters().find(({ shape }) => shapeContains(shape, point))?.country ?? "US";
}

export function nearestBorder(borders: readonly Border[], point: LatLon, withinNm: number) {
  const reach = boundsAround([point], withinNm);
  let nearest = null;
  for (const border of borders) {
    if (!boundsOverlap(border.shape.bounds, reach)) continue;
    const edge = nearestEdge(border.shape, point, withinNm);
    if (edge && (!nearest || edge.distanceNm < nearest.distanceNm)) nearest = { ...edge, border };
  }
  return nearest;
}

/** The country by the side of the nearest border. Null far from any, or beyond a border's end. */
export function countryBeside(borders: readonly Border[], point: LatLon): Country | null {
  const nearest = nearestBorder(borders, point, BORDER_REACH_NM);
  if (!nearest || Math.abs(nearest.rightNm) < nearest.distanceNm / 2) return null;
  return nearest.rightNm > 0 ? nearest.border.neighbor : "US";
}
