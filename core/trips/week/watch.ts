import { z } from "zod";
import { latLonSchema } from "../../geo";
import { instantSchema, localTime } from "../../time";
import type { WeekDay } from "./days";

/** The hour of the evening before at which the skipper is reminded to look. */
const EVENING_HOUR = 18;

export const groundsSchema = latLonSchema.extend({ name: z.string().nullable() });

/** A day that the skipper has an eye on, for one port and its grounds. */
export const watchedDaySchema = z.object({
  portId: z.string(),
  grounds: groundsSchema,
  /** The day's two midnights. */
  start: instantSchema,
  end: instantSchema,
  /** What the last check found, and when. Null until one has had a whole forecast. */
  lastCheck: z.object({ time: instantSchema, hasWindow: z.boolean() }).nullable(),
});
export type WatchedDay = z.infer<typeof watchedDaySchema>;

/** Whether a day has a window, or null if a gap leaves that open. */
export function hasWindow({ verdict, lacksTides }: WeekDay): boolean | null {
  if (verdict === "window") return lacksTides ? null : true;
  return verdict === "gap" ? null : false;
}

/** How a watched day's window has changed since its last check, if the skipper should hear of it. */
export function findWindowChange({ lastCheck }: WatchedDay, day: WeekDay, now: number) {
  const has = hasWindow(day);
  if (has === null || has === (lastCheck?.hasWindow ?? false)) return null;
  if (has) return "opened";
  // Every window runs out as its own day wears on, which is no news.
  return now < day.light.start || day.verdict === "rough" ? "closed" : null;
}

export function eveningBefore(time: number, zone: string): number {
  return localTime(time, zone)
    .minus({ days: 1 })
    .set({ hour: EVENING_HOUR })
    .startOf("hour")
    .toMillis();
}
