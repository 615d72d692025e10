import { distanceNm, type LatLon } from "../../geo";
import { clamp } from "../../util/math";
import { knownPort, MAX_RANGE_NM, type TripRequest } from "./request";

const CLOSER = 0.75;
const FARTHER = 1.25;
const LEAST_RING_NM = 15;

/** Limits a request to a range of distances, in place of any named grounds. */
export function withinRange(request: TripRequest, toNm: number, fromNm = 0): TripRequest {
  const range = {
    fromNm: Math.min(fromNm, MAX_RANGE_NM - LEAST_RING_NM),
    toNm: clamp(toNm, 1, MAX_RANGE_NM),
  };
  return { ...request, place: null, range };
}

export function closerThan(request: TripRequest, point: LatLon): TripRequest {
  return withinRange(request, CLOSER * runTo(request, point));
}

export function fartherThan(request: TripRequest, point: LatLon): TripRequest {
  const fromNm = FARTHER * runTo(request, point);
  return withinRange(request, fromNm + Math.max(fromNm / 2, LEAST_RING_NM), fromNm);
}

function runTo({ portId }: TripRequest, point: LatLon): number {
  return distanceNm(knownPort(portId).entrance, point);
}
