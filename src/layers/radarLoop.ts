import { LIVE_LIFETIME_MS } from "@core/ocean/sampling";
import { HOUR_MS, MINUTE_MS } from "@core/time";

/**
 * The least time between frames of the loop, so that two regions scanned moments apart share a
 * frame.
 */
const LEAST_APART_MS = 4 * MINUTE_MS;

/** The frames of the loop, newest first. None when even the newest scan is out of date. */
export function radarLoop(scanTimes: readonly number[], now: number): number[] {
  const loop: number[] = [];
  for (const time of [...scanTimes].reverse()) {
    const later = loop[loop.length - 1] ?? Infinity;
    if (now - time <= HOUR_MS && later - time >= LEAST_APART_MS) loop.push(time);
  }
  return now - loop[0] <= LIVE_LIFETIME_MS ? loop : [];
}
