import { knownPort, matchPort, type TripRequest, withPort } from "@core/trips/planner";
import { MAX_ASKED_DAYS, MAX_COMPARED_PORTS } from "@core/trips/planner/question";
import { uniq } from "es-toolkit/array";
import type { Intent } from "./intent";
import { askWhichPort, type Understanding } from "./locate";
import { say } from "./replies";

/**
 * Finds a question's ports on the chart. If one of its subjects is unclear, the skipper's request
 * stays as it is, and each choice that is offered asks the question again.
 */
export function resolveQuestion(
  { topic, ports, dates, stop }: NonNullable<Intent["question"]>,
  subject: Understanding,
  current: TripRequest,
): Understanding {
  if (ports.length > MAX_COMPARED_PORTS) {
    const reply = say(`I can look at up to ${MAX_COMPARED_PORTS} ports at a time. Which ones?`);
    return { request: current, reply };
  }

  function about(request: TripRequest, portIds: string[]) {
    const isComparison = topic === "compare";
    // One port is compared with the trip's own.
    const compared = uniq(portIds.length === 1 ? [current.portId, ...portIds] : portIds);
    return {
      request: isComparison || portIds.length === 0 ? request : withPort(request, portIds[0]),
      question: {
        topic,
        dates: uniq(dates).sort().slice(0, MAX_ASKED_DAYS),
        comparedPortIds: isComparison && compared.length > 1 ? compared : [],
        stop: Number.isSafeInteger(stop) ? stop : null,
      },
    };
  }

  const matches = ports.map((name) => matchPort(name, knownPort(current.portId)));
  const found = matches.flatMap((match) => ("found" in match ? match.found.id : []));
  const unsure = matches.find((match) => "candidates" in match);
  if (unsure) {
    const choose = (id: string) => about(subject.request, [...found, id]);
    return { request: current, reply: askWhichPort(unsure.candidates, choose) };
  }
  if (!subject.reply) return about(subject.request, found);
  const { text, suggestions } = subject.reply;
  const again = suggestions.map(({ label, request }) => ({ label, ...about(request, found) }));
  return { request: current, reply: say(text, again) };
}
