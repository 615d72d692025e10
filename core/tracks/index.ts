export * from "./drawing";
export type { Journal } from "./journal";
export * from "./points";
export * from "./recorder";
