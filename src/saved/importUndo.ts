import { accountState } from "@/services/accountState";
import { useStore } from "@/services/useStore";
import { deleteRecords, type ListedKind, readRecords } from "@/sync";
import { confirm } from "@/ui/Confirm";
import { counted } from "@core/format/units";
import { keysOf, tabulate } from "@core/util/collections";
import { ref } from "valtio";

/** The records that an import of marks, or of an old log, added. */
export type ImportedIds = Partial<Record<ListedKind, string[]>>;

const UNDO_TEXTS = {
  marks: {
    noun: "mark",
    message: "Its marks, and any changes to them, leave all your devices. Your catches are kept.",
  },
  log: {
    noun: "record",
    message:
      "Its catches and days leave all your devices, with any changes and photos that you have added to them.",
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
  const saved = stillSaved(ids);
  for (const kind of keysOf(saved)) await deleteRecords(kind, saved[kind] ?? []);
  if (importState.last && countIds(stillSaved(importState.last.ids)) === 0) forgetImport();
  return true;
}

/** The ids that have a record. Some may have been deleted, or not reached by a stopped import. */
function stillSaved(ids: ImportedIds): ImportedIds {
  return tabulate(keysOf(ids), (kind) => {
    const wanted = new Set(ids[kind]);
    return readRecords(kind).flatMap(({ id }) => (wanted.has(id) ? id : []));
  });
}

const countIds = (ids: ImportedIds) => Object.values(ids).flat().length;
