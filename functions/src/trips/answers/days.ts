import { missingDataCaution, officialCautions } from "@core/conditions";
import { ebbBasis } from "@core/conditions/tides";
import { formatRange } from "@core/format/navigation";
import { formatMeasure, type Units } from "@core/format/units";
import { knownPort, placeName } from "@core/trips/planner";
import { ESTIMATED_FROM_HEIGHTS } from "@core/trips/planner/limitWording";
import {
  describeWeekDay,
  formatWindow,
  readWeek,
  usualGrounds,
  type WeekDay,
  weekGapCautions,
} from "@core/trips/week";
import { maxBy, minBy } from "es-toolkit/array";
import { say } from "../replies";
import { type Answerer, namePortDay, portDay, proposalFor } from "./sources";

/** "Which day is best?": the days of the week that were asked about, by their hours on the grounds. */
export const answerDays: Answerer = async ({ dates }, sources) => {
  const { request, boat, units, now } = sources;
  const port = knownPort(request.portId);
  const proposal = proposalFor(request, sources.proposal);
  const grounds = proposal
    ? { ...proposal.destination, name: proposal.destinationName ?? "the proposed stops" }
    : (request.place ?? usualGrounds(port));
  const [tides, marineReport] = await Promise.all([
    sources.tidesFor(port),
    sources.marineReportAlong(port, [port.entrance, grounds]),
  ]);
  const week = await readWeek(sources.ocean, { port, grounds, boat, tides, now });
  if (!week)
    return say(`${placeName(grounds)} is too far from ${port.name} by water for a day trip.`);

  const name = ({ start }: WeekDay) => namePortDay(start, port);
  const askedStarts = dates.map((date) => portDay(date, port).start);
  const days = week.days.filter(({ start, verdict }) =>
    dates.length > 0 ? askedStarts.includes(start) : verdict !== "over",
  );
  const reach = `My forecast runs from today to ${name(week.days.at(-1)!)}.`;
  if (days.length === 0) return say(reach);

  const picks = pickDays(days, units);
  const span = { start: Math.max(now, days[0].light.start), end: days.at(-1)!.light.end };
  const lacksCurrents = port.hasBar && ebbBasis(tides, span) === "heights";
  const sentences = [
    describePicks(picks, days, (day) => name(day) + (day.isOutlook ? " (less certain)" : "")),
    `This is for ${placeName(grounds)}, ${formatRange(week.runNm)} off ${port.name}${boat ? "" : ", and a typical boat"}.`,
    days.length < dates.length && reach,
  ];
  return {
    text: sentences.filter(Boolean).join(" "),
    rows: days.map((day) => ({
      label: day.isOutlook ? `${name(day)} · outlook` : name(day),
      text: describeWeekDay(day, units),
    })),
    cautions: [
      ...officialCautions(marineReport, { span, now, zone: port.timeZone }),
      ...weekGapCautions(days, port),
      ...(lacksCurrents
        ? [missingDataCaution("Current predictions", `Ebbs are ${ESTIMATED_FROM_HEIGHTS}.`)]
        : []),
    ],
    suggestions: picks.map((day) => ({
      label: `Plan ${name(day)}`,
      request: { ...request, departure: day.timetable!.departure },
    })),
  };
};

/** The day with the longest window, then the one with the lowest seas if they read lower. */
function pickDays(days: readonly WeekDay[], units: Units): WeekDay[] {
  const windows = days.filter(({ fishing }) => fishing);
  const seasOf = ({ roughest }: WeekDay) => roughest!.waveHeight!;
  const longest = maxBy(windows, ({ fishing }) => fishing!.end - fishing!.start);
  const calmest = minBy(windows, seasOf);
  if (!longest || !calmest) return [];
  const [seas, lowestSeas] = [longest, calmest].map((day) =>
    formatMeasure("waveM", seasOf(day), units),
  );
  if (seas === lowestSeas) return [longest];
  const isAsLong = formatWindow(calmest.fishing!) === formatWindow(longest.fishing!);
  return isAsLong ? [calmest] : [longest, calmest];
}

function describePicks(
  [longest, calmest]: readonly WeekDay[],
  days: readonly WeekDay[],
  name: (day: WeekDay) => string,
): string {
  const known = days.filter(({ verdict }) => verdict !== "gap");
  if (known.length === 0) return "I can’t tell without a forecast.";
  const among = known.length < days.length ? " of those with a forecast" : "";
  if (!longest) {
    return days.length === 1
      ? `${name(days[0])} leaves no time on the grounds.`
      : `No day${among} leaves time on the grounds.`;
  }
  const hours = formatWindow(longest.fishing!);
  if (days.length === 1) return `${name(longest)} leaves ${hours} on the grounds.`;
  const lowest = calmest ? ` ${name(calmest)} has lower seas.` : "";
  return `${name(longest)} leaves the most time to fish${among}: ${hours}.${lowest}`;
}
