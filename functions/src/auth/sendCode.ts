import { ApiError } from "@core/api/errors";
import { DAY_MS, HOUR_MS } from "@core/time";
import type { Platform } from "@functions/platform";
import { claimSlot } from "@functions/quota";
import type { DocumentReference } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";
import { DateTime } from "luxon";
import { composeCodeMail } from "./codeMail";
import { keyedHash, randomCode, storeCode } from "./codes";
import type { AuthServices } from "./services";

// A caller gets more than an address, because a whole marina can share one network.
const SEND_LIMITS = [
  { per: "caller", limit: 30, periodMs: HOUR_MS },
  { per: "email", limit: 10, periodMs: DAY_MS },
  { per: "email", limit: 5, periodMs: HOUR_MS },
] as const;

interface CodeRequest {
  email: string;
  /** The network address that asks. */
  caller: string;
  appLink: string;
}

/** Never looks at the accounts, so neither its reply nor its timing tells whether one exists. */
export async function sendCode(
  platform: Platform,
  services: AuthServices,
  request: CodeRequest,
): Promise<void> {
  const secret = services.secret();
  const apiUrl = services.apiUrl();
  const code = randomCode();
  const claimed: DocumentReference[] = [];
  try {
    for (const rule of SEND_LIMITS) {
      claimed.push(await claimSend(platform, keyedHash(secret, request[rule.per]), rule));
    }
    await services.sendMail(composeCodeMail({ ...request, code, apiUrl }));
  } catch (error) {
    await Promise.all(claimed.map((slot) => slot.delete()));
    if (error instanceof ApiError) throw error;
    logger.error("A sign-in code was not sent", error);
    throw new ApiError(
      "unavailable",
      "The email could not be sent. Check the address and try again.",
    );
  }
  // Only now: a failed mail costs no slot, so it must not leave a code to guess at either.
  await storeCode(platform, secret, { email: request.email, code });
}

async function claimSend(
  { db, clock }: Platform,
  who: string,
  { limit, periodMs }: (typeof SEND_LIMITS)[number],
): Promise<DocumentReference> {
  const now = clock.now();
  const period = Math.floor(now / periodMs);
  const endsAt = (period + 1) * periodMs;
  const key = `code-mail-${who}-${periodMs}-${period}`;
  const slot = await claimSlot({ slots: db.collection("slots"), key, limit, endsAt });
  if (slot) return slot;
  const when = DateTime.fromMillis(endsAt).toRelative({
    base: DateTime.fromMillis(now),
    locale: "en-US",
    unit: ["hours", "minutes"],
    rounding: "ceil",
  });
  throw new ApiError("too-many", `Too many codes were asked for. Try again ${when}.`);
}
