export * from "./drawing";
export * from "./homecoming";
export type { Journal } from "./journal";
export * from "./points";
export * from "./recorder";
