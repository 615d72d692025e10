import { type Asking, MAX_QUESTIONS_PER_DAY, type Reply } from "@core/api/trips";
import { retimeTrip } from "@core/trips/planner";
import type { Question } from "@core/trips/planner/question";
import { hasPro } from "@functions/billing/entitlements";
import { type ConditionsServices, marineReportAlong, tidesFor } from "@functions/conditions";
import type { Platform } from "@functions/platform";
import { chargeDailyLimit } from "@functions/quota";
import { fetchRecord } from "@functions/records/store";
import { openOcean } from "@functions/tiles/ocean";
import { draftPlan } from "../propose";
import { answerBar } from "./bar";
import { answerComparison } from "./comparison";
import { answerDays } from "./days";
import { answerRun, answerTimes, answerWhy } from "./proposal";
import type { Answerer } from "./sources";
import { answerEbb, answerTide } from "./tides";

export const ANSWERERS: Record<Question["topic"], Answerer> = {
  days: answerDays,
  ebb: answerEbb,
  tide: answerTide,
  bar: answerBar,
  why: answerWhy,
  compare: answerComparison,
  times: answerTimes,
  run: answerRun,
};

/** Answers a user's question from the present data. No trip is saved or changed. */
export async function answerForAccount(
  platform: Platform,
  conditions: ConditionsServices,
  uid: string,
  { question, proposalId, ...planning }: Asking,
): Promise<Reply> {
  await chargeDailyLimit(platform, { uid, what: "questions", limit: MAX_QUESTIONS_PER_DAY });
  const [ocean, isPro, trip] = await Promise.all([
    openOcean(platform),
    hasPro(platform, uid),
    proposalId === null ? null : fetchRecord(platform.db, uid, "trips", proposalId),
  ]);
  return ANSWERERS[question.topic](question, {
    ...planning,
    now: platform.clock.now(),
    isPro,
    proposal: trip && retimeTrip(trip, planning.boat, planning.units),
    ocean,
    tidesFor: (port) => tidesFor(platform, conditions, port),
    marineReportAlong: (port, route) => marineReportAlong(platform, conditions, port, route),
    draftPlan: (request) => draftPlan(platform, conditions, uid, { ...planning, request }),
  });
}
