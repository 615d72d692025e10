export * from "./contents";
export * from "./progress";
export * from "./scoreTiles";
