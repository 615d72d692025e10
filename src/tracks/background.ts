import { warnOfBoundaries } from "@/chart/boundaryWarnings";
import { followFixes } from "@/returnClock/following";
import { getServices } from "@/services";
import { storedStatesLoaded } from "@/services/storedState";
import { recordFixes } from "./recording";

/**
 * Passes background fixes to the recorder, the return clock and the boundary warnings. It waits for
 * the stored session, since the system may deliver fixes before the app knows who is signed in.
 */
export function receiveTrackFixes(): void {
  getServices().backgroundLocation.onFixes(async (fixes) => {
    await storedStatesLoaded();
    await Promise.all([
      recordFixes(fixes),
      followFixes(fixes),
      ...fixes.slice(-1).map(warnOfBoundaries),
    ]);
  });
}
