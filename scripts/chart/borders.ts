import type { Border, Shape } from "@core/chart/legalSchemas";
import { asPacked, packPaths } from "@core/chart/paths";
import { bearingTo, boundsAround, distanceNm, type LatLon, travel } from "@core/geo";
import { range } from "es-toolkit/math";
import { kebabCase } from "es-toolkit/string";
import * as turns from "./recalled/borders";

/** The spacing of points along a leg. A chord this long strays under 15 m from its great circle. */
const LEG_STEP_NM = 12;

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

const agreed = (name: string, points: LatLon[]) => ({ name, points, isAgreed: true });
const claimed = (name: string, points: LatLon[]) => ({ name, points, isAgreed: false });

/** Each neighbor's waters: its borders in order, then corners that close them far out and over land. */
// prettier-ignore
const NEIGHBORS = [
  {
    country: "CA" as const,
    borders: [
      agreed("Salish Sea and Strait of Juan de Fuca", toPoints(turns.SALISH_SEA)),
      claimed("Seaward of Juan de Fuca", alongGreatCircles(turns.OFF_JUAN_DE_FUCA)),
      claimed("Dixon Entrance", alongGreatCircles(turns.DIXON_ENTRANCE)),
    ],
    // Up Pearse Canal and Portland Canal.
    beyond: [
      [54.765, -130.655], [54.78, -130.6], [54.92, -130.35], [55.08, -130.18], [55.28, -129.98],
      [55.55, -130.12], [55.77, -130.15], [55.91, -130], [56, -120], [49.002, -120],
    ],
  },
  {
    country: "MX" as const,
    borders: [agreed("Pacific", alongGreatCircles(turns.OFF_SAN_DIEGO))],
    beyond: [[32.534, -108], [18, -100], [18, -115], [25, -121.866]],
  },
  {
    country: "MX" as const,
    borders: [
      agreed("Gulf of Mexico, western", alongGreatCircles(turns.WESTERN_GULF)),
      agreed("Gulf of Mexico, central", alongGreatCircles(turns.CENTRAL_GULF)),
    ],
    beyond: [[24.9, -86.9], [21.5, -86], [17, -88], [17, -99], [25.956, -99]],
  },
  {
    country: "CU" as const,
    borders: [agreed("Straits of Florida and eastern Gulf", alongGreatCircles(turns.OFF_CUBA))],
    beyond: [[23.3, -80.3], [22.6, -77.9], [20.5, -73.9], [19, -75], [19, -85], [21.5, -86], [24.9, -86.9]],
  },
  {
    country: "BS" as const,
    borders: [claimed("Straits of Florida and Blake Plateau", alongGreatCircles(turns.OFF_THE_BAHAMAS))],
    beyond: [[28.286, -72], [22, -72], [20.5, -73.9], [22.6, -77.9], [23.3, -80.3]],
  },
  {
    country: "CA" as const,
    borders: [
      agreed("Gulf of Maine", alongGreatCircles(turns.GULF_OF_MAINE)),
      claimed("Gulf of Maine, inshore end", alongGreatCircles(turns.OFF_GRAND_MANAN)),
    ],
    // Through Lubec Narrows and Passamaquoddy Bay.
    beyond: [
      [44.825, -66.95], [44.86, -66.98], [44.91, -66.97], [44.95, -67.02], [45.17, -67.16],
      [50, -67.16], [50, -55], [40, -55],
    ],
  },
];

export function buildBorders() {
  return {
    borders: NEIGHBORS.flatMap(({ country, borders }) =>
      borders.map(({ name, isAgreed, points }): Border => ({
        id: kebabCase(name),
        name,
        neighbor: country,
        isAgreed,
        source: "Blueseam’s own line, within 100 m of NOAA’s (June 2021) and DFO’s",
        shape: shapeThrough(points),
      })),
    ),
    neighbors: NEIGHBORS.map(({ country, borders, beyond }) => {
      const line = borders.flatMap(({ points }) => points);
      return { country, shape: shapeThrough([...line, ...toPoints(beyond), line[0]]) };
    }),
  };
}
