export * from "./band";
export * from "./catalog";
export * from "./fields";
export * from "./reach";
