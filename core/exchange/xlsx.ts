import { sumBy } from "es-toolkit/math";
import { strFromU8 } from "fflate";
import { DAY_MS } from "../time";
import { type CsvRow, MAX_COLUMNS } from "./csvRows";
import { checkFileSize, ImportError } from "./refusals";
import { childrenOf, type Element, parseXml, textOf } from "./xml";
import type { ZipEntry } from "./zip";

/** Excel counts days from here, or from 1,462 days later in a workbook from an old Mac. */
const EXCEL_EPOCH = Date.UTC(1899, 11, 30);
const MAC_EPOCH_DAYS = 1462;
/** The number formats that a workbook need not spell out, as far as they show a day or a time. */
const BUILT_IN_FORMATS: Record<string, string | undefined> = {
  ...Object.fromEntries([14, 15, 16, 17].map((id) => [id, "d"])),
  ...Object.fromEntries([18, 19, 20, 21, 45, 46, 47].map((id) => [id, "h"])),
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
export async function readXlsx(entries: ReadonlyMap<string, ZipEntry>) {
  checkFileSize(sumBy([...entries.values()], ({ name, size }) => (PARTS.test(name) ? size : 0)));
  const unread = new Map([...entries].filter(([name]) => PARTS.test(name)));
  async function readPart(path: string): Promise<Element> {
    const entry = unread.get(`xl/${path}`);
    unread.delete(`xl/${path}`);
    return entry ? parseXml(strFromU8(await entry.read())).top : {};
  }

  const [workbook] = childrenOf(await readPart("workbook.xml"), "workbook");
  if (!workbook)
    throw new ImportError("This is not an Excel workbook. Save the sheet as XLSX or CSV.");
  const links = childrenOf(
    await readPart("_rels/workbook.xml.rels"),
    "Relationships",
    "Relationship",
  );
  const targets = new Map(links.map((link) => [textOf(link, "@Id"), textOf(link, "@Target")]));
  const isFromMac = childrenOf(workbook, "workbookPr").some((properties) =>
    /1|true/.test(textOf(properties, "@date1904") ?? ""),
  );
  const lookups = {
    strings: childrenOf(await readPart("sharedStrings.xml"), "sst", "si").map(joinRuns),
    formats: listFormats(await readPart("styles.xml")),
    epochDays: isFromMac ? MAC_EPOCH_DAYS : 0,
  };

  const sheets = [];
  for (const sheet of childrenOf(workbook, "sheets", "sheet")) {
    const part = await readPart(targets.get(textOf(sheet, "@id"))?.replace(/^\/xl\//, "") ?? "");
    sheets.push({ name: textOf(sheet, "@name"), rows: readRows(part, lookups) });
  }
  return sheets.filter(({ rows }) => rows.length > 0);
}

function listFormats(styles: Element): string[] {
  const own = childrenOf(styles, "styleSheet", "numFmts", "numFmt");
  const codes = new Map(own.map((one) => [textOf(one, "@numFmtId"), textOf(one, "@formatCode")]));
  return childrenOf(styles, "styleSheet", "cellXfs", "xf").map((style) => {
    const id = textOf(style, "@numFmtId") ?? "";
    return codes.get(id) ?? BUILT_IN_FORMATS[id] ?? "";
  });
}

/** A text whose parts may differ in style. Excel spells a control character as in "_x000D_". */
function joinRuns(text: Element): string {
  return [...childrenOf(text, "t"), ...childrenOf(text, "r", "t")]
    .map((run) => run["#text"])
    .join("")
    .replace(/_x([\dA-F]{4})_/g, (_, code) => String.fromCharCode(parseInt(code, 16)))
    .replace(/\r\n?/g, "\n")
    .trim();
}

function readRows(sheet: Element, lookups: Lookups): CsvRow[] {
  return childrenOf(sheet, "worksheet", "sheetData", "row").flatMap((row, rowIndex) => {
    const number = Number(textOf(row, "@r") ?? rowIndex + 1);
    const cells: string[] = [];
    childrenOf(row, "c").forEach((cell, index) => {
      const text = readCell(cell, lookups);
      if (text === "") return;
      const column = columnOf(textOf(cell, "@r")) ?? index;
      if (column >= MAX_COLUMNS)
        throw new ImportError(`Row ${number} has over ${MAX_COLUMNS} columns.`);
      cells[column] = text;
    });
    return cells.length > 0 ? { number, cells: Array.from(cells, (text) => text ?? "") } : [];
  });
}

/** The index of a cell's column: 27 for "AB12". */
function columnOf(reference = ""): number | undefined {
  const letters = reference.match(/[A-Z]/g);
  return letters?.reduce((index, letter) => (index + 1) * 26 + letter.charCodeAt(0) - 65, -1);
}

function readCell(cell: Element, { strings, formats, epochDays }: Lookups): string {
  const [type = "n", value = ""] = [textOf(cell, "@t"), textOf(cell, "v")];
  if (type === "inlineStr") return childrenOf(cell, "is").map(joinRuns).join("");
  if (value === "") return "";
  if (type === "s") return strings[Number(value)] ?? "";
  if (type === "b") return value === "1" ? "TRUE" : "FALSE";
  const number = Number(value);
  if (type !== "n" || Number.isNaN(number)) return value;

  const format = formats[Number(textOf(cell, "@s") ?? 0)] ?? "";
  const codes = format.replace(/"[^"]*"|\\.|\[(?!h)[^\]]*\]/g, "");
  const [showsDay, showsTime] = [/[dy]/i.test(codes), /[hs]/i.test(codes)];
  if (showsDay || showsTime) {
    const [day, clock] = formatDayNumber(number + epochDays).split(" ");
    if (number < 1) return clock;
    return Number.isInteger(number) ? day : `${day} ${clock}`;
  }
  // A format such as 0.0 "lb" is all that states the unit.
  const unit = /"([^"]*)"$/.exec(format)?.[1].trim() ?? "";
  return `${Number(number.toPrecision(15))} ${unit}`.trim();
}
