import { minBy } from "es-toolkit/array";
import { z } from "zod";
import { nearestPort, type Port, portById } from "../../chart";
import { distanceNm, type LatLon, latLonSchema } from "../../geo";
import { entranceKey, portsInReach } from "../../offline";
import { fuelBurnedL, type FuelSystem } from "../../records/boat";
import { ebbSideSchema } from "../../records/tripTiming";
import { HOUR_MS, instantSchema, localDay, MINUTE_MS, spanSchema } from "../../time";
import { harborLeg } from "../planner/harbor";
import { dockRunMs } from "../planner/turnForHome";
import { findWayIn, isAtDock, isClearOfShore, locate } from "./harbors";

/** The least step between counted fixes. Over less, a receiver's jitter would pass for speed. */
const LEAST_STEP = { ms: 15_000, nm: 0.1 };
/** The longest wait between two fixes for which the boat still counts as watched. */
const WATCHED_MS = 5 * MINUTE_MS;
/** A boat is running above this speed, or above this share of its cruising speed if that is less. */
const RUNNING = { kt: 9, share: 0.7 };
/** A leg that is faster than this is a jump in the position, and tells nothing of the speed. */
const FASTEST_KT = 70;
/** A boat that goes out again within this time is on the same voyage, with the same fuel. */
const STOPOVER_MS = 6 * HOUR_MS;
/** With no fix for this long, a voyage is taken to have ended unseen. */
const ABANDONED_MS = 16 * HOUR_MS;
/** How near a port the phone must be to count as seen there. */
const AT_PORT_NM = 5;
/** How much farther than the nearest port a boat's own may be, and still be believed. */
const BELIEVABLE_NM = 30;

const portIdSchema = z.string().refine(portById);
const fixSchema = latLonSchema.extend({ time: instantSchema });
type TimedPoint = z.infer<typeof fixSchema>;

/** A boat's day on the water, as far as the phone has seen it. */
const voyageSchema = z.object({
  /** The port to return to. */
  portId: portIdSchema,
  /** The port that the boat left. */
  firstPortId: portIdSchema,
  /** Whether the boat was not seen leaving, and the skipper has chosen no port. */
  isPortAssumed: z.boolean(),
  departure: instantSchema,
  /** The last counted fix at sea. */
  fix: fixSchema,
  /** Whether the boat has come in since that fix. */
  isIn: z.boolean(),
  /** The speed over the last leg, and the part of it that was toward the port. */
  speedKt: z.number(),
  closingKt: z.number(),
  /** What the boat has done since the departure, or since the skipper last gave the fuel. */
  log: z.object({
    /** The fuel aboard at the start. Null for a full tank. */
    startL: z.number().nullable(),
    runNm: z.number(),
    runMs: z.number(),
    trolledMs: z.number(),
    /** How much of the time had no fixes. */
    unwatchedMs: z.number(),
  }),
  /** The speed that the skipper says today's sea allows. */
  todayKt: z.number().nullable(),
  /** The last limit that the forecast set. It stands while the forecast has a gap. */
  heldLimit: z
    .object({
      limit: z.enum(["weather", "forecastEnd"]),
      limitTime: instantSchema,
      isBySeas: z.boolean().optional(),
    })
    .nullable(),
  /** The skipper's latest choice, made on the trip or on the clock, and the ebb that it was about. */
  ebbSide: ebbSideSchema.optional(),
  chosenEbb: spanSchema.optional(),
  /** The trip's side as last seen, by which a change to it is noticed. */
  plannedEbbSide: ebbSideSchema.optional(),
});
export type Voyage = z.infer<typeof voyageSchema>;

/** What the phone knows of the boat's comings and goings. */
export const whereaboutsSchema = z.object({
  voyage: voyageSchema.nullable().default(null),
  /** The port at which the phone was last seen. */
  lastCall: z.object({ portId: portIdSchema, time: instantSchema }).nullable().default(null),
});
export type Whereabouts = z.infer<typeof whereaboutsSchema>;

interface Skipper {
  cruiseKt: number;
  /** The ports that the boat may have left from, likeliest first. */
  likelyPorts: readonly Port[];
}

export function startLog(startL: number | null): Voyage["log"] {
  return { startL, runNm: 0, runMs: 0, trolledMs: 0, unwatchedMs: 0 };
}

