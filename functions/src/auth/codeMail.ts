import { CODE_LIFETIME_MINUTES, type EmailCode } from "@core/account/signIn";
import { openSignInLink } from "@core/api/account";
import type { Mail } from "./services";

const TERMS = `It works once, for ${CODE_LIFETIME_MINUTES} minutes, on the phone that asked for it. If you did not ask for it, ignore this email.`;

interface CodeMail extends EmailCode {
  apiUrl: string;
  appLink: string;
}

export function composeCodeMail({ email, code, apiUrl, appLink }: CodeMail): Mail {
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
