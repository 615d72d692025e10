// SEAM: not built yet.
import type { OAuthService } from "@/services/oauth";
export const devOAuth = {} as OAuthService;
