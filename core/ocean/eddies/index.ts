export * from "./find";
export * from "./survey";
export * from "./wording";
