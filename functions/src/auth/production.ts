import { requireSetting } from "@functions/settings";
import type { AuthServices } from "./services";
import { sendBySmtp } from "./smtp";

export const AUTH_SECRETS = ["SMTP_URL", "SIGN_IN_SECRET"];

export const realAuthServices: AuthServices = {
  sendMail: async (mail) =>
    sendBySmtp(
      { url: requireSetting("SMTP_URL"), requireTLS: true, from: requireSetting("MAIL_FROM") },
      mail,
    ),
  secret: () => requireSetting("SIGN_IN_SECRET"),
  apiUrl: () => requireSetting("BLUESEAM_API_URL"),
  appLinkPrefixes: () =>
    requireSetting("APP_SCHEMES")
      .split(",")
      .map((scheme) => `${scheme.trim()}://`),
};
