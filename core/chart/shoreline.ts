import { memoize, once } from "es-toolkit/function";
import Flatbush from "flatbush";
import { type Bounds, boundsAround, type LatLon } from "../geo";
import { cellCenter, type Geometry } from "../geo/grid";
import type { Land, Parcel } from "./parcels";
import { STRIDE } from "./paths";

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
    // Each row starts at sea in the far west, and every shore that it meets turns it over. For a
    // shore that lies west of the whole grid, the two ends tell which rows it turns, and an island
    // there turns none.
    const westward = { south, west: -Infinity, north, east };
    const near = indexed().islandsIn({ south, west, north, east });
    for (const coast of indexed().coastsIn(westward)) {
      if (coast.bounds.east < west) addCrossings(coast.sketch, geometry, crossings);
      else near.push(coast);
    }
    for (const parcel of near) {
      for (const run of indexRuns(parcel)(westward))
        addCrossings(run.bounds.east < west ? run.ends : run.points(), geometry, crossings);
    }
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
    return seaMask({ south: lat, west: lon, latStep: 1, lonStep: 1, rows: 1, cols: 1 })[0] === 1;
  }

  /** Whether any part of a leg, straight in latitude and longitude, is on land. */
  function crossesLand(from: LatLon, to: LatLon): boolean {
    const { coastsIn, islandsIn } = indexed();
    const box = boundsAround([from, to]);
    const meetsShore = (parcel: Parcel) =>
      indexRuns(parcel)(box).some((run) => meetsLeg(run.points(), from, to));
    // A leg that meets no shore lies wholly on one side of it.
    return coastsIn(box).some(meetsShore) || islandsIn(box).some(meetsShore) || !isAtSea(from);
  }

  return { isAtSea, seaMask, landRuns, crossesLand };
}

/** In each row that the shore crosses, adds the first cell east of the crossing. */
function addCrossings(shore: readonly number[], geometry: Geometry, crossings: number[]): void {
  const { south, west, latStep, lonStep, rows, cols } = geometry;
  const { ceil, min, max } = Math;
  let previousRow = ceil((shore[0] - south) / latStep);
  for (let at = STRIDE; at < shore.length; at += STRIDE) {
    const nextRow = ceil((shore[at] - south) / latStep);
    if (nextRow === previousRow) continue;
    const slope = (shore[at + 1] - shore[at + 1 - STRIDE]) / (shore[at] - shore[at - STRIDE]);
    const endRow = min(rows, max(previousRow, nextRow));
    for (let row = max(0, min(previousRow, nextRow)); row < endRow; row++) {
      const lon = shore[at + 1] + (south + row * latStep - shore[at]) * slope;
      const col = max(0, ceil((lon - west) / lonStep));
      if (col < cols) crossings.push(row * cols + col);
    }
    previousRow = nextRow;
  }
}

function meetsLeg(shore: readonly number[], from: LatLon, to: LatLon): boolean {
  const north = to.lat - from.lat;
  const east = to.lon - from.lon;
  const across = (at: number) => (shore[at] - from.lat) * east - (shore[at + 1] - from.lon) * north;
  const along = (at: number) => (shore[at] - from.lat) * north + (shore[at + 1] - from.lon) * east;
  let before = across(0);
  for (let at = STRIDE; at < shore.length; at += STRIDE) {
    const after = across(at);
    if (before > 0 !== after > 0) {
      const reach = (along(at) * before - along(at - STRIDE) * after) / (before - after);
      if (reach >= 0 && reach <= north * north + east * east) return true;
    }
    before = after;
  }
  return false;
}
