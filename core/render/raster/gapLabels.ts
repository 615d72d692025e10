import { maxBy } from "es-toolkit/array";
import { once } from "es-toolkit/function";
import { seaMask } from "../../chart";
import type { LatLon } from "../../geo";
import { rowAt } from "../../geo/grid";
import { FIRST_SHADE } from "./indexedImage";
import type { RasterView } from "./view";

/** Gaps are sought on a lattice of this many steps along the view's longer side. */
const LATTICE_STEPS = 64;
/**
 * The least room that a label needs around it, and the most that is of any use, in lattice steps.
 */
const LEAST_ROOM = 2;
const AMPLE_ROOM = 6;
const LEAST_APART = 24;
const MAX_LABELS = 2;

/** Where to write "No data": deep inside the larger gaps at sea, toward the middle of the view. */
export function gapLabelPoints(view: RasterView, indexedImages: readonly Uint8Array[]): LatLon[] {
  const step = Math.max(view.width, view.height) / LATTICE_STEPS;
  const pixelsAlong = (length: number) =>
    Array.from({ length: Math.floor(length / step) }, (_, at) => Math.floor((at + 0.5) * step));
  const [xs, ys] = [pixelsAlong(view.width), pixelsAlong(view.height)];
  const lats = ys.map((y) => view.latitudes[y]);
  const lons = xs.map((x) => view.longitudes[x]);
  const isSea = once(() => seaAt(lats, lons));

  const room = new Uint8Array(ys.length * xs.length);
  for (const indices of indexedImages) {
    for (let row = 1; row < ys.length - 1; row++) {
      for (let col = 1, line = ys[row] * view.width; col < xs.length - 1; col++) {
        const isGap = indices[line + xs[col]] < FIRST_SHADE;
        if (isGap && isSea()[row][col]) room[row * xs.length + col] = AMPLE_ROOM;
      }
    }
  }
  shrinkTowardEdges(room, xs.length);

  const spots: { row: number; col: number; merit: number }[] = [];
  room.forEach((steps, at) => {
    if (steps < LEAST_ROOM) return;
    const row = Math.floor(at / xs.length);
    const col = at % xs.length;
    const offCenter = Math.hypot(row - ys.length / 2, col - xs.length / 2) / LATTICE_STEPS;
    spots.push({ row, col, merit: steps / AMPLE_ROOM - offCenter });
  });

  const chosen: typeof spots = [];
  for (let left = spots; left.length > 0 && chosen.length < MAX_LABELS;) {
    const best = maxBy(left, ({ merit }) => merit)!;
    chosen.push(best);
    left = left.filter(({ row, col }) => Math.hypot(row - best.row, col - best.col) > LEAST_APART);
  }
  return chosen.map(({ row, col }) => ({ lat: lats[row], lon: lons[col] }));
}

/**
 * The sea mask of each row of the lattice. The mask's own rows are even in latitude, so each takes
 * the nearest.
 */
function seaAt(lats: number[], lons: number[]): Uint8Array[] {
  const [rows, cols] = [2 * lats.length, lons.length];
  const [south, west] = [lats[lats.length - 1], lons[0]];
  const latStep = (lats[0] - south) / (rows - 1);
  const lonStep = (lons[cols - 1] - west) / (cols - 1);
  const geometry = { south, west, latStep, lonStep, rows, cols };
  const mask = seaMask(geometry);
  return lats.map((lat) => mask.subarray(rowAt(geometry, lat) * cols));
}

/** Lowers each cell to its distance from the nearest zero, in two sweeps. The border is all zeros. */
function shrinkTowardEdges(room: Uint8Array, cols: number): void {
  for (let at = 0; at < room.length; at++) {
    if (room[at]) room[at] = Math.min(room[at], room[at - 1] + 1, room[at - cols] + 1);
  }
  for (let at = room.length - 1; at >= 0; at--) {
    if (room[at]) room[at] = Math.min(room[at], room[at + 1] + 1, room[at + cols] + 1);
  }
}
