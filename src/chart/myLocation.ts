import { showPoint } from "@/map/camera";
import { allowPosition, positionState, recentFix } from "@/map/position";
import type { Fix } from "@/services/location";
import { showToast } from "@/ui/Toast";
import { openSettings } from "expo-linking";
import { subscribe } from "valtio";
import { log } from "@/services/log";
import { lastPort } from "./ports";

const FIX_WAIT_MS = 10_000;

/** Moves the map to the boat or, if that cannot be found, to the last port used. */
export async function showMyLocation(): Promise<void> {
  const isAllowed = await allowPosition();
  const fix = isAllowed ? (recentFix() ?? (await nextFix())) : null;
  const port = lastPort();
  showPoint(fix ?? port);
  if (!isAllowed) {
    showToast(`Location is off. Showing ${port.name}.`, {
      label: "Settings",
      onPress: () => void openSettings().catch(log.warn),
    });
  } else if (!fix) {
    showToast(`No position yet. Showing ${port.name}.`);
  }
}

function nextFix(): Promise<Fix | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(finish, FIX_WAIT_MS);
    const unsubscribe = subscribe(positionState, () => recentFix() && finish());
    function finish() {
      clearTimeout(timer);
      unsubscribe();
      resolve(recentFix());
    }
  });
}
