import { once } from "es-toolkit/function";
import { rowAt } from "../../geo/grid";
import { shoreOf } from "./shore";
import { oncePer } from "./table";
import type { RasterView } from "./view";

/** The distance between a lattice's points, in pixels of the full-size image. */
const STEP_PX = 12;

/** A sparse grid of a view's pixels, north row first, for questions that need no fine answer. */
export interface Lattice {
  lats: number[];
  lons: number[];
  /** Each point's index among the view's pixels. */
  pixels: Int32Array;
  /** 1 at each point that is at sea. */
  seaFlags(): Uint8Array;
}

export const latticeOf = oncePer((view: RasterView): Lattice => {
  const step = Math.max(1, (STEP_PX * view.width) / view.fullWidth);
  const [xs, ys] = [view.width, view.height].map((length) => {
    const count = Math.max(2, Math.round(length / step));
    return Array.from({ length: count }, (_, at) => Math.floor(((at + 0.5) * length) / count));
  });
  const pixels = new Int32Array(xs.length * ys.length);
  for (let row = 0, at = 0; row < ys.length; row++) {
    for (let col = 0, line = ys[row] * view.width; col < xs.length; col++) {
      pixels[at++] = line + xs[col];
    }
  }
  const lats = ys.map((y) => view.latitudes[y]);
  const lons = xs.map((x) => view.longitudes[x]);
  return { lats, lons, pixels, seaFlags: once(() => seaFlagsAt(view, lats, lons)) };
});

/** The sea mask of a lattice. The mask's own rows are even in latitude, so each takes the nearest. */
function seaFlagsAt(view: RasterView, lats: number[], lons: number[]): Uint8Array {
  const [rows, cols] = [2 * lats.length, lons.length];
  const [south, west] = [lats[lats.length - 1], lons[0]];
  const latStep = (lats[0] - south) / (rows - 1);
  const lonStep = (lons[cols - 1] - west) / (cols - 1);
  const geometry = { south, west, latStep, lonStep, rows, cols };
  const mask = shoreOf(view).seaMask(geometry);
  const flags = new Uint8Array(lats.length * cols);
  lats.forEach((lat, row) => {
    const start = rowAt(geometry, lat) * cols;
    flags.set(mask.subarray(start, start + cols), row * cols);
  });
  return flags;
}

/** How many lattice steps each point is from the nearest whose flag is 0, up to 255. */
export function stepsToZero(flags: Uint8Array, cols: number): Uint8Array {
  const count = flags.length;
  const steps = new Uint8Array(count);
  for (let at = 0; at < count; at++) {
    if (!flags[at]) continue;
    const left = at % cols > 0 ? steps[at - 1] : 255;
    const above = at >= cols ? steps[at - cols] : 255;
    const least = left < above ? left : above;
    steps[at] = least < 255 ? least + 1 : least;
  }
  for (let at = count - 1; at >= 0; at--) {
    if (!flags[at]) continue;
    const right = (at + 1) % cols > 0 ? steps[at + 1] : 255;
    const below = at + cols < count ? steps[at + cols] : 255;
    const least = right < below ? right : below;
    if (least < steps[at]) steps[at] = least + 1;
  }
  return steps;
}
