import { sumBy } from "es-toolkit/math";
import { counted } from "../format/units";
import type { LatLon } from "../geo";
import { type BeforeStep, NONSTOP, partOf, phaseOf } from "../util/steps";
import { type ByteSource, sourceOfBytes } from "./byteSource";
import { type Marks, MAX_SHAPES, MAX_WAYPOINTS, noMarks } from "./marks";
import { parseXml } from "./parseXml";
import { checkFileSize, ImportError, quoted } from "./refusals";
import { readCsv } from "./readCsv";
import { gpxReaders } from "./readGpx";
import { kmlReaders } from "./readKml";
import { type FileContent, pieceReader, readText, sizeOf } from "./textPieces";
import { isZip, openZip } from "./zip";

const XML_TYPES = ["gpx", "kml", "kmz", "xml"];
const TABLE_TYPES = ["csv", "tsv", "txt", ""];
/** Matches the KML files in a KMZ. A Mac adds a "._doc.kml" of its own, which is not KML. */
const KML_NAME = /(^|\/)(?!\._)[^/]*\.kml$/i;

/**
 * Reads GPX, KML or CSV from its text or its bytes, and KMZ from its bytes. Bytes may come from a
 * source, a part at a time. A sheet's degrees and minutes that have no hemisphere take that of
 * `near`. Rejects with an `ImportError` that names the cause, and never gives part of a file.
 */
export async function readMarks(
  fileName: string,
  file: FileContent | Uint8Array,
  near?: LatLon,
  beforeStep = NONSTOP,
): Promise<Marks> {
  const content = typeof file === "string" || "read" in file ? file : sourceOfBytes(file);
  checkFileSize(sizeOf(content));
  const type = /\.([a-z]\w*)$/i.exec(fileName.trim())?.[1].toLowerCase() ?? "";
  if (![...XML_TYPES, ...TABLE_TYPES].includes(type)) {
    throw new ImportError(`Blueseam cannot read ${quoted(`.${type}`)} files. ${adviceFor(type)}`);
  }
  if (typeof content !== "string" && (await isZip(content)))
    return checked(await readKmz(content, beforeStep));

  // Trimming also drops a byte order mark.
  const nextPiece = pieceReader(content);
  const opening = (await nextPiece())?.trimStart() ?? "";
  if (opening === "" && (await nextPiece()) === null) throw new ImportError("This file is empty.");
  if (XML_TYPES.includes(type) || opening.startsWith("<"))
    return checked(await addXml(noMarks(), content, beforeStep));

  const text = await readText(content, phaseOf(beforeStep, 0, 0));
  return checked(await readCsv(text.replace(/^\uFEFF/, ""), near, beforeStep));
}

/** Reads every KML file in a KMZ, which is a ZIP archive. Its images stay packed. */
async function readKmz(source: ByteSource, beforeStep: BeforeStep): Promise<Marks> {
  const entries = await openZip(source, phaseOf(beforeStep, 0, 0));
  const files = [...entries.values()].filter(({ name }) => KML_NAME.test(name));
  if (files.length === 0)
    throw new ImportError("This archive holds no KML. Export your marks as GPX, KML or CSV.");
  checkFileSize(sumBy(files, ({ size }) => size));

  const marks = noMarks();
  for (const [index, file] of files.entries()) {
    const inFile = partOf(beforeStep, index, files.length);
    const bytes = await file.read(phaseOf(inFile, 0, 0.25));
    await addXml(marks, sourceOfBytes(bytes), phaseOf(inFile, 0.25, 1));
  }
  return marks;
}

function adviceFor(type: string): string {
  if (/^(xls.?|ods|numbers)$/.test(type)) return "Save the sheet as CSV.";
  return "Export your marks as GPX, KML or CSV.";
}

async function addXml(marks: Marks, content: FileContent, beforeStep: BeforeStep): Promise<Marks> {
  let hasRoot = false;
  await parseXml(content, beforeStep, (root) => {
    if (hasRoot)
      throw new ImportError("This is several files joined into one. Import them one at a time.");
    hasRoot = true;
    if (root === "gpx") return gpxReaders(marks);
    if (root === "kml") return kmlReaders(marks);
    throw new ImportError("This file is XML, but neither GPX nor KML.");
  });
  return marks;
}

function checked(marks: Marks): Marks {
  const waypoints = marks.waypoints.length + sumBy(marks.routes, ({ points }) => points.length);
  const shapes = marks.routes.length + marks.tracks.length + marks.zones.length;
  const tooMany = (what: string) =>
    new ImportError(`This file holds more than ${what}. Export it in parts.`);
  if (waypoints > MAX_WAYPOINTS) throw tooMany(counted(MAX_WAYPOINTS, "waypoint"));
  if (shapes > MAX_SHAPES) throw tooMany(`${counted(MAX_SHAPES, "route")}, tracks and zones`);
  if (waypoints + shapes === 0) {
    throw new ImportError("This file holds no waypoints, routes, tracks or zones.");
  }
  return marks;
}
