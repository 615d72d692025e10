import { z } from "zod";
import type { LatLon } from "../../geo";
import { HOUR_MS, type Span, spanContains } from "../../time";
import { moonCrossingTest, moonEvents } from "./moon";

export const solunarPhaseSchema = z.enum(["major", "minor", "none"]);
export type SolunarPhase = z.infer<typeof solunarPhaseSchema>;

export interface SolunarPeriod extends Span {
  phase: "major" | "minor";
}

const HALF_LENGTH_MS = { major: HOUR_MS, minor: HOUR_MS / 2 };

/**
 * The feeding periods that touch a span, in order. A major one is centered on each of the moon's
 * transits, a minor one on moonrise and moonset.
 */
export function solunarPeriods(point: LatLon, span: Span): SolunarPeriod[] {
  const reach = HALF_LENGTH_MS.major + 1;
  return moonEvents(point, { start: span.start - reach, end: span.end + reach })
    .map(({ kind, time }): SolunarPeriod => {
      const phase = kind === "rise" || kind === "set" ? "minor" : "major";
      return { phase, start: time - HALF_LENGTH_MS[phase], end: time + HALF_LENGTH_MS[phase] };
    })
    .filter(({ start, end }) => end > span.start && start <= span.end);
}

/**
 * The solunar phase at a time. Where a low moon makes two periods overlap, the major one counts.
 */
export function phaseDuring(periods: readonly SolunarPeriod[], time: number): SolunarPhase {
  const running = periods.filter((period) => spanContains(period, time));
  if (running.length === 0) return "none";
  return running.some(({ phase }) => phase === "major") ? "major" : "minor";
}

/** The phase that `solunarPeriods` gives a time. Only a time at a period's edge needs them worked out. */
export function solunarPhaseAt(point: LatLon, time: number): SolunarPhase {
  const crosses = moonCrossingTest(point, time);
  const isMajor = crosses("meridian", HALF_LENGTH_MS.major);
  if (isMajor) return "major";
  const isMinor = crosses("horizon", HALF_LENGTH_MS.minor);
  if (isMajor === false && isMinor !== undefined) return isMinor ? "minor" : "none";
  return phaseDuring(solunarPeriods(point, { start: time, end: time }), time);
}
