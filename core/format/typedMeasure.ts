import { sum } from "es-toolkit/math";
import { NumberError, numberFieldSchema, parseDecimal } from "./typedNumber";
import {
  CM_PER_INCH,
  type DisplayUnit,
  KG_PER_POUND,
  LITERS_PER_GALLON,
  METERS_PER_FATHOM,
  METERS_PER_FOOT,
} from "./units";

interface TypedUnit {
  symbol: string;
  measures: "length" | "weight" | "volume" | "speed";
  /** The unit's size in meters, kilograms, liters or knots. */
  size: number;
  spelling: RegExp;
  /** The unit of a bare number that follows, as the 6 in 5'6 is inches. */
  subunit?: string;
}

const unitOf =
  (measures: TypedUnit["measures"]) =>
  (symbol: string, size: number, spellings: string, subunit?: string): TypedUnit => ({
    symbol,
    measures,
    size,
    spelling: new RegExp(`^(${spellings})s?$`),
    subunit,
  });
const [length, weight, volume, speed] = (["length", "weight", "volume", "speed"] as const).map(
  unitOf,
);

const UNITS = [
  length("in", CM_PER_INCH / 100, `in|inch|inches|["″“”]|['′‘’]{2}`),
  length("ft", METERS_PER_FOOT, "ft|foot|feet|['′‘’]", "in"),
  length("fm", METERS_PER_FATHOM, "fm|ftm|fathom"),
  length("mm", 0.001, "mm|millimeter|millimetre"),
  length("cm", 0.01, "cm|centimeter|centimetre"),
  length("m", 1, "m|meter|metre"),
  weight("oz", KG_PER_POUND / 16, "oz|ounce"),
  weight("lb", KG_PER_POUND, "lb|pound|#", "oz"),
  weight("g", 0.001, "g|gram"),
  weight("kg", 1, "kg|kilo|kilogram"),
  volume("gal", LITERS_PER_GALLON, "(gal|gallon)(/hr?)?|gph"),
  volume("L", 1, "(l|liter|litre)(/hr?)?|lph"),
  speed("kt", 1, "kt|kn|knot"),
  speed("mph", 0.868976, "mph"),
  speed("km/h", 0.539957, "km/h|kph"),
  speed("m/s", 1.943844, "m/s"),
];

const MAX_LENGTH = 40;
const FRACTION_SIGN = /[¼-¾⅓⅔⅛-⅞]/g;
/** A unit's name or mark, with whatever joins it to the next number: "lb., " or the "'-" of 5'-6". */
const UNIT_WORD = /([a-z]+(?:\/[a-z]+)?|[#"″“”'′‘’]+)(?:[.,](?!\d))*[\s-]*/;
const FRACTION = /^(?:(\d+)[\s-]+)?(\d+)[/⁄](\d+)$/;

/**
 * The schema of a measure's text field. It gives the value in the stored unit, or undefined when
 * blank.
 */
export function typedMeasureSchema({ symbol, toStored }: DisplayUnit) {
  return numberFieldSchema((text) => toStored(parseMeasure(text, symbol)));
}

/** The symbol of the unit that a lowercase word or a mark spells, such as "lb" for "pounds". */
export function unitSymbolOf(word: string): string | undefined {
  return findUnit(word, undefined)?.symbol;
}

/**
 * Reads `28 1/2`, `32"`, `12 lb 8 oz` and the like as a number of the unit `symbol`. A bare number
 * is in the unit `bareSymbol`.
 */
export function parseMeasure(text: string, symbol: string, bareSymbol = symbol): number {
  const fieldUnit = findUnit(undefined, symbol);
  if (!fieldUnit) throw new Error(`No measure can be typed in ${symbol}.`);
  if (text.length > MAX_LENGTH) throw new NumberError(`Use at most ${MAX_LENGTH} characters`);
  // Numbers and their units by turns. The last number may have none.
  const pieces = text.trim().toLowerCase().split(UNIT_WORD);
  if (pieces.at(-1) === "") pieces.pop();

  const amounts: number[] = [];
  let larger: TypedUnit | undefined;
  for (let at = 0; at < pieces.length; at += 2) {
    const amount = parseAmount(pieces[at]);
    const unit = findUnit(pieces[at + 1], larger ? larger.subunit : bareSymbol);
    if (unit?.measures !== fieldUnit.measures) {
      throw new NumberError(`Enter a ${fieldUnit.measures}, such as 12.5 ${fieldUnit.symbol}`);
    }
    const isRemainder = !larger || (unit.size < larger.size && amount * unit.size <= larger.size);
    if (!isRemainder) throw new NumberError("Enter one measurement");
    amounts.push(amount * (unit.size / fieldUnit.size));
    larger = unit;
  }
  return sum(amounts);
}

function findUnit(word: string | undefined, impliedSymbol: string | undefined) {
  return UNITS.find(({ symbol, spelling }) =>
    word === undefined ? symbol === impliedSymbol : spelling.test(word),
  );
}

/** A decimal, or a fraction with or without a whole number before it. */
function parseAmount(text: string): number {
  const spelledOut = text.replace(FRACTION_SIGN, (sign) => ` ${sign.normalize("NFKD")}`);
  const fraction = FRACTION.exec(spelledOut.trim());
  if (!fraction) return parseDecimal(text);
  const [whole, top, bottom] = fraction.slice(1).map((digits) => Number(digits ?? 0));
  // 281/2 is 28 1/2 with its space left out far more often than it is 140.5.
  if (top >= bottom) throw new NumberError("Write a fraction as in 28 1/2");
  return whole + top / bottom;
}
