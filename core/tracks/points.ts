import { sumBy } from "es-toolkit/math";
import { isAtSea, type Port } from "../chart";
import { distanceNm, type LatLon } from "../geo";
import type { Track, TrackPoint } from "../records";
import { HOUR_MS } from "../time";

/**
 * The shortest time over which speed is measured. Over less time than this, a receiver's jitter
 * would pass for speed.
 */
const SPEED_SPAN_MS = 30_000;
const ROUNDING_NM = 0.01;

export type LinePoint = Omit<TrackPoint, "t">;

/** Rounds to the six decimals of a GPX file, about 10 cm, so that an export reads back the same. */
export function roundPosition({ lat, lon }: LatLon): LatLon {
  return { lat: Number(lat.toFixed(6)), lon: Number(lon.toFixed(6)) };
}

/** The unbroken stretches of a track. */
export function segmentsOf<Point extends LinePoint>(points: readonly Point[]): Point[][] {
  const segments: Point[][] = [];
  for (const point of points) {
    if (point.startsSegment || segments.length === 0) segments.push([]);
    segments[segments.length - 1].push(point);
  }
  return segments;
}

/** The distance to a point from the one before. A break adds nothing, since nobody knows how the boat crossed it. */
export function legNm(points: readonly TrackPoint[], index: number): number {
  return index === 0 || points[index].startsSegment
    ? 0
    : distanceNm(points[index - 1], points[index]);
}

export function lengthNm(points: readonly TrackPoint[]): number {
  return sumBy(points, (_, index) => legNm(points, index));
}

/** Whether a track has more to it than these points: it is still recording, or some have not arrived. */
export function isPartial(track: Track, points: readonly TrackPoint[]): boolean {
  return track.endedAt === undefined || lengthNm(points) < track.distanceNm - ROUNDING_NM;
}

/** A track's top speed. Null when no stretch has times far enough apart to tell. */
export function fastestLegKt(points: readonly TrackPoint[]): number | null {
  let top: number | null = null;
  let from = points[0];
  for (const point of points) {
    if (!point.startsSegment && from.t !== null && point.t !== null) {
      if (point.t - from.t < SPEED_SPAN_MS) continue;
      top = Math.max(top ?? 0, distanceNm(from, point) / ((point.t - from.t) / HOUR_MS));
    }
    from = point;
  }
  return top;
}

const NEAR_NM = 1.5;
const OUT_NM = 2.5;

/** About how far a point lies from the channel between the dock and the harbor entrance. */
export function offHarborNm(point: LatLon, port: Port): number {
  const { entrance } = port;
  return (distanceNm(port, point) + distanceNm(point, entrance) - distanceNm(port, entrance)) / 2;
}

/** Whether a track went out to sea and ends at the port. Towing the boat to the ramp does not count. */
export function wentOutAndReturned(points: readonly LatLon[], port: Port): boolean {
  const end = points.at(-1);
  if (!end || offHarborNm(end, port) > NEAR_NM) return false;
  const away = points.filter((point) => offHarborNm(point, port) >= OUT_NM);
  return away.filter(isAtSea).length > away.length / 2;
}
