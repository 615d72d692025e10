import { createLog } from "@/services/log";
import { ApiError } from "@core/api/errors";
import type { RecordOf, ServerMadeKind, TrackPoint } from "@core/records";
import type {
  CreatableKind,
  EditableKind,
  Editor,
  NewRecord,
  RecordPatch,
  Stored,
} from "@core/sync";
import { proxy } from "valtio";
import { currentStore, requireStore } from "./openStore";
import type { ListedKind } from "./reading";

const log = createLog("sync/writing");

/** A counter that rises with each edit on this phone, which starts a sync. */
export const editState = proxy({ count: 0 });

/** Runs an edit on the signed-in account's records. It rejects with a message for the user. */
async function edit<Result>(change: (editor: Editor) => Promise<Result>): Promise<Result> {
  try {
    return await change(requireStore().editor);
  } catch (error) {
    throw saveFailure(error);
  } finally {
    editState.count++;
  }
}

type RemovalListener = (before: { [Kind in ListedKind]?: Stored<Kind>[] }) => void;
const removalListeners = new Set<RemovalListener>();

/** Calls `listener` with records as they were before this phone deleted them or changed their time. */
export function onRecordsRemoved(listener: RemovalListener): () => void {
  removalListeners.add(listener);
  return () => void removalListeners.delete(listener);
}

/** Runs an edit that takes records from their day. One that fails may have taken some. */
function remove(
  kind: ListedKind,
  ids: readonly string[],
  change: (editor: Editor) => Promise<void>,
) {
  const records = currentStore()?.replica.tables[kind].records;
  const before = { [kind]: ids.flatMap((id) => records?.get(id) ?? []) };
  return edit(change).finally(() => removalListeners.forEach((listener) => listener(before)));
}

/** A failed save's error, with a message for the user. */
export function saveFailure(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  log.error("A save failed", error);
  return new ApiError("unavailable", "Not saved. Free some space on this phone and try again.");
}

export async function createRecord<Kind extends CreatableKind>(kind: Kind, draft: NewRecord<Kind>) {
  const [record] = await createRecords(kind, [draft]);
  return record;
}

/** Creates any number of records. Other saves get their turn between its batches. */
export function createRecords<Kind extends CreatableKind>(
  kind: Kind,
  drafts: readonly NewRecord<Kind>[],
  onProgress?: (saved: number) => void,
): Promise<RecordOf<Kind>[]> {
  return edit((editor) => editor.create(kind, drafts, onProgress));
}

/**
 * Patches a record. A form passes `seen`, the record as it opened, so that text and photos that
 * arrived since then stay.
 */
export function updateRecord<Kind extends EditableKind>(
  kind: Kind,
  id: string,
  patch: RecordPatch<Kind>,
  seen?: RecordPatch<Kind>,
) {
  const change = (editor: Editor) => editor.update(kind, id, patch, seen);
  return "time" in patch ? remove(kind, [id], change) : edit(change);
}

/** Gives any number of records the same patch. Other saves get their turn between its batches. */
export function updateRecords<Kind extends EditableKind>(
  kind: Kind,
  ids: readonly string[],
  patch: RecordPatch<Kind>,
) {
  return edit((editor) => editor.updateMany(kind, ids, patch));
}

/** Applies a patch to the record with the draft's id, which is first created from the draft if need be. */
export function upsertRecord<Kind extends CreatableKind>(
  kind: Kind,
  draft: NewRecord<Kind> & { id: string },
  patch: RecordPatch<Kind>,
) {
  return edit((editor) => editor.upsert(kind, draft, patch));
}

/** Deletes a record, and a track's chunks with it. Its photos go once the server has the deletion. */
export function deleteRecord(kind: ListedKind, id: string) {
  return remove(kind, [id], (editor) => editor.delete(kind, id));
}

/** Deletes any number of records. Other saves get their turn between its batches. */
export function deleteRecords(kind: ListedKind, ids: readonly string[]) {
  return remove(kind, ids, (editor) => editor.deleteMany(kind, ids));
}

/** Keeps a record that a function wrote and sent in its reply, without waiting for the next sync. */
export function adoptRecord<Kind extends ServerMadeKind>(kind: Kind, record: RecordOf<Kind>) {
  return edit(async (editor) => {
    if (record.userId === requireStore().uid) await editor.adopt(kind, record);
  });
}

export function addTrackChunk(trackId: string, index: number, points: readonly TrackPoint[]) {
  return edit((editor) => editor.addTrackChunk(trackId, index, points));
}

/** Where a record's file lies, so that it is removed with the record. */
export function attachmentPath(recordId: string, name: string): string {
  return `${requireStore().replica.recordStorage.folderOf(recordId)}/${name}`;
}

export function retryRejected() {
  return edit((editor) => editor.retryRejected());
}
