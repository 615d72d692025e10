import { type Answer, MAX_PLANS_PER_DAY, type Planning, type Reply } from "@core/api/trips";
import type { Trip, TripPlan } from "@core/records";
import { knownPort, planTrip } from "@core/trips/planner";
import { hasPro } from "@functions/billing/entitlements";
import { type ConditionsServices, marineReportAlong, tidesFor } from "@functions/conditions";
import { openLegalAreas } from "@functions/legal/store";
import type { Platform } from "@functions/platform";
import { chargeDailyLimit } from "@functions/quota";
import { writeRecord } from "@functions/records/store";
import { openOceanOff } from "@functions/tiles/ocean";
import { randomUUID } from "node:crypto";
import {
  describeNoPlan,
  describePlan,
  objectionTo,
  objectionToLine,
  suggestCrossing,
} from "./replies";
import { objectionToSpecies } from "./targets";

/** Plans the request and, if there is a plan, saves it as the user's proposed trip. */
export async function propose(
  platform: Platform,
  conditions: ConditionsServices,
  uid: string,
  planning: Planning,
): Promise<Answer> {
  const { request } = planning;
  const { plan, ...reply } = await draftPlan(platform, conditions, uid, planning);
  if (!plan) return { ...reply, request, trip: null };
  const createdAt = platform.clock.now();
  const trip: Trip = { ...plan, id: randomUUID(), userId: uid, status: "proposed", createdAt };
  await writeRecord(platform.db, "trips", trip);
  return { ...reply, request, trip };
}

/** Plans the request without saving it. The text describes the plan, or says why there is none. */
export async function draftPlan(
  platform: Platform,
  conditions: ConditionsServices,
  uid: string,
  { request, boat, myWater, units, surface }: Planning,
): Promise<Reply & { plan: TripPlan | null }> {
  const now = platform.clock.now();
  const legal = await openLegalAreas(platform);
  const objection =
    objectionTo(request, now) ?? objectionToSpecies(request) ?? objectionToLine(request, legal);
  if (objection) return { ...objection, plan: null };

  await chargeDailyLimit(platform, { uid, what: "plans", limit: MAX_PLANS_PER_DAY });
  const port = knownPort(request.portId);
  const [ocean, tides, isPro] = await Promise.all([
    openOceanOff(platform, port),
    tidesFor(platform, conditions, port),
    hasPro(platform, uid),
  ]);
  const plan = await planTrip(request, {
    now,
    ocean,
    legal,
    surface,
    tides,
    marineReportAlong: (route) => marineReportAlong(platform, conditions, port, route),
    boat,
    units,
    isPro,
    myWater,
  });
  if ("cause" in plan) return { ...describeNoPlan(plan, request, legal), plan: null };
  return {
    text: describePlan(plan, request, legal),
    suggestions: suggestCrossing(request, legal),
    plan,
  };
}
