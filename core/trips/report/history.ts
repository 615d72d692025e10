import { isOfKind } from "../../conditions";
import type { Report, Trip } from "../../records";
import { HOUR_MS } from "../../time";
import { describeTurn, isTripOpen } from "../planner";
import { cautionBlock } from "./markdown";

/** The wind and wave models run this often. */
const FORECAST_CYCLE_MS = 6 * HOUR_MS;

/**
 * Whether a report can be written: only for a charted trip whose day is not over, since today's
 * water says nothing of a past one.
 */
export function canReportOn(trip: Trip, now: number): boolean {
  return isTripOpen(trip, now);
}

/** One trip's reports, newest first. */
export function reportsForTrip(reports: readonly Report[], tripId: string): Report[] {
  return reports.filter((report) => report.tripId === tripId).sort((a, b) => b.edition - a.edition);
}

export function isOutdated({ generatedAt }: Report, now: number): boolean {
  return now - generatedAt >= FORECAST_CYCLE_MS;
}

/** Whether the trip's turn for home or its fuel is no longer what the report states. */
export function wasRetimedSince({ keyCautions, fuelL }: Report, trip: Trip): boolean {
  const turn = describeTurn(trip).lead;
  return (
    keyCautions.every(({ lead }) => lead !== turn) || (fuelL !== undefined && fuelL !== trip.fuelL)
  );
}

/** A report without its time to turn, above it or under Safety, for when that no longer holds. */
export function withoutTurnCaution(report: Report): Report {
  const turn = report.keyCautions.find(isOfKind("turn"));
  if (!turn) return report;
  const safety = report.sections.safety?.replace(cautionBlock(turn), "") ?? null;
  const keyCautions = report.keyCautions.slice(0, report.keyCautions.indexOf(turn));
  return { ...report, keyCautions, sections: { ...report.sections, safety } };
}
