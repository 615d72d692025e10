import { z } from "zod";
import { outlookQuerySchema, timedScoreSchema } from "../fishScore";
import { defineEndpoint } from "./endpoint";

/** FishScore for those without Pro: it counts every factor, and shows none of them. */
export const getScores = defineEndpoint({
  path: "/scores",
  access: "anyone",
  request: outlookQuerySchema,
  reply: z.object({ scores: z.array(timedScoreSchema) }),
  maxRequestBytes: 1024,
});
