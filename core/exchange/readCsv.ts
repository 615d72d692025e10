import { uniq } from "es-toolkit/array";
import { range } from "es-toolkit/math";
import type { LatLon } from "../geo";
import { unlessRefused } from "../position";
import { type BeforeStep, forEachInSteps, partOf, phaseOf } from "../util/steps";
import { indexesOf, plainHeading } from "./csvColumns";
import { numberCells, readPosition } from "./csvPosition";
import type { CsvRow } from "./csvRows";
import { type CsvTable, findTables, ROWS_PER_STEP } from "./csvTables";
import { findPositionsIn, hasHemisphere } from "./csvValues";
import { type MarkPoint, type Marks, noMarks, placeRefusal } from "./marks";
import { ImportError, quoted } from "./refusals";

const PLACE =
  "(way ?point|wpt?|mark|(hot)?spot|point|site|place|location|reef|wreck|ground|hole)s?";
/** Headings of a name, the likeliest first. */
const NAMES = [
  /^name$/,
  new RegExp(`\\b${PLACE} ?name$|^name of`),
  /^(title|label|ident)$/,
  new RegExp(`\\b${PLACE}$`),
  /name$/,
];
const NOTES = [/^desc(ription)?$/, /^notes?$/, /^(comments?|cmt)$/, /^remarks?$/];
/** Headings of words that describe a mark and do not name it. */
const DETAILS = /\b(depth|species|fish|date|time|sym(bol)?|icon|colou?r|type|bottom|lure|bait)\b/;

/**
 * Reads a spreadsheet with one waypoint per row. Rows with no position are skipped and listed, and
 * no other cell is dropped.
 */
export async function readCsv(
  text: string,
  near: LatLon | undefined,
  beforeStep: BeforeStep,
): Promise<Marks> {
  // Its rows come in three shapes, and those of its routes look like marks at 0, 0.
  if (/^\*+ RAYTECH /.test(text)) {
    throw new ImportError("This is RayTech’s own format, not a table. Export your marks as GPX.");
  }
  const marks = noMarks();
  const tables = await findTables(text, phaseOf(beforeStep, 0, 0.4));
  for (const [index, table] of tables.entries()) {
    const textColumns = findTextColumns(table);
    const inTable = partOf(phaseOf(beforeStep, 0.4, 1), index, tables.length);
    await forEachInSteps(table.rows, ROWS_PER_STEP, inTable, (row) => {
      const found = locateRow(row, table, near);
      if (found) {
        marks.waypoints.push({ ...found.point, ...readTexts(found.rest, table, textColumns) });
      } else {
        marks.skippedRows ??= [];
        marks.skippedRows.push({ number: row.number, text: row.cells.filter(Boolean).join(", ") });
      }
    });
  }
  return marks;
}

/** A row's position, and its cells with those of the position blanked. Undefined if it has none. */
function locateRow({ number, cells }: CsvRow, table: CsvTable, near?: LatLon) {
  const { headings, delimiter } = table;
  const refuse = (cause: string) =>
    new ImportError(`Row ${number}, ${quoted(cells.join(delimiter))}, ${cause}`);
  const spellings = table.spellings.filter((one) => /\d/.test(numberCells(cells, one).join()));
  const read = () => readPosition(cells, spellings, near);

  if (spellings.length === 0 || (isSectionTitle(cells) && !unlessRefused(read))) {
    // The row may have slipped sideways, or have been pasted in with another delimiter.
    const pieces = cells.flatMap((cell) => cell.split(cell.includes(".") ? /[,;\t|]/ : /[;\t|]/));
    if (!findPositionsIn(pieces).some((columns) => hasHemisphere(pieces, columns)))
      return undefined;
    throw refuse("has a position outside the columns of the other rows. Move it under them.");
  }
  if (headings.length > 0 && cells.slice(headings.length).some(Boolean)) {
    throw refuse(
      `has more cells than there are headings. Put quotation marks around any value with ${quoted(delimiter)} in it.`,
    );
  }
  if (delimiter === "," && isSplitAtDecimalCommas(cells, indexesOf(spellings[0]))) {
    throw refuse("seems to use commas both between cells and before decimals. Use decimal points.");
  }
  try {
    const { point, used } = read();
    const taken = used.flatMap(indexesOf);
    return { point, rest: cells.map((cell, index) => (taken.includes(index) ? "" : cell)) };
  } catch (error) {
    const written = spellings.flatMap((one) => numberCells(cells, one)).filter(Boolean);
    throw placeRefusal(error, `Row ${number}, ${quoted(written.join(", "))}`);
  }
}

/** Whether the row is one cell of words or a year, such as "30 fathom line". */
function isSectionTitle(cells: string[]): boolean {
  const [first, ...more] = cells.filter(Boolean);
  return more.length === 0 && /[a-z]{2}|^\d{4}$/i.test(first);
}

/**
 * Whether decimal commas were taken for delimiters. "46,9,-124,7" would otherwise pass for 46°N
 * 9°E.
 */
function isSplitAtDecimalCommas(cells: string[], columns: number[]): boolean {
  const first = Math.min(...columns);
  const isAdjacent = columns.length === 2 && Math.abs(columns[0] - columns[1]) === 1;
  const split = /^(\d+\n\d+\n-\d+(\n|$)|-\d+\n\d+\n\d+\n\d+$)/;
  return isAdjacent && split.test(cells.slice(first, first + 4).join("\n"));
}

/** The columns of names, the likeliest first, and those of notes. */
function findTextColumns({ headings, spellings, rows }: CsvTable) {
  const plain = headings.map(plainHeading);
  const positions = spellings.flatMap(indexesOf);
  const matching = (pattern: RegExp) =>
    plain.flatMap((heading, index) =>
      pattern.test(heading) && !positions.includes(index) ? index : [],
    );
  const [names, notes] = [NAMES.flatMap(matching), NOTES.flatMap(matching)];
  const headingCount = uniq(names.map((index) => plain[index])).length;
  if (spellings.length > 1 && headingCount < uniq(names).length) {
    throw new ImportError("This sheet has lists side by side. Put them one below the other.");
  }
  if (names.length > 0) return { names, notes };

  // With no heading that says so, the names are in the first spare column of words.
  const marks = rows.filter(({ cells }) => /\d/.test(cells[positions[0]] ?? ""));
  const width = marks.reduce((most, { cells }) => Math.max(most, cells.length), 0);
  const spare = range(width).filter(
    (index) => ![...positions, ...notes].includes(index) && !DETAILS.test(plain[index] ?? ""),
  );
  const worded = spare.find((index) =>
    marks.some(({ cells }) => /^[^\d-]/.test(cells[index] ?? "")),
  );
  const name = worded ?? (headings.length === 0 ? spare.at(0) : undefined);
  return { names: name === undefined ? [] : [name], notes };
}

/** The name, and a note of every other cell. A cell that is not headed as a note keeps its heading. */
function readTexts(
  cells: string[],
  { headings }: CsvTable,
  { names, notes }: ReturnType<typeof findTextColumns>,
): Pick<MarkPoint, "name" | "note"> {
  const named = names.find((index) => cells[index]);
  const details = cells.map((cell, index) => {
    if (!cell || index === named || notes.includes(index)) return "";
    return headings[index] ? `${headings[index]}: ${cell}` : cell;
  });
  const lines = [...uniq(notes.map((index) => cells[index])), ...details].filter(Boolean);
  return {
    name: named === undefined ? undefined : cells[named],
    note: lines.join("\n") || undefined,
  };
}
