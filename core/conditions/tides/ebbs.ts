import { minBy } from "es-toolkit/array";
import { METERS_PER_FOOT } from "../../format/units";
import type { LatLon } from "../../geo";
import { nearestRegion } from "../../geo/regions";
import { HOUR_MS, MINUTE_MS, type Span } from "../../time";
import { clamp } from "../../util/math";
import { type CurrentEvent, spansEbbingOver } from "./currents";
import { SLACK_MS, type TideTable } from "./table";

/** The ebb limit of a boat whose skipper has set none. Most ebbs on a river bar run harder. */
export const DEFAULT_EBB_LIMIT_KT = 2;
/** The boat's ebb limit holds in swell up to `calm`, and falls evenly to nothing at `heavy`. */
export const BAR_SWELL_M = { calm: 4 * METERS_PER_FOOT, heavy: 8 * METERS_PER_FOOT };
/** How long the current is taken to keep running out after the water has stopped falling. */
const EBB_PAST_LOW_WATER_MS = HOUR_MS;

/** An ebb, from slack to slack. */
export interface Ebb extends Span {
  /** Null for an ebb that is estimated from tide heights, which tell nothing of its strength. */
  peak: { time: number; speedKt: number } | null;
  /** The part in which not to cross a bar. Null if it stays within the boat's limit. */
  avoid: Span | null;
}

export interface EbbRule {
  /** The boat's own limit, if its skipper has set one. */
  ebbLimitKt?: number;
  /** Whether an ebb of unknown strength may be crossed in a low swell. */
  goesBySeas?: boolean;
  /** The highest swell off the bar during a span. Null where it is not known. */
  swellDuring(span: Span): number | null;
}

export function longestEbbMs(port: LatLon): number {
  return nearestRegion(port).longestEbbHours * HOUR_MS;
}

/** The fastest ebb in which to cross a bar in a swell. An unknown swell allows none. */
function allowedEbbKt(swellM: number | null, ebbLimitKt = DEFAULT_EBB_LIMIT_KT): number {
  if (swellM === null) return 0;
  const { calm, heavy } = BAR_SWELL_M;
  return ebbLimitKt * clamp((heavy - swellM) / (heavy - calm), 0, 1);
}

const reaches = (events: readonly { time: number }[], { start, end }: Span) =>
  events.length > 0 && events[0].time <= start && events[events.length - 1].time >= end;

/** What a table can tell the ebbs of a whole span from, if anything. */
export function ebbBasis(tides: TideTable | null, span: Span): "currents" | "heights" | null {
  if (tides?.currents && reaches(tides.currents.events, span)) return "currents";
  return tides && reaches(tides.extremes, span) ? "heights" : null;
}

/** The ebbs that touch a span, each with the part of it to avoid. */
export function ebbsIn(tides: TideTable, span: Span, rule: EbbRule): Ebb[] {
  const touches = ({ start, end }: Span) => end >= span.start && start <= span.end;
  if (!tides.currents || ebbBasis(tides, span) !== "currents")
    return estimateEbbs(tides)
      .filter(touches)
      .map((ebb) => judgeEstimatedEbb(ebb, rule));
  const events = floodToFlood(tides.currents.events, span);
  return spansEbbingOver(events, 0)
    .filter(touches)
    .map((ebb) => judgeEbb(ebb, events, rule));
}

/** The events from the last flood before a span to the first after it, which hold its ebbs whole. */
function floodToFlood(events: readonly CurrentEvent[], { start, end }: Span): CurrentEvent[] {
  let first = 0;
  let last = 0;
  for (; last < events.length; last++) {
    const { time, knots } = events[last];
    if (knots > 0 && time < start) first = last;
    if (knots > 0 && time > end) break;
  }
  return events.slice(first, last + 1);
}

function judgeEbb(ebb: Span, events: readonly CurrentEvent[], rule: EbbRule): Ebb {
  const isWithin = (time: number) => time >= ebb.start && time <= ebb.end;
  const during = events.filter(({ time }) => isWithin(time));
  const { time, knots } = minBy(during, (event) => event.knots)!;
  const allowedKt = allowedEbbKt(rule.swellDuring(ebb), rule.ebbLimitKt);
  // The lull between the two peaks of one ebb is no time to cross.
  const over = spansEbbingOver(events, allowedKt).filter(({ start }) => isWithin(start));
  const avoid = over.length > 0 && {
    start: Math.floor(over[0].start / MINUTE_MS) * MINUTE_MS,
    end: Math.ceil(over[over.length - 1].end / MINUTE_MS) * MINUTE_MS,
  };
  return { ...ebb, peak: { time, speedKt: -knots }, avoid: avoid || null };
}

/** The ebbs as the heights suggest them. */
function estimateEbbs({ extremes }: TideTable): Span[] {
  return extremes.flatMap((high, index) => {
    const low = extremes[index + 1];
    if (!low || low.heightM >= high.heightM || low.time - high.time <= 2 * SLACK_MS) return [];
    return { start: high.time + SLACK_MS, end: low.time + EBB_PAST_LOW_WATER_MS };
  });
}

/** With no strength to go by, all of an ebb is avoided, unless the rule goes by the seas. */
export function judgeEstimatedEbb(ebb: Span, rule: EbbRule): Ebb {
  const { goesBySeas, ebbLimitKt = DEFAULT_EBB_LIMIT_KT } = rule;
  const mayCross =
    goesBySeas &&
    ebbLimitKt >= DEFAULT_EBB_LIMIT_KT &&
    (rule.swellDuring(ebb) ?? Infinity) <= BAR_SWELL_M.calm;
  return { ...ebb, peak: null, avoid: mayCross ? null : ebb };
}
