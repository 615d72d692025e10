import { getPosition } from "suncalc";
import type { LatLon } from "./geo";

/** The end of nautical twilight, when the horizon can no longer be made out. */
const DARK_BELOW_DEGREES = -12;

/** "Dusk" is the twilight at either end of the day. */
export function daylightAt({ lat, lon }: LatLon, time: number): "day" | "dusk" | "night" {
  const { altitude } = getPosition(new Date(time), lat, lon);
  if (altitude >= 0) return "day";
  return altitude >= DARK_BELOW_DEGREES ? "dusk" : "night";
}
