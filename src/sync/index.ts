export type { NewRecord, RecordPatch, Stored } from "@core/sync";
export { loadRecords, onServerRestored } from "./openStore";
export * from "./reading";
export { syncNow } from "./syncing";
export {
  addTrackChunk,
  adoptRecord,
  attachmentPath,
  createRecord,
  createRecords,
  deleteRecord,
  deleteRecords,
  onRecordsRemoved,
  retryRejected,
  saveFailure,
  updateRecord,
  updateRecords,
  upsertRecord,
} from "./writing";
