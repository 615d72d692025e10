import { formatDayAndClock } from "../time";
import { type Caution, kindOf } from "./caution";
import type { MarineReport } from "./report";

interface Knowledge {
  marineReport: MarineReport;
  hasWind: boolean;
  /** When the earlier cautions were worked out. */
  confirmedAt: number;
  now: number;
  zone: string;
}

/** The earlier warnings to keep: those that have not expired and whose source is not answering. */
export function carriedCautions(earlier: readonly Caution[], knowledge: Knowledge): Caution[] {
  const { marineReport, hasWind, confirmedAt, now, zone } = knowledge;
  const { alerts, zones, bar } = marineReport;
  const isSilent = {
    nws:
      alerts.status === "unavailable" ||
      !alerts.data.isComplete ||
      zones.some(({ forecast }) => forecast.status === "unavailable"),
    coastGuard: !bar || bar.status === "unavailable" || bar.data.status === "unknown",
  };
  function stands(caution: Caution) {
    const { issued, level } = caution;
    if (issued) return isSilent[issued.by] && now < (issued.until ?? Infinity);
    return level === "warning" && kindOf(caution) === "wind" && !hasWind;
  }

  return earlier.filter(stands).map((caution) => {
    if (caution.isCarried) return caution;
    const text = `${caution.text} Last confirmed ${formatDayAndClock(confirmedAt, zone)}.`;
    return { ...caution, text, isCarried: true };
  });
}
