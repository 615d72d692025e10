import { loadTides } from "@/conditions/data";
import { positionState, recentFix } from "@/map/position";
import { openFreshOcean } from "@/ocean";
import { oceanState } from "@/ocean/manifest";
import { currentTime } from "@/services";
import { logUnlessOffline } from "@/services/api";
import { connectionState, keepFresh } from "@/services/connection";
import { currentUid, watchUid } from "@/services/session";
import { boundsAround, distanceNm, type LatLon } from "@core/geo";
import { snapshotScope, tidePortFor } from "@core/logbook/snapshot";
import { openSampler } from "@core/ocean/sampling";
import { MINUTE_MS } from "@core/time";
import { subscribeKey } from "valtio/utils";
import { startPhotoSync } from "./photoSync";

const REACH_NM = 30;
const RESTOCK_MS = 10 * MINUTE_MS;

/** While there is a signal, sends photos and keeps on the phone all that a snapshot near the boat would need. */
export function startLogbook(): () => void {
  let stockedAt: LatLon | null = null;

  function restock() {
    const boat = recentFix();
    if (!boat || !currentUid() || !connectionState.isOnline) return;
    stockedAt = boat;
    stockAround(boat).catch(logUnlessOffline);
  }

  const stops = [
    startPhotoSync(),
    keepFresh(restock, RESTOCK_MS),
    watchUid(restock),
    subscribeKey(oceanState, "revision", restock),
    subscribeKey(positionState, "fix", (fix) => {
      if (fix && (!stockedAt || distanceNm(stockedAt, fix) > REACH_NM / 3)) restock();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}

async function stockAround(boat: LatLon): Promise<void> {
  const area = boundsAround([boat], REACH_NM);
  const port = tidePortFor(boat);
  const ocean = await openFreshOcean(area);
  await Promise.all([
    openSampler(ocean, snapshotScope(area, currentTime())),
    port && loadTides(port),
  ]);
}
