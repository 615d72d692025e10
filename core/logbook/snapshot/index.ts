export * from "./move";
export * from "./readings";
export * from "./take";
