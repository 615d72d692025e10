import { z } from "zod";
import { squareSchema } from "../offline";
import { outlookQuerySchema, surfaceFieldSchema, timedScoreSchema } from "../scoring/fishScore";
import { speciesIdSchema } from "../species";
import { defineEndpoint } from "./endpoint";

/** FishScore for those without Pro: it counts every factor, and shows none of them. */
export const getScores = defineEndpoint({
  path: "/scores",
  access: "anyone",
  request: outlookQuerySchema,
  reply: z.object({ scores: z.array(timedScoreSchema) }),
  maxRequestBytes: 1024,
});

/** The limit on squares in one request: enough for an area 120 nm on a side. */
export const MAX_SCORE_TILES_PER_REQUEST = 16;
/**
 * An account's daily limit on score tiles: enough for every species over the largest area, or for
 * 80 everyday offline packs.
 */
export const MAX_SCORE_TILES_PER_DAY = 1000;

const scoreTilesRequestSchema = z.strictObject({
  speciesId: speciesIdSchema,
  surface: surfaceFieldSchema,
  squares: z.array(squareSchema).min(1).max(MAX_SCORE_TILES_PER_REQUEST),
});
export type ScoreTilesRequest = z.infer<typeof scoreTilesRequestSchema>;

/** Gets the same scores over whole squares for an offline pack, as a zip of score tiles. */
export const getScoreTiles = defineEndpoint({
  path: "/scores/squares",
  access: "account",
  request: scoreTilesRequestSchema,
  reply: z.custom<Uint8Array>(ArrayBuffer.isView),
  replyType: "bytes",
  maxRequestBytes: 1024,
  timeoutMs: 45_000,
});
