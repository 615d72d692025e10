// SEAM: not built yet.
import type { ConditionsServices } from "./services";
export const realConditionsServices: ConditionsServices = {};
