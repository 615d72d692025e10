import { configuredHost } from "@functions/feeds/overrides";
import { coastGuardBars } from "./feeds/coastGuard";
import { coopsTides } from "./feeds/coops";
import { neapsTides } from "./feeds/harmonics";
import { ndbcBuoys } from "./feeds/ndbc";
import { nwsWeather } from "./feeds/nws";
import type { ConditionsServices } from "./services";

/**
 * Host options for feeds that a user waits for: no retries, so a failure goes straight to the
 * fallback.
 */
const ON_DEMAND = { timeoutMs: 3000, retries: 0, retryMs: 0, pauseMs: 0 };
/**
 * Host options that space requests out, because CO-OPS answers a burst with two minutes of 403s.
 */
const PACED = { timeoutMs: 15_000, retries: 1, retryMs: 2000, pauseMs: 1000 };

const host = (name: string, url: string, manner = ON_DEMAND) =>
  configuredHost(name, { url, ...manner });

export const realConditionsServices: ConditionsServices = {
  tides: coopsTides(host("COOPS", "https://api.tidesandcurrents.noaa.gov", PACED)),
  harmonics: neapsTides,
  weather: nwsWeather(
    host("NWS_API", "https://api.weather.gov"),
    host("NWS_TEXT", "https://tgftp.nws.noaa.gov"),
  ),
  bars: coastGuardBars(host("BAR_REPORTS", "https://www.weather.gov")),
  buoys: ndbcBuoys(host("NDBC", "https://www.ndbc.noaa.gov")),
};
