import { boundsAround, centerOf, type LatLon } from "@core/geo";
import { toScreen, type Viewport } from "@core/geo/viewport";

/** The width of a badge's figure, in shares of the badge's height. */
const FIGURE_WIDTH = 0.25;

/** Stops that share one badge. */
export interface StopGroup {
  indexes: number[];
  point: LatLon;
  /** Their numbers, as in "1–3, 5". */
  numbers: string;
}

/** Groups the stops whose badges, `size` points high, would cover each other in a view. */
export function groupStops(stops: readonly LatLon[], view: Viewport, size: number): StopGroup[] {
  const groupOf = (indexes: number[]): StopGroup => ({
    indexes,
    point:
      indexes.length > 1
        ? centerOf(boundsAround(indexes.map((index) => stops[index])))
        : stops[indexes[0]],
    numbers: formatNumbers(indexes),
  });
  const widthOf = ({ numbers }: StopGroup) => size * (1 + FIGURE_WIDTH * (numbers.length - 1));
  function overlap(a: StopGroup, b: StopGroup): boolean {
    const [from, to] = [toScreen(view, a.point), toScreen(view, b.point)];
    return (
      Math.abs(from.x - to.x) < (widthOf(a) + widthOf(b)) / 2 && Math.abs(from.y - to.y) < size
    );
  }
  function join(groups: StopGroup[], group: StopGroup): StopGroup[] {
    const covered = groups.find((other) => overlap(other, group));
    if (!covered) return [...groups, group];
    const both = groupOf([...covered.indexes, ...group.indexes].sort((a, b) => a - b));
    return join(
      groups.filter((other) => other !== covered),
      both,
    );
  }
  return stops.map((_, index) => groupOf([index])).reduce(join, []);
}

function formatNumbers(indexes: readonly number[]): string {
  const starts = indexes.filter((index) => !indexes.includes(index - 1));
  const ends = indexes.filter((index) => !indexes.includes(index + 1));
  return starts
    .map((start, run) => (start === ends[run] ? `${start + 1}` : `${start + 1}–${ends[run] + 1}`))
    .join(", ");
}
