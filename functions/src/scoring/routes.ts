import { ApiError } from "@core/api/errors";
import { getScores, getScoreTiles, MAX_SCORE_TILES_PER_DAY } from "@core/api/scoring";
import { isAtSea } from "@core/chart";
import { boundsAround, joinBounds } from "@core/geo";
import { FORECAST_HOURS, forecastWindow, PAST_HOURS } from "@core/ocean/sampling";
import { boundsOfSquare } from "@core/offline";
import { scoreOutlook } from "@core/scoring/fishScore";
import { accountRoute, route, type Route } from "@functions/http/route";
import type { Platform } from "@functions/platform";
import { chargeDailyLimit } from "@functions/quota";
import { openOcean } from "@functions/tiles/ocean";
import { zipScoreTiles } from "./scoreTiles";

export function scoreRoutes(platform: Platform): Route[] {
  return [
    route(getScores, async ({ input }) => {
      const now = platform.clock.now();
      const { start, end } = forecastWindow(now);
      if (input.time < start || input.time > end) {
        throw new ApiError(
          "invalid",
          `The time must be from ${PAST_HOURS} h ago to ${FORECAST_HOURS} h ahead. Check this phone's clock.`,
          "time",
        );
      }
      if (!isAtSea(input.point)) throw new ApiError("invalid", "Tap on water", "point");
      return scoreOutlook(await openOcean(platform, boundsAround([input.point])), input, now);
    }),

    accountRoute(getScoreTiles, async ({ input, uid }) => {
      const daily = { uid, what: "FishScore tiles", limit: MAX_SCORE_TILES_PER_DAY };
      await chargeDailyLimit(platform, daily, input.squares.length);
      const ocean = await openOcean(platform, joinBounds(input.squares.map(boundsOfSquare)));
      return zipScoreTiles(ocean, input, platform.clock.now());
    }),
  ];
}
