export { bandOf } from "./cells";
export * from "./fieldSubject";
export * from "./picture";
export * from "./scoreSubjects";
export type { Ramp, Range, Subject } from "./subject";
export { coarseView, rasterView, type RasterView } from "./view";
export * from "./viewGrid";
