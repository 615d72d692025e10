import { currentTime } from "@/services";
import { callApi, logUnlessOffline } from "@/services/api";
import { createLog } from "@/services/log";
import { currentUid } from "@/services/session";
import { accountPath, loadValue, onFile, saveValue } from "@/services/storedState";
import { getMarineReport, getTides } from "@core/api/conditions";
import type { Port } from "@core/chart";
import { ageReport, lastFetchedAt, type MarineReport, marineReportSchema } from "@core/conditions";
import { currentStationOf, type TideTable, tideTableSchema } from "@core/conditions/tides";
import { distanceNm, type LatLon, latLonSchema } from "@core/geo";
import { DAY_MS, HOUR_MS } from "@core/time";
import pLimit from "p-limit";
import { z } from "zod";

const log = createLog("conditions/data");

/**
 * How often a tide table is renewed. Predictions do not change, so this only keeps it a month
 * ahead.
 */
const TIDES_RENEW_MS = 4 * DAY_MS;
/** How close two points must be to share a report. */
const SAME_WATERS_NM = 10;
const REPORTS_PER_PORT = 8;

/** A port's cached reports, newest first. The report for the port itself has no point. */
const cachedReportsSchema = z.array(
  z.object({ point: latLonSchema.optional(), report: marineReportSchema }),
);

const tidesPath = (port: Port) => `conditions/tides-${port.id}.json`;

/**
 * The file of a port's reports. They reveal which waters were looked up, so each account has its
 * own.
 */
function reportsPath(port: Port, uid: string | null): string {
  const path = `conditions/reports-${port.id}.json`;
  return uid ? accountPath(uid, path) : path;
}

// Disk errors are only logged, so that the caller still gets the server's answer.
const writeCache = (path: string, value: unknown) => saveValue(path, value, onFile).catch(log.warn);
const readCache = <Value>(path: string, schema: z.ZodType<Value>) =>
  loadValue(path, schema, onFile).catch((error) => void log.warn(error));

/** A port's cached tide table. It never waits for the network. */
export async function cachedTides(port: Port): Promise<TideTable | null> {
  return (await readCache(tidesPath(port), tideTableSchema)) ?? null;
}

/**
 * A port's tides and currents, fetched unless the cached table is recent and whole. Null when there
 * are no predictions. If the request fails, it returns the cached table or else throws.
 */
export async function loadTides(port: Port): Promise<TideTable | null> {
  const cached = await cachedTides(port);
  const isWhole = cached?.currents || !currentStationOf(port);
  const renewMs = isWhole ? TIDES_RENEW_MS : HOUR_MS;
  if (cached && Math.abs(currentTime() - cached.fetchedAt) < renewMs) return cached;
  try {
    const { table } = await callApi(getTides, { portId: port.id });
    if (table) await writeCache(tidesPath(port), table);
    return table ?? cached;
  } catch (error) {
    return cachedOrThrow(cached, error);
  }
}

/** The best report on the phone, with each part aged to now. It never waits for the network. */
export async function cachedMarineReport(port: Port, point?: LatLon): Promise<MarineReport | null> {
  const reportsOf = (uid: string | null) => readCache(reportsPath(port, uid), cachedReportsSchema);
  const reports = [...((await reportsOf(currentUid())) ?? []), ...((await reportsOf(null)) ?? [])];
  if (reports.length === 0) return null;
  // Every report covers its port, so the newest serves the port and any point with none as recent.
  const ageOf = ({ report }: (typeof reports)[0]) =>
    (lastFetchedAt(reports[0].report) ?? 0) - (lastFetchedAt(report) ?? 0);
  const own =
    point && reports.find((other) => isSameWaters(other.point, point) && ageOf(other) < HOUR_MS);
  const report = ageReport((own ?? reports[0]).report, currentTime());
  const { alerts } = report;
  if (!point || own || alerts.status === "unavailable") return report;
  return {
    ...report,
    alerts: { ...alerts, data: { active: alerts.data.active, isComplete: false } },
  };
}

/**
 * Fetches a marine report and caches it. If the request fails, it returns a cached report or else
 * throws.
 */
export async function loadMarineReport(port: Port, point?: LatLon): Promise<MarineReport> {
  const uid = currentUid();
  try {
    const report = await callApi(getMarineReport, {
      portId: port.id,
      point: point && { lat: point.lat, lon: point.lon },
    });
    if (uid === currentUid()) await cacheReport(reportsPath(port, uid), point, report);
    return report;
  } catch (error) {
    return cachedOrThrow(await cachedMarineReport(port, point), error);
  }
}

const oneAtATime = pLimit(1);

/** Adds a report to a port's file. Writes are queued, so that two cannot overwrite each other. */
function cacheReport(path: string, point: LatLon | undefined, report: MarineReport) {
  // Every account can read the guest's file, so positions are rounded to hide the exact spot.
  const blur = (degrees: number) => Math.round(degrees * 10) / 10;
  const entry = { point: point && { lat: blur(point.lat), lon: blur(point.lon) }, report };
  return oneAtATime(async () => {
    const reports = (await readCache(path, cachedReportsSchema)) ?? [];
    const others = reports.filter((other) => !isSameWaters(other.point, point));
    await writeCache(path, [entry, ...others].slice(0, REPORTS_PER_PORT));
  });
}

function isSameWaters(a?: LatLon, b?: LatLon): boolean {
  return a && b ? distanceNm(a, b) <= SAME_WATERS_NM : a === b;
}

function cachedOrThrow<Value>(cached: Value | null, error: unknown): Value {
  if (!cached) throw error;
  logUnlessOffline(error);
  return cached;
}
