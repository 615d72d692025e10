import { sumBy } from "es-toolkit/math";
import { strFromU8 } from "fflate";
import { counted } from "../format/units";
import type { LatLon } from "../geo";
import { unpackKmz } from "./kmz";
import { type Marks, MAX_SHAPES, MAX_WAYPOINTS } from "./marks";
import { checkFileSize, ImportError, quoted } from "./refusals";
import { readCsv } from "./readCsv";
import { readGpx } from "./readGpx";
import { readKml } from "./readKml";
import { childrenOf, parseXml } from "./xml";
import { isZip } from "./zip";

const XML_TYPES = ["gpx", "kml", "kmz", "xml"];
const TABLE_TYPES = ["csv", "tsv", "txt", ""];

/**
 * Reads GPX, KML or CSV from its text or its bytes, and KMZ from its bytes. A sheet's degrees and
 * minutes that have no hemisphere take that of `near`. Throws an `ImportError` that names the cause,
 * and never returns part of a file.
 */
export function readMarks(fileName: string, content: string | Uint8Array, near?: LatLon): Marks {
  checkFileSize(content.length);
  const type = /\.([a-z]\w*)$/i.exec(fileName.trim())?.[1].toLowerCase() ?? "";
  if (![...XML_TYPES, ...TABLE_TYPES].includes(type)) {
    throw new ImportError(`Blueseam cannot read ${quoted(`.${type}`)} files. ${adviceFor(type)}`);
  }
  if (typeof content === "string") return checked(readText(content, type, near));
  if (!isZip(content)) return checked(readText(strFromU8(content), type, near));
  const parts = unpackKmz(content).map((kml) => readText(strFromU8(kml), "kml"));
  return checked({
    waypoints: parts.flatMap(({ waypoints }) => waypoints),
    routes: parts.flatMap(({ routes }) => routes),
    tracks: parts.flatMap(({ tracks }) => tracks),
    zones: parts.flatMap(({ zones }) => zones),
  });
}

function readText(text: string, type: string, near?: LatLon): Marks {
  const content = text.replace(/^\uFEFF/, "").replace(/\r\n?/g, "\n");
  if (content.trim() === "") throw new ImportError("This file is empty.");
  const isXml = XML_TYPES.includes(type) || content.trimStart().startsWith("<");
  return isXml ? readXml(content) : readCsv(content, near);
}

function adviceFor(type: string): string {
  if (/^(xls.?|ods|numbers)$/.test(type)) return "Save the sheet as CSV.";
  return "Export your marks as GPX, KML or CSV.";
}

function readXml(text: string): Marks {
  const file = parseXml(text);
  const [[gpx, ...moreGpx], [kml, ...moreKml]] = ["gpx", "kml"].map((name) =>
    childrenOf(file.top, name),
  );
  if (moreGpx.length + moreKml.length > 0 || (gpx && kml)) {
    throw new ImportError("This is several files joined into one. Import them one at a time.");
  }
  if (gpx) return readGpx(gpx, file);
  if (kml) return readKml(kml, file);
  throw new ImportError("This file is XML, but neither GPX nor KML.");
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
