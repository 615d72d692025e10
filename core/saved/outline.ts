import { getAreaOfPolygon } from "geolib";
import { distanceNm, type LatLon, METERS_PER_NM } from "../geo";
import { lerp } from "../util/math";

/** A tolerance that keeps two sides on one line from seeming to cross. */
const ROUNDING = 1e-24;

/** Formats a zone's area as "12 sq nm". */
export function formatArea(corners: readonly LatLon[]): string {
  const area = areaM2(corners) / METERS_PER_NM ** 2;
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
  return splitAtCrossing(corners) !== null;
}

/** The same corners in an order whose sides do not cross. Each step shortens the outline, so it ends. */
export function untangled(corners: readonly LatLon[]): LatLon[] {
  let outline = [...corners];
  for (let split = splitAtCrossing(outline); split; split = splitAtCrossing(outline))
    outline = [...split.before, ...split.loop.reverse(), ...split.after];
  return outline;
}

/**
 * An outline's area. The lobes of a bow tie wind opposite ways and would cancel, so each is
 * measured alone.
 */
function areaM2(corners: readonly LatLon[]): number {
  const split = splitAtCrossing(corners);
  if (!split) return getAreaOfPolygon([...corners]);
  const { before, crossing, loop, after } = split;
  return areaM2([crossing, ...loop]) + areaM2([...before, crossing, ...after]);
}

/** The first point at which two sides cross, and the corners before, between and after those sides. */
function splitAtCrossing(corners: readonly LatLon[]) {
  const side = (a: LatLon, b: LatLon, point: LatLon) =>
    (b.lon - a.lon) * (point.lat - a.lat) - (b.lat - a.lat) * (point.lon - a.lon);
  for (let first = 1; first < corners.length; first++) {
    const a = corners[first - 1];
    const b = corners[first];
    for (let second = first + 2; second <= corners.length; second++) {
      const c = corners[second - 1];
      const d = corners[second % corners.length];
      if (side(a, b, c) * side(a, b, d) > -ROUNDING) continue;
      if (side(c, d, a) * side(c, d, b) > -ROUNDING) continue;
      const share = side(c, d, a) / (side(c, d, a) - side(c, d, b));
      return {
        crossing: { lat: lerp(a.lat, b.lat, share), lon: lerp(a.lon, b.lon, share) },
        before: corners.slice(0, first),
        loop: corners.slice(first, second),
        after: corners.slice(second),
      };
    }
  }
  return null;
}

/** Describes a zone as "4 corners · 12 sq nm". */
export function describeOutline(corners: readonly LatLon[]): string {
  return `${corners.length} corners · ${formatArea(corners)}`;
}
