import { uniq } from "es-toolkit/array";
import { cornersOf, type MarkPoint, type Marks, noMarks } from "./marks";
import { ZONE_TYPE } from "./writeGpx";
import { childrenOf, type Element, readTime, textOf, type XmlFile } from "./xml";

/** Reads GPX 1.0 or 1.1. Routes, tracks and segments with no points are skipped. */
export function readGpx(gpx: Element, file: XmlFile): Marks {
  const pointsOf = (parent: Element, tag: string) =>
    childrenOf(parent, tag).map((element): MarkPoint => {
      const [latText = "", lonText = ""] = [textOf(element, "@lat"), textOf(element, "@lon")];
      const { lat, lon } = file.positionIn(element, latText, lonText);
      const name = textOf(element, "name");
      return {
        lat,
        lon,
        name,
        note: noteOf(element, name),
        time: readTime(textOf(element, "time")),
      };
    });

  const marks = { ...noMarks(), waypoints: pointsOf(gpx, "wpt") };
  for (const route of childrenOf(gpx, "rte")) {
    const [name, points] = [textOf(route, "name"), pointsOf(route, "rtept")];
    if (points.length > 0) marks.routes.push({ name, note: noteOf(route, name), points });
  }
  for (const track of childrenOf(gpx, "trk")) {
    const name = textOf(track, "name");
    const segments = childrenOf(track, "trkseg")
      .map((segment) => pointsOf(segment, "trkpt"))
      .filter((points) => points.length > 0);
    if (textOf(track, "type") === ZONE_TYPE && segments.length === 1) {
      marks.zones.push({ name, polygon: cornersOf(segments[0]) });
    } else if (segments.length > 0) {
      marks.tracks.push({ name, segments });
    }
  }
  return marks;
}

/**
 * A mark's note, from `desc` and `cmt`. Plotters keep it in either, and converters copy the name
 * into both.
 */
function noteOf(element: Element, name?: string): string | undefined {
  if (!element.desc && !element.cmt) return undefined;
  const notes = uniq([textOf(element, "desc"), textOf(element, "cmt")]);
  return notes.filter((note) => note && note !== name).join("\n") || undefined;
}
