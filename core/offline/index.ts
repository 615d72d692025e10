export * from "./contents";
export * from "./harbors";
export * from "./progress";
export * from "./scoreTiles";
