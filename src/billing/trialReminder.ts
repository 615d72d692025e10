import { setReminders } from "@/services/reminders";
import type { Entitlement } from "@core/entitlement";
import { DAY_MS } from "@core/time";
import { describeNextStep } from "./wording";

const NOTICE_DAYS = 2;

export function remindOfTrialEnd(entitlement: Entitlement | null): void {
  const trials = entitlement?.tier === "trial" ? [entitlement] : [];
  void setReminders(
    "trial",
    trials.map((trial) => ({
      id: "end",
      title: `Your Pro trial ends in ${NOTICE_DAYS} days`,
      body: describeNextStep(trial),
      path: "/account",
      time: trial.expiresAt - NOTICE_DAYS * DAY_MS,
    })),
  );
}
