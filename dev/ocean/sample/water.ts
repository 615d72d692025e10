import type { LatLon } from "@core/geo";
import { lerp, ramp } from "@core/util/math";
import { once } from "es-toolkit/function";
import { offshoreKm, SATELLITE_STEP, WORLD_BOUNDS } from "./coast";
import { upstreamOf, WARM_EDDY } from "./flow";
import { bell, edge, interpolate, kmBetween, noise } from "./shapes";
import { survey } from "./survey";

/** How long the eddies have been stirring the coastal water when the stack starts. */
const STIRRED_HOURS = 62;
const COLUMBIA_MOUTH: LatLon = { lat: 46.24, lon: -124.02 };
/** Grays Harbor, Willapa Bay, and the Columbia with its plume, which the summer wind sends southwest. */
const RIVER_WATER = [
  { center: { lat: 46.96, lon: -123.93 }, radiusKm: 13, share: 0.6 },
  { center: { lat: 46.62, lon: -123.88 }, radiusKm: 13, share: 0.5 },
  { center: { lat: 46.22, lon: -123.6 }, radiusKm: 30, share: 0.9 },
  { center: { lat: 46.16, lon: -124.22 }, radiusKm: 17, share: 0.26 },
  { center: { lat: 45.92, lon: -124.5 }, radiusKm: 26, share: 0.11 },
  { center: { lat: 45.45, lon: -124.95 }, radiusKm: 50, share: 0.06 },
];

const [meanders, sharpness, patches, mottling] = [70, 55, 60, 9].map((km, at) => noise(4 + at, km));

/** In the order of `stirredWaterAt`. "Upwelled" is 1 in water fresh from the deep and 0 far offshore. */
const PROPERTIES = { celsius: 0, chlorophyll: 1, salinity: 2, upwelled: 3 };

const surface = once(() => survey(WORLD_BOUNDS, SATELLITE_STEP, stirredWaterAt));

/** A property of the surface water, so many hours after the start. The pattern slides slowly south. */
export function waterAt(property: keyof typeof PROPERTIES, point: LatLon, hours: number): number {
  const index = PROPERTIES[property];
  const slid = interpolate(surface()[index], { lat: point.lat + 0.0008 * hours, lon: point.lon });
  return Number.isNaN(slid) ? stirredWaterAt(point)[index] : slid;
}

function stirredWaterAt(point: LatLon): number[] {
  const origin = upstreamOf(point, STIRRED_HOURS);
  const upwelled = upwelledAt(origin);
  const river = riverShareAt(point, origin);
  const warmth = 0.55 * patches(origin) + 1.3 * bell(kmBetween(origin, WARM_EDDY), 45);
  const texture = mottling(origin);

  const oceanCelsius = 17 - 0.22 * (origin.lat - 46.5) + warmth + 2.2 * bightAt(origin);
  const celsius = lerp(oceanCelsius, 9.6, upwelled) + 0.07 * texture;
  const logChlorophyll = -0.8 + 2 * upwelled - 0.13 * warmth + 0.03 * texture;
  const salinity = lerp(lerp(33.5, 32.1, ramp(origin.lat, 34, 47)), 33.8, upwelled);
  return [
    lerp(celsius, 20, river),
    Math.exp(Math.LN10 * lerp(logChlorophyll, 1.1, river)),
    lerp(salinity, 0, river),
    upwelled,
  ];
}

/**
 * The temperature by depth. Below a mixed layer that upwelling thins, the water cools to that of
 * the deep.
 */
export function celsiusByDepth(point: LatLon, hours: number): (meters: number) => number {
  const atSurface = waterAt("celsius", point, hours);
  const mixedLayerM = lerp(38, 26, waterAt("upwelled", point, hours));
  const deepWarmth = lerp(8.2, 4.7, ramp(point.lat, 33, 44));
  return (meters) =>
    lerp(atSurface, 3.6 + deepWarmth * Math.exp(-meters / 520), edge(meters, mixedLayerM, 20));
}

function upwelledAt(point: LatLon): number {
  const km = offshoreKm(point);
  const { lat } = point;
  // Strongest between Cape Blanco and Point Reyes, and absent in the lee of Point Conception.
  const strength = (0.74 + 0.24 * bell(lat - 41.5, 4)) * (1 - 0.85 * bightAt(point));
  const widthKm =
    (46 + 30 * bell(lat - 40.5, 3) + 22 * bell(lat - 48.2, 1)) * (1 + 0.2 * meanders(point));
  const outerFront = edge(km, widthKm, 12 + 8 * sharpness(point));
  return strength * (0.34 * (1 - outerFront) + 0.36 * bell(km, 24) + 0.3 * bell(km, 2 * widthKm));
}

function bightAt({ lat, lon }: LatLon): number {
  return lat > 36 ? 0 : (1 - edge(lat, 34.3, 0.5)) * edge(lon, -119.9, 0.9);
}

function riverShareAt(point: LatLon, origin: LatLon): number {
  if (kmBetween(point, COLUMBIA_MOUTH) > 270) return 0;
  // River water is younger than the rest, so it has been stirred less.
  const young = { lat: lerp(point.lat, origin.lat, 0.15), lon: lerp(point.lon, origin.lon, 0.3) };
  return RIVER_WATER.reduce(
    (total, { center, radiusKm, share }) =>
      total + share * bell(kmBetween(young, center), radiusKm),
    0,
  );
}
