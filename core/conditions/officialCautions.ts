import { uniq } from "es-toolkit/array";
import { type Country, NATIONALITIES } from "../chart";
import { formatAge, formatDayAndClock, type Span } from "../time";
import { ageReport } from "./aging";
import { type Caution, missingDataCaution } from "./caution";
import type { Alert, MarineReport } from "./report";

export const CHECK_WEATHER = "Check the marine forecast on VHF.";
export const CHECK_BAR = "Ask the Coast Guard before you cross.";
const CHECK_ABROAD: Partial<Record<Country, string>> = {
  CA: "Check Environment Canada’s marine forecast on VHF.",
  MX: "Check Mexico’s marine forecast, and ask the port captain, who may close a port.",
};

interface Outlook {
  /** The hours on the water. */
  span: Span;
  now: number;
  zone: string;
}

/**
 * The cautions that the Weather Service and the Coast Guard have issued, warnings first. Missing
 * data is a caution too, so an empty list means that both answered recently and had none.
 */
export function officialCautions(fetched: MarineReport | null, outlook: Outlook): Caution[] {
  if (!fetched) return [missingDataCaution("Official alerts and reports", CHECK_WEATHER)];
  const report = ageReport(fetched, outlook.now);
  const cautions = [
    ...alertCautions(alertsDuring(report.alerts, outlook.span), outlook),
    ...headlineCautions(report, outlook),
    ...barCautions(report, outlook),
    ...(report.abroad ? [abroadCaution(report.abroad.country)] : []),
    ...(report.abroad?.isAll ? [] : alertFeedCautions(report, outlook)),
  ];
  return ["warning", "caution"].flatMap((rank) => cautions.filter(({ level }) => level === rank));
}

/** The alerts that touch a span, earliest first. An empty list alone does not mean "no alerts". */
export function alertsDuring(alerts: MarineReport["alerts"], span: Span): Alert[] {
  if (alerts.status === "unavailable") return [];
  return alerts.data.active
    .filter(({ start, end }) => start < span.end && (end === null || end > span.start))
    .sort((a, b) => a.start - b.start);
}

/**
 * Formats an alert's times: "until Sat 17:00", or "from Sat 11:00 until Sat 17:00" for one that has
 * not begun.
 */
export function formatAlertTimes({ start, end }: Alert, now: number, zone: string): string {
  const until = `until ${end === null ? "further notice" : formatDayAndClock(end, zone)}`;
  return start > now ? `from ${formatDayAndClock(start, zone)} ${until}` : until;
}

export function levelOfHeadline(headline: string): Caution["level"] {
  return /warning/i.test(headline) ? "warning" : "caution";
}

/** One caution for each kind of alert, since the Weather Service repeats an alert for each zone. */
function alertCautions(alerts: readonly Alert[], { now, zone }: Outlook): Caution[] {
  return uniq(alerts.map(({ event }) => event)).map((event) => {
    const ofKind = alerts.filter((alert) => alert.event === event);
    const times = ofKind.map((alert) => formatAlertTimes(alert, now, zone));
    const lastEnd = Math.max(...ofKind.map(({ end }) => end ?? Infinity));
    return {
      level: levelOfHeadline(event),
      lead: `NWS ${event}`,
      text: `${uniq(times).join(", and ")}.`,
      issued: { by: "nws", until: lastEnd === Infinity ? null : lastEnd },
    };
  });
}

function headlineCautions({ alerts, zones }: MarineReport, { zone }: Outlook): Caution[] {
  const active = alerts.status === "unavailable" ? [] : alerts.data.active;
  const isAlerted = (headline: string, id: string) =>
    active.some(
      ({ event, zoneIds }) =>
        zoneIds.includes(id) && headline.toLowerCase().includes(event.toLowerCase()),
    );
  return zones.flatMap(({ id, name, forecast }) => {
    if (forecast.status === "unavailable") return [];
    const { headlines, issuedAt } = forecast.data;
    return headlines
      .filter((headline) => !isAlerted(headline, id))
      .map((headline) => ({
        level: levelOfHeadline(headline),
        lead: `NWS: ${headline}.`,
        text: `${name}, issued ${formatDayAndClock(issuedAt, zone)}.`,
        issued: { by: "nws", until: null },
      }));
  });
}

function barCautions({ bar }: MarineReport, { now }: Outlook): Caution[] {
  if (!bar) return [];
  if (bar.status === "unavailable" || bar.data.status === "unknown")
    return [missingDataCaution("Bar report", CHECK_BAR)];
  const { name, status, restrictions, reportedAt } = bar.data;
  const age = formatAge(now - reportedAt);
  if (status === "restricted") {
    const text = `${restrictions} (Coast Guard, ${age} ago).`.trim();
    const issued = { by: "coastGuard", until: null } as const;
    return [{ level: "warning", lead: `${name} bar restricted.`, text, issued, restrictions }];
  }
  if (bar.status === "current") return [];
  return [
    { kind: "gap", level: "caution", lead: `The bar report is ${age} old.`, text: CHECK_BAR },
  ];
}

/** Why the alerts say nothing of another country's waters. */
export function abroadCaution(country: Country): Caution {
  const lead = `NWS alerts do not cover ${NATIONALITIES[country]} waters.`;
  return { kind: "gap", level: "caution", lead, text: CHECK_ABROAD[country] ?? CHECK_WEATHER };
}

function alertFeedCautions({ alerts }: MarineReport, { now }: Outlook): Caution[] {
  if (alerts.status === "unavailable") return [missingDataCaution("NWS alerts", CHECK_WEATHER)];
  const cautions: Caution[] = [];
  if (alerts.status === "stale") {
    cautions.push({
      kind: "gap",
      level: "caution",
      lead: `NWS alerts were last checked ${formatAge(now - alerts.fetchedAt)} ago.`,
      text: `Others may have been issued since. ${CHECK_WEATHER}`,
    });
  }
  if (!alerts.data.isComplete && !alerts.data.lacksOnlyAbroad)
    cautions.push(missingDataCaution("NWS alerts beyond the port’s waters", CHECK_WEATHER));
  return cautions;
}
