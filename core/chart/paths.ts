import { once } from "es-toolkit/function";
import { range } from "es-toolkit/math";
import { type Bounds, boundsAround, isSamePoint, joinBounds, type LatLon } from "../geo";

// Paths are text in the manner of Google's encoded polylines, with a zoom as each point's third
// number. They are cut into short runs, so that only the stretch of coast in question is decoded.
const STEPS_PER_DEGREE = 10_000;
const EDGES_PER_RUN = 96;
const PATH_SEPARATOR = ";";
const RUN_SEPARATOR = " ";
/** The points in a section's header: two corners of its box, and its last point. */
const HEADER_POINTS = 3;

/**
 * The numbers per point. Decoded points lie flat in one array: latitude, longitude, zoom, latitude,
 * …
 */
export const STRIDE = 3;
/** From this zoom inward a path shows every point that it has. */
export const FULL_DETAIL_ZOOM = 13;
/** The closest zoom that a path's overview can serve. */
export const OVERVIEW_ZOOM = 6;

export interface PathPoint extends LatLon {
  /** The widest zoom at which leaving this point out would show. */
  minZoom: number;
}

/** A stretch of a path. It ends on the point where the next begins. */
export interface PathSection {
  bounds: Bounds;
  /** Its first and last point alone. */
  ends: readonly number[];
  points(): readonly number[];
}

export interface Path {
  bounds: Bounds;
  runs: PathSection[];
}

const steps = (degrees: number) => Math.round(degrees * STEPS_PER_DEGREE);

/** Where a point will lie once packing has rounded it. */
export function asPacked({ lat, lon }: LatLon): LatLon {
  return { lat: steps(lat) / STEPS_PER_DEGREE, lon: steps(lon) / STEPS_PER_DEGREE };
}

export function packPaths(paths: readonly PathPoint[][]): string {
  return paths.map(packPath).join(PATH_SEPARATOR);
}

export function unpackPaths(text: string): Path[] {
  return text === "" ? [] : text.split(PATH_SEPARATOR).map(unpackPath);
}

/** The zoom in whose detail a section is drawn. With null it is one straight edge, and is not decoded. */
export type Detail = (run: PathSection) => number | null;

/** The points of consecutive sections that show at a zoom, and always the two ends. */
export function pointsOf(runs: readonly PathSection[], detail: number | Detail): LatLon[] {
  const zooms = runs.map(typeof detail === "number" ? () => detail : detail);
  const points = [{ lat: runs[0].ends[0], lon: runs[0].ends[1] }];
  // Hermes keeps a local in a register but looks a module constant up on every use.
  const stride = STRIDE;
  for (let index = 0; index < runs.length; index++) {
    const zoom = zooms[index] ?? Infinity;
    const run = zooms[index] === null ? runs[index].ends : runs[index].points();
    const end = zooms[index + 1] === zooms[index] ? -1 : run.length - stride;
    for (let at = stride, length = run.length; at < length; at += stride) {
      if (run[at + 2] <= zoom || at === end) points.push({ lat: run[at], lon: run[at + 1] });
    }
  }
  return points;
}

/** A path's first and last point. */
export function endsOf({ runs }: Path): LatLon[] {
  const [first, last] = [runs[0].ends, runs[runs.length - 1].ends];
  return [
    { lat: first[0], lon: first[1] },
    { lat: last[STRIDE], lon: last[STRIDE + 1] },
  ];
}

export function isClosedPath(path: Path): boolean {
  const [first, last] = endsOf(path);
  return isSamePoint(first, last);
}

/** Decodes a section, and cuts it into shorter ones. */
export function splitSection(section: PathSection, edgesEach: number): PathSection[] {
  const whole = section.points();
  return range(0, whole.length - STRIDE, edgesEach * STRIDE).map((start) => {
    const points = whole.slice(start, start + (edgesEach + 1) * STRIDE);
    const ends = points.slice(0, STRIDE).concat(points.slice(-STRIDE));
    return { bounds: boundsOfFlat(points), ends, points: () => points };
  });
}

function boundsOfFlat(points: readonly number[]): Bounds {
  let [south, west] = points;
  let [north, east] = points;
  for (let at = STRIDE, length = points.length; at < length; at += STRIDE) {
    const lat = points[at];
    const lon = points[at + 1];
    if (lat < south) south = lat;
    else if (lat > north) north = lat;
    if (lon < west) west = lon;
    else if (lon > east) east = lon;
  }
  return { south, west, north, east };
}

function packPath(path: readonly PathPoint[]): string {
  const runs = [];
  for (let start = 0; start < path.length - 1; start += EDGES_PER_RUN) {
    const points = path.slice(start, start + EDGES_PER_RUN + 1);
    const { south, west, north, east } = boundsAround(points);
    const corners = [
      { lat: south, lon: west, minZoom: 0 },
      { lat: north, lon: east, minZoom: 0 },
    ];
    runs.push(encode([...corners, points[points.length - 1], ...points]));
  }
  return runs.join(RUN_SEPARATOR);
}

function unpackPath(text: string): Path {
  const runs = text.split(RUN_SEPARATOR).map(unpackRun);
  return { bounds: joinBounds(runs.map((run) => run.bounds)), runs };
}

function unpackRun(text: string): PathSection {
  const head = decode(text, HEADER_POINTS + 1);
  const start = HEADER_POINTS * STRIDE;
  return {
    bounds: { south: head[0], west: head[1], north: head[STRIDE], east: head[STRIDE + 1] },
    ends: head.slice(start).concat(head.slice(start - STRIDE, start)),
    points: once(() => decode(text, Infinity).slice(start)),
  };
}

function encode(points: readonly PathPoint[]): string {
  return points
    .flatMap(({ lat, lon, minZoom }, index) => {
      const previous = points[index - 1] ?? { lat: 0, lon: 0 };
      return [steps(lat) - steps(previous.lat), steps(lon) - steps(previous.lon), minZoom];
    })
    .map(encodeNumber)
    .join("");
}

/**
 * Encodes an integer as text. The sign goes into the lowest bit; then five bits to a character,
 * whose sixth says "more".
 */
function encodeNumber(value: number): string {
  let text = "";
  let bits = value < 0 ? ~(value << 1) : value << 1;
  for (; bits >= 32; bits >>= 5) text += String.fromCharCode(63 + 32 + (bits & 31));
  return text + String.fromCharCode(63 + bits);
}

function decode(text: string, mostPoints: number): number[] {
  const numbers: number[] = [];
  const perDegree = STEPS_PER_DEGREE;
  const stride = STRIDE;
  const { length } = text;
  let lat = 0;
  let lon = 0;
  for (let at = 0, count = 0, most = mostPoints * STRIDE; at < length && count < most; count++) {
    let bits = 0;
    for (let shift = 0, code = 32; code >= 32; shift += 5) {
      code = text.charCodeAt(at++) - 63;
      bits |= (code & 31) << shift;
    }
    const value = bits & 1 ? ~(bits >> 1) : bits >> 1;
    const place = count % stride;
    numbers[count] =
      place === 2 ? value : (place === 0 ? (lat += value) : (lon += value)) / perDegree;
  }
  return numbers;
}
