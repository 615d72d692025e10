import { homePort } from "@/preferences/ports";
import { currentTime } from "@/services";
import { lastViewState } from "@/services/storedStates";
import { type Bounds, boundsAround } from "@core/geo";
import { regionIdsOver } from "@core/ocean/tiles";
import { HARBOR_REACH_NM } from "@core/offline";
import { MINUTE_MS } from "@core/time";
import { compact, uniq } from "es-toolkit/array";

/** How long after its last reading a region stays in use. */
const IN_USE_MS = 15 * MINUTE_MS;

const lastReadAt = new Map<string, number>();

export function noteAreaInUse(area: Bounds): void {
  for (const id of regionIdsOver(area)) lastReadAt.set(id, currentTime());
}

/** The regions of the home port's water, of the map's view, and of whatever was read lately. */
export function regionIdsInUse(): string[] {
  const standing = compact([boundsAround([homePort()], HARBOR_REACH_NM), lastViewState.bounds]);
  const recent = [...lastReadAt].filter(([, time]) => Math.abs(currentTime() - time) < IN_USE_MS);
  return uniq([...standing.flatMap(regionIdsOver), ...recent.map(([id]) => id)]).sort();
}
