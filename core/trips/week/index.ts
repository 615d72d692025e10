export * from "./days";
export * from "./readWeek";
export * from "./watch";
export * from "./wording";
