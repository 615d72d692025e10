export * from "./bins";
export * from "./measure";
export * from "./rates";
export * from "./stints";
