import { clamp, round } from "es-toolkit/math";
import { quoted } from "../../exchange/refusals";
import { parseMeasure, unitSymbolOf } from "../../format/typedMeasure";
import { NumberError, parseDecimal } from "../../format/typedNumber";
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
export function settleDecimalMark(cells: readonly string[], ask: Ask): (cell: string) => string {
  const hasDecimal = (mark: "." | ",") =>
    cells.some(
      (cell) =>
        cell
          .replace(THOUSANDS[mark], "")
          .match(/\d[.,](?=\d)/g)
          ?.at(-1)?.[1] === mark,
    );
  const [hasPoint, hasComma] = [hasDecimal("."), hasDecimal(",")];
  const example = THOUSANDS[","].exec(cells.find((cell) => THOUSANDS[","].test(cell)) ?? "")?.[0];
  let mark = hasComma && !hasPoint ? "," : ".";
  if (example && hasPoint === hasComma) {
    const choices = [
      { value: ".", label: example.replace(",", "") },
      { value: ",", label: example.replace(",", ".") },
    ];
    mark = ask({ key: "decimalMark", text: `Which number is ${example}?`, choices });
  }
  if (mark === ".") return (cell) => cell.replace(THOUSANDS[","], "$1$2");
  return (cell) =>
    (hasPoint ? cell : cell.replace(THOUSANDS["."], "$1$2")).replace(THOUSANDS[","], "$1.$2");
}

/**
 * Makes the reader of a column of amounts. A bare number is in the heading's unit, or in the only one
 * in which a temperature is possible. Otherwise it asks.
 */
export function amountReader(
  gauge: Gauge,
  { key, heading, cells }: { key: string; heading: string; cells: readonly string[] },
  ask: Ask,
) {
  const bare = cells.filter((cell) => BARE_NUMBER.test(cell));
  const fitting = () =>
    gauge.units.filter((unit) => bare.some((cell) => readAmount(gauge, cell, unit) !== undefined));
  const headed = unitInHeading(gauge, heading);
  const possible = headed ? [headed] : gauge === TEMPERATURE_GAUGE ? fitting() : gauge.units;
  const question = {
    key,
    text: `What is ${bare[0]} under ${quoted(heading)}?`,
    choices: gauge.units.map((value) => ({
      value,
      label: `${bare[0]?.replace("°", "")} ${value}`,
    })),
  };
  const isInDoubt = bare.length > 0 && possible.length > 0 && gauge.units.length > 1;
  const unit = isInDoubt
    ? ask(question, possible.length === 1 ? possible[0] : undefined)
    : (headed ?? unitInHeading(gauge, cells[0] ?? "") ?? gauge.units[0]);

  const [zero, one] = ["0", "1"].map((text) => gauge.parse(text, unit));
  return {
    read: (cell: string) => readAmount(gauge, cell, unit),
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
