import type { HandsetService } from "@/services/handset";
import { exposeToTests } from "@dev/testHooks";

const handset = { isAwake: false, buzzCount: 0 };

/** Keeps count for the tests, since a desktop browser neither locks nor vibrates. */
export const devHandset: HandsetService = {
  keepAwake() {
    handset.isAwake = true;
    return () => void (handset.isAwake = false);
  },
  buzz: () => void handset.buzzCount++,
};

exposeToTests({ handset: () => handset });
