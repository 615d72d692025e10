export type { Draft, Patch, Stored } from "@core/sync";
export { loadRecords } from "./openStore";
export * from "./reading";
export { syncNow } from "./syncing";
export {
  addTrackChunk,
  adoptRecord,
  attachmentPath,
  createRecord,
  createRecords,
  deleteRecord,
  retryRejected,
  saveFailure,
  updateRecord,
} from "./writing";
