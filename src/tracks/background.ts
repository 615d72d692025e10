import { getServices } from "@/services";
import { storedStatesLoaded } from "@/services/storedState";
import { recordFixes } from "./recording";

/** The system may wake the app with no screen, and hand it fixes before it knows who is signed in. */
export function receiveTrackFixes(): void {
  getServices().backgroundLocation.onFixes(async (fixes) => {
    await storedStatesLoaded();
    await recordFixes(fixes);
  });
}
