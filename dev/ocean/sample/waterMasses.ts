import type { LatLon } from "@core/geo";
import { lerp, ramp } from "@core/util/math";
import { awayFromWestCoast, usual } from "./climate";
import { offshoreKm } from "./coast";
import { eddyWarmth } from "./eddies";
import { upstreamOf, WARM_EDDY } from "./flow";
import { kmIntoStream } from "./gulfStream";
import { riverWaterAt } from "./rivers";
import { depthM } from "./seabed";
import { bell, edge, kmBetween, noise } from "./shapes";
import type { Sheet } from "./sheets";

/** How long the eddies have been stirring the coastal water when the stack starts. */
const STIRRED_HOURS = 62;
const SHELF_EDGE_M = 120;

const [meanders, sharpness, patches, mottling] = [70, 55, 60, 9].map((km, at) => noise(4 + at, km));

interface Water {
  celsius: number;
  logChlorophyll: number;
  salinity: number;
  /** 1 in water fresh from the deep, and 0 far offshore. */
  upwelled: number;
}

/** The surface water at the start: each kind that reaches a point, mixed. */
export function stirredWaterAt(point: LatLon, sheet: Sheet): Water {
  const origin = upstreamOf(point, STIRRED_HOURS, sheet);
  // What a river or a current keeps renewing has been stirred less than the rest.
  const young = { lat: lerp(point.lat, origin.lat, 0.15), lon: lerp(point.lon, origin.lon, 0.3) };

  const away = awayFromWestCoast(point);
  let water = away < 1 ? westCoastWater(origin, sheet) : usualWater(origin, young, sheet);
  if (away > 0 && away < 1) water = mix(water, usualWater(origin, young, sheet), away);

  const streamKm = kmIntoStream(young);
  if (streamKm > -40) water = mix(water, streamWater(origin, streamKm), edge(streamKm, 0, 4));

  const warmth = eddyWarmth(young);
  water.celsius += warmth;
  water.logChlorophyll -= 0.13 * warmth;

  const { share, celsius } = riverWaterAt(point, young);
  return mix(water, { celsius, logChlorophyll: 1.1, salinity: 0, upwelled: water.upwelled }, share);
}

function mix(water: Water, added: Water, share: number): Water {
  return {
    celsius: lerp(water.celsius, added.celsius, share),
    logChlorophyll: lerp(water.logChlorophyll, added.logChlorophyll, share),
    salinity: lerp(water.salinity, added.salinity, share),
    upwelled: lerp(water.upwelled, added.upwelled, share),
  };
}

/** Green on the shelf and blue beyond it, with a break along its edge. */
function usualWater(origin: LatLon, young: LatLon, sheet: Sheet): Water {
  const shelfEdgeM = SHELF_EDGE_M * (1 + 0.4 * meanders(origin));
  const onShelf = 1 - edge(depthM(young, sheet), shelfEdgeM, 0.3 * shelfEdgeM);
  const inshore = 0.35 * onShelf + 0.65 * bell(offshoreKm(origin, sheet), 32);
  const warmth = 0.4 * patches(origin);
  const texture = mottling(origin);
  const color = lerp(usual("chlorophyll", origin), usual("inshoreChlorophyll", origin), inshore);
  return {
    celsius:
      usual("celsius", origin) + inshore * usual("inshoreWarmth", origin) + warmth + 0.07 * texture,
    logChlorophyll: color - 0.13 * warmth + 0.03 * texture,
    // Green water is the fresher, since both come of rivers.
    salinity: usual("salinity", origin) - 2 * inshore * ramp(color, -0.3, 0.6),
    upwelled: 0,
  };
}

/** Warmest in the Stream itself, and north of Florida a little cooler in the Sargasso Sea beyond. */
function streamWater(origin: LatLon, streamKm: number): Water {
  const north = ramp(origin.lat, 26, 39);
  const sargasso = ramp(origin.lat, 27, 32) * edge(streamKm, 110, 40);
  const texture = mottling(origin);
  return {
    celsius: 29.3 - 2 * north - 1.5 * sargasso + 0.2 * patches(origin) + 0.07 * texture,
    logChlorophyll: -1.15 + 0.03 * texture,
    salinity: 36.3 + 0.3 * sargasso,
    upwelled: 0,
  };
}

function westCoastWater(origin: LatLon, sheet: Sheet): Water {
  const upwelled = upwelledAt(origin, sheet);
  const warmth = 0.55 * patches(origin) + 1.3 * bell(kmBetween(origin, WARM_EDDY), 45);
  const texture = mottling(origin);
  const oceanCelsius = 17 - 0.22 * (origin.lat - 46.5) + warmth + 1.4 * bightAt(origin);
  return {
    celsius: lerp(oceanCelsius, 9.6, upwelled) + 0.07 * texture,
    logChlorophyll: -0.8 + 2 * upwelled - 0.13 * warmth + 0.03 * texture,
    salinity: lerp(lerp(33.5, 32.1, ramp(origin.lat, 34, 47)), 33.8, upwelled),
    upwelled,
  };
}

function upwelledAt(point: LatLon, sheet: Sheet): number {
  const km = offshoreKm(point, sheet);
  const { lat } = point;
  // Strongest between Cape Blanco and Point Reyes, and weak in the lee of Point Conception.
  const strength = (0.74 + 0.24 * bell(lat - 41.5, 4)) * (1 - 0.7 * bightAt(point));
  const widthKm =
    (46 + 30 * bell(lat - 40.5, 3) + 22 * bell(lat - 48.2, 1)) * (1 + 0.2 * meanders(point));
  const outerFront = edge(km, widthKm, 12 + 8 * sharpness(point));
  return strength * (0.34 * (1 - outerFront) + 0.36 * bell(km, 24) + 0.3 * bell(km, 2 * widthKm));
}

/** 1 in the Southern California Bight. Its shelter fades down the coast of Baja. */
function bightAt({ lat, lon }: LatLon): number {
  if (lat > 36) return 0;
  return (1 - edge(lat, 34.3, 0.5)) * edge(lon, -119.9, 0.9) * lerp(0.5, 1, ramp(lat, 31, 32.3));
}
