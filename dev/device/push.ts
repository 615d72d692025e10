// SEAM: not built yet.
import type { PushService } from "@/services/push";
export const fakePush = {} as PushService;
