import type { Platform } from "@functions/platform";
import { chargeQuota, limitDay } from "@functions/quota";
import * as logger from "firebase-functions/logger";
import type { Model } from "./ask";
import { ModelError } from "./ask";

const MAX_MODEL_CALLS_PER_DAY = 50_000;

/**
 * Wraps a model in one daily limit for all accounts together. Accounts cost nothing to make, so
 * their own limits do not cap the provider's bill.
 */
export function withDailyCeiling(
  { db, clock }: Platform,
  openModel: Model,
  limit = MAX_MODEL_CALLS_PER_DAY,
): Model {
  return async () => {
    const day = limitDay(clock.now());
    const key = `model-calls-${day.start}`;
    if (await chargeQuota({ slots: db.collection("slots"), key, limit, endsAt: day.end }))
      return openModel();
    logger.error("The model's daily ceiling is reached", { limit });
    throw new ModelError("busy");
  };
}
