import { type Auth, FirebaseAuthError, type UserRecord } from "firebase-admin/auth";
import { setTimeout } from "node:timers/promises";

/**
 * The wait before revoking tokens. Firebase counts in whole seconds, and spares a token from the
 * same second.
 */
const REVOCATION_STEP_MS = 1000;

export function isAuthError(error: unknown, code: string): boolean {
  return error instanceof FirebaseAuthError && error.code === `auth/${code}`;
}

/** The uid of the one account with an address, for someone who has just proved it to be theirs. */
export async function accountOfProvenEmail(auth: Auth, email: string): Promise<string> {
  const user = await createOrFind(auth, email);
  if (!user.emailVerified) await reclaim(auth, user.uid, email);
  return user.uid;
}

async function createOrFind(auth: Auth, email: string): Promise<UserRecord> {
  try {
    return await auth.createUser({ email, emailVerified: true });
  } catch (error) {
    if (isAuthError(error, "email-already-exists")) return auth.getUserByEmail(email);
    throw error;
  }
}

/**
 * Removes every other way into an account whose address was never verified, so that only the
 * address's owner has it.
 */
async function reclaim(auth: Auth, uid: string, email: string): Promise<void> {
  // Disabled meanwhile, so that an open session cannot link a new way in.
  const { providerData } = await auth.updateUser(uid, { disabled: true });
  const providersToUnlink = providerData.map(({ providerId }) => providerId);
  await auth.updateUser(uid, { providersToUnlink, displayName: null, photoURL: null });
  await setTimeout(REVOCATION_STEP_MS);
  await auth.revokeRefreshTokens(uid);
  // Unlinking a password takes the address with it.
  await auth.updateUser(uid, { email, emailVerified: true, disabled: false });
}
