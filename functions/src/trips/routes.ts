import { chatAboutTrip, MAX_MESSAGES_PER_DAY, proposeTrip, recheckTrip } from "@core/api/trips";
import type { ConditionsServices } from "@functions/conditions";
import { accountRoute, type Route } from "@functions/http/route";
import type { Model } from "@functions/model/model";
import type { Platform } from "@functions/platform";
import { withinDailyLimit } from "@functions/quota";
import { listRecords } from "@functions/records/store";
import { propose } from "./propose";
import { recheck } from "./recheck";
import { understand } from "./understand";

interface TripServices {
  conditions: ConditionsServices;
  model: Model;
}

export function tripRoutes(platform: Platform, { conditions, model }: TripServices): Route[] {
  return [
    accountRoute(proposeTrip, ({ uid, input }) => propose(platform, conditions, uid, input)),

    accountRoute(chatAboutTrip, async ({ uid, input }) => {
      const allowance = { uid, what: "messages", limit: MAX_MESSAGES_PER_DAY };
      const { request, question } = await withinDailyLimit(platform, allowance, () =>
        understand(input, {
          model,
          now: platform.clock.now(),
          loadWaypoints: () => listRecords(platform.db, uid, "waypoints"),
        }),
      );
      if (question) return { ...question, request, trip: null };
      return propose(platform, conditions, uid, { ...input, request });
    }),

    accountRoute(recheckTrip, async ({ uid, input }) => {
      await recheck(platform, conditions, uid, input);
      return {};
    }),
  ];
}
