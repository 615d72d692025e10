import { isAtSea } from "@core/chart";
import { type DisplayUnit, formatFigure } from "@core/format/units";
import type { LatLon } from "@core/geo";
import { fromScreen, type ScreenPoint } from "@core/geo/viewport";
import {
  type RasterView,
  traceIsolines,
  type ValueRange,
  type ViewGrid,
} from "@core/render/raster";
import { minBy } from "es-toolkit/array";
import { range } from "es-toolkit/math";
import simplify from "simplify-js";

/** The side of a cell of the grid that is traced, in points. The lengths below are in these cells. */
export const LEVEL_CELL_PT = 6;
const LEAST_LENGTH = 14;
const TOLERANCE = 0.08;
const LABELS_APART = 11;
const LABEL_MARGIN = 4;

/** Each line and each label is a native shape, and more would be clutter. */
export const MAX_LEVEL_LINES = { lines: 20, labels: 8, values: 8 };
const INTERVALS = [0.5, 1, 2, 5, 10, 20, 50, 100];

/** A line of equal temperature or of equal sea-surface height. */
export interface LevelLine {
  points: LatLon[];
  label: { point: LatLon; text: string } | null;
}

/** The lines worth drawing over a range of values: at round figures, the longest first. */
export function levelLinesOf(
  grid: ViewGrid,
  view: RasterView,
  span: ValueRange,
  unit: DisplayUnit,
): LevelLine[] {
  const [low, high] = [span.low, span.high].map((end) => Number(unit.fromStored(end).toFixed(2)));
  const least = Math.max((high - low) / MAX_LEVEL_LINES.values, 10 ** -unit.decimals);
  const interval = INTERVALS.find((step) => step >= least)!;
  const suffix = unit.symbol.startsWith("°") ? "°" : ` ${unit.symbol}`;
  const values = range(Math.ceil(low / interval), Math.floor(high / interval) + 1).map((count) =>
    unit.toStored(count * interval),
  );

  const labelled: ScreenPoint[] = [];
  return traceIsolines(grid, view, values)
    .filter(({ points }) => points.length >= LEAST_LENGTH)
    .sort((a, b) => b.points.length - a.points.length)
    .slice(0, MAX_LEVEL_LINES.lines)
    .map(({ value, points }) => {
      const spot = labelled.length < MAX_LEVEL_LINES.labels && labelSpot(points, view, labelled);
      if (spot) labelled.push(spot);
      const text = formatFigure(value, unit).replace(".0", "") + suffix;
      return {
        points: simplify(points, TOLERANCE).map((point) => fromScreen(view, point)),
        label: spot ? { point: fromScreen(view, spot), text } : null,
      };
    });
}

/** The point of a line nearest the view's middle, where no control is, that is clear of other labels. */
function labelSpot(points: ScreenPoint[], view: RasterView, taken: readonly ScreenPoint[]) {
  const { width, height } = view;
  const clear = points.filter(
    ({ x, y }) =>
      Math.min(x, y, width - x, height - y) >= LABEL_MARGIN &&
      taken.every((other) => Math.hypot(x - other.x, y - other.y) >= LABELS_APART),
  );
  const spot = minBy(clear, ({ x, y }) => Math.hypot(x - width / 2, y - height / 2));
  return spot && isAtSea(fromScreen(view, spot)) ? spot : null;
}
