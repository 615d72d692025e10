import { sumBy } from "es-toolkit/math";
import { readSheets, sampleEncodings } from "../../exchange/readSheets";
import { ImportError } from "../../exchange/refusals";
import { counted } from "../../format/units";
import { MAX_NOTE_LENGTH } from "../../records";
import type { NewRecord } from "../../sync";
import { type BeforeStep, NONSTOP, phaseOf } from "../../util/steps";
import { importIdOf } from "../importId";
import { type Ask, collectQuestions, type SheetAnswers, type SheetQuestion } from "./questions";
import { RowCells, RowError } from "./rowCells";
import { type LogSetting, momentReaders, type RowDay } from "./rowMoment";
import { recordsReader } from "./rowRecords";
import {
  findLogTables,
  type LogColumn,
  type LogTable,
  POSITION_ROLES,
  ROWS_PER_STEP,
  SIGNS_OF_LOG,
} from "./tables";

export const MAX_LOG_ROWS = 50_000;

const TOTAL = /^([\w-]+ ){0,2}(sub-?)?totals?\b|^(sum|average|avg|mean)\b/i;
const YEAR = /\b(19|20)\d\d\b/g;

type Drafts<Kind extends "catches" | "observations" | "days"> = (NewRecord<Kind> & {
  id: string;
})[];

/** The records in an old log. A dated row with no fish becomes a note on its day. */
export interface LogDrafts {
  catches: Drafts<"catches">;
  observations: Drafts<"observations">;
  days: Drafts<"days">;
}

/** What was not read as it stands. Each line starts with its row, as in "Row 12: …". */
interface Leftovers {
  /** Titles and totals. */
  skippedRows: string[];
  unreadRows: string[];
  /** Cells that went into their row's note instead of a field. */
  unreadCells: string[];
  shortenedNotes: string[];
}

export interface OldLog extends LogDrafts, Leftovers {
  /** What the sheet leaves in doubt. */
  questions: SheetQuestion[];
  /** How each column was read: what it holds, and its unit or the order of its dates. */
  columns: (Pick<LogColumn, "heading"> & {
    example: NonNullable<LogColumn["example"]>;
    role: SheetQuestion;
    format?: SheetQuestion;
  })[];
  /** How each name of a fish was read. */
  species: SheetQuestion[];
  hasCommentsOrPictures?: boolean;
}

/**
 * Opens a spreadsheet of catches, and gives the function that reads it by the angler's answers so far.
 * Both throw an `ImportError`.
 */
export async function openOldLog(bytes: Uint8Array, setting: LogSetting, whileOpening = NONSTOP) {
  const asUtf8 = await readSheets(bytes, SIGNS_OF_LOG, whileOpening);
  checkRowCount(sumBy(asUtf8.sheets, ({ rows }) => rows.length));
  const samples = await sampleEncodings(bytes, phaseOf(whileOpening, 1, 1));
  const choices = samples.map(({ encoding, name, sample }) => ({
    value: encoding,
    label: sample,
    detail: name,
  }));

  return async function readOldLog(answers: SheetAnswers, beforeStep = NONSTOP): Promise<OldLog> {
    const { ask, questions } = collectQuestions(answers);
    const atStart = phaseOf(beforeStep, 0, 0);
    const encoding =
      choices.length > 0 && ask({ key: "encoding", text: "Which reads right?", choices });
    const { sheets, hasCommentsOrPictures } = encoding
      ? await readSheets(bytes, SIGNS_OF_LOG, atStart, encoding)
      : asUtf8;
    const { tables, columns } = await findLogTables(sheets, ask, atStart);
    if (columns.length === 0) {
      throw new ImportError(
        'No catches were found. Each needs a row with its date, under headings such as "Date" and "Species".',
      );
    }
    const read = await readTables(tables, columns, setting, ask, beforeStep);
    const asked = [...questions.values()];
    return {
      ...read,
      hasCommentsOrPictures,
      questions: asked.filter(({ isEvident }) => !isEvident),
      species: asked.filter(({ key }) => key.startsWith("species:")),
      columns: columns.map(({ key, heading, cells: [first], example }) => ({
        heading,
        example: example ?? { written: first, read: first },
        role: questions.get(`role:${key}`)!,
        format: questions.get(`format:${key}`),
      })),
    };
  };
}

function checkRowCount(count: number): void {
  if (count > MAX_LOG_ROWS) {
    throw new ImportError(
      `This file holds over ${counted(MAX_LOG_ROWS, "row")} or catches. Import it in parts.`,
    );
  }
}

