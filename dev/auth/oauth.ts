import { deviceOAuth } from "@/services/device/oauth";
import type { OAuthService } from "@/services/oauth";
import { URLS } from "@dev/device/urls";
import { Platform } from "react-native";

const POLL_MS = 50;

function addressOf(popup: Window): string {
  try {
    return popup.location.href;
  } catch {
    // The browser hides it until the popup is back at the app's origin.
    return "";
  }
}

const showInPopup: OAuthService["showPage"] = (request, url) =>
  new Promise((resolve) => {
    const popup = window.open(url, "_blank", "width=420,height=420");
    const poll = setInterval(() => {
      const address = popup && !popup.closed ? addressOf(popup) : null;
      if (address !== null && !address.startsWith(request.redirectUri)) return;
      clearInterval(poll);
      popup?.close();
      resolve(address === null ? { type: "dismiss" } : request.parseReturnUrl(address));
    }, POLL_MS);
  });

export const devOAuth: OAuthService = {
  clientAt: (provider) => ({
    clientId: `blueseam-${provider}`,
    authorizationEndpoint: `${URLS.standIns}/oauth/${provider}`,
  }),
  showPage: Platform.OS === "web" ? showInPopup : deviceOAuth.showPage,
};
