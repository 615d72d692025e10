import { getMoonTimes } from "suncalc";
import { z } from "zod";
import type { LatLon } from "../geo";
import { DAY_MS, HOUR_MS, type Span } from "../time";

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
export function solunarPeriods({ lat, lon }: LatLon, span: Span): SolunarPeriod[] {
  const periods: SolunarPeriod[] = [];
  const add = (phase: SolunarPeriod["phase"], event?: Date) => {
    const half = HALF_LENGTH_MS[phase];
    if (event) periods.push({ phase, start: event.getTime() - half, end: event.getTime() + half });
  };

  const firstDay = Math.floor((span.start - HALF_LENGTH_MS.major) / DAY_MS);
  const lastDay = Math.floor((span.end + HALF_LENGTH_MS.major) / DAY_MS);
  for (let day = firstDay; day <= lastDay; day++) {
    const moon = getMoonTimes(new Date((day + 0.5) * DAY_MS), lat, lon, 0);
    add("major", moon.transit);
    add("major", moon.lowerTransit);
    add("minor", moon.rise);
    add("minor", moon.set);
  }
  return periods
    .filter(({ start, end }) => end > span.start && start <= span.end)
    .sort((a, b) => a.start - b.start);
}

export function phaseDuring(periods: readonly SolunarPeriod[], time: number): SolunarPhase {
  return periods.find(({ start, end }) => start <= time && time < end)?.phase ?? "none";
}

export function solunarPhaseAt(point: LatLon, time: number): SolunarPhase {
  return phaseDuring(solunarPeriods(point, { start: time, end: time }), time);
}
