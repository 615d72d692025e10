export { createEditor } from "./editor";
export type { CreatableKind, EditableKind, Editor, NewRecord, RecordPatch } from "./editor";
export { lastServerCopy, type Stored, type SyncMarks } from "./entry";
export { type Device, openRecordStorage } from "./recordStorage";
export { Replica } from "./replica";
export { requestSignatures, synchronize } from "./synchronize";
export { countChunks, loadTrackPoints } from "./trackPoints";
