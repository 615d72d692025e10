import type { LatLon } from "../geo";
import { cornersOf, type MarkPoint, type Marks, noMarks } from "./marks";
import { ImportError, quoted } from "./refusals";
import { childrenOf, type Element, readTime, textOf, type XmlFile } from "./xml";

/**
 * Reads KML. A Point is a waypoint, a LineString a route, a gx:Track a track and a Polygon's outer
 * ring a zone.
 */
export function readKml(kml: Element, file: XmlFile): Marks {
  const marks = noMarks();
  const folders = withNested(kml, "Document", "Folder");
  for (const placemark of folders.flatMap((folder) => childrenOf(folder, "Placemark"))) {
    const [name, note] = [textOf(placemark, "name"), noteOf(placemark)];
    const [time] = childrenOf(placemark, "TimeStamp", "when").map((when) => readTime(textOf(when)));
    const holders = withNested(placemark, "MultiGeometry", "MultiTrack");
    const shapes = (tag: string, ...deeper: string[]) =>
      holders.flatMap((holder) => childrenOf(holder, tag, ...deeper));
    const lines = (tag: string, ...deeper: string[]) =>
      shapes(tag, ...deeper, "coordinates")
        .map((coordinates) => readCoordinates(coordinates, file))
        .filter((points) => points.length > 0);

    for (const point of shapes("Point")) {
      const positions = childrenOf(point, "coordinates").flatMap((one) =>
        readCoordinates(one, file),
      );
      if (positions.length !== 1) {
        throw new ImportError(`${file.placeOf(point)}: A point needs exactly one position.`);
      }
      marks.waypoints.push({ ...positions[0], name, note, time });
    }
    for (const points of lines("LineString")) marks.routes.push({ name, note, points });
    for (const ring of [
      ...lines("Polygon", "outerBoundaryIs", "LinearRing"),
      ...lines("LinearRing"),
    ]) {
      marks.zones.push({ name, polygon: cornersOf(ring) });
    }
    const segments = shapes("Track")
      .map((track) => readTrack(track, file))
      .filter((points) => points.length > 0);
    if (segments.length > 0) marks.tracks.push({ name, segments });
  }
  return marks;
}

/**
 * A placemark's note: the description, and the other columns of a map that was made from a
 * spreadsheet.
 */
function noteOf(placemark: Element): string | undefined {
  const columns = [
    ...childrenOf(placemark, "ExtendedData", "Data"),
    ...childrenOf(placemark, "ExtendedData", "SchemaData", "SimpleData"),
  ].map((data) => {
    const value = textOf(data, "value") ?? textOf(data);
    const heading = textOf(data, "displayName") ?? textOf(data, "@name");
    return value && heading ? `${heading}: ${value}` : value;
  });
  return [textOf(placemark, "description"), ...columns].filter(Boolean).join("\n") || undefined;
}

/** An element and, at any depth, the containers inside it. */
function withNested(element: Element, ...containers: string[]): Element[] {
  const inside = containers.flatMap((name) => childrenOf(element, name));
  return [element, ...inside.flatMap((child) => withNested(child, ...containers))];
}

function readCoordinates(element: Element, file: XmlFile): LatLon[] {
  // KML allows no space after a comma, but Google Earth takes one, so people write it.
  const tuples = textOf(element)?.replace(/\s+/g, " ").replace(/ ?, ?/g, ",").split(" ") ?? [];
  return tuples.map((tuple) => readTuple(tuple.split(","), element, file));
}

function readTrack(track: Element, file: XmlFile): MarkPoint[] {
  const [whens, coords] = [childrenOf(track, "when"), childrenOf(track, "coord")];
  if (whens.length > 0 && whens.length !== coords.length) {
    throw new ImportError(
      `${file.placeOf(track)}: This track has ${whens.length} times for ${coords.length} positions.`,
    );
  }
  return coords.flatMap((coord, index) => {
    const numbers = textOf(coord)?.split(/\s+/);
    const time = whens.length > 0 ? readTime(textOf(whens[index])) : undefined;
    return numbers ? { ...readTuple(numbers, coord, file), time } : [];
  });
}

function readTuple(numbers: string[], element: Element, file: XmlFile): LatLon {
  if (numbers.length < 2 || numbers.length > 3) {
    throw new ImportError(
      `${file.placeOf(element)}: ${quoted(numbers.join(","))} is not a longitude, a latitude and an optional height.`,
    );
  }
  return file.positionIn(element, numbers[1], numbers[0]);
}
