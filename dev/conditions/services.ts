// SEAM: not built yet.
import type { ConditionsServices } from "@functions/conditions/services";
export const devConditionsServices: ConditionsServices = {};
