import { useRecentFix } from "@/map/position";
import { isAtSea } from "@core/chart";
import type { LatLon } from "@core/geo";
import { useHomePort } from "./ports";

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
