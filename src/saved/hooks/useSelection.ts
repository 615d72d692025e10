import { useAccount } from "@/services/session";
import type { LogEntry } from "@core/logbook";
import type { SavedMark } from "@core/saved";
import { useCallback, useState } from "react";

export type Selection = ReturnType<typeof useSelection>;

/** Whether a mark can be checked. A track that is recording is deleted only from its own sheet. */
export function canSelect({ kind, record }: SavedMark | LogEntry): boolean {
  return kind !== "tracks" || record.endedAt !== undefined;
}

/** The marks that are checked in a list. Any that a search hides do not count as selected. */
export function useSelection(name: string, listed: readonly (SavedMark | LogEntry)[]) {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const list = `${useAccount()?.uid} ${name}`;
  const [previousList, setPreviousList] = useState(list);
  if (list !== previousList) {
    setPreviousList(list);
    setIds(null);
  }

  const toggle = useCallback((...toggled: string[]) => {
    setIds((before) => {
      const after = new Set(before);
      const change = toggled.every((id) => after.has(id)) ? "delete" : "add";
      for (const id of toggled) after[change](id);
      return after;
    });
  }, []);
  const selectable = ids ? listed.filter(canSelect).map(({ record }) => record.id) : [];
  const selected = selectable.filter((id) => ids?.has(id));
  return {
    /** Null unless the list is selecting. */
    ids,
    selected,
    hasAll: selected.length > 0 && selected.length === selectable.length,
    toggle,
    selectAll: () => setIds(new Set(selectable)),
    start: () => setIds(new Set()),
    stop: () => setIds(null),
  };
}
