import { counted } from "../counted";
import { sum } from "../math";
import { type Marks, MarksError, MAX_FILE_MB, MAX_SHAPES, MAX_WAYPOINTS, quoted } from "./marks";
import { readCsv } from "./readCsv";
import { readGpx } from "./readGpx";
import { readKml } from "./readKml";
import { childrenOf, lineAt, parseXml } from "./xml";

const XML_TYPES = ["gpx", "kml", "xml"];
const TABLE_TYPES = ["csv", "tsv", "txt", ""];

/** Call it before a file is read into memory. */
export function checkFileSize(bytes: number): void {
  if (bytes > MAX_FILE_MB * 1_000_000) {
    throw new MarksError(`This file is over the limit of ${MAX_FILE_MB} MB. Export it in parts.`);
  }
}

/** Reads GPX, KML or CSV. Throws a `MarksError` that names the cause, and never returns a part. */
export function readMarks(fileName: string, text: string): Marks {
  checkFileSize(text.length);
  const type = /\.([a-z]\w*)$/i.exec(fileName.trim())?.[1].toLowerCase() ?? "";
  if (![...XML_TYPES, ...TABLE_TYPES].includes(type)) {
    throw new MarksError(`Blueseam cannot read ${quoted(`.${type}`)} files. ${adviceFor(type)}`);
  }
  const content = text.replace(/^\uFEFF/, "").replace(/\r\n?/g, "\n");
  if (content.trim() === "") throw new MarksError("This file is empty.");
  const garbled = content.search(/[\0\uFFFD]/);
  if (garbled >= 0) {
    throw new MarksError(
      `Line ${lineAt(content, garbled)} is not UTF-8 text. Save the file as UTF-8; Excel calls it "CSV UTF-8".`,
    );
  }
  const isXml = XML_TYPES.includes(type) || content.trimStart().startsWith("<");
  return checked(isXml ? readXml(content) : readCsv(content));
}

function adviceFor(type: string): string {
  if (type === "kmz") return "In Google Earth, save the place as KML.";
  if (/^(xls.?|ods|numbers)$/.test(type)) return "Save the sheet as CSV.";
  return "Export your marks as GPX, KML or CSV.";
}

function readXml(text: string): Marks {
  const file = parseXml(text);
  const [[gpx, ...moreGpx], [kml, ...moreKml]] = ["gpx", "kml"].map((name) =>
    childrenOf(file.top, name),
  );
  if (moreGpx.length + moreKml.length > 0 || (gpx && kml)) {
    throw new MarksError("This is several files joined into one. Import them one at a time.");
  }
  if (gpx) return readGpx(gpx, file);
  if (kml) return readKml(kml, file);
  throw new MarksError("This file is XML, but neither GPX nor KML.");
}

function checked(marks: Marks): Marks {
  const waypoints = marks.waypoints.length + sum(marks.routes.map(({ points }) => points.length));
  const shapes = marks.routes.length + marks.tracks.length + marks.zones.length;
  const tooMany = (what: string) =>
    new MarksError(`This file holds more than ${what}. Export it in parts.`);
  if (waypoints > MAX_WAYPOINTS) throw tooMany(counted(MAX_WAYPOINTS, "waypoint"));
  if (shapes > MAX_SHAPES) throw tooMany(`${counted(MAX_SHAPES, "route")}, tracks and zones`);
  if (waypoints + shapes === 0) {
    throw new MarksError("This file holds no waypoints, routes, tracks or zones.");
  }
  return marks;
}
