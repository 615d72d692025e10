import { z } from "zod";
import { tripEditSchema } from "../trips/planner/tripEdit";
import { defineEndpoint } from "./endpoint";
import { recheckTrip } from "./trips";

/** Failures count too. */
export const MAX_TRIP_EDITS_PER_DAY = 300;

/**
 * Applies a skipper's edit to their trip, and checks the result against the present data. The next
 * sync brings the trip, with the edit's receipt. Sending an edit again changes nothing.
 */
export const editTrip = defineEndpoint({
  path: "/trips/edit",
  access: "account",
  request: recheckTrip.request.extend({ edit: tripEditSchema }),
  reply: z.object({}),
  callsPerMinute: 30,
  timeoutMs: 30_000,
});
export type TripEditRequest = z.infer<typeof editTrip.request>;
