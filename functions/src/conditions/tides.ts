import { type Port, PORTS } from "@core/chart";
import { currentStationOf, type CurrentTable, type TideTable } from "@core/conditions/tides";
import { nearestRegion } from "@core/geo/regions";
import { DAY_MS, type Span } from "@core/time";
import { uniqBy } from "es-toolkit/array";
import { onSchedule } from "firebase-functions/scheduler";
import type { Platform } from "../platform";
import { servedRegions } from "../settings";
import { type CacheEntry, openCache, refresh } from "./cache";
import type { ConditionsServices, TideHeights } from "./services";

// A late snapshot reaches back a week, and a table that is a few days old must still reach a month ahead.
const DAYS_BACK = 8;
const DAYS_AHEAD = 36;
/** The age at which the feed's last table no longer reaches a month ahead. */
const OUTWORN_MS = 6 * DAY_MS;

/** Where predictions come from: the feed, if it covers the port, and else the harmonics. */
interface Sources<Data> {
  feed: CacheEntry<Data> | null;
  harmonics: CacheEntry<Data>;
}

/** A port's tides, with the current at its entrance. Null where no source has its heights. */
export async function tidesFor(
  platform: Platform,
  services: ConditionsServices,
  port: Port,
): Promise<TideTable | null> {
  const span = predictedSpan(platform);
  const [heights, currents] = await Promise.all([
    readBest(platform, heightSources(services, port, span)),
    currentsFor(platform, services, port, span),
  ]);
  if (!heights?.data) return null;
  const { data, source, fetchedAt } = heights;
  return { ...data, source, fetchedAt, ...(currents && { currents }) };
}

async function currentsFor(
  platform: Platform,
  services: ConditionsServices,
  port: Port,
  span: Span,
): Promise<CurrentTable | null> {
  const station = currentStationOf(port);
  if (!station) return null;
  const part = await readBest(platform, currentSources(services, station.id, span));
  return part && { source: part.source, stationName: station.name, events: part.data };
}

async function readBest<Data>(platform: Platform, { feed, harmonics }: Sources<Data>) {
  // Each gets its own deadline, so that a feed that hangs leaves the harmonics their time.
  async function read(entry: CacheEntry<Data>) {
    const part = await openCache(platform)(entry);
    return part.status === "unavailable" ? null : part;
  }
  const official = feed && (await read(feed));
  if (official && platform.clock.now() - official.fetchedAt < OUTWORN_MS) return official;
  return (await read(harmonics)) ?? official;
}

/** Renews every station in the served regions, so that only ports elsewhere ever wait for a prediction. */
export async function refreshTides(platform: Platform, services: ConditionsServices) {
  const span = predictedSpan(platform);
  const ports = PORTS.filter((port) => servedRegions().includes(nearestRegion(port)));
  const stations = ports.flatMap((port) => currentStationOf(port) ?? []);
  const entries = [
    ...ports.map((port) => heightSources(services, port, span)),
    ...stations.map(({ id }) => currentSources(services, id, span)),
  ].map(({ feed, harmonics }) => feed ?? harmonics);
  for (const entry of uniqBy(entries, ({ key }) => key)) await refresh(platform, entry);
}

function predictedSpan({ clock }: Platform): Span {
  const today = Math.floor(clock.now() / DAY_MS);
  return { start: (today - DAYS_BACK) * DAY_MS, end: (today + DAYS_AHEAD) * DAY_MS };
}

function entryOf<Data>(key: string, source: string, fetch: () => Promise<Data>): CacheEntry<Data> {
  return { key, source, refreshMs: 2 * DAY_MS, keepMs: DAYS_AHEAD * DAY_MS, fetch };
}

function heightSources(
  { tides, harmonics }: ConditionsServices,
  port: Port,
  span: Span,
): Sources<TideHeights | null> {
  const id = port.noaaStationId;
  const hasCurve = port.tideStationType === "harmonic";
  return {
    feed: id
      ? entryOf(`tides-${id}`, tides.source, () => tides.predict({ id, hasCurve }, span))
      : null,
    harmonics: entryOf(`harmonic-tides-${port.id}`, harmonics.source, () =>
      harmonics.predict(port, span),
    ),
  };
}

function currentSources({ tides, harmonics }: ConditionsServices, id: string, span: Span) {
  return {
    feed: entryOf(`currents-${id}`, tides.source, () => tides.predictCurrents(id, span)),
    harmonics: entryOf(`harmonic-currents-${id}`, harmonics.source, () =>
      harmonics.predictCurrents(id, span),
    ),
  };
}

export function scheduleTides(platform: Platform, services: ConditionsServices) {
  return onSchedule({ schedule: "40 7 * * *", timeZone: "UTC", timeoutSeconds: 1800 }, () =>
    refreshTides(platform, services),
  );
}
