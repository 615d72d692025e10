import { ApiError } from "@core/api/errors";
import { FORMAT_VERSION } from "@core/records/formatVersion";
import { formatDuration, localDay, MINUTE_MS, PACIFIC_ZONE, type Span } from "@core/time";
import {
  type CollectionReference,
  type DocumentReference,
  FieldValue,
  GrpcStatus,
  Timestamp,
} from "firebase-admin/firestore";
import { type Platform, userDoc } from "./platform";

/** A limit on something over one period, shared by every instance through Firestore. */
export interface Quota {
  /** A collection named `slots`, whose documents a TTL policy removes. */
  slots: CollectionReference;
  /** What is counted and over which period, such as "reports" and the day's start. */
  key: string;
  limit: number;
  endsAt: number;
}

/** How much of something one account may use in a Pacific day. */
interface DailyLimit {
  uid: string;
  /** A plural noun, such as "reports". It names the count, and the user reads it in the refusal. */
  what: string;
  limit: number;
}

/** The day over which daily limits count. It is one for everyone, so a change of port resets nothing. */
export function limitDay(now: number): Span {
  return localDay(now, PACIFIC_ZONE);
}

/** When the daily limits start over, in words that hold in any time zone. */
export function phraseReset(now: number): string {
  const wait = formatDuration(Math.max(MINUTE_MS, limitDay(now).end - now));
  return `in ${wait}, at midnight Pacific time`;
}

/**
 * Counts `amount` against an account's daily limit, or refuses with "too-many". Call it before the
 * work: nothing is given back, so failed attempts count too. This is the ceiling on spending.
 */
export async function chargeDailyLimit(
  platform: Platform,
  daily: DailyLimit,
  amount = 1,
): Promise<void> {
  if (!(await chargeQuota(todaysQuota(platform, daily), amount)))
    throw limitReached(platform, daily);
}

/** Does work that an account is promised so many times a day, so a failure uses none of them up. */
export async function withinDailyLimit<Result>(
  platform: Platform,
  daily: DailyLimit,
  work: () => Promise<Result>,
): Promise<Result> {
  const slot = await claimSlot(todaysQuota(platform, daily));
  if (!slot) throw limitReached(platform, daily);
  return work().catch(async (error) => {
    await slot.delete();
    throw error;
  });
}

function todaysQuota({ db, clock }: Platform, { uid, what, limit }: DailyLimit): Quota {
  const day = limitDay(clock.now());
  const slots = userDoc(db, uid).collection("slots");
  return { slots, key: `${what}-${day.start}`, limit, endsAt: day.end };
}

function limitReached({ clock }: Platform, { what, limit }: DailyLimit): ApiError {
  const used = `${limit.toLocaleString("en-US")} ${what}`;
  const message = `You have used today's ${used}. There are more ${phraseReset(clock.now())}.`;
  return new ApiError("too-many", message);
}

/**
 * Adds `amount` to a quota's counter, and says whether it fit. That takes two reads and a write
 * whatever the limit, and one read once it is reached. It never grants more than the limit, but a
 * burst that crosses the limit may be granted less.
 */
export async function chargeQuota(
  { slots, key, limit, endsAt }: Quota,
  amount = 1,
): Promise<boolean> {
  const counter = slots.doc(key);
  const readUsed = async (): Promise<number> => (await counter.get()).get("used") ?? 0;
  if ((await readUsed()) + amount > limit) return false;
  await counter.set(
    {
      used: FieldValue.increment(amount),
      deleteAt: Timestamp.fromMillis(endsAt),
      formatVersion: FORMAT_VERSION,
    },
    { merge: true },
  );
  return (await readUsed()) <= limit;
}

/**
 * Takes one of a fixed number of slots, or returns null when all are taken; delete the document to
 * give it back. Creating numbered documents stays exact under a burst that would time out a
 * transaction on one counter.
 */
export async function claimSlot({
  slots,
  key,
  limit,
  endsAt,
}: Quota): Promise<DocumentReference | null> {
  // Counting costs one read for each thousand slots.
  const { count: taken } = (await slots.where("key", "==", key).count().get()).data();
  if (taken >= limit) return null;
  for (let tried = 0; tried < limit; tried++) {
    // Wraps around to the slots that were given back.
    const slot = slots.doc(`${key}-${((taken + tried) % limit) + 1}`);
    if (await createIfAbsent(slot, { key, deleteAt: Timestamp.fromMillis(endsAt) })) return slot;
  }
  return null;
}

/**
 * Creates a document unless it exists. True for exactly one of any number of simultaneous callers.
 */
export async function createIfAbsent(doc: DocumentReference, fields: object): Promise<boolean> {
  try {
    await doc.create({ ...fields, formatVersion: FORMAT_VERSION });
    return true;
  } catch (error) {
    if ((error as { code?: number }).code === GrpcStatus.ALREADY_EXISTS) return false;
    throw error;
  }
}
