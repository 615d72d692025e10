import type { Region } from "@core/geo/regions";
import { forecastWindow, weekWindow } from "@core/ocean/sampling";
import { HOUR_MS, MINUTE_MS, type Span, startOfHour } from "@core/time";
import type { Feed, GridProduct } from "@functions/feeds/feed";

const SCAN_MS = 5 * MINUTE_MS;
const SPARE_MS = 12 * HOUR_MS;

/** A feed that makes its product for each of the times on offer, unless that one is stored. */
export function localFeed(
  id: string,
  timesOnOffer: (now: number, region: Region) => number[],
  make: (region: Region, time: number) => Promise<Pick<GridProduct, "source" | "layers"> | null>,
): Feed {
  return {
    id,
    async *read({ region, now, stored }) {
      for (const time of timesOnOffer(now, region)) {
        if (stored.some(({ sourceTime }) => sourceTime === time)) continue;
        const product = await make(region, time);
        if (product) yield { key: new Date(time).toISOString(), sourceTime: time, ...product };
      }
    },
  };
}

/** The times of the latest radar scans, oldest first, one of which fell just before the start. */
export function latestScans(start: number, now: number, count: number): number[] {
  const newest = now - ((now - start + 2 * MINUTE_MS) % SCAN_MS);
  return Array.from({ length: count }, (_, index) => newest - (count - 1 - index) * SCAN_MS);
}

/**
 * The span of the sample forecasts: half a day more than the time slider needs, for a stack that is
 * left running.
 */
export function forecastSpan(start: number): Span {
  const window = forecastWindow(startOfHour(start));
  return { ...window, end: window.end + SPARE_MS };
}

/** The span of the sample outlook, which takes over where the slider ends. */
export function outlookSpan(start: number): Span {
  const hour = startOfHour(start);
  return { start: forecastWindow(hour).end, end: weekWindow(hour).end + SPARE_MS };
}
