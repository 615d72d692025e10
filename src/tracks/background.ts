import { getServices } from "@/services";
import { storedStatesLoaded } from "@/services/storedState";
import { recordFixes } from "./recording";

/**
 * Passes background fixes to the recorder. It waits for the stored session, since the system may
 * wake the app and deliver fixes before it knows who is signed in.
 */
export function receiveTrackFixes(): void {
  getServices().backgroundLocation.onFixes(async (fixes) => {
    await storedStatesLoaded();
    await recordFixes(fixes);
  });
}
