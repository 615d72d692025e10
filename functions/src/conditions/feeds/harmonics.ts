import type { Port } from "@core/chart";
import type { CurrentEvent } from "@core/conditions/tides";
import { DAY_MS, MINUTE_MS, type Span, spanContains } from "@core/time";
import type { HarmonicTides } from "@functions/conditions/services";
import { FeedError } from "@functions/feeds/http";
import type { Station } from "@neaps/tide-database";
import { predictCurrentEvents, predictHeights, tidyEvents } from "./prediction";

/** How far from its dock a port's tide station may be. Farther off, it may lie in another inlet. */
const STATION_RANGE_KM = 9;

// It takes half a second and 100 MB to load, which only a request that needs it should pay.
const openDatabase = () => import("@neaps/tide-database");

/** Whether a commercial app may show a station's heights, and the database holds all that they need. */
function isUsableTideStation(station: Station): boolean {
  if (station.kind === "current" || !station.license.commercial_use) return false;
  const { datums, chart_datum = "", harmonic_constituents } = station;
  return harmonic_constituents.length > 0 && "MSL" in datums && chart_datum in datums;
}

/** Tides and currents worked out on the server, from the harmonics in the Neaps tide database. */
export const neapsTides: HarmonicTides = {
  source: "Neaps tide database",

  async predict(port, span) {
    const station = await findTideStation(port);
    if (!station) return null;
    const { name, datums, chart_datum: datum = "", attribution: credit, offsets } = station;
    const meanLevelM = datums.MSL - datums[datum];
    const heights = await predictHeights(station.harmonic_constituents, meanLevelM, span, offsets);
    return { ...heights, station: { name, datum, credit } };
  },

  async predictCurrents(id, span) {
    const station = await findCurrentStation(`noaa/${id}`);
    const offsets = station.current?.offsets;
    if (!offsets) return currentEventsAt(station, span);
    const reference = await findCurrentStation(offsets.reference);
    const around = { start: span.start - DAY_MS, end: span.end + DAY_MS };
    const events = applyOffsets(await currentEventsAt(reference, around), offsets);
    return events.filter(({ time }) => spanContains(span, time));
  },
};

/** The port's own NOAA station or, where it has none, the nearest usable one. */
async function findTideStation({ noaaStationId, lat, lon }: Port): Promise<Station | null> {
  const { stationsById, nearest } = await openDatabase();
  const station = noaaStationId
    ? stationsById.get(`noaa/${noaaStationId}`)
    : nearest({ lat, lon, maxDistance: STATION_RANGE_KM, filter: isUsableTideStation })?.[0];
  return station && isUsableTideStation(station) ? station : null;
}

async function findCurrentStation(id: string): Promise<Station> {
  const station = (await openDatabase()).stationsById.get(id);
  if (!station?.license.commercial_use) throw new FeedError("not-found", `no usable station ${id}`);
  return station;
}

function currentEventsAt({ id, harmonic_constituents, current }: Station, span: Span) {
  if (harmonic_constituents.length === 0)
    throw new FeedError("not-found", `${id} has no harmonics`);
  return predictCurrentEvents(harmonic_constituents, current?.mean_flow ?? 0, span);
}

type CurrentOffsets = NonNullable<NonNullable<Station["current"]>["offsets"]>;

/** A subordinate station's events: its reference's, each shifted and scaled by NOAA's table. */
function applyOffsets(events: readonly CurrentEvent[], offsets: CurrentOffsets): CurrentEvent[] {
  function offsetOf(name: Exclude<keyof CurrentOffsets, "reference">): number {
    const value = offsets[name];
    if (value === undefined) throw new FeedError("not-found", `the station has no ${name}`);
    return value;
  }
  const shifted = events.slice(0, -1).map(({ time, knots }, index) => {
    const stream = (knots || events[index + 1].knots) > 0 ? "flood" : "ebb";
    const minutes = offsetOf(knots === 0 ? `slack_before_${stream}` : `${stream}_time`);
    return { time: time + minutes * MINUTE_MS, knots: knots * offsetOf(`${stream}_speed_ratio`) };
  });
  return tidyEvents(shifted);
}
