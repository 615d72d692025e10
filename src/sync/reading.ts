import { useAccount } from "@/services/session";
import { useStore } from "@/services/useStore";
import { RECORD_KINDS, type RecordKind, type TrackPoint } from "@core/records";
import { countChunks, loadTrackPoints, type Stored } from "@core/sync";
import { sum } from "es-toolkit/math";
import { currentStore, requireStore, storeState } from "./openStore";
import { editState } from "./writing";

/** Chunks are read through their track. */
export type ListedKind = Exclude<RecordKind, "trackChunks">;

const NONE: readonly never[] = [];

function useFromStore<Part>(select: () => Part): Part {
  useAccount();
  return useStore(storeState, select);
}

/** In no particular order, and only as many as have been read so far: see `loadRecords`. */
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

/** Points whose file is damaged are left out, and asked of the server. */
export async function readTrackPoints(trackId: string): Promise<TrackPoint[]> {
  const { replica } = requireStore();
  const points = await loadTrackPoints(replica, trackId);
  if (countChunks(replica, trackId).damaged > 0) editState.count++;
  return points;
}

/** `intact` changes as a track's points arrive. Put it in the key of whatever reads them. */
export function useTrackChunkCounts(trackId: string) {
  const count = (state: "intact" | "damaged") => () => {
    const store = currentStore();
    return store ? countChunks(store.replica, trackId)[state] : 0;
  };
  return { intact: useFromStore(count("intact")), damaged: useFromStore(count("damaged")) };
}

function useCount(index: "unsynced" | "rejected" | "unreadable"): number {
  return useFromStore(() =>
    sum(RECORD_KINDS.map((kind) => currentStore()?.replica.tables[kind][index].size ?? 0)),
  );
}

export function useUnsyncedCount(): number {
  return useCount("unsynced");
}

/** What needs the user's attention. */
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
