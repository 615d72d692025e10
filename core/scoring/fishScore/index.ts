export * from "./fits";
export * from "./outlook";
export * from "./point";
export * from "./score";
export * from "./wording";
