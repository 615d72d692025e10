import { z } from "zod";
import { DEFAULT_UNITS, unitsSchema } from "../format/units";
import { latLonSchema } from "../geo";
import { tripSchema, waypointSchema } from "../records";
import { boatSchema } from "../records/boat";
import { surfaceFieldSchema } from "../scoring/fishScore";
import { MAX_MENTIONED_WAYPOINTS, tripRequestSchema } from "../trips/planner";
import { defineEndpoint } from "./endpoint";

export const MAX_MESSAGE_LENGTH = 300;
export const MAX_MESSAGES_PER_DAY = 60;
export const MAX_EARLIER_TURNS = 6;

// Ceilings on what an account can cost in a day. Unlike the messages above, failures count too.
export const MAX_MESSAGE_ATTEMPTS_PER_DAY = 100;
export const MAX_PLANS_PER_DAY = 200;
export const MAX_TRIP_CHECKS_PER_DAY = 500;

const planningSchema = z.strictObject({
  request: tripRequestSchema,
  boat: boatSchema.nullable().default(null),
  units: unitsSchema.default(DEFAULT_UNITS),
  surface: surfaceFieldSchema.default("sst"),
});
export type Planning = z.infer<typeof planningSchema>;

export const messageSchema = z
  .string()
  .trim()
  .min(1, "Type a message")
  .max(MAX_MESSAGE_LENGTH, `Use at most ${MAX_MESSAGE_LENGTH} characters`);

const turnSchema = z.strictObject({ from: z.enum(["skipper", "assistant"]), text: messageSchema });
export type Turn = z.infer<typeof turnSchema>;

const suggestionSchema = z.object({ label: z.string(), request: tripRequestSchema });
export type Suggestion = z.infer<typeof suggestionSchema>;

const answerSchema = z.object({
  text: z.string(),
  /** The request as it now stands, which the next message or choice changes. */
  request: tripRequestSchema,
  /** The proposed trip. Null when the text is a question, or says that no water qualifies. */
  trip: tripSchema.nullable(),
  /** Answers that one tap can give. */
  suggestions: z.array(suggestionSchema),
});
export type Answer = z.infer<typeof answerSchema>;

/** Proposes a trip without the model. Yes and No reach the server as changes to its status. */
export const proposeTrip = defineEndpoint({
  path: "/trips/propose",
  access: "account",
  request: planningSchema,
  reply: answerSchema,
  maxRequestBytes: 2048,
  callsPerMinute: 30,
  timeoutMs: 45_000,
});

export const chatAboutTrip = defineEndpoint({
  path: "/trips/chat",
  access: "account",
  request: planningSchema.extend({
    message: messageSchema,
    earlier: z.array(turnSchema).max(MAX_EARLIER_TURNS).default([]),
    /** What "closer" and "farther" are measured against. */
    lastDestination: latLonSchema.nullable().default(null),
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
  maxRequestBytes: 2048,
  callsPerMinute: 30,
  timeoutMs: 30_000,
});
export type Recheck = z.infer<typeof recheckTrip.request>;
