import type { Port } from "@core/chart";
import { formatClock, localTime } from "@core/time";
import { earliestDeparture } from "@core/trips/planner";
import { DateTime } from "luxon";
import type { Intent } from "./intent";

/**
 * Applies a requested day or hour to the departure. A new day keeps the hour that was asked for
 * before, and a new hour keeps the day.
 */
export function changeDeparture(
  before: number | null,
  { date, time }: Pick<Intent, "date" | "time">,
  port: Port,
  now: number,
): number | null {
  if (date === null && time === null) return before;
  if (time === "now") return now;
  const zone = port.timeZone;
  const day = date === null ? localTime(before ?? now, zone) : DateTime.fromISO(date, { zone });
  const wasFirstLight = before === null || before === earliestDeparture(port, before, now);
  const clock = time ?? (wasFirstLight ? "first light" : formatClock(before, zone));

  if (clock === "first light") {
    if (date === null && before === null) return null;
    // A day that is over stays in the past, to be objected to, and does not become today.
    return earliestDeparture(port, day.toMillis(), Math.min(now, day.endOf("day").toMillis()));
  }
  const [hour, minute] = clock.split(":").map(Number);
  const asked = day.set({ hour, minute }).startOf("minute");
  const meansTomorrow = date === null && asked.toMillis() < now;
  return (meansTomorrow ? asked.plus({ days: 1 }) : asked).toMillis();
}
