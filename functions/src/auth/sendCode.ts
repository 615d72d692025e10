import { CODE_LIFETIME_MINUTES, type EmailCode } from "@core/account/signIn";
import { openSignInLink } from "@core/api/account";
import { ApiError } from "@core/api/errors";
import type { Platform } from "@functions/platform";
import * as logger from "firebase-functions/logger";
import { type Applicant, randomCode, storeCode } from "./codes";
import { withinMailLimits } from "./mailLimits";
import type { AuthServices, Mail } from "./services";

const TERMS = `It works once, for ${CODE_LIFETIME_MINUTES} minutes, on the phone that asked for it. If you did not ask for it, ignore this email.`;

interface CodeMail extends EmailCode {
  apiUrl: string;
  appLink: string;
}

/**
 * Mails a sign-in code. It never looks at the accounts, so neither its reply nor its timing tells a
 * stranger whether one exists.
 */
export async function sendCode(
  platform: Platform,
  services: AuthServices,
  applicant: Applicant,
  appLink: string,
): Promise<void> {
  const secret = services.secret();
  const code = randomCode();
  const mail = composeCodeMail({ ...applicant, code, appLink, apiUrl: services.apiUrl() });
  await withinMailLimits(platform, secret, applicant, () =>
    services.sendMail(mail).catch((error) => {
      logger.error("A sign-in code was not sent", error);
      throw new ApiError(
        "unavailable",
        "The email could not be sent. Check the address and try again.",
      );
    }),
  );
  // Only now: a failed mail costs its mailbox nothing, so it must not leave a code to guess at.
  await storeCode(platform, secret, applicant, code);
}

function composeCodeMail({ email, code, apiUrl, appLink }: CodeMail): Mail {
  const query = new URLSearchParams({ appLink });
  const fragment = new URLSearchParams({ email, code });
  const link = `${apiUrl}${openSignInLink.path}?${query}#${fragment}`;
  return {
    to: email,
    subject: `${code} is your Blueseam code`,
    text: `Your Blueseam sign-in code is ${code}.\n\nOr open this link on your phone:\n${link}\n\n${TERMS}\n`,
    html: `<div style="font: 17px/1.4 system-ui, sans-serif; color: #0B1F35">
<p>Your Blueseam sign-in code is</p>
<p style="font-size: 34px; font-weight: bold; letter-spacing: 6px; margin: 0">${code}</p>
<p><a href="${link}" style="color: #0A60C8">Open Blueseam and fill it in</a></p>
<p style="color: #526274">${TERMS}</p>
</div>`,
  };
}
