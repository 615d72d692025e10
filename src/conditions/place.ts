import { nearestPort, type Port, timeZoneAt } from "@core/chart";
import { distanceNm, isSamePoint, type LatLon } from "@core/geo";
import { localDay, localTime, type Span } from "@core/time";
import { nearbyWater } from "@core/trips/week";

/** How far from a port its tides and bar report still apply. */
const PORT_RANGE_NM = 150;
/**
 * How many times farther than the nearest port the home port may be, and still be used for a point.
 */
const HOME_PORT_PREFERENCE = 1.5;
const CALENDAR_DAYS = 30;

export interface Place {
  position: LatLon;
  zone: string;
  /** The port whose tides and bar apply, if any. */
  port: Port | null;
  /** Set when the place is a point and not the port itself. */
  point?: LatLon;
}

export function placeOfPort(port: Port): Place {
  return { position: port, zone: port.timeZone, port };
}

export function placeOfPoint(point: LatLon, home: Port): Place {
  const nearest = nearestPort(point);
  const reachNm = Math.min(PORT_RANGE_NM, HOME_PORT_PREFERENCE * distanceNm(point, nearest));
  const port = [home, nearest].find((candidate) => distanceNm(point, candidate) <= reachNm) ?? null;
  // The week, the tides and a trip all keep the port's time, even across a zone's edge.
  return { position: point, zone: port?.timeZone ?? timeZoneAt(point), port, point };
}

/** Where the day's weather and alerts are read: on the grounds, unless those are the place's own water. */
export function placeOfGrounds(place: Place, { lat, lon }: LatLon): Place {
  const point = { lat, lon };
  const isOwnWater = !place.port || place.point || isSamePoint(point, nearbyWater(place.port));
  return isOwnWater ? place : { ...place, position: point, point };
}

export interface Day extends Span {
  /**
   * The date, such as "2027-08-14". Unlike an index, it names the same day after a change of zone
   * or midnight.
   */
  date: string;
}

/** A month of local days, starting with the one that contains a time. */
export function calendarFrom(time: number, zone: string): Day[] {
  return Array.from({ length: CALENDAR_DAYS }, (_, days) => {
    const local = localTime(time, zone).plus({ days });
    return { date: local.toFormat("yyyy-LL-dd"), ...localDay(local.toMillis(), zone) };
  });
}
