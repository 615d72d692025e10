import { getBOMEncoding, legacyHookDecode, TextDecoder } from "@exodus/bytes/encoding-lite.js";
import { uniqBy } from "es-toolkit/array";
import { type BeforeStep, phaseOf } from "../util/steps";
import { sourceOfBytes } from "./byteSource";
import { type CsvRow, type RowMeasure, splitRows } from "./csvRows";
import { checkFileSize, ImportError } from "./refusals";
import { readText } from "./textPieces";
import { readXlsx } from "./xlsx";
import { isZip, openZip } from "./zip";

/** The cells of a CSV file, or of one sheet of a workbook. */
export interface CellSheet {
  name?: string;
  isHidden?: boolean;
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
const BYTES_PER_STEP = 4096;
const LINE_BREAKS = [10, 13];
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
  const source = sourceOfBytes(bytes);
  if (await isZip(source)) {
    const entries = await openZip(source, phaseOf(beforeStep, 0, 0));
    const hasCommentsOrPictures = [...entries.keys()].some((name) =>
      /^xl\/(comments|media)/.test(name),
    );
    return { sheets: await readXlsx(entries, beforeStep), hasCommentsOrPictures };
  }
  const decoder = new TextDecoder(getBOMEncoding(bytes) ?? encoding);
  const decode = (piece: Uint8Array) => decoder.decode(piece, { stream: true });
  const text = (await readText(source, phaseOf(beforeStep, 0, 0.1), decode)) + decoder.decode();
  if (!/\S/.test(text)) throw new ImportError("This file is empty.");
  if (NOT_A_TABLE.test(text)) {
    throw new ImportError("Blueseam cannot read this kind of file. Save the sheet as XLSX or CSV.");
  }
  return { sheets: [await splitRows(text, measures, phaseOf(beforeStep, 0.1, 1))] };
}

/**
 * How the first word that is not UTF-8 reads in each code page, for the user to choose. A file does
 * not say which it is in. Empty if there is no such word.
 */
export async function sampleEncodings(bytes: Uint8Array, beforeStep: BeforeStep) {
  if (getBOMEncoding(bytes) || (await isZip(sourceOfBytes(bytes)))) return [];
  for (let start = 0, end = 0; start < bytes.length; start = end) {
    await beforeStep(start / bytes.length);
    end = start + BYTES_PER_STEP;
    while (end < bytes.length && !LINE_BREAKS.includes(bytes[end])) end++;
    const lines = bytes.subarray(start, end);
    const text = legacyHookDecode(lines);
    const first = text.indexOf("\uFFFD");
    if (first >= 0) return sampleLine(lines, text.slice(0, first).split(/[\r\n]/).length - 1);
  }
  return [];
}

function sampleLine(lines: Uint8Array, index: number) {
  const samples = CODE_PAGES.map((page) => {
    const decoded = legacyHookDecode(lines, page.encoding).split(/[\r\n]/)[index];
    return { ...page, sample: /[^,;\t|"]{0,20}[^\0-\x7F][^,;\t|"]{0,20}/.exec(decoded)?.[0] ?? "" };
  });
  const distinct = uniqBy(samples, ({ sample }) => sample);
  return distinct.length > 1 ? distinct : [];
}
