import { memoize } from "es-toolkit/function";
import { range } from "es-toolkit/math";
import { indexesOf, type PositionColumns } from "../../exchange/csvColumns";
import { numberCells, readPosition } from "../../exchange/csvPosition";
import { quoted } from "../../exchange/refusals";
import { formatPosition } from "../../format/navigation";
import { formatDay, instantOf } from "../../format/typedTime";
import type { LatLon } from "../../geo";
import { UNTIMED_CLOCK } from "../../logbook";
import { unlessRefused } from "../../position";
import { type LoggedAt, timeZoneOf, timeZoneSchema } from "../../records";
import { DAY_MS, localDay, MINUTE_MS } from "../../time";
import type { BeforeStep } from "../../util/steps";
import { mirrored, seemsToLackWest } from "../hemisphere";
import { findCell } from "./cells";
import {
  chooseDateOrder,
  findTellingDates,
  fullYear,
  isoDayOf,
  parseWrittenClock,
  parseWrittenDate,
  type TellingDate,
  type WrittenClock,
} from "./dates";
import type { Ask } from "./questions";
import type { Role } from "./roles";
import { type RowCells, RowError } from "./rowCells";
import type { LogColumn } from "./tables";

const HALF_DAY_SECONDS = 12 * 3600;
/** Matches an hour that shows a column to be on the 24-hour clock. */
const ON_24_HOURS: Partial<Record<Role, RegExp>> = {
  time: /^(0\d|1[3-9]|2[0-3])\D?\d\d/,
  date: /[\sT](0\d|1[3-9]|2[0-3])[:h]\d\d/,
};
const NOON = parseWrittenClock(UNTIMED_CLOCK)!;

export interface LogSetting {
  /** The angler's home port, which lends a row its hemisphere and its time zone but never its position. */
  home: LatLon & { timeZone: string };
  now: number;
}

export interface RowDay {
  /** Such as "2024-07-04". */
  day: string;
  clockText?: string;
}

const spellClock = (seconds: number) => new Date(seconds * 1000).toJSON().slice(11, 19);

