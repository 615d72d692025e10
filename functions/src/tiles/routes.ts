// SEAM: not built yet.
import { getManifest } from "@core/api/tiles";
import { route, type Route } from "@functions/http/route";
import type { Platform } from "@functions/platform";
export function tileRoutes(_platform: Platform): Route[] {
  return [route(getManifest, async () => ({ frames: [] }))];
}
