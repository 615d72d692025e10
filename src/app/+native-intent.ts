import { receiveFile } from "@/saved/openedFile";
import { APP_PATHS } from "@core/account/signIn";

/** Filters incoming links, so that opened files and sign-in replies do not reach the router. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  if (receiveFile(path)) return initial ? "/" : null;
  // Android also hands over Apple's or Google's reply, though it is meant for the sign-in under way.
  return path.includes(`/${APP_PATHS.providerReply}`) ? null : path;
}
