// SEAM: not built yet.
import type { SharingService } from "@/services/sharing";
export const devSharing = {} as SharingService;
