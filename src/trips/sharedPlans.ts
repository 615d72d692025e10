import { currentTime, getServices } from "@/services";
import { sharedPlansState } from "@/services/storedStates";
import { useStore } from "@/services/useStore";
import type { Trip } from "@core/records";
import { DAY_MS } from "@core/time";
import { pickBy } from "es-toolkit/object";

/** Shares a trip's float plan, and remembers when it has the boat due back. */
export async function shareFloatPlan({ id, runHome }: Trip, text: string): Promise<void> {
  if (!(await getServices().sharing.shareText(text))) return;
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
