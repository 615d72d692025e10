import type { LatLon } from "../geo";
import type { BeforeStep } from "../util/steps";
import { cornersOf, type MarkPoint, type Marks } from "./marks";
import type { ElementReader } from "./parseXml";
import { ImportError, quoted } from "./refusals";
import {
  attributeOf,
  childOf,
  childrenOf,
  type Element,
  positionIn,
  readTime,
  textOf,
} from "./xml";

const FOLDERS = ["kml", "Document", "Folder"];
const IN_PLACEMARK = ["Placemark", "MultiGeometry", "MultiTrack"];
const TUPLES_PER_STEP = 200;
/** One position. KML allows no space beside a comma, but Google Earth takes one, so people write it. */
const TUPLE = /\S[^\s,]*(?:\s*,\s*[^\s,]*)*/g;
/** A text that is one whole position, with its longitude and its latitude. */
const ONE_TUPLE = /^([^\s,]+)\s*,\s*([^\s,]*)(?:\s*,\s*[^\s,]*)?$/;

function noShapes(): { spots: LatLon[]; lines: Element[]; segments: MarkPoint[][] } {
  return { spots: [], lines: [], segments: [] };
}

/**
 * Reads KML into `marks`. A Point is a waypoint, a LineString a route, a gx:Track a track and a
 * Polygon's outer ring a zone.
 */
export function kmlReaders(marks: Marks): Record<string, ElementReader> {
  // What the placemark that is being read holds so far. Its name may come after them.
  let held = noShapes();
  const track = createTrackReader();

  function endPlacemark(placemark: Element, parent: Element) {
    const { spots, lines, segments } = held;
    held = noShapes();
    // One that stands elsewhere, as in a tour, only moves another.
    if (!FOLDERS.includes(parent.name)) return;
    const name = textOf(placemark, "name");
    const note = noteOf(placemark);
    const stamp = childOf(placemark, "TimeStamp");
    const time = stamp && readTime(textOf(stamp, "when"));
    for (let index = 0; index < spots.length; index++)
      marks.waypoints.push({ lat: spots[index].lat, lon: spots[index].lon, name, note, time });
    if (segments.length > 0) marks.tracks.push({ name, segments });
    if (lines.length > 0)
      return (beforeStep: BeforeStep) => addLines(lines, { name, note }, beforeStep);
  }

  async function addLines(unread: Element[], texts: Partial<MarkPoint>, beforeStep: BeforeStep) {
    for (const line of unread) {
      const points = await readLine(line, beforeStep);
      if (points.length === 0) continue;
      if (line.name === "LineString") marks.routes.push({ ...texts, points });
      else marks.zones.push({ name: texts.name, polygon: cornersOf(points) });
    }
  }

  function endTrack(element: Element) {
    const points = track.end(element);
    if (points.length > 0) held.segments.push(points);
  }

  return {
    Placemark: { read: endPlacemark },
    Point: { within: IN_PLACEMARK, read: (point) => void held.spots.push(readPoint(point)) },
    LineString: { within: IN_PLACEMARK, read: (line) => void held.lines.push(line) },
    LinearRing: {
      within: [...IN_PLACEMARK, "outerBoundaryIs"],
      read: (ring) => void held.lines.push(ring),
    },
    Track: { within: IN_PLACEMARK, read: endTrack },
    when: { within: ["Track"], read: track.addTime },
    coord: { within: ["Track"], read: track.addPosition },
  };
}

/** Pairs a track's times with its positions, whichever come first. */
function createTrackReader() {
  let points: MarkPoint[] = [];
  let [timeCount, positionCount, blankCount] = [0, 0, 0];
  const pointAt = (index: number) => (points[index] ??= { lat: NaN, lon: NaN, time: undefined });
  return {
    addTime(when: Element) {
      pointAt(timeCount++).time = readTime(textOf(when));
    },
    addPosition(coord: Element) {
      const point = pointAt(positionCount++);
      const numbers = textOf(coord)?.match(/\S+/g);
      if (!numbers) return void blankCount++;
      const { lat, lon } = readTuple(numbers, coord);
      point.lat = lat;
      point.lon = lon;
    },
    end({ line }: Element): MarkPoint[] {
      if (timeCount > 0 && timeCount !== positionCount) {
        throw new ImportError(
          `Line ${line}: This track has ${timeCount} times for ${positionCount} positions.`,
        );
      }
      const placed = blankCount > 0 ? points.filter(({ lat }) => !Number.isNaN(lat)) : points;
      [points, timeCount, positionCount, blankCount] = [[], 0, 0, 0];
      return placed;
    },
  };
}

/**
 * A placemark's note: the description, and the other columns of a map that was made from a
 * spreadsheet.
 */
function noteOf(placemark: Element): string | undefined {
  const description = textOf(placemark, "description");
  const table = childOf(placemark, "ExtendedData");
  if (!table) return description;
  const columns = [
    ...childrenOf(table, "Data"),
    ...childrenOf(table, "SchemaData", "SimpleData"),
  ].map((data) => {
    const value = textOf(data, "value") ?? textOf(data);
    const heading = textOf(data, "displayName") ?? attributeOf(data, "name");
    return value && heading ? `${heading}: ${value}` : value;
  });
  return [description, ...columns].filter(Boolean).join("\n") || undefined;
}

function readPoint(point: Element): LatLon {
  const coordinates = childOf(point, "coordinates");
  const text = coordinates && textOf(coordinates);
  const whole = text && ONE_TUPLE.exec(text);
  if (whole) return positionIn(coordinates, whole[2], whole[1]);
  const tuples = text?.match(TUPLE);
  if (coordinates && tuples?.length === 1) return readTuple(tuples[0].split(","), coordinates);
  throw new ImportError(`Line ${point.line}: A point needs exactly one position.`);
}

async function readLine(line: Element, beforeStep: BeforeStep): Promise<LatLon[]> {
  const points: LatLon[] = [];
  for (const coordinates of childrenOf(line, "coordinates")) {
    for (const tuple of textOf(coordinates)?.matchAll(TUPLE) ?? []) {
      const count = points.push(readTuple(tuple[0].split(","), coordinates));
      if (count % TUPLES_PER_STEP === 0) await beforeStep(0);
    }
  }
  return points;
}

function readTuple(numbers: string[], element: Element): LatLon {
  if (numbers.length < 2 || numbers.length > 3) {
    throw new ImportError(
      `Line ${element.line}: ${quoted(numbers.join(","))} is not a longitude, a latitude and an optional height.`,
    );
  }
  return positionIn(element, numbers[1].trim(), numbers[0].trim());
}
