import {
  type Answer,
  askAboutTrip,
  type Chat,
  chatAboutTrip,
  MAX_MESSAGE_ATTEMPTS_PER_DAY,
  MAX_MESSAGES_PER_DAY,
  MAX_TRIP_CHECKS_PER_DAY,
  proposeTrip,
  recheckTrip,
} from "@core/api/trips";
import type { ConditionsServices } from "@functions/conditions";
import { accountRoute, type Route } from "@functions/http/route";
import type { Platform } from "@functions/platform";
import { chargeDailyLimit, withinDailyLimit } from "@functions/quota";
import type { Model } from "../model/ask";
import { answerForAccount } from "./answers";
import { canRead, keepReadableSuggestions } from "./olderApps";
import { propose } from "./propose";
import { recheck } from "./recheck";
import { say } from "./replies";
import { understand } from "./understand";
import { findWaypoints } from "./waypoints";

interface TripServices {
  conditions: ConditionsServices;
  model: Model;
}

export function tripRoutes(platform: Platform, { conditions, model }: TripServices): Route[] {
  async function chat(uid: string, input: Chat): Promise<Answer> {
    await chargeDailyLimit(platform, {
      uid,
      what: "attempts to send a message",
      limit: MAX_MESSAGE_ATTEMPTS_PER_DAY,
    });
    const allowance = { uid, what: "messages", limit: MAX_MESSAGES_PER_DAY };
    const { request, reply, question } = await withinDailyLimit(platform, allowance, () =>
      understand(input, {
        model,
        now: platform.clock.now(),
        loadWaypoints: async (name) => input.waypoints ?? findWaypoints(platform.db, uid, name),
      }),
    );
    if (!canRead(input, request))
      return {
        ...say("Update Blueseam to plan for that fish or port."),
        request: input.request,
        trip: null,
      };
    if (reply) return { ...reply, request, trip: null };
    if (!question) return propose(platform, conditions, uid, { ...input, request });

    const { proposalId } = input;
    // An app that names no proposal would show an answer without its cautions.
    const answer =
      proposalId === undefined
        ? say("Update Blueseam to ask about days, the bar and the stops.")
        : await answerForAccount(platform, conditions, uid, {
            ...input,
            request,
            question,
            proposalId,
          });
    return { ...answer, request: input.request, trip: null };
  }

  return [
    accountRoute(proposeTrip, async ({ uid, input }) =>
      keepReadableSuggestions(input, await propose(platform, conditions, uid, input)),
    ),

    accountRoute(askAboutTrip, ({ uid, input }) =>
      answerForAccount(platform, conditions, uid, input),
    ),

    accountRoute(chatAboutTrip, async ({ uid, input }) =>
      keepReadableSuggestions(input, await chat(uid, input)),
    ),

    accountRoute(recheckTrip, async ({ uid, input }) => {
      await chargeDailyLimit(platform, {
        uid,
        what: "trip checks",
        limit: MAX_TRIP_CHECKS_PER_DAY,
      });
      await recheck(platform, conditions, uid, input);
      return {};
    }),
  ];
}
