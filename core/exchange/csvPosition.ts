import { minBy } from "es-toolkit/array";
import { formatPosition } from "../format/navigation";
import type { LatLon } from "../geo";
import { parseAngles, parsePosition, PositionError, unlessRefused } from "../position";
import type { AngleColumns, PositionColumns } from "./csvColumns";
import { applyNotation } from "./csvNotation";

const OWN_LETTER = /(^|[^a-z])(n(orth)?|s(outh)?|e(ast)?|w(est)?)($|[^a-z])/i;
/** How far rounding may set two spellings of one position apart, in degrees: from 20 m to a minute. */
const ROUNDING = { least: 0.0002, most: 1 / 60 };

/** The cells that hold a position's numbers. */
export function numberCells(cells: readonly string[], columns: PositionColumns): string[] {
  return columns.flatMap(({ parts }) => parts.map((index) => cells[index] ?? ""));
}

/** Reads one spelling of a row's position. Throws a `PositionError`. */
export function readSpelling(
  cells: readonly string[],
  columns: PositionColumns,
  near?: LatLon,
): LatLon {
  return columns.length === 2
    ? parseAngles(joinCells(cells, columns[0], 1), joinCells(cells, columns[1], 1), near)
    : parsePosition(joinCells(cells, columns[0], 2), near);
}

/**
 * Reads a position that a row spells in one or more ways, which must agree. Gives the finest, and
 * the spellings that could be read. Throws a `PositionError`.
 */
export function readPosition(
  cells: readonly string[],
  spellings: PositionColumns[],
  home?: LatLon,
) {
  const readAll = (near?: LatLon) =>
    spellings.flatMap((columns) => {
      const point = unlessRefused(() => readSpelling(cells, columns, near));
      return point ? { point, columns, step: roundingStep(cells, columns) } : [];
    });
  const alone = spellings.length > 1 ? readAll() : [];
  if (alone.length === 0) {
    // Bare decimal degrees can mean east, so only what has no reading of its own takes a hemisphere.
    const read = (near?: LatLon) => readSpelling(cells, spellings[0], near);
    return { point: unlessRefused(read) ?? read(home), used: spellings.slice(0, 1) };
  }

  // Often only one of the spellings has the minus sign or the W.
  const signed = alone.find(({ point }) => point.lat < 0 || point.lon < 0) ?? alone[0];
  const readings = readAll(signed.point);
  const { point } = minBy(readings, ({ step }) => step)!;
  for (const { point: other, step } of readings) {
    const apart = Math.max(Math.abs(other.lat - point.lat), Math.abs(other.lon - point.lon));
    if (apart > Math.min(Math.max(step, ROUNDING.least), ROUNDING.most)) {
      throw new PositionError(
        `These are two places, ${formatPosition(point)} and ${formatPosition(other)}. Correct or remove one.`,
      );
    }
  }
  return { point, used: readings.map(({ columns }) => columns) };
}

function joinCells(cells: readonly string[], columns: AngleColumns, angleCount: number): string {
  const { parts, letters, headedLetter = "", notation } = columns;
  const numbers = parts.map((index) => cells[index] ?? "");
  if (numbers.some((number, index) => number !== "" && numbers[index - 1] === "")) {
    throw new PositionError("A cell is empty where its degrees or minutes belong.");
  }
  const written = numbers.join(" ").trim();
  if (written === "") return "";
  const text = notation ? applyNotation(written, notation, angleCount) : written;
  const letter = letters.map((index) => cells[index]).find(Boolean);
  if (letter && !text.includes(letter)) return `${text} ${letter}`;
  return headedLetter && !OWN_LETTER.test(text) ? `${text} ${headedLetter}` : text;
}

/** The precision of a spelling: the worth of its last digit, in degrees. */
function roundingStep(cells: readonly string[], columns: PositionColumns): number {
  const text = numberCells(cells, columns).join(" ");
  const numbers = text.match(text.includes(".") ? /\d+(\.\d+)?/g : /\d+(,\d+)?/g) ?? [];
  const decimals = Math.max(...numbers.map((number) => number.replace(/^\d+\D?/, "").length));
  const isPacked = numbers.length === 2 && (columns[0].notation || /^\D*\d{4}/.test(text));
  return isPacked ? ROUNDING.most : 10 ** -decimals / 60 ** (Math.ceil(numbers.length / 2) - 1);
}
