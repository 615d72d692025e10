import { memoize } from "es-toolkit/function";
import { clamp, round } from "es-toolkit/math";
import { quoted } from "../../exchange/refusals";
import { parseMeasure, unitSymbolOf } from "../../format/typedMeasure";
import { NumberError, parseDecimal } from "../../format/typedNumber";
import type { BeforeStep } from "../../util/steps";
import { findCell } from "./cells";
import type { Ask } from "./questions";

interface Limits {
  min: number;
  max: number;
}

/** How a column of numbers is read. Its limits are in the stored unit. */
export interface Gauge extends Limits {
  /** The units in which a bare number may be. */
  units: string[];
  symbolOf(word: string): string | undefined;
  /** Gives the value in the stored unit, or throws a `NumberError`. */
  parse(text: string, bareUnit: string): number;
}

const HEADING_WORD = /m\/s|km\/h|[a-z]+|["'#]/g;
const BARE_NUMBER = /^[-−+]?[\d\s.,/¼-¾⅛-⅞]+°?$/;
/** How far past a limit a rounded export can set a value that was on it. */
const ROUNDING = 0.02;
const THOUSANDS = {
  ".": /\b([1-9]\d{0,2})\.(\d{3})(?![\d.,])/,
  ",": /\b([1-9]\d{0,2}),(\d{3})(?![\d.,])/,
};

export function measureGauge(stored: string, units: string[], limits: Limits): Gauge {
  const parse = (text: string, bareUnit: string) => parseMeasure(text, stored, bareUnit);
  return { ...limits, units, symbolOf: unitSymbolOf, parse };
}

/** For a number that has only one usual unit, which is `size` of the stored one. */
export function plainGauge(unit: string, limits: Limits, size = 1): Gauge {
  const parse = (text: string) => parseDecimal(text.replace(unit, "")) * size;
  return { ...limits, units: [unit], symbolOf: () => unit, parse };
}

export const TEMPERATURE_GAUGE: Gauge = {
  min: -2,
  max: 36,
  units: ["°F", "°C"],
  symbolOf: (word) =>
    /^(deg)?(f|fahrenheit)$/.test(word)
      ? "°F"
      : /^(deg)?(c|celsius)$/.test(word)
        ? "°C"
        : undefined,
  parse(text, bareUnit) {
    const [, digits, letter] = /^(.*?)\s*(?:[°º]|deg\w*)?\s*([cf])?$/is.exec(text) ?? [];
    const degrees = parseDecimal(digits);
    return /f/i.test(letter ?? bareUnit) ? ((degrees - 32) * 5) / 9 : degrees;
  },
};

/** Undefined unless the text is a number within the gauge's limits. */
export function readAmount(gauge: Gauge, text: string, bareUnit: string): number | undefined {
  if (text.length > 40) return undefined;
  try {
    const value = gauge.parse(text, bareUnit);
    const within = clamp(value, gauge.min, gauge.max);
    return Math.abs(value - within) <= ROUNDING ? round(within, 6) : undefined;
  } catch (error) {
    if (error instanceof NumberError) return undefined;
    throw error;
  }
}

/**
 * Makes the function that respells a number such as 1,200 in one way. It goes by the decimals among
 * `cells`, and asks if they do not tell.
 */
export async function settleDecimalMark(
  cells: readonly string[],
  ask: Ask,
  beforeStep: BeforeStep,
) {
  const lastMarkIn = (cell: string) => cell.match(/\d[.,](?=\d)/g)?.at(-1)?.[1];
  const findWith = (mark: "." | ",", test: (cell: string) => boolean) =>
    findCell(cells, beforeStep, (cell) => cell.includes(mark) && test(cell));
  const hasDecimal = async (mark: "." | ",") =>
    !!(await findWith(mark, (cell) => lastMarkIn(cell.replace(THOUSANDS[mark], "")) === mark));
  const [hasPoint, hasComma] = [await hasDecimal("."), await hasDecimal(",")];
  const grouped = await findWith(",", (cell) => THOUSANDS[","].test(cell));
  const example = THOUSANDS[","].exec(grouped ?? "")?.[0];
  let mark = hasComma && !hasPoint ? "," : ".";
  if (example && hasPoint === hasComma) {
    const choices = [
      { value: ".", label: example.replace(",", "") },
      { value: ",", label: example.replace(",", ".") },
    ];
    mark = ask({ key: "decimalMark", text: `Which number is ${example}?`, choices });
  }
  if (mark === ".") return (cell: string) => cell.replace(THOUSANDS[","], "$1$2");
  return (cell: string) =>
    (hasPoint ? cell : cell.replace(THOUSANDS["."], "$1$2")).replace(THOUSANDS[","], "$1.$2");
}

/** The cells of a column of amounts that bear on its unit. */
export interface AmountSigns {
  first: string;
  firstBare?: string;
  /** The units in which its bare numbers are possible. */
  units: string[];
}

export async function findAmountSigns(
  gauge: Gauge,
  cells: readonly string[],
  respell: (cell: string) => string,
  beforeStep: BeforeStep,
): Promise<AmountSigns> {
  // A column repeats its numbers, and reading one is slow.
  async function findBare(test: (text: string) => boolean) {
    const passes = memoize(
      (cell: string) => BARE_NUMBER.test(respell(cell)) && test(respell(cell)),
    );
    const found = await findCell(cells, beforeStep, passes);
    return found && respell(found);
  }
  const units = [];
  for (const unit of gauge.units) {
    const fits = (text: string) => readAmount(gauge, text, unit) !== undefined;
    if (gauge !== TEMPERATURE_GAUGE || (await findBare(fits))) units.push(unit);
  }
  return { first: respell(cells[0] ?? ""), firstBare: await findBare(() => true), units };
}

/**
 * Makes the reader of a column of amounts. A bare number is in the heading's unit, or in the only one
 * in which a temperature is possible. Otherwise it asks.
 */
export function amountReader(
  gauge: Gauge,
  { key, heading }: { key: string; heading: string },
  { first, firstBare, units }: AmountSigns,
  ask: Ask,
) {
  const headed = unitInHeading(gauge, heading);
  const possible = headed ? [headed] : units;
  const question = {
    key,
    text: `What is ${firstBare} under ${quoted(heading)}?`,
    choices: gauge.units.map((value) => ({
      value,
      label: `${firstBare?.replace("°", "")} ${value}`,
    })),
  };
  const isInDoubt = firstBare !== undefined && possible.length > 0 && gauge.units.length > 1;
  const unit = isInDoubt
    ? ask(question, possible.length === 1 ? possible[0] : undefined)
    : (headed ?? unitInHeading(gauge, first) ?? gauge.units[0]);

  const [zero, one] = ["0", "1"].map((text) => gauge.parse(text, unit));
  return {
    read: memoize((cell: string) => readAmount(gauge, cell, unit)),
    show: (value: number) => `${round((value - zero) / (one - zero), 2)} ${unit}`,
  };
}

function unitInHeading(gauge: Gauge, heading: string): string | undefined {
  const words =
    heading
      .replace(/([a-z])([A-Z])/g, "$1 $2")
      .toLowerCase()
      .match(HEADING_WORD) ?? [];
  const named = words.map(gauge.symbolOf).filter((symbol = "") => gauge.units.includes(symbol));
  // As in "Length in cm".
  return named.find((symbol) => symbol !== "in") ?? named[0];
}
