import { LRUCache } from "lru-cache";
import type { Port } from "../../chart";
import harborRuns from "../../chart/data/harborRuns.json";
import { sunTimes } from "../../conditions/almanac";
import {
  currentStationOf,
  type Ebb,
  type EbbRule,
  ebbsIn,
  judgeEstimatedEbb,
  type TideTable,
} from "../../conditions/tides";
import { nearestRegion } from "../../geo/regions";
import type { Handling } from "../../records/boat";
import type { ForecastHour } from "../../records/tripTiming";
import { DAY_MS, localDay, MINUTE_MS, offsetAt, type Span } from "../../time";

const HARBOR_RUNS_NM: Record<string, number> = harborRuns;
/**
 * The share of cruising speed that a boat makes through no-wake zones, the channel and the bar, and
 * how much of a run those take up at most. The rest of a long river or sound is run at cruise.
 */
const SLOW_WATER = { pace: 0.5, nm: 10 };

/** The time to run a distance, rounded up to whole minutes. */
export function runningMs(nm: number, knots: number): number {
  return Math.ceil((nm / knots) * 60) * MINUTE_MS;
}

/** The distance and time from the dock to the harbor entrance, by water. */
export function harborLeg(port: Port, cruiseKt: number) {
  const nm = HARBOR_RUNS_NM[port.id];
  const slowNm = Math.min(nm, SLOW_WATER.nm);
  return { nm, ms: runningMs(slowNm / SLOW_WATER.pace + nm - slowNm, cruiseKt) };
}

/** A port's bar with all that decides when a boat should keep off it. */
export interface Bar {
  port: Port;
  tides: TideTable | null;
  handling: Pick<Handling, "ebbLimitKt">;
  weather(span: Span): Pick<ForecastHour, "waveHeight" | "entranceWaveHeight">[];
}

/**
 * Whether the seas alone decide when to avoid a port's ebb. A small tide may fall all day, and a
 * pass with no station would otherwise be shut for all of it.
 */
export function goesBySeas(port: Port): boolean {
  return nearestRegion(port).hasSmallTide === true && !currentStationOf(port);
}

/** The ebbs on a bar that touch a span, each with the part of it to avoid. */
export function barEbbs(bar: Bar, span: Span): Ebb[] {
  return bar.tides && bar.port.hasBar ? ebbsIn(bar.tides, span, ebbRuleOf(bar)) : [];
}

/** Whether an ebb of unknown strength would be one to avoid, if it ran through a span. */
export function wouldAvoidEbb(bar: Bar, span: Span): boolean {
  return judgeEstimatedEbb(span, ebbRuleOf(bar)).avoid !== null;
}

function ebbRuleOf({ port, handling, weather }: Bar): EbbRule {
  function swellDuring(ebb: Span) {
    const heights = weather(ebb).flatMap(
      (hour) => hour.entranceWaveHeight ?? hour.waveHeight ?? [],
    );
    return heights.length > 0 ? Math.max(...heights) : null;
  }
  const { ebbLimitKt } = handling;
  return { ebbLimitKt, goesBySeas: goesBySeas(port), swellDuring };
}

/** The times to keep off a bar that touch a span, earliest first. */
export function spansToAvoid(bar: Bar, span: Span): Span[] {
  return barEbbs(bar, span)
    .flatMap(({ avoid }) => avoid ?? [])
    .filter(({ start, end }) => end > span.start && start <= span.end);
}

// Each departure that is tried asks for its day's light several times, and time zones are slow.
const knownLight = new LRUCache<string, Span>({ max: 200 });

/** From first light to sunset on the port's day around a time. */
export function usableLight(port: Port, time: number): Span {
  const { lat, lon, timeZone } = port;
  const day = Math.floor((time + offsetAt(time, timeZone) * MINUTE_MS) / DAY_MS);
  const key = `${lat} ${lon} ${timeZone} ${day}`;
  let light = knownLight.get(key);
  if (!light) {
    const { firstLight, sunset } = sunTimes(port, time, timeZone);
    light = {
      start: firstLight ?? localDay(time, timeZone).start,
      end: sunset ?? localDay(time, timeZone).end,
    };
    knownLight.set(key, light);
  }
  return light;
}

/** The daylight that a time lies in or, at night, the daylight that follows it. */
export function comingLight(port: Port, time: number): Span {
  const light = usableLight(port, time);
  return time < light.end ? light : usableLight(port, localDay(time, port.timeZone).end);
}
