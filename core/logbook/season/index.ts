export { LEAST_PATTERN_DAYS } from "./chance";
export type { Pattern } from "./patterns";
export * from "./season";
export * from "./suggestions";
export type { Totals, YearComparison } from "./totals";
