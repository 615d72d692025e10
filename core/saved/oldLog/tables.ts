import { range } from "es-toolkit/math";
import {
  findHeadedPositions,
  indexesOf,
  isUnitsCell,
  plainHeading,
  type PositionColumns,
  singleColumn,
} from "../../exchange/csvColumns";
import { numberCells } from "../../exchange/csvPosition";
import { type CsvRow, joinUnitsRow, type RowMeasure, sampleOf } from "../../exchange/csvRows";
import { findPositionByValues, hasHemisphere } from "../../exchange/csvValues";
import type { CellSheet } from "../../exchange/readSheets";
import { ImportError, quoted } from "../../exchange/refusals";
import { keysOf } from "../../util/collections";
import { type BeforeStep, forEachInSteps } from "../../util/steps";
import { CELLS_PER_STEP } from "./cells";
import { parseWrittenDate } from "./dates";
import type { Ask } from "./questions";
import { guessRoles, isBareDepth, isUnitWord, type Role, roleOfHeading, ROLES } from "./roles";

/** A column of the file. Tables that have the same heading share one, and so one set of answers. */
export interface LogColumn {
  key: string;
  heading: string;
  role: Role;
  /** Its filled cells. */
  cells: string[];
  /** The first cell that was read, and what it was read as. */
  example?: { written: string; read: string };
}

export interface LogTable {
  sheet: CellSheet;
  columns: LogColumn[];
  spellings: PositionColumns[];
  rows: CsvRow[];
}

