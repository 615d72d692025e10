// SEAM: not built yet.
import type { Platform } from "@functions/platform";
export function scheduleFeeds(_platform: Platform) {
  return {};
}
