import type { BuoyReadings } from "@core/conditions";
import { KNOTS_PER_MPS, latLonSchema } from "@core/geo";
import { HOUR_MS } from "@core/time";
import { keysOf, tabulate } from "@core/util/collections";
import type { BuoyFeed } from "@functions/conditions/services";
import { decoding } from "@functions/feeds/failure";
import { conform, FeedError, type Host, logFailure } from "@functions/feeds/http";
import { XMLParser } from "fast-xml-parser";
import { z } from "zod";

const SOURCE = "NDBC";
/**
 * How far before a station's last row a value still counts. An older one is from a sensor that has
 * stopped.
 */
const READING_WINDOW_MS = 2 * HOUR_MS;
/**
 * How many rows are read. A station's file holds 45 days, newest first, at up to ten rows an hour.
 */
const RECENT_ROWS = 60;
/** How long before the newest wave height the one is taken that gives the trend. */
const TREND_MS = { least: 3 * HOUR_MS, most: 4 * HOUR_MS };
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

const NAMES_PATH = "/activestations.xml";
const namesSchema = z.object({
  stations: z.object({
    station: z.array(z.object({ id: z.string(), name: z.string().default("") })),
  }),
});
const namesParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: "",
  isArray: (tag) => tag === "station",
});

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
      const earlierWaveM = readings.waveM && waveBefore(rows, readings.waveM.time);
      return earlierWaveM ? { ...readings, earlierWaveM } : readings;
    },
    async names() {
      const xml = await host.text(NAMES_PATH);
      const parsed = decoding("XML", () => namesParser.parse(xml, true));
      const { station } = conform(namesSchema, parsed, NAMES_PATH).stations;
      const named = station.filter(({ id, name }) => BUOY_ID.test(id) && name !== "");
      return Object.fromEntries(named.map(({ id, name }) => [id, shortenName(name)]));
    },
  };
}

/** Cuts "CAPE ELIZABETH - 45NM NW of Aberdeen, WA" or "Grays Harbor, WA (036)" to the place alone. */
function shortenName(listed: string): string {
  const place = listed.split(/\s-|-\s|[,(]|\s\d+\s*NM\b/i)[0].trim();
  return /[a-z]/.test(place)
    ? place
    : place.replace(/(?<=[\w'])\w+/g, (rest) => rest.toLowerCase());
}

function waveBefore(rows: readonly Row[], newest: number): BuoyReadings["waveM"] {
  const isEarlier = ({ time }: Row) =>
    newest - time >= TREND_MS.least && newest - time <= TREND_MS.most;
  return newestReadings(rows.filter(isEarlier)).waveM;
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
