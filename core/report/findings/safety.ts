import { ASSUMED_HANDLING } from "../../boat";
import { unique } from "../../collections";
import { alertsDuring, type Caution, officialCautions } from "../../conditions";
import { describeTurn, describeWeather, listOf } from "../../planner";
import { exposedSpan, tripCautions } from "../../planner/cautions";
import { firstHourPastLimits, worstHour } from "../../planner/routeWeather";
import type { Run } from "../../records";
import { formatClock, formatDayAndClock } from "../../time";
import type { Evidence } from "../evidence";
import { amount, figures, type Finding, quoted, words } from "../facts";

export function safetyFindings(evidence: Evidence): Finding[] {
  const { trip, weather, boat, units } = evidence;
  const roughest = (run: Run) => {
    const hour = worstHour(weather, run, boat ?? ASSUMED_HANDLING);
    const isWhole = hour && hour.windSpeed !== null && hour.waveHeight !== null;
    return isWhole ? describeWeather(hour, units) : null;
  };
  const runHome = amount("distanceNm", trip.runHome.distanceNm, units);
  return [
    ...words("worst_out", "The worst hour of the run out", roughest(trip.runOut)),
    ...words("worst_home", "The worst hour of the run home", roughest(trip.runHome)),
    ...figures("run_home", "From the farthest stop to the dock", runHome),
    ...figures("fuel", "Fuel for the day, without the reserve", amount("fuelL", trip.fuelL, units)),
    ...alertFindings(evidence),
    ...barFindings(evidence),
  ];
}

// Where either feed is silent or behind, the cautions say so and the model has nothing to cite.
function alertFindings({ trip, port, marineReport: { alerts } }: Evidence): Finding[] {
  if (alerts.status !== "current" || !alerts.data.isComplete) return [];
  const events = unique(alertsDuring(alerts, exposedSpan(trip, port)).map(({ event }) => event));
  const checked = formatDayAndClock(alerts.fetchedAt, port.timeZone);
  const issued = listOf(events, "and") || "none issued";
  return words("alerts", "Weather Service alerts for the trip", `${issued} as of ${checked}`);
}

function barFindings({ port, marineReport: { bar } }: Evidence): Finding[] {
  if (bar?.status !== "current" || bar.data.status === "unknown") return [];
  const { name, conditions, reportedAt } = bar.data;
  const when = formatDayAndClock(reportedAt, port.timeZone);
  return [
    ...words("bar", "The bar", `the ${name} bar`),
    ...words(
      "bar_report",
      "What the Coast Guard last saw there, and when",
      conditions && `${quoted(conditions)} as of ${when}`,
    ),
  ];
}

export function officialWord({ trip, port, marineReport, now }: Evidence): Caution[] {
  const span = exposedSpan(trip, port);
  return officialCautions(marineReport, { span, now, zone: port.timeZone });
}

/**
 * What Safety opens with, whatever the model writes: the trip's cautions, worked out again from the
 * latest data, and then the time to turn for home.
 */
export function safetyNotices(evidence: Evidence): Pick<Caution, "lead" | "text">[] {
  const { trip } = evidence;
  return [
    ...tripCautions({ ...evidence, plan: trip, outing: evidence }),
    describeTurn(trip),
    ...overtakenTurn(evidence),
  ];
}

function overtakenTurn({ trip, port, weather, boat }: Evidence) {
  const { limitTime } = trip.turnForHome;
  const hours = weather({ start: trip.departure, end: limitTime });
  const rough = firstHourPastLimits(hours, boat ?? ASSUMED_HANDLING);
  if (!rough || rough.time >= limitTime) return [];
  const clock = formatClock(rough.time, port.timeZone);
  return [
    {
      lead: "That time no longer holds:",
      text: `wind or seas now pass the boat’s limits at ${clock}. Plan the trip again.`,
    },
  ];
}