const GAP = /^([-–—?.]*|n\/?a|#n\/a|null|nan)$/i;
const TEMPLATE = /^([dmy]+ [dmy]+( [dmy]+)?|h+ mm( ss)?|24 hr?|local|y n)$/;
export const POSITION_ROLES: Role[] = ["latitude", "longitude", "position"];
const SUMMARY_NAME = /\b(bests?|pbs?|biggest|top|summary|totals?|stats|pivot|example|copy)\b/i;
const ROLE_CHOICES = keysOf(ROLES).map((value) => ({ value, label: ROLES[value].label }));
const MAX_TABLES = 1000;
export const ROWS_PER_STEP = 10;

/** Whether a cell is empty, or says only that nothing is known. */
export const isGap = (cell = "") => GAP.test(cell);

/** The right delimiter yields headings or, failing that, dates. */
export const SIGNS_OF_LOG: RowMeasure[] = [
  (cells) => (isHeadingRow(cells) ? cells.filter(roleOfHeading).length : 0),
  (cells) => (cells.some(parseWrittenDate) ? cells.length - 1 : 0),
];

function isHeadingRow(cells: readonly string[]): boolean {
  if (cells.some((cell) => /^-?\d/.test(cell) && !/[a-z]{2}/i.test(cell))) return false;
  const roles = cells.map((cell) => (/^day$/i.test(cell) ? "date" : cell && roleOfHeading(cell)));
  const namesDay = roles.includes("date") || roles.includes("month");
  return namesDay && roles.filter(Boolean).length > 1 && !cells.some(parseWrittenDate);
}

/** Where a sheet's tables start. Without known headings, the one table starts at the first date. */
async function findStarts(rows: readonly CsvRow[], beforeStep: BeforeStep) {
  const headed: { index: number; isHeaded: boolean }[] = [];
  await forEachInSteps(rows, ROWS_PER_STEP, beforeStep, ({ cells }, index) => {
    if (isHeadingRow(cells)) headed.push({ index, isHeaded: true });
  });
  if (headed.length > 0) return headed;
  const isWide = (cells: string[]) => cells.filter(Boolean).length > 1;
  let index = -1;
  await forEachInSteps(rows, ROWS_PER_STEP, beforeStep, ({ cells }, at) => {
    if (index < 0 && isWide(cells) && cells.some(parseWrittenDate)) index = at;
  });
  if (index < 0) return [];
  const isHeaded = index > 0 && isWide(rows[index - 1].cells);
  return [{ index: isHeaded ? index - 1 : index, isHeaded }];
}

/** Asks about a workbook's sheet that may list something else, such as fuel, or repeat the others' fish. */
function listsCatches(sheet: CellSheet, headingIndex: number, ask: Ask): boolean {
  const { name = "", rows, isHidden } = sheet;
  const roles = rows[headingIndex].cells.map(roleOfHeading);
  const namesFish = roles.includes("species") || roles.includes("tally");
  if (namesFish && !isHidden && !SUMMARY_NAME.test(name)) return true;
  const choices = [
    { value: "yes", label: "Import it" },
    { value: "no", label: "Leave it out" },
  ];
  return (
    ask({ key: `sheet:${name}`, text: `Does the sheet ${quoted(name)} list catches?`, choices }) ===
    "yes"
  );
}

function splitHeadings([first, ...rows]: CsvRow[]) {
  const isUnits = (cell: string) => {
    const plain = plainHeading(cell);
    return (
      plain === "" ||
      isUnitsCell(cell) ||
      TEMPLATE.test(plain) ||
      plain.split(" ").every(isUnitWord)
    );
  };
  return rows[0]?.cells.every(isUnits)
    ? { headings: joinUnitsRow(first.cells, rows[0].cells), rows: rows.slice(1) }
    : { headings: first.cells, rows };
}

/**
 * Finds the tables of a file's sheets, and what each column holds. The rows above a sheet's first
 * table make one with no columns.
 */
export async function findLogTables(
  sheets: readonly CellSheet[],
  ask: Ask,
  beforeStep: BeforeStep,
) {
  const columns = new Map<string, LogColumn>();
  const tables: LogTable[] = [];
  for (const sheet of sheets) {
    const found = await findStarts(sheet.rows, beforeStep);
    const isWanted =
      sheets.length === 1 || (found.length > 0 && listsCatches(sheet, found[0].index, ask));
    const starts = isWanted ? found : [];
    if (tables.length + starts.length > MAX_TABLES) {
      throw new ImportError(`This file holds over ${MAX_TABLES} tables. Import it in parts.`);
    }
    tables.push({ sheet, columns: [], spellings: [], rows: sheet.rows.slice(0, starts[0]?.index) });
    for (const [at, { index, isHeaded }] of starts.entries()) {
      const all = sheet.rows.slice(index, starts[at + 1]?.index);
      const { headings, rows } = isHeaded ? splitHeadings(all) : { headings: [], rows: all };
      const described = await describeColumns({ sheet, headings, rows }, columns, ask, beforeStep);
      tables.push({ sheet, rows, ...described });
    }
  }
  return { tables, columns: [...columns.values()].filter(({ cells }) => cells.length > 0) };
}

async function describeColumns(
  { sheet, headings, rows }: { sheet: CellSheet; headings: string[]; rows: CsvRow[] },
  known: Map<string, LogColumn>,
  ask: Ask,
  beforeStep: BeforeStep,
) {
  // Between commas, a cell past the headings means that one before it was split.
  const width =
    sheet.delimiter === "," && headings.length > 0
      ? headings.length
      : rows.reduce((most, { cells }) => Math.max(most, cells.length), headings.length);
  const found = range(width).map((index) => ({
    heading: headings[index] ?? "",
    cells: [] as string[],
  }));
  await forEachInSteps(rows, Math.ceil(CELLS_PER_STEP / width), beforeStep, ({ cells }) =>
    found.forEach((column, index) => isGap(cells[index]) || column.cells.push(cells[index])),
  );
  const samples = found.map((one) => ({ ...one, cells: one.cells.slice(0, 100) }));
  const guesses = await guessRoles(samples, beforeStep);
  await beforeStep(1);
  const guessedSpellings = findSpellings(headings, sampleOf(rows), guesses);
  for (const spelling of guessedSpellings) {
    spelling.forEach((angle, axis) => {
      for (const index of indexesOf([angle]))
        guesses[index] = POSITION_ROLES[spelling.length === 2 ? axis : 2];
    });
  }

  await beforeStep(1);
  const names = found.map(
    ({ heading }, index) => heading.replace(/\s+/g, " ") || `Column ${index + 1}`,
  );
  const columns = names.map((heading, index) => {
    const twins = names.slice(0, index).filter((other) => other === heading).length;
    const key = `${heading.toLowerCase()}${"+".repeat(twins)}`;
    const column: LogColumn = known.get(key) ?? { key, heading, role: guesses[index], cells: [] };
    const { cells } = found[index];
    if (column.cells.length === 0 && cells.length > 0) {
      const guess = isBareDepth(heading) ? chooseDepthRole(heading, guesses, ask) : guesses[index];
      const text = `What is in ${quoted(heading)}?`;
      column.role = ask({ key: `role:${key}`, text, choices: ROLE_CHOICES }, guess) as Role;
    }
    column.cells = column.cells.concat(cells);
    known.set(key, column);
    return column;
  });

  const isCorrected = columns.some(
    ({ role }, index) =>
      role !== guesses[index] && [role, guesses[index]].some((one) => POSITION_ROLES.includes(one)),
  );
  return { columns, spellings: isCorrected ? spellingsByRole(columns) : guessedSpellings };
}

function chooseDepthRole(heading: string, others: readonly Role[], ask: Ask): Role {
  if (others.includes("depthM")) return "hookDepthM";
  if (others.includes("hookDepthM")) return "depthM";
  const choices = [
    { value: "depthM", label: "The water" },
    { value: "hookDepthM", label: "The hook" },
  ];
  return ask({ key: "depthOf", text: `${quoted(heading)} is the depth of what?`, choices }) as Role;
}

/** The position's columns, by their headings or else by the values of columns that hold nothing known. */
function findSpellings(headings: string[], sample: string[][], roles: Role[]): PositionColumns[] {
  const headed = findHeadedPositions(headings, sample);
  if (headed.length > 0) return headed;
  const spare = sample.map((cells) =>
    roles.map((role, index) => (role === "detail" && cells[index]) || ""),
  );
  const found = findPositionByValues(spare);
  const isPosition = (cells: string[], columns: PositionColumns) =>
    hasHemisphere(cells, columns) || /[.,]\d{3}/.test(numberCells(cells, columns).join(" "));
  return found && spare.some((cells) => isPosition(cells, found)) ? [found] : [];
}

/** The position's columns as the angler named them. Several of one angle are its degrees, minutes and seconds. */
function spellingsByRole(columns: readonly LogColumn[]): PositionColumns[] {
  const [lat, lon, both] = POSITION_ROLES.map((wanted) => {
    const parts = columns.flatMap(({ role }, index) => (role === wanted ? index : []));
    return parts.length === 1
      ? singleColumn(parts[0], columns[parts[0]].heading)
      : { parts, letters: [] };
  });
  const spellings: PositionColumns[] = [[lat, lon], [both]];
  return spellings.filter((angles) => angles.every(({ parts }) => parts.length > 0));
}