/** Whether the boat is at sea on this voyage, as far as the phone knows. */
export function isOut(voyage: Voyage | null, now: number): boolean {
  return voyage !== null && !voyage.isIn && Math.abs(now - voyage.fix.time) < ABANDONED_MS;
}

/** The fuel aboard at the last fix. Running costs its hours or its miles, whichever is more. */
export function fuelAboardL({ log }: Voyage, fuel: FuelSystem, cruiseKt: number): number {
  const runMs = Math.max(log.runMs, (log.runNm / cruiseKt) * HOUR_MS);
  return Math.min(log.startL ?? Infinity, fuel.tankL) - fuelBurnedL(fuel, runMs, log.trolledMs);
}

/** Takes in a fix, which may start, extend or end a voyage. With no change it returns `known`. */
export function applyFix(
  known: Whereabouts,
  { lat, lon, time }: TimedPoint,
  skipper: Skipper,
): Whereabouts {
  const fix = { lat, lon, time };
  const { voyage, lastCall } = known;
  const current = isOut(voyage, time) ? voyage : null;
  if (current && !isNextStep(current.fix, fix)) return known;

  const place = locate(fix);
  if (place === "in" || (!current && (place === "shore" || !isClearOfShore(fix)))) {
    const call = noteCall(lastCall, fix);
    if (!current && call === lastCall) return known;
    return { voyage: voyage && { ...voyage, isIn: true }, lastCall: call };
  }
  if (current && hasLainInPort(current, fix)) {
    const morning = startVoyage(fix, lastCall, { ...skipper, likelyPorts: [portOf(current)] });
    // It may have stayed out after all, so the skipper is asked for the fuel.
    const log = { ...morning.log, unwatchedMs: time - current.fix.time };
    return { lastCall, voyage: { ...morning, log } };
  }
  if (current) return { lastCall, voyage: extendVoyage(current, fix, skipper.cruiseKt) };

  const fresh = startVoyage(fix, lastCall, skipper);
  const isResumed =
    voyage && Math.abs(time - voyage.fix.time) < STOPOVER_MS && isBelievable(portOf(voyage), fix);
  if (!isResumed) return { lastCall, voyage: fresh };
  // A boat that comes out where it went in was only passing through. Otherwise it has changed ports.
  const resumed = extendVoyage(voyage, fix, skipper.cruiseKt);
  const { portId, isPortAssumed } = distanceNm(voyage.fix, fix) <= AT_PORT_NM ? voyage : fresh;
  return { lastCall, voyage: { ...resumed, portId, isPortAssumed } };
}

export const portOf = ({ portId }: { portId: string }): Port => portById(portId)!;

function isNextStep(last: TimedPoint, fix: TimedPoint): boolean {
  const ms = fix.time - last.time;
  // A fix that is a little older came late. One that is far older means that the clock was set back.
  if (ms < 0) return ms < -WATCHED_MS;
  return ms >= LEAST_STEP.ms || distanceNm(last, fix) >= LEAST_STEP.nm;
}

/** Whether a boat that was unseen all night turns up just off its port, as one does that slept there. */
function hasLainInPort(voyage: Voyage, fix: TimedPoint): boolean {
  const { entrance, timeZone } = portOf(voyage);
  const lastSeen = voyage.fix.time;
  return (
    fix.time - lastSeen >= STOPOVER_MS &&
    lastSeen < localDay(fix.time, timeZone).start &&
    distanceNm(fix, entrance) <= AT_PORT_NM
  );
}

/** The port that the phone is at. Docks that a boat passes on its way down a river do not count. */
function noteCall(last: Whereabouts["lastCall"], fix: TimedPoint): Whereabouts["lastCall"] {
  const port = nearestPort(fix);
  if (distanceNm(port, fix) > AT_PORT_NM) return last;
  const isPassing = last && entranceKey(portOf(last)) === entranceKey(port) && !isAtDock(port, fix);
  const portId = isPassing ? last.portId : port.id;
  const isNoted = last?.portId === portId && Math.abs(fix.time - last.time) < WATCHED_MS;
  return isNoted ? last : { portId, time: fix.time };
}

