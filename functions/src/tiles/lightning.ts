import { LIGHTNING_WINDOW_MS } from "@core/storms";
import type { Lightning } from "@core/tiles";

/** The last 30 minutes of both reports. After a break in the watch, only the time since counts as watched. */
export function joinLightning(held: Lightning | null, added: Lightning): Lightning {
  const [earlier, later] = [held ?? added, added].sort((a, b) => a.watched.end - b.watched.end);
  const { end } = later.watched;
  const since = end - LIGHTNING_WINDOW_MS;
  const isUnbroken = later.watched.start <= earlier.watched.end;
  const start = Math.min(later.watched.start, isUnbroken ? earlier.watched.start : Infinity);

  const recent = [...earlier.strikes, ...later.strikes].filter(({ time }) => time >= since);
  const distinct = new Map(recent.map((at) => [`${at.time} ${at.lat} ${at.lon}`, at]));
  return {
    watched: { start: Math.max(start, since), end },
    strikes: [...distinct.values()].sort((a, b) => a.time - b.time),
  };
}
