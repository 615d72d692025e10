import { ApiError } from "@core/api/errors";
import { chatAboutTrip, MAX_MESSAGES_PER_DAY, proposeTrip } from "@core/api/trips";
import { localDay, PACIFIC_ZONE } from "@core/time";
import type { ConditionsServices } from "@functions/conditions";
import { accountRoute, type Route } from "@functions/http/route";
import type { Model } from "@functions/model/model";
import { type Platform, userDoc } from "@functions/platform";
import { claimSlot } from "@functions/quota";
import { listRecords } from "@functions/records/store";
import { propose } from "./propose";
import { understand } from "./understand";

interface TripServices {
  conditions: ConditionsServices;
  model: Model;
}

export function tripRoutes(platform: Platform, { conditions, model }: TripServices): Route[] {
  return [
    accountRoute(proposeTrip, ({ uid, input }) => propose(platform, conditions, uid, input)),

    accountRoute(chatAboutTrip, async ({ uid, input }) => {
      const slot = await claimMessage(platform, uid);
      const { request, question } = await understand(input, {
        model,
        now: platform.clock.now(),
        loadWaypoints: () => listRecords(platform.db, uid, "waypoints"),
      }).catch(async (error) => {
        await slot.delete();
        throw error;
      });
      if (question) return { ...question, request, trip: null };
      return propose(platform, conditions, uid, { ...input, request });
    }),
  ];
}

async function claimMessage({ db, clock }: Platform, uid: string) {
  const day = localDay(clock.now(), PACIFIC_ZONE);
  const slot = await claimSlot({
    slots: userDoc(db, uid).collection("slots"),
    key: `messages-${day.start}`,
    limit: MAX_MESSAGES_PER_DAY,
    endsAt: day.end,
  });
  if (slot) return slot;
  throw new ApiError("too-many", `You have sent today's ${MAX_MESSAGES_PER_DAY} messages.`);
}
