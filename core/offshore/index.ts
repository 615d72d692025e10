export * from "./contents";
export * from "./progress";
