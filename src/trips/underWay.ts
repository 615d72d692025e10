import { currentTime } from "@/services";
import { useNow } from "@/services/useNow";
import { readRecords, updateRecord, useRecords } from "@/sync";
import { tripUnderWayAt } from "@core/planner";
import type { Trip } from "@core/records";

export function tripUnderWay(): Trip | null {
  return tripUnderWayAt(readRecords("trips"), currentTime());
}

export function useTripUnderWay(): Trip | null {
  return tripUnderWayAt(useRecords("trips"), useNow());
}

/** Works with no signal: the change waits in the sync queue. */
export async function completeTrip(id: string): Promise<void> {
  await updateRecord("trips", id, { status: "completed" });
}
