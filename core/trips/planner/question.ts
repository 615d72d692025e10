import { z } from "zod";
import { type Port, suggestedPorts } from "../../chart";
import { tripRequestSchema } from "./request";

export const MAX_COMPARED_PORTS = 3;
export const MAX_ASKED_DAYS = 7;

/** A question that the assistant can answer. Its port, species and grounds are those of a request. */
export const questionSchema = z.object({
  topic: z.enum(["days", "ebb", "tide", "bar", "why", "compare", "times", "run"]),
  /** The port's days that it is about. With none, the topic decides. */
  dates: z.array(z.iso.date()).max(MAX_ASKED_DAYS).default([]),
  comparedPortIds: z.array(tripRequestSchema.shape.portId).max(MAX_COMPARED_PORTS).default([]),
  /** A stop's number, from 1. */
  stop: z.int().nullable().default(null),
});
export type Question = z.infer<typeof questionSchema>;

/** The port that a skipper would most likely weigh against this one: a near one over another bar. */
export function neighborPort(port: Port): Port {
  return suggestedPorts(port).find(({ id, bar }) => id !== port.id && (!bar || bar !== port.bar))!;
}

/** The questions that one tap can ask. */
export function offeredQuestions(port: Port, hasProposal: boolean) {
  const offer = (label: string, topic: Question["topic"]) => ({
    label,
    question: questionSchema.parse({ topic }),
  });
  return [
    ...(hasProposal ? [offer("Why there?", "why")] : []),
    offer("Which day is best?", "days"),
    offer("When is the ebb?", "ebb"),
    offer(`How does ${neighborPort(port).name} compare?`, "compare"),
  ];
}
