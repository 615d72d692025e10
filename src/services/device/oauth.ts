import type { OAuthService } from "@/services/oauth";
import { buildSetting } from "./settings";

const PROVIDERS = {
  apple: { page: "https://appleid.apple.com/auth/authorize", setting: "BLUESEAM_APPLE_CLIENT_ID" },
  google: {
    page: "https://accounts.google.com/o/oauth2/v2/auth",
    setting: "BLUESEAM_GOOGLE_CLIENT_ID",
  },
};

export const deviceOAuth: OAuthService = {
  clientAt(provider) {
    const { page, setting } = PROVIDERS[provider];
    return { clientId: buildSetting(setting), authorizationEndpoint: page };
  },
  showPage: (request, url) => request.promptAsync({}, { url }),
};
