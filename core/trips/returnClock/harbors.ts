import { memoize } from "es-toolkit/function";
import { range } from "es-toolkit/math";
import { crossesLand, isAtSea, nearestPort, type Port } from "../../chart";
import type { TideTable } from "../../conditions/tides";
import { type LatLon, travel } from "../../geo";
import { DAY_MS, type Span } from "../../time";
import { usableLight } from "../planner/harbor";
import { trimTides } from "../planner/timingInputs";
import { createWayFinder, flatDistanceNm, type Way } from "../routing";

const AT_DOCK_NM = 0.3;
/** How far the bundled shoreline may be off. */
const SHORE_ERROR_NM = 0.25;
/** Water is enclosed if there is land within this range on so many of eight bearings. */
const ENCLOSED = { withinNm: 10, bearings: 6 };

/** A port with its tides and daylight for the days around now. */
export interface Harbor {
  port: Port;
  tides: TideTable | null;
  /** From first light to sunset, for each day from yesterday on. */
  daylights: Span[];
}

/** Prepares a harbor. It is too slow for each fix, and serves for a day. */
export function openHarbor(port: Port, tides: TideTable | null, now: number): Harbor {
  return {
    port,
    tides: tides && trimTides(tides, { start: now - DAY_MS / 2, end: now + 2 * DAY_MS }),
    daylights: range(-1, 4).map((days) => usableLight(port, now + days * DAY_MS)),
  };
}

const wayFinderOf = memoize((port: Port) => createWayFinder(port.entrance));

/** The way by water from a point to a port's entrance. */
export function findWayIn(port: Port, from: LatLon): Way {
  return wayFinderOf(port)(from);
}

const ringAround = (point: LatLon, nm: number) =>
  range(0, 360, 45).map((bearing) => travel(point, bearing, nm));

export function isAtDock(port: Port, point: LatLon): boolean {
  return flatDistanceNm(port, point) <= AT_DOCK_NM;
}

/**
 * Whether a point is out at sea, in (ashore or inside a harbor's entrance), or too near the shore
 * for the chart to tell.
 */
export function locate(point: LatLon): "out" | "in" | "shore" {
  if (isAtDock(nearestPort(point), point)) return "in";
  if (!isAtSea(point))
    return ringAround(point, SHORE_ERROR_NM).some(isAtSea) && !isNearDock(point) ? "shore" : "in";
  if (!isNearDock(point)) return "out";
  const closed = ringAround(point, ENCLOSED.withinNm).filter((far) => crossesLand(point, far));
  return closed.length >= ENCLOSED.bearings ? "in" : "out";
}

/** Whether a point is nearer to the nearest dock than that port's entrance is. */
function isNearDock(point: LatLon): boolean {
  const port = nearestPort(point);
  return flatDistanceNm(port, point) < flatDistanceNm(port, port.entrance);
}

/** Whether a point is at sea by more than the shoreline's error, as no house on the beach is. */
export function isClearOfShore(point: LatLon): boolean {
  return ringAround(point, SHORE_ERROR_NM).every(isAtSea);
}
