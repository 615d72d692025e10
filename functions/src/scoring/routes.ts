// SEAM: not built yet.
import type { Route } from "@functions/http/route";
import type { Platform } from "@functions/platform";
export function scoreRoutes(_platform: Platform): Route[] {
  return [];
}
