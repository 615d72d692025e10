import { oceanState } from "@/ocean/manifest";
import { keepFresh } from "@/services/connection";
import { createLog } from "@/services/log";
import { watchUid } from "@/services/session";
import { entitlementState } from "@/services/storedStates";
import { storeState } from "@/sync/openStore";
import { getScoreTiles } from "@core/api/scoring";
import { getManifest, getTiles } from "@core/api/tiles";
import { MINUTE_MS } from "@core/time";
import { subscribe } from "valtio";
import { subscribeKey } from "valtio/utils";
import { openPacks } from "./packs";
import { removeOrphanedPacks, updatePacks } from "./saving";

const log = createLog("offline/start");

/** Keeps the packs in step with the account, its plan, its trips and the ocean. */
export function startOffline(): () => void {
  const update = () => void updatePacks().catch(log.warn);
  let { frames } = oceanState.manifest;
  const stops = [
    watchUid(() => openPacks().then(update, log.error)),
    keepFresh(update, MINUTE_MS, [getManifest, getTiles, getScoreTiles]),
    subscribeKey(entitlementState, "entitlement", update),
    subscribeKey(oceanState, "manifest", (manifest) => {
      if (manifest.frames !== frames) update();
      frames = manifest.frames;
    }),
    subscribe(storeState, () => void removeOrphanedPacks().catch(log.warn)),
  ];
  return () => stops.forEach((stop) => stop());
}
