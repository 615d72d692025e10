import { ApiError } from "@core/api/errors";
import { FORMAT_VERSION } from "@core/formatVersion";
import { localDay, PACIFIC_ZONE } from "@core/time";
import {
  type CollectionReference,
  type DocumentReference,
  GrpcStatus,
  Timestamp,
} from "firebase-admin/firestore";
import { type Platform, userDoc } from "./platform";

export interface Quota {
  /** A collection named `slots`, whose documents a TTL policy removes. */
  slots: CollectionReference;
  /** What is counted and over which period, such as "reports" and the day's start. */
  key: string;
  limit: number;
  endsAt: number;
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
  const claimed = await slots.where("key", "==", key).select().get();
  const taken = new Set(claimed.docs.map(({ id }) => id));
  for (let number = 1; number <= limit; number++) {
    const slot = slots.doc(`${key}-${number}`);
    if (taken.has(slot.id)) continue;
    if (await createIfAbsent(slot, { key, deleteAt: Timestamp.fromMillis(endsAt) })) return slot;
  }
  return null;
}

/** Does work that an account may ask for so many times in a Pacific day. A failure uses none up. */
export async function withinDailyLimit<Result>(
  { db, clock }: Platform,
  { uid, what, limit }: { uid: string; what: string; limit: number },
  work: () => Promise<Result>,
): Promise<Result> {
  const day = localDay(clock.now(), PACIFIC_ZONE);
  const slots = userDoc(db, uid).collection("slots");
  const slot = await claimSlot({ slots, key: `${what}-${day.start}`, limit, endsAt: day.end });
  if (!slot) {
    const message = `You have used today's ${limit} ${what}. There are more after midnight, Pacific time.`;
    throw new ApiError("too-many", message);
  }
  return work().catch(async (error) => {
    await slot.delete();
    throw error;
  });
}

/** True for exactly one of any number of simultaneous callers. */
export async function createIfAbsent(doc: DocumentReference, fields: object): Promise<boolean> {
  try {
    await doc.create({ ...fields, formatVersion: FORMAT_VERSION });
    return true;
  } catch (error) {
    if ((error as { code?: number }).code === GrpcStatus.ALREADY_EXISTS) return false;
    throw error;
  }
}
