export { marineReportAlong, marineReportFor } from "./marineReport";
export type { ConditionsServices } from "./services";
export { tidesFor } from "./tides";
