import { z } from "zod";
import { cautionSchema } from "../conditions";
import { DEFAULT_UNITS, unitsSchema } from "../format/units";
import { latLonSchema } from "../geo";
import { tripSchema, waypointSchema } from "../records";
import { boatSchema } from "../records/boat";
import { surfaceFieldSchema } from "../scoring/fishScore";
import { myWaterSchema } from "../species";
import { instantSchema } from "../time";
import { MAX_MENTIONED_WAYPOINTS, tripRequestSchema } from "../trips/planner";
import { questionSchema } from "../trips/planner/question";
import { listOfKnown } from "../util/collections";
import { defineEndpoint } from "./endpoint";

export const MAX_MESSAGE_LENGTH = 300;
export const MAX_MESSAGES_PER_DAY = 60;
export const MAX_EARLIER_TURNS = 6;

// Ceilings on what an account can cost in a day. Unlike the messages above, failures count too.
export const MAX_MESSAGE_ATTEMPTS_PER_DAY = 100;
export const MAX_PLANS_PER_DAY = 200;
export const MAX_QUESTIONS_PER_DAY = 200;
export const MAX_TRIP_CHECKS_PER_DAY = 500;

const planningSchema = z.strictObject({
  request: tripRequestSchema,
  boat: boatSchema.nullable().default(null),
  /** Counts only with Pro. */
  myWater: myWaterSchema.optional(),
  units: unitsSchema.default(DEFAULT_UNITS),
  surface: surfaceFieldSchema.default("sst"),
  /** The fish that this version of the app can show. The first release leaves it out. */
  knownSpeciesIds: z.array(z.string()).optional(),
});
export type Planning = z.infer<typeof planningSchema>;

export const messageSchema = z
  .string()
  .trim()
  .min(1, "Type a message")
  .max(MAX_MESSAGE_LENGTH, `Use at most ${MAX_MESSAGE_LENGTH} characters`);

const turnSchema = z.strictObject({ from: z.enum(["skipper", "assistant"]), text: messageSchema });
export type ChatTurn = z.infer<typeof turnSchema>;

const suggestionSchema = z.object({
  label: z.string(),
  request: tripRequestSchema,
  /** If set, a tap asks this about the request, and plans nothing. */
  question: questionSchema.optional(),
});
export type Suggestion = z.infer<typeof suggestionSchema>;

/** What the assistant says. Code writes all of it, so it can neither invent a figure nor call a day safe. */
const replySchema = z.object({
  text: z.string(),
  /** The figures behind the text. */
  rows: z.array(z.object({ label: z.string(), text: z.string() })).optional(),
  /** What to weigh against it, and each source that failed. */
  cautions: listOfKnown(cautionSchema).optional(),
  /** What one tap can do next. */
  suggestions: listOfKnown(suggestionSchema),
});
export type Reply = z.infer<typeof replySchema>;

const answerSchema = replySchema.extend({
  /** The request as it now stands, which the next message or choice changes. */
  request: tripRequestSchema,
  /** The proposed trip. Null leaves any proposal on screen as it is. */
  trip: tripSchema.nullable(),
});
export type Answer = z.infer<typeof answerSchema>;

/** Proposes a trip without the model. Yes and No reach the server as changes to its status. */
export const proposeTrip = defineEndpoint({
  path: "/trips/propose",
  access: "account",
  request: planningSchema,
  reply: answerSchema,
  maxRequestBytes: 16_384,
  callsPerMinute: 30,
  timeoutMs: 45_000,
});

/** Answers a question without the model. It saves nothing. */
export const askAboutTrip = defineEndpoint({
  path: "/trips/ask",
  access: "account",
  request: planningSchema.extend({
    question: questionSchema,
    /** The proposed trip on screen. */
    proposalId: z.uuid().nullable().default(null),
  }),
  reply: replySchema,
  callsPerMinute: 20,
  timeoutMs: 45_000,
});
export type Asking = z.infer<typeof askAboutTrip.request>;

export const chatAboutTrip = defineEndpoint({
  path: "/trips/chat",
  access: "account",
  request: planningSchema.extend({
    message: messageSchema,
    earlier: z.array(turnSchema).max(MAX_EARLIER_TURNS).default([]),
    /** What "closer" and "farther" are measured against. */
    lastDestination: latLonSchema.nullable().default(null),
    /** What "an hour later" is measured against. */
    lastDeparture: instantSchema.nullish(),
    /** The proposed trip on screen, or null. Earlier versions leave it out. */
    proposalId: z.uuid().nullish(),
    /** The waypoints that the message may name, picked by the phone. Earlier versions send none. */
    waypoints: z
      .array(latLonSchema.extend({ name: waypointSchema.shape.name }))
      .max(MAX_MENTIONED_WAYPOINTS)
      .optional(),
  }),
  reply: answerSchema,
  maxRequestBytes: 32_768,
  callsPerMinute: 12,
  timeoutMs: 65_000,
});
export type Chat = z.infer<typeof chatAboutTrip.request>;

/** Works out a charted trip's times and cautions again. The next sync brings the result. */
export const recheckTrip = defineEndpoint({
  path: "/trips/recheck",
  access: "account",
  request: planningSchema.omit({ request: true }).extend({ tripId: z.uuid() }),
  reply: z.object({}),
  callsPerMinute: 30,
  timeoutMs: 30_000,
});
export type Recheck = z.infer<typeof recheckTrip.request>;
