import { relayProviderReply } from "@core/api/account";
import { requireSetting } from "@functions/settings";
import type { AuthServices } from "./services";
import { sendBySmtp } from "./smtp";

export const APPLE_SIGN_IN_SECRET = "APPLE_SIGN_IN_PRIVATE_KEY";
export const AUTH_SECRETS = ["SMTP_URL", "SIGN_IN_SECRET", APPLE_SIGN_IN_SECRET];

export const realAuthServices: AuthServices = {
  sendMail: async (mail) =>
    sendBySmtp(
      { url: requireSetting("SMTP_URL"), requireTLS: true, from: requireSetting("MAIL_FROM") },
      mail,
    ),
  async appleSignIn() {
    const { APPLE_ID_URL, appleSignIn } = await import("./appleSignIn");
    return appleSignIn({
      url: APPLE_ID_URL,
      clientId: requireSetting("APPLE_SIGN_IN_CLIENT_ID"),
      redirectUri: requireSetting("BLUESEAM_API_URL") + relayProviderReply.path,
      teamId: requireSetting("APPLE_TEAM_ID"),
      keyId: requireSetting("APPLE_SIGN_IN_KEY_ID"),
      privateKey: requireSetting("APPLE_SIGN_IN_PRIVATE_KEY"),
    });
  },
  secret: () => requireSetting("SIGN_IN_SECRET"),
  apiUrl: () => requireSetting("BLUESEAM_API_URL"),
  appLinkPrefixes: () =>
    requireSetting("APP_SCHEMES")
      .split(",")
      .map((scheme) => `${scheme.trim()}://`),
};
