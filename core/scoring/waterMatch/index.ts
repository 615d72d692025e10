export * from "./reference";
export * from "./similarity";
