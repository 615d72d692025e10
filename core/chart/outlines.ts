import { once } from "es-toolkit/function";
import type { LatLon } from "../geo";
import contours from "./data/contours.json";
import land from "./data/land.json";
import paragraphs from "./data/license.json";
import { FULL_DETAIL_ZOOM, OVERVIEW_ZOOM, type PackedPaths, pointsOf, unpackPaths } from "./paths";
import { shorelineOf } from "./shoreline";

/** One line of equal depth. The deeper water is on its right. */
export interface Contour {
  fathoms: number;
  points: LatLon[];
}

function byZoom(packed: PackedPaths) {
  const detail = once(() => unpackPaths(packed.detail));
  const overview = once(() => unpackPaths(packed.overview));
  return (zoom: number) => (zoom > OVERVIEW_ZOOM ? detail() : overview());
}

export const landAt = byZoom(land);

export const DEPTH_LEVELS = contours.map(({ fathoms, ...packed }) => ({
  fathoms,
  pathsAt: byZoom(packed),
}));

export const { isAtSea, seaMask, crossesLand } = shorelineOf(() => landAt(FULL_DETAIL_ZOOM));

/** Every contour in full detail, shallowest first. */
export function depthContours(): Contour[] {
  return DEPTH_LEVELS.flatMap(({ fathoms, pathsAt }) =>
    pathsAt(FULL_DETAIL_ZOOM).map(({ runs }) => ({
      fathoms,
      points: pointsOf(runs, FULL_DETAIL_ZOOM),
    })),
  );
}

/** The shoreline's license, by paragraph. Its terms require the text to ship with the app. */
export function shorelineLicense(): string[] {
  return paragraphs;
}
