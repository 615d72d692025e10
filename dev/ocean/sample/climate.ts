import { joinBounds, type LatLon } from "@core/geo";
import { buildGrid, geometryOver } from "@core/geo/grid";
import { REGIONS } from "@core/geo/regions";
import { ramp } from "@core/util/math";
import { memoize } from "es-toolkit/function";
import { interpolate, kmBetween } from "./shapes";

const COLUMNS = [
  // The surface of the open sea, and how much warmer it is by the beach.
  "celsius",
  "inshoreWarmth",
  // Logarithms of mg/m³.
  "chlorophyll",
  "inshoreChlorophyll",
  "salinity",
  "mixedLayerM",
  // How much warmer the water below the mixed layer is than the abyss.
  "deepWarmth",
  "windKt",
  "windFrom",
  "swellM",
  "swellSeconds",
  "swellFrom",
] as const;

/** A fair day in early summer: latitude, longitude, then each of the columns. Model-labelled. */
// prettier-ignore
const PLACES = Object.values({
  aleutians:     [54,   -166.5, 8,    -1.2, -0.1,  0.6,  32.6, 25, 1.2,  12, 235, 1.2, 9,  230],
  kodiak:        [58.5, -151,   11.2, -1.8, -0.1,  0.6,  32,   20, 2.6,  9,  225, 0.9, 10, 190],
  sitka:         [57,   -137.5, 13,   -1.6, -0.25, 0.6,  32.1, 20, 3.4,  9,  275, 1.2, 11, 240],
  haidaGwaii:    [51.5, -131,   14.4, -2.2, -0.4,  0.6,  32.1, 25, 4.4,  10, 315, 1.2, 11, 275],
  bigSur:        [37,   -123.5, 17,   -6,   -0.6,  0.7,  33.2, 35, 7,    12, 325, 1.2, 11, 290],
  sanDiego:      [33,   -118.3, 20.6, -1.5, -0.8,  0,    33.5, 35, 8.2,  9,  315, 1,   11, 285],
  northernBaja:  [30,   -118.5, 20.6, -3.5, -0.85, 0.3,  33.5, 35, 8.2,  10, 320, 1.1, 12, 285],
  vizcainoBay:   [28.7, -115,   21.2, -3,   -0.7,  0.4,  33.6, 32, 9,    10, 315, 1,   12, 280],
  magdalenaBay:  [25,   -114,   23,   -2.5, -0.85, 0.4,  34.1, 30, 11,   10, 310, 1.1, 14, 230],
  cabo:          [22.3, -109.5, 27.3, -1.4, -0.9,  -0.3, 34.7, 30, 12,   8,  270, 1,   15, 200],
  seaOfCortez:   [26.5, -110.5, 29,   -0.8, -0.6,  0,    35.2, 22, 13,   7,  160, 0.3, 6,  150],
  upperCortez:   [30.3, -113.7, 28.5, 0.8,  -0.2,  0.4,  35.6, 22, 14,   8,  160, 0.3, 5,  150],
  windward:      [20.4, -155,   25.4, 0.2,  -1.15, -0.9, 35,   60, 22,   14, 70,  1.2, 8,  75],
  oahu:          [21.5, -158,   26,   0.2,  -1.15, -0.9, 35.1, 55, 22,   13, 70,  1,   9,  90],
  kona:          [19.5, -156.3, 26.6, 0.3,  -1.15, -0.9, 34.7, 55, 22,   5,  100, 0.6, 14, 190],
  texas:         [26.5, -95,    27.6, 0.8,  -0.85, 0.4,  36.2, 28, 19,   11, 145, 0.6, 7,  130],
  delta:         [28.3, -88.5,  27.4, 1.3,  -0.8,  0.5,  36,   25, 19,   8,  160, 0.4, 6,  145],
  keys:          [25,   -82.5,  27.6, 1.4,  -0.85, 0.1,  36.2, 28, 19,   8,  115, 0.4, 6,  115],
  georgia:       [31,   -80,    26.3, 0.8,  -0.6,  0.4,  36,   25, 17,   9,  190, 0.6, 8,  115],
  capeLookout:   [34.3, -76.3,  25.2, -0.6, -0.55, 0.3,  35.6, 24, 15,   10, 215, 0.7, 8,  130],
  virginiaCapes: [36.9, -74.8,  23.2, -2.6, -0.55, 0.5,  34.2, 18, 10,   10, 210, 0.7, 8,  135],
  hudsonCanyon:  [39.8, -71.5,  21.8, -3.4, -0.55, 0.5,  34,   18, 9,    10, 225, 0.7, 8,  160],
  gulfOfMaine:   [43,   -68.5,  16,   -3,   -0.1,  0.5,  32,   16, 4,    9,  220, 0.6, 8,  150],
});

const mapOf = memoize((column: (typeof COLUMNS)[number]) => {
  const places = PLACES.map(([lat, lon, ...row]) => ({
    lat,
    lon,
    value: row[COLUMNS.indexOf(column)],
  }));
  return buildGrid(geometryOver(joinBounds(REGIONS.map(({ bounds }) => bounds)), 0.5), (point) => {
    let [total, weights] = [0, 0];
    for (const place of places) {
      const km = kmBetween(point, place) + 40;
      const weight = 1 / (km * km * km * km);
      total += weight * place.value;
      weights += weight;
    }
    return total / weights;
  });
});

/** What is usual at a point, going mostly by the nearest places. So it has a value in any region. */
export function usual(column: (typeof COLUMNS)[number], point: LatLon): number {
  return interpolate(mapOf(column), point);
}

/** 0 along the West Coast, which has its own upwelling and weather, and 1 well away from it. */
export function awayFromWestCoast({ lat, lon }: LatLon): number {
  return Math.max(
    ramp(lat, 32, 28),
    ramp(lat, 50, 52.5),
    ramp(lon, -116.5, -115),
    ramp(lon, -130, -136),
  );
}
