import { z } from "zod";
import { defineEndpoint } from "./endpoint";

/** The least that the server can answer, which tells a slow reply from a dead connection. */
export const ping = defineEndpoint({
  method: "GET",
  path: "/ping",
  access: "anyone",
  request: z.strictObject({}),
  reply: z.object({ name: z.literal("blueseam") }),
  callsPerMinute: 600,
  timeoutMs: 6000,
});
