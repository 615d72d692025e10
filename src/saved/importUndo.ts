import { accountState } from "@/services/accountState";
import { useStore } from "@/services/useStore";
import { deleteRecords, type ListedKind, readRecord, updateRecord } from "@/sync";
import { confirm } from "@/ui/Confirm";
import { counted } from "@core/format/units";
import { withoutImport } from "@core/records/day";
import { keysOf, tabulate } from "@core/util/collections";
import { uniq } from "es-toolkit/array";
import { ref } from "valtio";

/** The records that an import of marks, or of an old log, added. */
export type ImportedIds = Partial<Record<ListedKind, string[]>>;

const UNDO_TEXTS = {
  marks: {
    noun: "mark",
    message: "Its marks, and any changes to them, leave all your phones. Your catches are kept.",
  },
  log: {
    noun: "record",
    message:
      "Its catches leave all your phones, with any changes and photos that you have added to them. So do its blank days, apart from what you wrote there yourself.",
  },
};
export type ImportSubject = keyof typeof UNDO_TEXTS;
const subjectOf = (ids: ImportedIds): ImportSubject => (ids.catches ? "log" : "marks");

interface LastImport {
  fileName: string;
  ids: ImportedIds;
}

const importState = accountState<{ last: LastImport | null }>(() => ({ last: null }));

/** Remembers an import, so that it can be undone after its sheet has closed. */
export function rememberImport(fileName: string, ids: ImportedIds): void {
  importState.last = ref({ fileName, ids });
}

export function forgetImport(): void {
  importState.last = null;
}

/** This account's latest import since the app started, if it was of this subject. */
export function useLastImport(subject: ImportSubject): LastImport | null {
  const last = useStore(importState, (state) => state.last);
  return last && subjectOf(last.ids) === subject ? last : null;
}

/** Asks, and then deletes the records that an import added. Resolves to whether the user agreed. */
export async function undoImport(ids: ImportedIds): Promise<boolean> {
  const count = countIds(stillSaved(ids));
  const { noun, message } = UNDO_TEXTS[subjectOf(ids)];
  const question = {
    title: "Undo this import?",
    message,
    confirmLabel: `Delete ${counted(count, noun)}`,
    destructive: true,
  };
  if (count > 0 && !(await confirm(question))) return false;
  const { days = [], ...saved } = stillSaved(ids);
  for (const kind of keysOf(saved)) await deleteRecords(kind, saved[kind] ?? []);
  for (const id of days) {
    const day = readRecord("days", id);
    if (day) await updateRecord("days", id, withoutImport(day));
  }
  if (importState.last && countIds(stillSaved(importState.last.ids)) === 0) forgetImport();
  return true;
}

/** The ids that have a record. Some may have been deleted, or not reached by a stopped import. */
function stillSaved(ids: ImportedIds): ImportedIds {
  const isSaved = (kind: ListedKind, id: string) =>
    kind === "days" ? readRecord(kind, id)?.importedNote !== undefined : !!readRecord(kind, id);
  return tabulate(keysOf(ids), (kind) => uniq(ids[kind] ?? []).filter((id) => isSaved(kind, id)));
}

const countIds = (ids: ImportedIds) => Object.values(ids).flat().length;
