import { uniq } from "es-toolkit/array";
import { deburr } from "es-toolkit/string";
import { formatDayNumber } from "../../exchange/xlsx";
import { formatDay } from "../../format/typedTime";
import { tabulate } from "../../util/collections";
import { type BeforeStep, forEachInSteps } from "../../util/steps";
import type { Ask } from "./questions";

const ORDER_NAMES = { mdy: "Month first", dmy: "Day first", ymd: "Year first" };
type DateOrder = keyof typeof ORDER_NAMES;
const USUAL_ORDERS: DateOrder[] = ["mdy", "dmy"];
const ORDERS: DateOrder[] = [...USUAL_ORDERS, "ymd"];

/** In English, Spanish, French and German. */
const MONTHS = [
  "jan(uary?|v(ier)?)?|ene(ro)?",
  "feb(ruary?|rero)?|fevr?(ier)?",
  "mar(ch|zo?|s)?",
  "apr(il)?|a[bv]r(il)?",
  "may|mayo|mai",
  "jun(e|io?)?|juin",
  "jul(y|io?)?|juil(let)?",
  "aug(ust)?|ago(sto)?|aout",
  "sept?(ember|i?embre)?",
  "o[ck]t(ober|[ou]bre)?",
  "nov(ember|i?embre)?",
  "d[ei][cz](ember|i?embre)?",
].map((spellings) => new RegExp(`^(${spellings})$`));
const FILLER = /^((mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?|st|nd|rd|th|of|the|de)$/;
const CLOCK_AFTER_DATE = /(?:[\s,@]|\bat\b)+(\d{1,2}(?:[:h]\d\d|\s*[ap]\.?m).*)$/i;
const CLOCK =
  /^(\d{1,2})(?:[:.h]?([0-5]\d)(?::([0-5]\d)(?:\.\d+)?)?)?(?:([ap])\.?(?:m\.?)?|h|hrs?\.?)?(z|utc|gmt|(?:utc|gmt)?[-+]\d\d:?\d\d)?$/;
/** Matches "8/14-15", "Aug 14-15" and "14 & 15 Aug", whose second day would read as a year. */
const TWO_DAYS = /^[^-–]*[a-z/. ]\d\d? ?[-–&+] ?\d\d?$|^\d\d? ?[-–&+] ?\d\d?[^-–\d]+(\d\d?)?$/;
/** Two-digit years from this one on are in the 1900s. No record can be older. */
const FIRST_YEAR = 70;
const LEAP_YEAR = 2000;
const DATES_PER_STEP = 25;

interface CalendarDay {
  year?: number;
  month: number;
  day: number;
}

interface WrittenDate {
  /** The day under each order in which the cell is a real one. */
  readings: Partial<Record<DateOrder, CalendarDay>>;
  /** Any time of day that follows it. */
  clockText?: string;
}

export type TellingDate = WrittenDate & { cell: string };

export interface WrittenClock {
  /** Since midnight. */
  seconds: number;
  /** Set where the cell states one, as in "UTC-07:00". */
  zone?: string;
  /** Set for an hour such as 2:30, which has no am, pm or leading zero. */
  mayBeAfternoon?: boolean;
}

export function fullYear(digits: string): number {
  const year = Number(digits);
  return digits.length !== 2 ? year : year + (year < FIRST_YEAR ? 2000 : 1900);
}

export function isoDayOf({ year = LEAP_YEAR, month, day }: CalendarDay): string {
  return [year, month, day].map((part) => String(part).padStart(2, "0")).join("-");
}

function realDay(yearDigits: string | undefined, month: number, day: number) {
  const year = yearDigits === undefined ? undefined : fullYear(yearDigits);
  const date = new Date(Date.UTC(year ?? LEAP_YEAR, month - 1, day));
  const isReal = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return isReal && /^(19|2\d)\d\d$/.test(String(year ?? LEAP_YEAR))
    ? { year, month, day }
    : undefined;
}

/** Reads a date in any usual spelling, with or without its year. Undefined if the cell is no date. */
export function parseWrittenDate(cell: string): WrittenDate | undefined {
  if (cell.length > 60) return undefined;
  const text = deburr(cell)
    .replace(/^[2-6]\d{4}([.,]\d+)?$/, (days) => formatDayNumber(Number(days.replace(",", "."))))
    .replace(/(\d)T(?=\d)/, "$1 ")
    .replace(/^(\d{4})(\d\d)(\d\d)\b/, "$1-$2-$3");
  const dayText = text.replace(CLOCK_AFTER_DATE, "").toLowerCase();
  const readings = readDay(dayText);
  if (!ORDERS.some((order) => readings[order])) return undefined;
  // Programs write a bare date as its midnight.
  const clockText = CLOCK_AFTER_DATE.exec(text)?.[1];
  return parseWrittenClock(clockText ?? "")?.seconds === 0 ? { readings } : { readings, clockText };
}

function readDay(text: string): WrittenDate["readings"] {
  const words = (text.match(/[a-z]+/g) ?? []).filter((word) => !FILLER.test(word));
  const [first = "", second, third, ...more] = text.match(/\d+/g) ?? [];
  const inAnyOrder = (day?: CalendarDay) => tabulate(ORDERS, () => day);
  if (words.length > 1 || more.length > 0) return {};
  if ((third || words.length > 0) && TWO_DAYS.test(text)) return {};
  if (words.length === 1) {
    const month = MONTHS.findIndex((spellings) => spellings.test(words[0])) + 1;
    const [year, day] = first.length === 4 ? [first, second] : [second, first];
    return third ? {} : inAnyOrder(realDay(year, month, Number(day)));
  }
  const yearFirst = realDay(first, Number(second), Number(third));
  if (first.length === 4) return inAnyOrder(yearFirst);
  // 7.4 is a number, and 7/4 or 4.7. is a day.
  if (!third && !/\d[/-]\d|\d\.\d+\./.test(text)) return {};
  return {
    mdy: realDay(third, Number(first), Number(second)),
    dmy: realDay(third, Number(second), Number(first)),
    ymd: /^\d\d([/-]\d\d){2}$/.test(text) ? yearFirst : undefined,
  };
}

/**
 * The few of a column's dates that bear on its order: the first of each kind, by the orders under
 * which it is a real day and which of those days are the same.
 */
export async function findTellingDates(cells: readonly string[], beforeStep: BeforeStep) {
  const byKind = new Map<string, TellingDate>();
  await forEachInSteps(cells, DATES_PER_STEP, beforeStep, (cell, index) => {
    const date = cell !== cells[index - 1] && parseWrittenDate(cell);
    if (!date) return;
    const days = ORDERS.map((order) => date.readings[order]).map((day) => day && isoDayOf(day));
    const kind = days.map((day) => day && days.indexOf(day)).join();
    if (!byKind.has(kind)) byKind.set(kind, { cell, ...date });
  });
  return [...byKind.values()];
}

/** The order of a column's dates. It asks unless only one order makes a real day of them all. */
export function chooseDateOrder(key: string, dates: readonly TellingDate[], ask: Ask): DateOrder {
  const fitting = ORDERS.filter((order) => dates.every(({ readings }) => readings[order]));
  const orders = fitting.length > 1 ? fitting : uniq([...USUAL_ORDERS, ...fitting]);
  const daysOf = ({ readings }: WrittenDate) => orders.flatMap((order) => readings[order] ?? []);
  const example = dates.find((date) => uniq(daysOf(date).map(isoDayOf)).length > 1);
  if (!example) return fitting[0] ?? orders[0];

  const choices = orders.flatMap((order) => {
    const day = example.readings[order];
    if (!day) return [];
    const label = formatDay(isoDayOf(day), day.year ? undefined : "LLL d");
    return { value: order, label, detail: ORDER_NAMES[order] };
  });
  const question = { key, text: `Which day is ${example.cell}?`, choices };
  return ask(question, fitting.length === 1 ? fitting[0] : undefined) as DateOrder;
}

/** Reads "6:30 pm", "0630", "6h30" and the like. Undefined for "morning", or a bare "6". */
export function parseWrittenClock(cell: string): WrittenClock | undefined {
  const text = cell
    .toLowerCase()
    .replace(/\s/g, "")
    .replace(/^noon$/, "12pm");
  // A time that has lost its format is a share of the day.
  if (/^0[.,](\d{3,}|5|25|75)$/.test(text))
    return { seconds: Math.round(Number(text.replace(",", ".")) * 1440) * 60 };
  const [, hours, minutes, seconds, half, zone] = CLOCK.exec(text) ?? [];
  // "06:00-11:00" is a span, and not a time with its offset.
  const isSpan = zone?.startsWith("-") && !seconds;
  if (!(minutes || half) || isSpan || Number(hours) > (half === "a" ? 12 : 23)) return undefined;
  const hour = half ? (Number(hours) % 12) + (half === "p" ? 12 : 0) : Number(hours);
  return {
    seconds: hour * 3600 + Number(minutes ?? 0) * 60 + Number(seconds ?? 0),
    zone: zone && `UTC${zone.replace(/[a-z:]/g, "").replace(/\d\d$/, ":$&")}`,
    mayBeAfternoon: !half && /^[1-4]$/.test(hours),
  };
}
