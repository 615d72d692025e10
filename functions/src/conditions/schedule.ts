// SEAM: not built yet.
import type { Platform } from "@functions/platform";
import type { ConditionsServices } from "./services";
export function scheduleTides(_platform: Platform, _services: ConditionsServices) {
  return {};
}
