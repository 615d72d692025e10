import { getDayWater, MAX_DAY_WATERS_PER_DAY } from "@core/api/dayWater";
import { packDayWater } from "@core/logbook/dayWater";
import { readTemperatureGrid } from "@core/ocean/sampling/temperatureGrid";
import { accountRoute, type Route } from "@functions/http/route";
import type { Platform } from "@functions/platform";
import { chargeDailyLimit } from "@functions/quota";
import { openOceanHistory } from "@functions/tiles/ocean";

/** Serves the water for a day's picture from the ocean's history, which phones cannot download. */
export function dayWaterRoute(platform: Platform): Route {
  return accountRoute(getDayWater, async ({ uid, input: { area, time } }) => {
    const daily = { uid, what: "recap pictures", limit: MAX_DAY_WATERS_PER_DAY };
    await chargeDailyLimit(platform, daily);
    const ocean = await openOceanHistory(platform, time, area);
    const { grid } = await readTemperatureGrid(ocean, area, time);
    return { water: grid && packDayWater(grid) };
  });
}
