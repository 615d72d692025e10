import { mailboxOf } from "@core/account/signIn";
import { ApiError } from "@core/api/errors";
import { FORMAT_VERSION } from "@core/records/formatVersion";
import { DAY_MS, HOUR_MS } from "@core/time";
import type { Platform } from "@functions/platform";
import { chargeQuota, claimSlot, type Quota } from "@functions/quota";
import type { DocumentReference, Firestore } from "firebase-admin/firestore";
import { DateTime } from "luxon";
import { type Applicant, applicantId, keyedHash } from "./codes";

interface MailLimit {
  /** What requests must share to count together. If empty, all requests count together. */
  per: ("mailbox" | "phone" | "network")[];
  limit: number;
  periodMs: number;
  /**
   * Exempts a phone that has signed in with the address before, since strangers could use the limit
   * up.
   */
  sparesKnownPhones?: true;
}

/** Limits on mail that is sent. Each wider one is higher, so that one stranger cannot reach it. */
const MAILBOX_LIMITS: MailLimit[] = [
  { per: ["mailbox", "phone"], limit: 5, periodMs: HOUR_MS },
  { per: ["mailbox", "phone"], limit: 10, periodMs: DAY_MS },
  { per: ["mailbox", "network"], limit: 15, periodMs: DAY_MS, sparesKnownPhones: true },
  { per: ["mailbox"], limit: 40, periodMs: DAY_MS, sparesKnownPhones: true },
];

/**
 * The limit on requests from one network, granted or not. It is high because a whole marina can
 * share one.
 */
const NETWORK_LIMIT: MailLimit = { per: ["network"], limit: 30, periodMs: HOUR_MS };

/** The limit on all sign-in mail, which caps the mail bill. */
const TOTAL_LIMIT: MailLimit = { per: [], limit: 20_000, periodMs: DAY_MS };

const knownPhoneDoc = (db: Firestore, secret: string, applicant: Applicant) =>
  db.collection("knownPhones").doc(applicantId(secret, applicant));

/** Records that a phone has proved an address. The record is erased with the account. */
export async function rememberPhone(
  { db }: Platform,
  secret: string,
  applicant: Applicant,
  userId: string,
): Promise<void> {
  await knownPhoneDoc(db, secret, applicant).set({ userId, formatVersion: FORMAT_VERSION });
}

/** Runs `send` if every limit allows one more sign-in mail, and refuses with "too-many" otherwise. */
export async function withinMailLimits(
  { db, clock }: Platform,
  secret: string,
  applicant: Applicant,
  send: () => Promise<void>,
): Promise<void> {
  const now = clock.now();
  const traits = { ...applicant, mailbox: mailboxOf(applicant.email) };

  async function take<Grant>(
    { per, limit, periodMs }: MailLimit,
    ask: (quota: Quota) => Promise<Grant>,
  ) {
    const period = Math.floor(now / periodMs);
    const endsAt = (period + 1) * periodMs;
    const group = keyedHash(secret, per.map((name) => `${name}=${traits[name]}`).join(" "));
    const key = `code-mail-${group}-${periodMs}-${period}`;
    const grant = await ask({ slots: db.collection("slots"), key, limit, endsAt });
    if (!grant) throw tooManyUntil(endsAt, now);
    return grant;
  }

  await take(NETWORK_LIMIT, chargeQuota);
  const isKnownPhone = (await knownPhoneDoc(db, secret, applicant).get()).exists;
  const claimed: DocumentReference[] = [];
  try {
    for (const limit of MAILBOX_LIMITS) {
      if (!(isKnownPhone && limit.sparesKnownPhones)) claimed.push(await take(limit, claimSlot));
    }
    await take(TOTAL_LIMIT, chargeQuota);
    await send();
  } catch (error) {
    await Promise.all(claimed.map((slot) => slot.delete()));
    throw error;
  }
}

function tooManyUntil(endsAt: number, now: number): ApiError {
  const when = DateTime.fromMillis(endsAt).toRelative({
    base: DateTime.fromMillis(now),
    locale: "en-US",
    unit: ["hours", "minutes"],
    rounding: "ceil",
  });
  return new ApiError("too-many", `Too many codes were asked for. Try again ${when}.`);
}
