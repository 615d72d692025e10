import type { Port } from "@core/chart";
import type { Caution } from "@core/conditions";
import { formatRange } from "@core/format/navigation";
import { formatMeasure, type Units } from "@core/format/units";
import type { TripPlan } from "@core/records";
import { formatDuration, MINUTE_MS } from "@core/time";
import {
  describeWeather,
  formatPlannedTurn,
  knownPort,
  listOf,
  withPort,
} from "@core/trips/planner";
import { neighborPort } from "@core/trips/planner/question";
import { groupBy, maxBy, uniq } from "es-toolkit/array";
import { changeDeparture } from "../departure";
import { describeScores } from "./proposal";
import { type Answerer, namePortDay, proposalFor } from "./sources";

interface PortPlan {
  port: Port;
  plan: TripPlan;
}

/** What a port can lead in: a figure of which more is better, and the least lead that is worth naming. */
const MERITS: { name: string; margin: number; rate(plan: TripPlan): number }[] = [
  { name: "the shortest run", margin: 2, rate: ({ runOut }) => -runOut.distanceNm },
  { name: "the most time to fish", margin: 20 * MINUTE_MS, rate: ({ fishingMs }) => fishingMs },
  {
    name: "the highest FishScore",
    margin: 3,
    // Nothing leads, or trails, a trip with no score.
    rate: ({ stops }) => maxBy(stops, ({ score }) => score ?? -1)?.score ?? NaN,
  },
];

/** "How does Ilwaco compare?": the same trip, planned from each port and not saved. */
export const answerComparison: Answerer = async ({ comparedPortIds, dates }, sources) => {
  const { request, units, now } = sources;
  const home = knownPort(request.portId);
  const ports =
    comparedPortIds.length > 0 ? comparedPortIds.map(knownPort) : [home, neighborPort(home)];
  const proposal = proposalFor(request, sources.proposal);
  const asked = { date: dates.at(0) ?? null, time: null };
  const departure = changeDeparture(proposal?.departure ?? request.departure, asked, home, now);
  // A range and a fathom line stay, so that like is compared with like.
  const requestFrom = ({ id }: Port) => ({
    ...request,
    portId: id,
    place: withPort(request, id).place,
    departure,
  });

  const drafts = await Promise.all(
    ports.map(async (port) => {
      if (port.id === home.id && proposal?.departure === departure)
        return { port, plan: proposal, text: "" };
      return { port, ...(await sources.draftPlan(requestFrom(port))) };
    }),
  );
  const planned = drafts.flatMap(({ port, plan }) => (plan ? { port, plan } : []));
  return {
    text: describeLeaders(planned),
    rows: drafts.map(({ port, plan, text }) => ({
      label: plan?.destinationName ? `${port.name} to ${plan.destinationName}` : port.name,
      text: plan ? summarize(plan, units) : text,
    })),
    cautions: poolCautions(planned),
    suggestions: planned
      .filter(({ plan }) => plan !== proposal)
      .map(({ port }) => ({
        label: `Plan from ${port.name}`,
        request: requestFrom(port),
      })),
  };
};

function describeLeaders(planned: readonly PortPlan[]): string {
  if (planned.length === 0) return "I have no trip from those ports to compare.";
  const [first] = planned;
  const day = `On ${namePortDay(first.plan.departure, first.port)}`;
  if (planned.length === 1) return `${day}, I found a trip only from ${first.port.name}.`;
  const leads = planned.flatMap(({ port, plan }) => {
    const rivals = planned.filter((other) => other.port !== port);
    const merits = MERITS.filter(({ rate, margin }) =>
      rivals.every((rival) => rate(plan) - rate(rival.plan) >= margin),
    ).map(({ name }) => name);
    return merits.length > 0 ? `${port.name} has ${listOf(merits, "and")}.` : [];
  });
  return `${day}, ${leads.join(" ") || "no port has a clear lead in the run, the hours or FishScore."}`;
}

function summarize(plan: TripPlan, units: Units): string {
  const { runOut, runHome, fishingMs, fuelL, stops } = plan;
  const fuel = fuelL === null ? "" : `, ${formatMeasure("fuelL", fuelL, units)} in all`;
  return [
    `${formatRange(runOut.distanceNm)} out${fuel}. ${describeScores(stops)}.`,
    fishingMs > 0
      ? `${formatDuration(fishingMs)} to fish, turning ${formatPlannedTurn(plan)}.`
      : "No time to fish.",
    `Run home: ${describeWeather(runHome.worstHour, units)}.`,
  ].join("\n");
}

/** Every plan's cautions, each once and led by the ports that it is for. */
function poolCautions(planned: readonly PortPlan[]): Caution[] {
  const all = planned.flatMap(({ port, plan }) =>
    plan.cautions.map((caution) => ({ ...caution, portName: port.name })),
  );
  return Object.values(groupBy(all, ({ lead }) => lead)).map((alike) => {
    const [{ level, lead, text, issued }] = alike;
    const names = listOf(uniq(alike.map(({ portName }) => portName)), "and");
    const isShared = alike.every((other) => other.text === text);
    const byPort = alike.map((each) => `${each.portName}: ${each.text}`).join(" ");
    return { level, issued, lead: `${names}: ${lead}`, text: isShared ? text : byPort };
  });
}
