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
import { uniq } from "es-toolkit/array";

const NO_NOTES = tabulate(WRITTEN_DAY_FIELDS, () => undefined);

/**
 * Patches a day's record. It is first created empty, so that the patch merges with whatever another
 * phone has saved for that day.
 */
export async function saveDay(day: string, patch: RecordPatch<"days">, seen?: RecordPatch<"days">) {
  if (!readRecord("days", day)) await createRecord("days", { id: day });
  await updateRecord("days", day, patch, seen);
}

/** Deletes some of the logbook's entries. A day that has none left loses its kept water too. */
export async function deleteEntries(doomed: readonly LogEntry[], all: readonly LogEntry[]) {
  const idsOf = (kind: LogKind) =>
    doomed.flatMap((one) => (one.kind === kind ? one.record.id : []));
  const ids = new Set(doomed.map(({ record }) => record.id));
  const daysLeft = new Set(all.flatMap(({ record, day }) => (ids.has(record.id) ? [] : day)));
  const emptied = uniq(doomed.map(({ day }) => day)).filter((day) => !daysLeft.has(day));

  for (const kind of ["catches", "observations", "tracks"] as const) {
    await deleteRecords(kind, idsOf(kind));
  }
  for (const id of idsOf("trips")) await deleteTrip(id);
  await updateRecords(
    "days",
    idsOf("days").filter((day) => daysLeft.has(day)),
    NO_NOTES,
  );
  await deleteRecords(
    "days",
    emptied.filter((day) => readRecord("days", day)),
  );
}
