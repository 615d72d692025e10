export { bandOf } from "./cells";
export * from "./fieldRenderer";
export type { LayerRenderer, Ramp, ValueRange } from "./layerRenderer";
export * from "./renderImage";
export * from "./scoreRenderers";
export { coarseView, rasterView, type RasterView } from "./view";
export * from "./viewGrid";