async function readTables(
  tables: LogTable[],
  columns: LogColumn[],
  setting: LogSetting,
  ask: Ask,
  beforeStep: BeforeStep,
) {
  const atStart = phaseOf(beforeStep, 0, 0);
  const { readDay, readLoggedAt } = await momentReaders(columns, setting, ask, atStart);
  const readRecords = await recordsReader(columns, setting.home, ask, atStart);
  const drafts: Omit<LogDrafts, "days"> = { catches: [], observations: [] };
  const left: Leftovers = { skippedRows: [], unreadRows: [], unreadCells: [], shortenedNotes: [] };
  const dayNotes = new Map<string, string>();
  const daysWithFish = new Set<string>();
  const repeats = new Map<string, number>();
  const years = new Map(tables.map(({ sheet }) => [sheet, yearIn(sheet.name ?? "")]));

  function addRow(row: RowCells, table: LogTable, date: RowDay, place: string) {
    const { catches, observations } = readRecords(row, readLoggedAt(row, table.spellings, date));
    const isBlankDay = catches.length + observations.length === 0;
    // A day's record has no field for these.
    if (isBlankDay) row.giveBack(row.find("time", "species", ...POSITION_ROLES));
    const lines = isBlankDay ? [dayNotes.get(date.day), row.note()] : [row.note()];
    const whole = lines.filter(Boolean).join("\n");
    const note = whole.slice(0, MAX_NOTE_LENGTH).trim() || undefined;
    if (whole.length > MAX_NOTE_LENGTH)
      left.shortenedNotes.push(`${place}: …${whole.slice(MAX_NOTE_LENGTH)}`);
    left.unreadCells.push(...row.unread.map((cell) => `${place}, ${cell}`));
    if (isBlankDay) dayNotes.set(date.day, note ?? "");
    else daysWithFish.add(date.day);

    // By the cells as written, so that a second import with other answers adds nothing.
    const borrowedDay = row.find("date").length > 0 ? date.day.slice(0, 4) : date.day;
    const content = importIdOf([borrowedDay, ...row.cells].join("\n").trimEnd());
    function identify<Draft>(draft: Draft) {
      repeats.set(content, (repeats.get(content) ?? 0) + 1);
      return { ...draft, note, id: importIdOf(`${content} ${repeats.get(content)}`) };
    }
    drafts.catches.push(...catches.map(identify));
    drafts.observations.push(...observations.map(identify));
    checkRowCount(drafts.catches.length);
  }

  const rowTotal = sumBy(tables, ({ rows }) => rows.length);
  let rowCount = 0;
  for (const table of tables) {
    const { sheet, rows } = table;
    let above: readonly string[] = [];
    let dayAbove: string | undefined;
    for (const { number, cells } of rows) {
      if (++rowCount % ROWS_PER_STEP === 0) await beforeStep(rowCount / rowTotal);
      const place = years.size > 1 ? `${sheet.name}, row ${number}` : `Row ${number}`;
      const text = () => cells.filter(Boolean).join(", ");
      const row = new RowCells(cells, table.columns, above);
      above = row.cells;
      if (isTitleOrTotal(row)) {
        left.skippedRows.push(`${place}: ${text()}`);
        if (!cells.some((cell) => TOTAL.test(cell)))
          years.set(sheet, yearIn(text()) ?? years.get(sheet));
        dayAbove = undefined;
        continue;
      }
      try {
        const borrowed = dayAbove;
        dayAbove = undefined;
        const date = readDay(row, years.get(sheet)) ?? borrowDay(row, borrowed, place, ask);
        dayAbove = date.day;
        if (cells.slice(table.columns.length).some(Boolean)) {
          throw new RowError("It has more cells than there are headings");
        }
        addRow(row, table, date, place);
      } catch (error) {
        if (!(error instanceof RowError)) throw error;
        left.unreadRows.push(`${place}: ${error.message}. ${text()}`);
      }
    }
  }
  await beforeStep(1);
  const days: LogDrafts["days"] = [];
  dayNotes.forEach((note, id) => {
    if (note || !daysWithFish.has(id))
      days.push({ id, note: note || undefined, importedNote: note });
  });
  return { ...drafts, days, ...left };
}

/** The year in a title or a sheet's name, if it has just one. */
function yearIn(text: string): number | undefined {
  const years = text.match(YEAR);
  return years?.length === 1 ? Number(years[0]) : undefined;
}

function isTitleOrTotal(row: RowCells): boolean {
  const filled = row.cells.filter(Boolean);
  const date = row.text("date") ?? row.text("dayOfMonth") ?? "";
  const hasDate = /\d/.test(date.replace(YEAR, "")) && !TOTAL.test(date);
  if (hasDate) return row.find("species", "time").some((index) => TOTAL.test(row.cells[index]));
  const [speciesIndex = Infinity] = row.find("species");
  const isTitle =
    filled.length === 1 &&
    row.find("note").length === 0 &&
    (speciesIndex === Infinity || yearIn(filled[0]) !== undefined);
  // After a fish's name, "Mean Green" is its lure and "average" its size.
  const labels = row.cells.filter(
    (cell, index) =>
      row.columns[index]?.role !== "note" && (index <= speciesIndex || /total/i.test(cell)),
  );
  return row.columns.length === 0 || isTitle || labels.some((cell) => TOTAL.test(cell));
}

/** Many logs write a date once, above all of its fish. A row of bare numbers is more likely a total. */
function borrowDay(row: RowCells, day: string | undefined, place: string, ask: Ask): RowDay {
  const choices = [
    { value: "above", label: "The day above" },
    { value: "none", label: "Leave such rows out" },
  ];
  const question = { key: "undated", text: `${place} has no date. Which day is it?`, choices };
  const hasWords = row.cells.some((cell) => /[a-z]{3}|:/i.test(cell));
  if (day && (hasWords || row.text("species")) && ask(question) === "above") return { day };
  throw new RowError("It has no date");
}
