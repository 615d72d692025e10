import { accountState, savedAccountState } from "@/services/accountState";
import { readStore, useStore } from "@/services/useStore";
import { type Bounds, boundsSchema, type LatLon } from "@core/geo";
import type { Viewport } from "@core/viewport";
import { ref } from "valtio";
import { z } from "zod";
import { frameBounds, framePoint } from "./framing";

/** The viewport changes only when the map comes to rest. */
export const viewState = accountState<{ viewport: Viewport | null; isMoving: boolean }>(() => ({
  viewport: null,
  isMoving: false,
}));

/** A move waits here until the map is on screen, since it may be asked for from another tab. */
export const moveState = accountState<{ destination: ((from: Viewport) => Bounds) | null }>(() => ({
  destination: null,
}));

const savedView = savedAccountState(
  "view",
  z.object({
    bounds: boundsSchema.nullable().default(null),
  }),
);

export function useViewport(): Viewport | null {
  return useStore(viewState, ({ viewport }) => viewport);
}

export function useIsMapMoving(): boolean {
  return useStore(viewState, ({ isMoving }) => isMoving);
}

/** Where the map last came to rest, in this run of the app or an earlier one. */
export function lastView(): Bounds | null {
  return readStore(savedView).bounds;
}

/** Fits an area between the controls. */
export function showBounds(bounds: Bounds): void {
  moveState.destination = (from) => frameBounds(bounds, from);
}

/** Brings a point to the middle, and moves in if the view is too wide to tell where it is. */
export function showPoint(point: LatLon): void {
  moveState.destination = (from) => framePoint(point, from);
}

export function noteMoving(): void {
  viewState.isMoving = true;
}

export function noteSettled(viewport: Viewport): void {
  viewState.isMoving = false;
  // Everything on the chart is computed again for a new viewport.
  if (JSON.stringify(viewport) === JSON.stringify(viewState.viewport)) return;
  savedView.bounds = { ...viewport.bounds };
  viewState.viewport = ref(viewport);
}

export function noteClosed(): void {
  viewState.viewport = null;
  viewState.isMoving = false;
}
