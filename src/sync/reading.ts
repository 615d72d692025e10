import { sessionState } from "@/services/storedStates";
import { RECORD_KINDS, type RecordKind, type TrackPoint } from "@core/records";
import { countChunks, lastServerCopy, loadTrackPoints, type Stored } from "@core/sync";
import { sum } from "es-toolkit/math";
import { useSyncExternalStore } from "react";
import { subscribe } from "valtio";
import { currentStore, requireStore, storeState } from "./openStore";
import { editState } from "./writing";

/** The kinds that screens read directly. Chunks are read through their track. */
export type ListedKind = Exclude<RecordKind, "trackChunks">;

const NONE: readonly never[] = [];
const CONTENT_KINDS = RECORD_KINDS.filter((kind) => kind !== "settings");

function watchStore(onChange: () => void): () => void {
  const stops = [subscribe(storeState, onChange), subscribe(sessionState, onChange)];
  return () => stops.forEach((stop) => stop());
}

/**
 * Reads the signed-in account's store in a component. The store changes in place, so a render must
 * read it only through this: the React Compiler would cache a direct call such as `readRecords`.
 */
function useFromStore<Part>(select: () => Part): Part {
  return useSyncExternalStore(watchStore, select);
}

/**
 * A kind's records that have loaded so far, in no particular order. Await `loadRecords` to have
 * them all.
 */
export function readRecords<Kind extends ListedKind>(kind: Kind): readonly Stored<Kind>[] {
  return currentStore()?.replica.tables[kind].list() ?? NONE;
}

export function readRecord<Kind extends ListedKind>(kind: Kind, id?: string): Stored<Kind> | null {
  return (id && currentStore()?.replica.tables[kind].records.get(id)) || null;
}

export function useRecords<Kind extends ListedKind>(kind: Kind): readonly Stored<Kind>[] {
  return useFromStore(() => readRecords(kind));
}

export function useRecord<Kind extends ListedKind>(kind: Kind, id?: string): Stored<Kind> | null {
  return useFromStore(() => readRecord(kind, id));
}

export function useLoadState(): "loading" | "loaded" | "failed" {
  return useFromStore(() => {
    const store = currentStore();
    if (!store || store.replica.isLoaded) return "loaded";
    return store.hasLoadFailed ? "failed" : "loading";
  });
}

/** Whether the account has yet to sync with this phone, which then lacks what its others saved. */
export function useAwaitsFirstSync(): boolean {
  return useFromStore(() => {
    const store = currentStore();
    // Every account has its settings on the server from its first sync on.
    const settings = store?.replica.tables.settings.entries.get(store.uid);
    return store !== null && !(settings && lastServerCopy(settings));
  });
}

/** A track's points. Those in a damaged file are left out, and fetched again from the server. */
export async function readTrackPoints(trackId: string): Promise<TrackPoint[]> {
  const { replica } = requireStore();
  const points = await loadTrackPoints(replica, trackId);
  if (countChunks(replica, trackId).damaged > 0) editState.count++;
  return points;
}

/**
 * How many of a track's chunks are intact and damaged. Put `intact` in the key of a query for its
 * points.
 */
export function useTrackChunkCounts(trackId: string) {
  const count = (state: "intact" | "damaged") => () => {
    const store = currentStore();
    return store ? countChunks(store.replica, trackId)[state] : 0;
  };
  return { intact: useFromStore(count("intact")), damaged: useFromStore(count("damaged")) };
}

function useCount(
  index: "unsynced" | "rejected" | "unreadable",
  kinds: readonly RecordKind[] = RECORD_KINDS,
): number {
  return useFromStore(() =>
    sum(kinds.map((kind) => currentStore()?.replica.tables[kind][index].size ?? 0)),
  );
}

/** How many records have changes that the server lacks. To the user, settings are not a record. */
export function useUnsyncedCount(): number {
  return useCount("unsynced", CONTENT_KINDS);
}

/** The sync problems that need the user's attention. */
export function useSyncTrouble() {
  return {
    failure: useFromStore(() => currentStore()?.syncFailure ?? null),
    rejectedCount: useCount("rejected"),
    firstRejection: useFromStore(firstRejection),
    unreadableCount: useCount("unreadable"),
  };
}

function firstRejection(): string | undefined {
  for (const { rejected, entries } of Object.values(currentStore()?.replica.tables ?? {})) {
    for (const id of rejected) return entries.get(id)?.rejection;
  }
}
