import { ApiError } from "@core/api/errors";
import type { Platform } from "@functions/platform";
import * as logger from "firebase-functions/logger";
import { composeCodeMail } from "./codeMail";
import { type Applicant, randomCode, storeCode } from "./codes";
import { withinMailLimits } from "./mailLimits";
import type { AuthServices } from "./services";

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
