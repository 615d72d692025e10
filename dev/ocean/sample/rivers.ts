import type { LatLon } from "@core/geo";
import { bell, kmBetween } from "./shapes";

const REACH_KM = 270;

const pool = (lat: number, lon: number, radiusKm: number, share: number) => ({
  center: { lat, lon },
  radiusKm,
  share,
});

/** Each river's mouth, and the pools of its water in the sea. No two reach the same water. */
const RIVERS = [
  // Grays Harbor, Willapa Bay, and the Columbia with its plume, which the summer wind sends southwest.
  {
    mouth: { lat: 46.24, lon: -124.02 },
    celsius: 20,
    pools: [
      pool(46.96, -123.93, 13, 0.6),
      pool(46.62, -123.88, 13, 0.5),
      pool(46.22, -123.6, 30, 0.9),
      pool(46.16, -124.22, 17, 0.26),
      pool(45.92, -124.5, 26, 0.11),
      pool(45.45, -124.95, 50, 0.06),
    ],
  },
  // Mobile Bay, the Mississippi's passes, and its plume on the way west to join the Atchafalaya's.
  {
    mouth: { lat: 29.1, lon: -89.9 },
    celsius: 30.5,
    pools: [
      pool(30.4, -88.05, 24, 0.5),
      pool(29.15, -89.2, 27, 0.55),
      pool(28.9, -89.9, 42, 0.22),
      pool(29.3, -91.5, 45, 0.45),
    ],
  },
  // The Chesapeake and the Delaware.
  {
    mouth: { lat: 38, lon: -76 },
    celsius: 26,
    pools: [pool(38.6, -76.4, 60, 0.6), pool(37.3, -76.15, 32, 0.3), pool(39.35, -75.4, 28, 0.45)],
  },
  // Meltwater in upper Cook Inlet and off the Copper River.
  {
    mouth: { lat: 60.6, lon: -148 },
    celsius: 8,
    pools: [pool(61.05, -150.5, 32, 0.55), pool(60.25, -145.4, 28, 0.3)],
  },
];

const NO_RIVER = { share: 0, celsius: 0 };

/** The share of river water at a point, and its temperature, given where that water has drifted from. */
export function riverWaterAt(point: LatLon, origin: LatLon): typeof NO_RIVER {
  const river = RIVERS.find(({ mouth }) => kmBetween(point, mouth) <= REACH_KM);
  if (!river) return NO_RIVER;
  const share = river.pools.reduce(
    (total, { center, radiusKm, share: most }) =>
      total + most * bell(kmBetween(origin, center), radiusKm),
    0,
  );
  return { share, celsius: river.celsius };
}
