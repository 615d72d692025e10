import { magvar } from "magvar";
import { bearingTo, distanceNm, type LatLon } from "../geo";
import type { Measure } from "./units";

const COMPASS_POINTS = "N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW".split(" ");
const DIRECTIONS = "north northeast east southeast south southwest west northwest".split(" ");

/** Formats a position as "46°30.00′N 125°03.00′W". */
export function formatPosition({ lat, lon }: LatLon): string {
  return `${formatAngle(lat, "N", "S")} ${formatAngle(lon, "E", "W")}`;
}

/**
 * Formats degrees and minutes. It rounds before splitting, so that 59.999′ carries into the
 * degrees.
 */
function formatAngle(angle: number, positive: string, negative: string): string {
  const hundredths = Math.round(Math.abs(angle) * 6000);
  const minutes = ((hundredths % 6000) / 100).toFixed(2).padStart(5, "0");
  return `${Math.floor(hundredths / 6000)}°${minutes}′${angle < 0 ? negative : positive}`;
}

/** The nearest of the 16 compass points, such as "NW". */
export function compassPoint(bearing: number): string {
  return COMPASS_POINTS[Math.round(bearing / 22.5) % COMPASS_POINTS.length];
}

/** The nearest of eight directions, such as "northwest". */
export function compassWord(bearing: number): string {
  return DIRECTIONS[Math.round(bearing / 45) % DIRECTIONS.length];
}

/** The north that bearings are shown from. Magnetic north moves, so it needs a date. */
export type Compass = { north: "true" } | { north: "magnetic"; time: number };

const TRUE_COMPASS: Compass = { north: "true" };

/** A true bearing taken at a place, as the compass shows it: "035°", marked "T" or "M". */
export function measureBearing(bearing: number, at: LatLon, compass: Compass): Measure {
  const isMagnetic = compass.north === "magnetic";
  const variation = isMagnetic ? magvar(at.lat, at.lon, 0, new Date(compass.time)) : 0;
  const degrees = Math.round(bearing - variation + 360) % 360;
  return { figure: `${String(degrees).padStart(3, "0")}°`, unit: isMagnetic ? "M" : "T" };
}

/** Formats a true bearing taken at a place as "035° T" or "020° M". */
export function formatBearing(bearing: number, at: LatLon, compass: Compass): string {
  const { figure, unit } = measureBearing(bearing, at, compass);
  return `${figure} ${unit}`;
}

/** Formats a distance: "2.5 nm" close by, "43 nm" farther off. */
export function formatRange(nm: number): string {
  return `${nm.toFixed(nm < 9.95 ? 1 : 0)} nm`;
}

/** Formats the way to a point as "43 nm · 235° T". */
export function formatRangeAndBearing(from: LatLon, to: LatLon, compass = TRUE_COMPASS): string {
  return `${formatRange(distanceNm(from, to))} · ${formatBearing(bearingTo(from, to), from, compass)}`;
}
