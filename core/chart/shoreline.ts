import { memoize, once } from "es-toolkit/function";
import Flatbush from "flatbush";
import { type Bounds, boundsAround, type LatLon } from "../geo";
import { cellCenter, type Geometry } from "../geo/grid";
import type { Land, Parcel } from "./parcels";
import { type PathSection, STRIDE } from "./paths";
import { createSquares } from "./squares";

export type Shoreline = Omit<ReturnType<typeof shorelineOf>, "landRuns">;

/** Makes a search for the items whose box overlaps another. */
function indexBoxes<Item extends { bounds: Bounds }>(items: Item[]): (box: Bounds) => Item[] {
  if (items.length === 0) return () => [];
  const index = new Flatbush(items.length);
  for (const { bounds } of items) index.add(bounds.west, bounds.south, bounds.east, bounds.north);
  index.finish();
  return ({ south, west, north, east }) =>
    index.search(west, south, east, north).map((found) => items[found]);
}

/** Creates the tests for land and sea. Each decodes only the land that it reaches. */
export function shorelineOf(openLand: () => Land) {
  const indexed = once(() => {
    const { mainland, islands } = openLand();
    return { coastsIn: indexBoxes(mainland), islandsIn: indexBoxes(islands) };
  });
  const indexRuns = memoize((parcel: Parcel) =>
    indexBoxes(parcel.paths().flatMap(({ runs }) => runs)),
  );

  /**
   * The sections that tell land from sea in a box. Each parallel starts at sea in the far west, and
   * every shore that it meets turns it over. For a shore that lies west of the whole box, the two
   * ends tell which parallels it turns, and an island there turns none.
   */
  function sectionsFor(box: Bounds): PathSection[] {
    const westward = { ...box, west: -Infinity };
    const near = indexed().islandsIn(box);
    const far: PathSection[] = [];
    for (const coast of indexed().coastsIn(westward)) {
      const { bounds, sketch } = coast;
      if (bounds.east < box.west) far.push({ bounds, ends: sketch, points: () => sketch });
      else near.push(coast);
    }
    return far.concat(...near.map((parcel) => indexRuns(parcel)(westward)));
  }

  const squares = createSquares(sectionsFor);

  /** One byte per cell, south row first: 1 where the cell's center is at sea. */
  function seaMask(geometry: Geometry): Uint8Array {
    const mask = new Uint8Array(geometry.rows * geometry.cols).fill(1);
    const runs = landRuns(geometry);
    for (let at = 0; at < runs.length; at += 2) mask.fill(0, runs[at], runs[at + 1]);
    return mask;
  }

  /** The cells whose centers are on land, as a start and an end for each run within a row. */
  function landRuns(geometry: Geometry): number[] {
    const { south, west, rows, cols } = geometry;
    const { lat: north, lon: east } = cellCenter(geometry, rows - 1, cols - 1);
    const crossings: number[] = [];
    for (const section of sectionsFor({ south, west, north, east }))
      addCrossings(section, geometry, crossings);
    const turns = new Int32Array(crossings).sort();
    const runs: number[] = [];
    for (let at = 0; at < turns.length;) {
      const start = turns[at++];
      const rowEnd = start - (start % cols) + cols;
      runs.push(start, turns[at] < rowEnd ? turns[at++] : rowEnd);
    }
    return runs;
  }

  function isAtSea({ lat, lon }: LatLon): boolean {
    const sections = squares.sectionsAt(lat, lon);
    const cell = { south: lat, west: lon, latStep: 1, lonStep: 1, rows: 1, cols: 1 };
    const crossings: number[] = [];
    for (let at = 0, count = sections.length; at < count; at++) {
      const { bounds } = sections[at];
      if (bounds.south <= lat && lat <= bounds.north && bounds.west <= lon)
        addCrossings(sections[at], cell, crossings);
    }
    return crossings.length % 2 === 0;
  }

  function meetsShore(from: LatLon, to: LatLon): boolean {
    const box = boundsAround([from, to]);
    const sections = squares.sectionsIn(box);
    if (sections) return meetsAny(sections, box, from, to);
    const meetsParcel = (parcel: Parcel) => meetsAny(indexRuns(parcel)(box), box, from, to);
    return indexed().coastsIn(box).some(meetsParcel) || indexed().islandsIn(box).some(meetsParcel);
  }

  /** Whether any part of a leg, straight in latitude and longitude, is on land. */
  function crossesLand(from: LatLon, to: LatLon): boolean {
    // A leg that meets no shore lies wholly on one side of it.
    return meetsShore(from, to) || !isAtSea(from);
  }

  return { isAtSea, seaMask, landRuns, crossesLand };
}

/** In each row that a section crosses, adds the first cell east of the crossing. */
function addCrossings(section: PathSection, geometry: Geometry, crossings: number[]): void {
  const { south, west, latStep, lonStep, rows, cols } = geometry;
  const shore = section.bounds.east < west ? section.ends : section.points();
  const { ceil, min, max } = Math;
  // Hermes keeps a local in a register but looks a module constant up on every use.
  const stride = STRIDE;
  let previousRow = ceil((shore[0] - south) / latStep);
  for (let at = stride, length = shore.length; at < length; at += stride) {
    const rowsUp = (shore[at] - south) / latStep;
    if (rowsUp <= previousRow && rowsUp > previousRow - 1) continue;
    const nextRow = ceil(rowsUp);
    const slope = (shore[at + 1] - shore[at + 1 - stride]) / (shore[at] - shore[at - stride]);
    const endRow = min(rows, max(previousRow, nextRow));
    for (let row = max(0, min(previousRow, nextRow)); row < endRow; row++) {
      const lon = shore[at + 1] + (south + row * latStep - shore[at]) * slope;
      const col = max(0, ceil((lon - west) / lonStep));
      if (col < cols) crossings.push(row * cols + col);
    }
    previousRow = nextRow;
  }
}

/** Whether a leg, which fills a box, meets any of some sections. */
function meetsAny(sections: readonly PathSection[], box: Bounds, from: LatLon, to: LatLon) {
  const { south, west, north, east } = box;
  for (let at = 0, count = sections.length; at < count; at++) {
    const { bounds } = sections[at];
    if (bounds.east < west || bounds.west > east || bounds.north < south || bounds.south > north)
      continue;
    if (meetsLeg(sections[at].points(), from, to)) return true;
  }
  return false;
}

function meetsLeg(shore: readonly number[], { lat, lon }: LatLon, to: LatLon): boolean {
  const north = to.lat - lat;
  const east = to.lon - lon;
  const stride = STRIDE;
  // How far each end of an edge lies to one side of the leg's line.
  let before = (shore[0] - lat) * east - (shore[1] - lon) * north;
  for (let at = stride, length = shore.length; at < length; at += stride) {
    const after = (shore[at] - lat) * east - (shore[at + 1] - lon) * north;
    if (before > 0 !== after > 0) {
      const start = (shore[at - stride] - lat) * north + (shore[at + 1 - stride] - lon) * east;
      const end = (shore[at] - lat) * north + (shore[at + 1] - lon) * east;
      const reach = (end * before - start * after) / (before - after);
      if (reach >= 0 && reach <= north * north + east * east) return true;
    }
    before = after;
  }
  return false;
}
