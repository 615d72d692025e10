import { homePort } from "@/preferences/ports";
import { timeZoneAt } from "@core/chart";
import type { Track } from "@core/records";
import { formatClock, formatDate } from "@core/time";

/** "Sat, Aug 14, 2027 · 05:10", or for a track without times the day that it was imported. */
export function whenOf({ start, startedAt, isUntimed }: Track): string {
  const zone = start ? timeZoneAt(start) : homePort().timeZone;
  const day = formatDate(startedAt, zone);
  return isUntimed ? `Imported ${day}` : `${day} · ${formatClock(startedAt, zone)}`;
}
