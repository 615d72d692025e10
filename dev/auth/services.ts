import { LOOPBACK } from "@dev/addresses";
import { PORTS, URLS } from "@dev/stack/place";
import type { AuthServices } from "@functions/auth/services";
import { sendBySmtp } from "@functions/auth/smtp";

const MAIL_SERVER = {
  url: `smtp://${LOOPBACK}:${PORTS.smtp}`,
  requireTLS: false,
  from: "Blueseam <sign-in@blueseam.test>",
};

export const devAuthServices: AuthServices = {
  sendMail: (mail) => sendBySmtp(MAIL_SERVER, mail),
  secret: () => "development",
  apiUrl: () => URLS.api,
  appLinkPrefixes: () => ["blueseam-dev://", `${URLS.app}/`, `http://localhost:${PORTS.app}/`],
};
