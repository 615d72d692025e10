import { sum, sumBy } from "es-toolkit/math";
import Papa from "papaparse";
import { counted } from "../format/units";
import {
  findAngleColumns,
  findHeadedPositions,
  findWholePositions,
  isUnitsCell,
  type PositionColumns,
} from "./csvColumns";
import { notationIn } from "./csvNotation";
import { numberCells } from "./csvPosition";
import { findPositionByValues, findPositionsIn, isLikeAngle } from "./csvValues";
import { MarksError, MAX_WAYPOINTS } from "./marks";

export interface CsvRow {
  /** The row's number, from 1 as in a spreadsheet. */
  number: number;
  cells: string[];
}

/** Rows that share their columns. A sheet may hold several tables, one below the other. */
export interface CsvTable {
  /** Empty where the table has none. */
  headings: string[];
  spellings: PositionColumns[];
  rows: CsvRow[];
  delimiter: string;
}

const DELIMITERS = [",", ";", "\t", "|"];
/** How many rows are looked at to choose a delimiter or a table's columns. */
const SAMPLE_ROWS = 100;
const SAMPLE_LENGTH = 50_000;
const MAX_ROWS = 2 * MAX_WAYPOINTS;
const MAX_COLUMNS = 250;
const DECIMAL = /^-?\d+[.,]\d+$/;
const DOTTED_TEMPLATE = /\bdd+\.mm[.ms]*/i;

/**
 * Splits a sheet into its tables. Each row of headings starts one, and titles above the first are
 * dropped.
 */
export function findTables(text: string): CsvTable[] {
  const delimiter = chooseDelimiter(text.slice(0, SAMPLE_LENGTH));
  const rows = parseRows(text, delimiter);
  const starts = rows.flatMap((_, index) => (isHeadingRow(rows, index) ? index : []));
  const tables = starts.map((start, index) => headedTable(rows.slice(start, starts[index + 1])));

  const above = rows.slice(0, starts[0]);
  const holdsMarks = sampleOf(above).some((cells) => findPositionsIn(cells).length > 0);
  if (holdsMarks || tables.length === 0) tables.unshift(unheadedTable(above));

  // A title such as "All numbers are DD.MMmm" holds for each table with one spelling.
  const [template = ""] = DOTTED_TEMPLATE.exec(sampleOf(above).join()) ?? [];
  for (const { spellings } of tables.filter((table) => table.spellings.length === 1)) {
    for (const angle of spellings[0]) angle.notation ??= notationIn(template);
  }
  return tables.map((table) => ({ ...table, delimiter }));
}

const sampleOf = (rows: CsvRow[], start = 0) =>
  rows.slice(start, start + SAMPLE_ROWS).map(({ cells }) => cells);

/** Picks the delimiter that yields headings or, failing that, positions. */
function chooseDelimiter(text: string): string {
  const samples = DELIMITERS.map((delimiter) =>
    Papa.parse<string[]>(text, { delimiter, preview: SAMPLE_ROWS }).data.map((cells) =>
      cells.slice(0, MAX_COLUMNS).map(tidy),
    ),
  );
  const measures = [
    (cells: string[]) => findAngleColumns(cells).length,
    (cells: string[]) => findWholePositions(cells).length * (cells.length - 1),
    (cells: string[]) => Math.min(findPositionsIn(cells).length, 1),
  ];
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
      const refuse = (cause: string) => new MarksError(`Row ${number} ${cause}`);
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

function isHeadingRow(rows: CsvRow[], index: number): boolean {
  const { cells } = rows[index];
  // "GPS" or "Y" could as well be a title or a remark, so it needs numbers under it.
  const isHeading = (column: number) =>
    /lat/i.test(cells[column]) ||
    sampleOf(rows, index + 1).some((below) => isLikeAngle(below[column]));
  return (
    !cells.some((cell) => DECIMAL.test(cell)) &&
    [...findAngleColumns(cells), ...findWholePositions(cells)].some(isHeading) &&
    findPositionsIn(cells).length === 0
  );
}

/**
 * Builds a table whose first row is its headings. A row of units under them, such as "DD.MMmm", is
 * joined to them.
 */
function headedTable([first, ...rows]: CsvRow[]) {
  const sample = sampleOf(rows);
  const spellings = findHeadedPositions(first.cells, sample);
  const [units = []] = sample;
  const underPosition = spellings.flatMap((columns) => numberCells(units, columns)).filter(Boolean);
  if (underPosition.length === 0 || !underPosition.every(isUnitsCell)) {
    return { headings: first.cells, spellings, rows };
  }
  const headings = Array.from({ length: Math.max(first.cells.length, units.length) }, (_, index) =>
    [first.cells[index], units[index] && `(${units[index]})`].filter(Boolean).join(" "),
  );
  return { headings, spellings: findHeadedPositions(headings, sample), rows: rows.slice(1) };
}

/** Builds a table from rows with no headings, or with headings in words that name no position. */
function unheadedTable(rows: CsvRow[]) {
  const columns = findPositionByValues(sampleOf(rows));
  if (!columns) {
    throw new MarksError(
      'No columns are headed "Latitude" and "Longitude", or "Position", and the values do not show which they are. Add those headings above the marks, and save the sheet as "CSV UTF-8".',
    );
  }
  const start = rows.findIndex(({ cells }) => findPositionsIn(cells).length > 0);
  const headings = rows[start - 1]?.cells ?? [];
  const words = new Set(numberCells(headings, columns).filter((cell) => /^[a-z]\D*$/i.test(cell)));
  if (words.size < columns.length) return { headings: [], spellings: [columns], rows };
  for (const angle of columns) angle.notation = notationIn(headings[angle.parts[0]]);
  return { headings, spellings: [columns], rows: rows.slice(start) };
}
