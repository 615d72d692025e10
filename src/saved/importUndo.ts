import { accountState } from "@/services/accountState";
import { useStore } from "@/services/useStore";
import { deleteRecords, readRecords } from "@/sync";
import { confirm } from "@/ui/Confirm";
import { counted } from "@core/format/units";
import type { MarkIds } from "@core/saved";
import { keysOf, tabulate } from "@core/util/collections";
import { ref } from "valtio";

interface LastImport {
  fileName: string;
  ids: MarkIds;
}

const importState = accountState<{ last: LastImport | null }>(() => ({ last: null }));

/** Remembers an import, so that it can be undone after its sheet has closed. */
export function rememberImport(fileName: string, ids: MarkIds): void {
  importState.last = ref({ fileName, ids });
}

export function forgetImport(): void {
  importState.last = null;
}

/** This account's latest import since the app started. */
export function useLastImport(): LastImport | null {
  return useStore(importState, ({ last }) => last);
}

/** Asks, and then deletes the marks that an import added. Resolves to whether the user agreed. */
export async function undoImport(ids: MarkIds): Promise<boolean> {
  const count = countIds(stillSaved(ids));
  const question = {
    title: "Undo this import?",
    message: "Its marks, and any changes to them, leave all your devices. Your catches are kept.",
    confirmLabel: `Delete ${counted(count, "mark")}`,
    destructive: true,
  };
  if (count > 0 && !(await confirm(question))) return false;
  const saved = stillSaved(ids);
  for (const kind of keysOf(saved)) await deleteRecords(kind, saved[kind]);
  if (importState.last && countIds(stillSaved(importState.last.ids)) === 0) forgetImport();
  return true;
}

/** The ids that have a record. Some may have been deleted, or not reached by a stopped import. */
function stillSaved(ids: MarkIds): MarkIds {
  return tabulate(keysOf(ids), (kind) => {
    const wanted = new Set(ids[kind]);
    return readRecords(kind).flatMap(({ id }) => (wanted.has(id) ? id : []));
  });
}

const countIds = (ids: MarkIds) => Object.values(ids).flat().length;
