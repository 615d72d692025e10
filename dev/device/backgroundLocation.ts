// SEAM: not built yet.
import type { BackgroundLocationService } from "@/services/backgroundLocation";
export const simulatedBackgroundLocation = {} as BackgroundLocationService;
