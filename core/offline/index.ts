export * from "./contents";
export * from "./harbors";
export * from "./scoreTiles";
