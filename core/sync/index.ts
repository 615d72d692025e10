export { createEditor } from "./editor";
export type { CreatableKind, EditableKind, Editor, NewRecord, RecordPatch } from "./editor";
export type { Stored, SyncMarks } from "./entry";
export { type Device, openRecordStorage } from "./recordStorage";
export { Replica } from "./replica";
export { requestSignatures, synchronize } from "./synchronize";
export { countChunks, loadTrackPoints } from "./trackPoints";
