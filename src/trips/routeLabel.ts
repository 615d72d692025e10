import type { LatLon } from "@core/geo";
import { flatDistanceNm, pointsAlong } from "@core/routing";
import { fromScreen, type Viewport } from "@core/viewport";

const STEP_NM = 0.25;

/** The point of a route nearest the middle of the view, so that its label shows at any zoom. */
export function labelPoint(route: readonly LatLon[], viewport: Viewport): LatLon {
  const middle = fromScreen(viewport, { x: viewport.width / 2, y: viewport.height / 2 });
  return pointsAlong(route, STEP_NM).reduce((best, point) =>
    flatDistanceNm(middle, point) < flatDistanceNm(middle, best) ? point : best,
  );
}
