import { type Chat, chatAboutTrip, messageSchema } from "@core/api/trips";
import { openRequest } from "@core/trips/planner";
import { keysOf, tabulate } from "@core/util/collections";
import { type Model, ModelError } from "@functions/model/ask";
import { type Intent, intentSchema } from "@functions/trips/intent";
import type { Understanding } from "@functions/trips/locate";
import { applyIntent, understand } from "@functions/trips/understand";
import { isEqual } from "es-toolkit/predicate";
import { readFileSync } from "node:fs";
import path from "node:path";
import pLimit from "p-limit";
import { z } from "zod";

const CALLS_AT_ONCE = 4;

// Every message is read on a Wednesday morning, with a Saturday tuna trip from Westport on screen.
const TRIP_DATE = "2027-08-21";
const WAYPOINTS = [
  { name: "Dad’s Halibut Hole", lat: 46.8, lon: -124.7 },
  { name: "Tuna Town", lat: 46.4, lon: -125.1 },
];
const LISTENER = {
  now: Date.parse("2027-08-18T09:00-07:00"),
  loadWaypoints: async () => WAYPOINTS,
};

const chatWith = (message: string): Chat =>
  chatAboutTrip.request.parse({
    message,
    request: {
      ...openRequest("westport-wa", ["albacore"]),
      departure: Date.parse(`${TRIP_DATE}T05:30-07:00`),
    },
    earlier: [
      { from: "skipper", text: "tuna saturday 5:30" },
      {
        from: "assistant",
        text: "The best albacore water for the run is 46 nm WSW of Westport. I found five stops.",
      },
    ],
    lastDestination: { lat: 46.6, lon: -125.15 },
  });

const UNCHANGED: Intent = tabulate(keysOf(intentSchema.shape), () => null);

const labelledSchema = z.strictObject({
  message: messageSchema,
  /** The right reading, without its null parts. */
  reading: intentSchema
    .partial()
    .strict()
    .transform((parts) => ({ ...UNCHANGED, ...parts })),
});
type LabelledMessage = z.infer<typeof labelledSchema>;

/** The messages and their readings. A model wrote and labelled them, and no skipper has checked them. */
export function readLabelledMessages(): LabelledMessage[] {
  const lines = readFileSync(path.join(__dirname, "messages.jsonl"), "utf8").trim().split("\n");
  return lines.map((line) => labelledSchema.parse(JSON.parse(line)));
}

/** What the planner makes of a message's right reading. */
export function applyLabel({ message, reading }: LabelledMessage): Promise<Understanding> {
  return applyIntent(reading, chatWith(message), LISTENER);
}

/**
 * Has a model read each message, and lists where the skipper would get something other than from
 * the right reading. So a reading that only repeats the present port, say, has no fault.
 */
export function gradeModel(model: Model, messages: readonly LabelledMessage[]) {
  async function findFaults(labelled: LabelledMessage): Promise<string[]> {
    try {
      const wanted = outcomeOf(await applyLabel(labelled));
      const got = outcomeOf(await understand(chatWith(labelled.message), { ...LISTENER, model }));
      const parts = got.action === wanted.action ? keysOf(wanted) : ["action"];
      return parts
        .filter((part) => !isEqual(got[part], wanted[part]))
        .map(
          (part) => `${part} is ${JSON.stringify(got[part])}, not ${JSON.stringify(wanted[part])}`,
        );
    } catch (error) {
      if (error instanceof ModelError) return [`no reading (${error.failure})`];
      throw error;
    }
  }

  const limit = pLimit(CALLS_AT_ONCE);
  return Promise.all(
    messages.map(async (labelled) => ({ ...labelled, faults: await limit(findFaults, labelled) })),
  );
}

/** The parts of an understanding that decide what the skipper sees. */
function outcomeOf({ request, reply, question }: Understanding): Record<string, unknown> {
  if (reply) return { action: "reply", text: reply.text };
  const subject = { ...request, speciesIds: [...request.speciesIds].sort() };
  if (!question) return { action: "plan", ...subject };
  const { topic, dates, comparedPortIds, stop } = question;
  return {
    action: `answer ${topic}`,
    ...subject,
    dates: dates.length === 0 && topic !== "days" ? [TRIP_DATE] : dates,
    comparedPortIds: [...comparedPortIds].sort(),
    stop,
  };
}
