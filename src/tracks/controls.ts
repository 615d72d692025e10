import { withAccount } from "@/access/signInGate";
import { allowPosition } from "@/map/position";
import { getServices } from "@/services";
import { explainError } from "@/services/api";
import { createLog } from "@/services/log";
import { readRecord, saveFailure } from "@/sync";
import { confirm } from "@/ui/Confirm";
import { showToast } from "@/ui/Toast";
import { formatRange } from "@core/format/navigation";
import { openSettings } from "expo-linking";
import { router } from "expo-router";
import { recordingState, startRecording, stopRecording } from "./recording";

const log = createLog("tracks/controls");

const SETTINGS = { label: "Open Settings", onPress: () => void openSettings().catch(log.warn) };

/** The disclosure that Google Play requires before the system asks for background location. */
const DISCLOSURE = {
  title: "Record with the screen off",
  message:
    "Blueseam collects location data to record your track, even when the app is closed or not in use. It does so only until you stop the track, which is saved to your account and shared with no one.",
  confirmLabel: "Continue",
  cancelLabel: "Not now",
};

export function startTrack(): void {
  withAccount("Sign in to record a track.", () => {
    askAndStart().catch((error) => showToast(explainError(error)));
  });
}

async function askAndStart(): Promise<void> {
  const { backgroundLocation } = getServices();
  let always = await backgroundLocation.getPermission();
  if (always === "undetermined" && !(await confirm(DISCLOSURE))) return;
  if (!(await allowPosition())) return showToast("Allow location to record a track.", SETTINGS);
  if (always === "undetermined") always = await backgroundLocation.requestPermission();

  await startRecording().catch((error) => Promise.reject(saveFailure(error)));
  if (always === "granted") return showToast("Recording your track");
  showToast("Recording, but not if the app is closed. For that, always allow location.", SETTINGS);
}

/** Stops and saves the track. It asks first, since the button is easily pressed by accident. */
export async function stopTrack(): Promise<void> {
  const isSure = await confirm({
    title: "Stop recording?",
    message: `${formatRange(recordingState.journal?.distanceNm ?? 0)} so far. The track stays in Saved and in your Logbook.`,
    confirmLabel: "Stop and save",
    cancelLabel: "Keep recording",
  });
  if (!isSure) return;
  try {
    const track = readRecord("tracks", (await stopRecording())?.head.id);
    if (!track) return showToast("No position was received, so there is no track to save.");
    const isTripOver = readRecord("trips", track.tripId)?.status === "completed";
    showToast(isTripOver ? "Track saved and trip completed" : "Track saved", {
      label: "View",
      onPress: () =>
        router.navigate(isTripOver ? `/recap/trip/${track.tripId}` : `/track/${track.id}`),
    });
  } catch (error) {
    log.error("The track could not be finished", error);
    showToast("Stopped. Free some space on this phone, and the track will finish saving.");
  }
}
