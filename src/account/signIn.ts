import { getServices } from "@/services";
import { callApi } from "@/services/api";
import { OfflineError } from "@/services/connection";
import type { OAuthProviderName } from "@/services/oauth";
import { phoneKeyState } from "@/services/storedStates";
import { APP_PATHS, type EmailCode } from "@core/account/signIn";
import { redeemSignInCode, sendSignInCode } from "@core/api/account";
import { ApiError } from "@core/api/errors";
import { randomUUID } from "expo-crypto";
import { createURL } from "expo-linking";
import { FirebaseError } from "firebase/app";
import { AuthErrorCodes, signInWithCredential, signInWithCustomToken } from "firebase/auth";
import { askProvider } from "./providers";

const REFUSALS: Record<string, string | undefined> = {
  [AuthErrorCodes.NEED_CONFIRMATION]: "This address already has an account. Sign in by email.",
  [AuthErrorCodes.USER_DISABLED]: "This account has been suspended.",
  [AuthErrorCodes.TOO_MANY_ATTEMPTS_TRY_LATER]: "Too many tries. Wait a few minutes.",
};

/**
 * The secret that ties a code to this phone. It is stored, since the app may close before the mail
 * arrives.
 */
function phoneKey(): string {
  return (phoneKeyState.key ??= randomUUID());
}

export async function requestCode(email: string): Promise<void> {
  await callApi(sendSignInCode, {
    email,
    appLink: createURL(APP_PATHS.signIn),
    phoneKey: phoneKey(),
  });
}

export async function signInWithCode(emailCode: EmailCode): Promise<void> {
  const { customToken } = await callApi(redeemSignInCode, { ...emailCode, phoneKey: phoneKey() });
  await signInWithCustomToken(getServices().auth, customToken).catch(rethrowForUser);
}

/** Signs in with Apple or Google. It also resolves if the user backs out of the provider's page. */
export async function signInWithProvider(provider: OAuthProviderName): Promise<void> {
  const credential = await askProvider(provider);
  if (credential) await signInWithCredential(getServices().auth, credential).catch(rethrowForUser);
}

function rethrowForUser(error: unknown): never {
  if (!(error instanceof FirebaseError)) throw error;
  if (error.code === AuthErrorCodes.NETWORK_REQUEST_FAILED) throw new OfflineError(error);
  const words = REFUSALS[error.code];
  throw words ? new ApiError("forbidden", words) : error;
}
