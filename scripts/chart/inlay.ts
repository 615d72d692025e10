import { type Bounds, boundsContain, centerOf, type LatLon } from "@core/geo";
import { lerp } from "@core/util/math";
import { chunk } from "es-toolkit/array";
import { isPointInPolygon } from "geolib";
import { cutLine, isRing } from "./lines";

/**
 * Sets fine land, already cut to a box, into coarse land, and joins the two shores so that no
 * ring follows the box across land. The middle of the box's west side must be at sea in both.
 */
export function inlay(fine: LatLon[][], box: Bounds, coarse: LatLon[][]): LatLon[][] {
  const followsBox = (from: LatLon, to: LatLon) =>
    sidesOf(box).some(([axis, edge]) => from[axis] === edge && to[axis] === edge);
  const isInBox = (from: LatLon, to: LatLon) => boundsContain(box, between(from, to, 0.5));
  const shores = [
    ...fine.flatMap((ring) => cutLine(ring, followsBox)),
    ...coarse.flatMap((ring) => cutLine(withCrossings(ring, box), isInBox)),
  ];
  const joined = joinAround(
    box,
    shores.filter((shore) => !isRing(shore)),
  );
  // An inlet that only one of the two shores knows is cut off at the box, and would be a lake.
  const isLake = (ring: LatLon[]) =>
    joined.some((other) => other.length > ring.length && isPointInPolygon(ring[1], other));
  return [...joined.filter((ring) => !isLake(ring)), ...shores.filter(isRing)];
}

function sidesOf({ south, west, north, east }: Bounds): [keyof LatLon, number][] {
  return [
    ["lat", south],
    ["lat", north],
    ["lon", west],
    ["lon", east],
  ];
}

function between(from: LatLon, to: LatLon, share: number): LatLon {
  return { lat: lerp(from.lat, to.lat, share), lon: lerp(from.lon, to.lon, share) };
}

/** Adds a point wherever a ring enters or leaves the box. */
function withCrossings(ring: LatLon[], box: Bounds): LatLon[] {
  return ring.flatMap((to, index) => {
    const from = ring[index - 1] ?? to;
    const crossings = sidesOf(box)
      .map(([axis, edge]) => ({ axis, edge, share: (edge - from[axis]) / (to[axis] - from[axis]) }))
      .filter(({ share }) => share > 0 && share < 1)
      .sort((a, b) => a.share - b.share)
      .map(({ axis, edge, share }) => ({ ...between(from, to, share), [axis]: edge }));
    return [...crossings.filter((point) => boundsContain(box, point)), to];
  });
}

/**
 * Going round the box, the two sources disagree from the first loose end to the second, from the
 * third to the fourth, and so on. Those stretches are the missing pieces of shore.
 */
function joinAround(box: Bounds, shores: LatLon[][]): LatLon[][] {
  const center = centerOf(box);
  const angleOf = ({ lat, lon }: LatLon) => Math.atan2(lat - center.lat, lon - center.lon);
  const ends = shores
    .flatMap((shore) => [shore, [...shore].reverse()].map((points) => ({ shore, points })))
    .sort((a, b) => angleOf(a.points[0]) - angleOf(b.points[0]));
  const neighbors = new Map(chunk(ends, 2).flatMap(([a, b]) => [[a, b] as const, [b, a]]));

  const unused = new Set(shores);
  return ends.flatMap((first) => {
    let ring: LatLon[] = [];
    for (let end = first; unused.delete(end.shore);) {
      ring = ring.concat(end.points);
      end = neighbors.get(ends.find((far) => far.shore === end.shore && far !== end)!)!;
    }
    return ring.length > 0 ? [[...ring, ring[0]]] : [];
  });
}
