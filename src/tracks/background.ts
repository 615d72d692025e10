import { followFixes } from "@/returnClock/following";
import { getServices } from "@/services";
import { storedStatesLoaded } from "@/services/storedState";
import { recordFixes } from "./recording";

/**
 * Passes background fixes to the recorder and the return clock. It waits for the stored session,
 * since the system may wake the app and deliver fixes before it knows who is signed in.
 */
export function receiveTrackFixes(): void {
  getServices().backgroundLocation.onFixes(async (fixes) => {
    await storedStatesLoaded();
    await Promise.all([recordFixes(fixes), followFixes(fixes)]);
  });
}
