import { accountState } from "@/services/accountState";
import { lastViewState } from "@/services/storedStates";
import { readStore, useStore } from "@/services/useStore";
import { type Bounds, boundsAround, type LatLon } from "@core/geo";
import type { Viewport } from "@core/geo/viewport";
import { router } from "expo-router";
import { ref } from "valtio";
import { frameBounds, framePoint } from "./framing";
import { closePanel } from "./panels";

/** The map's viewport, which changes only when the map comes to rest, and whether it is moving. */
export const viewState = accountState<{ viewport: Viewport | null; isMoving: boolean }>(() => ({
  viewport: null,
  isMoving: false,
}));

/**
 * The pending move of the map. It waits until the map is on screen, since another tab may request
 * it.
 */
export const moveState = accountState<{ destination: ((from: Viewport) => Bounds) | null }>(() => ({
  destination: null,
}));

/** Null while it is not wanted, so that a layer that is off does no work when the map moves. */
export function useViewport(isWanted = true): Viewport | null {
  return useStore(viewState, ({ viewport }) => (isWanted ? viewport : null));
}

export function useIsMapMoving(): boolean {
  return useStore(viewState, ({ isMoving }) => isMoving);
}

/** Where the map last came to rest, in this run of the app or an earlier one. */
export function lastView(): Bounds | null {
  return readStore(lastViewState).bounds;
}

/** Fits an area between the controls. */
export function showBounds(bounds: Bounds): void {
  moveState.destination = (from) => frameBounds(bounds, from);
}

/** Fits an area however small, so that the markers in it come apart. */
export function showApart(bounds: Bounds): void {
  moveState.destination = (from) => frameBounds(bounds, from, 0);
}

/** Centers a point, and zooms in if the view is too wide to tell where it is. */
export function showPoint(point: LatLon): void {
  moveState.destination = (from) => framePoint(point, from);
}

/** Closes any sheet or panel, and fits the map to some points. */
export function showOnMap(points: readonly LatLon[], marginNm = 0): void {
  closePanel();
  showBounds(boundsAround(points, marginNm));
  router.dismissTo("/");
}

export function setMapMoving(): void {
  viewState.isMoving = true;
}

export function setViewport(viewport: Viewport): void {
  viewState.isMoving = false;
  // Everything on the chart is computed again for a new viewport.
  if (JSON.stringify(viewport) === JSON.stringify(viewState.viewport)) return;
  lastViewState.bounds = { ...viewport.bounds };
  viewState.viewport = ref(viewport);
}

export function clearViewport(): void {
  viewState.viewport = null;
  viewState.isMoving = false;
}
