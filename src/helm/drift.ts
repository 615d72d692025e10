import { useRecentFix, watchFixes } from "@/map/position";
import { accountState } from "@/services/accountState";
import { useStore } from "@/services/useStore";
import { distanceNm, type LatLon } from "@core/geo";
import { MINUTE_MS } from "@core/time";
import {
  type Drift,
  type DriftFix,
  driftStart,
  extendDrift,
  measureDrift,
} from "@core/trips/helm/drift";

/** How long, and how near the target, the last drift still guides the run back to its start. */
const RUN_BACK = { ms: 20 * MINUTE_MS, nm: 2 };

const driftState = accountState(() => ({ last: null as Drift | null, isDrifting: false }));

/** Measures the boat's drift from its fixes. */
export function followDrift(): () => void {
  let trail: DriftFix[] = [];
  return watchFixes((fix) => {
    trail = extendDrift(trail, fix);
    const drift = measureDrift(trail);
    driftState.isDrifting = drift !== null;
    if (drift) driftState.last = drift;
  });
}

/** The drift and where to start it for a target, while the boat drifts or runs back for another pass. */
export function useDrift(target: LatLon | null) {
  const { last, isDrifting } = useStore(driftState);
  const fix = useRecentFix();
  if (!last || !fix) return null;
  const isRunningBack =
    target && fix.time - last.measuredAt <= RUN_BACK.ms && distanceNm(fix, target) <= RUN_BACK.nm;
  if (!isDrifting && !isRunningBack) return null;
  return { ...last, isDrifting, start: target && driftStart(target, last) };
}
