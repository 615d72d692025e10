import { type User, userSchema } from "@core/account/user";
import type { Boat } from "@core/records/boat";
import { type Platform, userDoc } from "@functions/platform";
import { isDeepStrictEqual } from "node:util";

/**
 * Writes the fields of the User document that no phone may set: the address, the name and the time
 * of creation. Returns the whole document, which its settings record must already have created.
 */
export async function saveIdentity({ db, auth, clock }: Platform, uid: string): Promise<User> {
  const doc = userDoc(db, uid);
  const { email = null, displayName = null } = await auth.getUser(uid);
  const stored = (await doc.get()).data();
  const identity = { email, displayName, createdAt: stored?.createdAt ?? clock.now() };
  const user = { ...stored, ...identity };
  if (!isDeepStrictEqual(user, stored)) await doc.update(identity);
  return userSchema.parse(user);
}

export async function readAccountBoat({ db }: Platform, uid: string): Promise<Boat | null> {
  return userSchema.shape.boat.parse((await userDoc(db, uid).get()).get("boat"));
}
