import { withPro } from "@/access/proGate";
import { moveState } from "@/map/camera";
import { viewWith } from "@/map/framing";
import { openPanel } from "@/map/panels";
import { accountState } from "@/services/accountState";
import { useStore } from "@/services/useStore";
import { type Bounds, boundsAround, centerOf, type LatLon } from "@core/geo";
import { fromScreen, mercatorY, type Viewport } from "@core/geo/viewport";
import type { ListedSpot } from "@core/trips/spots";
import { ref } from "valtio";

export const WHERE_NEXT_PANEL = "Where next";
export const BEST_WATER_PANEL = "Best water";

/** What covers the top of the map, and what each panel covers of its foot, in points. */
const COVER = { statusBar: 70, instruments: 200, bestWater: 290, whereNext: 430 };
/** The least height of map that is used, however small the screen. */
const LEAST_STRIP = 80;
/** The room that a marker needs from the side of the screen, in points. */
const SIDE_ROOM = 24;
/** The closest that the map zooms to a list, in degrees of longitude per point. */
const CLOSEST_SCALE = 0.0003;

const markedState = accountState<{ spots: readonly ListedSpot[] }>(() => ({ spots: [] }));

export function openWhereNext(): void {
  withPro(() => openPanel(WHERE_NEXT_PANEL));
}

export function openBestWater(): void {
  withPro(() => openPanel(BEST_WATER_PANEL));
}

/** The water that is in view above the Best water panel. */
export function boundsAbovePanel(view: Viewport): Bounds {
  const { top, bottom } = stripOf(view, COVER.statusBar, COVER.bestWater);
  return boundsAround([
    fromScreen(view, { x: SIDE_ROOM, y: top }),
    fromScreen(view, { x: view.width - SIDE_ROOM, y: bottom }),
  ]);
}

/** Fits some points into the map above the Where next panel. */
export function showAbovePanel(points: readonly LatLon[], isAtHelm: boolean): void {
  const bounds = boundsAround(points);
  moveState.destination = (view) => {
    const above = isAtHelm ? COVER.instruments : COVER.statusBar;
    const { top, bottom, middle } = stripOf(view, above, COVER.whereNext);
    const scale = Math.max(
      (bounds.east - bounds.west) / (view.width - 4 * SIDE_ROOM),
      (mercatorY(bounds.north) - mercatorY(bounds.south)) / (bottom - top),
      CLOSEST_SCALE,
    );
    return viewWith(centerOf(bounds), middle, scale, view);
  };
}

/** The strip of map between two covers: its edges in points, and its middle in shares of the view. */
function stripOf({ height }: Viewport, top: number, coveredBelow: number) {
  const bottom = Math.max(top + LEAST_STRIP, height - coveredBelow);
  return { top, bottom, middle: { x: 0.5, y: (top + bottom) / 2 / height } };
}

/** Numbers a list's spots on the map. Returns the function that takes them off. */
export function markSpots(spots: readonly ListedSpot[]): () => void {
  markedState.spots = ref([...spots]);
  return () => void (markedState.spots = []);
}

export function useMarkedSpots(): readonly ListedSpot[] {
  return useStore(markedState, ({ spots }) => spots);
}
