export * from "./days";
export * from "./readWeek";
export * from "./wording";
