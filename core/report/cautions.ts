import { ASSUMED_HANDLING } from "../boat";
import { type Caution, officialCautions } from "../conditions";
import { describeTurn } from "../planner";
import { exposedSpan, tripCautions } from "../planner/cautions";
import { firstHourPastLimits } from "../planner/routeWeather";
import { formatClock } from "../time";
import type { Evidence } from "./evidence";

/** What stands above every report. */
export function keyCautions(evidence: Evidence): Caution[] {
  const { trip, port, marineReport, now } = evidence;
  const outlook = { span: exposedSpan(trip, port), now, zone: port.timeZone };
  return [...officialCautions(marineReport, outlook), ...turnCautions(evidence)];
}

/** What Safety opens with. The trip's own cautions are as old as its plan, so they are worked out again. */
export function allCautions(evidence: Evidence): Caution[] {
  const review = { ...evidence, plan: evidence.trip, outing: evidence };
  return [...tripCautions(review), ...turnCautions(evidence)];
}

/** The planned time to turn for home, and whether the latest forecast has overtaken it. */
function turnCautions({ trip, port, weather, boat }: Evidence): Caution[] {
  const planned: Caution = { level: "caution", ...describeTurn(trip) };
  const { limitTime } = trip.turnForHome;
  const hours = weather({ start: trip.departure, end: limitTime });
  const rough = firstHourPastLimits(hours, boat ?? ASSUMED_HANDLING);
  if (!rough || rough.time >= limitTime) return [planned];

  const clock = formatClock(rough.time, port.timeZone);
  const text = `wind or seas now pass the boat’s limits at ${clock}. Plan the trip again.`;
  return [planned, { level: "warning", lead: "That time no longer holds:", text }];
}
