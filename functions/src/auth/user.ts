import { fillSettings, pickSettings, type User, userSchema } from "@core/account/user";
import type { syncUser } from "@core/api/account";
import type { Boat } from "@core/records/boat";
import { FORMAT_VERSION } from "@core/records/formatVersion";
import { type Platform, userDoc } from "@functions/platform";
import { isDeepStrictEqual } from "node:util";
import type { z } from "zod";

/** Creates the User document on an account's first call, and merges a phone's changes into it. */
export async function mergeUser(
  { db, auth, clock }: Platform,
  uid: string,
  { settings, changed, boat, disclaimerAcceptedAt }: z.output<typeof syncUser.request>,
): Promise<User> {
  const { email = null, displayName = null } = await auth.getUser(uid);
  const doc = userDoc(db, uid);
  return db.runTransaction(async (transaction) => {
    const stored = userSchema.partial().parse((await transaction.get(doc)).data() ?? {});
    const user = userSchema.parse({
      id: uid,
      createdAt: clock.now(),
      ...stored,
      ...fillSettings(stored, settings),
      email,
      displayName,
      boat: boat ?? stored.boat,
      disclaimerAcceptedAt: stored.disclaimerAcceptedAt ?? disclaimerAcceptedAt,
      ...pickSettings(settings, changed),
    });
    if (!isDeepStrictEqual(user, stored)) {
      transaction.set(doc, { ...user, formatVersion: FORMAT_VERSION }, { merge: true });
    }
    return user;
  });
}

export async function readBoat({ db }: Platform, uid: string): Promise<Boat | null> {
  return userSchema.shape.boat.parse((await userDoc(db, uid).get()).get("boat"));
}
