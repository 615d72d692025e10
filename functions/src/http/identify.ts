import type { Endpoint } from "@core/api/endpoint";
import { ApiError } from "@core/api/errors";
import type { Request } from "express";
import { type Auth, FirebaseAuthError } from "firebase-admin/auth";

/**
 * The errors that mean a bad token. Any other failure is ours or Google's, and must not look like a
 * bad sign-in to the app.
 */
const BAD_TOKEN_CODES = [
  "auth/argument-error",
  "auth/id-token-expired",
  "auth/id-token-revoked",
  "auth/invalid-id-token",
  "auth/user-disabled",
  "auth/user-not-found",
];

/** The caller's uid, or null for a guest. */
export async function identify(
  auth: Auth,
  { access }: Endpoint,
  request: Request,
): Promise<string | null> {
  if (access === "service") return null;
  const token = request.get("authorization")?.replace(/^Bearer /, "");
  if (!token && access === "anyone") return null;
  if (!token) throw new ApiError("sign-in-required", "Sign in to continue.");
  try {
    // Without the revocation check, a deleted account's token could write for another hour.
    return (await auth.verifyIdToken(token, access === "account")).uid;
  } catch (error) {
    if (error instanceof FirebaseAuthError && BAD_TOKEN_CODES.includes(error.code)) {
      throw new ApiError("sign-in-required", "Your sign-in has ended. Sign in again.");
    }
    throw error;
  }
}
