import { currentTime, getServices } from "@/services";
import { sharedPlansState } from "@/services/storedStates";
import { useStore } from "@/services/useStore";
import { confirm } from "@/ui/Confirm";
import type { Trip } from "@core/records";
import { DAY_MS } from "@core/time";
import { pickBy } from "es-toolkit/object";

const WAS_IT_SENT = {
  title: "Did you send the new float plan?",
  message: "Until you do, whoever is ashore expects you at the old time.",
  confirmLabel: "I sent it",
  cancelLabel: "Not yet",
};

/** Shares a trip's float plan, and remembers when it has the boat due back. */
export async function shareFloatPlan({ id, runHome }: Trip, text: string): Promise<void> {
  const outcome = await getServices().sharing.shareText(text);
  if (outcome === "canceled") return;
  const isNewTime = (sharedPlansState.dueBack[id] ?? runHome.end) !== runHome.end;
  if (outcome === "unknown" && isNewTime && !(await confirm(WAS_IT_SENT))) return;
  const recent = pickBy(sharedPlansState.dueBack, (time = 0) => time > currentTime() - DAY_MS);
  sharedPlansState.dueBack = { ...recent, [id]: runHome.end };
}

/** When the float plan that this phone last shared has the boat due back, if it has shared one. */
export function readSharedDueBack({ id }: Trip): number | undefined {
  return sharedPlansState.dueBack[id];
}

export function useSharedDueBack(trip: Trip | null): number | undefined {
  return useStore(sharedPlansState, ({ dueBack }) => (trip ? dueBack[trip.id] : undefined));
}
