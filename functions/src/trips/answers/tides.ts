import type { Port } from "@core/chart";
import {
  approachesTo,
  type Caution,
  missingDataCaution,
  officialCautions,
  weatherAt,
  WEATHER_FIELDS,
} from "@core/conditions";
import { currentStationOf, ebbBasis, ebbsIn, extremesIn, tideAt } from "@core/conditions/tides";
import { formatMeasure } from "@core/format/units";
import { boundsAround } from "@core/geo";
import { openWeekSampler } from "@core/ocean/sampling";
import { ASSUMED_HANDLING } from "@core/records/boat";
import { formatClock, formatDayAndClock, formatSpan, localDay, type Span } from "@core/time";
import {
  adviseOnBar,
  barWord,
  knownPort,
  listOf,
  phraseAtBar,
  usableLight,
} from "@core/trips/planner";
import { barEbbs } from "@core/trips/planner/harbor";
import { ESTIMATED_FROM_HEIGHTS, stateEbbRule } from "@core/trips/planner/limitWording";
import type { Question } from "@core/trips/planner/question";
import { hoursAround } from "@core/trips/planner/routeWeather";
import { compact, maxBy, uniqBy } from "es-toolkit/array";
import { say } from "../replies";
import { type Answerer, type AnswerSources, namePortDay, portDay } from "./sources";

const anyEbbCaution = (port: Port): Caution => ({
  level: "caution",
  lead: `Any ebb steepens the seas at the ${barWord(port)}.`,
  text: adviseOnBar(port),
});

/** The days that were asked about, or else the trip's. With no trip, it is from now through tomorrow. */
function daysAskedAbout({ dates }: Question, { request, proposal, now }: AnswerSources): Span[] {
  const port = knownPort(request.portId);
  if (dates.length > 0) return dates.map((date) => portDay(date, port));
  const departure = proposal?.departure ?? request.departure;
  if (departure !== null) return [localDay(Math.max(departure, now), port.timeZone)];
  const { end } = localDay(now, port.timeZone);
  return [{ start: now, end }, localDay(end, port.timeZone)];
}

function gapOnDays(source: string, days: readonly Span[], port: Port): Caution[] {
  const names = days.map(({ start }) => namePortDay(start, port));
  return days.length > 0
    ? [missingDataCaution(source, `I have none for ${listOf(names, "or")}.`)]
    : [];
}

/** "When is the ebb?": each ebb of the day and, on a bar, the part of it that a plan would avoid. */
export const answerEbb: Answerer = async (question, sources) => {
  const { request, ocean, boat, units, now } = sources;
  const port = knownPort(request.portId);
  const zone = port.timeZone;
  const approaches = approachesTo(port);
  const [tides, report, sampler] = await Promise.all([
    sources.tidesFor(port),
    sources.marineReportAlong(port, [port.entrance]),
    openWeekSampler(ocean, { fields: WEATHER_FIELDS, area: boundsAround(approaches), now }),
  ]);
  const weather = (span: Span) =>
    hoursAround(span).flatMap(
      (time) =>
        approaches
          .map((point) => weatherAt(sampler, point, time))
          .find(({ waveHeight }) => waveHeight !== null) ?? [],
    );

  const days = daysAskedAbout(question, sources);
  const isBar = port.hasBar;
  const isPredicted = (day: Span) => ebbBasis(tides, day) === "currents";
  function ebbsOn(day: Span) {
    if (isBar) return barEbbs({ port, tides, handling: boat ?? ASSUMED_HANDLING, weather }, day);
    // Away from a bar, the current can turn hours off the tide, so nothing is estimated.
    const predicted =
      tides && isPredicted(day) ? ebbsIn(tides, day, { swellDuring: () => null }) : [];
    return predicted.map((ebb) => ({ ...ebb, avoid: null }));
  }
  const ebbs = uniqBy(days.flatMap(ebbsOn), ({ start }) => start);
  const gaps = [
    ...gapOnDays(
      "Current predictions",
      days.filter((day) => currentStationOf(port) && !isPredicted(day)),
      port,
    ),
    ...gapOnDays(
      "Tides",
      days.filter((day) => isBar && !ebbBasis(tides, day)),
      port,
    ),
  ];
  const span = { start: Math.max(now, days[0].start), end: days.at(-1)!.end };
  const official = officialCautions(report, { span, now, zone });

  const where = isBar ? phraseAtBar(port) : `at ${tides?.currents?.stationName ?? port.name}`;
  const light = usableLight(port, span.start);
  const overlap = ({ start, end }: Span) =>
    Math.max(0, Math.min(end, light.end) - Math.max(start, light.start, span.start));
  const main = maxBy(ebbs, overlap);
  if (!main) {
    const text =
      gaps.length > 0
        ? `I can’t tell when the ebb runs ${where}.`
        : `No current station stands for ${port.name}. I can give you its tides.`;
    return { ...say(text), cautions: [...official, ...gaps] };
  }

  const knots = (speedKt: number) => formatMeasure("currentKt", speedKt, units);
  const strength = ({ peak }: typeof main) =>
    peak
      ? `strongest at ${formatClock(peak.time, zone)}, at ${knots(peak.speedKt)}`
      : ESTIMATED_FROM_HEIGHTS;
  const avoidance = ({ avoid }: typeof main) => (avoid ? ` Avoid ${formatSpan(avoid, zone)}.` : "");
  const lacksSeas =
    isBar && ebbs.some((ebb) => ebb.peak && ebb.end > now && weather(ebb).length === 0);
  return {
    ...say(
      `The ebb ${where} runs from ${formatDayAndClock(main.start, zone)} to ${formatClock(main.end, zone)}, ${strength(main)}.${avoidance(main)}`,
    ),
    rows: compact([
      ...ebbs
        .filter((ebb) => ebb !== main)
        .map((ebb) => ({
          label: ebb.start < main.start ? "Earlier ebb" : "Later ebb",
          text: `${formatDayAndClock(ebb.start, zone)} to ${formatClock(ebb.end, zone)}, ${strength(ebb)}.${avoidance(ebb)}`,
        })),
      main.peak && {
        label: "Slack",
        text: `At each end of an ebb. Source: ${tides?.currents?.source}.`,
      },
      isBar && { label: "The rule", text: stateEbbRule(units, boat?.ebbLimitKt, port) },
    ]),
    cautions: compact([
      ...official,
      ...gaps,
      lacksSeas && missingDataCaution("Waves", "Without them, the whole ebb counts."),
      isBar && anyEbbCaution(port),
    ]),
  };
};

/** "When is high tide?" */
export const answerTide: Answerer = async (question, sources) => {
  const port = knownPort(sources.request.portId);
  const tides = await sources.tidesFor(port);
  const days = daysAskedAbout(question, sources);
  const lacking = days.filter(
    ({ start, end }) => !tides || !tideAt(tides, start) || !tideAt(tides, end),
  );
  const rows = days.flatMap((day) => {
    const lines = (tides ? extremesIn(tides, day) : []).map(
      ({ kind, time, heightM }) =>
        `${kind === "high" ? "High" : "Low"} ${formatClock(time, port.timeZone)}, ${formatMeasure("tideM", heightM, sources.units)}`,
    );
    if (lines.length === 0 && lacking.includes(day)) return [];
    return { label: namePortDay(day.start, port), text: lines.join("\n") || "No high or low" };
  });
  const text =
    tides && rows.length > 0
      ? `These are the tides at ${port.name}. Source: ${tides.source}.`
      : `I can’t tell the tides at ${port.name}.`;
  return { ...say(text), rows, cautions: gapOnDays("Tides", lacking, port) };
};
