import { timeZoneAt } from "@core/chart";
import type { Track } from "@core/records";
import { formatClock, formatDate } from "@core/time";

/** A track's start, as "Sat, Aug 14, 2027 · 05:10", or its day of import if it has no times. */
export function formatTrackStart(
  { start, startedAt, isUntimed }: Track,
  homeTimeZone: string,
): string {
  const zone = start ? timeZoneAt(start) : homeTimeZone;
  const day = formatDate(startedAt, zone);
  return isUntimed ? `Imported ${day}` : `${day} · ${formatClock(startedAt, zone)}`;
}
