import { minBy } from "es-toolkit/array";
import type { LatLon } from "../geo";
import { type BreakLine, isOwnedBy } from "../ocean/tiles";

/** How near the ends of two regions' lines must be to be one front: about a cell of temperature. */
const JOIN_DEGREES = 0.03;

/**
 * Makes one line of a front that neighboring regions each found a part of. Every line is cut where
 * it enters another of the regions, and carried on by that region's line of the same pass.
 */
export function joinBreaks<Line extends BreakLine>(
  regions: readonly { regionId: string; lines: readonly Line[] }[],
): readonly Line[] {
  if (regions.length === 1) return regions[0].lines;
  const pieces = regions.flatMap(({ regionId, lines }) => {
    const isYielded = (point: LatLon) =>
      !isOwnedBy(regionId, point) && regions.some((other) => isOwnedBy(other.regionId, point));
    return lines.flatMap((line) => cutWhere(line, isYielded));
  });
  const entering = new Set(pieces.filter(({ hasEntered }) => hasEntered));
  const absorbed = new Set<Piece<Line>>();
  for (const piece of pieces) {
    while (piece.exit && !absorbed.has(piece)) {
      const next = findSequel(piece, piece.exit, [...entering]);
      if (!next) break;
      entering.delete(next);
      absorbed.add(next);
      piece.points.push(...next.points);
      piece.exit = next.exit;
    }
  }
  return pieces
    .filter((piece) => !absorbed.has(piece) && piece.points.length > 1)
    .map(({ line, points }) => ({ ...line, points }));
}

/** A stretch of a line inside its own region. */
interface Piece<Line> {
  line: Line;
  points: LatLon[];
  /** Whether the line came from outside. */
  hasEntered: boolean;
  /** The line's next point, if it goes on outside. */
  exit?: LatLon;
}

function cutWhere<Line extends BreakLine>(line: Line, isYielded: (point: LatLon) => boolean) {
  const pieces: Piece<Line>[] = [];
  let piece: Piece<Line> | undefined;
  for (const point of line.points) {
    if (!isYielded(point)) {
      if (!piece) pieces.push((piece = { line, points: [], hasEntered: point !== line.points[0] }));
      piece.points.push(point);
    } else if (piece) {
      piece.exit = point;
      piece = undefined;
    }
  }
  return pieces;
}

// Lines keep their high side on one hand, so a front's two parts always run the same way.
function findSequel<Line extends BreakLine>(
  piece: Piece<Line>,
  exit: LatLon,
  others: Piece<Line>[],
) {
  const gapTo = ({ points: [start] }: Piece<Line>) =>
    Math.hypot(start.lat - exit.lat, start.lon - exit.lon);
  const near = others.filter(
    (other) =>
      other !== piece && other.line.time === piece.line.time && gapTo(other) < JOIN_DEGREES,
  );
  return minBy(near, gapTo);
}
