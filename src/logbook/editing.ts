import {
  createRecord,
  deleteRecords,
  readRecord,
  type RecordPatch,
  updateRecord,
  updateRecords,
} from "@/sync";
import { deleteTrip } from "@/trips/tripActions";
import type { LogEntry, LogKind } from "@core/logbook";
import { WRITTEN_DAY_FIELDS } from "@core/records/day";
import { tabulate } from "@core/util/collections";

const NO_NOTES = tabulate(WRITTEN_DAY_FIELDS, () => undefined);

/**
 * Patches a day's record. It is first created empty, so that the patch merges with whatever another
 * phone has saved for that day.
 */
export async function saveDay(day: string, patch: RecordPatch<"days">, seen?: RecordPatch<"days">) {
  if (!readRecord("days", day)) await createRecord("days", { id: day });
  await updateRecord("days", day, patch, seen);
}

/**
 * Deletes some of the logbook's entries. A day's record is only cleared, since deleting it would also
 * take what another phone has written there meanwhile.
 */
export async function deleteEntries(entries: readonly LogEntry[]) {
  const idsOf = (kind: LogKind) =>
    entries.flatMap((one) => (one.kind === kind ? one.record.id : []));
  for (const kind of ["catches", "observations", "tracks"] as const) {
    await deleteRecords(kind, idsOf(kind));
  }
  for (const id of idsOf("trips")) await deleteTrip(id);
  await updateRecords("days", idsOf("days"), NO_NOTES);
}
