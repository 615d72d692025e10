import type { Port } from "../../chart";
import {
  type BarReport,
  CHECK_BAR,
  findSeaTrend,
  judgeRestriction,
  type MarineReport,
  nameBuoy,
  nearestWaveBuoy,
  type Part,
} from "../../conditions";
import { type CurrentEvent, currentStationOf, type Ebb, ebbBasis } from "../../conditions/tides";
import { measure, MISSING, type Units } from "../../format/units";
import {
  DAY_MS,
  formatAgo,
  formatClock,
  formatSpan,
  HOUR_MS,
  localDay,
  localTime,
  type Span,
} from "../../time";
import { type Bar, barEbbs, usableLight } from "./harbor";
import { ESTIMATED_FROM_HEIGHTS } from "./limitWording";

/** How much of the curve lies before now, and how long before first light a later day's figures start. */
const LEAD_IN_MS = 3 * HOUR_MS;

/** The current at a port's entrance for a day. */
export interface BarOutlook extends Pick<Bar, "port" | "tides"> {
  /** The hours that are drawn. */
  span: Span;
  /** The time from which the next slack and ebb are named. */
  from: number;
  basis: ReturnType<typeof ebbBasis>;
  ebbs: Ebb[];
}

/** The outlook for the hours around now or, given a day still to come, for that day. */
export function readBarOutlook(bar: Bar, now: number, day?: Span): BarOutlook {
  const { port, tides } = bar;
  const isLater = day !== undefined && day.start > now;
  const span = isLater ? day : { start: now - LEAD_IN_MS, end: now - LEAD_IN_MS + DAY_MS };
  const from = isLater ? usableLight(port, day.start).start - LEAD_IN_MS : now;
  const basis = ebbBasis(tides, span);
  return { port, tides, span, from, basis, ebbs: basis ? barEbbs(bar, span) : [] };
}

/** The next slack and maximums or, with only heights to go by, the next ebb's estimated ends. */
export function currentFigures({ port, tides, from, basis, ebbs }: BarOutlook, units: Units) {
  const clock = (time?: number) => (time ? formatClock(time, port.timeZone) : MISSING);
  const ebb = ebbs.find(({ end }) => end > from);
  if (basis === "heights" && port.hasBar) {
    return [
      { label: "Ebb from", figure: clock(ebb?.start), unit: "" },
      { label: "Until", figure: clock(ebb?.end), unit: "" },
    ];
  }
  const events = (basis === "currents" && tides?.currents?.events) || [];
  const next = (sign: number) =>
    events.find(({ time, knots }) => time >= from && Math.sign(knots) === sign);
  const maximum = (name: string, event?: CurrentEvent) => ({
    label: event ? `${name} ${clock(event.time)}` : name,
    ...measure("currentKt", event && Math.abs(event.knots), units),
  });
  // A peak that has passed matters more than the next for as long as its ebb is to be avoided.
  const current = ebb?.avoid && ebb.avoid.end > from ? ebb.peak : null;
  const peak = current ? { time: current.time, knots: current.speedKt } : next(-1);
  return [
    { label: "Slack", figure: clock(next(0)?.time), unit: "" },
    maximum("Max ebb", peak),
    ...(port.hasBar ? [] : [maximum("Max flood", next(1))]),
  ];
}

/** The sea at the nearest buoy, with its trend or, if the reading is old, its age. */
export function buoyFigure(report: MarineReport | null, port: Port, units: Units, now: number) {
  const buoy = report && nearestWaveBuoy(report, port.entrance);
  const wave = buoy?.readings.waveM;
  if (!buoy || !wave) return null;
  const { figure, unit } = measure("waveM", wave.value, units);
  const state = buoy.isStale ? formatAgo(now - wave.time) : findSeaTrend(buoy.readings);
  return { label: nameBuoy(buoy), figure, unit: state ? `${unit}, ${state}` : unit };
}

/** When to keep off the bar, as "Avoid 12:30–16:20 and Sun 01:05–03:40". */
export function describeAvoidance({ port, ebbs, from, span, basis }: BarOutlook): string {
  const isEstimated = basis === "heights";
  if (isEstimated && ebbs.every(({ avoid }) => avoid))
    return `Avoid the whole ebb, ${ESTIMATED_FROM_HEIGHTS}`;
  const midnight = localDay(from, port.timeZone).end;
  const dayOf = (time: number) =>
    time < midnight ? "" : localTime(time, port.timeZone).toFormat("ccc ");
  const times = ebbs
    .flatMap(({ avoid }) => (avoid && avoid.end > from && avoid.start < span.end ? avoid : []))
    .map((avoid) => dayOf(avoid.start) + formatSpan(avoid, port.timeZone));
  if (times.length === 0)
    return `${isEstimated ? "Strength unknown. Any" : "Under your limit, but any"} ebb steepens seas`;
  return `Avoid ${times.join(" and ")}${isEstimated ? `, ${ESTIMATED_FROM_HEIGHTS}` : ""}`;
}

/** Why there is no curve, or null if there is one. */
export function describeCurrentGap({ port, basis }: BarOutlook): string | null {
  if (basis === "currents") return null;
  if (!basis && port.hasBar) return "Tides and currents: data unavailable.";
  return currentStationOf(port)
    ? "Current predictions: data unavailable."
    : "No current station stands for this entrance.";
}

/** The Coast Guard's word, set against the boat. It never calls a bar open. */
export function describeBarReport(part: Part<BarReport>, lengthM?: number) {
  if (part.status === "unavailable" || part.data.status === "unknown")
    return { tone: "caution", lead: "Bar report: data unavailable.", text: CHECK_BAR } as const;
  const isStale = part.status === "stale";
  if (part.data.status === "unrestricted") {
    return isStale
      ? ({ tone: "caution", lead: "The bar report may be out of date.", text: CHECK_BAR } as const)
      : ({ tone: "plain", lead: "No restrictions", text: "at that time." } as const);
  }
  const { holdsBoat, lead, text } = judgeRestriction(part.data.restrictions, lengthM);
  const tone = holdsBoat ? "danger" : "caution";
  return { tone, lead, text: isStale ? `${text} It may be out of date.` : text } as const;
}
