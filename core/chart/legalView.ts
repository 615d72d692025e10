import { type Bounds, boundsOverlap, joinBounds, type LatLon } from "../geo";
import { type Viewport, zoomOf } from "../geo/viewport";
import type { LegalAreas } from "./legalAreas";
import type { Border, FathomLine, LegalFeature, ProtectedArea } from "./legalSchemas";
import { type PathSection, pointsOf } from "./paths";
import { unpackShape } from "./shapes";
import { drawWithin, MARGIN, sizeOnScreen, stretchesOf, withMargin } from "./view";

/**
 * The share of a view's limits that legal shapes may take. Reefs have points of their own, so that
 * they never cost a legal line its corners.
 */
const MOST = { shapes: 110, points: 2500, reefs: 60, reefPoints: 3000 };
/** The zoom from which each kind is drawn. Farther out, even the largest area is a speck. */
const MIN_ZOOM = { border: 4.5, area: 6, reef: 9.5, otherLine: 10 };
/** The lines that sport seasons use most come first. Any sooner and they run together. */
const LINE_MIN_ZOOM: Partial<Record<number, number>> = {
  20: 8.5,
  30: 8.5,
  40: 7.5,
  50: 8.5,
  100: 7.5,
};
/** In points on screen, what is too small to draw. */
const LEAST_SIZE = { border: 0, area: 2, line: 4, reef: 5 };

export type LegalSubject =
  | { kind: "area"; feature: ProtectedArea }
  | { kind: "line"; feature: FathomLine }
  | { kind: "border"; feature: Border }
  | { kind: "reef"; feature: LegalFeature };

export type LegalShape = LegalSubject & {
  /** An id that stays the same while the view pans. */
  key: string;
  points: LatLon[];
};

interface Part {
  subject: LegalSubject;
  key: string;
  runs: PathSection[];
  bounds: Bounds;
}

/** The borders, protected areas, fathom lines and reefs for a view, in that order, the main ones first. */
export function legalShapesIn(viewport: Viewport, legal: LegalAreas): LegalShape[] {
  const area = withMargin(viewport, MARGIN.shapes);
  const zoom = zoomOf(viewport);
  const partsOf = (subjects: LegalSubject[]) =>
    subjects
      .flatMap((subject, index) =>
        zoom >= minZoomOf(subject) ? partsIn(area, subject, index) : [],
      )
      .map((part) => ({ part, size: sizeOnScreen(part.bounds, viewport) }))
      .filter(({ part, size }) => size >= LEAST_SIZE[part.subject.kind])
      .sort(
        (a, b) =>
          isOnScreen(b.part) - isOnScreen(a.part) ||
          minZoomOf(a.part.subject) - minZoomOf(b.part.subject) ||
          b.size - a.size,
      )
      .map(({ part }) => part);
  const isOnScreen = ({ bounds }: { bounds: Bounds }) =>
    Number(boundsOverlap(bounds, viewport.bounds));

  const chosen = [
    ...partsOf(legal.borders.map((feature) => ({ kind: "border", feature }))),
    ...partsOf(legal.areas.map((feature) => ({ kind: "area", feature }))),
    ...partsOf(legal.fathomLines.map((feature) => ({ kind: "line", feature }))),
  ].slice(0, MOST.shapes);
  const reefs = partsOf(legal.reefs.map((feature) => ({ kind: "reef", feature })));

  const draw = (parts: Part[], mostPoints: number) =>
    drawWithin(mostPoints, zoom, (detail) =>
      parts.map(({ subject, key, runs }) => ({ ...subject, key, points: pointsOf(runs, detail) })),
    );
  return [
    ...draw(chosen, MOST.points),
    ...draw(reefs.slice(0, Math.min(MOST.reefs, MOST.shapes - chosen.length)), MOST.reefPoints),
  ];
}

function minZoomOf({ kind, feature }: LegalSubject): number {
  return kind === "line" ? (LINE_MIN_ZOOM[feature.fathoms] ?? MIN_ZOOM.otherLine) : MIN_ZOOM[kind];
}

/** A feature's rings that reach into an area, or the stretches of its lines that do. */
function partsIn(area: Bounds, subject: LegalSubject, index: number): Part[] {
  const { kind, feature } = subject;
  if (!boundsOverlap(feature.shape.bounds, area)) return [];
  return unpackShape(feature.shape).paths.flatMap((path, pathIndex): Part[] => {
    if (!boundsOverlap(path.bounds, area)) return [];
    const key = `${kind} ${index} ${pathIndex}`;
    if (kind === "area" || kind === "reef")
      return [{ subject, key, runs: path.runs, bounds: path.bounds }];
    return stretchesOf(path, area)
      .filter(({ isNear }) => isNear)
      .map(({ runs }, part) => ({
        subject,
        key: `${key} ${part}`,
        runs,
        bounds: joinBounds(runs.map(({ bounds }) => bounds)),
      }));
  });
}
