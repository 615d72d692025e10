import { deleteRecord, readRecords } from "@/sync";
import { confirm } from "@/ui/Confirm";
import { closeSheet } from "@/ui/Screen";
import type { Trip } from "@core/records";
import { completeTrip } from "./underWay";

export async function askToComplete({ id }: Trip): Promise<void> {
  const agreed = await confirm({
    title: "Is this trip over?",
    message: "Its route leaves the map, and the trip stays in your Logbook.",
    confirmLabel: "Complete trip",
  });
  if (agreed) await completeTrip(id);
}

export async function askToDelete({ id }: Trip): Promise<void> {
  const agreed = await confirm({
    title: "Delete this trip?",
    message: "Its route and reports go with it. Catches and tracks are kept.",
    confirmLabel: "Delete trip",
    destructive: true,
  });
  if (!agreed) return;
  await deleteTrip(id);
  closeSheet();
}

/** Deletes a trip and its reports. */
export async function deleteTrip(id: string): Promise<void> {
  const reports = readRecords("reports").filter(({ tripId }) => tripId === id);
  for (const report of reports) await deleteRecord("reports", report.id);
  await deleteRecord("trips", id);
}
