import { z } from "zod";
import { frameListSchema } from "../tiles";
import { defineEndpoint } from "./endpoint";

export const MAX_TILES_PER_REQUEST = 64;

/** The current frames of every feed and region. */
export const getManifest = defineEndpoint({
  method: "GET",
  path: "/manifest",
  access: "anyone",
  request: z.strictObject({}),
  reply: z.object({ frames: frameListSchema }),
});

/** Replies with an uncompressed zip that has one entry per tile, less any that no longer exist. */
export const getTiles = defineEndpoint({
  method: "GET",
  servedBy: "tiles",
  path: "/tiles",
  access: "anyone",
  request: z.strictObject({
    ids: z
      .string()
      .transform((list) => list.split(","))
      .pipe(z.array(z.string()).max(MAX_TILES_PER_REQUEST)),
  }),
  reply: z.custom<Uint8Array>(ArrayBuffer.isView),
  replyType: "bytes",
  callsPerMinute: 600,
  timeoutMs: 45_000,
});
