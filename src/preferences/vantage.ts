import { useRecentFix } from "@/map/position";
import { isAtSea } from "@core/chart";
import type { LatLon } from "@core/geo";
import { useHomePort } from "./ports";

export interface Vantage extends LatLon {
  /** Reads after "from". */
  name: string;
}

/** Where ranges are taken from: the boat when it is out, and from the kitchen table the home port. */
export function useVantage(): Vantage {
  const fix = useRecentFix();
  const port = useHomePort();
  return fix && isAtSea(fix) ? { ...fix, name: "the boat" } : port;
}
