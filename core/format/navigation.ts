import { bearingTo, distanceNm, type LatLon } from "../geo";

const COMPASS_POINTS = "N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW".split(" ");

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

/** Formats a true bearing as "035° T". */
export function formatBearing(bearing: number): string {
  return `${String(Math.round(bearing) % 360).padStart(3, "0")}° T`;
}

/** Formats a distance: "2.5 nm" close by, "43 nm" farther off. */
export function formatRange(nm: number): string {
  return `${nm.toFixed(nm < 9.95 ? 1 : 0)} nm`;
}

/** Formats the way to a point as "43 nm · 235° T". */
export function formatRangeAndBearing(from: LatLon, to: LatLon): string {
  return `${formatRange(distanceNm(from, to))} · ${formatBearing(bearingTo(from, to))}`;
}
