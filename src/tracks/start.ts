import { keepFresh } from "@/services/connection";
import { currentUid, watchUid } from "@/services/session";
import { showToast } from "@/ui/Toast";
import { MINUTE_MS } from "@core/time";
import { subscribeKey } from "valtio/utils";
import { recordingState, resumeRecording, switchRecordingOff } from "./recording";

const RECHECK_MS = 10 * MINUTE_MS;

/** Keeps a recording going across launches, and ends it when its account leaves. */
export function startTracks(): () => void {
  let present = currentUid();
  const stops = [
    keepFresh(() => void resumeRecording(), RECHECK_MS),
    watchUid((uid) => {
      if (uid === present) return;
      present = uid;
      switchRecordingOff();
      void resumeRecording();
    }),
    subscribeKey(recordingState, "trouble", (trouble) => trouble && showToast(trouble)),
  ];
  return () => stops.forEach((stop) => stop());
}
