import { type Entitlement, entitlementSchema, tierAt } from "@core/account/entitlement";
import { type Platform, userDoc } from "@functions/platform";
import type { Firestore } from "firebase-admin/firestore";

export function entitlementDoc(db: Firestore, uid: string) {
  return userDoc(db, uid).collection("entitlements").doc("current");
}

export async function readEntitlement(db: Firestore, uid: string): Promise<Entitlement | null> {
  const stored = await entitlementDoc(db, uid).get();
  return stored.exists ? entitlementSchema.parse(stored.data()) : null;
}

/** Whether an account has Pro, paid or on trial. */
export async function hasPro({ db, clock }: Platform, uid: string | null): Promise<boolean> {
  return uid !== null && tierAt(await readEntitlement(db, uid), clock.now()) !== "free";
}
