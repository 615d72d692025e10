// SEAM: not built yet.
import type { Route } from "@functions/http/route";
import type { Platform } from "@functions/platform";
export function conditionsRoutes(_platform: Platform, _services: object): Route[] {
  return [];
}
