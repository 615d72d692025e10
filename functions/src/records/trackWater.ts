import { getTrackWater, MAX_STINTS_PER_DAY } from "@core/api/tracks";
import { roundPremiumWater, waterOfSnapshot } from "@core/logbook/effort";
import { blankSnapshot, isStillToCome, isWithinHistory } from "@core/logbook/snapshot";
import type { ConditionsServices } from "@functions/conditions";
import { accountRoute, type Route } from "@functions/http/route";
import type { Platform } from "@functions/platform";
import { chargeDailyLimit } from "@functions/quota";
import { takeWhile } from "es-toolkit/array";
import { snapshotHistory } from "./snapshots";

const DAILY_STINTS = { what: "readings along tracks", limit: MAX_STINTS_PER_DAY };

/** Looks a track's water up as a catch's is, so that an account without Pro has a season too. */
export function trackWaterRoute(platform: Platform, conditions: ConditionsServices): Route {
  const history = snapshotHistory(platform, conditions);
  return accountRoute(getTrackWater, async ({ uid, input }) => {
    const now = platform.clock.now();
    const places = takeWhile(input.places, ({ time }) => !isStillToCome(time, now));
    await chargeDailyLimit(platform, { uid, ...DAILY_STINTS }, Math.max(1, places.length));
    const lookups = await history.lookUp(
      places.map((place) => ({ ...place, snapshot: blankSnapshot(place, place.time) })),
    );
    const settled = takeWhile(
      lookups,
      ({ hasFailed, snapshot }) => !hasFailed || !isWithinHistory(snapshot.capturedAt, now),
    );
    return {
      waters: lookups.map(({ snapshot }) => roundPremiumWater(waterOfSnapshot(snapshot))),
      settled: settled.length,
    };
  });
}
