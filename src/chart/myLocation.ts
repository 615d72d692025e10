import { showPoint } from "@/map/camera";
import { allowPosition, positionState, recentFix } from "@/map/position";
import { lastPort } from "@/preferences/ports";
import type { Fix } from "@/services/location";
import { createLog } from "@/services/log";
import { showToast } from "@/ui/Toast";
import { openSettings } from "expo-linking";
import { subscribe } from "valtio";

const log = createLog("chart/myLocation");

const FIX_WAIT_MS = 10_000;

/** Moves the map to the boat or, if that cannot be found, to the last port used. */
export async function showMyLocation(): Promise<void> {
  const port = lastPort();
  showPoint((await findBoat(`Showing ${port.name}.`)) ?? port);
}

/**
 * Asks for location and waits a while for a fix. Without one, it shows a toast with the reason and
 * `otherwise`.
 */
export async function findBoat(otherwise = ""): Promise<Fix | null> {
  if (!(await allowPosition())) {
    showToast(`Location is off. ${otherwise}`.trim(), {
      label: "Open Settings",
      onPress: () => void openSettings().catch(log.warn),
    });
    return null;
  }
  const fix = recentFix() ?? (await nextFix());
  if (!fix) showToast(`No position yet. ${otherwise}`.trim());
  return fix;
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
