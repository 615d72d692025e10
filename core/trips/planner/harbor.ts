import type { Port } from "../../chart";
import harborRuns from "../../chart/data/harborRuns.json";
import { sunTimes } from "../../conditions/almanac";
import { ebbsIn, SLACK_MS, type TideTable } from "../../conditions/tides";
import { HOUR_MS, localDay, MINUTE_MS, type Span } from "../../time";

const HARBOR_RUNS_NM: Record<string, number> = harborRuns;
/** The share of cruising speed that a boat makes through no-wake zones, the channel and the bar. */
const HARBOR_PACE = 0.5;
/**
 * How long the ebb lasts past low water. On a bar the current keeps running out after the water has
 * stopped falling.
 */
const EBB_PAST_LOW_WATER_MS = HOUR_MS;
/**
 * The ports behind the San Francisco bar, which the chart does not list because it is not
 * regulated.
 */
const INSIDE_SAN_FRANCISCO_BAR = ["san-francisco-ca", "sausalito-ca", "berkeley-ca"];

/**
 * Whether a port lies behind a bar. Some bars are not regulated, so every ocean port of the
 * Northwest is taken to have one.
 */
export function hasBar({ id, bar, waters }: Port): boolean {
  return bar !== undefined || waters === "ocean" || INSIDE_SAN_FRANCISCO_BAR.includes(id);
}

/** The time to run a distance, rounded up to whole minutes. */
export function runningMs(nm: number, knots: number): number {
  return Math.ceil((nm / knots) * 60) * MINUTE_MS;
}

/** The distance and time from the dock to the harbor entrance, by water. */
export function harborLeg(port: Port, cruiseKt: number) {
  const nm = HARBOR_RUNS_NM[port.id];
  return { nm, ms: runningMs(nm, cruiseKt * HARBOR_PACE) };
}

/** The ebbs on the port's bar that touch a span. */
export function barEbbs(port: Port, tides: TideTable | null, { start, end }: Span): Span[] {
  if (!tides || !hasBar(port)) return [];
  const lagMs = SLACK_MS + EBB_PAST_LOW_WATER_MS;
  return ebbsIn(tides, { start: start - lagMs, end }).map((ebb) => ({
    start: ebb.start,
    end: ebb.end + lagMs,
  }));
}

/** From first light to sunset on the port's day around a time. */
export function usableLight(port: Port, time: number): Span {
  const { firstLight, sunset } = sunTimes(port, time, port.timeZone);
  const day = localDay(time, port.timeZone);
  return { start: firstLight ?? day.start, end: sunset ?? day.end };
}

/** The daylight that a time lies in or, at night, the daylight that follows it. */
export function comingLight(port: Port, time: number): Span {
  const light = usableLight(port, time);
  return time < light.end ? light : usableLight(port, localDay(time, port.timeZone).end);
}
