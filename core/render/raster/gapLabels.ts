import { maxBy } from "es-toolkit/array";
import type { LatLon } from "../../geo";
import { type Lattice, latticeOf, stepsToZero } from "./lattice";
import type { RasterView } from "./view";

/**
 * The least room that a label needs around it, and the most that is of any use, in lattice steps.
 */
const LEAST_ROOM = 2;
const AMPLE_ROOM = 6;
/** How far to each side of its middle a label needs that room. */
const HALF_WIDTH = 1;
const LEAST_APART = 24;
const MAX_LABELS = 2;

interface Spot {
  row: number;
  col: number;
  merit: number;
}

/**
 * Where to write "No data": deep inside the larger gaps at sea, toward the middle of the view. The
 * first of the grids has the first choice, and each label says whose gap it is in.
 */
export function placeGapLabels<Owner>(
  view: RasterView,
  grids: readonly { owner: Owner; codes: Uint16Array }[],
): (Owner & LatLon)[] {
  const lattice = latticeOf(view);
  const chosen: (Spot & { owner: Owner })[] = [];
  const isApart = ({ row, col }: Spot) =>
    chosen.every((other) => Math.hypot(row - other.row, col - other.col) > LEAST_APART);

  for (const { owner, codes } of grids) {
    const spots = chosen.length < MAX_LABELS ? spotsInGaps(lattice, codes) : [];
    while (chosen.length < MAX_LABELS) {
      const best = maxBy(spots.filter(isApart), ({ merit }) => merit);
      if (!best) break;
      chosen.push({ ...best, owner });
    }
  }
  return chosen.map(({ owner, row, col }) => ({
    ...owner,
    lat: lattice.lats[row],
    lon: lattice.lons[col],
  }));
}

function spotsInGaps({ lats, lons, pixels, seaFlags }: Lattice, codes: Uint16Array): Spot[] {
  const [rows, cols] = [lats.length, lons.length];
  const isGap = new Uint8Array(pixels.length);
  for (let row = 1; row < rows - 1; row++) {
    for (let at = row * cols + 1, end = at + cols - 2; at < end; at++) {
      if (!codes[pixels[at]]) isGap[at] = seaFlags()[at];
    }
  }
  const room = stepsToZero(isGap, cols);

  const spots: Spot[] = [];
  for (let at = 0; at < room.length; at++) {
    if (room[at] < LEAST_ROOM) continue;
    if (room[at - HALF_WIDTH] < LEAST_ROOM || room[at + HALF_WIDTH] < LEAST_ROOM) continue;
    const row = Math.floor(at / cols);
    const col = at % cols;
    const offCenter = Math.hypot(row - rows / 2, col - cols / 2) / Math.max(rows, cols);
    spots.push({ row, col, merit: Math.min(1, room[at] / AMPLE_ROOM) - offCenter });
  }
  return spots;
}
