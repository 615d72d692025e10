import { currentTime } from "@/services";
import { callApi, logUnlessOffline } from "@/services/api";
import { createLog } from "@/services/log";
import { currentUid } from "@/services/session";
import { accountPath, loadValue, onFile, saveValue } from "@/services/storedState";
import { getMarineReport, getTides } from "@core/api/conditions";
import type { Port } from "@core/chart";
import { ageReport, type MarineReport, marineReportSchema } from "@core/conditions";
import { type TideTable, tideTableSchema } from "@core/conditions/tides";
import { distanceNm, type LatLon, latLonSchema } from "@core/geo";
import { DAY_MS } from "@core/time";
import pLimit from "p-limit";
import { z } from "zod";

const log = createLog("conditions/data");

/** Predictions do not change, so a table is renewed only to keep it reaching a month ahead. */
const TIDES_RENEW_MS = 4 * DAY_MS;
/** A report for one point answers for others this close. */
const SAME_WATERS_NM = 10;
const REPORTS_PER_PORT = 8;

/** Newest first. A report for the port itself has no point. */
const keptReportsSchema = z.array(
  z.object({ point: latLonSchema.optional(), report: marineReportSchema }),
);

const tidesPath = (port: Port) => `conditions/tides-${port.id}.json`;

/** Reports tell which waters were looked up, so each account keeps its own. */
function reportsPath(port: Port, uid: string | null): string {
  const path = `conditions/reports-${port.id}.json`;
  return uid ? accountPath(uid, path) : path;
}

// A full or failing disk costs the copy, not the answer.
const keep = (path: string, value: unknown) => saveValue(path, value, onFile).catch(log.warn);
const kept = <Value>(path: string, schema: z.ZodType<Value>) =>
  loadValue(path, schema, onFile).catch((error) => void log.warn(error));

/** The table that is on the phone. It never waits for the network. */
export async function cachedTides(port: Port): Promise<TideTable | null> {
  return (await kept(tidesPath(port), tideTableSchema)) ?? null;
}

/** Null when there are no predictions to be had. With no signal it throws, unless a table is kept. */
export async function loadTides(port: Port): Promise<TideTable | null> {
  if (!port.noaaStationId) return null;
  const cached = await cachedTides(port);
  if (cached && Math.abs(currentTime() - cached.fetchedAt) < TIDES_RENEW_MS) return cached;
  try {
    const { table } = await callApi(getTides, { portId: port.id });
    if (table) await keep(tidesPath(port), table);
    return table ?? cached;
  } catch (error) {
    return orThrow(cached, error);
  }
}

/** The best report on the phone, with each part aged to now. It never waits for the network. */
export async function cachedMarineReport(port: Port, point?: LatLon): Promise<MarineReport | null> {
  const keptBy = (uid: string | null) => kept(reportsPath(port, uid), keptReportsSchema);
  const reports = [...((await keptBy(currentUid())) ?? []), ...((await keptBy(null)) ?? [])];
  if (reports.length === 0) return null;
  // Every report covers its port, so the newest serves the port and any point with none of its own.
  const own = point && reports.find((other) => isSameWaters(other.point, point));
  const report = ageReport((own ?? reports[0]).report, currentTime());
  const { alerts } = report;
  if (!point || own || alerts.status === "unavailable") return report;
  return { ...report, alerts: { ...alerts, data: { ...alerts.data, isComplete: false } } };
}

/** Asks the server and keeps the answer. With no signal it throws, unless a report is kept. */
export async function loadMarineReport(port: Port, point?: LatLon): Promise<MarineReport> {
  const uid = currentUid();
  try {
    const report = await callApi(getMarineReport, {
      portId: port.id,
      point: point && { lat: point.lat, lon: point.lon },
    });
    if (uid === currentUid()) await keepReport(reportsPath(port, uid), point, report);
    return report;
  } catch (error) {
    return orThrow(await cachedMarineReport(port, point), error);
  }
}

const inTurn = pLimit(1);

/** One at a time, so that two reports for a port cannot overwrite each other. */
function keepReport(path: string, point: LatLon | undefined, report: MarineReport) {
  // A guest's file is shared, so it holds the waters and not the spot.
  const blur = (degrees: number) => Math.round(degrees * 10) / 10;
  const entry = { point: point && { lat: blur(point.lat), lon: blur(point.lon) }, report };
  return inTurn(async () => {
    const reports = (await kept(path, keptReportsSchema)) ?? [];
    const others = reports.filter((other) => !isSameWaters(other.point, point));
    await keep(path, [entry, ...others].slice(0, REPORTS_PER_PORT));
  });
}

function isSameWaters(a?: LatLon, b?: LatLon): boolean {
  return a && b ? distanceNm(a, b) <= SAME_WATERS_NM : a === b;
}

function orThrow<Value>(cached: Value | null, error: unknown): Value {
  if (!cached) throw error;
  logUnlessOffline(error);
  return cached;
}
