import { type HostOptions, openHost } from "@functions/feeds/http";
import { coastGuardBars } from "./feeds/coastGuard";
import { coopsTides } from "./feeds/coops";
import { ndbcBuoys } from "./feeds/ndbc";
import { nwsWeather } from "./feeds/nws";
import type { ConditionsServices } from "./services";

/** Someone is waiting, so a failure moves on to the fallback and the next reader tries again. */
const ON_DEMAND = { timeoutMs: 3000, retries: 0, retryMs: 0, pauseMs: 0 };
/** CO-OPS answers a burst with two minutes of 403s. */
const PACED = { timeoutMs: 15_000, retries: 1, retryMs: 2000, pauseMs: 1000 };

function host(setting: string, url: string, manner: Omit<HostOptions, "url"> = ON_DEMAND) {
  return openHost({ url: process.env[setting]?.trim() || url, ...manner });
}

export const realConditionsServices: ConditionsServices = {
  tides: coopsTides(host("FEED_COOPS_URL", "https://api.tidesandcurrents.noaa.gov", PACED)),
  weather: nwsWeather(
    host("FEED_NWS_API_URL", "https://api.weather.gov"),
    host("FEED_NWS_TEXT_URL", "https://tgftp.nws.noaa.gov"),
  ),
  bars: coastGuardBars(host("FEED_BAR_REPORTS_URL", "https://www.weather.gov")),
  buoys: ndbcBuoys(host("FEED_NDBC_URL", "https://www.ndbc.noaa.gov")),
};
