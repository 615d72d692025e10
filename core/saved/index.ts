export * from "./forms";
export * from "./hemisphere";
export * from "./importPlan";
export * from "./importSaving";
export * from "./inView";
export * from "./listing";
export * from "./outline";
export { chartName } from "./names";
