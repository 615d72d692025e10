import { z } from "zod";

export const CODE_DIGITS = 6;
export const CODE_LIFETIME_MINUTES = 10;

/** Where in the app the server's links may lead. */
export const APP_PATHS = { signIn: "sign-in", providerReply: "provider-reply" };

const EMAIL_HINT = "Enter an address like name@example.com.";

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, EMAIL_HINT)
  .pipe(z.email(EMAIL_HINT));

/** The inbox that an address leads to: a "+tag" makes no new one, and neither do dots at Gmail. */
export function mailboxOf(email: string): string {
  const [tagged, domain] = email.split("@");
  const [name] = tagged.split("+");
  const isGmail = domain === "gmail.com" || domain === "googlemail.com";
  return isGmail ? `${name.replace(/\./g, "")}@gmail.com` : `${name}@${domain}`;
}

export const codeSchema = z
  .string()
  .overwrite((typed) => typed.replace(/[\s-]/g, ""))
  .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), `Enter the ${CODE_DIGITS} digits from the email.`);

export interface EmailCode {
  email: string;
  code: string;
}

/**
 * Builds OAuth's `state` from a secret and the link back to the app, since a provider returns
 * nothing else of ours.
 */
export function packState(secret: string, appLink: string): string {
  return `${secret}.${appLink}`;
}

export function appLinkInState(state: string): string {
  return state.slice(state.indexOf(".") + 1);
}
