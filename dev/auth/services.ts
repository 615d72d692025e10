import { relayProviderReply } from "@core/api/account";
import { LOOPBACK } from "@dev/addresses";
import { PORTS, URLS } from "@dev/stack/place";
import { sharedValue } from "@dev/stack/sharedValue";
import { appleSignIn } from "@functions/auth/appleSignIn";
import type { AuthServices } from "@functions/auth/services";
import { sendBySmtp } from "@functions/auth/smtp";

const MAIL_SERVER = {
  url: `smtp://${LOOPBACK}:${PORTS.smtp}`,
  requireTLS: false,
  from: "Blueseam <sign-in@blueseam.test>",
};

export const DEV_APPLE = {
  url: `${URLS.standIns}/apple`,
  clientId: "blueseam-apple",
  redirectUri: URLS.api + relayProviderReply.path,
  teamId: "DEVTEAM000",
  keyId: "DEVKEY0000",
};

/** The stand-in for Apple makes a new key at each start, and leaves it here for the functions. */
export const applePrivateKey = sharedValue("apple-private-key", "");

export const devAuthServices: AuthServices = {
  sendMail: (mail) => sendBySmtp(MAIL_SERVER, mail),
  appleSignIn: async () => appleSignIn({ ...DEV_APPLE, privateKey: applePrivateKey.get() }),
  secret: () => "development",
  apiUrl: () => URLS.api,
  appLinkPrefixes: () => ["blueseam-dev://", `${URLS.app}/`, `http://localhost:${PORTS.app}/`],
};
