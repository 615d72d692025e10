import { type Port, PORTS } from "@core/chart";
import type { TideTable } from "@core/conditions/tides";
import { regionAt } from "@core/geo/regions";
import { DAY_MS, PACIFIC_ZONE } from "@core/time";
import { uniqBy } from "es-toolkit/array";
import { onSchedule } from "firebase-functions/scheduler";
import type { Platform } from "../platform";
import { openCache, refresh } from "./cache";
import type { ConditionsServices } from "./services";

// A late snapshot reaches back a week, and a table that is a few days old must still reach a month ahead.
const DAYS_BACK = 8;
const DAYS_AHEAD = 36;

/**
 * A port's tide table. Null for a port with no station, and while its predictions are unavailable.
 */
export async function tidesFor(
  platform: Platform,
  services: ConditionsServices,
  port: Port,
): Promise<TideTable | null> {
  const entry = tideEntry(platform, services, port);
  const part = entry && (await openCache(platform)(entry));
  if (!part || part.status === "unavailable") return null;
  return { ...part.data, source: part.source, fetchedAt: part.fetchedAt };
}

/** Renews every station in the regions, so that only ports elsewhere ever wait for NOAA. */
export async function refreshTides(platform: Platform, services: ConditionsServices) {
  const entries = PORTS.filter((port) => regionAt(port)).flatMap(
    (port) => tideEntry(platform, services, port) ?? [],
  );
  for (const entry of uniqBy(entries, ({ key }) => key)) await refresh(platform, entry);
}

function tideEntry({ clock }: Platform, { tides }: ConditionsServices, port: Port) {
  if (!port.noaaStationId) return null;
  const station = { id: port.noaaStationId, hasCurve: port.tideStationType === "harmonic" };
  const today = Math.floor(clock.now() / DAY_MS);
  const span = { start: (today - DAYS_BACK) * DAY_MS, end: (today + DAYS_AHEAD) * DAY_MS };
  return {
    key: `tides-${station.id}`,
    source: tides.source,
    refreshMs: 2 * DAY_MS,
    keepMs: DAYS_AHEAD * DAY_MS,
    fetch: () => tides.predict(station, span),
  };
}

export function scheduleTides(platform: Platform, services: ConditionsServices) {
  return onSchedule({ schedule: "40 0 * * *", timeZone: PACIFIC_ZONE, timeoutSeconds: 900 }, () =>
    refreshTides(platform, services),
  );
}