function isBelievable({ entrance }: Port, point: LatLon): boolean {
  const nearestNm = distanceNm(point, nearestPort(point).entrance);
  return distanceNm(point, entrance) <= nearestNm + BELIEVABLE_NM;
}

/** The likeliest port of a stranger here: a main port outranks a somewhat nearer small one. */
function guessPort(point: LatLon): Port {
  const remoteness = (port: Port) => distanceNm(point, port.entrance) * port.minZoom;
  return minBy(portsInReach(point), remoteness) ?? nearestPort(point);
}

/** Starts a voyage at its first fix, with the run from the dock to there already counted. */
function startVoyage(fix: TimedPoint, lastCall: Whereabouts["lastCall"], skipper: Skipper): Voyage {
  const { cruiseKt, likelyPorts } = skipper;
  const call = lastCall && Math.abs(fix.time - lastCall.time) < ABANDONED_MS ? lastCall : null;
  const candidates = call ? [portOf(call), ...likelyPorts] : likelyPorts;
  const port = candidates.find((one) => isBelievable(one, fix)) ?? guessPort(fix);
  const outNm = findWayIn(port, fix).distanceNm;
  const runMs = dockRunMs(port, outNm, cruiseKt);
  const sinceCallMs = call?.portId === port.id ? fix.time - call.time : Infinity;
  // A boat that is first seen far out at dusk is late from a day's fishing, not early for the next.
  const isUnseen = sinceCallMs >= STOPOVER_MS && outNm > AT_PORT_NM;
  // One that was at the dock today may have been out ever since.
  const mayHaveFished = sinceCallMs < STOPOVER_MS || (isUnseen && Number.isFinite(sinceCallMs));
  const outMs = Math.max(runMs, mayHaveFished ? Math.min(sinceCallMs, STOPOVER_MS) : 0);
  return {
    portId: port.id,
    firstPortId: port.id,
    isPortAssumed: sinceCallMs >= STOPOVER_MS,
    departure: fix.time - Math.max(outMs, isUnseen ? STOPOVER_MS : 0),
    fix,
    isIn: false,
    speedKt: 0,
    closingKt: 0,
    log: {
      startL: null,
      runNm: harborLeg(port, cruiseKt).nm + outNm,
      runMs,
      trolledMs: outMs - runMs,
      unwatchedMs: outNm > AT_PORT_NM ? outMs : 0,
    },
    todayKt: null,
    heldLimit: null,
  };
}

/** Adds the leg to a fix. An unwatched leg counts as its distance run, and the rest of it trolled. */
function extendVoyage(voyage: Voyage, fix: TimedPoint, cruiseKt: number): Voyage {
  const { log, fix: last } = voyage;
  const port = portOf(voyage);
  const ms = Math.max(1, fix.time - last.time);
  const isWatched = ms <= WATCHED_MS;
  const closedNm = findWayIn(port, last).distanceNm - findWayIn(port, fix).distanceNm;
  // Unwatched, the boat may have rounded a cape, which the straight line cuts across.
  const nm = Math.max(distanceNm(last, fix), isWatched ? 0 : Math.abs(closedNm));
  const speedKt = (nm / ms) * HOUR_MS;
  const isRunning = speedKt > Math.min(RUNNING.kt, RUNNING.share * (voyage.todayKt ?? cruiseKt));
  const runNm = isRunning || !isWatched ? nm : 0;
  const neededMs = (runNm / Math.min(cruiseKt, voyage.todayKt ?? cruiseKt)) * HOUR_MS;
  const runMs = isWatched && isRunning ? Math.max(ms, (nm / cruiseKt) * HOUR_MS) : neededMs;
  const isMeasured = isWatched && speedKt <= FASTEST_KT;
  return {
    ...voyage,
    fix,
    isIn: false,
    speedKt: isMeasured ? speedKt : 0,
    closingKt: isMeasured ? Math.min(speedKt, (closedNm / ms) * HOUR_MS) : 0,
    log: {
      startL: log.startL,
      runNm: log.runNm + runNm,
      runMs: log.runMs + runMs,
      trolledMs: log.trolledMs + Math.max(0, ms - runMs),
      unwatchedMs: log.unwatchedMs + (isWatched ? 0 : ms),
    },
  };
}
