import { type Caution, officialCautions } from "../conditions";
import { describeLimit, describeTurn, recheckedTrip } from "../planner";
import { exposedSpan } from "../planner/cautions";
import type { Trip } from "../records";
import { formatClock } from "../time";
import type { Evidence } from "./evidence";

/** What stands above every report. */
export function keyCautions(evidence: Evidence): Caution[] {
  const { trip, port, marineReport, now } = evidence;
  const latest = recheckedTrip(trip, evidence);
  return [
    ...latest.cautions.filter(({ isCarried }) => isCarried),
    ...officialCautions(marineReport, { span: exposedSpan(trip, port), now, zone: port.timeZone }),
    ...turnCautions(evidence, latest),
  ];
}

/** What Safety opens with. The trip's own cautions are as old as its last check. */
export function allCautions(evidence: Evidence): Caution[] {
  const latest = recheckedTrip(evidence.trip, evidence);
  return [...latest.cautions, ...turnCautions(evidence, latest)];
}

/** The trip's time to turn for home, and whether the latest data has overtaken it. */
function turnCautions({ trip, port }: Evidence, latest: Trip): Caution[] {
  const planned: Caution = { level: "caution", ...describeTurn(trip) };
  const { time } = latest.turnForHome;
  if (time >= trip.turnForHome.time || trip.fishingMs === 0) return [planned];

  const upshot =
    latest.fishingMs > 0
      ? `turn by ${formatClock(time, port.timeZone)}`
      : "no time is left to fish";
  const text = `${describeLimit(latest)}, so ${upshot}.`;
  return [planned, { level: "warning", lead: "That time no longer holds:", text }];
}
