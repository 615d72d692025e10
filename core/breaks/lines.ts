import type { LatLon } from "../geo";
import { cellAt } from "../geo/grid";
import type { BreakLine, Mosaic } from "../ocean/tiles";
import type { Break } from "./detect";

const LEAST_POINTS = 3;

/** Rounds to about 100 m, which is finer than any pass and halves the stored bytes. */
const rounded = (value: number) => Math.round(value * 1000) / 1000;

export function linesOfPass(breaks: readonly Break[], time: number): BreakLine[] {
  return breaks.map(({ points, strength }) => ({
    points: points.map(({ lat, lon }) => ({ lat: rounded(lat), lon: rounded(lon) })),
    strength: rounded(strength),
    time,
  }));
}

/** Cuts each line back to the water that no newer pass has seen, so that a front shows once. */
export function clipToOwnPass(lines: readonly BreakLine[], seen: Mosaic): BreakLine[] {
  const { grid, passes, passOfCell } = seen;
  function passTimeAt(point: LatLon) {
    const cell = cellAt(grid, point);
    return cell && passes[passOfCell[cell.row * grid.cols + cell.col] - 1]?.time;
  }

  return lines.flatMap((line) => {
    const pieces: LatLon[][] = [[]];
    for (const point of line.points) {
      if (passTimeAt(point) === line.time) pieces[pieces.length - 1].push(point);
      else pieces.push([]);
    }
    return pieces
      .filter((points) => points.length >= LEAST_POINTS)
      .map((points) => ({ ...line, points }));
  });
}
