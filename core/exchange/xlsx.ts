import { sumBy } from "es-toolkit/math";
import { DAY_MS } from "../time";
import { type BeforeStep, phaseOf } from "../util/steps";
import { sourceOfBytes } from "./byteSource";
import { type CsvRow, MAX_COLUMNS } from "./csvRows";
import { type ElementReader, parseXml } from "./parseXml";
import { checkFileSize, ImportError } from "./refusals";
import { attributeOf, childrenOf, type Element, textOf, wholeTextOf } from "./xml";
import type { ZipEntry } from "./zip";

/** Excel counts days from here, or from 1,462 days later in a workbook from an old Mac. */
const EXCEL_EPOCH = Date.UTC(1899, 11, 30);
const MAC_EPOCH_DAYS = 1462;
/** The number formats that a workbook need not spell out, as far as they show a day or a time. */
const BUILT_IN_FORMATS: Record<string, string | undefined> = {
  ...Object.fromEntries([14, 15, 16, 17].map((id) => [id, "d"])),
  ...Object.fromEntries([18, 19].map((id) => [id, "h AM/PM"])),
  ...Object.fromEntries([20, 21, 45, 46, 47].map((id) => [id, "h"])),
  22: "d h",
};
const PARTS = /^xl\/(workbook|styles|sharedStrings|_rels\/|worksheets\/)/;

interface Lookups {
  strings: string[];
  /** The number format of each cell style. */
  formats: string[];
  epochDays: number;
}

/** Writes one of Excel's day numbers, such as 45477.25, as "2024-07-04 06:00:00". */
export function formatDayNumber(days: number): string {
  const time = Math.round((EXCEL_EPOCH + days * DAY_MS) / 1000) * 1000;
  return new Date(time).toJSON()?.slice(0, 19).replace("T", " ") ?? String(days);
}

