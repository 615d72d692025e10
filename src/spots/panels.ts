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

/** The part of the map's height that each panel leaves in view, in shares from the top. */
const UNCOVERED = { top: 0.07, bestWater: 0.54, whereNext: 0.31 };
/** The room that a marker needs from the side of the screen, in points. */
const SIDE_ROOM = 24;
/** The closest that the map zooms to a list, in degrees of longitude per point. */
const CLOSEST_SCALE = 0.0003;

const markedState = accountState<{ spots: readonly ListedSpot[] }>(() => ({ spots: [] }));

export function openWhereNext(): void {
  withPro(() => openPanel(WHERE_NEXT_PANEL));
}

/** Opens Best water, and slides the middle of the map up to where the panel leaves it in view. */
export function openBestWater(): void {
  withPro(() => {
    openPanel(BEST_WATER_PANEL);
    moveState.destination = (view) => {
      const { bounds, width, height } = view;
      const middle = fromScreen(view, { x: width / 2, y: height / 2 });
      const y = (UNCOVERED.top + UNCOVERED.bestWater) / 2 + UNCOVERED.top;
      return viewWith(middle, { x: 0.5, y }, (bounds.east - bounds.west) / width, view);
    };
  });
}

/** The water that is in view above the Best water panel. */
export function boundsAbovePanel(view: Viewport): Bounds {
  return boundsAround([
    fromScreen(view, { x: SIDE_ROOM, y: UNCOVERED.top * view.height }),
    fromScreen(view, { x: view.width - SIDE_ROOM, y: UNCOVERED.bestWater * view.height }),
  ]);
}

/** Fits some points into the strip of map above the Where next panel. */
export function showAbovePanel(points: readonly LatLon[]): void {
  const bounds = boundsAround(points);
  const { top, whereNext: bottom } = UNCOVERED;
  moveState.destination = (view) => {
    const scale = Math.max(
      (bounds.east - bounds.west) / (view.width - 4 * SIDE_ROOM),
      (mercatorY(bounds.north) - mercatorY(bounds.south)) / ((bottom - top) * view.height),
      CLOSEST_SCALE,
    );
    return viewWith(centerOf(bounds), { x: 0.5, y: (top + bottom) / 2 }, scale, view);
  };
}

/** Numbers a list's spots on the map. Returns the function that takes them off. */
export function markSpots(spots: readonly ListedSpot[]): () => void {
  markedState.spots = ref([...spots]);
  return () => void (markedState.spots = []);
}

export function useMarkedSpots(): readonly ListedSpot[] {
  return useStore(markedState, ({ spots }) => spots);
}
