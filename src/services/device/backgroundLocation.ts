// SEAM: not built yet.
import type { BackgroundLocationService } from "@/services/backgroundLocation";
export const deviceBackgroundLocation = {} as BackgroundLocationService;
