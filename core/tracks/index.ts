export * from "./drawing";
export * from "./fishing";
export type { Journal } from "./journal";
export * from "./points";
export * from "./recorder";
