import type { BuoyReadings } from "@core/conditions";
import { KNOTS_PER_MPS, latLonSchema } from "@core/geo";
import { HOUR_MS } from "@core/time";
import { keysOf, tabulate } from "@core/util/collections";
import type { BuoyFeed } from "@functions/conditions/services";
import { FeedError, type Host, logFailure } from "@functions/feeds/http";

const SOURCE = "NDBC";
/**
 * How far before a station's last row a value still counts. An older one is from a sensor that has
 * stopped.
 */
const READING_WINDOW_MS = 2 * HOUR_MS;
/**
 * How many rows are read. A station's file holds 45 days, newest first, at up to ten rows an hour.
 */
const RECENT_ROWS = 30;
/** Matches a buoy's id. Stations on shore have letters in their ids. */
const BUOY_ID = /^\d{5}$/;

/** Each reading's column, its factor, and the range that the column can truly hold. */
const COLUMNS = {
  windKt: { name: "WSPD", factor: KNOTS_PER_MPS, low: 0, high: 90 },
  windDirection: { name: "WDIR", factor: 1, low: 0, high: 360 },
  gustKt: { name: "GST", factor: KNOTS_PER_MPS, low: 0, high: 90 },
  waveM: { name: "WVHT", factor: 1, low: 0, high: 30 },
  wavePeriodS: { name: "DPD", factor: 1, low: 0, high: 40 },
  waterC: { name: "WTMP", factor: 1, low: -3, high: 40 },
};

interface Row {
  time: number;
  cells: Record<string, string>;
}

/** Buoy readings from NOAA's National Data Buoy Center. */
export function ndbcBuoys(host: Host): BuoyFeed {
  return {
    source: SOURCE,
    async list() {
      return readTable(await host.text("/data/latest_obs/latest_obs.txt")).flatMap((row) => {
        const { STN: station, LAT, LON } = row.cells;
        const { data: position } = latLonSchema.safeParse({ lat: Number(LAT), lon: Number(LON) });
        if (!position || !BUOY_ID.test(station)) return [];
        return { station, position, readings: newestReadings([row]) };
      });
    },
    async readings(station) {
      const rows = readTable(await host.text(`/data/realtime2/${station}.txt`), RECENT_ROWS);
      const readings = newestReadings(
        rows.filter(({ time }) => rows[0].time - time <= READING_WINDOW_MS),
      );
      if (!Object.values(readings).some(Boolean))
        throw new FeedError("not-found", `buoy ${station} reports no values`);
      return readings;
    },
  };
}

/** Parses an NDBC table by its header, since the two files order their columns differently. */
function readTable(text: string, mostRows = Infinity): Row[] {
  const [header, , ...lines] = text.trim().split("\n");
  const names = header.replace("#", "").trim().split(/\s+/);
  if (lines.length === 0 || !Object.values(COLUMNS).every(({ name }) => names.includes(name)))
    throw new FeedError("changed-contract", `no table of readings under "${header.slice(0, 120)}"`);

  return lines.slice(0, mostRows).map((line) => {
    const values = line.trim().split(/\s+/);
    const cells = Object.fromEntries(names.map((name, index) => [name, values[index]]));
    const { YY, YYYY = YY, MM, DD, hh, mm } = cells;
    const time = Date.parse(`${YYYY}-${MM}-${DD}T${hh}:${mm}Z`);
    if (values.length !== names.length || Number.isNaN(time))
      throw new FeedError("truncated", `the row "${line.slice(0, 120)}" is not whole`);
    return { time, cells };
  });
}

function newestReadings(rows: readonly Row[]): BuoyReadings {
  return tabulate(keysOf(COLUMNS), (reading) => {
    const { name, factor, low, high } = COLUMNS[reading];
    const row = rows.find(({ cells }) => cells[name] !== "MM");
    if (!row) return null;
    const value = Number(row.cells[name]);
    if (value >= low && value <= high) return { value: value * factor, time: row.time };
    logFailure(SOURCE, new FeedError("impossible-values", `${name} is ${row.cells[name]}`));
    return null;
  });
}
