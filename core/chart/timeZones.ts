import { groupBy } from "es-toolkit/array";
import { distanceNm, type LatLon, nearestOf } from "../geo";
import { countryAt, isNearOtherWaters } from "./borders";
import type { Country } from "./legalSchemas";
import { nearestPort, PORTS } from "./ports";
import type { Port } from "./schemas";

/**
 * How far out a port's time zone applies. Beyond it, a boat keeps the nautical time of its
 * longitude.
 */
const PORT_TIME_RANGE_NM = 600;
/** More than the factor by which distances on a flat chart can differ from true ones in that range. */
const FLAT_CHART_ERROR = 1.25;

const PORTS_BY_COUNTRY: Partial<Record<Country, Port[]>> = groupBy(PORTS, (port) => port.country);

// A logbook asks for thousands of places that lie close together, so squares with one zone are
// remembered: large ones, and small ones along the lines where the zone changes.
const SQUARES = [0.5, 0.0625].map((side) => ({ side, zones: new Map<number, string | null>() }));
const MOST_SQUARES = 10_000;

/**
 * The time zone of the nearest port, if possible on the same side of the border, across which the
 * clocks can differ.
 */
export function timeZoneAt(point: LatLon): string {
  return zoneOfSquare(SQUARES[0], point) ?? zoneOfSquare(SQUARES[1], point) ?? zoneOfPoint(point);
}

function zoneOfPoint(point: LatLon): string {
  for (const among of [PORTS_BY_COUNTRY[countryAt(point)], PORTS]) {
    const port = nearestPort(point, among);
    if (distanceNm(point, port) <= PORT_TIME_RANGE_NM) return port.timeZone;
  }
  // These zones are named with the sign reversed: Etc/GMT+9 is nine hours behind Greenwich.
  const hoursBehind = Math.round(-point.lon / 15);
  return `Etc/GMT${hoursBehind < 0 ? "" : "+"}${hoursBehind}`;
}

function zoneOfSquare({ side, zones }: (typeof SQUARES)[number], { lat, lon }: LatLon) {
  const row = Math.round(lat / side);
  const col = Math.round(lon / side);
  const key = (row * 1000) / side + col;
  let zone = zones.get(key);
  if (zone === undefined) {
    if (zones.size >= MOST_SQUARES) zones.clear();
    zone = onlyZoneAround({ lat: row * side, lon: col * side }, side * 60 * Math.SQRT1_2);
    zones.set(key, zone);
  }
  return zone;
}

/** The zone of every point in a circle, or null if they may differ. */
function onlyZoneAround(middle: LatLon, radiusNm: number): string | null {
  if (isNearOtherWaters(middle, radiusNm)) return null;
  const ports = PORTS_BY_COUNTRY[countryAt(middle)] ?? PORTS;
  const port = nearestPort(middle, ports);
  const rivals = ports.filter(({ timeZone }) => timeZone !== port.timeZone);
  const rival = nearestOf(rivals, middle);
  const limitNm = Math.min(PORT_TIME_RANGE_NM, rival ? distanceNm(middle, rival) : Infinity);
  const reachNm = (distanceNm(middle, port) + 2 * radiusNm) * FLAT_CHART_ERROR;
  return reachNm < limitNm ? port.timeZone : null;
}
