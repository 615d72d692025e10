import { uniq } from "es-toolkit/array";
import { cornersOf, type MarkPoint, type Marks } from "./marks";
import type { ElementReader } from "./parseXml";
import { ZONE_TYPE } from "./writeGpx";
import { attributeOf, type Element, positionIn, readTime, textOf } from "./xml";

/** Reads GPX 1.0 or 1.1 into `marks`. Routes, tracks and segments with no points are skipped. */
export function gpxReaders(marks: Marks): Record<string, ElementReader> {
  // Those of the route, segment or track that is being read.
  const points: MarkPoint[] = [];
  const segments: MarkPoint[][] = [];

  function endRoute(route: Element) {
    if (points.length > 0) marks.routes.push({ ...readTexts(route), points: points.splice(0) });
  }
  function endSegment() {
    if (points.length > 0) segments.push(points.splice(0));
  }
  function endTrack(track: Element) {
    const name = textOf(track, "name");
    if (textOf(track, "type") === ZONE_TYPE && segments.length === 1) {
      marks.zones.push({ name, polygon: cornersOf(segments.pop()!) });
    } else if (segments.length > 0) {
      marks.tracks.push({ name, segments: segments.splice(0) });
    }
  }

  return {
    wpt: { within: ["gpx"], read: (element) => void marks.waypoints.push(readMark(element)) },
    rtept: { within: ["rte"], read: (element) => void points.push(readMark(element)) },
    rte: { within: ["gpx"], read: endRoute },
    trkpt: { within: ["trkseg"], read: (element) => void points.push(readPoint(element)) },
    trkseg: { within: ["trk"], read: endSegment },
    trk: { within: ["gpx"], read: endTrack },
  };
}

function readPoint(element: Element): MarkPoint {
  const { lat, lon } = positionIn(
    element,
    attributeOf(element, "lat"),
    attributeOf(element, "lon"),
  );
  return { lat, lon, time: readTime(textOf(element, "time")) };
}

function readMark(element: Element): MarkPoint {
  const { lat, lon, time } = readPoint(element);
  const { name, note } = readTexts(element);
  return { lat, lon, name, note, time };
}

/** Plotters keep a note in `desc` or in `cmt`, and converters copy the name into both. */
function readTexts(element: Element): Pick<MarkPoint, "name" | "note"> {
  const name = textOf(element, "name");
  const description = textOf(element, "desc");
  const comment = textOf(element, "cmt");
  if (!description && !comment) return { name, note: undefined };
  const notes = uniq([description, comment]).filter((text) => text && text !== name);
  return { name, note: notes.join("\n") || undefined };
}
