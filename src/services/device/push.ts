// SEAM: not built yet.
import type { PushService } from "@/services/push";
export const devicePush = {} as PushService;