/** Makes the readers of a row's day, and of its time and place. Each throws a `RowError`. */
export async function momentReaders(
  columns: readonly LogColumn[],
  { home, now }: LogSetting,
  ask: Ask,
  beforeStep: BeforeStep,
) {
  const years = range(new Date(now).getUTCFullYear(), 1969, -1).map(String);
  const yearChoices = years.map((value) => ({ value, label: value }));
  const tellingDates = new Map<LogColumn, TellingDate[]>();
  const on24Hours = new Set<LogColumn>();
  for (const column of columns) {
    const { role, cells } = column;
    if (role === "date") tellingDates.set(column, await findTellingDates(cells, beforeStep));
    const pattern = ON_24_HOURS[role];
    if (pattern && (await findCell(cells, beforeStep, (cell) => pattern.test(cell))))
      on24Hours.add(column);
  }
  const orderOf = memoize((column: LogColumn) =>
    chooseDateOrder(`format:${column.key}`, tellingDates.get(column) ?? [], ask),
  );
  // A log repeats its dates and times, and reading one is slow.
  const dateIn = memoize(parseWrittenDate);
  const clockIn = memoize(parseWrittenClock);
  // Time zones are slow on a phone, so each day is worked out once.
  const spanOf = memoize((dayAndZone: string) => {
    const [day, zone] = dayAndZone.split(" ");
    return localDay(instantOf(day, UNTIMED_CLOCK, zone), zone);
  });

  /** `titleYear` is that of the title or the sheet above the row. Undefined if the row has no date. */
  function readDay(row: RowCells, titleYear?: number): RowDay | undefined {
    const yearOf = (example: string) =>
      row.take("year", (cell) => (/^(19|20)?\d\d$/.test(cell) ? fullYear(cell) : undefined)) ??
      titleYear ??
      Number(ask({ key: "year", text: `In which year was ${example}?`, choices: yearChoices }));

    function read(cell: string, column?: LogColumn): RowDay {
      const { readings = {}, clockText } = dateIn(cell) ?? {};
      const date = (column && readings[orderOf(column)]) ?? Object.values(readings).find(Boolean);
      const day = date && isoDayOf({ ...date, year: date.year ?? yearOf(cell) });
      // February 29 may not be in the year that it was given.
      if (!day || (!date.year && !dateIn(day))) throw new RowError(`${quoted(cell)} is not a date`);
      return { day, clockText };
    }

    const whole = row.take("date", read, ({ day }) => formatDay(day));
    if (whole || row.find("dayOfMonth").length === 0) return whole;
    const monthAndDay = [row.take("month", String), row.take("dayOfMonth", String)].join(" ");
    return read(`${yearOf(monthAndDay)} ${monthAndDay}`);
  }

  function readClock(cell: string, column: LogColumn): WrittenClock | undefined {
    const clock = clockIn(cell) ?? clockIn(dateIn(cell)?.clockText ?? "");
    if (!clock?.mayBeAfternoon || on24Hours.has(column)) return clock;
    const later = { ...clock, seconds: clock.seconds + HALF_DAY_SECONDS };
    const choices = [
      { value: "pm", label: "In the afternoon" },
      { value: "am", label: "Before dawn" },
    ];
    // A date's format is its order.
    const key = `${column.role === "date" ? "clock" : "format"}:${column.key}`;
    return ask({ key, text: `When is ${cell}?`, choices }) === "pm" ? later : clock;
  }

  function readPoint(row: RowCells, all: PositionColumns[]): LatLon | undefined {
    const spellings = all.filter((one) => /[1-9]/.test(numberCells(row.cells, one).join()));
    if (spellings.length === 0) return undefined;
    const found = unlessRefused(() => readPosition(row.cells, spellings, home));
    const point =
      found && (seemsToLackWest(found.point) ? chooseHemisphere(found.point) : found.point);
    for (const index of (found?.used ?? spellings).flatMap(indexesOf)) {
      if (row.cells[index]) row.takeAt(index, () => point, showAngle);
    }
    return point;
  }

  function chooseHemisphere(east: LatLon): LatLon {
    const choices = [
      { value: "west", label: formatPosition(mirrored(east)) },
      { value: "east", label: formatPosition(east) },
    ];
    const text = "Longitudes have no W or minus sign. Which is right?";
    return ask({ key: "hemisphere", text, choices }) === "west" ? mirrored(east) : east;
  }

  function readLoggedAt(
    row: RowCells,
    spellings: PositionColumns[],
    { day, clockText }: RowDay,
  ): LoggedAt {
    const [dateIndex] = row.find("date");
    const clock =
      row.take("time", readClock, ({ seconds }) => spellClock(seconds).slice(0, 5)) ??
      (clockText ? readClock(clockText, row.columns[dateIndex]) : undefined);
    if (clockText && !clockIn(clockText)) row.giveBack([dateIndex]);
    const written = row.take("timeZone", (cell) => timeZoneSchema.safeParse(cell).data);
    const place = readPoint(row, spellings) ?? { timeZone: written ?? home.timeZone };

    const isUtc = row
      .find("time", "date")
      .some((index) => /utc|gmt/i.test(row.columns[index].heading));
    const zone = (clock && (clock.zone ?? (isUtc ? "UTC" : written))) ?? timeZoneOf(place);
    const { start, end } = spanOf(`${day} ${zone}`);
    const { seconds } = clock ?? NOON;
    const time =
      end - start === DAY_MS ? start + seconds * 1000 : instantOf(day, spellClock(seconds), zone);
    if ((clock ? time : start) > now + MINUTE_MS)
      throw new RowError(`${formatDay(day)} is in the future`);
    if (!(time >= 0)) throw new RowError("The logbook starts in 1970");
    return { time, ...place, ...(!clock && { isUntimed: true }) };
  }

  return { readDay, readLoggedAt };
}

function showAngle(point: LatLon, { role }: LogColumn): string {
  const [lat, lon] = formatPosition(point).split(/\s+/);
  return role === "latitude" ? lat : role === "longitude" ? lon : `${lat} ${lon}`;
}
