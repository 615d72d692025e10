import { sum, sumBy } from "es-toolkit/math";
import Papa from "papaparse";
import { counted } from "../format/units";
import { ImportError } from "./refusals";

export interface CsvRow {
  /** The row's number, from 1 as in a spreadsheet. */
  number: number;
  cells: string[];
}

/** How much a row looks like what the sheet should hold. Zero is not at all. */
export type RowMeasure = (cells: string[]) => number;

const DELIMITERS = [",", ";", "\t", "|"];
/** How many rows are looked at to choose a delimiter or a table's columns. */
const SAMPLE_ROWS = 100;
const SAMPLE_LENGTH = 50_000;
const MAX_ROWS = 200_000;
export const MAX_COLUMNS = 250;

/** Splits a text into rows, at the delimiter that does best by the first measure that finds anything. */
export function splitRows(text: string, measures: readonly RowMeasure[]) {
  const delimiter = chooseDelimiter(text.slice(0, SAMPLE_LENGTH), measures);
  return { rows: parseRows(text, delimiter), delimiter };
}

export const sampleOf = (rows: readonly CsvRow[], start = 0) =>
  rows.slice(start, start + SAMPLE_ROWS).map(({ cells }) => cells);

/** Headings with the row of units under them, as in "Depth (ft)". */
export function joinUnitsRow(headings: readonly string[], units: readonly string[]): string[] {
  return Array.from({ length: Math.max(headings.length, units.length) }, (_, index) =>
    [headings[index], units[index] && `(${units[index]})`].filter(Boolean).join(" "),
  );
}

function chooseDelimiter(text: string, measures: readonly RowMeasure[]): string {
  const samples = DELIMITERS.map((delimiter) =>
    Papa.parse<string[]>(text, { delimiter, preview: SAMPLE_ROWS }).data.map((cells) =>
      cells.slice(0, MAX_COLUMNS).map(tidy),
    ),
  );
  for (const measure of measures) {
    const scores = samples.map((sample) => sumBy(sample, measure));
    if (sum(scores) > 0) return DELIMITERS[scores.indexOf(Math.max(...scores))];
  }
  return DELIMITERS[0];
}

/** Parses the text into rows, without the blank ones. */
function parseRows(text: string, delimiter: string): CsvRow[] {
  const rows: CsvRow[] = [];
  let number = 0;
  Papa.parse<string[]>(text.replace(/^"?sep=.*/, ""), {
    delimiter,
    newline: "\n",
    step({ data, errors }) {
      const cells = data.map(tidy);
      const refuse = (cause: string) => new ImportError(`Row ${number} ${cause}`);
      number++;
      if (errors.length > 0) throw refuse("has a quotation mark out of place.");
      if (cells.splice(MAX_COLUMNS).some(Boolean)) throw refuse(`has over ${MAX_COLUMNS} columns.`);
      if (cells.some(Boolean)) rows.push({ number, cells });
      if (rows.length > MAX_ROWS) {
        throw refuse(`is past the limit of ${counted(MAX_ROWS, "row")}. Export the file in parts.`);
      }
    },
  });
  return rows;
}

/**
 * Trims and unquotes a cell. After a comma and a space, the parser takes quotation marks as part of
 * the text.
 */
function tidy(cell: string): string {
  return cell.replace(/^\s+"(.*)"\s*$/, "$1").trim();
}