/** Reads each sheet of an Excel workbook as the rows that its CSV would have, with dates in ISO order. */
export async function readXlsx(entries: ReadonlyMap<string, ZipEntry>, beforeStep: BeforeStep) {
  const unread = new Map([...entries].filter(([name]) => PARTS.test(name)));
  const size = sumBy([...unread.values()], (entry) => entry.size);
  checkFileSize(size);
  let sizeRead = 0;
  async function readPart(path: string, readers: Record<string, ElementReader> = {}) {
    const entry = unread.get(`xl/${path}`);
    unread.delete(`xl/${path}`);
    const inPart = phaseOf(beforeStep, sizeRead / size, (sizeRead += entry?.size ?? 0) / size);
    const bytes = await entry?.read(phaseOf(inPart, 0, 0.2));
    return parseXml(
      bytes ? sourceOfBytes(bytes) : "<absent/>",
      phaseOf(inPart, 0.2, 1),
      () => readers,
    );
  }

  const [workbook] = childrenOf(await readPart("workbook.xml"), "workbook");
  if (!workbook)
    throw new ImportError("This is not an Excel workbook. Save the sheet as XLSX or CSV.");
  const links = childrenOf(
    await readPart("_rels/workbook.xml.rels"),
    "Relationships",
    "Relationship",
  );
  const targets = new Map(
    links.map((link) => [attributeOf(link, "Id"), attributeOf(link, "Target")]),
  );
  const isFromMac = childrenOf(workbook, "workbookPr").some((properties) =>
    /1|true/.test(attributeOf(properties, "date1904") ?? ""),
  );
  const strings: string[] = [];
  await readPart("sharedStrings.xml", {
    si: { within: ["sst"], read: (text) => void strings.push(joinRuns(text)) },
  });
  const lookups = {
    strings,
    formats: listFormats(await readPart("styles.xml")),
    epochDays: isFromMac ? MAC_EPOCH_DAYS : 0,
  };

  const sheets = [];
  for (const sheet of childrenOf(workbook, "sheets", "sheet")) {
    const path = targets.get(attributeOf(sheet, "id"))?.replace(/^\/xl\//, "") ?? "";
    const rows: CsvRow[] = [];
    let rowCount = 0;
    const read = (row: Element) => void rows.push(...readRow(row, ++rowCount, lookups));
    await readPart(path, { row: { within: ["sheetData"], read } });
    const isHidden = /hidden/i.test(attributeOf(sheet, "state") ?? "");
    sheets.push({ name: attributeOf(sheet, "name"), isHidden, rows });
  }
  return sheets.filter(({ rows }) => rows.length > 0);
}

function listFormats(styles: Element): string[] {
  const own = childrenOf(styles, "styleSheet", "numFmts", "numFmt");
  const codes = new Map(
    own.map((one) => [attributeOf(one, "numFmtId"), attributeOf(one, "formatCode")]),
  );
  return childrenOf(styles, "styleSheet", "cellXfs", "xf").map((style) => {
    const id = attributeOf(style, "numFmtId") ?? "";
    return codes.get(id) ?? BUILT_IN_FORMATS[id] ?? "";
  });
}

/** A text whose parts may differ in style. Excel spells a control character as in "_x000D_". */
function joinRuns(text: Element): string {
  return [...childrenOf(text, "t"), ...childrenOf(text, "r", "t")]
    .map(wholeTextOf)
    .join("")
    .replace(/_x([\dA-F]{4})_/g, (_, code) => String.fromCharCode(parseInt(code, 16)))
    .replace(/\r\n?/g, "\n")
    .trim();
}

/** A row's cells, or nothing if they are blank. */
function readRow(row: Element, count: number, lookups: Lookups): CsvRow[] {
  const number = Number(attributeOf(row, "r") ?? count);
  const cells: string[] = [];
  childrenOf(row, "c").forEach((cell, index) => {
    const text = readCell(cell, lookups);
    if (text === "") return;
    const column = columnOf(attributeOf(cell, "r")) ?? index;
    if (column >= MAX_COLUMNS)
      throw new ImportError(`Row ${number} has over ${MAX_COLUMNS} columns.`);
    cells[column] = text;
  });
  return cells.length > 0 ? [{ number, cells: Array.from(cells, (text) => text ?? "") }] : [];
}

/** The index of a cell's column: 27 for "AB12". */
function columnOf(reference = ""): number | undefined {
  const letters = reference.match(/[A-Z]/g);
  return letters?.reduce((index, letter) => (index + 1) * 26 + letter.charCodeAt(0) - 65, -1);
}

function readCell(cell: Element, { strings, formats, epochDays }: Lookups): string {
  const [type = "n", value = ""] = [attributeOf(cell, "t"), textOf(cell, "v")];
  if (type === "inlineStr") return childrenOf(cell, "is").map(joinRuns).join("");
  if (value === "") return "";
  if (type === "s") return strings[Number(value)] ?? "";
  if (type === "b") return value === "1" ? "TRUE" : "FALSE";
  const number = Number(value);
  if (type !== "n" || Number.isNaN(number)) return value;

  const format = formats[Number(attributeOf(cell, "s") ?? 0)] ?? "";
  const codes = format.replace(/"[^"]*"|\\.|\[(?!h)[^\]]*\]/g, "");
  const [showsDay, showsTime] = [/[dy]/i.test(codes), /[hs]/i.test(codes)];
  if (showsDay || showsTime) {
    const [day, padded = ""] = formatDayNumber(number + epochDays).split(" ");
    // Excel stores a typed 2:30 as before dawn. Where it shows just that, the hour is still in doubt.
    const clock = /hh|a\/p|am\/pm/i.test(codes) || !showsTime ? padded : padded.replace(/^0/, "");
    if (number < 1) return clock;
    return Number.isInteger(number) ? day : `${day} ${clock}`;
  }
  // A format such as 0.0 "lb" is all that states the unit.
  const unit = /"([^"]*)"$/.exec(format)?.[1].trim() ?? "";
  return `${Number(number.toPrecision(15))} ${unit}`.trim();
}
