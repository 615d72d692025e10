import { APP_PATHS } from "@core/signIn";

/** Android also hands Apple's or Google's reply to the router, though it is meant for the sign-in under way. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.includes(`/${APP_PATHS.providerReply}`) ? null : path;
}
