import { DAY_MS, HOUR_MS, MINUTE_MS } from "../time";
import {
  type BuoyReadings,
  type MarineReport,
  type Part,
  UNAVAILABLE,
  type ZoneForecast,
} from "./report";

/** How long the last good data is shown: long enough to outlast a trip. */
export const REPORT_KEEP_MS = 3 * DAY_MS;

/** How long a part counts as current after it was fetched, and after its author wrote it. */
const CURRENT_MS = {
  alerts: { fetched: 30 * MINUTE_MS, written: Infinity },
  forecast: { fetched: 6 * HOUR_MS, written: 18 * HOUR_MS },
  bar: { fetched: HOUR_MS, written: 12 * HOUR_MS },
  buoy: { fetched: 2 * HOUR_MS, written: 3 * HOUR_MS },
};

/** The time of a buoy's newest reading. */
export function observedAt(readings: BuoyReadings): number {
  return Math.max(...Object.values(readings).map((reading) => reading?.time ?? 0));
}

/** When the newest part was fetched, or null if there is none. */
export function lastFetchedAt({ alerts, zones, bar, buoys }: MarineReport): number | null {
  const times = [alerts, bar, ...zones.map(({ forecast }) => forecast), ...buoys].flatMap((part) =>
    part && part.status !== "unavailable" ? part.fetchedAt : [],
  );
  return times.length > 0 ? Math.max(...times) : null;
}

/** The report as it stands at a time, with each part marked stale or dropped by its own age. */
export function ageReport(report: MarineReport, now: number): MarineReport {
  function age<Data>(
    part: Part<Data>,
    kind: keyof typeof CURRENT_MS,
    writtenAt: (data: Data) => number,
  ): Part<Data> {
    if (part.status === "unavailable" || now - part.fetchedAt > REPORT_KEEP_MS) return UNAVAILABLE;
    const { fetched, written } = CURRENT_MS[kind];
    const isOld = now - part.fetchedAt > fetched || now - writtenAt(part.data) > written;
    return isOld ? { ...part, status: "stale" } : part;
  }
  const ageForecast = (part: Part<ZoneForecast>) => age(part, "forecast", (data) => data.issuedAt);

  return {
    ...report,
    alerts: age(report.alerts, "alerts", () => now),
    zones: report.zones.map((zone) => ({ ...zone, forecast: ageForecast(zone.forecast) })),
    barForecast: report.barForecast && ageForecast(report.barForecast),
    bar: report.bar && age(report.bar, "bar", (data) => data.reportedAt),
    buoys: report.buoys.map((buoy) => age(buoy, "buoy", (data) => observedAt(data.readings))),
  };
}
