import { uniq } from "es-toolkit/array";
import { alertsDuring } from "../../../conditions";
import type { Run } from "../../../records";
import { assumedHandling } from "../../../records/boat";
import { formatDayAndClock } from "../../../time";
import { describeWeather, exposedSpan, listOf } from "../../planner";
import { worstHour } from "../../planner/routeWeather";
import type { Evidence } from "../evidence";
import { amount, figures, type Finding, quotedFact, unbroken, words } from "../facts";

export function safetyFindings(evidence: Evidence): Finding[] {
  const { trip, weather, boat, units } = evidence;
  const roughest = (run: Run) => {
    const hour = worstHour(weather, run, boat ?? assumedHandling(evidence.port));
    const isWhole = hour && hour.windSpeed !== null && hour.waveHeight !== null;
    return isWhole ? unbroken(describeWeather(hour, units)) : null;
  };
  const runHome = amount("distanceNm", trip.runHome.distanceNm, units);
  return [
    ...figures("worst_out", "The worst hour of the run out", roughest(trip.runOut)),
    ...figures("worst_home", "The worst hour of the run home", roughest(trip.runHome)),
    ...figures("run_home", "From the farthest stop to the dock", runHome),
    ...figures("fuel", "Fuel for the day, without the reserve", amount("fuelL", trip.fuelL, units)),
    ...alertFindings(evidence),
    ...barFindings(evidence),
  ];
}

// Where either feed is silent or behind, the cautions say so and the model has nothing to cite.
function alertFindings({ trip, port, marineReport: { alerts } }: Evidence): Finding[] {
  if (alerts.status !== "current" || !alerts.data.isComplete) return [];
  const events = uniq(alertsDuring(alerts, exposedSpan(trip, port)).map(({ event }) => event));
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
      conditions && `${quotedFact(conditions.replace(/\.$/, ""))} as of ${when}`,
    ),
  ];
}
