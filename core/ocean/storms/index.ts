export * from "./outlook";
export * from "./strikes";
export * from "./watches";
