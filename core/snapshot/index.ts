export * from "./gaps";
export * from "./take";
