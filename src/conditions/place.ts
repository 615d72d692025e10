import { nearestPort, type Port, timeZoneAt } from "@core/chart";
import { distanceNm, type LatLon } from "@core/geo";
import { localDay, localTime, type Span } from "@core/time";

/** Farther out than this, no port's tide or bar says anything about the water. */
const PORT_RANGE_NM = 150;
/** The home port serves a point until it is this many times as far off as the nearest port. */
const HOME_PORT_PREFERENCE = 1.5;
const CALENDAR_DAYS = 30;

export interface Place {
  position: LatLon;
  zone: string;
  /** Whose tides and bar apply, if any. */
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
  return { position: point, zone: timeZoneAt(point), port, point };
}

export interface Day extends Span {
  /** "2027-08-14", which names the same day in every zone and after midnight has passed. */
  date: string;
}

/** A month of local days, from the one around a time. */
export function calendarFrom(time: number, zone: string): Day[] {
  return Array.from({ length: CALENDAR_DAYS }, (_, days) => {
    const local = localTime(time, zone).plus({ days });
    return { date: local.toFormat("yyyy-LL-dd"), ...localDay(local.toMillis(), zone) };
  });
}
