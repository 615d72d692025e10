export { type LogPlan, planLogImport, plannedLogIds, saveLogImport } from "./plan";
export type { SheetAnswers, SheetQuestion } from "./questions";
export { MAX_LOG_ROWS, type OldLog, openOldLog } from "./readOldLog";
