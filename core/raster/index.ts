export * from "./picture";
export type { Ink } from "./plate";
export * from "./subjects";
export { rasterView, type RasterView } from "./view";
export * from "./viewGrid";
