import { chunk } from "es-toolkit/array";
import { z } from "zod";
import { LAYERS } from "../ocean/layers";
import { frameListSchema, regionIdSchema } from "../ocean/tiles";
import { parseTileId } from "../ocean/tiles/pyramid";
import { defineEndpoint } from "./endpoint";

export const MAX_TILES_PER_REQUEST = 64;
const MAX_REGIONS_PER_REQUEST = 64;

const commaListOf = (item: z.ZodString, most: number) =>
  z
    .string()
    .transform((list) => list.split(","))
    .pipe(z.array(item).max(most));

/** The current frames of every feed, in those of some regions that are served. */
export const getManifest = defineEndpoint({
  method: "GET",
  path: "/manifest",
  access: "anyone",
  request: z.strictObject({
    regions: commaListOf(regionIdSchema, MAX_REGIONS_PER_REQUEST).optional(),
  }),
  reply: z.object({
    frames: frameListSchema,
    /** The ids of the regions that the deployment serves. */
    servedIds: z.array(z.string()).nullable().default(null),
    /** The reply's ETag. A caller that already holds it gets a 304. */
    version: z.string().nullable().default(null),
  }),
});

/**
 * Gets tiles as an uncompressed zip with one entry per tile. Tiles that no longer exist are left
 * out.
 */
export const getTiles = defineEndpoint({
  method: "GET",
  servedBy: "tiles",
  path: "/tiles",
  access: "anyone",
  request: z.strictObject({ ids: commaListOf(z.string(), MAX_TILES_PER_REQUEST) }),
  reply: z.custom<Uint8Array>(ArrayBuffer.isView),
  replyType: "bytes",
  callsPerMinute: 600,
  timeoutMs: 45_000,
});

/**
 * Splits tile ids into requests. Free tiles are kept apart, so that their replies can be cached
 * publicly and are not refused when a plan lapses.
 */
export function requestBatches(ids: readonly string[], size: number): string[][] {
  const isPremium = (id: string) => LAYERS[parseTileId(id)!.layerId].isPremium;
  return [false, true].flatMap((premium) =>
    chunk(ids.filter((id) => isPremium(id) === premium).sort(), size),
  );
}
