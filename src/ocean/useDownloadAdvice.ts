import { useIsFailing } from "@/services/backoff";
import { useIsOnline } from "@/services/connection";
import { getManifest } from "@core/api/tiles";
import { useAreDownloadsStalled } from "./reading";

/**
 * What to say of ocean data that may be missing only because it has not reached the phone. Null
 * while downloads work, when a gap is a real one.
 */
export function useDownloadAdvice(): string | null {
  const isStalled = [useAreDownloadsStalled(), useIsFailing(getManifest)].includes(true);
  if (!useIsOnline()) return "Data that is not aboard needs a signal.";
  return isStalled ? "Some data has not arrived yet. Blueseam keeps trying." : null;
}
