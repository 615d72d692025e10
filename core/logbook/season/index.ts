export { LEAST_PATTERN_DAYS } from "./chance";
export type { Pattern } from "./patterns";
export * from "./season";
export { listDaysOut } from "./selection";
export * from "./suggestions";
export type { DayTotal, Totals, YearComparison } from "./totals";
