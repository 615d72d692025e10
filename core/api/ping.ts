import { z } from "zod";
import { defineEndpoint } from "./endpoint";

/** The smallest call, which the app uses to tell a slow reply from a dead connection. */
export const ping = defineEndpoint({
  method: "GET",
  path: "/ping",
  access: "anyone",
  request: z.strictObject({}),
  reply: z.object({ name: z.literal("blueseam") }),
  callsPerMinute: 600,
  timeoutMs: 6000,
});
