import { readSettings, saveSettings } from "@/preferences/settings";
import { useAccount } from "@/services/session";
import { useRecord } from "@/sync";
import { type FloatPlanDetails, NO_FLOAT_PLAN_DETAILS } from "@core/records/floatPlan";
import pLimit from "p-limit";

export const SIGN_IN_FOR_FLOAT_PLAN = "Sign in to keep your float plan’s details.";

const inTurn = pLimit(1);

/** The account's float plan details, which are blank until entered. */
export function useFloatPlanDetails(): FloatPlanDetails {
  return useRecord("settings", useAccount()?.uid)?.floatPlan ?? NO_FLOAT_PLAN_DETAILS;
}

/** Saves the details. It needs no signal, and rejects with words for the user. */
export function saveFloatPlanDetails(floatPlan: FloatPlanDetails): Promise<void> {
  return saveSettings({ floatPlan });
}

/** Puts a person aboard or ashore. Each tap waits for the last one's save, so that none is undone. */
export function togglePersonAboard(index: number): Promise<void> {
  return inTurn(() => {
    const details = readSettings()?.floatPlan ?? NO_FLOAT_PLAN_DETAILS;
    const people = details.people.map((person, at) =>
      at === index ? { ...person, isAboard: !person.isAboard } : person,
    );
    return saveFloatPlanDetails({ ...details, people });
  });
}
