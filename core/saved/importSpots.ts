import { type Bounds, boundsAround, joinBounds, type LatLon } from "../geo";
import { type BeforeStep, forEachInSteps } from "../util/steps";

const GRID = 60;
const POINTS_PER_STEP = 2000;

/** Enough of some positions to show where they all lie, strays included. */
export async function thinSpots(
  lists: readonly (readonly LatLon[])[],
  beforeStep: BeforeStep,
): Promise<LatLon[]> {
  const boxes: Bounds[] = [boundsAround([])];
  const batches: LatLon[][] = [];
  for (const points of lists) {
    for (let start = 0; start < points.length; start += POINTS_PER_STEP) {
      await beforeStep(0);
      batches.push(points.slice(start, start + POINTS_PER_STEP));
      boxes.push(boundsAround(batches[batches.length - 1]));
    }
  }
  const { south, west, north, east } = joinBounds(boxes);
  const cell = Math.max(north - south, east - west) / GRID || 1;
  const cellOf = ({ lat, lon }: LatLon) =>
    Math.floor((lat - south) / cell) * (GRID + 1) + Math.floor((lon - west) / cell);

  const byCell = new Map<number, LatLon>();
  await forEachInSteps(batches, 1, beforeStep, (batch) =>
    batch.forEach((point) => byCell.set(cellOf(point), point)),
  );
  return [...byCell.values()];
}
