import { CODE_DIGITS, CODE_LIFETIME_MINUTES } from "@core/account/signIn";
import { ApiError } from "@core/api/errors";
import { FORMAT_VERSION } from "@core/records/formatVersion";
import { instantSchema, MINUTE_MS } from "@core/time";
import type { Platform } from "@functions/platform";
import { claimSlot } from "@functions/quota";
import { type Firestore, Timestamp } from "firebase-admin/firestore";
import { createHmac, randomInt, randomUUID, timingSafeEqual } from "node:crypto";
import { z } from "zod";

const MAX_TRIES = 5;

const storedCodeSchema = z.object({ id: z.string(), hash: z.string(), expiresAt: instantSchema });

/**
 * An HMAC of the text. A plain hash of six digits or of an address could be reversed by trying them
 * all.
 */
export function keyedHash(secret: string, text: string): string {
  return createHmac("sha256", secret).update(text).digest("hex");
}

/** Someone who wants to sign in by email. Each phone has its own code and tries for an address. */
export interface Applicant {
  email: string;
  /** The phone's key or, from an app that sends none, its network address. */
  phone: string;
  network: string;
}

/** A document id for one phone and one address, which gives away neither. */
export function applicantId(secret: string, { email, phone }: Applicant): string {
  return keyedHash(secret, `${email} ${phone}`);
}

const codeDoc = (db: Firestore, secret: string, applicant: Applicant) =>
  db.collection("signInCodes").doc(applicantId(secret, applicant));

export function randomCode(): string {
  return String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, "0");
}

/** Stores a code, which replaces the earlier one of the same phone and address. */
export async function storeCode(
  { db, clock }: Platform,
  secret: string,
  applicant: Applicant,
  code: string,
): Promise<void> {
  const id = randomUUID();
  const expiresAt = clock.now() + CODE_LIFETIME_MINUTES * MINUTE_MS;
  await codeDoc(db, secret, applicant).set({
    id,
    hash: keyedHash(secret, id + code),
    expiresAt,
    deleteAt: Timestamp.fromMillis(expiresAt),
    formatVersion: FORMAT_VERSION,
  });
}

/** Checks a code and uses it up. Only one caller with the right code succeeds. */
export async function spendCode(
  { db, clock }: Platform,
  secret: string,
  applicant: Applicant,
  code: string,
): Promise<void> {
  const ended = new ApiError("invalid", "That code no longer works. Ask for a new one.", "code");
  const stored = await codeDoc(db, secret, applicant).get();
  if (!stored.exists) {
    const message = "That code has ended, or another phone asked for it. Ask for a new one.";
    throw new ApiError("invalid", message, "code");
  }
  const { id, hash, expiresAt } = storedCodeSchema.parse(stored.data());
  const claim = (what: string, limit: number) =>
    claimSlot({ slots: db.collection("slots"), key: `${what}-${id}`, limit, endsAt: expiresAt });

  // A try is counted before it is judged, so a burst gets no more guesses than a queue would.
  if (clock.now() >= expiresAt || !(await claim("code-try", MAX_TRIES))) throw ended;
  if (!timingSafeEqual(Buffer.from(hash), Buffer.from(keyedHash(secret, id + code)))) {
    throw new ApiError("invalid", "That code is not right. Check the newest email.", "code");
  }
  if (!(await claim("code-use", 1))) throw ended;
}
