export { createEditor } from "./editor";
export type { CreatableKind, Draft, EditableKind, Editor, Patch } from "./editor";
export type { Stored, SyncMarks } from "./entry";
export { synchronize } from "./exchange";
export { Replica } from "./replica";
export { type Device, openShelf } from "./shelf";
export { countChunks, pointsOf } from "./trackPoints";
