import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { uniqBy } from "es-toolkit/array";
import type { BeforeStep } from "../util/steps";
import { type CsvRow, type RowMeasure, splitRows } from "./csvRows";
import { checkFileSize, ImportError } from "./refusals";
import { readXlsx } from "./xlsx";
import { isZip, openZip, sourceOfBytes } from "./zip";

/** The cells of a CSV file, or of one sheet of a workbook. */
export interface CellSheet {
  name?: string;
  rows: CsvRow[];
  delimiter?: string;
}

/** The code pages in which spreadsheets save a plain CSV. */
const CODE_PAGES = [
  { encoding: "windows-1252", name: "Windows" },
  { encoding: "macintosh", name: "Mac" },
  { encoding: "windows-1250", name: "Central European" },
  { encoding: "windows-1251", name: "Cyrillic" },
  { encoding: "utf-8", name: "UTF-8" },
];
/** Matches the start of a binary file, such as an XLS or a PDF, or of markup. */
const NOT_A_TABLE = /^(\s*<|%PDF|[^]{0,600}\0)/;

/**
 * Reads the cells of an XLSX or a CSV file. A CSV is in `encoding` unless it has a byte order mark.
 * Throws an `ImportError`.
 */
export async function readSheets(
  bytes: Uint8Array,
  measures: readonly RowMeasure[],
  beforeStep: BeforeStep,
  encoding?: string,
): Promise<{ sheets: CellSheet[]; hasCommentsOrPictures?: boolean }> {
  checkFileSize(bytes.length);
  if (isZip(bytes)) {
    const entries = await openZip(sourceOfBytes(bytes));
    const hasCommentsOrPictures = [...entries.keys()].some((name) =>
      /^xl\/(comments|media)/.test(name),
    );
    return { sheets: await readXlsx(entries, beforeStep), hasCommentsOrPictures };
  }
  const text = legacyHookDecode(bytes, encoding).replace(/\r\n?/g, "\n");
  if (text.trim() === "") throw new ImportError("This file is empty.");
  if (NOT_A_TABLE.test(text)) {
    throw new ImportError("Blueseam cannot read this kind of file. Save the sheet as XLSX or CSV.");
  }
  return { sheets: [await splitRows(text, measures, beforeStep)] };
}

/**
 * How the first word that is not UTF-8 reads in each code page, for the user to choose. A file does
 * not say which it is in. Empty if there is no such word.
 */
export function sampleEncodings(bytes: Uint8Array) {
  const lineIn = (text: string, index: number) => text.split(/[\r\n]/, index + 1)[index];
  const text = isZip(bytes) ? "" : legacyHookDecode(bytes);
  const first = text.indexOf("\uFFFD");
  if (first < 0) return [];
  const line = text.slice(0, first).split(/[\r\n]/).length - 1;
  const samples = CODE_PAGES.map((page) => {
    const decoded = lineIn(legacyHookDecode(bytes, page.encoding), line);
    return { ...page, sample: /[^,;\t|"]{0,20}[^\0-\x7F][^,;\t|"]{0,20}/.exec(decoded)?.[0] ?? "" };
  });
  const distinct = uniqBy(samples, ({ sample }) => sample);
  return distinct.length > 1 ? distinct : [];
}
