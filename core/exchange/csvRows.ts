import { sum } from "es-toolkit/math";
import Papa from "papaparse";
import { counted } from "../format/units";
import { type BeforeStep, mapInSteps, phaseOf } from "../util/steps";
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
const MEASURED_PER_STEP = 5;
const LENGTH_PER_STEP = 8192;
const MAX_ROWS = 200_000;
export const MAX_COLUMNS = 250;

/** Splits a text into rows, at the delimiter that does best by the first measure that finds anything. */
export async function splitRows(
  text: string,
  measures: readonly RowMeasure[],
  beforeStep: BeforeStep,
) {
  const atStart = phaseOf(beforeStep, 0, 0);
  const delimiter = await chooseDelimiter(text.slice(0, SAMPLE_LENGTH), measures, atStart);
  return { rows: await parseRows(text.replace(/^"?sep=.*/, ""), delimiter, beforeStep), delimiter };
}

export const sampleOf = (rows: readonly CsvRow[], start = 0) =>
  rows.slice(start, start + SAMPLE_ROWS).map(({ cells }) => cells);

/** Headings with the row of units under them, as in "Depth (ft)". */
export function joinUnitsRow(headings: readonly string[], units: readonly string[]): string[] {
  return Array.from({ length: Math.max(headings.length, units.length) }, (_, index) =>
    [headings[index], units[index] && `(${units[index]})`].filter(Boolean).join(" "),
  );
}

async function chooseDelimiter(
  text: string,
  measures: readonly RowMeasure[],
  beforeStep: BeforeStep,
) {
  const samples = await mapInSteps(DELIMITERS, 1, beforeStep, (delimiter) =>
    Papa.parse<string[]>(text, { delimiter, preview: SAMPLE_ROWS }).data.map((cells) =>
      cells.slice(0, MAX_COLUMNS).map(tidy),
    ),
  );
  for (const measure of measures) {
    const scores = [];
    for (const sample of samples)
      scores.push(sum(await mapInSteps(sample, MEASURED_PER_STEP, beforeStep, measure)));
    if (sum(scores) > 0) return DELIMITERS[scores.indexOf(Math.max(...scores))];
  }
  return DELIMITERS[0];
}

/** Parses the text into rows, without the blank ones. */
async function parseRows(text: string, delimiter: string, beforeStep: BeforeStep) {
  const rows: CsvRow[] = [];
  let number = 0;
  function addRow({ data, errors }: Papa.ParseStepResult<string[]>) {
    const cells = data.map(tidy);
    const refuse = (cause: string) => new ImportError(`Row ${number} ${cause}`);
    number++;
    if (errors.length > 0) throw refuse("has a quotation mark out of place.");
    if (cells.splice(MAX_COLUMNS).some(Boolean)) throw refuse(`has over ${MAX_COLUMNS} columns.`);
    if (cells.some(Boolean)) rows.push({ number, cells });
    if (rows.length > MAX_ROWS) {
      throw refuse(`is past the limit of ${counted(MAX_ROWS, "row")}. Export the file in parts.`);
    }
  }

  for (let start = 0, length = LENGTH_PER_STEP; start < text.length;) {
    await beforeStep(start / text.length);
    const parsed: Papa.ParseStepResult<string[]>[] = [];
    const step = (row: Papa.ParseStepResult<string[]>) => parsed.push(row);
    // The parser drops a leading byte order mark, which must not be the text's own.
    Papa.parse(`\uFEFF${text.slice(start, start + length)}`, { delimiter, newline: "\n", step });
    // A part's last row may be cut, and is read again with the next part.
    const isLast = start + length >= text.length;
    if (!isLast) parsed.pop();
    parsed.forEach(addRow);
    start += isLast ? length : (parsed.at(-1)?.meta.cursor ?? 0);
    length = parsed.length > 0 ? LENGTH_PER_STEP : 2 * length;
  }
  return rows;
}

/**
 * Trims and unquotes a cell. After a comma and a space, the parser takes quotation marks as part of
 * the text.
 */
function tidy(cell: string): string {
  return cell.replace(/^\s+"(.*)"\s*$/, "$1").trim();
}
