import { FORMAT_VERSION } from "@core/formatVersion";
import type { Firestore } from "firebase-admin/firestore";
import { randomUUID } from "node:crypto";
import { z } from "zod";

const buyers = (db: Firestore) => db.collection("buyers");

/** What sellers know an account by. Apple takes only a UUID, and no seller needs the uid. */
export function buyerIdOf(db: Firestore, userId: string): Promise<string> {
  return db.runTransaction(async (transaction) => {
    const known = await transaction.get(buyers(db).where("userId", "==", userId));
    if (!known.empty) return known.docs[0].id;
    const buyerId = randomUUID();
    transaction.create(buyers(db).doc(buyerId), { userId, formatVersion: FORMAT_VERSION });
    return buyerId;
  });
}

export async function uidOfBuyer(db: Firestore, buyerId: string | null): Promise<string | null> {
  // A store passes on whatever text the phone gave it.
  const { data: id } = z.uuid().toLowerCase().safeParse(buyerId);
  return id ? ((await buyers(db).doc(id).get()).get("userId") ?? null) : null;
}
