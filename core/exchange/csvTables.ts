import { type BeforeStep, forEachInSteps, mapInSteps, phaseOf } from "../util/steps";
import {
  findAngleColumns,
  findHeadedPositions,
  findWholePositions,
  isUnitsCell,
  type PositionColumns,
} from "./csvColumns";
import { notationIn } from "./csvNotation";
import { numberCells } from "./csvPosition";
import { type CsvRow, joinUnitsRow, type RowMeasure, sampleOf, splitRows } from "./csvRows";
import { findPositionByValues, findPositionsIn, isLikeAngle } from "./csvValues";
import { ImportError } from "./refusals";

/** Rows that share their columns. A sheet may hold several tables, one below the other. */
export interface CsvTable {
  /** Empty where the table has none. */
  headings: string[];
  spellings: PositionColumns[];
  rows: CsvRow[];
  delimiter: string;
}

export const ROWS_PER_STEP = 25;
const DECIMAL = /^-?\d+[.,]\d+$/;
const DOTTED_TEMPLATE = /\bdd+\.mm[.ms]*/i;
/** The right delimiter yields headings or, failing that, positions. */
const SIGNS_OF_MARKS: RowMeasure[] = [
  (cells) => findAngleColumns(cells).length,
  (cells) => findWholePositions(cells).length * (cells.length - 1),
  (cells) => Math.min(findPositionsIn(cells).length, 1),
];

/**
 * Splits a sheet into its tables. Each row of headings starts one, and titles above the first are
 * dropped.
 */
export async function findTables(text: string, beforeStep: BeforeStep): Promise<CsvTable[]> {
  const { rows, delimiter } = await splitRows(text, SIGNS_OF_MARKS, phaseOf(beforeStep, 0, 0.2));
  const starts: number[] = [];
  await forEachInSteps(rows, ROWS_PER_STEP, phaseOf(beforeStep, 0.2, 0.99), (_, index) => {
    if (isHeadingRow(rows, index)) starts.push(index);
  });
  const tables = await mapInSteps(starts, 1, phaseOf(beforeStep, 0.99, 1), (start, index) =>
    headedTable(rows.slice(start, starts[index + 1])),
  );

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
  const headings = joinUnitsRow(first.cells, units);
  return { headings, spellings: findHeadedPositions(headings, sample), rows: rows.slice(1) };
}

/** Builds a table from rows with no headings, or with headings in words that name no position. */
function unheadedTable(rows: CsvRow[]) {
  const columns = findPositionByValues(sampleOf(rows));
  if (!columns) {
    throw new ImportError(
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
