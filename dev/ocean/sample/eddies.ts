import type { LatLon } from "@core/geo";
import { edge, KM_PER_LAT, trueKm } from "./shapes";

/** The eddies that a local would look for. A high one is warm and blue, and turns clockwise. */
const EDDIES = [
  // Off San Diego, inside the Forty-Three, and over the Tanner and Cortes banks.
  { lat: 32.45, lon: -117.8, radiusKm: 30, heightM: 0.05, celsius: 1.6 },
  { lat: 32.5, lon: -119.2, radiusKm: 45, heightM: -0.07, celsius: -1.8 },
  // Shed by the Loop Current, with cold ones on its flanks.
  { lat: 26.3, lon: -91.4, radiusKm: 125, heightM: 0.55, celsius: 1.7 },
  { lat: 25.4, lon: -95.2, radiusKm: 95, heightM: 0.28, celsius: 1.1 },
  { lat: 28.1, lon: -88.8, radiusKm: 50, heightM: 0.18, celsius: 1.5 },
  { lat: 25, lon: -89.4, radiusKm: 70, heightM: -0.28, celsius: -1.5 },
  { lat: 28.1, lon: -86.3, radiusKm: 50, heightM: -0.18, celsius: -1.4 },
  // Gulf Stream rings: warm ones against the canyons, and a cold one in the Sargasso Sea.
  { lat: 39.25, lon: -70.9, radiusKm: 65, heightM: 0.33, celsius: 3.6 },
  { lat: 38.05, lon: -73.15, radiusKm: 40, heightM: 0.15, celsius: 2.6 },
  { lat: 33.2, lon: -74.3, radiusKm: 65, heightM: -0.35, celsius: -1.8 },
  // The pair that the trade wind spins in the lee of the Big Island.
  { lat: 20, lon: -156.8, radiusKm: 45, heightM: -0.13, celsius: -1.6 },
  { lat: 19.05, lon: -156.55, radiusKm: 52, heightM: 0.15, celsius: 1.2 },
  // The Haida and Sitka eddies.
  { lat: 52.3, lon: -133.2, radiusKm: 60, heightM: 0.12, celsius: 1 },
  { lat: 57, lon: -137.7, radiusKm: 70, heightM: 0.16, celsius: 1.2 },
];
/** In radii. */
const REACH = 2.5;

/** Sums what the eddies do at a point, given how that falls off with the distance in radii. */
function sumAt(point: LatLon, effect: "heightM" | "celsius", falloff: (radii: number) => number) {
  let total = 0;
  for (const eddy of EDDIES) {
    if (Math.abs(point.lat - eddy.lat) * KM_PER_LAT > REACH * eddy.radiusKm) continue;
    const radii = trueKm(point, eddy) / eddy.radiusKm;
    if (radii < REACH) total += eddy[effect] * falloff(radii);
  }
  return total;
}

const dome = (radii: number) => 1 - edge(radii, 0.8, 0.35);
const sharpRim = (radii: number) => 1 - edge(radii, 1, 0.06);

export const eddyHeightM = (point: LatLon) => sumAt(point, "heightM", dome);

export const eddyWarmth = (point: LatLon) => sumAt(point, "celsius", sharpRim);
