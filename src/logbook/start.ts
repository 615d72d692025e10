import { loadTides } from "@/conditions/data";
import { positionState, recentFix } from "@/map/position";
import { downloadScope } from "@/ocean";
import { oceanState } from "@/ocean/manifest";
import { currentTime } from "@/services";
import { logUnlessOffline } from "@/services/api";
import { connectionState, keepFresh } from "@/services/connection";
import { currentUid, watchUid } from "@/services/session";
import { loadRecords, readRecords } from "@/sync";
import { boundsAround, distanceNm, type LatLon } from "@core/geo";
import { dateCatches } from "@core/logbook";
import { snapshotScope, tidePortFor } from "@core/logbook/snapshot";
import { MINUTE_MS } from "@core/time";
import { yieldToScreen } from "@core/util/steps";
import { subscribeKey } from "valtio/utils";
import { startPhotoSync } from "./photoSync";

const REACH_NM = 30;
const PREFETCH_MS = 10 * MINUTE_MS;

/** Uploads photos, and caches the data near the boat so that a catch gets its snapshot offline. */
export function startLogbook(): () => void {
  let prefetchedAt: LatLon | null = null;

  function prefetch() {
    const boat = recentFix();
    if (!boat || !currentUid() || !connectionState.isOnline) return;
    prefetchedAt = boat;
    prefetchAround(boat).catch(logUnlessOffline);
  }

  const stops = [
    startPhotoSync(),
    watchUid(() => void prepareListing().catch(logUnlessOffline)),
    keepFresh(prefetch, PREFETCH_MS),
    watchUid(prefetch),
    subscribeKey(oceanState, "revision", prefetch),
    subscribeKey(positionState, "fix", (fix) => {
      if (fix && (!prefetchedAt || distanceNm(prefetchedAt, fix) > REACH_NM / 3)) prefetch();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}

async function prepareListing(): Promise<void> {
  await loadRecords();
  await dateCatches(readRecords("catches"), yieldToScreen);
}

async function prefetchAround(boat: LatLon): Promise<void> {
  const area = boundsAround([boat], REACH_NM);
  const port = tidePortFor(boat);
  await Promise.all([downloadScope(snapshotScope(area, currentTime())), port && loadTides(port)]);
}
