import { useRecentFix } from "@/map/position";
import { isAtSea, nearestPort } from "@core/chart";
import { distanceNm, type LatLon } from "@core/geo";
import { useHomePort } from "./ports";

/** Farther than any boat runs to fish. */
export const OUT_OF_REACH_NM = 400;

export interface Vantage extends LatLon {
  /** Its name in a phrase such as "12 nm from the boat". */
  name: string;
}

/**
 * The point that distances are measured from: the boat while it is at sea, and otherwise the home
 * port.
 */
export function useVantage(): Vantage {
  const fix = useRecentFix();
  const port = useHomePort();
  return fix && isAtSea(fix) ? { ...fix, name: "the boat" } : port;
}

/** The point that one place is measured from: the usual one or, on another coast, the port nearest it. */
export function useVantageOn(place: LatLon): Vantage {
  const usual = useVantage();
  return distanceNm(usual, place) > OUT_OF_REACH_NM ? nearestPort(place) : usual;
}
