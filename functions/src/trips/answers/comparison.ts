import type { Port } from "@core/chart";
import { formatRange } from "@core/format/navigation";
import { formatMeasure, type Units } from "@core/format/units";
import type { TripPlan } from "@core/records";
import { formatDuration } from "@core/time";
import { describeWeather, formatTripTime, knownPort, listOf, withPort } from "@core/trips/planner";
import { neighborPort } from "@core/trips/planner/question";
import { groupBy, sortBy } from "es-toolkit/array";
import { changeDeparture } from "../departure";
import { describeScores } from "./proposal";
import { type Answerer, namePortDay, proposalFor } from "./sources";

interface PortPlan {
  port: Port;
  plan: TripPlan;
}

/** What a port can lead in, each as a figure of which more is better. */
const MERITS: Record<string, (plan: TripPlan) => number> = {
  "the shortest run": ({ runOut }) => -Math.round(runOut.distanceNm),
  "the most time to fish": ({ fishingMs }) => fishingMs,
  "the highest FishScore": ({ stops }) => Math.max(...stops.map(({ score }) => score ?? 0)),
};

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
    const merits = Object.entries(MERITS)
      .filter(([, rate]) =>
        planned.every((other) => other.plan === plan || rate(other.plan) < rate(plan)),
      )
      .map(([merit]) => merit);
    return merits.length > 0 ? `${port.name} has ${listOf(merits, "and")}.` : [];
  });
  return `${day}, ${leads.join(" ") || "no port leads on the run, the hours or FishScore."}`;
}

function summarize(plan: TripPlan, units: Units): string {
  const { runOut, runHome, fishingMs, fuelL, turnForHome, stops } = plan;
  const fuel = fuelL === null ? "" : `, ${formatMeasure("fuelL", fuelL, units)} in all`;
  return [
    `${formatRange(runOut.distanceNm)} out${fuel}. ${describeScores(stops)}.`,
    fishingMs > 0
      ? `${formatDuration(fishingMs)} to fish, turning by ${formatTripTime(plan, turnForHome.time)}.`
      : "No time to fish.",
    `Run home: ${describeWeather(runHome.worstHour, units)}.`,
  ].join("\n");
}

/** Every plan's cautions, warnings first, each once and led by the ports that it is for. */
function poolCautions(planned: readonly PortPlan[]) {
  const all = planned.flatMap(({ port, plan }) =>
    plan.cautions.map((caution) => ({ port, caution })),
  );
  const pooled = Object.values(groupBy(all, ({ caution }) => caution.lead + caution.text)).map(
    (alike) => {
      const [{ caution }] = alike;
      const names = alike.map(({ port }) => port.name);
      return { ...caution, lead: `${listOf(names, "and")}: ${caution.lead}` };
    },
  );
  return sortBy(pooled, [({ level }) => level !== "warning"]);
}
