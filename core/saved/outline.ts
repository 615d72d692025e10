import { getAreaOfPolygon } from "geolib";
import { distanceNm, type LatLon, METERS_PER_NM } from "../geo";

/** "12 sq nm" */
export function formatArea(corners: readonly LatLon[]): string {
  const area = getAreaOfPolygon([...corners]) / METERS_PER_NM ** 2;
  return `${area.toFixed(area < 0.995 ? 2 : area < 9.95 ? 1 : 0)} sq nm`;
}

/** Puts a corner into the side that it lengthens least. */
export function withCornerInserted(corners: readonly LatLon[], point: LatLon): LatLon[] {
  const detours = corners.map((from, index) => {
    const to = corners[(index + 1) % corners.length];
    return distanceNm(from, point) + distanceNm(point, to) - distanceNm(from, to);
  });
  const at = detours.indexOf(Math.min(...detours)) + 1;
  return [...corners.slice(0, at), point, ...corners.slice(at)];
}

/** Whether two sides cross, as in a bow tie. */
export function crossesItself(corners: readonly LatLon[]): boolean {
  const side = (a: LatLon, b: LatLon, point: LatLon) =>
    (b.lon - a.lon) * (point.lat - a.lat) - (b.lat - a.lat) * (point.lon - a.lon);
  return corners.some((a, first) => {
    const b = corners[first + 1];
    for (let second = first + 2; second < corners.length; second++) {
      const c = corners[second];
      const d = corners[(second + 1) % corners.length];
      if (side(a, b, c) * side(a, b, d) < 0 && side(c, d, a) * side(c, d, b) < 0) return true;
    }
    return false;
  });
}

/** "4 corners · 12 sq nm" */
export function describeOutline(corners: readonly LatLon[]): string {
  return `${corners.length} corners · ${formatArea(corners)}`;
}
