export * from "./fits";
export * from "./point";
export * from "./score";
