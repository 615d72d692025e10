import { connectionState, keepFresh } from "@/services/connection";
import { log } from "@/services/log";
import { watchUid } from "@/services/session";
import { MINUTE_MS } from "@core/time";
import { openPacks } from "./packs";
import { resumeSaves } from "./saving";

export function startOffline(): () => void {
  const stopWatching = watchUid((uid) => openPacks(uid).catch(log.error));
  const stopResuming = keepFresh(
    () => connectionState.isOnline && resumeSaves().catch(log.warn),
    MINUTE_MS,
  );
  return () => {
    stopWatching();
    stopResuming();
  };
}
